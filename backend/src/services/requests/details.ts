import type { FieldErrors } from '@/domain/contract/api';
import { leaveDateErrors, leaveDays, totalDays } from '@/domain/requests/leave';
import type { LeaveType } from '@/domain/requests/leaveTypes';
import { parseAmount, toAmount } from '@/domain/requests/money';
import { permissionErrors, reimbursementErrors } from '@/domain/requests/requestRules';
import type { RequestDetail, RequestInput, RequestKind } from '@/domain/requests/requests';
import type { IsoDate } from '@/domain/common/time';
import type { Db } from '../../database/store';
import type { RequestRow } from '../../database/tables/requests';
import { bit } from '../../database/values';
import { invalid } from '../../errors';
import { findLeaveType } from './leaveTypes';
import { calendarOf } from '../schedule/calendars';
import type { Actor } from '../auth/sessions';

export function refuseIfAny(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) throw invalid(errors);
}

export async function offeredLeaveType(db: Db, actor: Actor, id: string): Promise<LeaveType> {
  const type = await findLeaveType(db, actor.company.id, id);
  if (!type || type.archived) throw invalid({ leaveTypeId: 'The company does not offer this leave type.' });
  return type;
}

/** The rules that a request's own fields must meet, as a draft and again when it is submitted. */
export async function checkFields(db: Db, actor: Actor, input: RequestInput, today: IsoDate): Promise<void> {
  const { currency } = actor.company;
  switch (input.kind) {
    case 'leave':
      await offeredLeaveType(db, actor, input.leaveTypeId);
      return refuseIfAny(leaveDateErrors(input, calendarOf(actor.workplace, actor.id)));
    case 'permission':
      return refuseIfAny(permissionErrors(input, today));
    case 'reimbursement':
      if ((input.currency ?? currency) !== currency) throw invalid({ currency: `Claim the amount in ${currency}.` });
      return refuseIfAny(reimbursementErrors(input, today));
  }
}

export async function deleteDetail(tx: Db, { id, kind }: Pick<RequestRow, 'id' | 'kind'>): Promise<void> {
  await tx.deleteFrom(`${kind}Details`).where('requestId', '=', id).execute();
}

export async function insertDetail(tx: Db, actor: Actor, requestId: string, input: RequestInput): Promise<void> {
  if (input.kind === 'leave') {
    const { kind, startHalf, endHalf, ...fields } = input;
    const days = totalDays(leaveDays(input, calendarOf(actor.workplace, actor.id)));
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
    const row = { requestId, ...fields, cents: parsed.cents, currency: actor.company.currency };
    await tx.insertInto('reimbursementDetails').values(row).execute();
  }
}

type Loader = (db: Db, ids: string[]) => Promise<(RequestDetail & { requestId: string })[]>;

const LOADERS: Record<RequestKind, Loader> = {
  async leave(db, ids) {
    const rows = await db
      .selectFrom('leaveDetails')
      .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveDetails.leaveTypeId')
      .selectAll('leaveDetails')
      .select('name as leaveTypeName')
      .where('requestId', 'in', ids)
      .execute();
    return rows.map((row) => ({ kind: 'leave', ...row, startHalf: !!row.startHalf, endHalf: !!row.endHalf }));
  },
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
