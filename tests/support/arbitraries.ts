import fc from 'fast-check';
import { calendarWith, OFFICE } from './days';

export const SEEDED = { seed: 20270111, numRuns: 500 };

const anyTime = fc.constantFrom(undefined, '00:00', '02:30', '06:00', '09:00', '14:00', '17:00', '22:00', '23:30');
const anyShift = fc.option(fc.record({ start: anyTime, end: anyTime }));
const anyZone = fc.constantFrom('Asia/Jakarta', 'Europe/Berlin', 'America/St_Johns', 'Pacific/Kiritimati');

export const anyCalendar = fc.oneof(
  { weight: 1, arbitrary: fc.constant(OFFICE) },
  {
    weight: 4,
    arbitrary: fc
      .tuple(fc.array(anyShift, { minLength: 1, maxLength: 8 }), anyZone)
      .map(([days, timezone]) => calendarWith(days, { timezone })),
  },
);

/** A quarter hour in the four days around Berlin's change to summer time. */
export const anyMoment = fc
  .noBias(fc.nat(4 * 96))
  .map((quarters) => Date.parse('2027-03-26T00:00Z') + quarters * 900_000);

/** Taps of any kind at any time, in the order in which they arrive. */
export const anyTaps = fc.array(fc.tuple(fc.constantFrom('in' as const, 'out' as const), anyMoment), {
  maxLength: 30,
  size: 'max',
});
