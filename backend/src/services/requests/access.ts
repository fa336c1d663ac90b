import type { SelectQueryBuilder } from 'kysely';
import type { Db, Schema } from '../../database/store';
import type { RequestRow } from '../../database/tables/requests';
import { conflict, found, notAllowed } from '../../errors';
import type { Actor } from '../auth/sessions';

/** A request with its owner and the people around it. */
export interface RoutedRequest extends RequestRow {
  fullName: string;
  employeeNo: string;
  department: string;
  managerId: string | null;
  /** The owner's present manager, if that person is active and an approver. Otherwise HR decides. */
  routedToId: string | null;
  routedToName: string | null;
  approverName: string | null;
}

type RoutedSchema = Schema & { routed: RoutedRequest };
export type RoutedQuery = SelectQueryBuilder<RoutedSchema, 'routed', object>;

/** Routing is worked out at each reading, so it follows a change of manager with no request being touched. */
export function requestsOf(db: Db, companyId: string): RoutedQuery {
  const routed = db
    .selectFrom('requests')
    .innerJoin('employees as owner', 'owner.id', 'requests.employeeId')
    .leftJoin('employees as manager', (join) =>
      join
        .onRef('manager.id', '=', 'owner.managerId')
        .on('manager.isApprover', '=', 1)
        .on('manager.status', '=', 'active'),
    )
    .leftJoin('employees as approver', 'approver.id', 'requests.approverId')
    .selectAll('requests')
    .select(['owner.fullName', 'owner.employeeNo', 'owner.department', 'owner.managerId'])
    .select(['manager.id as routedToId', 'manager.fullName as routedToName', 'approver.fullName as approverName']);
  return db.selectFrom(routed.as('routed')).where('companyId', '=', companyId);
}

export function isDecider(actor: Actor, { employeeId, routedToId }: RoutedRequest): boolean {
  return employeeId !== actor.id && (routedToId ? routedToId === actor.id : actor.isAdmin);
}

/** The pending requests for which `isDecider` holds. */
export function awaiting(db: Db, actor: Actor): RoutedQuery {
  return requestsOf(db, actor.company.id)
    .where('status', '=', 'pending')
    .where('employeeId', '!=', actor.id)
    .where((eb) => eb.or([eb('routedToId', '=', actor.id), ...(actor.isAdmin ? [eb('routedToId', 'is', null)] : [])]));
}

/** A request is open to its owner and, once submitted, to their approver and HR. */
export async function readableRequest(db: Db, actor: Actor, id: string): Promise<RoutedRequest> {
  const row = await requestsOf(db, actor.company.id).selectAll().where('id', '=', id).executeTakeFirst();
  const request = found(row, 'Request');
  const oversees = request.status !== 'draft' && (actor.isAdmin || request.routedToId === actor.id);
  if (request.employeeId !== actor.id && !oversees) throw notAllowed();
  return request;
}

export function checkStatus({ status }: RequestRow, expected: 'draft' | 'pending'): void {
  if (status === expected) return;
  throw conflict(status === 'draft' ? 'This request has not been submitted.' : `This request is already ${status}.`);
}

/** The actor's own request in the given state. The caller holds their lock. */
export async function ownRequest(
  tx: Db,
  actor: Actor,
  id: string,
  status: 'draft' | 'pending',
): Promise<RoutedRequest> {
  const request = await readableRequest(tx, actor, id);
  if (request.employeeId !== actor.id) throw notAllowed();
  checkStatus(request, status);
  return request;
}
