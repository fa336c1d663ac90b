import type { AttendanceEvent, ClockKind, DayRecord } from '../clock/attendance';
import { LONGEST_SHIFT_MS } from '../clock/order';
import { countedEvents } from '../clock/day';
import { formatDate, formatTime } from '../common/format';
import { HOUR_MS, localDate, shiftDate } from '../common/time';

export interface DayAndNeighbours {
  previous: DayRecord | undefined;
  day: DayRecord;
  next: DayRecord | undefined;
}

/**
 * Why a reviewer may not add this event, or null. Ins and Outs need not alternate, since corrections come one at a
 * time; a day that is left unpaired shows as incomplete.
 */
export function additionProblem(kind: ClockKind, at: number, days: DayAndNeighbours, now: number): string | null {
  const { previous, day, next } = days;
  const { timezone } = day.schedule;
  const timeOf = (event: AttendanceEvent): number => Date.parse(event.occurredAt);
  if (at > now) return 'This time has not come yet.';

  const date = localDate(at, timezone);
  if (date === day.date) {
    const shiftEnd = countedEvents(previous).at(-1);
    return shiftEnd && timeOf(shiftEnd) > at
      ? `The shift of the day before ran until ${formatTime(shiftEnd.occurredAt, timezone)}.`
      : null;
  }
  if (kind === 'in' || date !== shiftDate(day.date, 1)) return `Choose a time on ${formatDate(day.date, 'full')}.`;
  if (!countedEvents(day).some((event) => event.kind === 'in' && at - timeOf(event) <= LONGEST_SHIFT_MS)) {
    return `An Out past midnight needs an In no more than ${LONGEST_SHIFT_MS / HOUR_MS} hours before it.`;
  }
  const nextStart = countedEvents(next)[0];
  return nextStart && timeOf(nextStart) < at
    ? `The next day began at ${formatTime(nextStart.occurredAt, timezone)}.`
    : null;
}
