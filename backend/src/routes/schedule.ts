import type { Context } from '../context';
import { listHolidays } from '../services/company/companies';
import { assignPattern, listAssignments } from '../services/schedule/assignments';
import { addHoliday, updateHoliday } from '../services/schedule/holidays';
import { addPattern, listPatterns, updatePattern } from '../services/schedule/patterns';
import { wholeList } from './replies';
import type { Handlers } from './serve';

export const scheduleRoutes = (context: Context): Handlers<'schedule'> => ({
  holidays: async ({ actor }) => wholeList(await listHolidays(context.store.read, actor.company.id)),
  addHoliday: ({ actor, input }) => addHoliday(context, actor.company.id, input),
  updateHoliday: ({ actor, input: { id, ...changes } }) => updateHoliday(context, actor.company.id, id, changes),
  patterns: async ({ actor }) => wholeList(await listPatterns(context.store.read, actor.workplace, context.now())),
  addPattern: ({ actor, input }) => addPattern(context, actor.company.id, input),
  updatePattern: ({ actor, input: { id, ...changes } }) => updatePattern(context, actor.company.id, id, changes),
  assignments: async ({ actor, input }) => wholeList(await listAssignments(context, actor, input.employeeId)),
  assign: ({ actor, input }) => assignPattern(context, actor.company.id, input),
});
