import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Page } from '@/domain/contract/api';
import { summariseDay } from '@/domain/clock/summary';
import type { Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import { emptyDay } from '@/domain/clock/day';
import { datesOfMonth, type IsoDate, type IsoMonth } from '@/domain/common/time';
import type { PersonTimesheet, TimesheetDay, TimesheetSummary } from '@/domain/timesheet/timesheet';
import type { Db } from '../../database/store';
import { contains, inBatches } from '../../database/values';
import { boundsOf, loadDaysOfPeople } from '../clock/days';
import { pageOf, type Paging } from '../common/paging';
import { toTimesheetDay, totalsOf } from './day';

/** About ten milliseconds of work, which is what a clock-in may have to wait. */
const PEOPLE_PER_BATCH = 20;

export interface TimesheetQuery {
  workplace: Workplace;
  now: number;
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
export function peopleOf(db: Db, { workplace, month, search, employeeId }: TimesheetQuery): Promise<Person[]> {
  const { from, to } = boundsOf(month);
  let people = db.selectFrom('employees').where('companyId', '=', workplace.company.id);
  if (search) people = people.where(contains('searchText', search));
  if (employeeId) people = people.where('id', '=', employeeId);
  return people
    .select(['id', 'employeeNo', 'fullName', 'department', 'status', 'joinDate'])
    .select((eb) => {
      const days = eb.selectFrom('daySummaries').whereRef('employeeId', '=', 'employees.id');
      const lastDate = days.select('date').orderBy('date', 'desc').limit(1);
      return eb.case().when('status', '=', 'inactive').then(lastDate).end().as('lastDate');
    })
    .where((eb) => {
      const days = eb.selectFrom('daySummaries').whereRef('employeeId', '=', 'employees.id');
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
  { workplace, month, today, now }: TimesheetQuery,
  people: Person[],
): AsyncGenerator<PersonTimesheet[]> {
  const { from, to } = boundsOf(month);
  for (const batch of inBatches(people, PEOPLE_PER_BATCH)) {
    const recorded = await loadDaysOfPeople(db, workplace, { employeeIds: batch.map(({ id }) => id), from, to }, now);

    yield batch.map(({ joinDate, lastDate, ...employee }) => {
      const wasDue = ({ status, date }: TimesheetDay): boolean =>
        status === 'missing' && date >= joinDate && date <= (lastDate ?? to);
      const own = recorded.get(employee.id);
      const days = datesOfMonth(month)
        .map((date) => {
          const stored = own?.find((day) => day.date === date);
          const day = toTimesheetDay(
            stored ?? summariseDay(emptyDay(date, calendarOf(workplace, employee.id)), now),
            today,
          );
          return stored || wasDue(day) ? day : null;
        })
        .filter((day) => day !== null);
      return { employee, days, totals: totalsOf(days) };
    });
  }
}

async function countAwaitingReview(db: Db, { workplace, month, now }: TimesheetQuery): Promise<number> {
  const { from, to } = boundsOf(month);
  const { days } = await db
    .selectFrom('daySummaries')
    .innerJoin('employees', 'employees.id', 'daySummaries.employeeId')
    .select(db.fn.countAll<number>().as('days'))
    .where('companyId', '=', workplace.company.id)
    .where('reviewFrom', '<=', now)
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
