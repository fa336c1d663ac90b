import { instantAt, MINUTE_MS, shiftDate, type TimeOfDay } from '../common/time';
import { endOf, endsNextDay, startOf, type Schedule } from '../schedule/schedule';
import type { AttendanceDay, AttendanceEvent, DayRecord } from './attendance';
import { leaveDaysOn } from './day';
import { reviewKey } from './flags';

type Planned = Pick<DayRecord, 'schedule' | 'absences'>;

/** A permission in epoch milliseconds. On a night shift, the small hours are those of the next date. */
export function permissionSpan(
  schedule: Schedule,
  { fromTime, toTime }: { fromTime: TimeOfDay; toTime: TimeOfDay },
): { from: number; to: number } {
  const { date, timezone, workEnd } = schedule;
  const fromDate = endsNextDay(schedule) && fromTime < (workEnd ?? '') ? shiftDate(date, 1) : date;
  const toDate = toTime <= fromTime ? shiftDate(fromDate, 1) : fromDate;
  return { from: instantAt(fromDate, fromTime, timezone), to: instantAt(toDate, toTime, timezone) };
}

function permissionsOf({ schedule, absences }: Planned): { from: number; to: number }[] {
  return absences
    .flatMap((absence) => (absence.kind === 'permission' ? permissionSpan(schedule, absence) : []))
    .sort((a, b) => a.from - b.from);
}

/** When the person has to be in: the start, or the end of the permissions that run on from it. */
export function dueAt(day: Planned): number | null {
  const start = day.schedule.isWorkday ? startOf(day.schedule) : null;
  if (start === null) return null;
  return permissionsOf(day).reduce((due, { from, to }) => (from <= due ? Math.max(due, to) : due), start);
}

/** When the person may go: the end, or the start of the permissions that run up to it. */
export function mayLeaveAt(day: Planned): number | null {
  const end = day.schedule.isWorkday ? endOf(day.schedule) : null;
  if (end === null) return null;
  return permissionsOf(day).reduceRight((free, { from, to }) => (to >= free ? Math.min(free, from) : free), end);
}

function isExcused({ reviews }: DayRecord, key: string): boolean {
  return reviews.reduce(
    (excused, { excuses, withdraws }) => !!excuses?.includes(key) || (excused && !withdraws?.includes(key)),
    false,
  );
}

/** How a day stands with this as its first In. What counts is when it reached the server. */
export function latenessOf(
  day: DayRecord,
  { id, serverTime }: Pick<AttendanceEvent, 'id' | 'serverTime'>,
): AttendanceDay['lateness'] {
  const { schedule } = day;
  const start = schedule.isWorkday ? startOf(schedule) : null;
  const arrival = Date.parse(serverTime) - schedule.graceMinutes * MINUTE_MS;
  if (start === null || arrival <= start) return null;
  const covered = arrival <= (dueAt(day) ?? start) || leaveDaysOn(day) >= 1;
  return covered || isExcused(day, reviewKey('late', id)) ? 'excused' : 'late';
}

/** How a day that is over stands with this as its last Out. */
export function earlinessOf(day: DayRecord, { id, occurredAt }: AttendanceEvent): AttendanceDay['leftEarly'] {
  const { schedule } = day;
  const end = schedule.isWorkday ? endOf(schedule) : null;
  const leaving = Date.parse(occurredAt) + schedule.graceMinutes * MINUTE_MS;
  if (end === null || leaving >= end) return null;
  const covered = leaving >= (mayLeaveAt(day) ?? end) || leaveDaysOn(day) > 0;
  return covered || isExcused(day, reviewKey('left_early', id)) ? 'excused' : 'early';
}
