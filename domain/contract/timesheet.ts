import type { Closing, ClosingPreview } from '../timesheet/closings';
import type { PersonTimesheet, TimesheetSummary } from '../timesheet/timesheet';
import type { CountedPage, Page } from './api';
import { created, json, route } from './route';

export const timesheet = {
  get: route({
    summary: 'Everyone’s hours in a month, or from one date to another, as JSON or as a file',
    method: 'GET',
    path: '/admin/timesheet',
    access: 'admin',
    input: ({ z, paging, month, date, fileFormat, search, id }) =>
      paging.extend({
        month: month.optional(),
        from: date.optional(),
        to: date.optional(),
        format: z.enum(['json', ...fileFormat.options]).default('json'),
        search,
        employeeId: id.optional(),
        department: z.string().optional(),
        locationId: id.optional(),
      }),
    output: json<Page<PersonTimesheet> & TimesheetSummary>(),
  }),
  closings: route({
    summary: 'Every closing and reopening, the latest first',
    method: 'GET',
    path: '/admin/closings',
    access: 'admin',
    input: ({ paging }) => paging,
    output: json<CountedPage<Closing> & { closedThrough: Closing['through'] }>(),
  }),
  previewClosing: route({
    summary: 'What is still open on the days that a closing would close',
    method: 'GET',
    path: '/admin/closings/preview',
    access: 'admin',
    input: ({ z, date }) => z.object({ through: date }),
    output: json<ClosingPreview>(),
  }),
  close: route({
    summary: 'Close pay through a past date or, with an earlier date or null, reopen it',
    method: 'POST',
    path: '/admin/closings',
    access: 'admin',
    input: ({ z, date, note }) => z.object({ through: date.nullable(), reason: note, expected: date.nullish() }),
    output: created<Closing>(),
  }),
};
