import type { WorkLocation } from '@/domain/company/company';
import type { FileCells } from '@/domain/import/employeeFile';
import type { Db } from '../../database/store';
import { listLocations } from '../company/companies';
import type { EmployeeFields } from '../people/employees';

/** `locationIds` leaves out archived sites: no file shows or changes those. */
export type Person = EmployeeFields & { id: string };

export interface Staff {
  /** By id, in the order of their names. */
  people: Map<string, Person>;
  sites: WorkLocation[];
}

export async function loadStaff(db: Db, companyId: string): Promise<Staff> {
  const rows = await db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'fullName', 'email', 'phone', 'department', 'position'])
    .select(['managerId', 'isApprover', 'isAdmin', 'joinDate', 'status'])
    .where('companyId', '=', companyId)
    .orderBy('searchText')
    .execute();
  const people = new Map<string, Person>();
  for (const row of rows) {
    people.set(row.id, { ...row, isApprover: !!row.isApprover, isAdmin: !!row.isAdmin, locationIds: [] });
  }
  const links = await db
    .selectFrom('employeeLocations')
    .innerJoin('workLocations', 'workLocations.id', 'employeeLocations.locationId')
    .select(['employeeId', 'locationId'])
    .where('companyId', '=', companyId)
    .where('archived', '=', 0)
    .execute();
  for (const { employeeId, locationId } of links) people.get(employeeId)?.locationIds.push(locationId);
  return { people, sites: await listLocations(db, companyId) };
}

/** Spells people as the export writes them. */
export function cellSpeller({ people, sites }: Staff): (person: Person) => FileCells {
  const siteNames = new Map(sites.map((site) => [site.id, site.name]));
  return (person) => ({
    employeeNo: person.employeeNo,
    fullName: person.fullName,
    email: person.email,
    department: person.department,
    position: person.position,
    joinDate: person.joinDate,
    manager: people.get(person.managerId ?? '')?.employeeNo ?? '',
    approver: person.isApprover ? 'Yes' : 'No',
    locations: person.locationIds
      .map((id) => siteNames.get(id))
      .sort()
      .join('; '),
    phone: person.phone ?? '',
  });
}
