import { toInstant } from '@/domain/common/time';
import type { CountedPage } from '@/domain/contract/api';
import type { Employee, EmployeeRecord, MailState } from '@/domain/people/people';
import { signInNameOf } from '@/domain/people/signInName';
import type { Db } from '../../database/store';
import type { EmployeeRow, MailRow } from '../../database/tables/accounts';
import { inBatches } from '../../database/values';
import { found } from '../../errors';
import { pageOf, type Paging } from '../common/paging';
import { employmentOf } from './columns';
import { countOf, type PeopleQuery } from './filters';

export function toEmployee(row: EmployeeRow): Employee {
  const { id, companyId, employeeNo, fullName, email, phone, department, position, managerId } = row;
  const { joinDate, leavingDate, status } = row;
  return {
    id,
    companyId,
    employeeNo,
    fullName,
    email,
    phone,
    department,
    position,
    managerId,
    joinDate,
    leavingDate,
    status,
    authSubject: id,
    signInName: signInNameOf(row),
    photoUrl: row.photoFile && `/api/photos/${row.photoFile}`,
    offSite: !!row.offSite,
    isApprover: !!row.isApprover,
    isAdmin: !!row.isAdmin,
  };
}

function toMailState({ kind, requestedAt, dueAt, failure }: MailRow): MailState {
  const [underWay, over] = failure ? (['retrying', 'failed'] as const) : (['waiting', 'sent'] as const);
  return {
    invitation: kind === 'invitation',
    requestedAt: toInstant(requestedAt),
    state: dueAt === null ? over : underWay,
    failure,
  };
}

/** Adds each person's manager, sites and latest mail. */
async function toRecords(db: Db, rows: EmployeeRow[]): Promise<EmployeeRecord[]> {
  const records: EmployeeRecord[] = [];
  for (const batch of inBatches(rows)) {
    const byId = new Map<string, EmployeeRecord>();
    for (const row of batch) {
      byId.set(row.id, {
        ...toEmployee(row),
        manager: null,
        locationIds: [],
        mail: null,
        gaps: employmentOf(row).gaps,
        hasLocation: false,
        hasPassword: row.passwordHash !== null,
      });
    }
    const links = await db
      .selectFrom('employees')
      .leftJoin('employees as manager', 'manager.id', 'employees.managerId')
      .leftJoin('employeeLocations', 'employeeLocations.employeeId', 'employees.id')
      .leftJoin('workLocations', 'workLocations.id', 'locationId')
      .select('archived')
      .select(['employees.id', 'manager.id as managerId', 'manager.fullName as managerName', 'locationId'])
      .where('employees.id', 'in', [...byId.keys()])
      .execute();
    for (const { id, managerId, managerName, locationId, archived } of links) {
      const record = found(byId.get(id), 'Employee');
      if (managerId && managerName) record.manager = { id: managerId, fullName: managerName };
      if (locationId) record.locationIds.push(locationId);
      record.hasLocation ||= archived === 0;
    }
    const mails = await db
      .selectFrom('mails')
      .selectAll()
      .where('employeeId', 'in', [...byId.keys()])
      .orderBy('requestedAt')
      .execute();
    for (const mail of mails) found(byId.get(mail.employeeId), 'Employee').mail = toMailState(mail);
    records.push(...byId.values());
  }
  return records;
}

export async function findEmployee(db: Db, companyId: string, id: string): Promise<EmployeeRow> {
  const row = await db
    .selectFrom('employees')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return found(row, 'Employee');
}

export async function employeeRecord(db: Db, companyId: string, id: string): Promise<EmployeeRecord> {
  const [record] = await toRecords(db, [await findEmployee(db, companyId, id)]);
  return found(record, 'Employee');
}

export async function listEmployees(
  db: Db,
  matching: PeopleQuery,
  paging: Paging,
): Promise<CountedPage<EmployeeRecord>> {
  const rows = await matching.selectAll().orderBy('searchText').limit(paging.limit).offset(paging.cursor).execute();
  return pageOf(await toRecords(db, rows), paging, await countOf(matching));
}

export async function administratorsOf(db: Db, companyId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', companyId)
    .where('isAdmin', '=', 1)
    .where('status', '=', 'active')
    .execute();
  return rows.map(({ id }) => id);
}

export async function listDepartments(db: Db, companyId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select('department')
    .distinct()
    .where('companyId', '=', companyId)
    .execute();
  return rows.map(({ department }) => department).sort(new Intl.Collator().compare);
}
