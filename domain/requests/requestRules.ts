import { formatDate } from '../common/format';
import { daysBetween, localDate, type IsoDate } from '../common/time';
import type { Company } from '../company/company';
import type { FieldErrors } from '../contract/api';
import { dateAt, periodOn, type Calendar } from '../schedule/schedule';
import { parseAmount } from './money';
import type { ReimbursementInput } from './requests';

const MAX_EXPENSE_AGE_DAYS = 90;

export const MAX_ATTACHMENTS = 5;
export const MAX_UPLOAD_MB = 10;

export interface FileRule {
  mimes: string[];
  refusal: string;
}

export const PHOTO_FILES: FileRule = { mimes: ['image/jpeg', 'image/png'], refusal: 'The photo is not a JPEG or PNG.' };
export const ATTACHMENT_FILES: FileRule = {
  mimes: [...PHOTO_FILES.mimes, 'application/pdf'],
  refusal: 'The file is not a JPEG, PNG or PDF.',
};

export const ATTACHMENT_MESSAGES = {
  tooMany: `A request takes at most ${MAX_ATTACHMENTS} attachments.`,
  reimbursement: 'Add at least one receipt.',
  permission: 'A permission request takes no attachments.',
  leave: 'This leave type needs an attachment.',
} as const;

/** "receipt 2.jpg" where there is a "receipt.jpg" already. */
export function distinctName(name: string, others: { name: string }[]): string {
  let candidate = name;
  for (let count = 2; others.some((other) => other.name === candidate); count++) {
    candidate = name.replace(/(\.\w+)?$/, ` ${count}$1`);
  }
  return candidate;
}

/** Whom a request's fields are judged for, and when. */
export interface Requester {
  calendar: Calendar;
  joinDate: IsoDate;
  company: Pick<Company, 'currency' | 'maxClaimAmount'>;
  now: number;
}

export const zoneAt = ({ calendar, now }: Pick<Requester, 'calendar' | 'now'>): string =>
  periodOn(calendar, dateAt(calendar, now)).timezone;

/** The date that a receipt printed now would show. On a night shift it is not the date of the person's day. */
export const receiptDate = (requester: Requester): IsoDate => localDate(requester.now, zoneAt(requester));

export function joinDateErrors(field: string, date: IsoDate, { joinDate }: Requester): FieldErrors {
  return date && date < joinDate ? { [field]: `This is before your join date, ${formatDate(joinDate, 'full')}.` } : {};
}

export function reimbursementErrors(
  { amount, expenseDate, currency }: Pick<ReimbursementInput, 'amount' | 'expenseDate' | 'currency'>,
  requester: Requester,
): FieldErrors {
  const [{ company }, today] = [requester, receiptDate(requester)];
  const errors = joinDateErrors('expenseDate', expenseDate, requester);
  const { problem } = parseAmount(amount, company.maxClaimAmount);
  if (problem) errors.amount = problem;
  if (currency && currency !== company.currency) errors.currency = `Claim the amount in ${company.currency}.`;
  if (expenseDate > today) errors.expenseDate = 'The expense date is in the future.';
  if (daysBetween(expenseDate, today) > MAX_EXPENSE_AGE_DAYS) {
    errors.expenseDate = `The expense is more than ${MAX_EXPENSE_AGE_DAYS} days old.`;
  }
  return errors;
}
