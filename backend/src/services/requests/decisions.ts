import { decisionProblem, KIND_LABELS, type Decision, type EmployeeRequest } from '@/domain/requests/requests';
import type { Context } from '../../context';
import { invalid, notAllowed } from '../../errors';
import { openDays } from '../clock/ledger';
import type { Actor } from '../auth/sessions';
import { checkStatus, isDecider, readableRequest } from './access';
import { grantLeave } from './leave';
import { retractSubmission, tellOwner } from './notices';
import { grantPermission } from './permissions';
import { describeRequest, loadRequest } from './views';

export function decideRequest(context: Context, actor: Actor, id: string, input: Decision): Promise<EmployeeRequest> {
  return context.store.write(async (tx) => {
    const ledger = await openDays(tx, (await readableRequest(tx, actor, id)).employeeId, context.now());
    // It may have been decided, cancelled or routed elsewhere while the lock was awaited.
    const row = await readableRequest(tx, actor, id);
    if (!isDecider(actor, row)) throw notAllowed();
    checkStatus(row, 'pending');
    const problem = decisionProblem(input);
    if (problem) throw invalid({ reason: problem });

    const request = await describeRequest(tx, actor, row);
    if (input.decision === 'approved' && request.kind === 'leave') await grantLeave(ledger, request);
    if (input.decision === 'approved' && request.kind === 'permission') await grantPermission(ledger, request);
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
