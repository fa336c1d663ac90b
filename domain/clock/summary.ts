import { HOUR_MS, MINUTE_MS } from '../common/time';
import { endOf, startOf, type Schedule } from '../schedule/schedule';
import type { AttendanceDay, DayRecord } from './attendance';
import { countedEvents, leaveDaysOn, pairUp, standingEvents } from './day';
import { inFlagOrder, reviewKey, type Flag } from './flags';
import { earlinessOf, latenessOf } from './punctuality';

const LONG_DAY_MS = 14 * HOUR_MS;
const LONG_PAST_SHIFT_MS = 2 * HOUR_MS;

function isLong(workedMs: number, schedule: Schedule): boolean {
  if (workedMs <= LONG_DAY_MS) return false;
  const [start, end] = [startOf(schedule), endOf(schedule)];
  return start === null || end === null || workedMs > end - start + LONG_PAST_SHIFT_MS;
}

/** Works out a day's times, hours and flags as they stand at `now`, in epoch milliseconds. */
export function summariseDay(day: DayRecord, now: number): AttendanceDay {
  const isOver = now >= Date.parse(day.schedule.dayEnds);
  const events = countedEvents(day);
  const { workedMs, unpaired, open } = pairUp(events);
  if (open && isOver) unpaired.push(open);
  const firstIn = events.find((event) => event.kind === 'in');
  const lastOut = events.filter((event) => event.kind === 'out').pop();
  const lateness = firstIn ? latenessOf(day, firstIn) : null;
  const leftEarly = lastOut && !open && isOver ? earlinessOf(day, lastOut) : null;

  const accepted = new Set(day.reviews.flatMap((review) => review.covers));
  const flags: Flag[] = [];
  const awaitingReview: Flag[] = [];
  const reviewKeys: string[] = [];
  const raise = (flag: Flag, cause: { id: string }, goesToManager = true): void => {
    if (day.exempt?.includes(flag)) return;
    flags.push(flag);
    const key = reviewKey(flag, cause.id);
    // A proposed fix waits for its own decision, which accepting the day is not.
    if (!goesToManager || (accepted.has(key) && flag !== 'fix_requested')) return;
    awaitingReview.push(flag);
    reviewKeys.push(key);
  };
  for (const event of standingEvents(day)) {
    // Voiding or excusing can change whether a day is late, whatever its events were judged on arrival.
    const own = events.includes(event) ? event.flags.filter((flag) => flag !== 'late') : (['after_close'] as const);
    for (const flag of own) raise(flag, event, !event.correctionId && !event.waived?.includes(flag));
  }
  if (firstIn && lateness === 'late') raise('late', firstIn, firstIn.flags.includes('delayed') || leaveDaysOn(day) > 0);
  if (lastOut && leftEarly === 'early') raise('left_early', lastOut, false);
  if (lastOut && isLong(workedMs, day.schedule)) raise('long_day', lastOut);
  if (events[0] && leaveDaysOn(day) >= 1) raise('on_leave', events[0]);
  for (const event of unpaired) raise(event.kind === 'in' ? 'missing_clock_out' : 'missing_clock_in', event);
  for (const tap of day.refused) if (!tap.usedBy) raise('refused_event', tap);
  for (const fix of day.fixes) if (fix.status === 'pending') raise('fix_requested', fix);

  return {
    date: day.date,
    clockIn: firstIn?.occurredAt ?? null,
    clockOut: open ? null : (lastOut?.occurredAt ?? null),
    workedMinutes: Math.round(workedMs / MINUTE_MS),
    incomplete: unpaired.length > 0,
    lateness,
    leftEarly,
    flags: inFlagOrder(flags),
    awaitingReview: inFlagOrder(awaitingReview),
    reviewKeys,
    schedule: day.schedule,
    events: day.events,
    refused: day.refused,
    corrections: day.corrections,
    reviews: day.reviews,
    absences: day.absences,
    fixes: day.fixes,
    exempt: day.exempt,
  };
}
