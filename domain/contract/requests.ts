import { MAX_LENGTH } from '../common/limits';
import { MAX_UPLOAD_MB } from '../requests/requestRules';
import {
  CATEGORIES,
  REQUEST_KINDS,
  type Attachment,
  type Category,
  type EmployeeRequest,
  type RequestCounts,
  type ShownRequest,
} from '../requests/requests';
import type { CountedPage } from './api';
import { created, file, json, route, type Fields } from './route';

export const requestErrors = {} as const;

function details({ z, text, id, date, timeOfDay, currency }: Fields) {
  const reason = text(MAX_LENGTH.note);
  const half = z.boolean().default(false);
  const amount = z.preprocess(
    (value: string | number) => (typeof value === 'number' ? String(value) : value),
    z.string(),
  );
  const category = z.enum(Object.keys(CATEGORIES) as Category[]);
  return {
    leave: { leaveTypeId: id, startDate: date, endDate: date, startHalf: half, endHalf: half, reason },
    permission: { date, fromTime: timeOfDay, toTime: timeOfDay, reason },
    reimbursement: { category, expenseDate: date, amount, currency: currency.optional(), description: reason },
  };
}

/** A whole request of any kind. An edited draft has to be one too. */
export function requestInput(fields: Fields) {
  const { z } = fields;
  const { leave, permission, reimbursement } = details(fields);
  return z.discriminatedUnion(
    'kind',
    [
      z.object({ kind: z.literal('leave'), ...leave }),
      z.object({ kind: z.literal('permission'), ...permission }),
      z.object({ kind: z.literal('reimbursement'), ...reimbursement }),
    ],
    {
      error: ({ code }) => (code === 'invalid_union' ? `This must be one of: ${REQUEST_KINDS.join(', ')}.` : undefined),
    },
  );
}

function draftChanges(fields: Fields) {
  const { leave, permission, reimbursement } = details(fields);
  const half = fields.z.boolean();
  const all = fields.z.object({ ...leave, ...permission, ...reimbursement, startHalf: half, endHalf: half });
  return all.partial().extend({ id: fields.ref });
}

const listQuery = ({ z, paging }: Fields) => paging.extend({ kind: z.enum(REQUEST_KINDS).optional() });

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
    summary: 'The requests that await one’s decision, longest waiting first',
    method: 'GET',
    path: '/approvals',
    access: 'employee',
    input: listQuery,
    output: json<CountedPage<EmployeeRequest>>(),
  }),
  listForHr: route({
    summary: 'Pending requests with no approver',
    method: 'GET',
    path: '/admin/requests',
    access: 'admin',
    input: listQuery,
    output: json<CountedPage<EmployeeRequest>>(),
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
    input: (fields) =>
      requestInput(fields).and(
        fields.z.object({ submit: fields.z.boolean().optional(), clientId: fields.id.optional() }),
      ),
    output: created<EmployeeRequest>(),
  }),
  edit: route({
    summary: 'Change a draft',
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
    input: ({ z, byId, note }) => byId.extend({ decision: z.enum(['approved', 'rejected']), reason: note }),
    output: json<EmployeeRequest>(),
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
