// One transaction for a large import would keep every clock-in waiting. So its batches are first written down, one
// short transaction then decides that they count, and they are stored one by one: after a crash, at the next start.
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { Refusal } from '../../errors';
import { giveWay } from '../../giveWay';
import { changeCompany } from '../company/companies';
import { changesCalendars, saveBatch, type Batch } from './save';

/** Rises with every change to any company's staff. Emails are unique across companies. */
export async function staffRevision(db: Db, { lock = false } = {}): Promise<number> {
  const companies = await db
    .selectFrom('companies')
    .select('revision')
    .$if(lock, (query) => query.forUpdate())
    .execute();
  return companies.reduce((sum, { revision }) => sum + revision + 1, 0);
}

/** Keeps an edit away from the people, numbers and emails that an import has yet to store. */
export async function refuseIfImporting(tx: Db, values: (string | null)[]): Promise<void> {
  const mentions = values.filter(Boolean).map((value) => sql<boolean>`instr(batch, ${JSON.stringify(value)}) > 0`);
  const waiting = await tx
    .selectFrom('decidedImports')
    .innerJoin('importBatches', 'importBatches.importId', 'decidedImports.id')
    .select('id')
    .where((eb) => eb.or(mentions))
    .limit(1)
    .executeTakeFirst();
  if (waiting) throw new Refusal('busy', 'An import that lists this person is being saved. Try again in a moment.');
}

/** Several processes may be at it, so a batch is stored by the one that takes it off the list. */
async function finishBatch(
  context: Context,
  companyId: string | null,
  key: { importId: string; remaining: number },
): Promise<void> {
  const { store } = context;
  await giveWay();
  const row = await store.read
    .selectFrom('importBatches')
    .select('batch')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (!row) return;
  const [batch, isLast] = [JSON.parse(row.batch) as Batch, key.remaining === 0];
  async function job(tx: Db): Promise<void> {
    const { numDeletedRows } = await tx
      .deleteFrom('importBatches')
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (!companyId || !numDeletedRows) return;
    await saveBatch(tx, companyId, batch);
    if (isLast) await tx.deleteFrom('decidedImports').where('id', '=', key.importId).execute();
  }
  await (companyId && (isLast || changesCalendars(batch)) ? changeCompany(context, companyId, job) : store.write(job));
}

/** Stores the rest of any import that counts, and drops the batches of those that never can. */
export async function finishImports(context: Context): Promise<void> {
  const db = context.store.read;
  const batches = await db
    .selectFrom('importBatches')
    .leftJoin('decidedImports', 'decidedImports.id', 'importBatches.importId')
    .select(['importId', 'remaining', 'companyId'])
    .where('plannedAt', '<', await staffRevision(db))
    .orderBy('remaining', 'desc')
    .execute();
  for (const { companyId, ...key } of batches) await finishBatch(context, companyId, key);
}

interface Planned {
  companyId: string;
  batches: Batch[];
  /** The `staffRevision` from before the plan was made. */
  plannedAt: number;
}

/** Makes every batch count, for `finishImports` to store. False, and none does, if the staff has changed under the plan. */
export async function decideImport(context: Context, { companyId, batches, plannedAt }: Planned): Promise<boolean> {
  const [importId, [first, ...later]] = [newId(), batches];
  for (const [index, batch] of later.entries()) {
    await giveWay();
    const row = { importId, plannedAt, remaining: later.length - 1 - index, batch: JSON.stringify(batch) };
    await context.store.write((tx) => tx.insertInto('importBatches').values(row).execute());
  }
  return changeCompany(context, companyId, async (tx) => {
    if ((await staffRevision(tx, { lock: true })) !== plannedAt + 1) return false;
    if (await tx.selectFrom('decidedImports').select('id').executeTakeFirst()) return false;
    if (later.length > 0) await tx.insertInto('decidedImports').values({ id: importId, companyId }).execute();
    if (first) await saveBatch(tx, companyId, first);
    return true;
  });
}
