import type { AttendanceDay } from '../clock/attendance';
import type { TeamMember } from '../team/team';
import type { Flag } from '../clock/flags';
import type { EmployeeStatus } from '../people/people';
import type { IsoDate } from '../common/time';

export const MAX_TIMESHEET_DAYS = 93;

/** Both dates are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const DAY_STATUSES = {
  worked: 'Worked',
  incomplete: 'Incomplete',
  open: 'Still clocked in',
  leave: 'On leave',
  /** A past workday with no clock event and no full day of leave. */
  missing: 'No record',
  /** Any other day with no clock event, listed for what else it holds. */
  unclocked: 'Not clocked',
} as const;

export type DayStatus = keyof typeof DAY_STATUSES;

/** Times are in the person's own zone on that day, such as `17:04` or `06:00 (next day)`. */
export interface TimesheetDay {
  date: IsoDate;
  status: DayStatus;
  isWorkday: boolean;
  /** The holiday's name, if it is one for this person. */
  holiday: string | null;
  timezone: string;
  clockIn: string | null;
  clockOut: string | null;
  /** Every In and Out, on a day where the first and the last do not tell it all. */
  allTimes: string[];
  /** Null, never 0, when no pair of In and Out is known. On an incomplete or open day, the known part. */
  workedMinutes: number | null;
  lateness: AttendanceDay['lateness'];
  leftEarly: AttendanceDay['leftEarly'];
  flags: Flag[];
  awaitingReview: Flag[];
  corrections: string[];
  reviews: string[];
  notes: string[];
  absences: string[];
  leaveDays: number;
  permissionMinutes: number;
}

export const TOTAL_STATUSES = {
  incomplete: DAY_STATUSES.incomplete,
  open: DAY_STATUSES.open,
  missing: 'Days without record',
  awaiting: 'Awaiting review',
  complete: 'Complete',
} as const;

export interface TimesheetTotals {
  /** Whether the total can be paid as it stands. */
  status: keyof typeof TOTAL_STATUSES;
  workedMinutes: number;
  /** The part of `workedMinutes` on holidays. */
  holidayMinutes: number;
  /** The part of `workedMinutes` on days that await review. */
  minutesAwaitingReview: number;
  daysAwaitingReview: number;
  /** Days with a clock event, complete or not. */
  daysPresent: number;
  incompleteDays: number;
  openDays: number;
  missingDays: number;
  /** Excused days are left out of these two. */
  lateDays: number;
  leftEarlyDays: number;
  leaveDays: number;
  permissionMinutes: number;
}

/** An item of `GET /admin/timesheet`. */
export interface PersonTimesheet {
  employee: TeamMember & { status: EmployeeStatus };
  days: TimesheetDay[];
  totals: TimesheetTotals;
  /** From Monday to Sunday, cut at the ends of the range, so that they add up to `totals`. */
  weeks: (DateRange & TimesheetTotals)[];
}

/** What `GET /admin/timesheet` adds to its page. */
export interface TimesheetSummary extends DateRange {
  total: number;
  /** In the whole company, whatever the filters. */
  daysAwaitingReview: number;
  /** Those to filter by. A closed period may have some that are gone since. */
  departments: string[];
}
