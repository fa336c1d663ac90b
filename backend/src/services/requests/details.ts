import type { FieldErrors } from '@/domain/contract/api';
import { leaveDays, leaveErrors, totalDays } from '@/domain/requests/leave';
import type { LeaveType } from '@/domain/requests/leaveTypes';
import { parseAmount, toAmount } from '@/domain/requests/money';
import { permissionErrors } from '@/domain/requests/permission';
import { reimbursementErrors } from '@/domain/requests/requestRules';
import type { DateRange, LeaveDetail, RequestDetail, RequestInput, RequestKind } from '@/domain/requests/requests';
import type { Db } from '../../database/store';
import type { LeaveChangeRow, RequestRow } from '../../database/tables/requests';
import { bit, inBatches } from '../../database/values';
import { invalid } from '../../errors';
import type { Ledger } from '../clock/ledger';
import { findLeaveType } from './leaveTypes';

export function refuseIfAny(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) throw invalid(errors);
}

export async function offeredLeaveType(db: Db, companyId: string, id: string): Promise<LeaveType> {
  const type = await findLeaveType(db, companyId, id);
  if (!type || type.archived) throw invalid({ leaveTypeId: 'The company does not offer this leave type.' });
  return type;
}

/** The rules that a request's own fields must meet, as a draft and again when it is submitted. */
export async function checkFields(ledger: Ledger, input: RequestInput): Promise<void> {
  const {
    tx,
    calendar,
    standing,
    now,
    workplace: { company },
  } = ledger;
  const requester = { calendar, joinDate: standing.joinDate, company, now };
  switch (input.kind) {
    case 'leave':
      await offeredLeaveType(tx, company.id, input.leaveTypeId);
      return refuseIfAny(leaveErrors(input, requester));
    case 'permission':
      return refuseIfAny(permissionErrors(input, requester));
    case 'reimbursement':
      return refuseIfAny(reimbursementErrors(input, requester));
  }
}

export async function deleteDetail(tx: Db, { id, kind }: Pick<RequestRow, 'id' | 'kind'>): Promise<void> {
  await tx.deleteFrom(`${kind}Details`).where('requestId', '=', id).execute();
}

export async function insertDetail(
  { tx, calendar, workplace }: Ledger,
  requestId: string,
  input: RequestInput,
): Promise<void> {
  if (input.kind === 'leave') {
    const { kind, startHalf, endHalf, ...fields } = input;
    const days = totalDays(leaveDays(input, calendar));
    const row = { requestId, ...fields, startHalf: bit(startHalf), endHalf: bit(endHalf), days };
    await tx.insertInto('leaveDetails').values(row).execute();
  } else if (input.kind === 'permission') {
    const { kind, ...fields } = input;
    await tx
      .insertInto('permissionDetails')
      .values({ requestId, ...fields })
      .execute();
  } else {
    const { kind, amount, ...fields } = input;
    const parsed = parseAmount(amount);
    if (parsed.problem !== undefined) throw invalid({ amount: parsed.problem });
    const row = { requestId, ...fields, cents: parsed.cents, currency: workplace.company.currency };
    await tx.insertInto('reimbursementDetails').values(row).execute();
  }
}

/** Adds to each leave the dates that were given back. */
export async function withReturns<Row extends { requestId: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { returned: DateRange[] })[]> {
  const returned = new Map(rows.map(({ requestId }) => [requestId, [] as DateRange[]]));
  for (const ids of inBatches([...returned.keys()])) {
    const changes = await db
      .selectFrom('leaveChanges')
      .selectAll()
      .where('requestId', 'in', ids)
      .orderBy('returnedFrom')
      .execute();
    for (const change of changes) {
      const range = returnedBy(change);
      if (range) returned.get(change.requestId)?.push(range);
    }
  }
  return rows.map((row) => ({ ...row, returned: returned.get(row.requestId) ?? [] }));
}

export function returnedBy({ returnedFrom: startDate, returnedTo: endDate }: LeaveChangeRow): DateRange | null {
  return startDate && endDate ? { startDate, endDate } : null;
}

export async function loadLeave(db: Db, ids: string[]): Promise<(LeaveDetail & { requestId: string })[]> {
  const rows = await db
    .selectFrom('leaveDetails')
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveDetails.leaveTypeId')
    .selectAll('leaveDetails')
    .select('name as leaveTypeName')
    .where('requestId', 'in', ids)
    .execute();
  return withReturns(
    db,
    rows.map((row) => ({ kind: 'leave', ...row, startHalf: !!row.startHalf, endHalf: !!row.endHalf })),
  );
}

type Loader = (db: Db, ids: string[]) => Promise<(RequestDetail & { requestId: string })[]>;

const LOADERS: Record<RequestKind, Loader> = {
  leave: loadLeave,
  async permission(db, ids) {
    const rows = await db.selectFrom('permissionDetails').selectAll().where('requestId', 'in', ids).execute();
    return rows.map((row) => ({ kind: 'permission', ...row }));
  },
  async reimbursement(db, ids) {
    const rows = await db.selectFrom('reimbursementDetails').selectAll().where('requestId', 'in', ids).execute();
    return rows.map(({ cents, ...row }) => ({ kind: 'reimbursement', ...row, amount: toAmount(cents) }));
  },
};

/** The details of these requests, by the request's id. */
export async function loadDetails(
  db: Db,
  requests: Pick<RequestRow, 'id' | 'kind'>[],
): Promise<Map<string, RequestDetail>> {
  const details = new Map<string, RequestDetail>();
  for (const kind of new Set(requests.map((request) => request.kind))) {
    const ids = requests.filter((request) => request.kind === kind).map(({ id }) => id);
    for (const { requestId, ...detail } of await LOADERS[kind](db, ids)) details.set(requestId, detail);
  }
  return details;
}
