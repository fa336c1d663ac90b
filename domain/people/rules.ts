import { daysBetween, type IsoDate } from '../common/time';
import type { EmployeeDetails } from './people';

const BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
/** Direction marks, zero-width spaces and what is no character at all. Joiners stay: some scripts spell with them. */
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffe\uffff\p{Cs}]/gu;
const EMAIL = /^[^\s@<>()[\]\\,;:"]+@[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*(\.[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*)+$/u;

/** A date further ahead than this is a slip of the finger. */
const MAX_YEARS_AHEAD = { joinDate: 5, leavingDate: 50 };

/** A name or number without the control characters that pasting and other programs bring along. */
export const plainLine = (text: string): string => text.replace(UNSEEN, '').replace(BREAKS, ' ').trim();

export const isEmail = (text: string): boolean => EMAIL.test(text);

/** Numbers that differ only in case are one number. */
export const numberKey = (employeeNo: string): string => employeeNo.toLowerCase();

type Judged = Pick<EmployeeDetails, 'email' | 'isAdmin' | 'joinDate' | 'leavingDate'>;
type Problems = { [Field in 'email' | 'joinDate' | 'leavingDate']?: string };

/** The rules that take more than one field, or the date, to judge. A stored date that stays as it is passes. */
export function employeeProblems(after: Judged, before: Judged | undefined, today: IsoDate): Problems {
  const problems: Problems = {};
  if (after.isAdmin && !after.email) problems.email = 'An HR administrator needs an email.';
  for (const field of ['joinDate', 'leavingDate'] as const) {
    const [date, years] = [after[field], MAX_YEARS_AHEAD[field]];
    if (date && date !== before?.[field] && daysBetween(today, date) > years * 366) {
      problems[field] = `This is more than ${years} years from now. Check the year.`;
    }
  }
  // Someone who is hired and never starts does leave before joining.
  if (after.leavingDate && after.leavingDate < after.joinDate && after.joinDate <= today) {
    if (after.leavingDate !== before?.leavingDate) problems.leavingDate = 'This is before the join date.';
  }
  return problems;
}
