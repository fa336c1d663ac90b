import type { AttendanceEvent, ClockKind, DayRecord } from './attendance';
import { countedEvents, openIn } from './day';
import { formatTime } from '../common/format';
import { HOUR_MS, MINUTE_MS } from '../common/time';

/** How long after an In an Out on the next date may still close it. */
export const OVERNIGHT_WINDOW_MS = 16 * HOUR_MS;
/** Network delay can swap two events that were tapped this close together. */
const SWAP_TOLERANCE_MS = MINUTE_MS;

/** The day on which a tap falls in the company's time zone, and the one before it. */
export interface TapDays {
  own: DayRecord;
  previous: DayRecord | undefined;
}

/** The previous day's In that an Out at this moment would close. */
export function overnightIn({ own, previous }: TapDays, at: number): AttendanceEvent | undefined {
  const open = openIn(previous);
  if (!open || at - Date.parse(open.occurredAt) > OVERNIGHT_WINDOW_MS) return undefined;
  return countedEvents(own).some((event) => Date.parse(event.occurredAt) <= at) ? undefined : open;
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
  const startedToday = countedEvents(own)[0];
  // An Out that was swapped with today's first In belongs to today.
  const swapped = startedToday !== undefined && Date.parse(startedToday.occurredAt) - at <= SWAP_TOLERANCE_MS;
  const overnight = kind === 'out' && !(swapped && openIn(own)) && overnightIn(days, at) !== undefined;
  const day = overnight && previous ? previous : own;
  const refuse = (refusal: string): Placement => ({ day, occurredAt: at, overnight, refusal });
  const timeOf = (event: AttendanceEvent): string => formatTime(event.occurredAt, day.schedule.timezone);

  const open = openIn(day);
  if (kind === 'in' && open) return refuse(`You were already clocked in, since ${timeOf(open)}.`);
  if (kind === 'out' && !open) return refuse('You were not clocked in at that time.');

  // Yesterday's shift may have ended after midnight, and no minute may count twice.
  const last = countedEvents(day).at(-1) ?? countedEvents(previous).at(-1);
  const lastAt = last ? Date.parse(last.occurredAt) : at;
  if (last && lastAt - at > SWAP_TOLERANCE_MS) {
    return refuse(`A later clock-${last.kind}, at ${timeOf(last)}, was already recorded.`);
  }
  return { day, occurredAt: Math.max(at, lastAt), overnight, refusal: null };
}
