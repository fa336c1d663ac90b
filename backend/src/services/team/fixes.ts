import { isDeepStrictEqual } from 'node:util';
import type { DayFix } from '@/domain/clock/attendance';
import { toInstant, type IsoDate } from '@/domain/common/time';
import { MAX_FIXES_PER_DAY, MAX_OPEN_FIXES, openFix } from '@/domain/team/fixes';
import type { DayChange, DayPreview, FixRecord } from '@/domain/team/team';
import type { Context } from '../../context';
import { newId } from '../../database/values';
import { conflict, invalid, Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { openDays, type Ledger } from '../clock/ledger';
import { planChange, previewOf, type ChangeFields } from './changes';
import { tellFixApprovers } from './fixNotices';
import { markAnswered } from './gaps';
import { stampOf } from './reviewing';
import { draftLedger, surroundingsOf } from './surroundings';

export const FIX_FIELDS: ChangeFields = { voided: 'voidEventIds', added: (index) => `add.${index}.at` };

type Proposal = DayChange & { date: IsoDate };

async function tryOut(ledger: Ledger, actor: Actor, { date, ...change }: Proposal): Promise<DayPreview> {
  const surroundings = await surroundingsOf(ledger, date);
  if (change.add.length + change.voidEventIds.length === 0) throw invalid({ add: 'Add or void at least one event.' });
  return previewOf(planChange(surroundings, change, FIX_FIELDS, { reason: '', ...stampOf(actor, ledger.now) }));
}

export async function previewFix(context: Context, actor: Actor, proposal: Proposal): Promise<DayPreview> {
  return tryOut(await draftLedger(context, actor, actor.id), actor, proposal);
}

async function requireRoom(ledger: Ledger, date: IsoDate): Promise<void> {
  const day = await ledger.day(date);
  if (openFix(day)) throw conflict('A fix for this day is already waiting. Cancel it to ask for another.');
  if (day.fixes.length >= MAX_FIXES_PER_DAY) {
    throw new Refusal('day_full', `A day holds at most ${MAX_FIXES_PER_DAY} fixes. Ask your manager to correct it.`);
  }
  const waiting = await ledger.tx
    .selectFrom('daySummaries')
    .select('date')
    .where('employeeId', '=', ledger.employeeId)
    .where('date', '>', ledger.workplace.company.closedThrough ?? '')
    .where('awaitingReview', 'like', '%fix_requested%')
    .execute();
  if (waiting.length >= MAX_OPEN_FIXES)
    throw conflict(`${MAX_OPEN_FIXES} of your fixes are waiting. Have those decided first.`);
}

export function askForFix(
  context: Context,
  actor: Actor,
  { clientId = newId(), ...asked }: Proposal & { reason: string; clientId?: string },
): Promise<{ fix: FixRecord; isNew: boolean }> {
  const [{ date, ...content }, employeeId] = [asked, actor.id];
  return context.store.write(async (tx) => {
    const ledger = await openDays(tx, employeeId, context.now());
    const sent = await tx
      .selectFrom('fixDays')
      .select('id')
      .where((eb) => eb.and({ employeeId, clientId }))
      .executeTakeFirst();
    if (sent) {
      const stored = (await ledger.day(date)).fixes.find(({ id }) => id === sent.id);
      if (stored && isDeepStrictEqual(stored, { ...stored, ...content }))
        return { fix: { ...stored, employeeId, date }, isNew: false };
      throw conflict('This fix was sent before you changed it. Cancel that one to ask for another.');
    }
    ledger.requireOpen(date);
    await requireRoom(ledger, date);
    await tryOut(ledger, actor, asked);

    const fix: DayFix = {
      ...{ id: newId(), status: 'pending', ...content, createdAt: toInstant(ledger.now) },
      ...{ decidedAt: null, decidedBy: null, decisionNote: null },
    };
    await ledger.append(date, { type: 'fix', fix });
    await tx.insertInto('fixDays').values({ id: fix.id, clientId, employeeId, date }).execute();
    await markAnswered(tx, employeeId, [date]);
    await tellFixApprovers(tx, actor.company.id, { employeeId, date });
    return { fix: { ...fix, employeeId, date }, isNew: true };
  });
}
