import type { AttendanceMonth, DayBrief } from '@/domain/clock/briefs';
import { toInstant, type IsoMonth } from '@/domain/common/time';
import type { Context } from '../../context';
import { toFlags } from '../../database/factRows';
import { prepared } from '../../database/prepared';
import { todayOf, type Actor } from '../auth/sessions';
import { dueSpansOf } from '../timesheet/employment';
import { loadDays, monthSpan, type Span } from './days';

const FEW_DAYS = 4;

const summariesIn = prepared<Span>()((db, { employeeId, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select([
      'date',
      'plain',
      'clockIn',
      'clockOut',
      'workedMinutes',
      'lateness',
      'leftEarly',
      'flags',
      'awaitingReview',
    ])
    .where('employeeId', '=', employeeId)
    .where((eb) => eb.between('date', from, to))
    .orderBy('date'),
);

export async function describeMonth(
  context: Context,
  actor: Actor,
  { month, brief }: { month: IsoMonth; brief: boolean },
): Promise<AttendanceMonth> {
  const [db, span, today] = [context.store.read, monthSpan(actor.id, month), todayOf(context, actor)];
  const due = await dueSpansOf(db, actor.id);
  if (!brief) return { days: await loadDays(db, actor.workplace, span, context.now()), briefs: [], due };

  const briefs: DayBrief[] = [];
  const others: string[] = [];
  for (const row of await summariesIn(db, span)) {
    const { date, plain, clockIn, clockOut, workedMinutes, lateness, leftEarly } = row;
    if (!plain || clockIn === null || clockOut === null || date >= today) {
      others.push(date);
      continue;
    }
    const [flags, awaitingReview] = [toFlags(row.flags), toFlags(row.awaitingReview)];
    briefs.push({
      date,
      clockIn: toInstant(clockIn),
      clockOut: toInstant(clockOut),
      workedMinutes,
      lateness,
      leftEarly,
      flags,
      awaitingReview,
    });
  }
  // A few days far apart are cheaper to read one by one than with all that lies between them.
  const spans = others.length > FEW_DAYS ? [span] : others.map((date) => ({ ...span, from: date, to: date }));
  const days = await Promise.all(spans.map((part) => loadDays(db, actor.workplace, part, context.now())));
  return { days: days.flat().filter(({ date }) => others.includes(date)), briefs, due };
}
