import type { AttendanceDay } from '@/domain/clock/attendance';
import { isBlank } from '@/domain/clock/day';
import { dayOf } from '@/domain/clock/facts';
import type { IsoDate, IsoMonth } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { loadFacts, type PeopleSpan } from '../../database/factRows';
import type { Db } from '../../database/store';
import type { Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';

/** The record, as it stands at `now`. */
export interface Source {
  db: Db;
  workplace: Workplace;
  now: number;
}

export interface Span {
  employeeId: string;
  from: IsoDate;
  to: IsoDate;
}

/** Dates compare as text, so the 31st closes every month. */
export function boundsOf(month: IsoMonth): Pick<Span, 'from' | 'to'> {
  return { from: `${month}-01`, to: `${month}-31` };
}

export function monthSpan(employeeId: string, month: IsoMonth): Span {
  return { employeeId, ...boundsOf(month) };
}

/** For each of up to 500 people, the days that have anything on record, oldest first. */
export async function loadDaysOfPeople(
  db: Db,
  workplace: Workplace,
  span: PeopleSpan,
  now: number,
): Promise<Map<string, AttendanceDay[]>> {
  const people = new Map<string, AttendanceDay[]>();
  for (const [employeeId, byDate] of await loadFacts(db, span)) {
    const calendar = calendarOf(workplace, employeeId);
    const days = [...byDate.keys()]
      .sort()
      .map((date) => dayOf(byDate.get(date) ?? [], scheduleFor(calendar, date), now));
    people.set(
      employeeId,
      days.filter((day) => !isBlank(day)),
    );
  }
  return people;
}

export async function loadDays(
  db: Db,
  workplace: Workplace,
  { employeeId, from, to }: Span,
  now: number,
): Promise<AttendanceDay[]> {
  return (await loadDaysOfPeople(db, workplace, { employeeIds: [employeeId], from, to }, now)).get(employeeId) ?? [];
}

/** One day, even with nothing on record. */
export async function loadDay(
  db: Db,
  workplace: Workplace,
  { employeeId, date }: { employeeId: string; date: IsoDate },
  now: number,
): Promise<AttendanceDay> {
  const [day] = await loadDays(db, workplace, { employeeId, from: date, to: date }, now);
  return day ?? dayOf([], scheduleFor(calendarOf(workplace, employeeId), date), now);
}
