import { shiftDate, type Instant, type IsoDate } from '../common/time';
import type { PersonRef } from '../people/people';
import { EARLIEST_DATE } from '../schedule/periods';
import type { DateRange, PersonTimesheet, TimesheetTotals } from './timesheet';

/** An item of `GET /admin/closings`. */
export interface Closing {
  id: string;
  action: 'close' | 'reopen';
  /** The last closed date from then on. Null opens every day. */
  through: IsoDate | null;
  reason: string | null;
  author: PersonRef;
  createdAt: Instant;
}

/** `GET /admin/closings/preview`: what is still open on the days that a closing would close. */
export interface ClosingPreview {
  totals: TimesheetTotals;
  /** Days with a fix that awaits its decision. They are among those that await review. */
  pendingFixes: number;
  /** Leave and permissions. */
  pendingRequests: number;
  /** Those for whom the last date is a workday that is not over, by a night shift or their time zone. */
  peopleMidDay: number;
  /** Those whose total is not complete, and the first of them. */
  peopleToCheck: number;
  people: Pick<PersonTimesheet, 'employee' | 'totals'>[];
}

export const firstOpenDate = (through: IsoDate | null): IsoDate => (through ? shiftDate(through, 1) : EARLIEST_DATE);

/** The dates that each closing still holds, given every closing and reopening in their order. */
export function closedRanges<Entry extends Pick<Closing, 'through'>>(record: Entry[]): (Entry & DateRange)[] {
  const ranges: (Entry & DateRange)[] = [];
  for (const entry of record) {
    const [from, to] = [firstOpenDate(ranges.at(-1)?.to ?? null), entry.through ?? ''];
    ranges.push({ ...entry, from, to });
    const last = ranges.findLast((range) => range.from <= to);
    ranges.length = last ? ranges.lastIndexOf(last) + 1 : 0;
    if (last) last.to = to;
  }
  return ranges;
}
