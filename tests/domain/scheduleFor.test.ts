import fc from 'fast-check';
import { shiftDate } from '@/domain/common/time';
import { dateAt, scheduleFor, type Calendar } from '@/domain/schedule/schedule';
import { anyCalendar, anyMoment, SEEDED } from '../support/arbitraries';
import { calendarWith, jan, OFFICE, period, shift, weekdays } from '../support/days';

const MONDAY = '2027-01-11';
const endOfMonday = (calendar: Calendar) => Date.parse(scheduleFor(calendar, MONDAY).dayEnds);

test.each([
  ['09:00', '17:00', '12 00:00'],
  ['15:00', '23:00', '12 03:00'],
  ['22:00', '06:00', '12 10:00'],
  ['00:00', '08:00', '11 22:00'],
  ['04:00', '23:00', '12 01:30'],
  ['08:00', '08:00', '12 08:00'],
  [undefined, undefined, '12 00:00'],
])('a day from %s to %s ends at %s', (start, end, boundary) => {
  expect(endOfMonday(calendarWith(weekdays(shift(start, end))))).toBe(jan(boundary));
});

test("the company's own hours always end at midnight, but leave room for the night before them", () => {
  expect(endOfMonday(calendarWith(weekdays(shift('01:00')), { pattern: null }))).toBe(jan('12 00:00'));
  const periods: Calendar['periods'] = [
    period(weekdays(shift('22:00', '06:00'))),
    { ...OFFICE.periods[0], from: '2027-01-12' },
  ];
  expect(endOfMonday({ periods, holidays: [] })).toBe(jan('12 07:30'));
});

test('four on and four off runs both ways from its first date', () => {
  const calendar = calendarWith([...Array(4).fill(shift('07:00', '19:00')), ...Array(4).fill(null)]);
  const works = Array.from({ length: 12 }, (_, i) =>
    Number(scheduleFor(calendar, shiftDate('2027-01-01', i)).isWorkday),
  );
  expect(works.join('')).toBe('000111100001');
});

test('a holiday that is limited to patterns frees only their people', () => {
  const holidays = [{ id: 'h', date: MONDAY, name: 'Sample holiday', patternIds: ['pattern'], archived: false }];
  expect(scheduleFor({ ...calendarWith([shift()]), holidays }, MONDAY)).toMatchObject({
    isWorkday: false,
    holiday: 'Sample holiday',
  });
  expect(scheduleFor({ ...OFFICE, holidays }, MONDAY)).toMatchObject({ isWorkday: true, holiday: null });
});

test('days follow each other with no gap, and each moment is in exactly one', () => {
  fc.assert(
    fc.property(anyCalendar, anyMoment, (calendar, moment) => {
      const { date, dayBegins, dayEnds } = scheduleFor(calendar, dateAt(calendar, moment));
      expect(Date.parse(dayBegins)).toBeLessThanOrEqual(moment);
      expect(Date.parse(dayEnds)).toBeGreaterThan(moment);
      const next = scheduleFor(calendar, shiftDate(date, 1));
      expect([next.dayBegins, next.dayEnds >= dayEnds]).toEqual([dayEnds, true]);
    }),
    SEEDED,
  );
});
