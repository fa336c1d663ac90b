import { offsetAt } from './zones';

/** `YYYY-MM-DD`: a calendar date, in no time zone. */
export type IsoDate = string;
/** `YYYY-MM` */
export type IsoMonth = string;
/** `HH:mm` */
export type TimeOfDay = string;
/** ISO 8601 in UTC with milliseconds, so that two instants also compare as strings. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_REMEMBERED_DATES = 2000;
const dateTexts = new Map<number, IsoDate>();

/** `toISOString` costs as much as reading a row, and everyone asks about the same few dates. */
function dateOfDay(daysSince1970: number): IsoDate {
  let date = dateTexts.get(daysSince1970);
  if (date === undefined) {
    if (dateTexts.size >= MAX_REMEMBERED_DATES) dateTexts.clear();
    date = new Date(daysSince1970 * DAY_MS).toISOString().slice(0, -'T00:00:00.000Z'.length);
    dateTexts.set(daysSince1970, date);
  }
  return date;
}

const TWO_DIGITS = Array.from({ length: 100 }, (_, value) => String(value).padStart(2, '0'));

export function toInstant(ms: number): Instant {
  const day = Math.floor(ms / DAY_MS);
  const rest = Math.floor(ms - day * DAY_MS);
  const count = (unit: number, below: number): string | undefined => TWO_DIGITS[Math.floor(rest / unit) % below];
  const minute = `T${count(HOUR_MS, 24)}:${count(MINUTE_MS, 60)}:`;
  const second = `${count(1000, 60)}.${count(10, 100)}${rest % 10}Z`;
  return dateOfDay(day) + minute + second;
}

function wallClock(ms: number, timezone: string): string {
  return toInstant(ms + offsetAt(ms, timezone) * MINUTE_MS);
}

export function localDate(ms: number, timezone: string): IsoDate {
  return wallClock(ms, timezone).slice(0, 10);
}

export function localTime(ms: number, timezone: string): TimeOfDay {
  return wallClock(ms, timezone).slice(11, 16);
}

/**
 * The moment, in epoch milliseconds, at which clocks in the zone show this date and time. Of an hour that they repeat
 * it is the first. A time that they skip is read as if they had not yet been put forward.
 */
export function instantAt(date: IsoDate, time: TimeOfDay, timezone: string): number {
  const wall = Date.parse(date) + minutesOfDay(time) * MINUTE_MS;
  const before = offsetAt(wall - DAY_MS, timezone);
  const after = offsetAt(wall + DAY_MS, timezone);
  const holds = (offset: number): boolean => offsetAt(wall - offset * MINUTE_MS, timezone) === offset;
  return wall - (before === after || holds(before) || !holds(after) ? before : after) * MINUTE_MS;
}

export function minutesOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return dateOfDay(Date.parse(date) / DAY_MS + days);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function latestOf(first: IsoDate, ...others: IsoDate[]): IsoDate {
  return others.reduce((latest, date) => (date > latest ? date : latest), first);
}

/** Every date from one to the other, both included. */
export function datesFromTo(from: IsoDate, to: IsoDate): IsoDate[] {
  return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, i) => shiftDate(from, i));
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** The first day of the date's week. */
export function mondayOf(date: IsoDate): IsoDate {
  return shiftDate(date, -((weekdayOf(date) + 6) % 7));
}

export function monthOf(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: IsoMonth, months: number): IsoMonth {
  const first = new Date(`${month}-01`);
  return monthOf(toInstant(first.setUTCMonth(first.getUTCMonth() + months)));
}

export function datesOfMonth(month: IsoMonth): IsoDate[] {
  return datesFromTo(`${month}-01`, shiftDate(`${shiftMonth(month, 1)}-01`, -1));
}

export function isIsoDate(text: string): boolean {
  const ms = Date.parse(text);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(ms) && toInstant(ms).startsWith(text);
}

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}
