import {
  daysBetween,
  HOUR_MS,
  instantAt,
  shiftDate,
  toInstant,
  type Instant,
  type IsoDate,
  type TimeOfDay,
} from '../common/time';
import type { Holiday } from '../company/company';
import { holidayOn } from './holidays';

/** A workday's hours. An end at or before the start is on the next date. */
export interface Shift {
  start?: TimeOfDay;
  end?: TimeOfDay;
}

/** How a person works from one date until the next period's. */
export interface Period {
  from: IsoDate;
  /** Null for the company's hours. */
  pattern: { id: string; name: string } | null;
  /** The cycle, with null for a day off. `days[0]` falls on `firstDate`. */
  days: (Shift | null)[];
  firstDate: IsoDate;
  timezone: string;
  graceMinutes: number;
  daysVary: boolean;
}

/** One person's. `Me` is one. */
export interface Calendar {
  /** Oldest first. The first also covers every earlier date. */
  periods: [Period, ...Period[]];
  /** The company's, among them those limited to other people's patterns. */
  holidays: Holiday[];
}

/** When a person is meant to work on a date, and where that day begins and ends. */
export interface Schedule {
  date: IsoDate;
  timezone: string;
  isWorkday: boolean;
  /** The holiday's name, if it is one for this person. */
  holiday: string | null;
  workStart: TimeOfDay | null;
  workEnd: TimeOfDay | null;
  graceMinutes: number;
  /** An empty workday is no gap in the record. */
  daysVary: boolean;
  dayBegins: Instant;
  dayEnds: Instant;
}

const AFTER_END_MS = 4 * HOUR_MS;
const BEFORE_START_MS = 2 * HOUR_MS;
const MAX_REMEMBERED_DATES = 400;

/** Whether a day that passes without an event is a gap in the record. */
export const expectsWork = ({ isWorkday, daysVary }: Schedule): boolean => isWorkday && !daysVary;

export function periodOn({ periods }: Calendar, date: IsoDate): Period {
  return periods.reduce((current, period) => (period.from <= date ? period : current));
}

export function shiftOn({ days, firstDate }: Pick<Period, 'days' | 'firstDate'>, date: IsoDate): Shift | null {
  return days[((daysBetween(firstDate, date) % days.length) + days.length) % days.length] ?? null;
}

type Hours = Pick<Schedule, 'date' | 'timezone' | 'workStart' | 'workEnd'>;

export const endsNextDay = ({ workStart, workEnd }: Hours): boolean => !!workStart && !!workEnd && workEnd <= workStart;

/** The scheduled start in epoch milliseconds, or null where there is none. */
export function startOf({ date, workStart, timezone }: Hours): number | null {
  return workStart === null ? null : instantAt(date, workStart, timezone);
}

/** The scheduled end in epoch milliseconds, or null where there is none. */
export function endOf(hours: Hours): number | null {
  const { date, workEnd, timezone } = hours;
  return workEnd === null ? null : instantAt(endsNextDay(hours) ? shiftDate(date, 1) : date, workEnd, timezone);
}

function hoursOn(period: Period, date: IsoDate): Hours {
  // The company has one start time, which it also shows on its days off.
  const shift = shiftOn(period, date) ?? (period.pattern ? null : period.days.find(Boolean));
  return { date, timezone: period.timezone, workStart: shift?.start ?? null, workEnd: shift?.end ?? null };
}

/** Midnight, moved as little as needed to keep clear of both shifts. A holiday moves nothing, as people work on them. */
function boundaryAfter(calendar: Calendar, date: IsoDate): number {
  const nextDate = shiftDate(date, 1);
  const [period, nextPeriod] = [periodOn(calendar, date), periodOn(calendar, nextDate)];
  const midnight = instantAt(nextDate, '00:00', period.timezone);
  if (!period.pattern && !nextPeriod.pattern) return midnight;
  const end = endOf(hoursOn(period, date)) ?? -Infinity;
  const start = startOf(hoursOn(nextPeriod, nextDate)) ?? Infinity;
  const [earliest, latest] = [end + AFTER_END_MS, start - BEFORE_START_MS];
  return earliest > latest ? (end + start) / 2 : Math.min(Math.max(midnight, earliest), latest);
}

function workOut(calendar: Calendar, date: IsoDate): Schedule {
  const period = periodOn(calendar, date);
  const holiday = holidayOn(calendar.holidays, date, period.pattern?.id ?? null);
  // A shift of 24 hours can swallow the whole of the next date, which then has no length.
  const endOfDay = (day: IsoDate): Instant =>
    toInstant(Math.max(boundaryAfter(calendar, day), boundaryAfter(calendar, shiftDate(day, -1))));
  return {
    ...hoursOn(period, date),
    isWorkday: !holiday && shiftOn(period, date) !== null,
    holiday: holiday?.name ?? null,
    graceMinutes: period.graceMinutes,
    daysVary: period.daysVary,
    dayBegins: endOfDay(shiftDate(date, -1)),
    dayEnds: endOfDay(date),
  };
}

const remembered = new WeakMap<Calendar, Map<IsoDate, Schedule>>();

/** People who work alike share a calendar and ask about the same few dates, so the answers are kept. */
export function scheduleFor(calendar: Calendar, date: IsoDate): Schedule {
  let known = remembered.get(calendar);
  if (!known || known.size > MAX_REMEMBERED_DATES) remembered.set(calendar, (known = new Map()));
  let schedule = known.get(date);
  if (!schedule) known.set(date, (schedule = workOut(calendar, date)));
  return schedule;
}

/** The person's day that holds this moment. For the present moment, it is their "today". */
export function dateAt(calendar: Calendar, ms: number): IsoDate {
  const instant = toInstant(ms);
  let date = instant.slice(0, 10);
  while (instant < scheduleFor(calendar, date).dayBegins) date = shiftDate(date, -1);
  while (instant >= scheduleFor(calendar, date).dayEnds) date = shiftDate(date, 1);
  return date;
}
