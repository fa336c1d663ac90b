import type { AttendanceToday } from '@/domain/clock/attendance';
import { standingEvents } from '@/domain/clock/day';
import { DAYS_BEFORE, lateOutUntil } from '@/domain/clock/order';
import { shiftDate, toInstant } from '@/domain/common/time';
import { REMINDER_DAYS } from '@/domain/notifications/reminders';
import type { Context } from '../../context';
import { todayOf, type Actor } from '../auth/sessions';
import { recentGaps } from '../team/gaps';
import { loadDays } from './days';

/** What Home and the reminders need of the actor's days. */
export async function describeToday(context: Context, actor: Actor): Promise<AttendanceToday> {
  const [now, today] = [context.now(), todayOf(context, actor)];
  const span = { employeeId: actor.id, from: shiftDate(today, -DAYS_BEFORE), to: shiftDate(today, REMINDER_DAYS) };
  const [recorded, gaps] = await Promise.all([
    loadDays(context.store.read, actor.workplace, span, now),
    recentGaps(context, actor),
  ]);
  const yesterday = shiftDate(today, -1);
  // After a shift of 24 hours, the day that can still be closed may be the one before yesterday.
  const days = recorded.filter(
    (day) => day.date >= yesterday || standingEvents(day).some((event) => now <= lateOutUntil(event, day.schedule)),
  );
  return {
    now: toInstant(now),
    days: days.filter(({ date }) => date <= today),
    gaps,
    timeOff: Object.fromEntries(
      days.filter(({ absences }) => absences.length > 0).map((day) => [day.date, day.absences]),
    ),
  };
}
