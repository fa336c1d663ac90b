import type { IsoDate } from '../common/time';
import { dateAt, periodOn, scheduleFor, shiftOn, type Calendar } from '../schedule/schedule';
import type { AttendanceEvent, DayRecord, Review, Verdict } from './attendance';
import { standingEvents } from './day';
import type { DayFact } from './facts';
import { inFlagOrder, type Flag } from './flags';
import { scheduleFlags, waivedFor, type Standing } from './judging';
import { lateOutUntil } from './order';

/** Facts to add, each with the date of its day. */
export type DatedFacts = [IsoDate, DayFact][];

const JUDGED_AGAIN: Flag[] = ['late', 'overnight', 'not_employed', 'after_close'];

/** What brings an open day's verdicts in line with its schedule and with the person's standing now. */
export function newVerdicts(day: DayRecord, standing: Standing): DayFact[] {
  const firstIn = standingEvents(day).find((event) => event.kind === 'in');
  return standingEvents(day).flatMap((event): DayFact[] => {
    const kept = event.flags.filter((flag) => !JUDGED_AGAIN.includes(flag));
    // An event is judged as on arrival: an excuse is the day's matter.
    const flags = inFlagOrder([
      ...kept,
      ...scheduleFlags(event, { ...day, reviews: [] }, event === firstIn && !event.correctionId, standing),
    ]);
    const waived = inFlagOrder([...(event.waived ?? []), ...waivedFor(flags, event.deviceId, standing)]);
    const verdict: Verdict = waived.length > 0 ? { flags, waived } : { flags };
    const same = flags.join() === event.flags.join() && waived.length === (event.waived?.length ?? 0);
    return same ? [] : [{ type: 'verdict', eventId: event.id, verdict }];
  });
}

/** A day that keeps an earlier schedule still follows a holiday that is added or taken away. */
export function newHoliday({ date, schedule }: DayRecord, calendar: Calendar): DayFact[] {
  const { holiday } = scheduleFor(calendar, date);
  if (holiday === schedule.holiday) return [];
  const isWorkday = holiday === null && shiftOn(periodOn(calendar, date), date) !== null;
  return [{ type: 'schedule', schedule: { ...schedule, holiday, isWorkday } }];
}

interface Places {
  /** By the id of an event or a refused tap. */
  dates: Map<string, IsoDate>;
  /** Outs that were refused only because of where the day then ended. */
  admitted: Set<string>;
}

function placesOf(days: DayRecord[], calendar: Calendar, earliest: IsoDate): Places {
  const places: Places = { dates: new Map(), admitted: new Set() };
  const taps = days
    .flatMap((day) => [...day.events, ...day.refused])
    .sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt));
  const standing = taps.filter((tap) => !tap.voided && tap.syncState !== 'failed');
  let placed = 0;
  let last: { event: AttendanceEvent; date: IsoDate } | undefined;
  for (const tap of taps) {
    const at = Date.parse(tap.occurredAt);
    const holding = dateAt(calendar, at);
    let date = holding < earliest ? tap.date : holding;
    const open = tap.kind === 'out' && last?.event.kind === 'in' ? last : undefined;
    // A pair that was made stays one, so that no hours are lost.
    if (open && (open.event.date === tap.date || at <= lateOutUntil(open.event, scheduleFor(calendar, open.date))))
      date = open.date;
    places.dates.set(tap.id, date);
    const mendsDay = open?.date === date && date !== tap.date && standing[placed]?.kind !== 'out';
    if (tap === standing[placed]) placed++;
    else if (tap.syncState === 'failed' && !tap.usedBy && mendsDay) places.admitted.add(tap.id);
    else continue;
    last = { event: tap, date };
  }
  return places;
}

function datesOfReview(
  { covers, excuses = [], withdraws = [] }: Review,
  { dates }: Places,
  own: IsoDate,
): Set<IsoDate> {
  const causes = [...covers, ...excuses, ...withdraws].map((key) => key.slice(key.indexOf(':') + 1));
  return new Set(causes.length > 0 ? causes.map((id) => dates.get(id) ?? own) : [own]);
}

/** What files each event under the day that now holds it, from `earliest` on. Corrections and reviews go with it. */
export function newPlaces(days: DayRecord[], calendar: Calendar, earliest: IsoDate): DatedFacts {
  const places = placesOf(days, calendar, earliest);
  const [leaving, arriving]: [DatedFacts, DatedFacts] = [[], []];
  for (const day of days) {
    const ids: string[] = [];
    const move = (id: string, causeId: string, factOn: (date: IsoDate) => DayFact): void => {
      const date = places.dates.get(causeId) ?? day.date;
      if (date === day.date) return;
      ids.push(id);
      arriving.push([date, factOn(date)]);
    };
    for (const event of day.events)
      move(event.id, event.id, (date) => ({ type: 'moved-here', event: { ...event, date } }));
    for (const tap of day.refused) {
      move(tap.id, tap.id, (date) =>
        places.admitted.has(tap.id)
          ? { type: 'event', event: { ...tap, date, syncState: 'synced' } }
          : { type: 'refused', tap: { ...tap, date } },
      );
    }
    for (const correction of day.corrections)
      move(correction.id, correction.eventId, () => ({ type: 'correction', correction }));
    for (const review of day.reviews) {
      const dates = datesOfReview(review, places, day.date);
      if (!dates.delete(day.date)) ids.push(review.id);
      // The other day may hold it already, from an earlier move.
      for (const date of dates)
        arriving.push([date, { type: 'removed', ids: [review.id] }], [date, { type: 'review', review }]);
    }
    if (ids.length > 0) leaving.push([day.date, { type: 'removed', ids }]);
  }
  return [...leaving, ...arriving];
}
