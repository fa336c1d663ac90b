import type { Router } from 'express';
import type { Context } from '../context';

export function timesheetRoutes(_api: Router, _context: Context): void {}
