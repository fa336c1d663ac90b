// Up to here a day's JSON was its record. This turns each into facts, and removes it in the same transaction.
import { sql, type Kysely } from 'kysely';
import type { AttendanceDay } from '@/domain/clock/attendance';
import type { DayFact } from '@/domain/clock/facts';
import { weekdayOf } from '@/domain/common/time';
import { scheduleFor, type Schedule } from '@/domain/schedule/schedule';
import { insertFacts } from '../factRows';
import { progressOf } from '../progress';
import type { SchemaBuilder } from '../schemaBuilder';
import type { Db, Schema } from '../store';
import { mendZoneName } from './formerZoneNames';

interface OldDay {
  employeeId: string;
  date: string;
  summary: string;
}
type OldDb = Kysely<Schema & { attendanceDays: OldDay }>;
type Hours = Pick<Schedule, 'timezone' | 'isWorkday' | 'workStart' | 'graceMinutes'>;
type CompanyHours = (date: string) => Hours & { holiday: string | null };

async function hoursOf(db: Db, company: Schema['companies']): Promise<CompanyHours> {
  const past = await db
    .selectFrom('pastHours')
    .selectAll()
    .where('companyId', '=', company.id)
    .orderBy('lastDate')
    .execute();
  const rows = await db
    .selectFrom('holidays')
    .select(['date', 'name'])
    .where('companyId', '=', company.id)
    .where('archived', '=', 0)
    .execute();
  const holidays = new Map(rows.map(({ date, name }) => [date, name]));
  return (date) => {
    const { timezone, workdays, workStart, graceMinutes } = past.find(({ lastDate }) => date <= lastDate) ?? company;
    const holiday = holidays.get(date) ?? null;
    return {
      timezone,
      isWorkday: !holiday && workdays.includes(String(weekdayOf(date))),
      workStart,
      graceMinutes,
      holiday,
    };
  };
}

/** The schedule that a day was clocked under, where the company's settings no longer give it. */
function keptSchedule({ date, schedule, events, refused }: AttendanceDay, hoursOn: CompanyHours): DayFact[] {
  const { holiday, ...present } = hoursOn(date);
  const { isWorkday, workStart, graceMinutes } = schedule;
  const timezone = mendZoneName(schedule.timezone);
  const same = JSON.stringify(present) === JSON.stringify({ timezone, isWorkday, workStart, graceMinutes });
  if (same || events.length + refused.length === 0) return [];
  const days = [{ start: workStart ?? undefined }];
  const period = { from: date, firstDate: date, pattern: null, days, timezone, graceMinutes, daysVary: false };
  return [
    { type: 'schedule', schedule: { ...scheduleFor({ periods: [period], holidays: [] }, date), isWorkday, holiday } },
  ];
}

function factsOf(day: AttendanceDay, hoursOn: CompanyHours): DayFact[] {
  const firstIn = day.events.find((event) => event.kind === 'in' && !event.voided);
  const excuse = firstIn && { excuses: [`late:${firstIn.id}`] };
  const wouldGainFlags =
    day.workedMinutes >= 14 * 60 || (day.events.length > 0 && day.absences.some(({ kind }) => kind === 'leave'));
  return [
    ...keptSchedule(day, hoursOn),
    ...day.absences.map((absence): DayFact => ({ type: 'absence', absence })),
    ...day.events.map(({ voided, ...event }): DayFact => ({ type: 'event', event })),
    ...day.refused.map((tap): DayFact => ({ type: 'refused', tap })),
    ...day.corrections.map((correction): DayFact => ({ type: 'correction', correction })),
    ...day.reviews.map((review): DayFact => ({
      type: 'review',
      review: { ...review, ...(review.excuseLate && excuse) },
    })),
    ...(wouldGainFlags ? [{ type: 'exempt', flags: ['long_day', 'on_leave'] } satisfies DayFact] : []),
  ];
}

async function convertPerson(db: Db, employeeId: string, hoursOn: CompanyHours, zones: Set<string>): Promise<number> {
  const old = db as unknown as OldDb;
  const rows = await old
    .selectFrom('attendanceDays')
    .select(['date', 'summary'])
    .where('employeeId', '=', employeeId)
    .orderBy('date')
    .execute();
  const facts = rows.flatMap(({ date, summary }) =>
    factsOf(JSON.parse(summary) as AttendanceDay, hoursOn).map((fact, position) => ({
      employeeId,
      date,
      position,
      fact,
    })),
  );
  for (const { fact } of facts) if (fact.type === 'schedule' && fact.schedule) zones.add(fact.schedule.timezone);
  await insertFacts(db, facts);
  await old.deleteFrom('attendanceDays').where('employeeId', '=', employeeId).execute();
  return rows.length;
}

export async function factsFromSummaries(schema: SchemaBuilder): Promise<void> {
  const { db } = schema;
  const { rows } = await sql<{ days: number }>`select count(*) as days from attendanceDays`.execute(db);
  const advance = progressOf('Upgrading the recorded days', rows[0]?.days ?? 0);
  for (const company of await db.selectFrom('companies').selectAll().execute()) {
    const hoursOn = await hoursOf(db, company);
    const staff = db.selectFrom('employees').select('id').where('companyId', '=', company.id);
    const zones = new Set(JSON.parse(company.formerZones ?? '[]') as string[]);
    for (const { id } of await staff.orderBy('id').execute()) {
      await schema.atomically(async (tx) => {
        advance(await convertPerson(tx, id, hoursOn, zones));
        await tx
          .updateTable('companies')
          .set({ formerZones: JSON.stringify([...zones]) })
          .where('id', '=', company.id)
          .execute();
      });
    }
    const firstClockDate = db
      .selectFrom('clockEvents')
      .select((eb) => eb.fn.min('date').as('date'))
      .where('employeeId', 'in', staff);
    await db.updateTable('companies').set({ firstClockDate }).where('id', '=', company.id).execute();
  }
}
