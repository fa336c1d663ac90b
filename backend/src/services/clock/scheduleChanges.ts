import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DayRecord } from '@/domain/clock/attendance';
import { isBlank } from '@/domain/clock/day';
import { recordOf } from '@/domain/clock/facts';
import { summariseDay } from '@/domain/clock/summary';
import { datesFromTo, latestOf, shiftDate, type IsoDate } from '@/domain/common/time';
import { dateAt, scheduleFor, type Schedule } from '@/domain/schedule/schedule';
import type { Context } from '../../context';
import { insertFacts } from '../../database/factRows';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { changeCompany, loadWorkplace, type Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import { finishJudging, inShortSteps, judgeAgain, queueJudging, scopeOf, type Judging } from './judgingAgain';
import { Ledger, loadInto, STANDING_COLUMNS, standingOf } from './ledger';

interface Change {
  before: Workplace;
  after: Workplace;
  judging: Judging;
}

/** Thrown to take back a change that was only tried. */
class Previewed extends Error {
  constructor(readonly changes: Change[]) {
    super();
  }
}

/** Lets the days with an event on these dates keep the schedule that they had, where the change would give another. */
async function keepSchedules(tx: Db, { before, after, judging }: Change, dates: IsoDate[]): Promise<void> {
  for (const date of dates) {
    const everyone = tx
      .selectFrom('employees')
      .innerJoin('daySummaries', 'employeeId', 'id')
      .select(['employeeId', 'factCount'])
      .select((eb) =>
        eb
          .selectFrom('dayFacts as own')
          .select('fact')
          .whereRef('own.employeeId', '=', 'id')
          .where('own.date', '=', date)
          .where('fact', 'like', '{"type":"schedule"%')
          .orderBy('position', 'desc')
          .limit(1)
          .as('lastKept'),
      )
      .where('companyId', '=', before.company.id)
      .where('date', '=', date)
      .where((eb) => eb.or([eb('clockIn', 'is not', null), eb('clockOut', 'is not', null)]))
      .forUpdate();
    const groups = judging.employeeIds
      ? [...inBatches(judging.employeeIds)].map((ids) => everyone.where('id', 'in', ids))
      : [everyone];
    const clocked = [];
    for (const group of groups) clocked.push(await group.execute());
    const kept = clocked.flat().flatMap(({ employeeId, factCount: position, lastKept }) => {
      if (lastKept && (JSON.parse(lastKept) as { schedule: Schedule | null }).schedule) return [];
      const [schedule, next] = [before, after].map((workplace) =>
        scheduleFor(calendarOf(workplace, employeeId), date),
      ) as [Schedule, Schedule];
      const same = (Object.keys(schedule) as (keyof Schedule)[]).every((name) => schedule[name] === next[name]);
      return same ? [] : { employeeId, date, position, fact: { type: 'schedule', schedule } as const };
    });
    await insertFacts(tx, kept);
    for (const batch of inBatches(kept.map(({ employeeId }) => employeeId))) {
      await tx
        .updateTable('daySummaries')
        .set((eb) => ({ factCount: eb('factCount', '+', 1), plain: 0 }))
        .where('date', '=', date)
        .where('employeeId', 'in', batch)
        .execute();
    }
  }
}

/** What HR would see change: the figures of a day with a record, and whether an empty one is missed. */
function figuresOf(record: DayRecord, now: number): string {
  const { isWorkday, daysVary } = record.schedule;
  if (isBlank(record)) return String(isWorkday && !daysVary);
  const { clockIn, clockOut, workedMinutes, lateness, leftEarly, flags } = summariseDay(record, now);
  return [isWorkday, clockIn, clockOut, workedMinutes, lateness, leftEarly, flags].join();
}

function changedDaysOf(ledger: Ledger, { before, judging }: Change): number {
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

/** Tries the change on ledgers that are neither locked nor saved. */
async function countChangedDays({ store, now }: Context, change: Change): Promise<number> {
  const { after, judging } = change;
  if (judging.mode === 'keep') return 0;
  const { fromDate, toDate } = scopeOf(judging);
  const staff = store.read.selectFrom('employees').where('companyId', '=', after.company.id);
  const ids = [...(judging.employeeIds ?? (await staff.select('id').execute()).map(({ id }) => id))];
  let changed = 0;
  await inShortSteps(async (people) => {
    if (ids.length === 0) return false;
    const rows = await staff
      .select(['id', ...STANDING_COLUMNS])
      .where('id', 'in', ids.splice(0, people))
      .execute();
    const ledgers = rows.map((row) => new Ledger(store.read, after, row.id, standingOf(row), now()));
    await loadInto(ledgers, fromDate, toDate);
    for (const ledger of ledgers) changed += changedDaysOf(ledger, change);
    return nextTurn(true);
  });
  return changed;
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
  const changes = await changeCompany(context, companyId, async (tx) => {
    const before = await loadWorkplace(tx, companyId);
    const judgings = await job(tx, before);
    const after = await loadWorkplace(tx, companyId);
    const made = judgings.map((judging) => ({ before, after, judging }));
    if (preview) throw new Previewed(made);
    for (const change of made) await noteScheduleChange(tx, change);
    return made;
  }).catch((error: unknown) => (error instanceof Previewed ? error.changes : Promise.reject(error)));
  let changedDays = 0;
  for (const change of changes) changedDays += await countChangedDays(context, change);
  if (!preview) await finishJudging(context);
  return { changedDays };
}

/** The part of `changeSchedules` that runs in the change's transaction. Call `finishJudging` after it. */
export async function noteScheduleChange(tx: Db, change: Change): Promise<void> {
  const { id, closedThrough } = change.before.company;
  const { mode, from } = change.judging;
  // Another start moves the end of the day before, and somewhere it may already be the day after.
  const recent = mode === 'keep' && from ? datesFromTo(shiftDate(from, -1), shiftDate(from, 2)) : [];
  const lastClosed = closedThrough && from && shiftDate(from, -1) <= closedThrough ? [closedThrough] : [];
  await keepSchedules(tx, change, [...new Set([...recent, ...lastClosed])]);
  await queueJudging(tx, id, change.judging);
}
