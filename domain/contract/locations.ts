import type { WorkLocation } from '../company/company';
import type { Page } from './api';
import { peopleFilter } from './people';
import { created, json, route } from './route';

export const locations = {
  list: route({
    summary: 'All work locations',
    method: 'GET',
    path: '/admin/locations',
    access: 'admin',
    output: json<Page<WorkLocation>>(),
  }),
  add: route({
    summary: 'Add a work location',
    method: 'POST',
    path: '/admin/locations',
    access: 'admin',
    input: ({ location }) => location,
    output: created<WorkLocation>(),
  }),
  update: route({
    summary: 'Change, archive or restore a work location',
    method: 'PATCH',
    path: '/admin/locations/:id',
    access: 'admin',
    input: ({ location, archivable }) => location.partial().extend(archivable),
    output: json<WorkLocation>(),
  }),
  staff: route({
    summary: 'How many active employees have a work location, and how many of them have no other',
    method: 'GET',
    path: '/admin/locations/:id/staff',
    access: 'admin',
    input: ({ byId }) => byId,
    output: json<{ assigned: number; withNoOther: number }>(),
  }),
  assign: route({
    summary: 'Give a work location to all employees whom a filter matches',
    method: 'POST',
    path: '/admin/locations/:id/staff',
    access: 'admin',
    input: (fields) => fields.byId.extend({ people: peopleFilter(fields), move: fields.z.boolean().optional() }),
    output: json<{ assigned: number }>(),
  }),
};
