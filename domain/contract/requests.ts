import { MAX_LENGTH } from '../common/limits';
import { MAX_UPLOAD_MB } from '../requests/requestRules';
import {
  SUBMITTED_STATUSES,
  type Attachment,
  type EmployeeRequest,
  type RequestCounts,
  type ShownRequest,
  type WaitingFile,
} from '../requests/requests';
import type { CountedPage } from './api';
import { datedQuery, decisionInput, draftChanges, listQuery, requestInput, saving } from './requestInputs';
import { created, file, json, route } from './route';

export const requests = {
  list: route({
    summary: 'One’s own requests, newest first',
    method: 'GET',
    path: '/requests',
    access: 'employee',
    input: listQuery,
    output: json<CountedPage<EmployeeRequest>>(),
  }),
  approvals: route({
    summary: 'The requests that await one’s decision, longest waiting first; or those that one decided, newest first',
    method: 'GET',
    path: '/approvals',
    access: 'reviewer',
    input: (fields) =>
      datedQuery(fields).extend({ status: fields.z.enum(['pending', 'approved', 'rejected']).default('pending') }),
    output: json<CountedPage<EmployeeRequest>>(),
  }),
  listForHr: route({
    summary: 'Pending requests with no approver or, with a status, all of the company’s in that state, newest first',
    method: 'GET',
    path: '/admin/requests',
    access: 'admin',
    input: (fields) => datedQuery(fields).extend({ status: fields.z.enum(SUBMITTED_STATUSES).optional() }),
    output: json<CountedPage<EmployeeRequest>>(),
  }),
  export: route({
    summary: 'The company’s requests in one state, as a file',
    method: 'GET',
    path: '/admin/requests/export',
    access: 'admin',
    input: (fields) =>
      datedQuery(fields)
        .omit({ cursor: true, limit: true })
        .extend({ status: fields.z.enum(SUBMITTED_STATUSES), format: fields.fileFormat.default('csv') }),
    output: file,
  }),
  counts: route({
    summary: 'How many of one’s requests are pending, and how many await one’s decision',
    method: 'GET',
    path: '/requests/counts',
    access: 'employee',
    output: json<RequestCounts>(),
  }),
  get: route({
    summary: 'One request',
    method: 'GET',
    path: '/requests/:id',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<ShownRequest>(),
  }),
  create: route({
    summary: 'Save a draft or submit a request. A repeated clientId answers 200 with the stored one',
    method: 'POST',
    path: '/requests',
    access: 'employee',
    input: (fields) => requestInput(fields).and(fields.z.object({ ...saving(fields), clientId: fields.id.optional() })),
    output: created<EmployeeRequest>(),
  }),
  edit: route({
    summary: 'Change a draft, and submit it if asked. All of it happens, or none',
    method: 'PUT',
    path: '/requests/:id',
    access: 'employee',
    input: draftChanges,
    output: json<EmployeeRequest>(),
  }),
  remove: route({
    summary: 'Delete a draft',
    method: 'DELETE',
    path: '/requests/:id',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<EmployeeRequest>(),
  }),
  submit: route({
    summary: 'Submit a draft',
    method: 'POST',
    path: '/requests/:id/submit',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<EmployeeRequest>(),
  }),
  cancel: route({
    summary: 'Cancel one’s pending request',
    method: 'POST',
    path: '/requests/:id/cancel',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<EmployeeRequest>(),
  }),
  decide: route({
    summary: 'Approve a request, or reject it with a reason',
    method: 'POST',
    path: '/requests/:id/decide',
    access: 'employee',
    input: (fields) => decisionInput(fields).extend({ id: fields.ref }),
    output: json<EmployeeRequest>(),
  }),
  returnDays: route({
    summary: 'Give back dates of approved leave',
    method: 'POST',
    path: '/admin/requests/:id/return-days',
    access: 'admin',
    input: ({ byId, date, text }) => byId.extend({ from: date, to: date, reason: text(MAX_LENGTH.note) }),
    output: json<EmployeeRequest>(),
  }),
  upload: route({
    summary: 'Send a file ahead of the request whose `files` will name its clientId. It is kept for a day',
    method: 'POST',
    path: '/uploads',
    access: 'employee',
    upload: { field: 'file', maxMegabytes: MAX_UPLOAD_MB },
    input: ({ z, id }) => z.object({ clientId: id }),
    output: created<WaitingFile>(),
  }),
  attach: route({
    summary: 'Add a file to a draft. A repeated clientId answers 200 with the stored one',
    method: 'POST',
    path: '/attachments',
    access: 'employee',
    upload: { field: 'file', maxMegabytes: MAX_UPLOAD_MB },
    input: ({ z, id }) => z.object({ requestId: id, clientId: id.optional() }),
    output: created<Attachment>(),
  }),
  attachment: route({
    summary: 'A request’s file',
    method: 'GET',
    path: '/attachments/:id',
    access: 'employee',
    input: ({ byId }) => byId,
    output: file,
  }),
  detach: route({
    summary: 'Take a file off a draft',
    method: 'DELETE',
    path: '/attachments/:id',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<Attachment>(),
  }),
};
