import type { WorkLocation } from '../company/company';
import type { Page } from './api';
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
};
