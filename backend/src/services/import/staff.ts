import type { WorkLocation } from '@/domain/company/company';
import type { FileCells } from '@/domain/import/employeeFile';
import type { EmployeeDetails } from '@/domain/people/people';
import type { Db } from '../../database/store';
import { readInTurns } from '../common/turns';
import { listLocations } from '../company/companies';

/** `locationIds` leaves out archived sites: no file shows or changes those. */
export type Person = EmployeeDetails & { id: string; locationIds: string[]; patternId: string | null };

export interface Staff {
  /** By id, in the order of their names. */
  people: Map<string, Person>;
  sites: WorkLocation[];
  patterns: { id: string; name: string; archived: boolean }[];
}

export const byName = (a: { searchText: string }, b: { searchText: string }): number =>
  a.searchText < b.searchText ? -1 : Number(a.searchText > b.searchText);

/** The sites that these people are assigned to, archived ones included. */
export async function siteIdsOf(db: Db, people: { id: string }[]): Promise<Map<string, string[]>> {
  const siteIds = new Map(people.map(({ id }) => [id, [] as string[]]));
  if (people.length === 0) return siteIds;
  const links = await db
    .selectFrom('employeeLocations')
    .selectAll()
    .where('employeeId', 'in', [...siteIds.keys()])
    .execute();
  for (const { employeeId, locationId } of links) siteIds.get(employeeId)?.push(locationId);
  return siteIds;
}

export async function loadStaff(db: Db, companyId: string, _now: number): Promise<Staff> {
  const sites = await listLocations(db, companyId);
  const inUse = new Set(sites.filter((site) => !site.archived).map((site) => site.id));
  const rows = await readInTurns<{ searchText: string; person: Person }>(async (last, limit) => {
    const page = await db
      .selectFrom('employees')
      .select(['id', 'employeeNo', 'fullName', 'email', 'phone', 'department', 'position', 'searchText'])
      .select(['managerId', 'isApprover', 'isAdmin', 'offSite', 'joinDate', 'leavingDate', 'status'])
      .where('companyId', '=', companyId)
      .where('employeeNo', '>', last?.person.employeeNo ?? '')
      .orderBy('employeeNo')
      .limit(limit)
      .execute();
    const siteIds = await siteIdsOf(db, page);
    return page.map(({ searchText, ...row }) => ({
      searchText,
      person: {
        ...{ ...row, isApprover: !!row.isApprover, isAdmin: !!row.isAdmin, offSite: !!row.offSite },
        locationIds: siteIds.get(row.id)?.filter((id) => inUse.has(id)) ?? [],
        patternId: null,
      },
    }));
  });
  return { people: new Map(rows.sort(byName).map(({ person }) => [person.id, person])), sites, patterns: [] };
}

/** Spells people as the export writes them. */
export function cellSpeller({ people, sites, patterns }: Staff): (person: Person) => FileCells {
  const names = new Map([...sites, ...patterns].map(({ id, name }) => [id, name]));
  return (person) => ({
    employeeNo: person.employeeNo,
    fullName: person.fullName,
    email: person.email ?? '',
    department: person.department,
    position: person.position,
    joinDate: person.joinDate,
    manager: people.get(person.managerId ?? '')?.employeeNo ?? '',
    approver: person.isApprover ? 'Yes' : 'No',
    locations: person.locationIds
      .map((id) => names.get(id))
      .sort()
      .join('; '),
    phone: person.phone ?? '',
    workPattern: names.get(person.patternId ?? '') ?? '',
    status: person.status === 'active' ? 'Active' : 'Inactive',
    leavingDate: person.leavingDate ?? '',
  });
}
