import type { FieldErrors } from '../contract/api';
import { parseAmount } from './money';
import type { PermissionInput, ReimbursementInput } from './requests';
import { daysBetween, minutesOfDay, type IsoDate } from '../common/time';

export const MAX_PERMISSION_HOURS = 4;
const MAX_PERMISSION_AGE_DAYS = 30;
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

export function permissionErrors({ date, fromTime, toTime }: PermissionInput, today: IsoDate): FieldErrors {
  const errors: FieldErrors = {};
  if (daysBetween(date, today) > MAX_PERMISSION_AGE_DAYS) {
    errors.date = `The date is more than ${MAX_PERMISSION_AGE_DAYS} days in the past.`;
  }
  const minutes = minutesOfDay(toTime) - minutesOfDay(fromTime);
  if (minutes <= 0) errors.toTime = 'The end time must be after the start time.';
  if (minutes > MAX_PERMISSION_HOURS * 60) errors.toTime = `The maximum span is ${MAX_PERMISSION_HOURS} hours.`;
  return errors;
}

export function reimbursementErrors(
  { amount, expenseDate }: Pick<ReimbursementInput, 'amount' | 'expenseDate'>,
  today: IsoDate,
): FieldErrors {
  const errors: FieldErrors = {};
  const { problem } = parseAmount(amount);
  if (problem) errors.amount = problem;
  if (expenseDate > today) errors.expenseDate = 'The expense date is in the future.';
  if (daysBetween(expenseDate, today) > MAX_EXPENSE_AGE_DAYS) {
    errors.expenseDate = `The expense is more than ${MAX_EXPENSE_AGE_DAYS} days old.`;
  }
  return errors;
}
