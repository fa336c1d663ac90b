import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { localDate, localTime, type Instant, type IsoDate, type IsoMonth, type TimeOfDay } from './time';

const DATE_STYLES = {
  /** Monday 11 January */
  long: 'EEEE d MMMM',
  /** Mon 11 Jan */
  short: 'EEE d MMM',
  /** 11 Jan 2027 */
  full: 'd MMM yyyy',
  /** 11 Jan */
  day: 'd MMM',
  /** Mon */
  weekday: 'EEE',
} as const;

/** A calendar date reads the same in every time zone. */
export function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string {
  return format(parseISO(date), DATE_STYLES[style]);
}

export function formatMonth(month: IsoMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

export function formatTime(instant: Instant, timezone: string): TimeOfDay {
  return localTime(Date.parse(instant), timezone);
}

/** "11 Jan 2027, 08:54" */
export function formatDateTime(instant: Instant, timezone: string): string {
  return `${formatDate(localDate(Date.parse(instant), timezone), 'full')}, ${formatTime(instant, timezone)}`;
}

/** "Today, 08:10", "Fri 8 Jan", or "23 Dec 2026" for another year. */
export function formatRecent(instant: Instant, timezone: string, today: IsoDate): string {
  const date = localDate(Date.parse(instant), timezone);
  if (date === today) return `Today, ${formatTime(instant, timezone)}`;
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
}

/** "New York" for America/New_York. */
export function formatZone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "8h 06m" */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
}

export function formatDistance(metres: number): string {
  return metres < 10_000 ? `${Math.round(metres)} m` : `${Math.round(metres / 1000)} km`;
}

/** "1 day", "2.5 days" */
export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
