import type { WorkLocation } from '@/domain/company/company';
import type { FileCells } from '@/domain/import/employeeFile';
import type { EmployeeDetails } from '@/domain/people/people';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { mapInTurns } from '../common/turns';
import { currentWorkplace, listLocations, type Workplace } from '../company/companies';
import { byName, readEveryone, siteIdsOf } from '../people/everyone';
import { patternOn } from '../schedule/assignments';

/** `locationIds` leaves out archived sites: no file shows or changes those. */
export type Person = EmployeeDetails & { id: string; locationIds: string[]; patternId: string | null };

export interface Staff {
  /** By id, in the order of their names. */
  people: Map<string, Person>;
  sites: WorkLocation[];
  workplace: Workplace;
}

const peopleWith = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'fullName', 'email', 'phone', 'department', 'position', 'searchText'])
    .select(['managerId', 'isApprover', 'isAdmin', 'offSite', 'joinDate', 'leavingDate', 'status'])
    .where('id', 'in', ids),
);

export async function loadStaff(db: Db, companyId: string, now: number): Promise<Staff> {
  const workplace = await currentWorkplace(db, companyId);
  const inUse = new Set(workplace.sites.map((site) => site.id));
  const rows = await readEveryone(db, companyId, async (ids) => {
    const [people, siteIds] = [await peopleWith(db, { ids }), await siteIdsOf(db, ids)];
    return people.map(({ searchText, ...row }) => ({
      searchText,
      person: {
        locationIds: siteIds.get(row.id)?.filter((id) => inUse.has(id)) ?? [],
        patternId: workplace.assignments.has(row.id) ? (patternOn(workplace, row.id, now)?.id ?? null) : null,
        // Not first: Node 20 would give each of these objects a shape of its own, which doubles their size.
        ...row,
        isApprover: !!row.isApprover,
        isAdmin: !!row.isAdmin,
        offSite: !!row.offSite,
      },
    }));
  });
  const people = new Map(await mapInTurns(rows.sort(byName), ({ person }) => [person.id, person] as const));
  return { people, sites: await listLocations(db, companyId), workplace };
}

/** Spells people as the export writes them. */
export function cellSpeller({ people, sites, workplace }: Staff): (person: Person) => FileCells {
  const names = new Map([...sites, ...workplace.patterns].map(({ id, name }) => [id, name]));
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
