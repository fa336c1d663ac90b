import type { FlaggedDay } from '@/domain/team/team';
import { additionOf, groupByPerson } from '@/domain/team/review';

describe('a time that a reviewer types', () => {
  const berlin = { date: '2026-10-24', schedule: { timezone: 'Europe/Berlin' } } as FlaggedDay;
  const typed = { time: '06:00', afterMidnight: true, reason: 'Night shift' };

  test('follows the clock change when it is after midnight', () => {
    expect(additionOf(berlin, { ...typed, kind: 'out' })).toMatchObject({ at: '2026-10-25T05:00:00.000Z' });
  });

  test('stays on its own date for an In, whatever was ticked for an Out before', () => {
    expect(additionOf(berlin, { ...typed, kind: 'in' })).toMatchObject({ at: '2026-10-24T04:00:00.000Z' });
  });
});

test('a flagged day that arrives on two pages is listed once', () => {
  const day = (id: string, date: string) => ({ employeeId: id, employee: { id }, date }) as FlaggedDay;
  const [first, second, other] = [day('a', '2027-01-04'), day('a', '2027-01-05'), day('b', '2027-01-05')];
  expect(groupByPerson([first, second, second, other]).map(({ days }) => days)).toEqual([[first, second], [other]]);
});
