import { yearOf } from '@/domain/requests/leave';
import type { LeaveType } from '@/domain/requests/leaveTypes';
import { foldText } from '@/domain/common/search';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { LeaveTypeRow } from '../../database/tables/requests';
import { bit, newId } from '../../database/values';
import { found, invalid } from '../../errors';
import { changeCompany } from '../company/companies';
import { todayOf, type Actor } from '../auth/sessions';

type LeaveTypeFields = Pick<LeaveType, 'name' | 'annualDays' | 'requiresAttachment'>;

const SAMPLE_TYPES: LeaveTypeFields[] = [
  { name: 'Annual leave', annualDays: 12, requiresAttachment: false },
  { name: 'Sick leave', annualDays: 10, requiresAttachment: true },
  { name: 'Unpaid leave', annualDays: 0, requiresAttachment: false },
];

function toRow(type: LeaveType): LeaveTypeRow {
  return { ...type, requiresAttachment: bit(type.requiresAttachment), archived: bit(type.archived) };
}

/** Archived ones too. */
export async function listLeaveTypes(db: Db, companyId: string): Promise<LeaveType[]> {
  const rows = await db
    .selectFrom('leaveTypes')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, requiresAttachment: !!row.requiresAttachment, archived: !!row.archived }));
}

export async function findLeaveType(db: Db, companyId: string, id: string): Promise<LeaveType | undefined> {
  return (await listLeaveTypes(db, companyId)).find((type) => type.id === id);
}

async function checkName(tx: Db, type: LeaveType): Promise<void> {
  const taken = (await listLeaveTypes(tx, type.companyId)).some(
    (other) => other.id !== type.id && !other.archived && foldText(other.name) === foldText(type.name),
  );
  if (taken && !type.archived) throw invalid({ name: 'Another leave type has this name.' });
}

async function insertLeaveType(tx: Db, companyId: string, fields: LeaveTypeFields): Promise<LeaveType> {
  const type = { id: newId(), companyId, ...fields, archived: false };
  await checkName(tx, type);
  await tx.insertInto('leaveTypes').values(toRow(type)).execute();
  return type;
}

export async function addSampleLeaveTypes(tx: Db, companyId: string): Promise<void> {
  for (const fields of SAMPLE_TYPES) await insertLeaveType(tx, companyId, fields);
}

export function addLeaveType(context: Context, companyId: string, fields: LeaveTypeFields): Promise<LeaveType> {
  return changeCompany(context, companyId, (tx) => insertLeaveType(tx, companyId, fields));
}

export function updateLeaveType(
  context: Context,
  actor: Actor,
  id: string,
  changes: Partial<Omit<LeaveType, 'id' | 'companyId'>>,
): Promise<LeaveType> {
  return changeCompany(context, actor.company.id, async (tx) => {
    const before = found(await findLeaveType(tx, actor.company.id, id), 'Leave type');
    const type = { ...before, ...changes };
    await checkName(tx, type);
    await tx.updateTable('leaveTypes').set(toRow(type)).where('id', '=', type.id).execute();
    if (type.annualDays !== before.annualDays) {
      // Years that are over keep the entitlement that they had.
      await tx
        .updateTable('leaveBalances')
        .set({ entitled: before.annualDays })
        .where('leaveTypeId', '=', type.id)
        .where('year', '<', yearOf(todayOf(context, actor)))
        .where('entitled', 'is', null)
        .execute();
    }
    return type;
  });
}
