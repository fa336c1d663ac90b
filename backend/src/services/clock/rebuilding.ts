import { isDeepStrictEqual } from 'node:util';
import type { IsoDate } from '@/domain/common/time';
import { EARLIEST_DATE } from '@/domain/schedule/periods';
import type { Context } from '../../context';
import { progressOf } from '../../database/progress';
import type { Db } from '../../database/store';
import type { SummaryRow } from '../../database/tables/attendance';
import { currentWorkplace } from '../company/companies';
import { LATEST_DATE } from './judgingAgain';
import { loadInto, openDays } from './ledger';
import { dropSummary, saveSummaries, SUMMARY_VERSION, summaryRow } from './summaries';

/** A day whose stored summary is not what its facts give. Either side may be missing. */
interface Difference {
  date: IsoDate;
  stored: SummaryRow | null;
  rebuilt: SummaryRow | null;
}

async function differencesOf(db: Db, employeeId: string): Promise<Difference[]> {
  const ledger = await openDays(db, employeeId, Infinity);
  await loadInto([ledger], EARLIEST_DATE, LATEST_DATE);
  const rows = await db.selectFrom('daySummaries').selectAll().where('employeeId', '=', employeeId).execute();
  const byDate = new Map(rows.map((row) => [row.date, { ...row }]));
  return [...new Set([...byDate.keys(), ...ledger.facts.keys()])]
    .sort()
    .map((date) => ({
      date,
      stored: byDate.get(date) ?? null,
      rebuilt: summaryRow(employeeId, ledger.record(date), ledger.facts.get(date) ?? []),
    }))
    .filter(({ stored, rebuilt }) => !isDeepStrictEqual(stored, rebuilt));
}

async function* everyone(db: Db, what: string): AsyncGenerator<{ id: string; employeeNo: string; fullName: string }> {
  const people = await db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'fullName', 'companyId'])
    .orderBy('companyId')
    .orderBy('id')
    .execute();
  const advance = progressOf(what, people.length);
  for (const person of people) {
    await currentWorkplace(db, person.companyId);
    yield person;
    advance(1);
  }
}

function describe({ stored, rebuilt }: Difference): string {
  if (!stored) return 'has no summary';
  if (!rebuilt) return 'has a summary but no facts';
  const names = (Object.keys(rebuilt) as (keyof SummaryRow)[]).filter((name) => stored[name] !== rebuilt[name]);
  return names
    .map((name) => `${name} is ${JSON.stringify(stored[name])}, the facts give ${JSON.stringify(rebuilt[name])}`)
    .join('; ');
}

/** Rebuilds every day from its facts and changes nothing. Gives a line for each day that differs from its summary. */
export async function* checkSummaries({ store }: Context): AsyncGenerator<string> {
  for await (const { id, employeeNo, fullName } of everyone(store.read, 'Checking the days')) {
    if ((await differencesOf(store.read, id)).length === 0) continue;
    // A tap between two readings looks like a difference, so it is confirmed under the person's lock.
    for (const difference of await store.write((tx) => differencesOf(tx, id))) {
      yield `${difference.date} ${employeeNo} ${fullName}: ${describe(difference)}`;
    }
  }
}

/** Replaces every summary that differs from its facts, and answers how many did. */
export async function rebuildSummaries({ store }: Context): Promise<number> {
  let mended = 0;
  for await (const { id } of everyone(store.read, 'Summarising the days')) {
    mended += await store.write(async (tx) => {
      const differences = await differencesOf(tx, id);
      for (const { date, rebuilt } of differences) if (!rebuilt) await dropSummary(tx, id, date);
      await saveSummaries(
        tx,
        differences.flatMap(({ rebuilt }) => rebuilt ?? []),
      );
      return differences.length;
    });
  }
  return mended;
}

/** Rebuilds the summaries if they were thrown away or made by other rules. One that is cut short starts again. */
export async function ensureSummaries(context: Context): Promise<void> {
  const { read, write } = context.store;
  const has = async (table: 'daySummaries' | 'clockEvents' | 'dayFacts'): Promise<boolean> =>
    (await read.selectFrom(table).select('date').limit(1).execute()).length > 0;
  const current = await read.selectFrom('summaryVersion').select('version').executeTakeFirst();
  const thrownAway = !(await has('daySummaries')) && ((await has('clockEvents')) || (await has('dayFacts')));
  if (current?.version === SUMMARY_VERSION && !thrownAway) return;
  await write((tx) => tx.deleteFrom('summaryVersion').execute());
  await rebuildSummaries(context);
  await write((tx) => tx.replaceInto('summaryVersion').values({ version: SUMMARY_VERSION }).execute());
}
