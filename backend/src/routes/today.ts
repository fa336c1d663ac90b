import type { Context } from '../context';
import { listToday } from '../services/today/today';
import { tallyDays } from '../services/today/trend';
import type { Handlers } from './serve';

export const todayRoutes = (context: Context): Handlers<'today'> => ({
  list: ({ actor, input }) => listToday(context, actor, input),
  trend: async ({ actor, input }) => ({ days: await tallyDays(context, actor, input) }),
});
