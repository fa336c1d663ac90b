import { closedRanges } from '@/domain/timesheet/closings';
import { dueSpans } from '@/domain/timesheet/employment';
import { shiftRange } from '@/domain/timesheet/ranges';

const range = (text: string) => ({ from: text.slice(0, 10), to: text.slice(11) });

test.each([
  ['a month', '2027-01-01 2027-01-31', '2027-02-01 2027-02-28'],
  ['the 26th to the 25th', '2027-01-26 2027-02-25', '2027-02-26 2027-03-25'],
  ['a first half', '2027-02-01 2027-02-15', '2027-02-16 2027-02-28'],
  ['a second half', '2026-12-16 2026-12-31', '2027-01-01 2027-01-15'],
  ['a fortnight', '2027-01-18 2027-01-31', '2027-02-01 2027-02-14'],
])('%s steps to the next period of its kind, and back', (_, period, next) => {
  expect([shiftRange(range(period), 1), shiftRange(range(next), -1)]).toEqual([range(next), range(period)]);
});

test('a person is due from the later of joining and the first clock event, but not while away', () => {
  const employment = { joinDate: '2026-01-05', leavingDate: null, gaps: [range('2026-11-01 2027-01-10')] };
  expect(dueSpans(employment, '2026-03-20')).toEqual([
    range('2026-03-20 2026-10-31'),
    { from: '2027-01-11', to: null },
  ]);
  expect(dueSpans({ ...employment, leavingDate: '2026-06-30' }, '2025-01-01')).toEqual([
    range('2026-01-05 2026-06-30'),
  ]);
  expect(dueSpans(employment, null)).toEqual([]);
});

test('a reopening cuts back the closings before it, and a later closing takes over only the reopened dates', () => {
  const held = (...dates: (string | null)[]) =>
    closedRanges(dates.map((through, id) => ({ id, through }))).map(({ id, from, to }) => `${id} ${from} ${to}`);
  expect(held('2027-01-10', '2027-01-20', '2027-01-31', '2027-01-15', '2027-01-25')).toEqual([
    '0 1900-01-01 2027-01-10',
    '1 2027-01-11 2027-01-15',
    '4 2027-01-16 2027-01-25',
  ]);
  expect(held('2027-01-10', null)).toEqual([]);
});
