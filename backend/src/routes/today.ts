import type { Context } from '../context';
import type { Handlers } from './serve';

export const todayRoutes = (_context: Context): Handlers<'today'> => ({});
