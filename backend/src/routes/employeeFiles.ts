import type { Router } from 'express';
import type { Context } from '../context';

export function employeeFileRoutes(_api: Router, _context: Context): void {}
