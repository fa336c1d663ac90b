import { formatDate } from '@/domain/common/format';
import type { DayRef } from '@/domain/team/team';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { notifyEach, retract } from '../notifications/notifications';
import { administratorsOf } from '../people/directory';

const subjectOf = ({ employeeId, date }: DayRef) => ({ type: 'fix_proposed', targetId: employeeId, date }) as const;

export const retractProposal = (tx: Db, companyId: string, day: DayRef): Promise<void> =>
  retract(tx, companyId, subjectOf(day));

/**
 * Leaves a notice of each open fix, or of that day's, with the person's approver, or with HR where there is none. Call
 * it last in a transaction that changes anyone's manager, rights or status.
 */
export async function tellFixApprovers(tx: Db, companyId: string, day?: DayRef): Promise<void> {
  const waiting = await tx
    .selectFrom('daySummaries')
    .innerJoin('employees as owner', 'owner.id', 'flaggedFor')
    .leftJoin('employees as manager', (join) =>
      join
        .onRef('manager.id', '=', 'owner.managerId')
        .on((eb) => eb.and({ 'manager.isApprover': 1, 'manager.status': 'active' })),
    )
    .select(['employeeId', 'date', 'owner.fullName', 'manager.id as approverId'])
    .where((eb) => eb.and({ 'owner.companyId': companyId, reviewFrom: 0, ...day }))
    .where('awaitingReview', 'like', '%fix_requested%')
    .execute();
  const administrators = waiting.every(({ approverId }) => approverId) ? [] : await administratorsOf(tx, companyId);

  for (const batch of inBatches(waiting)) {
    const notices = await tx
      .selectFrom('notifications')
      .select(['targetId', 'date', 'audienceId'])
      .where((eb) => eb.and({ type: 'fix_proposed', withdrawn: 0 }))
      .where('targetId', 'in', [...new Set(batch.map(({ employeeId }) => employeeId))])
      .execute();
    const outdated = batch.flatMap((fix) => {
      const told = notices.filter(({ targetId, date }) => targetId === fix.employeeId && date === fix.date);
      const approvers = fix.approverId ? [fix.approverId] : administrators.filter((id) => id !== fix.employeeId);
      const isRight =
        told.length === approvers.length && told.every(({ audienceId }) => approvers.includes(audienceId));
      return isRight ? [] : { ...fix, approvers };
    });
    await retract(tx, companyId, outdated.map(subjectOf));
    const toTell = outdated.flatMap((fix) => {
      const content = {
        ...subjectOf(fix),
        title: 'Fix requested',
        body: `${fix.fullName}, ${formatDate(fix.date, 'long')}`,
      };
      return fix.approvers.map((audienceId) => ({ ...content, audienceId }));
    });
    if (toTell.length > 0) await notifyEach(tx, companyId, toTell);
  }
}
