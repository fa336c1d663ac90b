import type { SelectQueryBuilder } from 'kysely';
import { instantAt, shiftDate, type IsoDate } from '@/domain/common/time';
import type { CountedPage } from '@/domain/contract/api';
import type { EmployeeRequest, RequestKind, SubmittedStatus } from '@/domain/requests/requests';
import type { Db, Schema } from '../../database/store';
import { contains } from '../../database/values';
import type { Actor } from '../auth/sessions';
import { pageOf, type Paging } from '../common/paging';
import { requestsOf } from './access';
import { describeRequests } from './views';

const EXPORT_BATCH = 200;

export interface RequestFilter {
  status: SubmittedStatus;
  kind?: RequestKind;
  /** The company's dates on which a request came into that state. */
  from?: IsoDate;
  to?: IsoDate;
  search?: string;
  /** Only those that the actor decided, and may still read. */
  ownDecisions?: boolean;
}

type Matching = SelectQueryBuilder<Schema, 'requests', object>;

const dateColumn = ({ status }: RequestFilter): 'submittedAt' | 'closedAt' =>
  status === 'pending' ? 'submittedAt' : 'closedAt';

function matching(db: Db, actor: Actor, filter: RequestFilter): Matching {
  const { status, kind, from, to, search, ownDecisions } = filter;
  const { id: companyId, timezone } = actor.company;
  const people = db.selectFrom('employees').select('id').where('companyId', '=', companyId);
  let query = db
    .selectFrom('requests')
    .where((eb) => eb.and({ status, kind, ...(ownDecisions ? { approverId: actor.id } : { companyId }) }));
  if (from) query = query.where(dateColumn(filter), '>=', instantAt(from, '00:00', timezone));
  if (to) query = query.where(dateColumn(filter), '<', instantAt(shiftDate(to, 1), '00:00', timezone));
  if (search) query = query.where('employeeId', 'in', people.where(contains('searchText', search)));
  if (ownDecisions && !actor.isAdmin) query = query.where('employeeId', 'in', people.where('managerId', '=', actor.id));
  return query;
}

function newestFirst(
  query: Matching,
  filter: RequestFilter,
  { cursor, limit }: Paging,
): Promise<{ id: string; at: number | null }[]> {
  const column = dateColumn(filter);
  return query
    .select(['id', `${column} as at`])
    .orderBy(column, 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .offset(cursor)
    .execute();
}

async function describeInOrder(db: Db, actor: Actor, listed: { id: string }[]): Promise<EmployeeRequest[]> {
  if (listed.length === 0) return [];
  const ids = listed.map(({ id }) => id);
  const rows = await requestsOf(db, actor.company.id).selectAll().where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return describeRequests(
    db,
    actor,
    ids.flatMap((id) => byId.get(id) ?? []),
  );
}

export async function listByState(
  db: Db,
  actor: Actor,
  filter: RequestFilter & Paging,
): Promise<CountedPage<EmployeeRequest>> {
  const query = matching(db, actor, filter);
  const { total } = await query.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  return pageOf(await describeInOrder(db, actor, await newestFirst(query, filter, filter)), filter, total);
}

/** Each batch starts after the last row of the one before, so a decision made meanwhile doubles no row. */
export async function* allByState(db: Db, actor: Actor, filter: RequestFilter): AsyncGenerator<EmployeeRequest[]> {
  const [all, column] = [matching(db, actor, filter), dateColumn(filter)];
  for (let rest = all; ;) {
    const batch = await newestFirst(rest, filter, { cursor: 0, limit: EXPORT_BATCH });
    const last = batch.at(-1);
    if (!last) return;
    yield await describeInOrder(db, actor, batch);
    rest = all.where(column, '<=', last.at).where((eb) => eb(column, '<', last.at).or('id', '<', last.id));
  }
}
