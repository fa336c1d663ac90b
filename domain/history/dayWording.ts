import type { Absence, AttendanceDay, AttendanceEvent, Correction, Review } from '../clock/attendance';
import { formatDateTime, formatDistance, formatDuration, formatTime } from '../common/format';
import { localDate, type Instant } from '../common/time';

/** "08:58 – 17:04", with "now" for a day that is still open and "?" for what is missing. */
export function describeTimes({ clockIn, clockOut, incomplete, schedule, absences }: AttendanceDay): string {
  if (!clockIn && !clockOut) return absences.length > 0 ? 'Time off' : 'No clock events';
  const start = clockIn ? formatTime(clockIn, schedule.timezone) : '?';
  const open = incomplete ? '?' : 'now';
  return `${start} – ${clockOut ? formatTime(clockOut, schedule.timezone) : open}`;
}

/** Empty while the day is open. */
export function describeHours(day: AttendanceDay): string {
  if (day.incomplete) return 'Incomplete';
  return day.clockOut ? formatDuration(day.workedMinutes) : '';
}

/** The time alone on the day's own date, and with the date on any other. */
export function timeOnDay(instant: Instant, { date, schedule: { timezone } }: AttendanceDay): string {
  return (localDate(Date.parse(instant), timezone) === date ? formatTime : formatDateTime)(instant, timezone);
}

export function describeAccuracy(accuracyM: number): string {
  return accuracyM > 0 ? `±${formatDistance(accuracyM)}` : 'Unknown';
}

/** "30 m from Head office · ±12 m" */
export function describePlace({ site, distanceM, accuracyM }: AttendanceEvent): string {
  if (accuracyM === null) return 'No position';
  const place =
    site && distanceM !== null ? `${formatDistance(distanceM)} from ${site.name}` : 'No work location assigned';
  return `${place} · ${accuracyM > 0 ? describeAccuracy(accuracyM) : 'accuracy unknown'}`;
}

/** What a reviewer should know about an event's time: that it waited, or that the phone's clock was far off. */
export function describeTiming(event: AttendanceEvent, day: AttendanceDay): string[] {
  const lines: string[] = [];
  if (event.flags.includes('delayed')) {
    lines.push(`Tapped ${timeOnDay(event.occurredAt, day)}, received ${timeOnDay(event.serverTime, day)}`);
  }
  if (event.flags.includes('needs_review')) lines.push(`The phone’s clock said ${timeOnDay(event.deviceTime, day)}`);
  return lines;
}

export function describeAbsence(absence: Absence): string {
  if (absence.kind === 'permission') return `Permission ${absence.fromTime} – ${absence.toTime}`;
  return absence.days < 1 ? `${absence.label}, half day` : absence.label;
}

export function describeCorrection({ action, author, createdAt }: Correction, timezone: string): string {
  return `${action === 'add' ? 'Added' : 'Voided'} by ${author.fullName}, ${formatDateTime(createdAt, timezone)}`;
}

export function describeReview({ excuseLate, author, createdAt }: Review, timezone: string): string {
  const decision = excuseLate ? 'Accepted and lateness excused' : 'Accepted';
  return `${decision} by ${author.fullName}, ${formatDateTime(createdAt, timezone)}`;
}
