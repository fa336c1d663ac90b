import { leaveDays, totalDays } from '@/domain/requests/leave';
import type { PersonRef } from '@/domain/people/people';
import type { EmployeeRequest, TimelineEntry } from '@/domain/requests/requests';
import { toInstant } from '@/domain/common/time';
import { dateAt, periodOn } from '@/domain/schedule/schedule';
import type { Db } from '../../database/store';
import { found } from '../../errors';
import { calendarOf } from '../schedule/calendars';
import type { Actor } from '../auth/sessions';
import { administratorsOf } from '../people/directory';
import { isDecider, readableRequest, type RoutedRequest } from './access';
import { loadDetails, returnedBy } from './details';

function approverOf(row: RoutedRequest): PersonRef | null {
  const [id, fullName] =
    row.status === 'pending' ? [row.routedToId, row.routedToName] : [row.approverId, row.approverName];
  return id && fullName ? { id, fullName } : null;
}

/** A request only ever moves forward, so its row holds its history up to the decision. */
function timelineOf(row: RoutedRequest): TimelineEntry[] {
  const owner = { id: row.employeeId, fullName: row.fullName };
  if (row.submittedAt === null) return [{ status: 'draft', at: toInstant(row.createdAt), by: owner, note: null }];
  const submitted: TimelineEntry = { status: 'pending', at: toInstant(row.submittedAt), by: owner, note: null };
  if (row.closedAt === null) return [submitted];
  const by = approverOf(row) ?? owner;
  return [submitted, { status: row.status, at: toInstant(row.closedAt), by, note: row.decisionNote }];
}

/** What became of approved leave afterwards. */
async function laterSteps(db: Db, rows: RoutedRequest[]): Promise<(TimelineEntry & { requestId: string })[]> {
  const ids = rows.filter(({ kind, status }) => kind === 'leave' && status === 'approved').map(({ id }) => id);
  if (ids.length === 0) return [];
  const changes = await db
    .selectFrom('leaveChanges')
    .leftJoin('employees', 'employees.id', 'byId')
    .selectAll('leaveChanges')
    .select('fullName')
    .where('requestId', 'in', ids)
    .orderBy('leaveChanges.id')
    .execute();
  return changes.map(({ fullName, ...row }) => ({
    requestId: row.requestId,
    status: 'approved',
    at: toInstant(row.createdAt),
    by: row.byId && fullName ? { id: row.byId, fullName } : null,
    note: row.reason,
    change: { daysBefore: row.daysBefore, daysAfter: row.daysAfter, returned: returnedBy(row) },
  }));
}

/** Requests as the actor sees them. */
export async function describeRequests(db: Db, actor: Actor, rows: RoutedRequest[]): Promise<EmployeeRequest[]> {
  if (rows.length === 0) return [];
  const details = await loadDetails(db, rows);
  const ids = rows.map(({ id }) => id);
  const attachments = await db
    .selectFrom('attachments')
    .selectAll()
    .where('requestId', 'in', ids)
    .orderBy('id')
    .execute();
  const later = await laterSteps(db, rows);
  const needsHr = rows.some((row) => row.status === 'pending' && !row.routedToId);
  const administrators = needsHr ? await administratorsOf(db, actor.company.id) : [];

  return rows.flatMap((row) => {
    const { id, employeeId, fullName, employeeNo, department, status, submittedAt, closedAt } = row;
    const detail = details.get(id);
    // A draft can be deleted between the two readings.
    if (!detail) return [];
    const calendar = calendarOf(actor.workplace, employeeId);
    // Open leave is counted on today's calendar, so that it shows what approval would charge.
    if (detail.kind === 'leave' && closedAt === null) detail.days = totalDays(leaveDays(detail, calendar));
    const approver = approverOf(row);
    const fallback = administrators.some((adminId) => adminId !== employeeId) ? 'hr' : 'nobody';
    return {
      id,
      ...detail,
      employeeId,
      employee: { id: employeeId, fullName, employeeNo, department },
      timezone: periodOn(calendar, detail.kind === 'permission' ? detail.date : dateAt(calendar, row.createdAt))
        .timezone,
      status,
      createdAt: toInstant(row.createdAt),
      submittedAt: submittedAt === null ? null : toInstant(submittedAt),
      decidedAt: closedAt === null || status === 'cancelled' ? null : toInstant(closedAt),
      approverId: approver?.id ?? null,
      approver,
      decisionNote: row.decisionNote,
      waitingFor: status !== 'pending' ? null : approver ? 'manager' : fallback,
      canDecide: status === 'pending' && isDecider(actor, row),
      attachments: attachments.filter((attachment) => attachment.requestId === id),
      timeline: [...timelineOf(row), ...later.flatMap(({ requestId, ...step }) => (requestId === id ? step : []))],
    };
  });
}

export async function describeRequest(db: Db, actor: Actor, row: RoutedRequest): Promise<EmployeeRequest> {
  const [request] = await describeRequests(db, actor, [row]);
  return found(request, 'Request');
}

export async function loadRequest(db: Db, actor: Actor, id: string): Promise<EmployeeRequest> {
  return describeRequest(db, actor, await readableRequest(db, actor, id));
}
