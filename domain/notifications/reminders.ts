import type { Absence, AttendanceToday, ClockKind, DayRecord } from '../clock/attendance';
import { countedEvents, leaveDaysOn, openIn } from '../clock/day';
import { dueAt } from '../clock/punctuality';
import { formatTime } from '../common/format';
import { datesFromTo, HOUR_MS, localTime, MINUTE_MS, shiftDate } from '../common/time';
import { dateAt, endOf, scheduleFor, type Calendar, type Schedule } from '../schedule/schedule';

const REMIND_BEFORE_START_MINUTES = 10;
const REMIND_AFTER_END_MINUTES = 15;
/** For a day with no scheduled end. */
const REMIND_AFTER_IN_HOURS = 9;
/** How far ahead reminders are set, for a phone that stays closed. iOS keeps at most 64. */
export const REMINDER_DAYS = 21;

export interface Reminder {
  kind: ClockKind;
  /** Epoch milliseconds by the server's clock. */
  at: number;
  title: string;
  body: string;
}

export interface ReminderFacts extends Pick<AttendanceToday, 'timeOff'> {
  calendar: Calendar;
  /** Yesterday and today, where they have events. */
  days: DayRecord[];
}

function clockInReminder(schedule: Schedule, absences: Absence[]): Reminder | [] {
  const due = dueAt({ schedule, absences });
  if (due === null || schedule.daysVary) return [];
  const body = `Your workday starts at ${localTime(due, schedule.timezone)}.`;
  return { kind: 'in', at: due - REMIND_BEFORE_START_MINUTES * MINUTE_MS, title: 'Time to clock in', body };
}

function clockOutReminder(day: DayRecord, expected: boolean): Reminder | [] {
  const { schedule } = day;
  const [open, end, title] = [openIn(day), endOf(schedule), 'Still clocked in'];
  if (!open || (end === null && !expected)) return [];
  if (end !== null && Date.parse(open.occurredAt) < end) {
    const body = `Your shift ended at ${schedule.workEnd}. Clock out when you finish.`;
    return { kind: 'out', at: end + REMIND_AFTER_END_MINUTES * MINUTE_MS, title, body };
  }
  // Work that begins after the scheduled end is a stretch of its own.
  const { occurredAt } = (end === null && countedEvents(day).find(({ kind }) => kind === 'in')) || open;
  const body = `You clocked in at ${formatTime(occurredAt, schedule.timezone)}. Clock out when you finish.`;
  return { kind: 'out', at: Date.parse(occurredAt) + REMIND_AFTER_IN_HOURS * HOUR_MS, title, body };
}

/** The reminders that come after this moment if the person clocks nothing more, earliest day first. */
export function planReminders({ calendar, days, timeOff }: ReminderFacts, after: number): Reminder[] {
  const today = dateAt(calendar, after);
  const clocked = days.filter((day) => countedEvents(day).length > 0);
  return datesFromTo(shiftDate(today, -1), shiftDate(today, REMINDER_DAYS))
    .flatMap((date) => {
      const [schedule, absences] = [scheduleFor(calendar, date), timeOff[date] ?? []];
      const expected = schedule.isWorkday && leaveDaysOn({ absences }) === 0;
      const day = clocked.find((candidate) => candidate.date === date);
      if (!day) return expected ? clockInReminder(schedule, absences) : [];
      return clocked.some((later) => later.date > date) ? [] : clockOutReminder(day, expected);
    })
    .filter((reminder) => reminder.at > after);
}

/** Says when this person's reminders come. */
export function describeReminders({ days, daysVary }: Calendar['periods'][number]): string {
  const late = days.some((shift) => shift?.end)
    ? `${REMIND_AFTER_END_MINUTES} minutes after your shift ends`
    : `after ${REMIND_AFTER_IN_HOURS} hours`;
  return !daysVary && days.some((shift) => shift?.start)
    ? `${REMIND_BEFORE_START_MINUTES} minutes before work starts, and if you are still clocked in ${late}.`
    : `If you are still clocked in ${late}.`;
}
