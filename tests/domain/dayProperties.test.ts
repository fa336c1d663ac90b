import fc from 'fast-check';
import type { AttendanceDay } from '@/domain/clock/attendance';
import { withFact } from '@/domain/clock/facts';
import { newPlaces, newVerdicts } from '@/domain/clock/judgingAgain';
import { summariseDay } from '@/domain/clock/summary';
import { anyCalendar, anyTaps, SEEDED } from '../support/arbitraries';
import { Diary, STANDING } from '../support/days';

const ARRIVAL = Date.parse('2027-04-01T00:00Z');

/** Each In with the Out that follows it, found without the product's own pairing. */
const paidSpans = (days: AttendanceDay[]) =>
  days
    .flatMap(({ events }) =>
      events.flatMap((event, i) =>
        event.kind === 'in' && events[i + 1]?.kind === 'out' ? [[event, events[i + 1]!]] : [],
      ),
    )
    .map((pair) => pair.map(({ occurredAt }) => Date.parse(occurredAt)) as [number, number])
    .sort((a, b) => a[0] - b[0] || a[1] - b[1]);

const minutesOf = (days: AttendanceDay[]) => days.reduce((sum, day) => sum + day.workedMinutes, 0);
const idsOf = (days: AttendanceDay[]) =>
  days.flatMap((day) => [...day.events, ...day.refused].map(({ id }) => id)).sort();

function expectSoundHours(days: AttendanceDay[]) {
  const spans = paidSpans(days);
  expect(spans.flat()).toEqual(spans.flat().sort((a, b) => a - b));
  expect(minutesOf(days) * 60_000).toBe(spans.reduce((sum, [from, to]) => sum + to - from, 0));
}

test('whatever is tapped, in whatever order it arrives, no hour is negative or counted on two days', () => {
  fc.assert(
    fc.property(anyCalendar, anyTaps, (calendar, taps) => {
      const diary = new Diary(calendar);
      for (const [kind, at] of taps) diary.tap(kind, at, ARRIVAL);
      expectSoundHours(diary.days());
      expect(idsOf(diary.days())).toHaveLength(taps.length);
    }),
    SEEDED,
  );
});

test('a day built step by step equals the day rebuilt from its stored facts', () => {
  fc.assert(
    fc.property(anyCalendar, anyTaps, (calendar, taps) => {
      const [diary, stored] = [new Diary(calendar), new Diary(calendar)];
      const built = new Map<string, AttendanceDay>();
      for (const [kind, at] of taps) {
        const { event, fact } = diary.tap(kind, at, ARRIVAL);
        built.set(event.date, summariseDay(withFact(built.get(event.date) ?? stored.day(event.date), fact), at));
        stored.add(event.date, JSON.parse(JSON.stringify(fact)));
      }
      for (const [date, day] of built) expect(summariseDay(day, Infinity)).toEqual(stored.day(date));
    }),
    SEEDED,
  );
});

test('another pattern keeps every tap and every paid hour, and placing again then changes nothing', () => {
  fc.assert(
    fc.property(anyCalendar, anyCalendar, anyTaps, (first, second, taps) => {
      const diary = new Diary(first);
      for (const [kind, at] of [...taps].sort((a, b) => a[1] - b[1])) diary.tap(kind, at);
      const before = diary.days();
      diary.calendar = second;
      const judgeAgain = () => {
        const moves = newPlaces(diary.days(), second, '1900-01-01');
        for (const [date, fact] of moves) diary.add(date, fact);
        const verdicts = diary
          .days()
          .flatMap((day) => newVerdicts(day, STANDING).map((fact) => diary.add(day.date, fact)));
        return moves.length + verdicts.length;
      };
      judgeAgain();
      expect(idsOf(diary.days())).toEqual(idsOf(before));
      expect(paidSpans(diary.days())).toEqual(expect.arrayContaining(paidSpans(before)));
      expectSoundHours(diary.days());
      expect(judgeAgain()).toBe(0);
    }),
    SEEDED,
  );
});
