import type { IsoDate } from '@/domain/common/time';
import { dueSpans, type DateSpan } from '@/domain/timesheet/employment';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { EMPLOYMENT_COLUMNS, employmentOf } from '../people/columns';

async function firstClockDate(db: Db, companyId: string): Promise<IsoDate | null> {
  return (
    await db.selectFrom('companies').select('firstClockDate').where('id', '=', companyId).executeTakeFirstOrThrow()
  ).firstClockDate;
}

const employmentRows = prepared<{ employeeId: string }>()((db, { employeeId }) =>
  db.selectFrom('employees').select(EMPLOYMENT_COLUMNS).where('id', '=', employeeId),
);

/** The dates on which this person's empty workday is "No record". */
export async function dueSpansOf(db: Db, companyId: string, employeeId: string): Promise<DateSpan[]> {
  const [row] = await employmentRows(db, { employeeId });
  return row ? dueSpans(employmentOf(row), await firstClockDate(db, companyId)) : [];
}
