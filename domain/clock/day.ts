import type { AttendanceDay, AttendanceEvent, DayRecord, DaySchedule } from './attendance';
import { hoursOn, isWorkday, type Calendar } from '../company/company';
import { inFlagOrder, type Flag } from './flags';
import { instantAt, MINUTE_MS, type IsoDate, type TimeOfDay } from '../common/time';

export function emptyDay(date: IsoDate, calendar: Calendar): DayRecord {
  const { timezone } = calendar.company;
  const { workStart, graceMinutes } = hoursOn(date, calendar);
  const schedule: DaySchedule = { timezone, isWorkday: isWorkday(date, calendar), workStart, graceMinutes };
  return { date, schedule, events: [], refused: [], corrections: [], reviews: [], absences: [] };
}

/** The day that a new entry is added to. Its schedule follows the company's until its first event fixes it. */
export function dayToExtend(day: DayRecord | undefined, date: IsoDate, calendar: Calendar): DayRecord {
  if (!day) return emptyDay(date, calendar);
  return day.events.length > 0 ? day : { ...day, schedule: emptyDay(date, calendar).schedule };
}

export function countedEvents(day: DayRecord | undefined): AttendanceEvent[] {
  return day ? day.events.filter((event) => !event.voided) : [];
}

/** The In that no Out has followed yet. */
export function openIn(day: DayRecord | undefined): AttendanceEvent | undefined {
  const last = countedEvents(day).at(-1);
  return last?.kind === 'in' ? last : undefined;
}

/** Adds an event after all that happened no later than it did. A refused tap that is now stored stops being one. */
export function withEvent(day: DayRecord, event: AttendanceEvent): DayRecord {
  const earlier = day.events.filter((other) => other.occurredAt <= event.occurredAt);
  return {
    ...day,
    events: [...earlier, event, ...day.events.slice(earlier.length)],
    refused: day.refused.filter((tap) => tap.clientId !== event.clientId),
  };
}

export function leaveDaysOn(day: DayRecord): number {
  return day.absences.reduce((sum, absence) => sum + (absence.kind === 'leave' ? absence.days : 0), 0);
}

function graceEnd({ date, schedule }: DayRecord, time: TimeOfDay): number {
  return instantAt(date, time, schedule.timezone) + schedule.graceMinutes * MINUTE_MS;
}

/** How a day stands if its first In reached the server at `arrival`. */
export function latenessOf(day: DayRecord, arrival: number): AttendanceDay['lateness'] {
  const { isWorkday: works, workStart } = day.schedule;
  if (!works || arrival <= graceEnd(day, workStart)) return null;
  const permitted = day.absences.some(
    (absence) =>
      absence.kind === 'permission' && absence.fromTime <= workStart && arrival <= graceEnd(day, absence.toTime),
  );
  return permitted || leaveDaysOn(day) >= 1 || day.reviews.some((review) => review.excuseLate) ? 'excused' : 'late';
}

interface Pairing {
  workedMs: number;
  /** Ins with no Out and Outs with no In. Only corrections leave one anywhere but at the end. */
  unpaired: AttendanceEvent[];
  open: AttendanceEvent | undefined;
}

function pairUp(events: AttendanceEvent[]): Pairing {
  const pairing: Pairing = { workedMs: 0, unpaired: [], open: undefined };
  for (const event of events) {
    if (event.kind === 'in') {
      if (pairing.open) pairing.unpaired.push(pairing.open);
      pairing.open = event;
    } else if (pairing.open) {
      pairing.workedMs += Date.parse(event.occurredAt) - Date.parse(pairing.open.occurredAt);
      pairing.open = undefined;
    } else {
      pairing.unpaired.push(event);
    }
  }
  return pairing;
}

/** The minutes worked, counting an open In up to `now`. */
export function minutesSoFar(day: DayRecord, now: number): number {
  const { workedMs, open } = pairUp(countedEvents(day));
  return Math.floor((workedMs + (open ? Math.max(0, now - Date.parse(open.occurredAt)) : 0)) / MINUTE_MS);
}

/** Works out a day's times, hours and flags as they stand on the company's date `today`. */
export function summariseDay(day: DayRecord, today: IsoDate): AttendanceDay {
  const events = countedEvents(day);
  const { workedMs, unpaired, open } = pairUp(events);
  if (open && day.date < today) unpaired.push(open);
  const firstIn = events.find((event) => event.kind === 'in');
  const lateness = firstIn ? latenessOf(day, Date.parse(firstIn.serverTime)) : null;

  const accepted = new Set(day.reviews.flatMap((review) => review.covers));
  const flags: Flag[] = [];
  const awaitingReview: Flag[] = [];
  const reviewKeys: string[] = [];
  const raise = (flag: Flag, cause: AttendanceEvent, goesToManager = true): void => {
    flags.push(flag);
    const key = `${flag}:${cause.id}`;
    if (!goesToManager || accepted.has(key)) return;
    awaitingReview.push(flag);
    reviewKeys.push(key);
  };
  // An event keeps the verdict it got on arrival, but voiding or excusing can change whether its day is late.
  for (const event of events) {
    for (const flag of event.flags) if (flag !== 'late') raise(flag, event, !event.correctionId);
  }
  if (firstIn && lateness === 'late') raise('late', firstIn, firstIn.flags.includes('delayed') || leaveDaysOn(day) > 0);
  for (const event of unpaired) raise(event.kind === 'in' ? 'missing_clock_out' : 'missing_clock_in', event);
  for (const tap of day.refused) raise('refused_event', tap);

  return {
    date: day.date,
    clockIn: firstIn?.occurredAt ?? null,
    clockOut: open ? null : (events.at(-1)?.occurredAt ?? null),
    workedMinutes: Math.round(workedMs / MINUTE_MS),
    incomplete: unpaired.length > 0,
    lateness,
    flags: inFlagOrder(flags),
    awaitingReview: inFlagOrder(awaitingReview),
    reviewKeys,
    schedule: day.schedule,
    events: day.events,
    refused: day.refused,
    corrections: day.corrections,
    reviews: day.reviews,
    absences: day.absences,
  };
}
