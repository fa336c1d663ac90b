import type { Context } from '../context';
import { listHolidays } from '../services/company/companies';
import { addHoliday, updateHoliday } from '../services/schedule/holidays';
import { wholeList } from './replies';
import type { Handlers } from './serve';

export const scheduleRoutes = (context: Context): Handlers<'schedule'> => ({
  holidays: async ({ actor }) => wholeList(await listHolidays(context.store.read, actor.company.id)),
  addHoliday: ({ actor, input }) => addHoliday(context, actor.company.id, input),
  updateHoliday: ({ actor, input: { id, ...changes } }) => updateHoliday(context, actor.company.id, id, changes),
});
