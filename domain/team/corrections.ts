import type { AttendanceEvent, DayRecord } from '../clock/attendance';
import { countedEvents, openIn, standingEvents } from '../clock/day';
import { LONGEST_SHIFT_MS } from '../clock/order';
import { formatDate, formatDateTime, formatTime } from '../common/format';
import { HOUR_MS, shiftDate, type Instant } from '../common/time';
import type { Schedule } from '../schedule/schedule';
import type { NewEvent } from './team';

const minuteOf = (instant: Instant): string => instant.slice(0, 16);

/** Whether an event is the one that this time names. A typed time has no seconds, and names its whole minute. */
export function happenedAt({ occurredAt }: AttendanceEvent, at: Instant): boolean {
  return occurredAt === at || `${minuteOf(occurredAt)}:00.000Z` === at;
}

const lastEventBy = (day: DayRecord, at: Instant): AttendanceEvent | undefined =>
  countedEvents(day)
    .filter(({ occurredAt }) => occurredAt <= at)
    .pop();

/**
 * The moment within its minute at which an event takes its turn: an In at 12:00 follows an Out at 12:00:30. Null where
 * the day already has it.
 */
export function momentFor({ kind, at }: NewEvent, day: DayRecord): Instant | null {
  const sameMinute = countedEvents(day).filter((event) => happenedAt(event, at));
  const twins = sameMinute.filter((event) => event.kind === kind);
  const takesTurn = (moment: Instant): boolean =>
    (lastEventBy(day, moment)?.kind ?? 'out') !== kind && twins.every(({ occurredAt }) => occurredAt < moment);
  return [at, ...sameMinute.map(({ occurredAt }) => occurredAt)].find(takesTurn) ?? (twins.length > 0 ? null : at);
}

const previousShift = (day: DayRecord, around: DayRecord[]): DayRecord | undefined =>
  around.filter((other) => other.date < day.date && standingEvents(other).length > 0).pop();

const reaches = (event: AttendanceEvent | undefined, at: Instant): boolean =>
  event?.kind === 'in' && Date.parse(at) - Date.parse(event.occurredAt) <= LONGEST_SHIFT_MS;

/** The day that an event added to `day` counts for: an Out that was refused for coming too late ends the shift before. */
export function dayCountedFor({ kind, at }: NewEvent, day: DayRecord, around: DayRecord[]): DayRecord {
  const previous = previousShift(day, around);
  const wasRefused = day.refused.some((tap) => tap.kind === kind && happenedAt(tap, at));
  return previous && kind === 'out' && wasRefused && !lastEventBy(day, at) && reaches(openIn(previous), at)
    ? previous
    : day;
}

function describeSpan({ date, dayBegins, dayEnds, timezone }: Schedule): string {
  const isCalendarDay = [dayBegins, dayEnds].every((bound) => formatTime(bound, timezone) === '00:00');
  if (isCalendarDay) return `on ${formatDate(date, 'full')}`;
  return `between ${formatDateTime(dayBegins, timezone)} and ${formatDateTime(dayEnds, timezone)}`;
}

/**
 * Why this event may not be added, or null. `around` holds the days near it, oldest first. Ins and Outs need not
 * alternate, since corrections come one at a time; a day that is left unpaired shows as incomplete.
 */
export function additionProblem(
  { kind, at }: NewEvent,
  day: DayRecord,
  around: DayRecord[],
  now: number,
): string | null {
  const { timezone, dayBegins, dayEnds } = day.schedule;
  const events = countedEvents(day);
  if (Date.parse(at) > now) return 'This time has not come yet.';
  if (at < dayBegins || (at >= dayEnds && kind === 'in')) return `Choose a time ${describeSpan(day.schedule)}.`;
  if (at >= dayEnds && !events.some((event) => reaches(event, at))) {
    return `An Out past the day’s end needs an In no more than ${LONGEST_SHIFT_MS / HOUR_MS} hours before it.`;
  }

  const lastBefore = standingEvents(previousShift(day, around)).pop();
  if (lastBefore && lastBefore.occurredAt > at) {
    return `The shift of the day before ran until ${formatTime(lastBefore.occurredAt, timezone)}.`;
  }
  const [firstAfter] = around.filter(({ date }) => date > day.date).flatMap(standingEvents);
  if (firstAfter && firstAfter.occurredAt < at)
    return `The next day began at ${formatTime(firstAfter.occurredAt, timezone)}.`;

  const open = openIn(day);
  if (kind === 'in' || !open || lastEventBy(day, at)) return null;
  const nextMorning = `${formatTime(at, timezone)} on ${formatDate(shiftDate(day.date, 1), 'short')}`;
  return `This is before the clock-in at ${formatTime(open.occurredAt, timezone)}. Did you mean ${nextMorning}?`;
}
