import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import type { CountedPage } from '@/domain/contract/api';
import type { AttendanceDay } from '@/domain/clock/attendance';
import type { FlaggedDay, TeamMember } from '@/domain/team/team';
import type { Context } from '../../context';
import type { Db, Schema } from '../../database/store';
import { contains } from '../../database/values';
import { notAllowed } from '../../errors';
import { loadDay } from '../clock/days';
import { findEmployee } from '../people/directory';
import { pageOf, type Paging } from '../common/paging';
import { type Actor } from '../auth/sessions';

/** Direct reports, or for HR the whole company. Never the reviewer. */
export interface TeamFilter {
  scope?: 'company';
  employeeId?: string;
}

const MEMBER = ['id', 'fullName', 'employeeNo', 'department'] as const;

export function inTeam(actor: Actor, { scope, employeeId }: TeamFilter) {
  if (!actor.isAdmin && (scope === 'company' || !actor.isApprover)) throw notAllowed();
  return (eb: ExpressionBuilder<Schema, 'employees'>): Expression<SqlBool> =>
    eb.and([
      scope === 'company' ? eb('employees.companyId', '=', actor.company.id) : eb('managerId', '=', actor.id),
      eb('id', '!=', actor.id),
      ...(employeeId ? [eb('id', '=', employeeId)] : []),
    ]);
}

/** The person whose days the actor wants to see or change, if the actor is their approver or HR. */
export async function reviewableMember(db: Db, actor: Actor, employeeId: string): Promise<TeamMember> {
  const { id, fullName, employeeNo, department, managerId } = await findEmployee(db, actor.company.id, employeeId);
  const isTheirApprover = actor.isApprover && managerId === actor.id;
  if (id === actor.id || !(actor.isAdmin || isTheirApprover)) throw notAllowed();
  return { id, fullName, employeeNo, department };
}

export function asFlaggedDay(day: AttendanceDay, employee: TeamMember): FlaggedDay {
  return { employeeId: employee.id, employee, ...day };
}

export async function listMembers(
  db: Db,
  actor: Actor,
  { search, scope, ...paging }: Paging & TeamFilter & { search?: string },
): Promise<CountedPage<TeamMember>> {
  let members = db.selectFrom('employees').where(inTeam(actor, { scope }));
  if (search) members = members.where(contains('searchText', search));
  const { total } = await members.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  const items = await members.select(MEMBER).orderBy('searchText').limit(paging.limit).offset(paging.cursor).execute();
  return pageOf(items, paging, total);
}

type FlaggedQuery = SelectQueryBuilder<Schema, 'daySummaries' | 'employees', object>;

function flagged(context: Context, actor: Actor, filter: TeamFilter): FlaggedQuery {
  return context.store.read
    .selectFrom('daySummaries')
    .innerJoin('employees', 'employees.id', 'daySummaries.employeeId')
    .where('reviewFrom', '<=', context.now())
    .where(inTeam(actor, filter));
}

export function countFlagged(context: Context, actor: Actor, filter: TeamFilter): Promise<{ total: number }> {
  return flagged(context, actor, filter)
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
}

export async function listFlagged(
  context: Context,
  actor: Actor,
  query: Paging & TeamFilter,
): Promise<CountedPage<FlaggedDay>> {
  const { total } = await countFlagged(context, actor, query);
  const rows = await flagged(context, actor, query)
    .select([...MEMBER, 'date'])
    .orderBy('searchText')
    .orderBy('date')
    .limit(query.limit)
    .offset(query.cursor)
    .execute();
  const items: FlaggedDay[] = [];
  for (const { date, ...member } of rows) {
    items.push(
      asFlaggedDay(
        await loadDay(context.store.read, actor.workplace, { employeeId: member.id, date }, context.now()),
        member,
      ),
    );
  }
  return pageOf(items, query, total);
}
