import type { SelectQueryBuilder } from 'kysely';
import { balanceProblem, BOOKED, bookingErrors, chargesByYear, leaveDays } from '@/domain/requests/leave';
import { ATTACHMENT_MESSAGES } from '@/domain/requests/requestRules';
import type { EmployeeRequest, LeaveDates, TeamLeave } from '@/domain/requests/requests';
import type { Db, Schema } from '../../database/store';
import { conflict, found } from '../../errors';
import type { Ledger } from '../clock/ledger';
import { changeBalance, recordedBalances } from './leaveBalances';
import { findLeaveType } from './leaveTypes';
import { calendarOf } from '../schedule/calendars';
import type { Actor } from '../auth/sessions';
import type { RoutedRequest } from './access';
import { offeredLeaveType, refuseIfAny } from './details';

type LeaveRequest = EmployeeRequest & { kind: 'leave' };
type LeaveQuery = SelectQueryBuilder<Schema, 'requests' | 'leaveDetails' | 'employees', TeamLeave>;

function bookedDuring(db: Db, { startDate, endDate }: LeaveDates): LeaveQuery {
  return db
    .selectFrom('requests')
    .innerJoin('leaveDetails', 'leaveDetails.requestId', 'requests.id')
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select(['requests.id', 'fullName', 'requests.status', 'startDate', 'endDate'])
    .where('requests.status', 'in', BOOKED)
    .where('startDate', '<=', endDate)
    .where('endDate', '>=', startDate)
    .orderBy('startDate');
}

/** The team is whoever has the same manager or, for someone with no manager, the same department. */
export function teamLeave(db: Db, owner: RoutedRequest, dates: LeaveDates): Promise<TeamLeave[]> {
  const team = db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', owner.companyId)
    .where('id', '!=', owner.employeeId)
    .where('status', '=', 'active')
    .where((eb) => (owner.managerId ? eb('managerId', '=', owner.managerId) : eb('department', '=', owner.department)));
  return bookedDuring(db, dates)
    .where('requests.companyId', '=', owner.companyId)
    .where('employeeId', 'in', team)
    .execute();
}

/** The caller holds the owner's lock, so two overlapping submissions cannot both pass. */
export async function checkLeaveFits(tx: Db, owner: Actor, request: LeaveRequest): Promise<void> {
  const type = await offeredLeaveType(tx, owner, request.leaveTypeId);
  const others = await bookedDuring(tx, request).where('employeeId', '=', owner.id).execute();
  const charges = chargesByYear(
    leaveDays(request, calendarOf(owner.workplace, owner.id)),
    type,
    await recordedBalances(tx, owner.id, [type]),
  );
  const errors = bookingErrors(request, others, charges);
  if (type.requiresAttachment && request.attachments.length === 0) errors.attachments = ATTACHMENT_MESSAGES.leave;
  refuseIfAny(errors);
}

/** Charges the balance and marks the days, on the calendar as it is now. The caller holds the owner's lock. */
export async function grantLeave(ledger: Ledger, request: LeaveRequest): Promise<void> {
  const { tx, workplace, calendar } = ledger;
  const { id: requestId, employeeId, leaveTypeId } = request;
  const type = found(await findLeaveType(tx, workplace.company.id, leaveTypeId), 'Leave type');
  const taken = leaveDays(request, calendar);
  if (taken.length === 0) throw conflict('These dates no longer hold a working day, so there is no leave to approve.');
  const charges = chargesByYear(taken, type, await recordedBalances(tx, employeeId, [type]));
  const shortfall = balanceProblem(charges);
  if (shortfall) throw conflict(shortfall);

  for (const { year, days } of charges) {
    await changeBalance(tx, { employeeId, leaveTypeId, year }, ({ used }) => ({ used: used + days }));
  }
  for (const { date, days } of taken)
    await ledger.append(date, { type: 'absence', absence: { kind: 'leave', requestId, label: type.name, days } });
  await tx.updateTable('leaveDetails').set({ days: request.days }).where('requestId', '=', requestId).execute();
}
