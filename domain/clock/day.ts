import { MINUTE_MS, type IsoDate } from '../common/time';
import { scheduleFor, type Calendar, type Schedule } from '../schedule/schedule';
import type { AttendanceEvent, DayRecord } from './attendance';

export function blankDay(schedule: Schedule): DayRecord {
  const { date } = schedule;
  return { date, schedule, events: [], refused: [], corrections: [], reviews: [], absences: [], fixes: [] };
}

export const emptyDay = (date: IsoDate, calendar: Calendar): DayRecord => blankDay(scheduleFor(calendar, date));

export function isBlank({ events, refused, corrections, reviews, absences, fixes }: DayRecord): boolean {
  return [events, refused, corrections, reviews, absences, fixes].every((entries) => entries.length === 0);
}

/** The day that a new entry is added to. Its schedule follows the calendar until its first event fixes it. */
export function dayToExtend(day: DayRecord | undefined, date: IsoDate, calendar: Calendar): DayRecord {
  if (!day) return emptyDay(date, calendar);
  return day.events.length > 0 ? day : { ...day, schedule: scheduleFor(calendar, date) };
}

/** The events that decide whose turn it is: all that no reviewer has voided. */
export function standingEvents(day: DayRecord | undefined): AttendanceEvent[] {
  return day ? day.events.filter((event) => !event.voided) : [];
}

/** The events that make the hours. One that arrived after its day was closed waits for a reopening. */
export function countedEvents(day: DayRecord | undefined): AttendanceEvent[] {
  return standingEvents(day).filter((event) => !event.flags.includes('after_close'));
}

/** The In that no Out has followed yet. */
export function openIn(day: DayRecord | undefined): AttendanceEvent | undefined {
  const last = standingEvents(day).pop();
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

export function leaveDaysOn({ absences }: Pick<DayRecord, 'absences'>): number {
  return absences.reduce((sum, absence) => sum + (absence.kind === 'leave' ? absence.days : 0), 0);
}

interface Pairing {
  workedMs: number;
  /** Ins with no Out and Outs with no In. Taps alone leave one only at the end. */
  unpaired: AttendanceEvent[];
  open: AttendanceEvent | undefined;
}

export function pairUp(events: AttendanceEvent[]): Pairing {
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
  const { workedMs, open } = pairUp(standingEvents(day));
  return Math.floor((workedMs + (open ? Math.max(0, now - Date.parse(open.occurredAt)) : 0)) / MINUTE_MS);
}
