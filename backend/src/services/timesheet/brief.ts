// Most days are one In and one Out with nothing to explain. Their timesheet row is stored beside the summary, since
// parsing a whole company's summaries takes longer than all the rest of an export.
import type { AttendanceDay } from '@/domain/clock/attendance';
import type { IsoDate } from '@/domain/common/time';
import type { TimesheetDay } from '@/domain/timesheet/timesheet';
import { toTimesheetDay } from './day';

type Brief = [
  isWorkday: boolean,
  clockIn: string | null,
  clockOut: string | null,
  workedMinutes: number | null,
  lateness: TimesheetDay['lateness'],
  flags: TimesheetDay['flags'],
  awaitingReview: TimesheetDay['flags'],
];

/** Null for a day whose row has more to say, or can still change at midnight. */
export function briefOf(day: AttendanceDay, today: IsoDate): string | null {
  if (!day.clockOut) return null;
  const row = toTimesheetDay(day, today);
  const remarks = [row.allTimes, row.corrections, row.reviews, row.notes, row.absences];
  if (row.status !== 'worked' || remarks.some((lines) => lines.length > 0)) return null;
  const { isWorkday, clockIn, clockOut, workedMinutes, lateness, flags, awaitingReview } = row;
  return JSON.stringify([isWorkday, clockIn, clockOut, workedMinutes, lateness, flags, awaitingReview] satisfies Brief);
}

export function fromBrief(date: IsoDate, brief: string): TimesheetDay {
  const [isWorkday, clockIn, clockOut, workedMinutes, lateness, flags, awaitingReview] = JSON.parse(brief) as Brief;
  return {
    date,
    status: 'worked',
    isWorkday,
    clockIn,
    clockOut,
    allTimes: [],
    workedMinutes,
    lateness,
    flags,
    awaitingReview,
    corrections: [],
    reviews: [],
    notes: [],
    absences: [],
    leaveDays: 0,
    permissionMinutes: 0,
  };
}
