import { dueSpans, type DateSpan } from '@/domain/timesheet/employment';
import { sharedRead } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import { EMPLOYMENT_COLUMNS, employmentOf } from '../people/columns';

const employmentRows = sharedRead()('id', (db, { keys }) =>
  db
    .selectFrom('employees')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['employees.id', ...EMPLOYMENT_COLUMNS, 'firstClockDate'])
    .where('employees.id', 'in', keys),
);

/** The dates on which this person's empty workday is "No record". */
export async function dueSpansOf(db: Db, employeeId: string): Promise<DateSpan[]> {
  const [row] = await employmentRows(db, { keys: [employeeId] });
  return row ? dueSpans(employmentOf(row), row.firstClockDate) : [];
}
