import type { IsoDate } from '@/domain/common/time';
import { leaveDays, sharedDates, yearOf } from '@/domain/requests/leave';
import type { LeaveDetail } from '@/domain/requests/requests';
import type { LeaveChangeRow } from '../../database/tables/requests';
import { inBatches, newId } from '../../database/values';
import { loadInto, type Ledger } from '../clock/ledger';
import { loadLeave } from './details';
import { changeBalance } from './leaveBalances';

type Leave = LeaveDetail & { id: string };

/** The days of this leave that are marked on a loaded date, which is what it is charged for that date. */
export function chargedOn(ledger: Ledger, { id }: Leave, date: IsoDate): number {
  const absence = ledger.record(date).absences.find(({ requestId }) => requestId === id);
  return absence?.kind === 'leave' ? absence.days : 0;
}

/**
 * Marks on these dates what the leave takes of them by the person's calendar, and moves the balance by the difference,
 * which it gives. Balance and history change only here, so they always agree. The caller saves the ledger.
 */
export async function settleLeave(
  ledger: Ledger,
  leave: Leave,
  dates: IsoDate[],
  { approving = false } = {},
): Promise<number> {
  const { id: requestId, leaveTypeId, leaveTypeName: label } = leave;
  const [first, last] = [dates[0], dates.at(-1)];
  if (first && last && !ledger.hasLoaded(first, last)) await loadInto([ledger], first, last);
  const wanted = new Map(leaveDays(leave, ledger.calendar).map(({ date, days }) => [date, days]));
  const byYear = new Map<number, number>();
  for (const date of dates) {
    const days = wanted.get(date) ?? 0;
    const difference = days - chargedOn(ledger, leave, date);
    if (difference === 0) continue;
    const absence = { kind: 'leave', requestId, label, days } as const;
    ledger.add(date, days > 0 ? { type: 'absence', absence } : { type: 'removed', ids: [requestId] });
    byYear.set(yearOf(date), (byYear.get(yearOf(date)) ?? 0) + difference);
  }
  for (const [year, difference] of byYear) {
    await changeBalance(ledger.tx, { employeeId: ledger.employeeId, leaveTypeId, year }, ({ used, granted }) => ({
      used: used + difference,
      granted: approving ? null : (granted ?? used),
    }));
  }
  return [...byYear.values()].reduce((sum, difference) => sum + difference, 0);
}

/** Puts a change of what approved leave takes on its timeline. */
export async function recordChange(
  { tx, now }: Ledger,
  { id: requestId, days: daysBefore }: Leave,
  difference: number,
  cause: Pick<LeaveChangeRow, 'reason'> & Partial<Pick<LeaveChangeRow, 'byId' | 'returnedFrom' | 'returnedTo'>>,
): Promise<void> {
  const daysAfter = daysBefore + difference;
  await tx
    .insertInto('leaveChanges')
    .values({ id: newId(), requestId, createdAt: now, daysBefore, daysAfter, ...cause })
    .execute();
  await tx.updateTable('leaveDetails').set({ days: daysAfter }).where('requestId', '=', requestId).execute();
}

/** Brings these people's approved leave in line with their calendars. Running it twice changes nothing. */
export async function chargeLeaveAgain(
  ledgers: Ledger[],
  { from, to, reason }: { from: IsoDate; to: IsoDate; reason: string },
): Promise<void> {
  if (!ledgers[0]) return;
  const { tx, workplace } = ledgers[0];
  const byEmployee = new Map(ledgers.map((ledger) => [ledger.employeeId, ledger]));
  const reached = await tx
    .selectFrom('requests')
    .innerJoin('leaveDetails', 'requestId', 'id')
    .select(['id', 'employeeId'])
    .where((eb) => eb.and({ status: 'approved', companyId: workplace.company.id }))
    .where('employeeId', 'in', [...byEmployee.keys()])
    .where('startDate', '<=', to)
    .where('endDate', '>=', from)
    .execute();
  const ledgerOf = new Map(reached.map(({ id, employeeId }) => [id, byEmployee.get(employeeId)]));

  for (const ids of inBatches([...ledgerOf.keys()])) {
    for (const { requestId: id, ...detail } of await loadLeave(tx, ids)) {
      const [leave, ledger] = [{ id, ...detail }, ledgerOf.get(id)];
      if (!ledger) continue;
      const open = sharedDates(leave, { startDate: from, endDate: to }).filter((date) => !ledger.isClosed(date));
      const factsBefore = ledger.unsaved.length;
      const difference = await settleLeave(ledger, leave, open);
      // It may now take as many days as before, on other dates.
      if (ledger.unsaved.length > factsBefore) await recordChange(ledger, leave, difference, { reason });
    }
  }
}
