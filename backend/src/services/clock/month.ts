import type { AttendanceMonth, DayBrief } from '@/domain/clock/briefs';
import { toInstant, type IsoMonth } from '@/domain/common/time';
import type { Context } from '../../context';
import { toFlags } from '../../database/factRows';
import { sharedRead } from '../../database/sharedRead';
import { todayOf, type Actor } from '../auth/sessions';
import { dueSpansOf } from '../timesheet/employment';
import { boundsOf, loadDays, monthSpan, type Span } from './days';

const FEW_DAYS = 4;

const summariesIn = sharedRead<Pick<Span, 'from' | 'to'>>()('employeeId', (db, { keys, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select(['employeeId', 'date', 'plain', 'clockIn', 'clockOut', 'workedMinutes'])
    .select(['lateness', 'leftEarly', 'flags', 'awaitingReview'])
    .where('employeeId', 'in', keys)
    .where((eb) => eb.between('date', from, to))
    .orderBy('employeeId')
    .orderBy('date'),
);

export async function describeMonth(
  context: Context,
  actor: Actor,
  { month, brief }: { month: IsoMonth; brief: boolean },
): Promise<AttendanceMonth> {
  const [db, span, today] = [context.store.read, monthSpan(actor.id, month), todayOf(context, actor)];
  const [due, summaries] = await Promise.all([
    dueSpansOf(db, actor.id),
    brief ? summariesIn(db, { keys: [actor.id], ...boundsOf(month) }) : [],
  ]);
  if (!brief) return { days: await loadDays(db, actor.workplace, span, context.now()), briefs: [], due };

  const briefs: DayBrief[] = [];
  const others: string[] = [];
  for (const row of summaries) {
    const { date, plain, clockIn, clockOut, workedMinutes, lateness, leftEarly } = row;
    if (!plain || clockIn === null || clockOut === null || date >= today) {
      others.push(date);
      continue;
    }
    const day: DayBrief = { date, clockIn: toInstant(clockIn), clockOut: toInstant(clockOut), workedMinutes };
    if (lateness) day.lateness = lateness;
    if (leftEarly) day.leftEarly = leftEarly;
    if (row.flags) day.flags = toFlags(row.flags);
    if (row.awaitingReview) day.awaitingReview = toFlags(row.awaitingReview);
    briefs.push(day);
  }
  // A few days far apart are cheaper to read one by one than with all that lies between them.
  const spans = others.length > FEW_DAYS ? [span] : others.map((date) => ({ ...span, from: date, to: date }));
  const days = await Promise.all(spans.map((part) => loadDays(db, actor.workplace, part, context.now())));
  return { days: days.flat().filter(({ date }) => others.includes(date)), briefs, due };
}
