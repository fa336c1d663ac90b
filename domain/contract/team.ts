import { FLAGS, type Flag } from '../clock/flags';
import { MAX_LENGTH } from '../common/limits';
import { MAX_DAYS_ACCEPTED_AT_ONCE } from '../team/accepting';
import type {
  AcceptedDays,
  DayPreview,
  DayRef,
  FlaggedDay,
  FlaggedPage,
  ListedMember,
  MemberMonth,
} from '../team/team';
import type { CountedPage } from './api';
import { fixes } from './fixes';
import { created, json, route, type Fields } from './route';

export const teamErrors = { day_changed: 409 } as const;

const scope = ({ z }: Fields) => z.literal('company').optional();
const dayFilter = (fields: Fields) => ({
  scope: scope(fields),
  employeeId: fields.id.optional(),
  from: fields.date.optional(),
  to: fields.date.optional(),
});
const flagFilter = (fields: Fields) => ({
  ...dayFilter(fields),
  flag: fields.z.enum(Object.keys(FLAGS) as Flag[]).optional(),
});
const day = ({ z, ref, date }: Fields) => z.object({ employeeId: ref, date });
const seenDay = (fields: Fields) => day(fields).extend({ revision: fields.z.int().optional() });
const reviewKeys = ({ z }: Fields) => z.array(z.string()).optional();
const acceptance = ({ z, note }: Fields) => ({ note, excuseLate: z.boolean().optional() });
const correction = ({ z, instant, id }: Fields) => ({
  kind: z.enum(['in', 'out']).optional(),
  at: instant.optional(),
  voidEventId: id.nullish(),
});

export const team = {
  flagged: route({
    summary: 'The days that await review',
    method: 'GET',
    path: '/team/flags',
    access: 'reviewer',
    input: (fields) => fields.paging.extend(flagFilter(fields)),
    output: json<FlaggedPage>(),
  }),
  flaggedCount: route({
    summary: 'How many days await review',
    method: 'GET',
    path: '/team/flags/count',
    access: 'reviewer',
    input: (fields) => fields.z.object(flagFilter(fields)),
    output: json<{ total: number }>(),
  }),
  nextFlagged: route({
    summary: 'The day that follows this one on the flagged list, which starts again after its last',
    method: 'GET',
    path: '/team/flags/next',
    access: 'reviewer',
    input: (fields) => fields.z.object({ ...flagFilter(fields), afterEmployeeId: fields.id, afterDate: fields.date }),
    output: json<{ next: DayRef | null }>(),
  }),
  members: route({
    summary: 'The people whose days one reviews',
    method: 'GET',
    path: '/team/members',
    access: 'reviewer',
    input: (fields) => fields.paging.extend({ scope: scope(fields), search: fields.search }),
    output: json<CountedPage<ListedMember>>(),
  }),
  month: route({
    summary: 'A month of a team member',
    method: 'GET',
    path: '/team/:employeeId/attendance',
    access: 'reviewer',
    input: ({ z, ref, month }) => z.object({ employeeId: ref, month }),
    output: json<MemberMonth>(),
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
    input: (fields) =>
      seenDay(fields).extend({
        ...acceptance(fields),
        excuseEarly: fields.z.boolean().optional(),
        reviewKeys: reviewKeys(fields),
      }),
    output: json<FlaggedDay>(),
  }),
  excuse: route({
    summary: 'Excuse a day’s lateness or its leaving early, or withdraw that excuse',
    method: 'POST',
    path: '/team/:employeeId/days/:date/excuse',
    access: 'reviewer',
    input: (fields) =>
      seenDay(fields).extend({
        flag: fields.z.enum(['late', 'left_early']),
        withdraw: fields.z.boolean().optional(),
        note: fields.note,
      }),
    output: json<FlaggedDay>(),
  }),
  correct: route({
    summary: 'Add an event to a day, with kind and at, or void one, with voidEventId',
    method: 'POST',
    path: '/team/:employeeId/days/:date/corrections',
    access: 'reviewer',
    input: (fields) => seenDay(fields).extend({ reason: fields.text(MAX_LENGTH.note), ...correction(fields) }),
    output: created<FlaggedDay>(),
  }),
  previewCorrection: route({
    summary: 'The day that a correction would give. Nothing is saved',
    method: 'POST',
    path: '/team/:employeeId/days/:date/corrections/preview',
    access: 'reviewer',
    input: (fields) => day(fields).extend(correction(fields)),
    output: json<DayPreview>(),
  }),
  acceptDays: route({
    summary: 'Accept many days, of any people, but for those that need a look',
    method: 'POST',
    path: '/team/accept',
    access: 'reviewer',
    input: (fields) =>
      fields.z.object({
        ...acceptance(fields),
        days: fields.z
          .array(fields.z.object({ employeeId: fields.id, date: fields.date, reviewKeys: reviewKeys(fields) }))
          .max(MAX_DAYS_ACCEPTED_AT_ONCE),
      }),
    output: json<AcceptedDays>(),
  }),
  acceptAll: route({
    summary: 'Accept one person’s flagged days, but for those that need a look',
    method: 'POST',
    path: '/team/:employeeId/accept-all',
    access: 'reviewer',
    input: (fields) =>
      fields.z.object({ employeeId: fields.ref, ...acceptance(fields), reviewKeys: reviewKeys(fields) }),
    output: json<AcceptedDays>(),
  }),
  excuseOnTime: route({
    summary: 'Excuse every flagged day that is late only because its tap reached the server late',
    method: 'POST',
    path: '/team/excuse-on-time',
    access: 'reviewer',
    input: (fields) =>
      fields.z.object({ ...dayFilter(fields), note: fields.note, preview: fields.z.boolean().optional() }),
    output: json<{ excused: number }>(),
  }),
  ...fixes,
};
