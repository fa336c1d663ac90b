import type { DayRecord } from '../clock/attendance';
import { leaveDaysOn, openIn } from '../clock/day';
import { lateOutUntil } from '../clock/order';
import { dueAt } from '../clock/punctuality';
import { HOUR_MS, MINUTE_MS } from '../common/time';
import { endOf, startOf } from '../schedule/schedule';
import type { TodayState } from './today';

/** The length of a shift that has no fixed end. */
const USUAL_SHIFT_MS = 8 * HOUR_MS;

/** Half a day of leave does not say which half, so nobody is missed before the middle of that shift. */
export function expectedAt(day: DayRecord): number | null {
  const [start, due] = [startOf(day.schedule), dueAt(day)];
  if (start === null || due === null || leaveDaysOn(day) >= 1) return null;
  const middle = (start + (endOf(day.schedule) ?? start + USUAL_SHIFT_MS)) / 2;
  return leaveDaysOn(day) > 0 ? Math.max(due, middle) : due;
}

/** How a person stands whose day has no clock event. */
export function unclockedState(day: DayRecord, now: number): TodayState {
  const { isWorkday, daysVary, graceMinutes } = day.schedule;
  if (leaveDaysOn(day) >= 1) return 'leave';
  if (!isWorkday) return 'off';
  const overdue = now > (expectedAt(day) ?? Infinity) + graceMinutes * MINUTE_MS;
  return overdue ? (daysVary ? 'off' : 'absent') : 'expected';
}

/** Whether the person can still clock out of a day that is over. */
export function runsOn(day: DayRecord, now: number): boolean {
  const open = openIn(day);
  return open !== undefined && now <= lateOutUntil(open, day.schedule);
}
