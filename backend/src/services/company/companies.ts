import { LRUCache } from 'lru-cache';
import type { Calendar, Company, Holiday, PastHours, WorkLocation } from '@/domain/company/company';
import { localDate, shiftDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { WorkLocationRow } from '../../database/tables/accounts';
import type { CompanyRow, HolidayRow } from '../../database/tables/company';
import { bit } from '../../database/values';

/** A company with its holidays and sites, leaving out the archived ones. */
export interface Workplace extends Calendar {
  sites: WorkLocation[];
}

const HOURS = ['workdays', 'workStart', 'graceMinutes'] as const;

const toWeekdays = (digits: string): number[] => [...digits].map(Number);

function toCompany({ revision, ...row }: CompanyRow): Company {
  return { ...row, workdays: toWeekdays(row.workdays), flagBrowser: !!row.flagBrowser };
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

async function loadPastHours(db: Db, companyId: string): Promise<PastHours[]> {
  const rows = await db
    .selectFrom('pastHours')
    .select(['lastDate', ...HOURS])
    .where('companyId', '=', companyId)
    .orderBy('lastDate')
    .execute();
  return rows.map((row) => ({ ...row, workdays: toWeekdays(row.workdays) }));
}

export async function loadWorkplace(db: Db, companyId: string): Promise<Workplace> {
  return {
    company: await loadCompany(db, companyId),
    holidays: (await listHolidays(db, companyId)).filter((holiday) => !holiday.archived),
    pastHours: await loadPastHours(db, companyId),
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

/** Keeps the hours that held until yesterday. On a later change of the same day, they are kept already. */
async function keepPastHours(tx: Db, company: Omit<CompanyRow, 'revision'>, now: number): Promise<void> {
  const { id: companyId, workdays, workStart, graceMinutes } = company;
  const lastDate = shiftDate(localDate(now, company.timezone), -1);
  if ((await loadPastHours(tx, companyId)).some((kept) => kept.lastDate >= lastDate)) return;
  await tx.insertInto('pastHours').values({ companyId, lastDate, workdays, workStart, graceMinutes }).execute();
}

export function updateCompany(context: Context, id: string, changes: Partial<Omit<Company, 'id'>>): Promise<Company> {
  return changeCompany(context, id, async (tx) => {
    const company = await loadCompany(tx, id);
    const [before, columns] = [companyColumns(company), companyColumns({ ...company, ...changes })];
    if (HOURS.some((name) => before[name] !== columns[name])) await keepPastHours(tx, before, context.now());
    await tx.updateTable('companies').set(columns).where('id', '=', id).execute();
    return loadCompany(tx, id);
  });
}
