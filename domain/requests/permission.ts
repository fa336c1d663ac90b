import { permissionSpan } from '../clock/punctuality';
import { formatDate } from '../common/format';
import { daysBetween, minutesOfDay, shiftDate } from '../common/time';
import type { FieldErrors } from '../contract/api';
import { dateAt, endsNextDay, scheduleFor, type Schedule } from '../schedule/schedule';
import { joinDateErrors, type Requester } from './requestRules';
import type { PermissionInput } from './requests';

const MAX_PERMISSION_HOURS = 4;
const MAX_PERMISSION_AGE_DAYS = 30;
const DAY_MINUTES = 24 * 60;

type Times = Pick<PermissionInput, 'fromTime' | 'toTime'>;

export function permissionHint(schedule: Schedule | null): string {
  const rule = `A permission is a short absence during a workday, of up to ${MAX_PERMISSION_HOURS} hours.`;
  if (!schedule?.isWorkday || !endsNextDay(schedule)) return rule;
  const { date, workStart, workEnd } = schedule;
  const [starts, ends] = [date, shiftDate(date, 1)].map((day) => formatDate(day, 'weekday'));
  return `${rule} This one is for your shift from ${starts} ${workStart} to ${ends} ${workEnd}.`;
}

export function dayOffProblem({ date, isWorkday, holiday }: Schedule): string | null {
  return isWorkday ? null : `${formatDate(date, 'long')} is ${holiday ? `a holiday (${holiday})` : 'a day off'}.`;
}

/** Only a shift that passes midnight can have a permission that does. */
function spanProblem(times: Times, schedule: Schedule): string | null {
  let minutes = minutesOfDay(times.toTime) - minutesOfDay(times.fromTime);
  const staysInShift = endsNextDay(schedule) && permissionSpan(schedule, times).to <= Date.parse(schedule.dayEnds);
  if (minutes < 0 && staysInShift) minutes += DAY_MINUTES;
  if (minutes <= 0) return 'The end time must be after the start time.';
  return minutes > MAX_PERMISSION_HOURS * 60 ? `The maximum span is ${MAX_PERMISSION_HOURS} hours.` : null;
}

/** The times may still be empty, as in a form. */
export function permissionErrors(permission: PermissionInput, requester: Requester): FieldErrors {
  const { date, fromTime, toTime } = permission;
  const schedule = scheduleFor(requester.calendar, date);
  const isTooOld = daysBetween(date, dateAt(requester.calendar, requester.now)) > MAX_PERMISSION_AGE_DAYS;
  const dateProblem = isTooOld
    ? `The date is more than ${MAX_PERMISSION_AGE_DAYS} days in the past.`
    : dayOffProblem(schedule);
  const timeProblem = fromTime && toTime ? spanProblem(permission, schedule) : null;
  return {
    ...(dateProblem && { date: dateProblem }),
    ...joinDateErrors('date', date, requester),
    ...(timeProblem && { toTime: timeProblem }),
  };
}

/** One may start as another ends. */
export function permissionsOverlap(one: Times, other: Times, schedule: Schedule): boolean {
  const [a, b] = [permissionSpan(schedule, one), permissionSpan(schedule, other)];
  return a.from < b.to && b.from < a.to;
}
