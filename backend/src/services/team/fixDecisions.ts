import type { AttendanceDay, DayFix } from '@/domain/clock/attendance';
import { formatDate } from '@/domain/common/format';
import { toInstant } from '@/domain/common/time';
import { decisionProblem, type Decision } from '@/domain/requests/requests';
import { describeOutcome } from '@/domain/team/review';
import type { DayRef, FixRecord } from '@/domain/team/team';
import type { Context } from '../../context';
import { conflict, found, invalid, notAllowed, Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { openDays, type Ledger } from '../clock/ledger';
import { notify } from '../notifications/notifications';
import { planChange, stillToDo } from './changes';
import { FIX_FIELDS } from './fixes';
import { retractProposal } from './fixNotices';
import { markUnanswered } from './gaps';
import { requireUnchanged, reviewing, stampOf } from './reviewing';
import { savePlan, surroundingsOf } from './surroundings';
import type { Viewing } from './views';

async function dayOfFix({ store }: Context, actor: Actor, id: string): Promise<DayRef> {
  const row = await store.read
    .selectFrom('fixDays')
    .innerJoin('employees', 'employees.id', 'fixDays.employeeId')
    .select(['employeeId', 'date'])
    .where((eb) => eb.and({ 'fixDays.id': id, companyId: actor.company.id }))
    .executeTakeFirst();
  return found(row, 'Fix');
}

function pendingFix(day: AttendanceDay, id: string): DayFix {
  const fix = found(
    day.fixes.find((candidate) => candidate.id === id),
    'Fix',
  );
  if (fix.status !== 'pending') throw conflict(`This fix is already ${fix.status}.`);
  return fix;
}

async function settle({ employeeId, date }: DayRef, ledger: Ledger, fix: DayFix): Promise<FixRecord> {
  await ledger.append(date, { type: 'fix', fix });
  // After a rejection Home stays quiet. Otherwise it asks again, should the day still lack hours.
  if (fix.status !== 'rejected') await markUnanswered(ledger.tx, employeeId, date);
  await retractProposal(ledger.tx, ledger.workplace.company.id, { employeeId, date });
  return { ...fix, employeeId, date };
}

export async function cancelFix(context: Context, actor: Actor, id: string): Promise<FixRecord> {
  const ref = await dayOfFix(context, actor, id);
  if (ref.employeeId !== actor.id) throw notAllowed();
  return context.store.write(async (tx) => {
    const ledger = await openDays(tx, actor.id, context.now());
    const fix = pendingFix(await ledger.day(ref.date), id);
    return settle(ref, ledger, { ...fix, status: 'cancelled', decidedAt: toInstant(ledger.now) });
  });
}

async function carryOut(
  { actor, member, now }: Viewing,
  ledger: Ledger,
  day: AttendanceDay,
  fix: DayFix,
): Promise<void> {
  const signature = {
    reason: fix.reason,
    requestedBy: { id: member.id, fullName: member.fullName },
    ...stampOf(actor, now),
  };
  const plan = planChange(await surroundingsOf(ledger, day.date), stillToDo(fix, day), FIX_FIELDS, signature);
  const changedSince =
    day.corrections.some(({ createdAt }) => createdAt >= fix.createdAt) ||
    day.events.some(({ serverTime }) => serverTime > fix.createdAt);
  if (changedSince && plan.after.incomplete && !day.incomplete) {
    throw new Refusal('day_changed', 'This day has been put right since, and the fix would break it. Reject the fix.');
  }
  await savePlan(ledger, plan);
}

export async function decideFix(
  context: Context,
  actor: Actor,
  input: Decision & { id: string; revision?: number },
): Promise<FixRecord> {
  const ref = await dayOfFix(context, actor, input.id);
  return reviewing(context, actor, ref.employeeId, async (review) => {
    const { ledger, now } = review;
    const day = await ledger.day(ref.date);
    const fix = pendingFix(day, input.id);
    const problem = decisionProblem(input);
    if (problem) throw invalid({ reason: problem });
    if (input.decision === 'approved') {
      requireUnchanged(day, input.revision, actor);
      await carryOut(review, ledger, day, fix);
    }
    const { author: decidedBy, createdAt: decidedAt } = stampOf(actor, now);
    const decided = await settle(ref, ledger, {
      ...fix,
      status: input.decision,
      decidedBy,
      decidedAt,
      decisionNote: input.reason ?? null,
    });
    await notify(ledger.tx, actor.company.id, ref.employeeId, {
      type: 'fix_decided',
      title: `Fix ${input.decision}`,
      body: `${formatDate(ref.date, 'long')}: ${describeOutcome(await ledger.day(ref.date))}`,
      targetId: ref.employeeId,
      date: ref.date,
    });
    return decided;
  });
}
