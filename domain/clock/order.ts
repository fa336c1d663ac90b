import type { AttendanceEvent, ClockKind, DayRecord } from './attendance';
import { openIn, standingEvents } from './day';
import { formatTime } from '../common/format';
import { HOUR_MS, MINUTE_MS, shiftDate, type IsoDate } from '../common/time';
import { dateAt, type Calendar, type Schedule } from '../schedule/schedule';

const LATE_OUT_AFTER_IN_MS = 16 * HOUR_MS;
const LATE_OUT_AFTER_DAY_MS = 4 * HOUR_MS;
/** A reviewer can add an Out this long after its In. */
export const LONGEST_SHIFT_MS = 36 * HOUR_MS;
/** So a day's last event can lie this many dates after it. */
export const DAYS_BEFORE = 2;
/** Network delay can swap two events that were tapped this close together. */
const SWAP_TOLERANCE_MS = MINUTE_MS;

export interface TapDays {
  /** The day that holds the tap's moment. */
  own: DayRecord;
  /** The latest earlier day with an event, if its shift can reach that moment. */
  previous: DayRecord | undefined;
}

export function daysAround(at: number, calendar: Calendar, dayOn: (date: IsoDate) => DayRecord): TapDays {
  const date = dateAt(calendar, at);
  const own = dayOn(date);
  for (let back = 1; back <= DAYS_BEFORE; back++) {
    const previous = dayOn(shiftDate(date, -back));
    if (standingEvents(previous).length === 0) continue;
    // It may have kept a schedule under which it ends later than the calendar now says.
    const runsOn = at < Date.parse(previous.schedule.dayEnds) && own.events.length === 0;
    return runsOn ? { own: previous, previous: undefined } : { own, previous };
  }
  return { own, previous: undefined };
}

/** The last moment at which the person can still close this In themselves. */
export function lateOutUntil({ occurredAt }: AttendanceEvent, { dayEnds }: Schedule): number {
  return Math.max(Date.parse(occurredAt) + LATE_OUT_AFTER_IN_MS, Date.parse(dayEnds) + LATE_OUT_AFTER_DAY_MS);
}

/** The previous day's In that an Out at this moment would close. */
export function overnightIn({ own, previous }: TapDays, at: number): AttendanceEvent | undefined {
  const open = openIn(previous);
  if (!previous || !open || at > lateOutUntil(open, previous.schedule)) return undefined;
  return standingEvents(own).some((event) => Date.parse(event.occurredAt) <= at) ? undefined : open;
}

/** What the main button does. */
export function nextKind(today: DayRecord | undefined): ClockKind {
  return openIn(today) ? 'out' : 'in';
}

export interface Placement {
  /** The day that the tap counts for. */
  day: DayRecord;
  occurredAt: number;
  overnight: boolean;
  /** Why the tap is out of order, or null. */
  refusal: string | null;
}

export function placeTap(kind: ClockKind, at: number, days: TapDays): Placement {
  const { own, previous } = days;
  const startedToday = standingEvents(own)[0];
  // An Out that was swapped with today's first In belongs to today.
  const swapped = startedToday !== undefined && Date.parse(startedToday.occurredAt) - at <= SWAP_TOLERANCE_MS;
  const overnight = kind === 'out' && !(swapped && openIn(own)) && overnightIn(days, at) !== undefined;
  const day = overnight && previous ? previous : own;
  const refuse = (refusal: string): Placement => ({ day, occurredAt: at, overnight, refusal });
  const timeOf = (event: AttendanceEvent): string => formatTime(event.occurredAt, day.schedule.timezone);

  const open = openIn(day);
  if (kind === 'in' && open) return refuse(`You were already clocked in, since ${timeOf(open)}.`);
  if (kind === 'out' && !open) return refuse('You were not clocked in at that time.');

  // Yesterday's shift may have run past its day, and no minute may count twice.
  const last = standingEvents(day).pop() ?? standingEvents(previous).pop();
  const lastAt = last ? Date.parse(last.occurredAt) : at;
  if (last && lastAt - at > SWAP_TOLERANCE_MS) {
    return refuse(`A later clock-${last.kind}, at ${timeOf(last)}, was already recorded.`);
  }
  return { day, occurredAt: Math.max(at, lastAt), overnight, refusal: null };
}
