import type { ExpressionBuilder, ExpressionWrapper, SelectQueryBuilder, SqlBool } from 'kysely';
import type { AttendanceDay } from '@/domain/clock/attendance';
import type { IsoDate } from '@/domain/common/time';
import type { DayRef, FlagFilter, FlaggedPage } from '@/domain/team/team';
import type { Context } from '../../context';
import { toFlags } from '../../database/factRows';
import type { Schema } from '../../database/store';
import { inBatches } from '../../database/values';
import { giveWay } from '../../giveWay';
import type { Actor } from '../auth/sessions';
import { loadDaysOfPeople } from '../clock/days';
import { pageOf, type Paging } from '../common/paging';
import { findEmployee } from '../people/directory';
import { inTeam, MEMBER, type TeamFilter } from './team';
import { asFlaggedDay, asListed } from './views';

const PEOPLE_PER_READ = 100;

type Filter = TeamFilter & FlagFilter;
type Tables = 'daySummaries' | 'employees';
type FlaggedQuery = SelectQueryBuilder<Schema, Tables, object>;

/** Nothing can be done about a closed day's flags, so it is listed only for a tap that came after the closing. */
function waitingDays({ store, now }: Context, { company }: Actor, scope?: 'company'): FlaggedQuery {
  const summaries = store.read.selectFrom('daySummaries');
  // A cross join makes SQLite start from the few flagged days, and not from each of the company's people.
  const joined = scope
    ? summaries.crossJoin('employees').whereRef('id', '=', 'flaggedFor')
    : summaries.innerJoin('employees', 'id', 'flaggedFor');
  return joined
    .where('reviewFrom', '<=', now())
    .$if(company.closedThrough !== null, (days) =>
      days.where((eb) => eb('date', '>', company.closedThrough).or('awaitingReview', 'like', '%after_close%')),
    );
}

/** A summary takes an open In for a missing clock-out, which it is only once the day is over. */
function isRunning(eb: ExpressionBuilder<Schema, Tables>, now: number): ExpressionWrapper<Schema, Tables, SqlBool> {
  return eb.and([eb('open', '=', 1), eb('dayEnds', '>', now)]);
}

export function flagged(context: Context, actor: Actor, { flag, from, to, ...team }: Filter): FlaggedQuery {
  let days = waitingDays(context, actor, team.employeeId ? undefined : team.scope).where(inTeam(actor, team));
  if (from) days = days.where('date', '>=', from);
  if (to) days = days.where('date', '<=', to);
  // No flag's name is part of another's.
  if (flag) days = days.where('awaitingReview', 'like', `%${flag}%`);
  if (flag === 'missing_clock_out') days = days.where((eb) => eb.not(isRunning(eb, context.now())));
  return days;
}

async function count(days: FlaggedQuery): Promise<number> {
  return (await days.select((eb) => eb.fn.countAll<number>().as('total')).executeTakeFirstOrThrow()).total;
}

export const countFlagged = (context: Context, actor: Actor, filter: Filter): Promise<number> =>
  count(flagged(context, actor, filter));

async function countByFlag(
  context: Context,
  actor: Actor,
  filter: Filter,
): Promise<Pick<FlaggedPage, 'total' | 'byFlag'>> {
  const groups = await flagged(context, actor, { ...filter, flag: undefined })
    .select((eb) => ['awaitingReview', isRunning(eb, context.now()).as('running'), eb.fn.countAll<number>().as('days')])
    .groupBy(['awaitingReview', 'running'])
    .execute();
  const byFlag: FlaggedPage['byFlag'] = {};
  for (const { awaitingReview, running, days } of groups) {
    const flags = toFlags(awaitingReview).filter((flag) => !running || flag !== 'missing_clock_out');
    for (const flag of flags) byFlag[flag] = (byFlag[flag] ?? 0) + days;
  }
  return { byFlag, total: filter.flag ? (byFlag[filter.flag] ?? 0) : groups.reduce((sum, { days }) => sum + days, 0) };
}

/** Reads these days a date at a time, letting other calls in between, and keeps only what `pick` makes of each. */
export async function readDays<Row extends DayRef, Item>(
  context: Context,
  actor: Actor,
  rows: Row[],
  pick: (day: AttendanceDay, row: Row) => Item | undefined,
): Promise<Item[]> {
  const items = new Map<Row, Item | undefined>();
  for (const date of new Set(rows.map((row) => row.date))) {
    for (const batch of inBatches(
      rows.filter((row) => row.date === date),
      PEOPLE_PER_READ,
    )) {
      const span = { employeeIds: batch.map(({ employeeId }) => employeeId), from: date, to: date };
      const people = await loadDaysOfPeople(context.store.read, actor.workplace, span, context.now());
      for (const row of batch) for (const day of people.get(row.employeeId) ?? []) items.set(row, pick(day, row));
      await giveWay();
    }
  }
  return rows.flatMap((row) => items.get(row) ?? []);
}

const inListOrder = (days: FlaggedQuery): FlaggedQuery => days.orderBy('searchText').orderBy('date');

export async function listFlagged(context: Context, actor: Actor, query: Paging & Filter): Promise<FlaggedPage> {
  const rows = await inListOrder(flagged(context, actor, query))
    .select([...MEMBER, 'employeeId', 'date'])
    .limit(query.limit)
    .offset(query.cursor)
    .execute();
  const items = await readDays(context, actor, rows, (day, { id, fullName, employeeNo, department }) =>
    asListed(asFlaggedDay(day, { actor, member: { id, fullName, employeeNo, department }, now: context.now() })),
  );
  const { total, byFlag } = await countByFlag(context, actor, query);
  return {
    ...pageOf(items, query, total),
    byFlag,
    ownDays: await count(waitingDays(context, actor).where('id', '=', actor.id)),
  };
}

export async function nextFlagged(
  context: Context,
  actor: Actor,
  { afterEmployeeId, afterDate, ...filter }: Filter & { afterEmployeeId: string; afterDate: IsoDate },
): Promise<DayRef | null> {
  const others = inListOrder(flagged(context, actor, filter))
    .select(['employeeId', 'date'])
    .where((eb) => eb('employeeId', '!=', afterEmployeeId).or('date', '!=', afterDate))
    .limit(1);
  const { searchText } = await findEmployee(context.store.read, actor.company.id, afterEmployeeId);
  const later = others.where((eb) =>
    eb('searchText', '>', searchText).or(eb('searchText', '=', searchText).and('date', '>', afterDate)),
  );
  return (await later.executeTakeFirst()) ?? (await others.executeTakeFirst()) ?? null;
}
