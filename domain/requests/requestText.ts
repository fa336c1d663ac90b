import { formatDate, plural } from '../common/format';
import { formatMoney } from './money';
import {
  CATEGORIES,
  STATUSES,
  type DateRange,
  type EmployeeRequest,
  type RequestDetail,
  type TeamLeave,
  type TimelineEntry,
} from './requests';
import type { IsoDate } from '../common/time';

/** "18 – 20 Jan 2027", "28 Dec 2026 – 5 Jan 2027" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatDate(endDate, 'full');
  if (startDate === endDate) return end;
  const shares = (length: number): boolean => startDate.slice(0, length) === endDate.slice(0, length);
  const words = shares('YYYY-MM'.length) ? 1 : shares('YYYY'.length) ? 2 : 3;
  return `${formatDate(startDate, 'full').split(' ').slice(0, words).join(' ')} – ${end}`;
}

export function titleOf(detail: RequestDetail): string {
  if (detail.kind === 'leave') return detail.leaveTypeName;
  return detail.kind === 'permission' ? 'Permission' : `${CATEGORIES[detail.category]} expense`;
}

/** When, and how much. */
export function summaryOf(detail: RequestDetail): string {
  switch (detail.kind) {
    case 'leave':
      return `${formatDateRange(detail)} · ${plural(detail.days, 'day')}`;
    case 'permission':
      return `${formatDate(detail.date, 'full')} · ${detail.fromTime} – ${detail.toTime}`;
    case 'reimbursement':
      return `${formatDate(detail.expenseDate, 'full')} · ${formatMoney(detail)}`;
  }
}

/** Every field, under its label. */
export function factsOf(detail: RequestDetail): Record<string, string> {
  const day = (date: IsoDate, half = false): string =>
    `${formatDate(date, 'weekday')} ${formatDate(date, 'full')}${half ? ', half day' : ''}`;
  switch (detail.kind) {
    case 'leave':
      return {
        ...(detail.startDate === detail.endDate
          ? { Date: day(detail.startDate, detail.startHalf || detail.endHalf) }
          : { 'Start date': day(detail.startDate, detail.startHalf), 'End date': day(detail.endDate, detail.endHalf) }),
        'Working days': plural(detail.days, 'day'),
        Reason: detail.reason,
      };
    case 'permission':
      return { Date: day(detail.date), Time: `${detail.fromTime} – ${detail.toTime}`, Reason: detail.reason };
    case 'reimbursement':
      return {
        Category: CATEGORIES[detail.category],
        'Expense date': day(detail.expenseDate),
        Amount: formatMoney(detail),
        Description: detail.description,
      };
  }
}

export function describeStep({ status, by }: TimelineEntry): string {
  const action = status === 'draft' ? 'Drafted' : status === 'pending' ? 'Submitted' : STATUSES[status].label;
  return `${action} by ${by.fullName}`;
}

export function describeWait({ waitingFor, approver }: EmployeeRequest): string | null {
  if (waitingFor === 'nobody')
    return 'Nobody can decide this yet. HR must appoint a manager or a second administrator.';
  return waitingFor && `Waiting for ${approver?.fullName ?? 'HR'}`;
}

export const NO_TEAM_LEAVE = 'Nobody else in the team has leave on these dates.';

export function describeTeamLeave(leave: TeamLeave): string {
  return `${leave.fullName}: ${formatDateRange(leave)}, ${leave.status}`;
}

export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
