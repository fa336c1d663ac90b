import type { ClockKind, DayRecord } from '../clock/attendance';
import { dateAt, scheduleFor, type Calendar } from '../schedule/schedule';
import { dueAt } from '../clock/punctuality';
import { countedEvents, openIn } from '../clock/day';
import { datesFromTo, HOUR_MS, localTime, MINUTE_MS, shiftDate, type IsoDate } from '../common/time';

export const REMIND_BEFORE_START_MINUTES = 10;
export const REMIND_AFTER_IN_HOURS = 9;
/** How far ahead reminders are set, for a phone that stays closed. iOS keeps at most 64. */
export const REMINDER_DAYS = 21;

export interface Reminder {
  kind: ClockKind;
  /** Epoch milliseconds by the server's clock. */
  at: number;
  title: string;
  body: string;
}

/** Approved time off, by date. */
export type TimeOff = Record<IsoDate, DayRecord['absences']>;

export interface ReminderFacts {
  calendar: Calendar;
  /** Yesterday and today, where they have events. */
  days: DayRecord[];
  timeOff: TimeOff;
}

function clockInReminder(date: IsoDate, { calendar, timeOff }: ReminderFacts): Reminder | [] {
  const schedule = scheduleFor(calendar, date);
  const due = dueAt({ schedule, absences: timeOff[date] ?? [] });
  if (due === null || schedule.daysVary) return [];
  const [start, at] = [localTime(due, schedule.timezone), due - REMIND_BEFORE_START_MINUTES * MINUTE_MS];
  return { kind: 'in', at, title: 'Time to clock in', body: `Your workday starts at ${start}.` };
}

function clockOutReminder(firstIn: number, timezone: string): Reminder {
  const body = `You clocked in at ${localTime(firstIn, timezone)}. Clock out when you finish.`;
  return { kind: 'out', at: firstIn + REMIND_AFTER_IN_HOURS * HOUR_MS, title: 'Still clocked in', body };
}

/** The reminders that are still to come if the person clocks nothing more, earliest day first. */
export function planReminders(facts: ReminderFacts, now: number): Reminder[] {
  const { calendar, days, timeOff } = facts;
  const today = dateAt(calendar, now);
  const { timezone } = scheduleFor(calendar, today);
  return datesFromTo(shiftDate(today, -1), shiftDate(today, REMINDER_DAYS))
    .filter(
      (date) => scheduleFor(calendar, date).isWorkday && !timeOff[date]?.some((absence) => absence.kind === 'leave'),
    )
    .flatMap((date) => {
      const day = days.find((candidate) => candidate.date === date);
      const firstIn = countedEvents(day).find((event) => event.kind === 'in');
      if (!firstIn) return clockInReminder(date, facts);
      const movedOn = days.some((later) => later.date > date && countedEvents(later).length > 0);
      return openIn(day) && !movedOn ? clockOutReminder(Date.parse(firstIn.occurredAt), timezone) : [];
    })
    .filter((reminder) => reminder.at > now);
}
