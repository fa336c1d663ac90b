import { emptyDay } from '@/domain/clock/day';
import { DAYS_BEFORE, daysAround, type TapDays } from '@/domain/clock/order';
import { shiftDate } from '@/domain/common/time';
import { dateAt } from '@/domain/schedule/schedule';
import type { PeopleSpan } from '../../database/factRows';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { together } from '../../database/together';
import { loadInto, type Ledger } from './ledger';

const withUnsettledDays = prepared<PeopleSpan & { at: number }>()((db, { employeeIds, from, to, at }) =>
  db
    .selectFrom('daySummaries')
    .select('employeeId')
    .where('employeeId', 'in', employeeIds)
    .where((eb) => eb.between('date', from, to))
    .where((eb) => eb('plain', '=', 0).or('open', '=', 1).or('dayEnds', '>', at).or('clockOut', '>', at)),
);

/** Loads the days that bear on these taps. An earlier one does not, if it was an In and an Out and is over. */
export async function loadTapDays(tx: Db, taps: { ledger: Ledger; at: number }[]): Promise<void> {
  const dates = taps.map(({ ledger, at }) => dateAt(ledger.calendar, at));
  for (const date of new Set(dates)) {
    const group = taps.filter((_, i) => dates[i] === date);
    const ledgers = group.map(({ ledger }) => ledger);
    const from = shiftDate(date, -DAYS_BEFORE);
    const employeeIds = ledgers.map(({ employeeId }) => employeeId);
    const earlier = { employeeIds, from, to: shiftDate(date, -1), at: Math.min(...group.map(({ at }) => at)) };
    const [rows] = await together(
      tx,
      () => withUnsettledDays(tx, earlier),
      () => loadInto(ledgers, date, date),
    );
    const ids = new Set(rows.map(({ employeeId }) => employeeId));
    const unsettled = ledgers.filter(({ employeeId }) => ids.has(employeeId));
    await loadInto(unsettled, from, earlier.to);
  }
}

export function tapDaysOf(ledger: Ledger, at: number): TapDays {
  const { calendar } = ledger;
  return daysAround(at, calendar, (date) =>
    ledger.hasLoaded(date, date) ? ledger.record(date) : emptyDay(date, calendar),
  );
}
