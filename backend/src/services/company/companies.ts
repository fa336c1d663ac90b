import { LRUCache } from 'lru-cache';
import { formatDate } from '@/domain/common/format';
import type { IsoDate } from '@/domain/common/time';
import type { HolidayRecord } from '@/domain/schedule/holidays';
import type { Assignment, WorkingRules } from '@/domain/schedule/periods';
import {
  DEFAULT_MAX_CLAIM_AMOUNT,
  isClosed,
  type Company,
  type Holiday,
  type PastHours,
  type WorkLocation,
} from '@/domain/company/company';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { WorkLocationRow } from '../../database/tables/accounts';
import type { CompanyRow, HolidayRow } from '../../database/tables/company';
import { bit } from '../../database/values';
import { Refusal } from '../../errors';
import { loadAssignments, loadPatterns } from '../schedule/calendars';

/** A company's settings, with the holidays and sites that count. It is nobody's calendar: see `calendarOf`. */
export interface Workplace extends WorkingRules {
  holidays: Holiday[];
  sites: WorkLocation[];
  /** By person. Those who have always had the company's hours are left out. */
  assignments: Map<string, Assignment[]>;
  formerZones: string[];
}

export const HOURS = ['timezone', 'workdays', 'workStart', 'graceMinutes'] as const;

const toWeekdays = (digits: string): number[] => [...digits].map(Number);

function toCompany({ revision, formerZones, ...row }: CompanyRow): Company {
  return {
    ...row,
    maxClaimAmount: row.maxClaimAmount ?? DEFAULT_MAX_CLAIM_AMOUNT,
    workdays: toWeekdays(row.workdays),
    flagBrowser: !!row.flagBrowser,
  };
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

export async function listHolidays(db: Db, companyId: string): Promise<HolidayRecord[]> {
  const rows: HolidayRow[] = await db
    .selectFrom('holidays')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('date')
    .execute();
  return rows.map(({ id, date, name, patternIds, archived, kept }) => ({
    id,
    date,
    name,
    patternIds: JSON.parse(patternIds ?? '[]') as Holiday['patternIds'],
    archived: !!archived,
    counts: !archived || !!kept,
  }));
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

/** With `employeeIds` it is quicker, and right only about those people's calendars. */
export async function loadWorkplace(db: Db, companyId: string, employeeIds?: string[]): Promise<Workplace> {
  const row = await db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
  return {
    company: toCompany(row),
    formerZones: JSON.parse(row.formerZones ?? '[]') as string[],
    patterns: await loadPatterns(db, companyId),
    assignments: await loadAssignments(db, companyId, employeeIds),
    holidays: (await listHolidays(db, companyId)).filter(({ counts }) => counts),
    pastHours: await loadPastHours(db, companyId),
    sites: (await listLocations(db, companyId)).filter((site) => !site.archived),
  };
}

const workplaces = new LRUCache<string, { revision: number; workplace: Promise<Workplace>; loaded?: Workplace }>({
  max: 1000,
});

/** Every request needs this and it rarely changes, so a process keeps it until the company's revision moves. */
export function workplaceOf(db: Db, companyId: string, revision: number): Promise<Workplace> {
  const kept = workplaces.get(companyId);
  if (kept?.revision === revision) return kept.workplace;
  const loading = { revision, workplace: loadWorkplace(db, companyId) };
  workplaces.set(companyId, loading);
  loading.workplace.then(
    (loaded) => Object.assign(loading, { loaded }),
    () => workplaces.delete(companyId),
  );
  return loading.workplace;
}

/** The same for work that no request has prepared. It spares each of its transactions the loading. */
export async function currentWorkplace(db: Db, companyId: string): Promise<Workplace> {
  const { revision } = await db
    .selectFrom('companies')
    .select('revision')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return workplaceOf(db, companyId, revision);
}

/** The same inside a transaction, which may wait for no other and whose changes must not be kept before they commit. */
export async function workplaceWithin(tx: Db, companyId: string, revision: number): Promise<Workplace> {
  const kept = workplaces.get(companyId);
  return (kept?.revision === revision && kept.loaded) || loadWorkplace(tx, companyId);
}

/** Throws the 409 of a closed day. */
export function requireOpen(company: Company, date: IsoDate): void {
  const { closedThrough } = company;
  if (!closedThrough || !isClosed(date, company)) return;
  const through = `${formatDate(closedThrough, 'full')} (${closedThrough})`;
  throw new Refusal('period_closed', `Pay is closed through ${through}. HR has to reopen it before this can change.`);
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
