import { leaveDaysOn } from '@/domain/clock/day';
import { formatDate } from '@/domain/common/format';
import type { FieldErrors } from '@/domain/contract/api';
import { BOOKED } from '@/domain/requests/leave';
import { dayOffProblem, permissionsOverlap } from '@/domain/requests/permission';
import type { PermissionInput, RequestStatus } from '@/domain/requests/requests';
import { conflict } from '../../errors';
import type { Ledger } from '../clock/ledger';
import { refuseIfAny } from './details';

/** What stands in the way on that day: no work to be absent from, or another permission in one of these states. */
async function obstacles(ledger: Ledger, permission: PermissionInput, states: RequestStatus[]): Promise<FieldErrors> {
  const day = await ledger.day(permission.date);
  const date =
    leaveDaysOn(day) >= 1 ? `${formatDate(day.date, 'long')} is a full day of leave.` : dayOffProblem(day.schedule);
  if (date) return { date };
  const others = await ledger.tx
    .selectFrom('requests')
    .innerJoin('permissionDetails', 'requestId', 'id')
    .select(['status', 'fromTime', 'toTime'])
    .where((eb) => eb.and({ companyId: ledger.workplace.company.id, employeeId: ledger.employeeId, date: day.date }))
    .where('status', 'in', states)
    .execute();
  const clash = others.find((other) => permissionsOverlap(permission, other, day.schedule));
  return clash
    ? { fromTime: `This overlaps the ${clash.status} permission from ${clash.fromTime} to ${clash.toTime}.` }
    : {};
}

export async function checkPermissionFits(ledger: Ledger, permission: PermissionInput): Promise<void> {
  refuseIfAny(await obstacles(ledger, permission, BOOKED));
}

/** The day may have changed since the permission was submitted. */
export async function grantPermission(ledger: Ledger, permission: PermissionInput & { id: string }): Promise<void> {
  const { id: requestId, kind, date, fromTime, toTime } = permission;
  const [obstacle] = Object.values(await obstacles(ledger, permission, ['approved']));
  if (obstacle) throw conflict(`This can no longer be approved. ${obstacle}`);
  await ledger.append(date, { type: 'absence', absence: { kind, requestId, fromTime, toTime } });
}
