import { datesFromTo, type IsoDate } from '@/domain/common/time';
import { scheduleFor, type Calendar } from '@/domain/schedule/schedule';
import { isPresent } from '@/domain/team/presence';
import { dueSpans, employedSpans, isWithin, type Employment } from '@/domain/timesheet/employment';
import type { DateRange, TimesheetDay } from '@/domain/timesheet/timesheet';
import { dayOf } from '@/domain/clock/facts';
import { loadFacts, type PeopleSpan } from '../../database/factRows';
import { prepared } from '../../database/prepared';
import type { Source } from '../clock/days';
import { calendarOf } from '../schedule/calendars';
import { plainRow, toTimesheetDay } from './day';

const summariesIn = prepared<PeopleSpan>()((db, { employeeIds, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select(['employeeId', 'date', 'plain', 'dayEnds', 'clockIn', 'clockOut', 'workedMinutes'])
    .select(['lateness', 'leftEarly', 'flags', 'awaitingReview'])
    .where('employeeId', 'in', employeeIds)
    .where((eb) => eb.between('date', from, to)),
);

/** An ordinary day is read from its summary alone. Any other is worked out from its facts. */
async function recordedRows(
  { db, workplace, now }: Source,
  range: DateRange,
  people: Map<string, Employment>,
): Promise<Map<string, Map<IsoDate, TimesheetDay>>> {
  const employeeIds = [...people.keys()];
  const rows = new Map(employeeIds.map((id) => [id, new Map<IsoDate, TimesheetDay>()]));
  const others = new Map<IsoDate, string[]>();
  for (const summary of await summariesIn(db, { employeeIds, from: range.from, to: range.to })) {
    const { employeeId, date, plain, clockOut, dayEnds } = summary;
    if (plain && clockOut !== null && dayEnds <= now) {
      rows.get(employeeId)?.set(date, plainRow(summary, scheduleFor(calendarOf(workplace, employeeId), date)));
    } else others.set(date, [...(others.get(date) ?? []), employeeId]);
  }
  async function workOut([date, ids]: [IsoDate, string[]]): Promise<void> {
    for (const [id, facts] of await loadFacts(db, { employeeIds: ids, from: date, to: date })) {
      const [employment, schedule] = [people.get(id), scheduleFor(calendarOf(workplace, id), date)];
      const day = dayOf(facts.get(date) ?? [], schedule, now);
      // Leave that was approved for after someone left is no part of their pay.
      if (!employment || !(isPresent(day) || isWithin(employedSpans(employment), date))) continue;
      rows.get(id)?.set(date, toTimesheetDay(day, dueSpans(employment, workplace.company.firstClockDate), now));
    }
  }
  await Promise.all([...others].map(workOut));
  return rows;
}

export type RowReader = (people: Map<string, Employment>) => Promise<Map<string, TimesheetDay[]>>;

/** Gives a row for each day that has anything on record, or was missed. */
export function rowReader(source: Source, range: DateRange): RowReader {
  const { workplace, now } = source;
  const dates = datesFromTo(range.from, range.to);
  const emptyRows = new Map<Calendar, TimesheetDay[]>();
  const emptyRowsOf = (calendar: Calendar): TimesheetDay[] => {
    const rows =
      emptyRows.get(calendar) ??
      dates.map((date) => toTimesheetDay(dayOf([], scheduleFor(calendar, date), now), [range], now));
    emptyRows.set(calendar, rows);
    return rows;
  };
  return async (people) => {
    const [recorded, rows] = [await recordedRows(source, range, people), new Map<string, TimesheetDay[]>()];
    for (const [id, employment] of people) {
      const [own, due] = [recorded.get(id), dueSpans(employment, workplace.company.firstClockDate)];
      const rowFor = (empty: TimesheetDay): TimesheetDay | undefined =>
        own?.get(empty.date) ?? (empty.status === 'missing' && isWithin(due, empty.date) ? empty : undefined);
      rows.set(
        id,
        emptyRowsOf(calendarOf(workplace, id))
          .map(rowFor)
          .filter((row) => row !== undefined),
      );
    }
    return rows;
  };
}
