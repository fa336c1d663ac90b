import type { AttendanceDays } from '../clock/attendance';
import { MAX_LENGTH } from '../common/limits';
import type { FlaggedDay, TeamMember } from '../team/team';
import type { CountedPage } from './api';
import { created, json, route, type Fields } from './route';

export const teamErrors = {} as const;

const teamQuery = ({ z, paging, id, search }: Fields) =>
  paging.extend({ scope: z.literal('company').optional(), employeeId: id.optional(), search });
const day = ({ z, ref, date }: Fields) => z.object({ employeeId: ref, date });
const acceptance = ({ z, note }: Fields) => ({
  note,
  excuseLate: z.boolean().optional(),
  reviewKeys: z.array(z.string()).optional(),
});

export const team = {
  flagged: route({
    summary: 'The days that await review',
    method: 'GET',
    path: '/team/flags',
    access: 'reviewer',
    input: teamQuery,
    output: json<CountedPage<FlaggedDay>>(),
  }),
  flaggedCount: route({
    summary: 'How many days await review',
    method: 'GET',
    path: '/team/flags/count',
    access: 'reviewer',
    input: teamQuery,
    output: json<{ total: number }>(),
  }),
  members: route({
    summary: 'The people whose days one reviews',
    method: 'GET',
    path: '/team/members',
    access: 'reviewer',
    input: teamQuery,
    output: json<CountedPage<TeamMember>>(),
  }),
  month: route({
    summary: 'A month of a team member',
    method: 'GET',
    path: '/team/:employeeId/attendance',
    access: 'reviewer',
    input: ({ z, ref, month }) => z.object({ employeeId: ref, month }),
    output: json<AttendanceDays & { employee: TeamMember }>(),
  }),
  day: route({
    summary: 'A day of a team member, even an empty one',
    method: 'GET',
    path: '/team/:employeeId/days/:date',
    access: 'reviewer',
    input: day,
    output: json<FlaggedDay>(),
  }),
  accept: route({
    summary: 'Accept a day’s flags',
    method: 'POST',
    path: '/team/:employeeId/days/:date/accept',
    access: 'reviewer',
    input: (fields) => day(fields).extend(acceptance(fields)),
    output: json<FlaggedDay>(),
  }),
  correct: route({
    summary: 'Add an event to a day, with kind and at, or void one, with voidEventId',
    method: 'POST',
    path: '/team/:employeeId/days/:date/corrections',
    access: 'reviewer',
    input: (fields) =>
      day(fields).extend({
        reason: fields.text(MAX_LENGTH.note),
        kind: fields.z.enum(['in', 'out']).optional(),
        at: fields.instant.optional(),
        voidEventId: fields.id.nullish(),
      }),
    output: created<FlaggedDay>(),
  }),
  acceptAll: route({
    summary: 'Accept all of one person’s flagged days',
    method: 'POST',
    path: '/team/:employeeId/accept-all',
    access: 'reviewer',
    input: (fields) => fields.z.object({ employeeId: fields.ref, ...acceptance(fields) }),
    output: json<{ accepted: number }>(),
  }),
};
