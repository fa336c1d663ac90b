import { formatDate } from '@/domain/common/format';
import { localDate, toInstant, type IsoDate } from '@/domain/common/time';
import type { CountedPage } from '@/domain/contract/api';
import { firstOpenDate, type Closing } from '@/domain/timesheet/closings';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { bit, newId } from '../../database/values';
import { conflict, found, invalid } from '../../errors';
import type { Actor } from '../auth/sessions';
import { finishJudging, queueJudging } from '../clock/judgingAgain';
import { pageOf, type Paging } from '../common/paging';
import { changeCompany } from '../company/companies';
import { copiedClosings } from './copying';

interface ClosingInput {
  through: IsoDate | null;
  reason?: string | null;
  /** The last closed date as the caller knows it. */
  expected?: IsoDate | null;
}

const reopens = (through: IsoDate | null, before: IsoDate | null): boolean => (through ?? '') < (before ?? '');

const describeState = (through: IsoDate | null): string =>
  through ? `Pay is closed through ${formatDate(through, 'full')}.` : 'No day is closed.';

/** The latest first. */
async function recordOf(db: Db, companyId: string): Promise<Closing[]> {
  const rows = await db
    .selectFrom('closings')
    .innerJoin('employees', 'employees.id', 'authorId')
    .select(['closings.id', 'through', 'reason', 'authorId', 'fullName', 'closings.createdAt'])
    .where('closings.companyId', '=', companyId)
    .orderBy('serial', 'desc')
    .execute();
  return rows.map(({ id, through, reason, authorId, fullName, createdAt }, index) => ({
    ...{ id, through, reason },
    action: reopens(through, rows[index + 1]?.through ?? null) ? 'reopen' : 'close',
    author: { id: authorId, fullName },
    createdAt: toInstant(createdAt),
  }));
}

export async function listClosings(
  db: Db,
  companyId: string,
  paging: Paging,
): Promise<CountedPage<Closing> & { closedThrough: IsoDate | null }> {
  const record = await recordOf(db, companyId);
  const items = record.slice(paging.cursor, paging.cursor + paging.limit);
  return { ...pageOf(items, paging, record.length), closedThrough: record[0]?.through ?? null };
}

export function requirePast({ now }: Context, { company }: Actor, through: IsoDate): void {
  if (through >= localDate(now(), company.timezone)) throw invalid({ through: 'Choose a date before today.' });
}

async function addClosing(tx: Db, actor: Actor, record: Closing[], input: ClosingInput, now: number): Promise<void> {
  const [companyId, before] = [actor.company.id, record[0]?.through ?? null];
  const { through, reason = null, expected = before } = input;
  const reopening = reopens(through, before);
  if (expected !== before) throw conflict(`Someone has closed or reopened meanwhile. ${describeState(before)}`);
  if (!through && !before) throw invalid({ through: describeState(before) });
  if (reopening && !reason) throw invalid({ reason: `${describeState(before)} Give a reason for reopening.` });

  const row = { id: newId(), companyId, serial: record.length + 1, through, reason, authorId: actor.id };
  await tx
    .insertInto('closings')
    .values({ ...row, createdAt: now, copied: bit(reopening) })
    .execute();
  await tx.updateTable('companies').set({ closedThrough: through }).where('id', '=', companyId).execute();
  // Waits for the writes that began under the earlier date, each of which holds its person's row.
  await tx
    .selectFrom('employees')
    .select(tx.fn.max('joinDate').as('any'))
    .where('companyId', '=', companyId)
    .forUpdate()
    .execute();
  if (!reopening || !before) return;
  await queueJudging(tx, companyId, {
    from: firstOpenDate(through),
    to: before,
    mode: 'judge',
    reason: 'The pay period was reopened',
  });
}

/** Closes or reopens. Asking again for what holds already, as after a lost reply, gives the same record. */
export async function closeThrough(
  context: Context,
  actor: Actor,
  input: ClosingInput,
): Promise<{ closing: Closing; isNew: boolean }> {
  const companyId = actor.company.id;
  if (input.through) requirePast(context, actor, input.through);
  await finishJudging(context);
  const result = await changeCompany(context, companyId, async (tx) => {
    const record = await recordOf(tx, companyId);
    if (record[0]?.through === input.through) return { closing: record[0], isNew: false };
    await addClosing(tx, actor, record, input, context.now());
    return { closing: found((await recordOf(tx, companyId))[0], 'Closing'), isNew: true };
  });
  await finishJudging(context);
  await copiedClosings(context, companyId);
  return result;
}
