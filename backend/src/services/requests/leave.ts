import { datesFromTo } from '@/domain/common/time';
import {
  balanceProblem,
  BOOKED,
  bookingErrors,
  chargesByYear,
  leaveDays,
  takesAnyOf,
  totalDays,
  type YearCharge,
} from '@/domain/requests/leave';
import { ATTACHMENT_MESSAGES } from '@/domain/requests/requestRules';
import type { DateRange, LeaveOutlook, LeaveRequest, TeamLeave } from '@/domain/requests/requests';
import type { Calendar } from '@/domain/schedule/schedule';
import type { Db } from '../../database/store';
import { conflict, found } from '../../errors';
import { saveLedgers, type Ledger } from '../clock/ledger';
import type { RoutedRequest } from './access';
import { loadLeave, offeredLeaveType, refuseIfAny, withReturns } from './details';
import { recordedBalances } from './leaveBalances';
import { settleLeave } from './leaveCharges';
import { findLeaveType } from './leaveTypes';

type Whose =
  { employeeId: string } | ({ 'employees.status': 'active' } & ({ managerId: string } | { department: string }));

/** Pending and approved leave that takes any of these dates. */
async function bookedDuring(
  db: Db,
  companyId: string,
  whose: Whose,
  dates: DateRange,
): Promise<(TeamLeave & { employeeId: string })[]> {
  const rows = await db
    .selectFrom('employees')
    // SQLite keeps the order of a cross join, and would otherwise start from all of the company's requests.
    .crossJoin('requests')
    .innerJoin('leaveDetails', 'requestId', 'requests.id')
    .select(['requestId', 'employeeId', 'fullName', 'requests.status', 'startDate', 'endDate'])
    .whereRef('employeeId', '=', 'employees.id')
    .where((eb) => eb.and({ 'employees.companyId': companyId, ...whose }))
    .where('requests.status', 'in', BOOKED)
    .where('startDate', '<=', dates.endDate)
    .where('endDate', '>=', dates.startDate)
    .orderBy('startDate')
    .execute();
  const booked = (await withReturns(db, rows)).filter((leave) => takesAnyOf(leave, dates));
  return booked.map(({ requestId: id, ...leave }) => ({ id, ...leave }));
}

async function chargesOf(db: Db, companyId: string, request: LeaveRequest, calendar: Calendar): Promise<YearCharge[]> {
  const type = found(await findLeaveType(db, companyId, request.leaveTypeId), 'Leave type');
  return chargesByYear(leaveDays(request, calendar), type, await recordedBalances(db, request.employeeId, [type]));
}

/** What an approver weighs. The team is whoever has the same manager or, for someone with none, the same department. */
export async function outlookOf(
  db: Db,
  { companyId, employeeId, managerId, department }: RoutedRequest,
  request: LeaveRequest,
  calendar: Calendar,
): Promise<LeaveOutlook & { teamLeave: TeamLeave[] }> {
  const team = { 'employees.status': 'active', ...(managerId ? { managerId } : { department }) } as const;
  const pending = await db
    .selectFrom('requests')
    .select('id')
    .where((eb) => eb.and({ status: 'pending', companyId, employeeId, kind: 'leave' }))
    .execute();
  const others = await loadLeave(db, [request.id, ...pending.map(({ id }) => id)]);
  return {
    teamLeave: (await bookedDuring(db, companyId, team, request)).filter((leave) => leave.employeeId !== employeeId),
    charges: await chargesOf(db, companyId, request, calendar),
    alsoPending: others
      .filter(({ requestId, leaveTypeId }) => requestId !== request.id && leaveTypeId === request.leaveTypeId)
      .map((other) => ({
        startDate: other.startDate,
        endDate: other.endDate,
        days: totalDays(leaveDays(other, calendar)),
      })),
  };
}

/** The ledger holds the owner's lock, so two overlapping submissions cannot both pass. */
export async function checkLeaveFits(
  { tx, workplace, employeeId, calendar }: Ledger,
  request: LeaveRequest,
): Promise<void> {
  const companyId = workplace.company.id;
  const type = await offeredLeaveType(tx, companyId, request.leaveTypeId);
  const others = await bookedDuring(tx, companyId, { employeeId }, request);
  const errors = bookingErrors(request, others, await chargesOf(tx, companyId, request, calendar));
  if (type.requiresAttachment && request.attachments.length === 0) errors.attachments = ATTACHMENT_MESSAGES.leave;
  refuseIfAny(errors);
}

/** Charges the balance and marks the days, on the owner's calendar as it is now. */
export async function grantLeave(ledger: Ledger, request: LeaveRequest): Promise<void> {
  const charges = await chargesOf(ledger.tx, ledger.workplace.company.id, request, ledger.calendar);
  if (charges.length === 0)
    throw conflict('These dates no longer hold a working day, so there is no leave to approve.');
  const shortfall = balanceProblem(charges);
  if (shortfall) throw conflict(shortfall);
  const days = await settleLeave(ledger, request, datesFromTo(request.startDate, request.endDate), { approving: true });
  await saveLedgers([ledger]);
  await ledger.tx.updateTable('leaveDetails').set({ days }).where('requestId', '=', request.id).execute();
}
