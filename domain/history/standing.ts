import type { AttendanceDay, ClockKind, DayRecord } from '../clock/attendance';
import { leaveDaysOn, minutesSoFar, standingEvents } from '../clock/day';
import { nextKind, overnightIn } from '../clock/order';
import { tapDaysAt } from '../clock/queuedTaps';
import { summariseDay } from '../clock/summary';
import { formatDate, formatDuration, formatTime } from '../common/format';
import { daysBetween, localDate, type Instant } from '../common/time';
import type { Me } from '../people/people';
import type { Schedule } from '../schedule/schedule';

export interface Plan {
  label: string;
  icon: 'calendar-outline' | 'time-outline' | 'sunny-outline';
}

/** What Home says of the present moment. */
export interface Standing {
  /** What the main button does. */
  next: ClockKind;
  plan: Plan;
  /** Null until the day's first event. Past the day's end these are of the shift that is still open. */
  times: { in: string; out: string | null; worked: string } | null;
  /** "yesterday 17:00", while the person can still clock out of a day that has ended. */
  openSince: string | null;
}

function describeShift({ workStart, workEnd }: Schedule): string {
  if (workStart) return workEnd ? `${workStart} – ${workEnd}` : `Starts ${workStart}`;
  return workEnd ? `Ends ${workEnd}` : 'No fixed hours';
}

function planOf(day: DayRecord, now: number): Plan {
  const { schedule, date } = day;
  if (leaveDaysOn(day) >= 1) return { label: 'On leave', icon: 'calendar-outline' };
  if (!schedule.isWorkday) return { label: String(schedule.holiday ?? 'Day off'), icon: 'sunny-outline' };
  // A night shift is dated by its start, which is not always the date on the wall.
  const weekday = localDate(now, schedule.timezone) === date ? '' : `${formatDate(date, 'weekday')} · `;
  return { label: weekday + describeShift(schedule), icon: 'time-outline' };
}

function describeSince(instant: Instant, timezone: string, now: number): string {
  const date = localDate(Date.parse(instant), timezone);
  const day = ['', 'yesterday '][daysBetween(date, localDate(now, timezone))] ?? `${formatDate(date, 'short')} `;
  return day + formatTime(instant, timezone);
}

function timesOf(day: DayRecord, now: number): Standing['times'] {
  const events = standingEvents(day);
  const [first, last] = [events.find(({ kind }) => kind === 'in'), events.pop()];
  if (!last) return null;
  const { timezone } = day.schedule;
  const isOut = last.kind === 'out';
  return {
    in: first ? formatTime(first.occurredAt, timezone) : '?',
    out: isOut ? formatTime(last.occurredAt, timezone) : null,
    worked: formatDuration(isOut ? summariseDay(day, now).workedMinutes : minutesSoFar(day, now)),
  };
}

export function describeStanding(days: AttendanceDay[], me: Me, now: number): Standing {
  const { own, previous } = tapDaysAt(now, days, me);
  const open = standingEvents(own).length === 0 ? overnightIn({ own, previous }, now) : undefined;
  const shown = open && previous ? previous : own;
  return {
    next: nextKind(own),
    plan: planOf(own, now),
    times: timesOf(shown, now),
    openSince: open ? describeSince(open.occurredAt, shown.schedule.timezone, now) : null,
  };
}
