import type { Holiday } from '@/domain/company/company';
import type { Context } from '../../context';
import { bit, newId } from '../../database/values';
import { found, invalid } from '../../errors';
import { changeCompany, listHolidays } from '../company/companies';

function checkDate(holiday: Holiday, all: Holiday[]): void {
  const other = all.find(({ id, date, archived }) => id !== holiday.id && !archived && date === holiday.date);
  if (other && !holiday.archived) throw invalid({ date: `This date is already a holiday: ${other.name}.` });
}

export function addHoliday(
  context: Context,
  companyId: string,
  fields: Pick<Holiday, 'date' | 'name'>,
): Promise<Holiday> {
  return changeCompany(context, companyId, async (tx) => {
    const holiday = { id: newId(), ...fields, patternIds: [], archived: false };
    checkDate(holiday, await listHolidays(tx, companyId));
    await tx
      .insertInto('holidays')
      .values({ ...holiday, companyId, patternIds: null, archived: 0 })
      .execute();
    return holiday;
  });
}

export function updateHoliday(
  context: Context,
  companyId: string,
  id: string,
  changes: Partial<Omit<Holiday, 'id'>>,
): Promise<Holiday> {
  return changeCompany(context, companyId, async (tx) => {
    const all = await listHolidays(tx, companyId);
    const current = all.find((holiday) => holiday.id === id);
    const holiday = { ...found(current, 'Holiday'), ...changes };
    checkDate(holiday, all);
    await tx
      .updateTable('holidays')
      .set({ ...holiday, patternIds: null, archived: bit(holiday.archived) })
      .where('id', '=', id)
      .execute();
    return holiday;
  });
}
