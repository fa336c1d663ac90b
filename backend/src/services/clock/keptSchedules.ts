// A day with an event keeps the schedule that it had when its pattern or the company's hours are edited.
import { datesFromTo, shiftDate, type IsoDate } from '@/domain/common/time';
import { scheduleFor, type Schedule } from '@/domain/schedule/schedule';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import type { Judging } from './judgingAgain';
import { loadInto, openLedgers, saveLedgers } from './ledger';

export interface ScheduleChange {
  before: Workplace;
  after: Workplace;
  judging: Judging;
}

/** Another start moves the end of the day before, and somewhere it may already be the day after. */
export function datesToKeep({ before, judging: { mode, from } }: ScheduleChange): IsoDate[] {
  if (!from) return [];
  if (mode === 'keep') return datesFromTo(shiftDate(from, -1), shiftDate(from, 2));
  const { closedThrough } = before.company;
  return closedThrough && shiftDate(from, -1) <= closedThrough ? [closedThrough] : [];
}

const clockedAndUnkept = prepared<{ ids: string[]; date: IsoDate }>()((db, { ids, date }) => {
  const released = JSON.stringify({ type: 'schedule', schedule: null });
  return db
    .selectFrom('daySummaries as day')
    .select('employeeId')
    .where('employeeId', 'in', ids)
    .where('date', '=', date)
    .where((eb) => eb('clockIn', 'is not', null).or('clockOut', 'is not', null))
    .where((eb) => {
      const latest = eb
        .selectFrom('dayFacts')
        .select('fact')
        .whereRef('dayFacts.employeeId', '=', 'day.employeeId')
        .whereRef('dayFacts.date', '=', 'day.date')
        .where('fact', 'like', '{"type":"schedule"%')
        .orderBy('position', 'desc')
        .limit(1);
      return eb(eb.fn.coalesce(latest, eb.val(released)), '=', released);
    });
});

export async function keepSchedules(tx: Db, change: ScheduleChange, employeeIds: string[]): Promise<void> {
  for (const date of datesToKeep(change)) {
    const under = (workplace: Workplace, id: string): Schedule => scheduleFor(calendarOf(workplace, id), date);
    const ids = employeeIds.filter((id) => {
      const [was, is] = [under(change.before, id), under(change.after, id)];
      return (Object.keys(was) as (keyof Schedule)[]).some((name) => was[name] !== is[name]);
    });
    const clocked = (await clockedAndUnkept(tx, { ids, date })).map(({ employeeId }) => employeeId);
    const ledgers = await openLedgers(tx, clocked, Infinity);
    await loadInto(ledgers, date, date);
    for (const ledger of ledgers)
      ledger.add(date, { type: 'schedule', schedule: under(change.before, ledger.employeeId) });
    await saveLedgers(ledgers);
  }
}
