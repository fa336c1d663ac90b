import { shiftDate, type IsoDate } from '../common/time';
import type { Employment } from '../timesheet/employment';
import type { EmployeeDetails, EmployeeStatus } from './people';

export interface EmploymentChange extends Pick<EmployeeDetails, 'status' | 'joinDate' | 'leavingDate'> {
  /** The first day back of someone who is reactivated. */
  returnDate?: IsoDate;
  /** Replaces the gaps on record, to mend a mistake. */
  gaps?: Employment['gaps'];
}

/** Leaving and returning happen today, unless HR names the date. */
export function employmentAfter(
  before: Employment & { status: EmployeeStatus },
  { status, joinDate, leavingDate, returnDate, gaps = before.gaps }: EmploymentChange,
  today: IsoDate,
): Employment {
  const leftOn = before.leavingDate;
  if (status === 'inactive') return { joinDate, gaps, leavingDate: leavingDate ?? leftOn ?? today };
  if (before.status === 'active' || !leftOn) return { joinDate, gaps, leavingDate };
  const away = { from: shiftDate(leftOn, 1), to: shiftDate(returnDate ?? today, -1) };
  return {
    joinDate,
    gaps: away.from <= away.to ? [...gaps, away] : gaps,
    leavingDate: leavingDate === leftOn ? null : leavingDate,
  };
}
