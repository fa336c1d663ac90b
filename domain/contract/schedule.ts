import type { Holiday } from '../company/company';
import type { Page } from './api';
import { created, json, route, type Fields } from './route';

export const scheduleErrors = {} as const;

const holiday = ({ z, date, name }: Fields) => z.object({ date, name });

export const schedule = {
  holidays: route({
    summary: 'All holidays',
    method: 'GET',
    path: '/admin/holidays',
    access: 'admin',
    output: json<Page<Holiday>>(),
  }),
  addHoliday: route({
    summary: 'Add a holiday',
    method: 'POST',
    path: '/admin/holidays',
    access: 'admin',
    input: holiday,
    output: created<Holiday>(),
  }),
  updateHoliday: route({
    summary: 'Change, archive or restore a holiday',
    method: 'PATCH',
    path: '/admin/holidays/:id',
    access: 'admin',
    input: (fields) => holiday(fields).partial().extend(fields.archivable),
    output: json<Holiday>(),
  }),
};
