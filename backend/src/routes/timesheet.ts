import type { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { actorOf } from '../middleware/session';
import { todayOf } from '../services/auth/sessions';
import { writeTimesheet } from '../services/timesheet/files';
import { timesheetPage } from '../services/timesheet/month';
import { fileFormat, sendFile } from './downloads';
import { id, month, paging, parse, search } from './fields';

const timesheetQuery = paging.extend({
  month,
  format: z.enum(['json', ...fileFormat.options]).default('json'),
  search,
  employeeId: id.optional(),
});

export function timesheetRoutes(api: Router, context: Context): void {
  api.get('/admin/timesheet', async (request, response) => {
    const { format, cursor, limit, ...wanted } = parse(timesheetQuery, request.query);
    const [db, calendar] = [context.store.read, actorOf(response)];
    const query = { ...wanted, calendar, today: todayOf(context, calendar) };
    if (format === 'json') response.json(await timesheetPage(db, query, { cursor, limit }));
    else await sendFile(response, `timesheet-${query.month}.${format}`, (to) => writeTimesheet(db, query, format, to));
  });
}
