import type { AttendanceDay } from '../clock/attendance';
import type { TeamMember } from '../team/team';
import type { Flag } from '../clock/flags';
import type { EmployeeStatus } from '../people/people';
import type { IsoDate } from '../common/time';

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

/** Times are in the company's zone, such as `17:04` or `06:00 (next day)`. */
export interface TimesheetDay {
  date: IsoDate;
  status: DayStatus;
  isWorkday: boolean;
  clockIn: string | null;
  clockOut: string | null;
  /** Every In and Out, on a day where the first and the last do not tell it all. */
  allTimes: string[];
  /** Null, never 0, when no pair of In and Out is known. On an incomplete or open day, the known part. */
  workedMinutes: number | null;
  lateness: AttendanceDay['lateness'];
  flags: Flag[];
  awaitingReview: Flag[];
  corrections: string[];
  reviews: string[];
  notes: string[];
  absences: string[];
  leaveDays: number;
  permissionMinutes: number;
}

export interface TimesheetTotals {
  workedMinutes: number;
  /** The part of `workedMinutes` on days that await review. */
  minutesAwaitingReview: number;
  daysAwaitingReview: number;
  /** Days with a clock event, complete or not. */
  daysPresent: number;
  incompleteDays: number;
  openDays: number;
  missingDays: number;
  /** Excused days are left out. */
  lateDays: number;
  leaveDays: number;
  permissionMinutes: number;
}

/** An item of `GET /admin/timesheet`. */
export interface PersonTimesheet {
  employee: TeamMember & { status: EmployeeStatus };
  days: TimesheetDay[];
  totals: TimesheetTotals;
}

/** What `GET /admin/timesheet` adds to its page. */
export interface TimesheetSummary {
  total: number;
  /** In the whole company, whatever the search. */
  daysAwaitingReview: number;
}
