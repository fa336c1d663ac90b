import { MAX_LENGTH } from '../common/limits';
import { ATTACHMENT_MESSAGES, MAX_ATTACHMENTS } from '../requests/requestRules';
import { CATEGORIES, REQUEST_KINDS, type Category } from '../requests/requests';
import type { Fields } from './route';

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

/** `files` holds the `clientId` of every file that the request is to have: its own, and those sent ahead. */
export const saving = ({ z, id }: Fields) => ({
  files: z.array(id).max(MAX_ATTACHMENTS, ATTACHMENT_MESSAGES.tooMany).optional(),
  submit: z.boolean().optional(),
});

export function draftChanges(fields: Fields) {
  const { leave, permission, reimbursement } = details(fields);
  const half = fields.z.boolean();
  const all = fields.z.object({ ...leave, ...permission, ...reimbursement, startHalf: half, endHalf: half });
  return all.partial().extend({ id: fields.ref, ...saving(fields) });
}

export const listQuery = ({ z, paging }: Fields) => paging.extend({ kind: z.enum(REQUEST_KINDS).optional() });
export const datedQuery = (fields: Fields) =>
  listQuery(fields).extend({ from: fields.date.optional(), to: fields.date.optional(), search: fields.search });

export const decisionInput = ({ z, note }: Fields) =>
  z.object({ decision: z.enum(['approved', 'rejected']), reason: note });
