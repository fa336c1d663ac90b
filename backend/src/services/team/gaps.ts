import { openIn } from '@/domain/clock/day';
import { DAYS_BEFORE, lateOutUntil } from '@/domain/clock/order';
import { datesFromTo, shiftDate, type IsoDate } from '@/domain/common/time';
import { isClosed } from '@/domain/company/company';
import { dateAt, expectsWork, scheduleFor } from '@/domain/schedule/schedule';
import { RECENT_DAYS, type DayGap } from '@/domain/team/gaps';
import { isWithin } from '@/domain/timesheet/employment';
import type { Context } from '../../context';
import { sharedRead } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import { todayOf, type Actor } from '../auth/sessions';
import { loadDay, type Span } from '../clock/days';
import { lockEmployee } from '../clock/ledger';
import { calendarOf } from '../schedule/calendars';
import { dueSpansOf } from '../timesheet/employment';

type Dates = Pick<Span, 'from' | 'to'>;

const summariesIn = sharedRead<Dates>()('employeeId', (db, { keys, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select(['employeeId', 'date', 'clockIn', 'open', 'incomplete', 'leaveDays'])
    .where('employeeId', 'in', keys)
    .where((eb) => eb.between('date', from, to)),
);

const answeredIn = sharedRead<Dates>()('employeeId', (db, { keys, from, to }) =>
  db
    .selectFrom('answeredGaps')
    .select(['employeeId', 'date'])
    .where('employeeId', 'in', keys)
    .where((eb) => eb.between('date', from, to)),
);

/** Home then offers the clock-out itself. */
async function canStillClockOut({ store, now }: Context, actor: Actor, date: IsoDate): Promise<boolean> {
  const day = await loadDay(store.read, actor.workplace, { employeeId: actor.id, date }, now());
  const open = openIn(day);
  return open !== undefined && now() <= lateOutUntil(open, day.schedule);
}

/** The newest first. For someone who has none, which is nearly everyone, it costs one query. */
export async function recentGaps(context: Context, actor: Actor): Promise<DayGap[]> {
  const [db, now, { company }] = [context.store.read, context.now(), actor];
  const calendar = calendarOf(actor.workplace, actor.id);
  const today = dateAt(calendar, now);
  const span = { keys: [actor.id], from: shiftDate(today, -RECENT_DAYS), to: shiftDate(today, -1) };
  const stored = new Map((await summariesIn(db, span)).map((row) => [row.date, row]));
  const suspects = datesFromTo(span.from, span.to).flatMap((date): DayGap | never[] => {
    const row = stored.get(date);
    if (isClosed(date, company) || date < (company.firstClockDate ?? today)) return [];
    if (row?.incomplete) return { date, kind: 'incomplete' };
    if (row && (row.clockIn !== null || row.leaveDays >= 1)) return [];
    // Whether the person was employed then costs a query, so it is asked further down.
    return expectsWork(scheduleFor(calendar, date)) ? { date, kind: 'no_record' } : [];
  });
  if (suspects.length === 0) return [];

  const answered = new Set((await answeredIn(db, span)).map(({ date }) => date));
  const unanswered = suspects.filter(({ date }) => !answered.has(date));
  const due = unanswered.some(({ kind }) => kind === 'no_record') ? await dueSpansOf(db, actor.id) : [];
  const gaps = unanswered.filter(({ kind, date }) => kind === 'incomplete' || isWithin(due, date)).reverse();
  const running = gaps.find(({ date }) => stored.get(date)?.open && date >= shiftDate(today, -DAYS_BEFORE));
  return running && (await canStillClockOut(context, actor, running.date))
    ? gaps.filter((gap) => gap !== running)
    : gaps;
}

/** Call it under the person's lock. */
export async function markAnswered(tx: Db, employeeId: string, dates: IsoDate[]): Promise<void> {
  if (dates.length === 0) return;
  await tx
    .replaceInto('answeredGaps')
    .values(dates.map((date) => ({ employeeId, date })))
    .execute();
}

export async function markUnanswered(tx: Db, employeeId: string, date: IsoDate): Promise<void> {
  await tx
    .deleteFrom('answeredGaps')
    .where((eb) => eb.and({ employeeId, date }))
    .execute();
}

/** A date that Home would not ask about is passed over. */
export function dismissGaps(context: Context, actor: Actor, dates: IsoDate[]): Promise<void> {
  const today = todayOf(context, actor);
  const recent = dates.filter((date) => date < today && date >= shiftDate(today, -RECENT_DAYS));
  return context.store.write(async (tx) => {
    await lockEmployee(tx, actor.id);
    await markAnswered(tx, actor.id, recent);
  });
}
