import type { AttendanceDay, AttendanceEvent } from '../clock/attendance';
import { countedEvents, pairUp } from '../clock/day';
import { latenessOf } from '../clock/punctuality';
import { formatDateTime, formatTime } from '../common/format';
import { localDate, MINUTE_MS, type Instant } from '../common/time';

/** The time alone on the day's own date, and with the date on any other. */
export function timeOnDay(instant: Instant, { date, schedule: { timezone } }: AttendanceDay): string {
  return (localDate(Date.parse(instant), timezone) === date ? formatTime : formatDateTime)(instant, timezone);
}

const toMinute = (instant: Instant): Instant => `${instant.slice(0, 16)}:00.000Z`;

/** ":50" */
const secondsOf = (instant: Instant): string => instant.slice(16, 19);

/** Whether this first In would stand otherwise, had it reached the server at that moment. */
function latenessDiffersAt(serverTime: Instant, { id }: AttendanceEvent, day: AttendanceDay): boolean {
  const firstIn = countedEvents(day).find(({ kind }) => kind === 'in');
  return firstIn?.id === id && latenessOf(day, { id, serverTime }) !== day.lateness;
}

/** In whole minutes, 09:00:50 to 17:00:10 would look like 8 hours, and 09:10:30 like the last minute of grace. */
function secondsMatter(event: AttendanceEvent, day: AttendanceDay): boolean {
  const events = countedEvents(day);
  if (!events.some(({ id }) => id === event.id)) return false;
  const { workedMs } = pairUp(events.map((each) => ({ ...each, occurredAt: toMinute(each.occurredAt) })));
  return workedMs !== day.workedMinutes * MINUTE_MS || latenessDiffersAt(toMinute(event.serverTime), event, day);
}

/** An event's time for a day's page, with its seconds where they explain the hours or the lateness. */
export function eventTime(event: AttendanceEvent, day: AttendanceDay): string {
  return timeOnDay(event.occurredAt, day) + (secondsMatter(event, day) ? secondsOf(event.occurredAt) : '');
}

/** Null when the time of the tap says it all. */
export function describeArrival(event: AttendanceEvent, day: AttendanceDay): string | null {
  const { occurredAt, serverTime, flags } = event;
  const delayed = flags.includes('delayed');
  if (!delayed && !latenessDiffersAt(occurredAt, event, day)) return null;
  const exact = !delayed || latenessDiffersAt(toMinute(serverTime), event, day);
  const time = (instant: Instant): string => timeOnDay(instant, day) + (exact ? secondsOf(instant) : '');
  return `Tapped ${time(occurredAt)}, received ${time(serverTime)}`;
}
