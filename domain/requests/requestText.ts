import { formatDate, plural } from '../common/format';
import { zoneNote } from '../team/zone';
import type { YearCharge } from './leave';
import { formatMoney } from './money';
import {
  CATEGORIES,
  STATUSES,
  type DateRange,
  type EmployeeRequest,
  type LeaveOutlook,
  type RequestDetail,
  type ShownRequest,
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

function describeCharge({ days, available }: YearCharge): string {
  if (available === null) return 'Unpaid, no limit';
  return `${plural(available, 'day')} left, ${days <= available ? `${available - days} after this` : 'too few for this'}`;
}

export function outlookFacts({ charges = [], alsoPending = [] }: Partial<LeaveOutlook>): Record<string, string> {
  const pending = alsoPending.map((other) => `${formatDateRange(other)} · ${plural(other.days, 'day')}`).join('\n');
  return {
    ...Object.fromEntries(charges.map((charge) => [`Balance for ${charge.year}`, describeCharge(charge)])),
    ...(pending && { 'Also pending, not yet taken off': pending }),
  };
}

/** Every field, under its label. */
export function factsOf(detail: ShownRequest, viewerZone: string): Record<string, string> {
  const day = (date: IsoDate, half = false): string =>
    `${formatDate(date, 'weekday')} ${formatDate(date, 'full')}${half ? ', half day' : ''}`;
  switch (detail.kind) {
    case 'leave':
      return {
        ...(detail.startDate === detail.endDate
          ? { Date: day(detail.startDate, detail.startHalf || detail.endHalf) }
          : { 'Start date': day(detail.startDate, detail.startHalf), 'End date': day(detail.endDate, detail.endHalf) }),
        'Working days': plural(detail.days, 'day'),
        ...(detail.returned.length > 0 && { 'Given back': detail.returned.map(formatDateRange).join('\n') }),
        ...outlookFacts(detail),
        Reason: detail.reason,
      };
    case 'permission': {
      const zone = zoneNote(detail.timezone, viewerZone);
      const time = `${detail.fromTime} – ${detail.toTime}${zone ? `, ${zone}` : ''}`;
      return { Date: day(detail.date), Time: time, Reason: detail.reason };
    }
    case 'reimbursement':
      return {
        Category: CATEGORIES[detail.category],
        'Expense date': day(detail.expenseDate),
        Amount: formatMoney(detail),
        Description: detail.description,
      };
  }
}

function actionOf({ status, change }: TimelineEntry): string {
  if (!change) return status === 'draft' ? 'Drafted' : status === 'pending' ? 'Submitted' : STATUSES[status].label;
  const { daysBefore, daysAfter, returned } = change;
  if (returned) return `${plural(daysBefore - daysAfter, 'day')} (${formatDateRange(returned)}) given back`;
  return `Counted again: ${plural(daysAfter, 'day')}, ${daysAfter === daysBefore ? 'on other dates' : `was ${daysBefore}`}`;
}

export function describeStep(step: TimelineEntry): string {
  return step.by ? `${actionOf(step)} by ${step.by.fullName}` : actionOf(step);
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
