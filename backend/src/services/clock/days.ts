import type { Absence, AttendanceDay, DayRecord } from '@/domain/clock/attendance';
import type { Calendar } from '@/domain/company/company';
import { dayToExtend, openIn, summariseDay } from '@/domain/clock/day';
import { MAX_ENTRIES_PER_DAY } from '@/domain/common/limits';
import { shiftDate, type IsoDate, type IsoMonth } from '@/domain/common/time';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { DayRow } from '../../database/tables/attendance';
import { bit } from '../../database/values';
import { Refusal } from '../../errors';
import { briefOf } from '../timesheet/brief';

export type StoredDay = Pick<DayRow, 'date' | 'open' | 'summary'>;

const isOutdated = (row: StoredDay, today: IsoDate): boolean => row.open === 1 && row.date < today;

/** Midnight needs no timed job: a day that was left open is summarised again when it is read. */
export function toDay(row: StoredDay, today: IsoDate): AttendanceDay {
  const day = JSON.parse(row.summary) as AttendanceDay;
  return isOutdated(row, today) ? summariseDay(day, today) : day;
}

interface Span {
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

const storedDays = prepared<Span>()((db, { employeeId, from, to }) =>
  db
    .selectFrom('attendanceDays')
    .select(['date', 'open', 'summary'])
    .where('employeeId', '=', employeeId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date'),
);

export async function loadDays(db: Db, span: Span, today: IsoDate): Promise<AttendanceDay[]> {
  return (await storedDays(db, span)).map((row) => toDay(row, today));
}

export async function loadDay(
  db: Db,
  employeeId: string,
  date: IsoDate,
  today: IsoDate,
): Promise<AttendanceDay | undefined> {
  return (await loadDays(db, { employeeId, from: date, to: date }, today))[0];
}

/** The same days as a JSON array, passed on as they are stored. */
export async function daysAsJson(db: Db, span: Span, today: IsoDate): Promise<string> {
  const rows = await storedDays(db, span);
  return `[${rows.map((row) => (isOutdated(row, today) ? JSON.stringify(toDay(row, today)) : row.summary)).join()}]`;
}

const lockRow = prepared<{ id: string }>()((db, { id }) =>
  db.selectFrom('employees').select('status').where('id', '=', id).forUpdate(),
);

/** Whatever changes a person's days, requests or balances takes this lock first. */
export async function lockEmployee(tx: Db, id: string): Promise<void> {
  await lockRow(tx, { id });
}

const insertDay = prepared<DayRow>()((db, row) => db.insertInto('attendanceDays').values(row));

const updateDay = prepared<DayRow>()((db, { employeeId, date, ...columns }) =>
  db.updateTable('attendanceDays').set(columns).where('employeeId', '=', employeeId).where('date', '=', date),
);

export interface DayOwner {
  employeeId: string;
  today: IsoDate;
}

export function dayRow(day: AttendanceDay, { employeeId, today }: DayOwner): DayRow {
  const open = day.date >= today && openIn(day) !== undefined;
  const reviewFrom = day.reviewKeys.length > 0 ? day.date : open ? shiftDate(day.date, 1) : null;
  const [summary, brief] = [JSON.stringify(day), briefOf(day, today)];
  return { employeeId, date: day.date, summary, brief, open: bit(open), reviewFrom };
}

export async function saveDay(tx: Db, record: DayRecord, owner: DayOwner, isStored: boolean): Promise<AttendanceDay> {
  const entries = record.events.length + record.refused.length + record.corrections.length + record.reviews.length;
  if (entries > MAX_ENTRIES_PER_DAY) {
    throw new Refusal('invalid', `A day holds at most ${MAX_ENTRIES_PER_DAY} clock events and corrections.`);
  }
  const day = summariseDay(record, owner.today);
  await (isStored ? updateDay : insertDay)(tx, dayRow(day, owner));
  return day;
}

/** Takes a refused tap off a day once it is stored on another. A day that held nothing else has no summary. */
export async function dropRefusedTap(tx: Db, day: DayRecord, clientId: string, owner: DayOwner): Promise<void> {
  const refused = day.refused.filter((tap) => tap.clientId !== clientId);
  if (refused.length === day.refused.length) return;
  if ([refused, day.events, day.reviews, day.absences].some((entries) => entries.length > 0)) {
    await saveDay(tx, { ...day, refused }, owner, true);
  } else {
    await tx
      .deleteFrom('attendanceDays')
      .where('employeeId', '=', owner.employeeId)
      .where('date', '=', day.date)
      .execute();
  }
}

/** Puts approved leave or a permission on a day. The caller holds the employee's lock. */
export async function addAbsence(
  tx: Db,
  { employeeId, calendar, today }: DayOwner & { calendar: Calendar },
  date: IsoDate,
  absence: Absence,
): Promise<void> {
  const stored = await loadDay(tx, employeeId, date, today);
  const day = dayToExtend(stored, date, calendar);
  await saveDay(tx, { ...day, absences: [...day.absences, absence] }, { employeeId, today }, stored !== undefined);
}
