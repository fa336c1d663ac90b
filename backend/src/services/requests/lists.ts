import type { CountedPage } from '@/domain/contract/api';
import type { EmployeeRequest, RequestCounts, RequestKind, ShownRequest } from '@/domain/requests/requests';
import { sharedRead } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import { pageOf, type Paging } from '../common/paging';
import type { Actor } from '../auth/sessions';
import { calendarOf } from '../schedule/calendars';
import { awaiting, readableRequest, requestsOf, type RoutedQuery } from './access';
import { outlookOf } from './leave';
import { describeRequest, describeRequests } from './views';

type Filter = Paging & { kind?: RequestKind };
type RequestPage = Promise<CountedPage<EmployeeRequest>>;

async function listed(db: Db, actor: Actor, all: RoutedQuery, { kind, ...paging }: Filter): RequestPage {
  const matching = kind ? all.where('kind', '=', kind) : all;
  const counted = matching.clearOrderBy().select(db.fn.countAll<number>().as('total'));
  const { total } = await counted.executeTakeFirstOrThrow();
  const rows = await matching.selectAll().limit(paging.limit).offset(paging.cursor).execute();
  return pageOf(await describeRequests(db, actor, rows), paging, total);
}

const longestWaitingFirst = (query: RoutedQuery): RoutedQuery => query.orderBy('submittedAt').orderBy('id');

export function listOwnRequests(db: Db, actor: Actor, filter: Filter): RequestPage {
  const own = requestsOf(db, actor.company.id).where('employeeId', '=', actor.id);
  return listed(db, actor, own.orderBy('createdAt', 'desc').orderBy('id', 'desc'), filter);
}

export function listApprovals(db: Db, actor: Actor, filter: Filter): RequestPage {
  return listed(db, actor, longestWaitingFirst(awaiting(db, actor)), filter);
}

/** For HR. It holds the administrator's own too, so that a request that nobody can decide is seen. */
export function listWithoutApprover(db: Db, actor: Actor, filter: Filter): RequestPage {
  const unrouted = requestsOf(db, actor.company.id).where('status', '=', 'pending').where('routedToId', 'is', null);
  return listed(db, actor, longestWaitingFirst(unrouted), filter);
}

const pendingOf = sharedRead<{ companyId: string }>()('employeeId', (db, { keys, companyId }) =>
  db
    .selectFrom('requests')
    .select(['employeeId', 'kind', db.fn.countAll<number>().as('total')])
    .where((eb) => eb.and({ status: 'pending', companyId }))
    .where('employeeId', 'in', keys)
    .groupBy(['employeeId', 'kind']),
);

const pendingOfReports = sharedRead<{ companyId: string }>()('managerId', (db, { keys, companyId }) =>
  db
    .selectFrom('employees')
    .crossJoin('requests')
    .select(['managerId', 'kind', db.fn.countAll<number>().as('total')])
    .whereRef('employeeId', '=', 'employees.id')
    .where((eb) => eb.and({ 'requests.status': 'pending', 'requests.companyId': companyId }))
    .where('managerId', 'in', keys)
    .groupBy(['managerId', 'kind']),
);

type Tally = { kind: RequestKind; total: number }[];

async function tallyApprovals(db: Db, actor: Actor): Promise<Tally> {
  if (actor.isAdmin) {
    return awaiting(db, actor)
      .select(['kind', db.fn.countAll<number>().as('total')])
      .groupBy('kind')
      .execute();
  }
  return actor.isApprover ? pendingOfReports(db, { keys: [actor.id], companyId: actor.company.id }) : [];
}

function byKind(tally: Tally): Record<RequestKind, number> {
  const counts = { leave: 0, permission: 0, reimbursement: 0 };
  for (const { kind, total } of tally) counts[kind] = total;
  return counts;
}

/** Everyone asks at each start of the app. */
export async function countRequests(db: Db, actor: Actor): Promise<RequestCounts> {
  const [own, others] = await Promise.all([
    pendingOf(db, { keys: [actor.id], companyId: actor.company.id }),
    tallyApprovals(db, actor),
  ]);
  return { pending: byKind(own), approvals: byKind(others) };
}

export async function showRequest(db: Db, actor: Actor, id: string): Promise<ShownRequest> {
  const row = await readableRequest(db, actor, id);
  const request = await describeRequest(db, actor, row);
  return request.kind === 'leave' && request.canDecide
    ? { ...request, ...(await outlookOf(db, row, request, calendarOf(actor.workplace, row.employeeId))) }
    : request;
}
