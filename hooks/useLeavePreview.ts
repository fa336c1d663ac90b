import { useMe } from '@/contexts/MeContext';
import type { FieldErrors } from '@/domain/contract/api';
import { bookingErrors, chargesByYear, leaveDateErrors, leaveDays, totalDays } from '@/domain/requests/leave';
import type { LeaveInput, LeaveOutlook } from '@/domain/requests/requests';
import { itemsOf, useRequestList } from './useRequests';

interface LeavePreview extends LeaveOutlook {
  /** Null until the dates make sense. */
  days: number | null;
  /** Judged on what the phone last read, so they warn and leave the refusing to the server. */
  warnings: Partial<FieldErrors>;
}

export function useLeavePreview(leave: LeaveInput): LeavePreview {
  const me = useMe();
  const others = itemsOf(useRequestList('own', 'leave').data).filter((other) => other.kind === 'leave');
  const alsoPending = others.filter(
    ({ status, leaveTypeId }) => status === 'pending' && leaveTypeId === leave.leaveTypeId,
  );
  if (!leave.startDate || !leave.endDate || Object.keys(leaveDateErrors(leave, me)).length > 0) {
    return { days: null, charges: [], alsoPending, warnings: {} };
  }
  const taken = leaveDays(leave, me);
  const type = me.leaveTypes.find(({ id }) => id === leave.leaveTypeId);
  const charges = type ? chargesByYear(taken, type, me.balances) : [];
  return { days: totalDays(taken), charges, alsoPending, warnings: bookingErrors(leave, others, charges) };
}
