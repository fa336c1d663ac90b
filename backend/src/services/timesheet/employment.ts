import { dueSpans, type DateSpan } from '@/domain/timesheet/employment';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { EMPLOYMENT_COLUMNS, employmentOf } from '../people/columns';

const employmentRows = prepared<{ companyId: string; employeeId: string }>()((db, { companyId, employeeId }) =>
  db
    .selectFrom('employees')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select([...EMPLOYMENT_COLUMNS, 'firstClockDate'])
    .where('employees.id', '=', employeeId)
    .where('companyId', '=', companyId),
);

/** The dates on which this person's empty workday is "No record". */
export async function dueSpansOf(db: Db, companyId: string, employeeId: string): Promise<DateSpan[]> {
  const [row] = await employmentRows(db, { companyId, employeeId });
  return row ? dueSpans(employmentOf(row), row.firstClockDate) : [];
}
