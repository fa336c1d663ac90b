import type { IsoDate } from '../common/time';
import type { Holiday } from '../company/company';

/** A holiday as HR sees it. */
export interface HolidayRecord extends Holiday {
  /** Whether its date is a holiday. One that was archived after its date still is. */
  counts: boolean;
}

/** A null pattern is the company's hours. A copy that an earlier release stored has no `patternIds`. */
export function isFor({ patternIds = [] }: Holiday, patternId: string | null): boolean {
  return patternIds.length === 0 || patternIds.includes(patternId);
}

export function holidayOn(holidays: Holiday[], date: IsoDate, patternId: string | null): Holiday | undefined {
  return holidays.find((holiday) => holiday.date === date && isFor(holiday, patternId));
}

/** Whether anyone would have both. */
export function coincide(one: Holiday, other: Holiday): boolean {
  return one.date === other.date && (one.patternIds.length === 0 || one.patternIds.some((id) => isFor(other, id)));
}
