import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Page } from '@/domain/contract/api';
import type { Calendar } from '@/domain/company/company';
import { emptyDay, summariseDay } from '@/domain/clock/day';
import { datesOfMonth, type IsoDate, type IsoMonth } from '@/domain/common/time';
import type { PersonTimesheet, TimesheetDay, TimesheetSummary } from '@/domain/timesheet/timesheet';
import type { Db } from '../../database/store';
import { contains, inBatches } from '../../database/values';
import { boundsOf, toDay } from '../clock/days';
import { pageOf, type Paging } from '../common/paging';
import { fromBrief } from './brief';
import { toTimesheetDay, totalsOf } from './day';

/** About ten milliseconds of work, which is what a clock-in may have to wait. */
const PEOPLE_PER_BATCH = 20;

export interface TimesheetQuery {
  calendar: Calendar;
  month: IsoMonth;
  today: IsoDate;
  search?: string;
  employeeId?: string;
}

type Person = PersonTimesheet['employee'] & {
  joinDate: IsoDate;
  /** For someone who has left, their last day with anything on record. No leaving date is kept. */
  lastDate: IsoDate | null;
};

/** Those on the staff by the end of the month, and anyone else who has something on record in it. */
export function peopleOf(db: Db, { calendar, month, search, employeeId }: TimesheetQuery): Promise<Person[]> {
  const { from, to } = boundsOf(month);
  let people = db.selectFrom('employees').where('companyId', '=', calendar.company.id);
  if (search) people = people.where(contains('searchText', search));
  if (employeeId) people = people.where('id', '=', employeeId);
  return people
    .select(['id', 'employeeNo', 'fullName', 'department', 'status', 'joinDate'])
    .select((eb) => {
      const days = eb.selectFrom('attendanceDays').whereRef('employeeId', '=', 'employees.id');
      const lastDate = days.select('date').orderBy('date', 'desc').limit(1);
      return eb.case().when('status', '=', 'inactive').then(lastDate).end().as('lastDate');
    })
    .where((eb) => {
      const days = eb.selectFrom('attendanceDays').whereRef('employeeId', '=', 'employees.id');
      return eb.or([
        eb.and([eb('status', '=', 'active'), eb('joinDate', '<=', to)]),
        eb.exists(days.select('date').where('date', '>=', from).where('date', '<=', to)),
      ]);
    })
    .orderBy('searchText')
    .execute();
}

export async function* timesheetsOf(
  db: Db,
  { calendar, month, today }: TimesheetQuery,
  people: Person[],
): AsyncGenerator<PersonTimesheet[]> {
  const { from, to } = boundsOf(month);
  const emptyMonth = datesOfMonth(month).map((date) =>
    toTimesheetDay(summariseDay(emptyDay(date, calendar), today), today),
  );
  for (const batch of inBatches(people, PEOPLE_PER_BATCH)) {
    const recorded = new Map(batch.map(({ id }) => [id, new Map<IsoDate, TimesheetDay>()]));
    const rows = await db
      .selectFrom('attendanceDays')
      .select(['employeeId', 'date', 'open', 'brief'])
      .select((eb) => eb.case().when('brief', 'is', null).then(eb.ref('summary')).else('').end().as('summary'))
      .where('employeeId', 'in', [...recorded.keys()])
      .where('date', '>=', from)
      .where('date', '<=', to)
      .execute();
    for (const row of rows) {
      const day = row.brief ? fromBrief(row.date, row.brief) : toTimesheetDay(toDay(row, today), today);
      recorded.get(row.employeeId)?.set(row.date, day);
    }

    yield batch.map(({ joinDate, lastDate, ...employee }) => {
      const wasDue = ({ status, date }: TimesheetDay): boolean =>
        status === 'missing' && date >= joinDate && date <= (lastDate ?? to);
      const own = recorded.get(employee.id);
      const days = emptyMonth
        .map((empty) => own?.get(empty.date) ?? (wasDue(empty) ? empty : null))
        .filter((day) => day !== null);
      return { employee, days, totals: totalsOf(days) };
    });
  }
}

async function countAwaitingReview(db: Db, { calendar, month, today }: TimesheetQuery): Promise<number> {
  const { from, to } = boundsOf(month);
  const { days } = await db
    .selectFrom('attendanceDays')
    .innerJoin('employees', 'employees.id', 'attendanceDays.employeeId')
    .select(db.fn.countAll<number>().as('days'))
    .where('companyId', '=', calendar.company.id)
    .where('reviewFrom', '<=', today)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .executeTakeFirstOrThrow();
  return days;
}

export async function timesheetPage(
  db: Db,
  query: TimesheetQuery,
  paging: Paging,
): Promise<Page<PersonTimesheet> & TimesheetSummary> {
  const people = await peopleOf(db, query);
  const items: PersonTimesheet[] = [];
  for await (const batch of timesheetsOf(db, query, people.slice(paging.cursor, paging.cursor + paging.limit))) {
    items.push(...batch);
    await nextTurn();
  }
  return { ...pageOf(items, paging, people.length), daysAwaitingReview: await countAwaitingReview(db, query) };
}
