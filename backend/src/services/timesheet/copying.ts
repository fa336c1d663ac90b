// A timesheet depends on far more than clock events: on who was employed, names, sites, holidays and patterns. So a
// closing copies the rows and the people as they are, and its dates are read from that copy from then on.
import { Mutex } from 'async-mutex';
import { monthOf } from '@/domain/common/time';
import { closedRanges } from '@/domain/timesheet/closings';
import { employedSpans, isWithin } from '@/domain/timesheet/employment';
import type { DateRange, TimesheetDay } from '@/domain/timesheet/timesheet';
import type { Context } from '../../context';
import type { Db, Schema } from '../../database/store';
import { inBatches } from '../../database/values';
import { loadWorkplace } from '../company/companies';
import { everyonesRows, type Employed } from './openPart';
import { packDays } from './packing';

type Closed = DateRange & { id: string };
type Rows = Employed & { days: TimesheetDay[] };

function personRow(
  closingId: string,
  { person: { id, locationIds, ...person }, employment, days }: Rows,
): Schema['closedPeople'] {
  const employed = employedSpans(employment);
  const others = days.filter(({ date }) => !isWithin(employed, date)).map(({ date }) => ({ from: date, to: date }));
  return {
    ...{ closingId, employeeId: id, ...person },
    locationIds: locationIds.join(),
    listed: JSON.stringify([...employed, ...others]),
    awaitingDates: days.flatMap(({ date, awaitingReview }) => (awaitingReview.length > 0 ? date : [])).join(),
  };
}

function monthRows(closingId: string, { person, days }: Rows): Schema['closedDays'][] {
  const months = new Map<string, TimesheetDay[]>();
  for (const day of days) if (!months.get(monthOf(day.date))?.push(day)) months.set(monthOf(day.date), [day]);
  return [...months].map(([month, own]) => ({ closingId, employeeId: person.id, month, days: packDays(own) }));
}

async function isCopied(tx: Db, id: string): Promise<boolean> {
  return !!(await tx.selectFrom('closings').select('copied').where('id', '=', id).forUpdate().executeTakeFirst())
    ?.copied;
}

/** Another process may be at it too. The first row written for a person stays, and none is added to a whole copy. */
async function copy({ store }: Context, companyId: string, { id, from, to }: Closed): Promise<void> {
  if (await store.write((tx) => isCopied(tx, id))) return;
  // A closed day is over, even for someone whose night shift is not.
  const source = { db: store.read, workplace: await loadWorkplace(store.read, companyId), now: Infinity };
  for await (const batch of everyonesRows(source, { from, to })) {
    const months = batch.flatMap((rows) => monthRows(id, rows));
    const people = batch.map((rows) => personRow(id, rows));
    await store.write(async (tx) => {
      if (await isCopied(tx, id)) return;
      await tx.insertInto('closedPeople').ignore().values(people).execute();
      for (const rows of inBatches(months)) await tx.insertInto('closedDays').ignore().values(rows).execute();
    });
  }
  await store.write((tx) => tx.updateTable('closings').set({ copied: 1 }).where('id', '=', id).execute());
}

const oneAtATime = new Mutex();

/** The closings that hold, oldest first, once the copy of each is whole. */
export async function copiedClosings(context: Context, companyId: string): Promise<Closed[]> {
  const record = await context.store.read
    .selectFrom('closings')
    .select(['id', 'through', 'copied'])
    .where('companyId', '=', companyId)
    .orderBy('serial')
    .execute();
  const closings = closedRanges(record);
  for (const closing of closings)
    if (!closing.copied) await oneAtATime.runExclusive(() => copy(context, companyId, closing));
  return closings;
}

/** Completes the copies that a crash cut off. */
export async function finishClosings(context: Context): Promise<void> {
  const waiting = await context.store.read.selectFrom('closings').select('companyId').where('copied', '=', 0).execute();
  for (const { companyId } of waiting) await copiedClosings(context, companyId);
}
