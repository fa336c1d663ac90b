import type { Absence } from '@/domain/clock/attendance';
import { calendarWith, Diary, jan, OFFICE, shift, weekdays } from '../support/days';

const [MONDAY, TUESDAY] = ['2027-01-11', '2027-01-12'];
const working = (start?: string, end?: string) => new Diary(calendarWith(weekdays(shift(start, end))));
const permission = (fromTime: string, toTime: string): Absence => ({
  kind: 'permission',
  requestId: fromTime,
  fromTime,
  toTime,
});
const stamp = { author: { id: 'manager', fullName: 'Sample Manager' }, createdAt: '2027-01-13T00:00:00.000Z' };
const review = (diary: Diary, more: object) =>
  diary.add(MONDAY, {
    type: 'review',
    review: { id: 'review', covers: [], excuseLate: false, note: null, ...stamp, ...more },
  });

describe('placing', () => {
  test('a night with a break is one day, with no note and no flag', () => {
    const diary = working('22:00', '06:00');
    const taps = diary.work('11 21:55', '12 02:00', '12 02:30', '12 06:00');
    expect(taps.map(({ missingNote }) => missingNote)).toEqual([null, null, null, null]);
    expect(diary.days()).toMatchObject([{ date: MONDAY, workedMinutes: 455, flags: [] }]);
  });

  test('a shift from midnight takes the In of the evening before', () => {
    const diary = working('00:00', '08:00');
    diary.work('10 23:50', '11 08:00');
    expect(diary.days()).toMatchObject([{ date: MONDAY, workedMinutes: 490, flags: [] }]);
  });

  test('a shift of 24 hours is one day, and not a long one', () => {
    const diary = new Diary(calendarWith([shift('08:00', '08:00'), null, null], { firstDate: MONDAY }));
    diary.work('11 07:55', '12 08:05');
    expect(diary.days()).toMatchObject([{ date: MONDAY, workedMinutes: 1450, flags: [] }]);
  });

  test.each([
    ['11 08:50', '12 04:00', true],
    ['11 08:50', '12 04:01', false],
    ['11 17:00', '12 09:00', true],
    ['11 17:00', '12 09:01', false],
  ])('an In at %s can be closed at %s: %s', (from, to, closes) => {
    const [, out] = new Diary(OFFICE).work(from, to);
    expect([out!.event.date, out!.refusal === null]).toEqual([closes ? MONDAY : TUESDAY, closes]);
  });
});

describe('judging', () => {
  test.each([
    ['22:00', '06:00', '12 23:30', TUESDAY, ['late']],
    ['22:00', '06:00', '13 00:20', TUESDAY, ['late']],
    ['14:00', '22:00', '11 13:55', MONDAY, []],
    ['14:00', '22:00', '11 14:11', MONDAY, ['late']],
    [undefined, '17:00', '11 16:00', MONDAY, []],
  ])('from %s to %s, an In at %s is on %s with %j', (start, end, time, date, flags) => {
    expect(working(start, end).tap('in', jan(time)).event).toMatchObject({ date, flags });
  });

  test('an Out past the end of a night is asked why, naming that end', () => {
    expect(working('22:00', '06:00').work('11 22:00', '12 10:30')[1]).toMatchObject({
      event: { date: MONDAY, flags: ['overnight'] },
      missingNote: expect.stringContaining('past 10:00'),
    });
  });
});

describe('summarising', () => {
  test.each([
    ['15:00', [], 'early'],
    ['16:49', [], 'early'],
    ['16:50', [], null],
    ['15:00', [permission('15:00', '17:00')], 'excused'],
    ['15:00', [permission('16:00', '17:00'), permission('15:00', '16:00')], 'excused'],
    ['15:00', [permission('15:00', '16:00')], 'early'],
  ])('until 17:00, a last Out at %s with %j is %s', (time, absences, leftEarly) => {
    const diary = working('09:00', '17:00');
    diary.work('11 09:00', `11 ${time}`);
    for (const absence of absences) diary.add(MONDAY, { type: 'absence', absence });
    expect(diary.day(MONDAY, jan('11 23:59')).flags).toEqual([]);
    expect(diary.day(MONDAY)).toMatchObject({
      leftEarly,
      flags: leftEarly === 'early' ? ['left_early'] : [],
      awaitingReview: [],
    });
  });

  test('permissions at both ends of a night cover its lateness and its early end', () => {
    const diary = working('22:00', '06:00');
    for (const absence of [permission('22:00', '00:30'), permission('04:00', '06:00')])
      diary.add(MONDAY, { type: 'absence', absence });
    diary.work('12 00:35', '12 04:00');
    expect(diary.day(MONDAY)).toMatchObject({ lateness: 'excused', leftEarly: 'excused', flags: [] });
  });

  test('an excuse can be withdrawn, and does not pass to another In', () => {
    const diary = new Diary(OFFICE);
    const { id } = diary.tap('in', jan('11 09:15')).event;
    const states = [{ excuses: [`late:${id}`] }, { withdraws: [`late:${id}`] }, { excuses: [`late:${id}`] }].map(
      (decision) => {
        review(diary, decision);
        return diary.day(MONDAY).lateness;
      },
    );
    expect(states).toEqual(['excused', 'late', 'excused']);
    diary.add(MONDAY, {
      type: 'correction',
      correction: { id: 'c', action: 'void', eventId: id, reason: 'Wrong', ...stamp },
    });
    diary.tap('in', jan('11 13:00'));
    expect(diary.day(MONDAY).lateness).toBe('late');
  });
});
