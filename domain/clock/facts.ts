import type { Schedule } from '../schedule/schedule';
import type {
  Absence,
  AttendanceDay,
  AttendanceEvent,
  Correction,
  DayFix,
  DayRecord,
  Review,
  Verdict,
} from './attendance';
import { blankDay, withEvent } from './day';
import type { Flag } from './flags';
import { summariseDay } from './summary';

/** One thing recorded about a person's day. Facts are stored in this shape, only ever added, and replayed in order. */
export type DayFact =
  | { type: 'event'; event: AttendanceEvent }
  | { type: 'refused'; tap: AttendanceEvent }
  | { type: 'correction'; correction: Correction }
  | { type: 'review'; review: Review }
  /** Replaces the fix with the same id. */
  | { type: 'fix'; fix: DayFix }
  /** Replaces the absence of the same request. */
  | { type: 'absence'; absence: Absence }
  /** Time off that was given back, or entries that now belong to another day. An absence goes by its request's id. */
  | { type: 'removed'; ids: string[] }
  /** An event that was first stored under another date. */
  | { type: 'moved-here'; event: AttendanceEvent }
  | { type: 'verdict'; eventId: string; verdict: Verdict }
  /** The day keeps this schedule whatever the calendar says since. Null lets it follow the calendar again. */
  | { type: 'schedule'; schedule: Schedule | null }
  | { type: 'exempt'; flags: Flag[] };

function inTimeOrder<Entry extends { createdAt: string }>(entries: Entry[], entry: Entry): Entry[] {
  const earlier = entries.filter(({ createdAt }) => createdAt <= entry.createdAt);
  return [...earlier, entry, ...entries.slice(earlier.length)];
}

const changing = (
  events: AttendanceEvent[],
  id: string | undefined,
  changes: Partial<AttendanceEvent>,
): AttendanceEvent[] => events.map((event) => (event.id === id ? { ...event, ...changes } : event));

function withCorrection(day: DayRecord, correction: Correction): DayRecord {
  const { id, action, eventId, usesTapId } = correction;
  return {
    ...day,
    events: action === 'void' ? changing(day.events, eventId, { voided: true }) : day.events,
    refused: changing(day.refused, usesTapId, { usedBy: id }),
    corrections: inTimeOrder(day.corrections, correction),
  };
}

function without(day: DayRecord, ids: string[]): DayRecord {
  const stays = ({ id }: { id: string }): boolean => !ids.includes(id);
  return {
    ...day,
    events: day.events.filter(stays),
    refused: day.refused.filter(stays),
    corrections: day.corrections.filter(stays),
    reviews: day.reviews.filter(stays),
    absences: day.absences.filter(({ requestId }) => !ids.includes(requestId)),
  };
}

export function withFact(day: DayRecord, fact: DayFact): DayRecord {
  switch (fact.type) {
    case 'event':
    case 'moved-here':
      return withEvent(day, fact.event);
    case 'refused':
      return { ...day, refused: [...day.refused, fact.tap] };
    case 'correction':
      return withCorrection(day, fact.correction);
    case 'review':
      return { ...day, reviews: inTimeOrder(day.reviews, fact.review) };
    case 'fix':
      return {
        ...day,
        fixes: inTimeOrder(
          day.fixes.filter(({ id }) => id !== fact.fix.id),
          fact.fix,
        ),
      };
    case 'absence':
      return { ...day, absences: [...without(day, [fact.absence.requestId]).absences, fact.absence] };
    case 'removed':
      return without(day, fact.ids);
    case 'verdict':
      return { ...day, events: changing(day.events, fact.eventId, fact.verdict) };
    case 'exempt':
      return { ...day, exempt: fact.flags };
    case 'schedule':
      return fact.schedule ? { ...day, schedule: fact.schedule } : day;
  }
}

/** Replays a day's facts. `schedule` is what the person's calendar says of that date. */
export function recordOf(facts: DayFact[], schedule: Schedule): DayRecord {
  let day = blankDay(schedule);
  for (const fact of facts)
    day = withFact(day, fact.type === 'schedule' && !fact.schedule ? { ...fact, schedule } : fact);
  return day;
}

/** What happened on a day, as it stands at `now`. */
export function dayOf(facts: DayFact[], schedule: Schedule, now: number): AttendanceDay {
  return summariseDay(recordOf(facts, schedule), now);
}
