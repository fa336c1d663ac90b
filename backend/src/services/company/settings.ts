import { localDate, shiftDate } from '@/domain/common/time';
import type { Company } from '@/domain/company/company';
import type { Context } from '../../context';
import { changeSchedules } from '../clock/scheduleChanges';
import { companyColumns, HOURS, loadWorkplace } from './companies';

/** New hours or a new zone hold from today, for those who have not clocked yet. */
export async function updateCompany(
  context: Context,
  companyId: string,
  changes: Partial<Omit<Company, 'id'>>,
): Promise<Company> {
  await changeSchedules(context, companyId, {}, async (tx, { company, pastHours }) => {
    const [before, columns] = [companyColumns(company), companyColumns({ ...company, ...changes })];
    await tx.updateTable('companies').set(columns).where('id', '=', companyId).execute();
    if (HOURS.every((name) => before[name] === columns[name])) return [];
    const { timezone, workdays, workStart, graceMinutes } = before;
    const from = localDate(context.now(), timezone);
    const lastDate = shiftDate(from, -1);
    // On a later change of the same day, the hours that held until yesterday are kept already.
    if (pastHours.every((kept) => kept.lastDate < lastDate)) {
      await tx
        .insertInto('pastHours')
        .values({ companyId, lastDate, timezone, workdays, workStart, graceMinutes })
        .execute();
    }
    return [{ from, mode: 'keep', reason: 'The company’s workdays changed' }];
  });
  return (await loadWorkplace(context.store.read, companyId)).company;
}
