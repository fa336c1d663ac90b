import type { DayRecord } from '@/domain/clock/attendance';
import { isBlank } from '@/domain/clock/day';
import { recordOf } from '@/domain/clock/facts';
import { summariseDay } from '@/domain/clock/summary';
import { datesFromTo, latestOf, shiftDate, type IsoDate } from '@/domain/common/time';
import { dateAt, expectsWork, scheduleFor } from '@/domain/schedule/schedule';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { giveWay } from '../../giveWay';
import { changeCompany, currentWorkplace, loadWorkplace, type Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import { finishJudging, inShortSteps, judgeAgain, queueJudging, scopeOf, type Judging } from './judgingAgain';
import { datesToKeep, keepSchedules, type ScheduleChange } from './keptSchedules';
import { Ledger, loadInto, STANDING_COLUMNS, standingOf } from './ledger';

/** Thrown to take back a change that was only tried. */
class Previewed extends Error {
  constructor(readonly changes: ScheduleChange[]) {
    super();
  }
}

/** What HR would see change: the figures of a day with a record, and whether an empty one is missed. */
function figuresOf(record: DayRecord, now: number): string {
  const { isWorkday } = record.schedule;
  if (isBlank(record)) return String(expectsWork(record.schedule));
  const { clockIn, clockOut, workedMinutes, lateness, leftEarly, flags } = summariseDay(record, now);
  return [isWorkday, clockIn, clockOut, workedMinutes, lateness, leftEarly, flags].join();
}

function changedDaysOf(ledger: Ledger, { before, judging }: ScheduleChange): number {
  const { employeeId, standing, calendar, now } = ledger;
  const [scope, stored, earlier] = [scopeOf(judging), new Map(ledger.facts), calendarOf(before, employeeId)];
  judgeAgain(ledger, scope);
  const yesterday = shiftDate(dateAt(calendar, now), -1);
  const first = latestOf(scope.fromDate, standing.joinDate, before.company.firstClockDate ?? scope.toDate);
  const last = [scope.toDate, standing.leavingDate ?? yesterday, yesterday].reduce((a, b) => (a < b ? a : b));
  const differs = (date: IsoDate): boolean =>
    figuresOf(recordOf(stored.get(date) ?? [], scheduleFor(earlier, date)), now) !==
    figuresOf(ledger.record(date), now);
  return [...new Set([...ledger.facts.keys(), ...datesFromTo(first, last)])].filter(
    (date) => !ledger.isClosed(date) && differs(date),
  ).length;
}

async function peopleReached(db: Db, { after, judging }: ScheduleChange): Promise<string[]> {
  if (judging.employeeIds) return judging.employeeIds;
  return (await db.selectFrom('employees').select('id').where('companyId', '=', after.company.id).execute()).map(
    ({ id }) => id,
  );
}

/** Tries the change on ledgers that are neither locked nor saved. */
async function countChangedDays({ store, now }: Context, change: ScheduleChange): Promise<number> {
  const { after, judging } = change;
  if (judging.mode === 'keep') return 0;
  const { fromDate, toDate } = scopeOf(judging);
  const ids = [...(await peopleReached(store.read, change))];
  let changed = 0;
  await inShortSteps(async (people) => {
    if (ids.length === 0) return false;
    const rows = await store.read
      .selectFrom('employees')
      .select(['id', ...STANDING_COLUMNS])
      .where('id', 'in', ids.splice(0, people))
      .execute();
    const ledgers = rows.map((row) => new Ledger(store.read, after, row.id, standingOf(row), now()));
    await loadInto(ledgers, fromDate, toDate);
    for (const ledger of ledgers) changed += changedDaysOf(ledger, change);
    return true;
  });
  return changed;
}

/** Keeping a schedule changes nothing yet, so it is done in short steps, and leaves the change itself little to do. */
async function keepSchedulesAhead({ store }: Context, change: ScheduleChange): Promise<void> {
  if (datesToKeep(change).length === 0) return;
  for (const ids of inBatches(await peopleReached(store.read, change), 128)) {
    await giveWay();
    await currentWorkplace(store.read, change.before.company.id);
    await store.write((tx) => keepSchedules(tx, change, ids));
  }
}

/**
 * Runs a change to patterns, assignments, holidays or the company's hours, and brings the recorded days in line with
 * it. The job answers which days it reaches. A preview takes the change back, and only counts.
 */
export async function changeSchedules(
  context: Context,
  companyId: string,
  { preview = false }: { preview?: boolean },
  job: (tx: Db, before: Workplace) => Promise<Judging[]>,
): Promise<{ changedDays: number }> {
  /** Gives null once the change is made. One that `holdsBack` is undone, and given. */
  const attempt = (holdsBack: (changes: ScheduleChange[]) => boolean): Promise<ScheduleChange[] | null> =>
    changeCompany(context, companyId, async (tx) => {
      const before = await loadWorkplace(tx, companyId);
      const judgings = await job(tx, before);
      const after = judgings.length > 0 ? await loadWorkplace(tx, companyId) : before;
      const made = judgings.map((judging) => ({ before, after, judging }));
      if (holdsBack(made)) throw new Previewed(made);
      for (const change of made) await noteScheduleChange(tx, change);
      return null;
    }).catch((error: unknown) => (error instanceof Previewed ? error.changes : Promise.reject(error)));

  // One that reaches any day is only tried at first, so that the long work is done outside its transaction.
  const changes = await attempt((made) => preview || made.length > 0);
  let changedDays = 0;
  for (const change of changes ?? []) changedDays += await countChangedDays(context, change);
  if (preview || !changes) return { changedDays };
  for (const change of changes) await keepSchedulesAhead(context, change);
  await attempt(() => false);
  await finishJudging(context);
  return { changedDays };
}

/** The part of `changeSchedules` that runs in the change's transaction. Call `finishJudging` after it. */
export async function noteScheduleChange(tx: Db, change: ScheduleChange): Promise<void> {
  for (const ids of inBatches(await peopleReached(tx, change), 512)) await keepSchedules(tx, change, ids);
  await queueJudging(tx, change.before.company.id, change.judging);
}
