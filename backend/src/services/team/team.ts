import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import type { CountedPage } from '@/domain/contract/api';
import type { AttendanceDay } from '@/domain/clock/attendance';
import type { FlaggedDay, TeamMember } from '@/domain/team/team';
import type { Context } from '../../context';
import type { Db, Schema } from '../../database/store';
import { contains } from '../../database/values';
import { notAllowed } from '../../errors';
import { toDay } from '../clock/days';
import { findEmployee } from '../people/directory';
import { pageOf, type Paging } from '../common/paging';
import { todayOf, type Actor } from '../auth/sessions';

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

type FlaggedQuery = SelectQueryBuilder<Schema, 'attendanceDays' | 'employees', object>;

function flagged(context: Context, actor: Actor, filter: TeamFilter): FlaggedQuery {
  return context.store.read
    .selectFrom('attendanceDays')
    .innerJoin('employees', 'employees.id', 'attendanceDays.employeeId')
    .where('reviewFrom', '<=', todayOf(context, actor))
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
  // Only keys are sorted; the summaries of one page are joined on afterwards.
  const keys = flagged(context, actor, query)
    .select([...MEMBER, 'searchText', 'date'])
    .orderBy('searchText')
    .orderBy('date')
    .limit(query.limit)
    .offset(query.cursor);
  const rows = await context.store.read
    .selectFrom(keys.as('page'))
    .innerJoin('attendanceDays as day', (join) =>
      join.onRef('day.employeeId', '=', 'page.id').onRef('day.date', '=', 'page.date'),
    )
    .select([...MEMBER, 'day.date', 'open', 'summary'])
    .orderBy('searchText')
    .orderBy('day.date')
    .execute();
  const today = todayOf(context, actor);
  const items = rows.map(({ date, open, summary, ...member }) =>
    asFlaggedDay(toDay({ date, open, summary }, today), member),
  );
  return pageOf(items, query, total);
}
