import { MAX_LENGTH } from '../common/limits';
import { MAX_FIX_EVENTS } from '../team/fixes';
import { RECENT_DAYS } from '../team/gaps';
import type { DayPreview, FixRecord } from '../team/team';
import { created, json, nothing, route, type Fields } from './route';

const proposal = ({ z, date, id, instant }: Fields) =>
  z.object({
    date,
    add: z
      .array(z.object({ kind: z.enum(['in', 'out']), at: instant }))
      .max(MAX_FIX_EVENTS)
      .default([]),
    voidEventIds: z.array(id).max(MAX_FIX_EVENTS).default([]),
  });

export const fixes = {
  askFix: route({
    summary: 'Propose events to add to a day of one’s own, or to void. A repeated clientId answers with the stored fix',
    method: 'POST',
    path: '/attendance/:date/fixes',
    access: 'employee',
    input: (fields) =>
      proposal(fields).extend({ reason: fields.text(MAX_LENGTH.note), clientId: fields.id.optional() }),
    output: created<FixRecord>(),
  }),
  previewFix: route({
    summary: 'The day that a proposal would give. Nothing is saved',
    method: 'POST',
    path: '/attendance/:date/fixes/preview',
    access: 'employee',
    input: proposal,
    output: json<DayPreview>(),
  }),
  cancelFix: route({
    summary: 'Cancel one’s pending fix',
    method: 'POST',
    path: '/fixes/:id/cancel',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<FixRecord>(),
  }),
  decideFix: route({
    summary: 'Approve a fix, or reject it with a reason',
    method: 'POST',
    path: '/fixes/:id/decide',
    access: 'reviewer',
    input: ({ z, byId, note }) =>
      byId.extend({ decision: z.enum(['approved', 'rejected']), reason: note, revision: z.int().optional() }),
    output: json<FixRecord>(),
  }),
  dismissGaps: route({
    summary: 'Stop Home from asking about these recent days',
    method: 'POST',
    path: '/attendance/gaps/dismiss',
    access: 'employee',
    input: ({ z, date }) => z.object({ dates: z.array(date).min(1).max(RECENT_DAYS) }),
    output: nothing,
  }),
};
