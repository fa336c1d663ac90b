import type { Router } from 'express';
import type { Context } from '../context';

export function leaveTypeRoutes(_api: Router, _context: Context): void {}
