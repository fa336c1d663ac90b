import { monthOf } from '@/domain/common/time';
import { clipSpans, isWithin, type DateSpan } from '@/domain/timesheet/employment';
import type { DateRange, TimesheetDay } from '@/domain/timesheet/timesheet';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { readInTurns } from '../common/turns';
import { unpackDays } from './packing';
import type { Part, PeopleWanted, SheetPerson } from './part';

const monthsIn = prepared<{ closingId: string; ids: string[]; from: string; to: string }>()(
  (db, { closingId, ids, from, to }) =>
    db
      .selectFrom('closedDays')
      .select(['employeeId', 'days'])
      .where('closingId', '=', closingId)
      .where('employeeId', 'in', ids)
      .where((eb) => eb.between('month', from, to))
      .orderBy('employeeId')
      .orderBy('month'),
);

export async function closedPart(
  db: Db,
  closingId: string,
  range: DateRange,
  { employeeId }: PeopleWanted,
): Promise<Part> {
  const copied = db.selectFrom('closedPeople').where('closingId', '=', closingId);
  const people = await readInTurns<{ person: SheetPerson; isListed: boolean }>(async (last, limit) => {
    const rows = await copied
      .select([
        'employeeId as id',
        'employeeNo',
        'fullName',
        'department',
        'status',
        'searchText',
        'locationIds',
        'listed',
      ])
      .where('employeeId', employeeId ? '=' : '>', employeeId ?? last?.person.id ?? '')
      .orderBy('employeeId')
      .limit(limit)
      .execute();
    return rows.map(({ listed, ...row }) => ({
      person: { ...row, locationIds: row.locationIds.split(',') },
      isListed: clipSpans(JSON.parse(listed) as DateSpan[], range).length > 0,
    }));
  });
  return {
    people: people.filter(({ isListed }) => isListed).map(({ person }) => person),
    async daysOf(ids) {
      const rows = new Map(ids.map((id) => [id, [] as TimesheetDay[]]));
      for (const month of await monthsIn(db, { closingId, ids, from: monthOf(range.from), to: monthOf(range.to) })) {
        rows.get(month.employeeId)?.push(...unpackDays(month.days).filter(({ date }) => isWithin([range], date)));
      }
      return rows;
    },
    async countAwaitingReview() {
      const rows = await copied.select('awaitingDates').where('awaitingDates', '!=', '').execute();
      const inRange = (dates: string): number => dates.split(',').filter((date) => isWithin([range], date)).length;
      return rows.reduce((count, { awaitingDates }) => count + inRange(awaitingDates), 0);
    },
  };
}
