import { useMe } from '@/contexts/MeContext';
import type { FieldErrors } from '@/domain/contract/api';
import {
  bookingErrors,
  chargesByYear,
  leaveDateErrors,
  leaveDays,
  totalDays,
  type YearCharge,
} from '@/domain/requests/leave';
import type { LeaveInput } from '@/domain/requests/requests';
import { itemsOf, useRequestList } from './useRequests';

interface LeavePreview {
  /** Null until the dates make sense. */
  days: number | null;
  charges: YearCharge[];
  /** Judged on what the phone last read, so they warn and leave the refusing to the server. */
  warnings: Partial<FieldErrors>;
}

export function useLeavePreview(leave: LeaveInput): LeavePreview {
  const me = useMe();
  const others = itemsOf(useRequestList('own', 'leave').data).filter((other) => other.kind === 'leave');
  if (!leave.startDate || !leave.endDate || Object.keys(leaveDateErrors(leave, me)).length > 0) {
    return { days: null, charges: [], warnings: {} };
  }
  const taken = leaveDays(leave, me);
  const type = me.leaveTypes.find(({ id }) => id === leave.leaveTypeId);
  const charges = type ? chargesByYear(taken, type, me.balances) : [];
  return { days: totalDays(taken), charges, warnings: bookingErrors(leave, others, charges) };
}
