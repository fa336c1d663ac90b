import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { AttendanceDay } from '@/domain/clock/attendance';
import { dayOf } from '@/domain/clock/facts';
import { datesOfMonth, type IsoMonth } from '@/domain/common/time';
import type { CountedPage } from '@/domain/contract/api';
import { markMissed, type ShownDay } from '@/domain/history/month';
import { dateAt, scheduleFor } from '@/domain/schedule/schedule';
import type { DayRef, FlaggedDay, ListedMember, MemberMonth, TeamMember } from '@/domain/team/team';
import type { Context } from '../../context';
import type { Db, Schema } from '../../database/store';
import { contains } from '../../database/values';
import { notAllowed } from '../../errors';
import type { Actor } from '../auth/sessions';
import { loadDay, loadDays, monthSpan } from '../clock/days';
import { pageOf, type Paging } from '../common/paging';
import { findEmployee } from '../people/directory';
import { calendarOf } from '../schedule/calendars';
import { dueSpansOf } from '../timesheet/employment';
import { asFlaggedDay } from './views';

/** Direct reports, or for HR the whole company. Never the reviewer. */
export interface TeamFilter {
  scope?: 'company';
  employeeId?: string;
}

export const MEMBER = ['id', 'fullName', 'employeeNo', 'department'] as const;

export function requireScope(actor: Actor, scope: TeamFilter['scope']): void {
  if (!actor.isAdmin && (scope === 'company' || !actor.isApprover)) throw notAllowed();
}

export function inTeam(actor: Actor, { scope, employeeId }: TeamFilter) {
  requireScope(actor, scope);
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

/** Those who have left come last. */
export async function listMembers(
  db: Db,
  actor: Actor,
  { search, scope, ...paging }: Paging & TeamFilter & { search?: string },
): Promise<CountedPage<ListedMember>> {
  let members = db.selectFrom('employees').where(inTeam(actor, { scope }));
  if (search) members = members.where(contains('searchText', search));
  const { total } = await members.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  const items = await members
    .select([...MEMBER, 'status', 'leavingDate'])
    .orderBy('status')
    .orderBy('searchText')
    .limit(paging.limit)
    .offset(paging.cursor)
    .execute();
  return pageOf(items, paging, total);
}

export async function showMonth(
  context: Context,
  actor: Actor,
  employeeId: string,
  month: IsoMonth,
): Promise<MemberMonth> {
  const [db, now] = [context.store.read, context.now()];
  const employee = await reviewableMember(db, actor, employeeId);
  const calendar = calendarOf(actor.workplace, employee.id);
  const days = await loadDays(db, actor.workplace, monthSpan(employee.id, month), now);
  const today = dateAt(calendar, now);
  const emptyDays = datesOfMonth(month)
    .filter((date) => date <= today && !days.some((day) => day.date === date))
    .map((date) => dayOf([], scheduleFor(calendar, date), now));
  const due = await dueSpansOf(db, employee.id);
  const mark = (day: AttendanceDay): ShownDay => markMissed(day, due, now);
  return { employee, today, days: days.map(mark), emptyDays: emptyDays.map(mark) };
}

export async function showDay(context: Context, actor: Actor, ref: DayRef): Promise<FlaggedDay> {
  const db = context.store.read;
  const member = await reviewableMember(db, actor, ref.employeeId);
  const now = context.now();
  const day = await loadDay(db, actor.workplace, ref, now);
  return asFlaggedDay(markMissed(day, await dueSpansOf(db, member.id), now), { actor, member, now });
}
