import { decisionProblem, KIND_LABELS, type Decision, type EmployeeRequest } from '@/domain/requests/requests';
import type { IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { invalid, notAllowed } from '../../errors';
import { addAbsence, lockEmployee } from '../clock/days';
import { todayOf, type Actor } from '../auth/sessions';
import { checkStatus, isDecider, readableRequest } from './access';
import { grantLeave } from './leave';
import { retractSubmission, tellOwner } from './notices';
import { describeRequest, loadRequest } from './views';

async function grant(tx: Db, approver: Actor, request: EmployeeRequest, today: IsoDate): Promise<void> {
  if (request.kind === 'leave') await grantLeave(tx, approver, request, today);
  if (request.kind === 'permission') {
    const { id: requestId, employeeId, kind, date, fromTime, toTime } = request;
    await addAbsence(tx, { employeeId, calendar: approver, today }, date, { kind, requestId, fromTime, toTime });
  }
}

export function decideRequest(context: Context, actor: Actor, id: string, input: Decision): Promise<EmployeeRequest> {
  return context.store.write(async (tx) => {
    await lockEmployee(tx, (await readableRequest(tx, actor, id)).employeeId);
    // It may have been decided, cancelled or routed elsewhere while the lock was awaited.
    const row = await readableRequest(tx, actor, id);
    if (!isDecider(actor, row)) throw notAllowed();
    checkStatus(row, 'pending');
    const problem = decisionProblem(input);
    if (problem) throw invalid({ reason: problem });

    const request = await describeRequest(tx, actor, row);
    if (input.decision === 'approved') await grant(tx, actor, request, todayOf(context, actor));
    await tx
      .updateTable('requests')
      .set({
        status: input.decision,
        closedAt: context.now(),
        approverId: actor.id,
        decisionNote: input.reason ?? null,
      })
      .where('id', '=', row.id)
      .execute();
    const decided = await loadRequest(tx, actor, row.id);
    await retractSubmission(tx, row.companyId, row.id);
    await tellOwner(tx, row.companyId, decided, `${KIND_LABELS[row.kind]} request ${input.decision}`);
    return decided;
  });
}
