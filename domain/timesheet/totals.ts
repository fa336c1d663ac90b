import { isPresent } from '../team/presence';
import type { TimesheetDay, TimesheetTotals } from './timesheet';

function statusOf({
  incompleteDays,
  openDays,
  missingDays,
  daysAwaitingReview,
}: TimesheetTotals): TimesheetTotals['status'] {
  if (incompleteDays > 0) return 'incomplete';
  if (openDays > 0) return 'open';
  if (missingDays > 0) return 'missing';
  return daysAwaitingReview > 0 ? 'awaiting' : 'complete';
}

const NOTHING: TimesheetTotals = {
  status: 'complete',
  workedMinutes: 0,
  holidayMinutes: 0,
  minutesAwaitingReview: 0,
  daysAwaitingReview: 0,
  daysPresent: 0,
  incompleteDays: 0,
  openDays: 0,
  missingDays: 0,
  lateDays: 0,
  leftEarlyDays: 0,
  leaveDays: 0,
  permissionMinutes: 0,
};

/** The totals of these days, added to any earlier ones. */
export function totalsOf(days: TimesheetDay[], earlier = NOTHING): TimesheetTotals {
  const sum = { ...earlier };
  for (const day of days) {
    const minutes = day.workedMinutes ?? 0;
    sum.workedMinutes += minutes;
    sum.leaveDays += day.leaveDays;
    sum.permissionMinutes += day.permissionMinutes;
    if (day.holiday !== null) sum.holidayMinutes += minutes;
    if (day.awaitingReview.length > 0) {
      sum.minutesAwaitingReview += minutes;
      sum.daysAwaitingReview++;
    }
    if (isPresent(day)) sum.daysPresent++;
    if (day.status === 'incomplete') sum.incompleteDays++;
    if (day.status === 'open') sum.openDays++;
    if (day.status === 'missing') sum.missingDays++;
    if (day.lateness === 'late') sum.lateDays++;
    if (day.leftEarly === 'early') sum.leftEarlyDays++;
  }
  sum.status = statusOf(sum);
  return sum;
}
