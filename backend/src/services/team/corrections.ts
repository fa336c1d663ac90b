import { formatDate } from '@/domain/common/format';
import type { IsoDate } from '@/domain/common/time';
import { dayCountedFor } from '@/domain/team/corrections';
import { describeOutcome } from '@/domain/team/review';
import type { CorrectionInput, DayPreview, DayRef, FlaggedDay } from '@/domain/team/team';
import type { Context } from '../../context';
import type { Actor } from '../auth/sessions';
import type { Ledger } from '../clock/ledger';
import { notify } from '../notifications/notifications';
import { planChange, previewOf, type ChangeFields, type ChangePlan, type Signature } from './changes';
import { requireUnchanged, reviewing, stampOf, type SeenDay } from './reviewing';
import { draftLedger, savePlan, surroundingsOf } from './surroundings';
import { reviewableMember } from './team';
import { asFlaggedDay } from './views';

const FIELDS: ChangeFields = { voided: 'voidEventId', added: () => 'at' };

async function planCorrection(
  ledger: Ledger,
  date: IsoDate,
  input: CorrectionInput,
  by: Signature,
): Promise<ChangePlan> {
  const asked = await surroundingsOf(ledger, date);
  if ('voidEventId' in input) return planChange(asked, { add: [], voidEventIds: [input.voidEventId] }, FIELDS, by);
  const target = await surroundingsOf(ledger, dayCountedFor(input, asked.day, asked.around).date);
  return planChange(target, { add: [input], voidEventIds: [] }, FIELDS, by);
}

export async function previewCorrection(
  context: Context,
  actor: Actor,
  ref: DayRef,
  input: CorrectionInput,
): Promise<DayPreview> {
  const member = await reviewableMember(context.store.read, actor, ref.employeeId);
  const ledger = await draftLedger(context, actor, member.id);
  return previewOf(await planCorrection(ledger, ref.date, input, { reason: '', ...stampOf(actor, ledger.now) }));
}

export function correctDay(
  context: Context,
  actor: Actor,
  { employeeId, date, revision, reason }: SeenDay & { reason: string },
  input: CorrectionInput,
): Promise<FlaggedDay> {
  return reviewing(context, actor, employeeId, async (review) => {
    const { ledger, member, now } = review;
    requireUnchanged(await ledger.day(date), revision, actor);
    const plan = await planCorrection(ledger, date, input, { reason, ...stampOf(actor, now) });
    await savePlan(ledger, plan);
    await notify(ledger.tx, actor.company.id, member.id, {
      type: 'day_corrected',
      title: `${formatDate(plan.after.date, 'long')} was corrected`,
      body: `Now ${describeOutcome(plan.after)}. Corrected by ${actor.fullName}.`,
      targetId: member.id,
      date: plan.after.date,
    });
    return asFlaggedDay(await ledger.day(date), review);
  });
}
