import type { Context } from '../context';
import { todayOf } from '../services/auth/sessions';
import { writeTimesheet } from '../services/timesheet/files';
import { timesheetPage } from '../services/timesheet/month';
import { download } from './replies';
import type { Handlers } from './serve';

export const timesheetRoutes = (context: Context): Handlers<'timesheet'> => ({
  async get({ actor, input: { format, cursor, limit, ...wanted } }) {
    const db = context.store.read;
    const query = { ...wanted, workplace: actor.workplace, now: context.now(), today: todayOf(context, actor) };
    if (format === 'json') return timesheetPage(db, query, { cursor, limit });
    return download(`timesheet-${query.month}.${format}`, (to) => writeTimesheet(db, query, format, to));
  },
});
