import { datesFromTo, shiftDate, type IsoDate } from '@/domain/common/time';
import { holdsDate, returnErrors } from '@/domain/requests/leave';
import type { EmployeeRequest, LeaveRequest } from '@/domain/requests/requests';
import type { Context } from '../../context';
import { conflict, Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { loadInto, openDays, saveLedgers, type Ledger } from '../clock/ledger';
import { readableRequest } from './access';
import { refuseIfAny } from './details';
import { chargedOn, recordChange, settleLeave } from './leaveCharges';
import { tellOwner } from './notices';
import { loadRequest } from './views';

/** Takes in the days off beyond an end of the returned dates, where no leave is left on their other side to hold them. */
function widened(ledger: Ledger, leave: LeaveRequest, end: IsoDate, step: 1 | -1): IsoDate {
  let date = shiftDate(end, step);
  while (holdsDate(leave, date) && chargedOn(ledger, leave, date) === 0) date = shiftDate(date, step);
  return holdsDate(leave, date) ? end : shiftDate(date, -step);
}

/** Gives back dates of approved leave. The request stays approved. */
export function returnDays(
  { store, now }: Context,
  admin: Actor,
  { id, from, to, reason }: { id: string; from: IsoDate; to: IsoDate; reason: string },
): Promise<EmployeeRequest> {
  return store.write(async (tx) => {
    const ledger = await openDays(tx, (await readableRequest(tx, admin, id)).employeeId, now());
    const leave = await loadRequest(tx, admin, id);
    if (leave.employeeId === admin.id)
      throw new Refusal('not_allowed', 'Another administrator has to give back your own leave.');
    if (leave.kind !== 'leave' || leave.status !== 'approved') throw conflict('Only approved leave can be given back.');
    refuseIfAny(returnErrors({ from, to }, leave));

    await loadInto([ledger], leave.startDate, leave.endDate);
    const [startDate, endDate] = [widened(ledger, leave, from, -1), widened(ledger, leave, to, 1)];
    const shortened = { ...leave, returned: [...leave.returned, { startDate, endDate }] };
    const difference = await settleLeave(ledger, shortened, datesFromTo(from, to));
    if (difference === 0) throw conflict('No leave is charged on these dates. They may have been given back already.');
    await saveLedgers([ledger]);
    await recordChange(ledger, leave, difference, {
      reason,
      byId: admin.id,
      returnedFrom: startDate,
      returnedTo: endDate,
    });
    const given = { ...leave, startDate: from, endDate: to, days: -difference };
    await tellOwner(tx, admin.company.id, given, 'Leave days given back');
    return loadRequest(tx, admin, id);
  });
}
