import type { AttendanceDay, ClockKind } from '../clock/attendance';
import { countedEvents, openIn } from '../clock/day';
import { LONGEST_SHIFT_MS } from '../clock/order';
import { formatDate } from '../common/format';
import { instantAt, isTimeOfDay, shiftDate, toInstant, type IsoDate, type TimeOfDay } from '../common/time';
import { endOf, startOf } from '../schedule/schedule';
import type { DayChange, NewEvent } from './team';

/** An event as a person types it. The time is on the day's own clock, wherever the typist is. */
export interface TypedEvent {
  kind: ClockKind;
  time: TimeOfDay;
  /** Null until the typist overrules the date that is proposed. */
  date: IsoDate | null;
}

export const KIND_LABELS: Record<ClockKind, string> = { in: 'Clock in', out: 'Clock out' };
export const CLOCK_KINDS = (['in', 'out'] as const).map((value) => ({ value, label: KIND_LABELS[value] }));

export const blankEvent = (kind: ClockKind): TypedEvent => ({ kind, time: '', date: null });

/** The kinds of event that a day lacks, on which a form opens. */
export function missingKinds(day: AttendanceDay): ClockKind[] {
  if (countedEvents(day).length === 0) return ['in', 'out'];
  const lacks = {
    in: day.flags.includes('missing_clock_in'),
    out: day.flags.includes('missing_clock_out') || openIn(day) !== undefined,
  };
  return (['in', 'out'] as const).filter((kind) => lacks[kind]);
}

/** Where a picker opens. */
export function scheduledTime({ schedule }: AttendanceDay, kind: ClockKind): TimeOfDay | undefined {
  return (kind === 'in' ? schedule.workStart : (schedule.workEnd ?? '17:00')) ?? undefined;
}

const momentOf = (day: AttendanceDay, date: IsoDate, time: TimeOfDay): number =>
  instantAt(date, time, day.schedule.timezone);

/** The dates on which this time falls inside the day, the nearest to the middle of the shift first. */
function datesWithin(day: AttendanceDay, time: TimeOfDay): IsoDate[] {
  const { dayBegins, dayEnds } = day.schedule;
  const start = startOf(day.schedule) ?? momentOf(day, day.date, '12:00');
  const middle = (start + (endOf(day.schedule) ?? start)) / 2;
  return [-1, 0, 1]
    .map((shift) => shiftDate(day.date, shift))
    .map((date) => ({ date, at: momentOf(day, date, time) }))
    .filter(({ at }) => Date.parse(dayBegins) <= at && at < Date.parse(dayEnds))
    .sort((a, b) => Math.abs(a.at - middle) - Math.abs(b.at - middle))
    .map(({ date }) => date);
}

function closesAnIn(events: NewEvent[], at: number): boolean {
  const earlier = events.filter((event) => Date.parse(event.at) <= at);
  return earlier.at(-1)?.kind === 'in' && events[earlier.length]?.kind !== 'out';
}

/** A typed event, with what its fields show. */
export interface PlacedEvent extends TypedEvent {
  date: IsoDate;
  /** The dates other than the day's own that the typist can tick. */
  otherDates: { date: IsoDate; label: string }[];
}

const OTHER_DATES = [
  { shift: -1, words: 'Before midnight' },
  { shift: 1, words: 'After midnight' },
  { shift: 2, words: 'Two nights later' },
];

function place(day: AttendanceDay, typed: TypedEvent, events: NewEvent[]): PlacedEvent {
  const { kind, time } = typed;
  const isTyped = isTimeOfDay(time);
  const within = isTyped ? datesWithin(day, time) : [];
  const lastIn = Math.max(...events.filter((event) => event.kind === 'in').map(({ at }) => Date.parse(at)));
  const closing = (kind === 'out' && isTyped ? [0, 1, 2] : [])
    .map((shift) => shiftDate(day.date, shift))
    .filter((date) => closesAnIn(events, momentOf(day, date, time)))
    .filter((date) => momentOf(day, date, time) - lastIn <= LONGEST_SHIFT_MS);
  const possible = [...closing, ...within, day.date, ...(kind === 'out' ? [shiftDate(day.date, 1)] : [])];
  return {
    kind,
    time,
    date: possible.find((date) => date === typed.date) ?? possible[0] ?? day.date,
    otherDates: OTHER_DATES.map(({ shift, words }) => ({ date: shiftDate(day.date, shift), words }))
      .filter(({ date }) => possible.includes(date))
      .map(({ date, words }) => ({ date, label: `${words}, on ${formatDate(date, 'short')}` })),
  };
}

/**
 * Gives typed times their dates: an Out goes where it closes an In, so 06:00 after an In at 22:00 is the next morning.
 * `change` leaves out the events that have no time yet.
 */
export function placeEvents(
  day: AttendanceDay,
  typed: TypedEvent[],
  voidEventIds: string[] = [],
): { placed: PlacedEvent[]; change: DayChange } {
  const eventsOf = (list: PlacedEvent[]): NewEvent[] =>
    list
      .filter(({ time }) => isTimeOfDay(time))
      .map(({ kind, date, time }) => ({ kind, at: toInstant(momentOf(day, date, time)) }));
  const kept = countedEvents(day)
    .filter(({ id }) => !voidEventIds.includes(id))
    .map(({ kind, occurredAt }) => ({ kind, at: occurredAt }));
  const ins = eventsOf(typed.filter(({ kind }) => kind === 'in').map((event) => place(day, event, kept)));
  const events = [...kept, ...ins].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const placed = typed.map((event) => place(day, event, events));
  return { placed, change: { add: eventsOf(placed), voidEventIds } };
}
