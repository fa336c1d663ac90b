import { formatDate, formatMonth } from '../common/format';
import { daysBetween, mondayOf, monthOf, shiftDate, shiftMonth, type IsoDate, type IsoMonth } from '../common/time';
import { MAX_TIMESHEET_DAYS, type DateRange } from './timesheet';

export function monthRange(month: IsoMonth): DateRange {
  return { from: `${month}-01`, to: shiftDate(`${shiftMonth(month, 1)}-01`, -1) };
}

const endOfMonth = (date: IsoDate): IsoDate => monthRange(monthOf(date)).to;

const isMonth = ({ from, to }: DateRange): boolean => from.endsWith('-01') && to === endOfMonth(from);

function split(range: DateRange, endOf: (date: IsoDate) => IsoDate): DateRange[] {
  const parts: DateRange[] = [];
  for (let { from } = range; from <= range.to; from = shiftDate(endOf(from), 1)) {
    parts.push({ from, to: endOf(from) < range.to ? endOf(from) : range.to });
  }
  return parts;
}

export const weeksOf = (range: DateRange): DateRange[] => split(range, (date) => shiftDate(mondayOf(date), 6));

export const monthsOf = (range: DateRange): DateRange[] => split(range, endOfMonth);

/** What is wrong with a range's last date. */
export function rangeProblem({ from, to }: DateRange): string | undefined {
  if (to < from) return 'This is before the first date.';
  return daysBetween(from, to) >= MAX_TIMESHEET_DAYS ? `Choose at most ${MAX_TIMESHEET_DAYS} days.` : undefined;
}

/** The pay period before or after this one: a month from any day, half a month, or else as many days. */
export function shiftRange({ from, to }: DateRange, step: 1 | -1): DateRange {
  const after = shiftDate(to, 1);
  const [first, next, length] = [from.slice(8), after.slice(8), daysBetween(from, after)];
  const onFirst = (months: number): IsoDate => `${shiftMonth(monthOf(from), months)}-${first}`;
  if (first <= '28' && after === onFirst(1)) return { from: onFirst(step), to: shiftDate(onFirst(step + 1), -1) };
  if (length <= 16 && [first, next].sort().join() === '01,16') {
    const month = monthOf(step > 0 ? after : shiftDate(from, -1));
    return { ...monthRange(month), ...(first === '01' ? { from: `${month}-16` } : { to: `${month}-15` }) };
  }
  return { from: shiftDate(from, step * length), to: shiftDate(to, step * length) };
}

/** "January 2027", or "26 Dec 2026 – 25 Jan 2027". */
export function formatRange(range: DateRange): string {
  return isMonth(range)
    ? formatMonth(monthOf(range.from))
    : `${formatDate(range.from, 'full')} – ${formatDate(range.to, 'full')}`;
}

/** "4 – 10 Jan", or "28 Dec – 3 Jan". */
export function weekLabel({ from, to }: DateRange): string {
  const first = monthOf(from) === monthOf(to) ? Number(from.slice(8)) : formatDate(from, 'day');
  return from === to ? formatDate(to, 'day') : `${first} – ${formatDate(to, 'day')}`;
}

/** Without its extension. */
export function timesheetFileName(range: DateRange): string {
  return `timesheet-${isMonth(range) ? monthOf(range.from) : `${range.from}-to-${range.to}`}`;
}
