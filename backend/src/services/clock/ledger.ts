import type { AttendanceDay, DayRecord } from '@/domain/clock/attendance';
import { isBlank } from '@/domain/clock/day';
import { recordOf, type DayFact } from '@/domain/clock/facts';
import type { Standing } from '@/domain/clock/judging';
import { summariseDay } from '@/domain/clock/summary';
import { MAX_DECISIONS_PER_DAY } from '@/domain/common/limits';
import type { IsoDate } from '@/domain/common/time';
import { isClosed } from '@/domain/company/company';
import { scheduleFor, type Calendar } from '@/domain/schedule/schedule';
import { insertFacts, loadFacts, type FactsByDate } from '../../database/factRows';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import type { FactKey, SummaryRow } from '../../database/tables/attendance';
import { together } from '../../database/together';
import { found, Refusal } from '../../errors';
import { requireOpen, workplaceWithin, type Workplace } from '../company/companies';
import { EMPLOYMENT_COLUMNS, employmentOf } from '../people/columns';
import { calendarOf } from '../schedule/calendars';
import { dropSummary, saveSummaries, summaryRow } from './summaries';

const DECISIONS: Partial<Record<DayFact['type'], string>> = {
  correction: 'corrections',
  review: 'reviews',
  fix: 'proposed and decided fixes',
};

/** What a closed day still takes, since none of it changes its figures. */
function leavesFiguresAlone(fact: DayFact): boolean {
  if (fact.type === 'event') return fact.event.flags.includes('after_close');
  if (fact.type === 'schedule') return fact.schedule !== null;
  if (fact.type === 'fix') return fact.fix.status === 'rejected' || fact.fix.status === 'cancelled';
  if (fact.type !== 'review') return false;
  const { covers, excuses = [], withdraws = [] } = fact.review;
  return covers.length > 0 && [...covers, ...excuses, ...withdraws].every((key) => key.startsWith('after_close:'));
}

/** One person's days, locked for changing. Every write to a day passes through `add`. */
export class Ledger {
  readonly calendar: Calendar;
  readonly facts: FactsByDate = new Map();
  readonly unsaved: (FactKey & { fact: DayFact })[] = [];
  /** The days whose summary has to be saved again. */
  readonly outdated = new Set<IsoDate>();
  readonly loaded: [from: IsoDate, to: IsoDate][] = [];

  constructor(
    readonly tx: Db,
    readonly workplace: Workplace,
    readonly employeeId: string,
    readonly standing: Standing,
    readonly now: number,
  ) {
    this.calendar = calendarOf(workplace, employeeId);
  }

  isClosed(date: IsoDate): boolean {
    return isClosed(date, this.workplace.company);
  }

  /** Throws the 409 of a closed day. */
  requireOpen(date: IsoDate): void {
    requireOpen(this.workplace.company, date);
  }

  /** A day among the loaded dates, even with nothing on record. */
  record(date: IsoDate): DayRecord {
    return recordOf(this.factsOn(date), scheduleFor(this.calendar, date));
  }

  /** The days that have anything on record, oldest first. */
  async days(from: IsoDate, to: IsoDate): Promise<AttendanceDay[]> {
    if (!this.hasLoaded(from, to)) await loadInto([this], from, to);
    const dates = [...this.facts.keys()].filter((date) => date >= from && date <= to).sort();
    return dates.map((date) => summariseDay(this.record(date), this.now)).filter((day) => !isBlank(day));
  }

  async day(date: IsoDate): Promise<AttendanceDay> {
    return (await this.days(date, date))[0] ?? summariseDay(this.record(date), this.now);
  }

  /** Adds a fact to a day among the loaded dates. `saveLedgers` stores it. */
  add(date: IsoDate, fact: DayFact): void {
    if (!leavesFiguresAlone(fact)) this.requireOpen(date);
    const facts = this.factsOn(date);
    const what = DECISIONS[fact.type];
    if (what && facts.filter(({ type }) => type === fact.type).length >= MAX_DECISIONS_PER_DAY) {
      throw new Refusal('day_full', `A day holds at most ${MAX_DECISIONS_PER_DAY} ${what}.`);
    }
    this.unsaved.push({ employeeId: this.employeeId, date, position: facts.length, fact });
    this.facts.set(date, [...facts, fact]);
    this.outdated.add(date);
  }

  /** Stores facts on a day, and gives the day as it then stands. */
  async append(date: IsoDate, ...facts: DayFact[]): Promise<AttendanceDay> {
    if (!this.hasLoaded(date, date)) await loadInto([this], date, date);
    for (const fact of facts) this.add(date, fact);
    await saveLedgers([this]);
    return this.day(date);
  }

  hasLoaded(from: IsoDate, to: IsoDate): boolean {
    return this.loaded.some(([first, last]) => first <= from && to <= last);
  }

  private factsOn(date: IsoDate): DayFact[] {
    if (!this.hasLoaded(date, date)) throw new Error('This day has not been loaded.');
    return this.facts.get(date) ?? [];
  }
}

export const STANDING_COLUMNS = [...EMPLOYMENT_COLUMNS, 'offSite'] as const;

export function standingOf(row: Pick<EmployeeRow, (typeof STANDING_COLUMNS)[number]>): Standing {
  return { ...employmentOf(row), offSite: !!row.offSite };
}

const lockPeople = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .selectFrom('employees')
    .select(['id', 'companyId', ...STANDING_COLUMNS])
    // A subquery locks nothing, so people of one company do not wait for each other.
    .select((eb) =>
      eb.selectFrom('companies').select('revision').whereRef('companies.id', '=', 'companyId').as('revision'),
    )
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate(),
);

/** Whatever changes a person's days, requests or balances takes this lock first. */
export async function lockEmployee(tx: Db, id: string): Promise<void> {
  await lockPeople(tx, { ids: [id] });
}

/** Locks these people. Their calendars, and what is closed, are as they stand once the lock is held. */
export async function openLedgers(tx: Db, ids: string[], now: number): Promise<Ledger[]> {
  const ledgers: Ledger[] = [];
  const workplaces = new Map<string, Workplace>();
  for (const { id, companyId, revision, ...row } of await lockPeople(tx, { ids })) {
    const workplace = workplaces.get(companyId) ?? (await workplaceWithin(tx, companyId, Number(revision)));
    workplaces.set(companyId, workplace);
    ledgers.push(new Ledger(tx, workplace, id, standingOf(row), now));
  }
  return ledgers;
}

/** Open one ledger for a person in a transaction: two would not see each other's additions. */
export async function openDays(tx: Db, employeeId: string, now: number): Promise<Ledger> {
  return found((await openLedgers(tx, [employeeId], now))[0], 'Employee');
}

export async function loadInto(ledgers: Ledger[], from: IsoDate, to: IsoDate): Promise<void> {
  if (!ledgers[0]) return;
  const stored = await loadFacts(ledgers[0].tx, { employeeIds: ledgers.map(({ employeeId }) => employeeId), from, to });
  for (const ledger of ledgers) {
    for (const [date, facts] of stored.get(ledger.employeeId) ?? [])
      if (!ledger.facts.has(date)) ledger.facts.set(date, facts);
    ledger.loaded.push([from, to]);
  }
}

async function noteFirstClockDate({ tx, workplace: { company }, unsaved }: Ledger): Promise<void> {
  for (const { date, fact } of unsaved) {
    if (!('event' in fact) || (company.firstClockDate && company.firstClockDate <= date) || isClosed(date, company))
      continue;
    await tx
      .updateTable('companies')
      .set((eb) => ({ firstClockDate: date, revision: eb('revision', '+', 1) }))
      .where('id', '=', company.id)
      .where((eb) => eb.or([eb('firstClockDate', 'is', null), eb('firstClockDate', '>', date)]))
      .execute();
  }
}

/** Stores what was added to ledgers of one transaction, with the summaries of those days. */
export async function saveLedgers(ledgers: Ledger[]): Promise<void> {
  if (!ledgers[0]) return;
  const { tx } = ledgers[0];
  const summaries: SummaryRow[] = [];
  for (const ledger of ledgers) {
    await noteFirstClockDate(ledger);
    for (const date of ledger.outdated) {
      const row = summaryRow(ledger.employeeId, ledger.record(date), ledger.facts.get(date) ?? []);
      if (row) summaries.push(row);
      else await dropSummary(tx, ledger.employeeId, date);
    }
    ledger.outdated.clear();
  }
  const facts = ledgers.flatMap(({ unsaved }) => unsaved.splice(0));
  await together(
    tx,
    () => insertFacts(tx, facts),
    () => saveSummaries(tx, summaries),
  );
}
