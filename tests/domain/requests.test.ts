import fc from 'fast-check';
import { chargesByYear, leaveDateErrors, leaveDays, totalDays } from '@/domain/requests/leave';
import { formatMoney, parseAmount, toAmount } from '@/domain/requests/money';
import { formatDateRange } from '@/domain/requests/requestText';
import { shiftDate } from '@/domain/common/time';
import { periodsOf } from '@/domain/schedule/periods';

const SEEDED = { seed: 5, numRuns: 300 };

test('every allowed amount reads back to the cent, with a point or a comma', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), fc.constantFrom('.', ','), (cents, mark) => {
      expect(parseAmount(toAmount(cents).replace('.', mark))).toEqual({ cents });
    }),
    SEEDED,
  );
});

test.each([
  ['12.5', 1250],
  [' 7 ', 700],
  ['.5', 50],
  ['8.', 800],
])('"%s" is %i cents', (text, cents) => expect(parseAmount(text)).toEqual({ cents }));

test.each(['', '.', '-5', '0.00', '1e3', '1,000', '1,000.50', '1 000', '12.505', '9'.repeat(400)])(
  '"%s" is refused as an amount',
  (text) => expect(parseAmount(text)).toEqual({ problem: expect.any(String) }),
);

test.each([
  ['999.50', 'IDR 999.50'],
  ['1000.00', 'IDR 1,000.00'],
  ['1250000.05', 'IDR 1,250,000.05'],
])('%s is shown as %s', (amount, text) => expect(formatMoney({ currency: 'IDR', amount })).toBe(text));

test('leave counts the workdays less a half for each half-day end, and the years add up to it', () => {
  const calendars = fc.uniqueArray(fc.nat(6), { minLength: 1 });
  const type: any = { id: 'annual', annualDays: 10 };
  fc.assert(
    fc.property(
      calendars,
      fc.nat(60),
      fc.nat(60),
      fc.boolean(),
      fc.boolean(),
      (workdays, offset, span, startHalf, endHalf) => {
        const company: any = { workdays, workStart: '09:00', timezone: 'UTC' };
        const periods = periodsOf({ company, pastHours: [], patterns: [] }, []);
        const calendar: any = { periods, holidays: [{ date: '2027-01-01' }] };
        const startDate = shiftDate('2026-12-01', offset);
        const dates = { startDate, endDate: shiftDate(startDate, span), startHalf, endHalf };
        fc.pre(Object.keys(leaveDateErrors(dates, calendar)).length === 0);

        let expected = -(Number(startHalf) + Number(endHalf)) / 2;
        for (let day = offset; day <= offset + span; day++) {
          const isNewYear = day === 31;
          if (!isNewYear && workdays.includes(new Date(2026, 11, 1 + day).getDay())) expected += 1;
        }
        const taken = leaveDays(dates, calendar);
        expect(expected).toBeGreaterThan(0);
        expect(totalDays(taken)).toBe(expected);
        expect(chargesByYear(taken, type, []).reduce((sum, { days }) => sum + days, 0)).toBe(expected);
      },
    ),
    SEEDED,
  );
});

test.each([
  ['2027-01-11', '2027-01-11', '11 Jan 2027'],
  ['2027-01-11', '2027-01-12', '11 – 12 Jan 2027'],
  ['2027-01-29', '2027-02-01', '29 Jan – 1 Feb 2027'],
  ['2026-12-28', '2027-01-05', '28 Dec 2026 – 5 Jan 2027'],
])('%s to %s reads "%s" on a phone in Toronto', (startDate, endDate, text) => {
  expect(formatDateRange({ startDate, endDate })).toBe(text);
});
