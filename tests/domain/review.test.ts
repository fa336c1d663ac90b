import { dayOf } from '@/domain/clock/facts';
import { FLAGS } from '@/domain/clock/flags';
import { formatDateTime } from '@/domain/common/format';
import { instantAt, toInstant } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { groupByPerson, usableFilter } from '@/domain/team/flaggedList';
import type { FlaggedDay } from '@/domain/team/team';
import { missingKinds, placeEvents } from '@/domain/team/typedEvents';
import { describeZones } from '@/domain/team/zone';

/** The clocks go back in the night after it. */
const DATE = '2026-10-24';
const ZONE = 'Europe/Berlin';

/** A day with events such as `in 22:00`, of someone who works this shift every day. */
function dayWith(events: string[], shift: object = { start: '09:00' }) {
  const period = {
    from: DATE,
    pattern: { id: 'p', name: 'Daily' },
    days: [shift],
    firstDate: DATE,
    timezone: ZONE,
    graceMinutes: 10,
    daysVary: false,
  };
  const facts = events.map((words): any => {
    const [kind, time] = words.split(' ');
    const occurredAt = toInstant(instantAt(DATE, time!, ZONE));
    return { type: 'event', event: { id: words, kind, occurredAt, serverTime: occurredAt, flags: [] } };
  });
  return dayOf(facts, scheduleFor({ periods: [period], holidays: [] }, DATE), Infinity);
}

const typed = (words: string): any => {
  const [kind, time, date = null] = words.split(' ');
  return { kind, time, date };
};

describe('a typed time', () => {
  const NIGHTS = { start: '22:00', end: '06:00' };
  test.each([
    ['an Out after its In stays on the date', ['in 09:00'], undefined, ['out 17:00'], [24]],
    ['an Out before its In goes to the next morning', ['in 22:00'], undefined, ['out 06:00'], [25]],
    ['an Out closes the In that is open', ['in 08:00', 'out 12:00', 'in 22:00'], undefined, ['out 09:00'], [25]],
    ['an Out within a whole day starts a break', ['in 09:00', 'out 17:00'], undefined, ['out 12:00'], [24]],
    ['an Out follows the In that is typed with it', [], undefined, ['out 02:00', 'in 18:00'], [25, 24]],
    ['the typist can overrule the date', ['in 09:00'], undefined, ['out 10:00 2026-10-25'], [25]],
    ['an In ignores what was ticked for an Out', [], undefined, ['in 06:00 2026-10-25'], [24]],
    [
      'a night shift’s break is after midnight',
      ['in 22:00'],
      NIGHTS,
      ['out 01:00', 'in 01:30', 'out 06:00'],
      [25, 25, 25],
    ],
    [
      'an In for a shift from 00:00 can be before midnight',
      [],
      { start: '00:00', end: '08:00' },
      ['in 23:50', 'out 08:00'],
      [23, 24],
    ],
  ])('%s', (_name, events, shift, additions, dates) => {
    const { change } = placeEvents(dayWith(events, shift), additions.map(typed));
    expect(change.add.map(({ at }) => formatDateTime(at, ZONE))).toEqual(
      additions.map((words, index) => `${dates[index]} Oct 2026, ${typed(words).time}`),
    );
  });

  test('follows the clock change when it is after midnight', () => {
    const { change } = placeEvents(dayWith(['in 22:00']), [typed('out 06:00')]);
    expect(change.add).toEqual([{ kind: 'out', at: '2026-10-25T05:00:00.000Z' }]);
  });

  test('can be two nights later only within 36 hours of its In', () => {
    const offers = (time: string) => placeEvents(dayWith(['in 22:00']), [typed(`out ${time}`)]).placed[0]!.otherDates;
    expect(offers('09:00').map(({ label }) => label)).toEqual([
      'After midnight, on Sun 25 Oct',
      'Two nights later, on Mon 26 Oct',
    ]);
    expect(offers('09:01')).toHaveLength(1);
  });
});

test('a form opens on what the day lacks', () => {
  const days = [[], ['in 09:00'], ['out 17:00'], ['in 09:00', 'out 17:00']];
  expect(days.map((events) => missingKinds(dayWith(events)))).toEqual([['in', 'out'], ['out'], ['in'], []]);
});

test('a month is headed with the zones that its days were in, not with the present one', () => {
  const viewer: any = { periods: [{ days: [{}], firstDate: DATE, timezone: 'Asia/Jakarta' }], holidays: [] };
  const [before, after] = [dayWith([]), dayOf([], scheduleFor(viewer, '2026-10-25'), 0)];
  expect([[before], [before, after], [after]].map((days) => describeZones(days, viewer, '2027-01-11'))).toEqual([
    'Times are in Berlin time.',
    'Times are in Berlin time, and from Sun 25 Oct in Jakarta time.',
    null,
  ]);
});

test('a flagged day that arrives on two pages is listed once', () => {
  const day = (id: string, date: string) => ({ employeeId: id, employee: { id }, date }) as FlaggedDay;
  const [first, second, other] = [day('a', '2027-01-04'), day('a', '2027-01-05'), day('b', '2027-01-05')];
  expect(groupByPerson([first, second, second, other]).map(({ days }) => days)).toEqual([[first, second], [other]]);
});

test('a filter drops an unknown flag and a year that is still being typed', () => {
  expect(usableFilter({ flag: 'tardy', from: '0020-01-04', to: '2027-01-08' })).toEqual({ to: '2027-01-08' });
});

test('no flag’s name is part of another’s, which the list’s filter relies on', () => {
  const names = Object.keys(FLAGS);
  expect(names.filter((name) => names.some((other) => other !== name && other.includes(name)))).toEqual([]);
});
