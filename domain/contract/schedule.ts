import { MAX_GRACE_MINUTES } from '../common/limits';
import type { AssignmentRecord } from '../schedule/assignments';
import type { HolidayRecord } from '../schedule/holidays';
import { MAX_ASSIGNED_AT_ONCE, MAX_CYCLE_DAYS, MAX_PATTERNS } from '../schedule/patternRules';
import type { WorkPattern } from '../schedule/patterns';
import type { Page } from './api';
import { created, json, route, type Fields } from './route';

export const scheduleErrors = { pattern_in_use: 409 } as const;

/** How many days were judged differently, or with `preview` would be. */
export interface ChangedDays {
  changedDays: number;
}

const holiday = ({ z, date, name, id }: Fields) =>
  z.object({
    date,
    name,
    patternIds: z
      .array(id.nullable())
      .max(MAX_PATTERNS)
      .nullable()
      .transform((ids) => [...new Set(ids)].sort())
      .optional(),
    preview: z.boolean().optional(),
  });

const CYCLE_LENGTH = `A cycle has 1 to ${MAX_CYCLE_DAYS} days.`;

function pattern({ z, name, date, timezone }: Fields) {
  // The pattern's own rules judge the times, since they can say which day is wrong.
  const time = z
    .string()
    .describe('HH:mm')
    .nullable()
    .transform((value) => value || undefined)
    .optional();
  return z.object({
    name,
    days: z
      .array(z.object({ start: time, end: time }).nullable())
      .min(1, CYCLE_LENGTH)
      .max(MAX_CYCLE_DAYS, CYCLE_LENGTH),
    firstDate: date,
    timezone: timezone.nullish(),
    graceMinutes: z.int().min(0).max(MAX_GRACE_MINUTES).nullish(),
    daysVary: z.boolean().optional(),
  });
}

export const schedule = {
  holidays: route({
    summary: 'All holidays',
    method: 'GET',
    path: '/admin/holidays',
    access: 'admin',
    output: json<Page<HolidayRecord>>(),
  }),
  addHoliday: route({
    summary: 'Add a holiday',
    method: 'POST',
    path: '/admin/holidays',
    access: 'admin',
    input: holiday,
    output: created<HolidayRecord & ChangedDays>(),
  }),
  updateHoliday: route({
    summary: 'Change, archive, restore or take away a holiday',
    method: 'PATCH',
    path: '/admin/holidays/:id',
    access: 'admin',
    input: (fields) =>
      holiday(fields)
        .partial()
        .extend({ ...fields.archivable, takeAway: fields.z.boolean().optional() }),
    output: json<HolidayRecord & ChangedDays>(),
  }),
  patterns: route({
    summary: 'All work patterns',
    method: 'GET',
    path: '/admin/patterns',
    access: 'admin',
    output: json<Page<WorkPattern>>(),
  }),
  addPattern: route({
    summary: 'Add a work pattern',
    method: 'POST',
    path: '/admin/patterns',
    access: 'admin',
    input: pattern,
    output: created<WorkPattern>(),
  }),
  updatePattern: route({
    summary: 'Change a work pattern from today, or archive or restore it',
    method: 'PATCH',
    path: '/admin/patterns/:id',
    access: 'admin',
    input: (fields) => pattern(fields).partial().extend(fields.archivable),
    output: json<WorkPattern>(),
  }),
  assignments: route({
    summary: 'The patterns that a person has had and will have, oldest first',
    method: 'GET',
    path: '/admin/pattern-assignments',
    access: 'admin',
    input: ({ z, ref }) => z.object({ employeeId: ref }),
    output: json<Page<AssignmentRecord>>(),
  }),
  assign: route({
    summary: 'Put people on a pattern, or on the company’s hours, from a date',
    method: 'POST',
    path: '/admin/pattern-assignments',
    access: 'admin',
    input: ({ z, id, date }) =>
      z.object({
        employeeIds: z.array(id).min(1).max(MAX_ASSIGNED_AT_ONCE),
        patternId: id.nullable(),
        from: date,
        preview: z.boolean().optional(),
      }),
    output: json<ChangedDays>(),
  }),
};
