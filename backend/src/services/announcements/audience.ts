import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Audience, AudienceChoices } from '@/domain/announcements/managed';
import type { Db, Schema } from '../../database/store';
import { invalid } from '../../errors';

export interface Member {
  department: string;
  locationIds: string[];
}

export function isAmong(audience: Audience | null, { department, locationIds }: Member): boolean {
  return (
    !audience ||
    audience.departments.includes(department) ||
    locationIds.some((id) => audience.locationIds.includes(id))
  );
}

/** Who sees an announcement that has gone out. Whatever reaches an employee has passed this. */
export function visibleTo(
  { withdrawn, audience }: { withdrawn: boolean; audience: Audience | null },
  person: Member,
): boolean {
  return !withdrawn && isAmong(audience, person);
}

/** `isAmong`, asked of all the active rows of `employees` at once. */
export function amongSql(db: Db, audience: Audience | null): Expression<SqlBool> {
  if (!audience) return sql`employees.status = 'active'`;
  // MariaDB refuses an empty list, and no id or department is empty.
  const located = db
    .selectFrom('employeeLocations')
    .select('employeeId')
    .where('locationId', 'in', ['', ...audience.locationIds]);
  const departments = sql.join(['', ...audience.departments]);
  return sql`(employees.status = 'active' and (employees.department in (${departments}) or employees.id in ${located}))`;
}

export function staffOf(db: Db, companyId: string): SelectQueryBuilder<Schema, 'employees', object> {
  return db.selectFrom('employees').where('employees.companyId', '=', companyId);
}

export async function countAudience(db: Db, companyId: string, audience: Audience | null): Promise<number> {
  const members = staffOf(db, companyId).where(amongSql(db, audience));
  return (await members.select(db.fn.countAll<number>().as('people')).executeTakeFirstOrThrow()).people;
}

export async function audienceChoices(db: Db, companyId: string): Promise<AudienceChoices> {
  const counted = staffOf(db, companyId).where(amongSql(db, null)).select(db.fn.countAll<number>().as('people'));
  const departments = await counted.select('department as name').groupBy('department').execute();
  const located = await counted
    .innerJoin('employeeLocations', 'employeeId', 'id')
    .select('locationId')
    .groupBy('locationId')
    .execute();
  const people = new Map(located.map((row) => [row.locationId, row.people]));
  const sites = await db
    .selectFrom('workLocations')
    .select(['id', 'name', 'archived'])
    .where('companyId', '=', companyId)
    .execute();
  const locations = sites.map((site) => ({ ...site, archived: !!site.archived, people: people.get(site.id) ?? 0 }));
  const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);
  return { locations: locations.sort(byName), departments: departments.sort(byName) };
}

export const parseAudience = (stored: string): Audience | null => JSON.parse(stored) as Audience | null;

/** An audience as it is stored, once its work locations are known to be the company's. */
export async function checkedAudience(db: Db, companyId: string, audience: Audience | null): Promise<string> {
  const ids = audience?.locationIds ?? [];
  const known = db.selectFrom('workLocations').select('id').where('companyId', '=', companyId).where('id', 'in', ids);
  if (ids.length > 0 && (await known.execute()).length < ids.length) {
    throw invalid({ audience: 'Choose work locations of this company.' });
  }
  return JSON.stringify(audience);
}
