import type { PersonTimesheet, TimesheetSummary } from '../timesheet/timesheet';
import type { Page } from './api';
import { json, route } from './route';

export const timesheet = {
  get: route({
    summary: 'Everyone’s hours, as JSON or as a file',
    method: 'GET',
    path: '/admin/timesheet',
    access: 'admin',
    input: ({ z, paging, month, fileFormat, search, id }) =>
      paging.extend({
        month,
        format: z.enum(['json', ...fileFormat.options]).default('json'),
        search,
        employeeId: id.optional(),
      }),
    output: json<Page<PersonTimesheet> & TimesheetSummary>(),
  }),
};
