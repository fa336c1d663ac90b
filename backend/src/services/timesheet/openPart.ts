import { latestOf } from '@/domain/common/time';
import { clipSpans, employedSpans, type Employment } from '@/domain/timesheet/employment';
import { monthsOf } from '@/domain/timesheet/ranges';
import type { DateRange, TimesheetDay } from '@/domain/timesheet/timesheet';
import type { PeopleSpan } from '../../database/factRows';
import { prepared } from '../../database/prepared';
import { inBatches } from '../../database/values';
import { giveWay } from '../../giveWay';
import type { Source } from '../clock/days';
import { readAhead } from '../common/turns';
import { EMPLOYMENT_COLUMNS, employmentOf } from '../people/columns';
import { readEveryone, siteIdsOf } from '../people/everyone';
import { rowReader, type RowReader } from './openRows';
import { DAYS_PER_TURN, type Part, type PeopleWanted, type SheetPerson } from './part';

export interface Employed {
  person: SheetPerson;
  employment: Employment;
}

const peopleWith = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .selectFrom('employees')
    .select(['id', 'companyId', 'employeeNo', 'fullName', 'department', 'status', 'searchText', ...EMPLOYMENT_COLUMNS])
    .where('id', 'in', ids),
);

const thoseWhoClocked = prepared<PeopleSpan>()((db, { employeeIds, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select('employeeId')
    .distinct()
    .where('employeeId', 'in', employeeIds)
    .where((eb) => eb.between('date', from, to))
    .where((eb) => eb('clockIn', 'is not', null).or('clockOut', 'is not', null)),
);

async function peopleIn({ db, workplace }: Source, { from, to }: DateRange, wanted: PeopleWanted): Promise<Employed[]> {
  async function read(ids: string[]): Promise<Employed[]> {
    const siteIds = await siteIdsOf(db, wanted.withSites ? ids : []);
    const people = (await peopleWith(db, { ids }))
      .filter(({ companyId }) => companyId === workplace.company.id)
      .map((row) => {
        const { id, employeeNo, fullName, department, status, searchText } = row;
        const person = { id, employeeNo, fullName, department, status, searchText, locationIds: siteIds.get(id) ?? [] };
        return { person, employment: employmentOf(row) };
      });
    const isAway = ({ employment }: Employed): boolean =>
      clipSpans(employedSpans(employment), { from, to }).length === 0;
    const away = new Set(people.filter(isAway).map(({ person }) => person.id));
    for (const { employeeId } of await thoseWhoClocked(db, { employeeIds: [...away], from, to }))
      away.delete(employeeId);
    return people.filter(({ person }) => !away.has(person.id));
  }
  return wanted.employeeId ? read([wanted.employeeId]) : readEveryone(db, workplace.company.id, read);
}

const employmentsOf = (people: Employed[]): Map<string, Employment> =>
  new Map(people.map(({ person, employment }) => [person.id, employment]));

async function countAwaitingReview({ db, workplace, now }: Source, { from, to }: DateRange): Promise<number> {
  const { days } = await db
    .selectFrom('daySummaries')
    .select(db.fn.countAll<number>().as('days'))
    .where('flaggedFor', 'is not', null)
    .where('reviewFrom', '<=', now)
    .where((eb) => eb.between('date', from, to))
    // As a join, the database would start from each of the company's people.
    .where(
      (eb) => eb.selectFrom('employees').select('companyId').whereRef('id', '=', 'employeeId'),
      '=',
      workplace.company.id,
    )
    .executeTakeFirstOrThrow();
  return days;
}

export async function openPart(source: Source, range: DateRange, wanted: PeopleWanted): Promise<Part> {
  const [people, read] = [await peopleIn(source, range, wanted), rowReader(source, range)];
  const byId = new Map(people.map((each) => [each.person.id, each]));
  return {
    people: people.map(({ person }) => person),
    daysOf: (ids) => read(employmentsOf(ids.flatMap((id) => byId.get(id) ?? []))),
    countAwaitingReview: () => countAwaitingReview(source, range),
  };
}

const firstRecordedDate = prepared<PeopleSpan>()((db, { employeeIds, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select(db.fn.min<string | null>('date').as('date'))
    .where('employeeId', 'in', employeeIds)
    .where((eb) => eb.between('date', from, to)),
);

/** Leave can be on record from before the company began clocking. */
async function rangeWithRows({ db, workplace }: Source, { from, to }: DateRange, ids: string[]): Promise<DateRange> {
  const clockedFrom = latestOf(from, workplace.company.firstClockDate ?? to);
  const [earliest] = await firstRecordedDate(db, { employeeIds: ids, from, to: clockedFrom });
  return { from: earliest?.date ?? clockedFrom, to };
}

/** Everyone's rows in a range of any length, a few people at a time, and a month of theirs in each turn. */
export async function* everyonesRows(
  source: Source,
  range: DateRange,
): AsyncGenerator<(Employed & { days: TimesheetDay[] })[]> {
  const readers = new Map<string, RowReader>();
  const everyone = await peopleIn(source, range, { withSites: true });
  yield* readAhead(inBatches(everyone, Math.ceil(DAYS_PER_TURN / 31)), async (people) => {
    const [batch, employments] = [
      people.map((each) => ({ ...each, days: [] as TimesheetDay[] })),
      employmentsOf(people),
    ];
    for (const month of monthsOf(await rangeWithRows(source, range, [...employments.keys()]))) {
      const read = readers.get(month.from) ?? rowReader(source, month);
      readers.set(month.from, read);
      const rows = await read(employments);
      for (const { person, days } of batch) days.push(...(rows.get(person.id) ?? []));
      await giveWay();
    }
    return batch;
  });
}
