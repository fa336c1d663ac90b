import type { AttendanceDay } from '../clock/attendance';
import { emptyDay, leaveDaysOn } from '../clock/day';
import { summariseDay } from '../clock/summary';
import { datesOfMonth, mondayOf, monthOf, type IsoDate, type IsoMonth } from '../common/time';
import { expectsWork, type Calendar } from '../schedule/schedule';
import { isPresent } from '../team/presence';
import { isWithin, type DateSpan } from '../timesheet/employment';
import { monthRange, weekLabel, weeksOf } from '../timesheet/ranges';

export interface ShownDay extends AttendanceDay {
  /** A workday that passed with no clock event. */
  missed?: true;
}

/** A permission, or half a day of leave, leaves the rest of the day to be worked. */
export function isMissed(day: AttendanceDay, due: DateSpan[], now: number): boolean {
  const wasDue = expectsWork(day.schedule) && isWithin(due, day.date) && leaveDaysOn(day) < 1;
  return wasDue && !isPresent(day) && now >= Date.parse(day.schedule.dayEnds);
}

export function markMissed<Day extends AttendanceDay>(day: Day, due: DateSpan[], now: number): Day & ShownDay {
  return isMissed(day, due, now) ? { ...day, missed: true } : day;
}

interface MonthOf {
  month: IsoMonth;
  calendar: Calendar;
  due: DateSpan[];
  now: number;
}

/** Those of the days that are in the month, and its missed workdays, oldest first. The last copy of a day is used. */
export function withMissedDays(days: AttendanceDay[], { month, calendar, due, now }: MonthOf): ShownDay[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  return datesOfMonth(month)
    .map((date) => markMissed(byDate.get(date) ?? summariseDay(emptyDay(date, calendar), now), due, now))
    .filter(({ date, missed }) => missed || byDate.has(date));
}

export interface WeekTotal {
  monday: IsoDate;
  /** "4 – 10 Jan". A week is cut at the month's ends, so that the weeks add up to the month. */
  label: string;
  workedMinutes: number;
}

/** One month's days in the order given, each week led by its total. */
export function withWeekTotals<Day extends AttendanceDay>(days: Day[]): (Day | WeekTotal)[] {
  return days.flatMap((day) => {
    const week = weeksOf(monthRange(monthOf(day.date))).find((range) => isWithin([range], day.date));
    const daysOfWeek = days.filter(({ date }) => week && isWithin([week], date));
    if (!week || daysOfWeek[0] !== day) return [day];
    const workedMinutes = daysOfWeek.reduce((sum, each) => sum + each.workedMinutes, 0);
    return [{ monday: mondayOf(day.date), label: weekLabel(week), workedMinutes }, day];
  });
}
