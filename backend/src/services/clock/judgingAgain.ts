// A change to calendars or to people can reach many days. It is noted for each person in its own transaction, and
// carried out a few people at a time, so that clocking goes on meanwhile and a kill loses none of it.
import { sql } from 'kysely';
import { newHoliday, newPlaces, newVerdicts } from '@/domain/clock/judgingAgain';
import { shiftDate, type IsoDate } from '@/domain/common/time';
import { firstOpenFrom } from '@/domain/company/company';
import { EARLIEST_DATE } from '@/domain/schedule/periods';
import { scheduleFor } from '@/domain/schedule/schedule';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { JudgingRow } from '../../database/tables/attendance';
import { inBatches, newId } from '../../database/values';
import { giveWay } from '../../giveWay';
import { currentWorkplace } from '../company/companies';
import { chargeLeaveAgain } from '../requests/leaveCharges';
import { loadInto, openLedgers, saveLedgers, type Ledger } from './ledger';

export const LATEST_DATE = '9999-12-31';
/** How long one step may hold SQLite's writer. */
const STEP_MS = 20;
const MAX_PEOPLE_PER_STEP = 256;

export interface Judging {
  /** People of the company; everyone, if left out. */
  employeeIds?: string[];
  from?: IsoDate;
  to?: IsoDate;
  /**
   * What becomes of days with an event. They `keep` their schedule; or they are `judge`d again where they are; or
   * their events are also `place`d again, on the days that now hold them. Closed days never change.
   */
  mode: JudgingRow['mode'];
  /** For the timeline of leave whose charge changes, such as "12 January became a holiday". */
  reason: string;
}

type Scope = Pick<JudgingRow, 'fromDate' | 'toDate' | 'mode'>;

export const scopeOf = ({ from = EARLIEST_DATE, to = LATEST_DATE, mode }: Judging): Scope => ({
  // An early start moves the end of the day before, and with it that day's last events.
  fromDate: mode === 'place' ? shiftDate(from, -1) : from,
  toDate: mode === 'place' ? LATEST_DATE : to,
  mode,
});

/** Adds to a ledger, which has these dates loaded, the facts that bring them up to date. */
export function judgeAgain(ledger: Ledger, { fromDate, toDate, mode }: Scope): void {
  if (mode === 'keep') return;
  const { calendar, workplace } = ledger;
  const from = firstOpenFrom(fromDate, workplace.company);
  const dates = (): IsoDate[] => [...ledger.facts.keys()].filter((date) => date >= from && date <= toDate).sort();
  for (const day of dates().map((date) => ledger.record(date))) {
    const released = mode === 'place' && day.date > fromDate && day.schedule !== scheduleFor(calendar, day.date);
    for (const fact of released ? [{ type: 'schedule', schedule: null } as const] : newHoliday(day, calendar))
      ledger.add(day.date, fact);
  }
  if (mode === 'place') {
    for (const [date, fact] of newPlaces(
      dates().map((day) => ledger.record(day)),
      calendar,
      from,
    ))
      ledger.add(date, fact);
  }
  for (const date of dates()) {
    for (const fact of newVerdicts(ledger.record(date), ledger.standing)) ledger.add(date, fact);
    ledger.outdated.add(date);
  }
}

/** Call inside the transaction of the change, and `finishJudging` after it. */
export async function queueJudging(tx: Db, companyId: string, judging: Judging): Promise<void> {
  const { fromDate, toDate, mode } = scopeOf(judging);
  const values = [newId(), fromDate, toDate, mode, judging.reason.slice(0, 250)].map((value, i) =>
    sql`${value}`.as(`value${i}`),
  );
  // Where days keep their schedules, only approved leave can change.
  const approved = tx
    .selectFrom('requests')
    .select('employeeId')
    .where((eb) => eb.and({ status: 'approved', companyId }));
  const staff = tx
    .selectFrom('employees')
    .select(['id', 'companyId', ...values])
    .$if(mode === 'keep', (query) => query.where('id', 'in', approved));
  const groups = judging.employeeIds
    ? [...inBatches(judging.employeeIds)].map((ids) => staff.where('id', 'in', ids))
    : [staff.where('companyId', '=', companyId)];
  for (const people of groups) {
    await tx
      .insertInto('pendingJudgings')
      .columns(['employeeId', 'companyId', 'changeId', 'fromDate', 'toDate', 'mode', 'reason'])
      .expression(people)
      .execute();
  }
}

async function takeStep(tx: Db, change: JudgingRow, ids: string[], now: number): Promise<void> {
  const ledgers = await openLedgers(tx, ids, now);
  await chargeLeaveAgain(ledgers, { from: change.fromDate, to: change.toDate, reason: change.reason });
  if (change.mode !== 'keep') await loadInto(ledgers, change.fromDate, change.toDate);
  for (const ledger of ledgers) judgeAgain(ledger, change);
  await saveLedgers(ledgers);
  await tx
    .deleteFrom('pendingJudgings')
    .where('changeId', '=', change.changeId)
    .where('employeeId', 'in', ids)
    .execute();
}

/** Runs a step, given the number of people to take, until it answers false. Steps grow while they stay short. */
export async function inShortSteps(step: (people: number) => Promise<boolean>): Promise<void> {
  for (let people = 4, more = true; more;) {
    await giveWay();
    const started = process.cpuUsage();
    more = await step(people);
    const isShort = process.cpuUsage(started).user < STEP_MS * 1000;
    people = isShort ? Math.min(2 * people, MAX_PEOPLE_PER_STEP) : Math.max(4, people / 2);
  }
}

/** Carries out all that is queued. Doing a step twice changes nothing, so any number of callers may run at once. */
export function finishJudging({ store, now, stopping }: Context): Promise<void> {
  return inShortSteps(async (people) => {
    if (stopping.aborted) return false;
    const rows = await store.read
      .selectFrom('pendingJudgings')
      .selectAll()
      .orderBy('changeId')
      .orderBy('employeeId')
      .limit(people)
      .execute();
    const [change] = rows;
    if (!change) return false;
    const ids = rows.filter(({ changeId }) => changeId === change.changeId).map(({ employeeId }) => employeeId);
    await currentWorkplace(store.read, change.companyId);
    await store.write((tx) => takeStep(tx, change, ids, now()));
    return true;
  });
}
