import { LRUCache } from 'lru-cache';
import type { Calendar, Company, Holiday, WorkLocation } from '@/domain/company';
import type { Context } from '../context';
import type { Db } from '../database/store';
import type { CompanyRow, HolidayRow, WorkLocationRow } from '../database/tables/accounts';
import { bit } from '../database/values';

/** A company with its holidays and sites, leaving out the archived ones. */
export interface Workplace extends Calendar {
  sites: WorkLocation[];
}

function toCompany({ revision, ...row }: CompanyRow): Company {
  return { ...row, workdays: [...row.workdays].map(Number), flagBrowser: !!row.flagBrowser };
}

export function companyColumns(company: Company): Omit<CompanyRow, 'revision'> {
  return {
    ...company,
    workdays: [...new Set(company.workdays)].sort().join(''),
    flagBrowser: bit(company.flagBrowser),
  };
}

export async function listLocations(db: Db, companyId: string): Promise<WorkLocation[]> {
  const rows: WorkLocationRow[] = await db
    .selectFrom('workLocations')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, archived: !!row.archived }));
}

export async function listHolidays(db: Db, companyId: string): Promise<Holiday[]> {
  const rows: HolidayRow[] = await db
    .selectFrom('holidays')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('date')
    .execute();
  return rows.map(({ id, date, name, archived }) => ({ id, date, name, archived: !!archived }));
}

async function loadCompany(db: Db, id: string): Promise<Company> {
  return toCompany(await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export async function loadWorkplace(db: Db, companyId: string): Promise<Workplace> {
  return {
    company: await loadCompany(db, companyId),
    holidays: (await listHolidays(db, companyId)).filter((holiday) => !holiday.archived),
    sites: (await listLocations(db, companyId)).filter((site) => !site.archived),
  };
}

const workplaces = new LRUCache<string, { revision: number; workplace: Workplace }>({ max: 1000 });

/** Every request needs this and it rarely changes, so a process keeps it until the company's revision moves. */
export async function workplaceOf(db: Db, companyId: string, revision: number): Promise<Workplace> {
  const kept = workplaces.get(companyId);
  if (kept?.revision === revision) return kept.workplace;
  const workplace = await loadWorkplace(db, companyId);
  workplaces.set(companyId, { revision, workplace });
  return workplace;
}

/** Runs a change to a company's settings, sites, holidays or staff. Such changes take turns, so their checks hold. */
export function changeCompany<Result>(
  { store }: Context,
  companyId: string,
  job: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return store.write(async (tx) => {
    await tx
      .updateTable('companies')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', '=', companyId)
      .execute();
    return job(tx);
  });
}

export function updateCompany(context: Context, id: string, changes: Partial<Omit<Company, 'id'>>): Promise<Company> {
  return changeCompany(context, id, async (tx) => {
    const columns = companyColumns({ ...(await loadCompany(tx, id)), ...changes });
    await tx.updateTable('companies').set(columns).where('id', '=', id).execute();
    return loadCompany(tx, id);
  });
}
