import type { EmployeeRecord } from '@/domain/people/people';
import { managerLoop } from '@/domain/people/reporting';
import { foldText } from '@/domain/common/search';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import { bit, newId } from '../../database/values';
import { invalid } from '../../errors';
import { changeCompany, listLocations } from '../company/companies';
import { administratorsOf, employeeRecord, findEmployee, toEmployee } from './directory';
import { endSessions } from '../auth/sessions';
import { endCodes } from '../auth/signInCodes';

export type EmployeeFields = Omit<
  EmployeeRecord,
  'id' | 'companyId' | 'authSubject' | 'photoUrl' | 'manager' | 'hasPassword'
>;

type EditableColumns = Omit<EmployeeRow, 'id' | 'companyId' | 'passwordHash' | 'photoFile'>;

export function employeeColumns(fields: Omit<EmployeeFields, 'locationIds'>): EditableColumns {
  const { employeeNo, fullName, email, phone, department, position, managerId, joinDate, status } = fields;
  return {
    ...{ employeeNo, fullName, email, phone, department, position, managerId, joinDate, status },
    isApprover: bit(fields.isApprover),
    isAdmin: bit(fields.isAdmin),
    searchText: foldText([fullName, employeeNo, email, department, position].join('\n')),
  };
}

async function checkUnique(
  tx: Db,
  companyId: string,
  id: string,
  { email, employeeNo }: EditableColumns,
): Promise<void> {
  const others = tx.selectFrom('employees').select('id').where('id', '!=', id);
  if (await others.where('email', '=', email).executeTakeFirst()) {
    throw invalid({ email: 'Another account has this email.' });
  }
  if (await others.where('companyId', '=', companyId).where('employeeNo', '=', employeeNo).executeTakeFirst()) {
    throw invalid({ employeeNo: 'Another employee has this number.' });
  }
}

/** Reads only the chain of managers above the person. */
async function checkManager(tx: Db, companyId: string, id: string, managerId: string | null): Promise<void> {
  const managerOf = new Map([[id, managerId]]);
  for (let next = managerId; next && !managerOf.has(next); next = managerOf.get(next) ?? null) {
    const manager = await tx
      .selectFrom('employees')
      .select('managerId')
      .where('id', '=', next)
      .where('companyId', '=', companyId)
      .executeTakeFirst();
    if (!manager) throw invalid({ managerId: 'This manager is not an employee of the company.' });
    managerOf.set(next, manager.managerId);
  }
  if (managerLoop(managerOf)) throw invalid({ managerId: 'This would make the employee their own manager.' });
}

async function assignSites(tx: Db, companyId: string, employeeId: string, locationIds: string[]): Promise<void> {
  const known = new Set((await listLocations(tx, companyId)).map((site) => site.id));
  if (locationIds.some((id) => !known.has(id))) {
    throw invalid({ locationIds: 'One of these is not a work location of the company.' });
  }
  await tx.deleteFrom('employeeLocations').where('employeeId', '=', employeeId).execute();
  const rows = [...new Set(locationIds)].map((locationId) => ({ employeeId, locationId }));
  if (rows.length > 0) await tx.insertInto('employeeLocations').values(rows).execute();
}

export async function insertEmployee(
  tx: Db,
  companyId: string,
  fields: EmployeeFields,
  passwordHash: string | null,
): Promise<string> {
  const [id, columns] = [newId(), employeeColumns(fields)];
  await checkUnique(tx, companyId, id, columns);
  await checkManager(tx, companyId, id, fields.managerId);
  await tx
    .insertInto('employees')
    .values({ id, companyId, passwordHash, photoFile: null, ...columns })
    .execute();
  await assignSites(tx, companyId, id, fields.locationIds);
  return id;
}

export function addEmployee(context: Context, companyId: string, fields: EmployeeFields): Promise<EmployeeRecord> {
  return changeCompany(context, companyId, async (tx) =>
    employeeRecord(tx, companyId, await insertEmployee(tx, companyId, fields, null)),
  );
}

async function checkAdminRemains(tx: Db, companyId: string, field: 'isAdmin' | 'status'): Promise<void> {
  const admins = await administratorsOf(tx, companyId);
  if (admins.length === 0)
    throw invalid({ [field]: 'This is the last active HR administrator. Appoint another first.' });
}

export function updateEmployee(
  context: Context,
  companyId: string,
  id: string,
  { locationIds, ...changes }: Partial<EmployeeFields>,
): Promise<EmployeeRecord> {
  return changeCompany(context, companyId, async (tx) => {
    const before = await findEmployee(tx, companyId, id);
    const after = employeeColumns({ ...toEmployee(before), ...changes });
    await checkUnique(tx, companyId, id, after);
    await checkManager(tx, companyId, id, after.managerId);
    await tx.updateTable('employees').set(after).where('id', '=', id).execute();
    if (locationIds) await assignSites(tx, companyId, id, locationIds);
    if (before.isAdmin) await checkAdminRemains(tx, companyId, after.isAdmin ? 'status' : 'isAdmin');
    if (after.email !== before.email || after.status !== before.status) await endCodes(tx, id, context.now());
    // Sessions outlive a deactivation only to tell the person why they are signed out.
    if (before.status === 'inactive' && after.status === 'active') await endSessions(tx, id);
    return employeeRecord(tx, companyId, id);
  });
}
