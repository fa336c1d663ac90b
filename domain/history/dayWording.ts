import type { Absence, AttendanceDay, AttendanceEvent, Correction, Review } from '../clock/attendance';
import { formatDateTime, formatDistance, formatDuration, formatTime } from '../common/format';
import { leaveDaysOn } from '../clock/day';
import { describeArrival, timeOnDay } from './eventTimes';

export { eventTime, timeOnDay } from './eventTimes';

function describeEmptyDay(day: AttendanceDay): string {
  const { isWorkday, holiday } = day.schedule;
  if (leaveDaysOn(day) >= 1) return 'Time off';
  return isWorkday ? 'No clock events' : (holiday ?? 'Day off');
}

/** "08:58 – 17:04", with "now" for a day that is still open and "?" for what is missing. */
export function describeTimes(day: AttendanceDay): string {
  const { clockIn, clockOut, incomplete, schedule } = day;
  if (!clockIn && !clockOut) return describeEmptyDay(day);
  const start = clockIn ? formatTime(clockIn, schedule.timezone) : '?';
  const open = incomplete ? '?' : 'now';
  return `${start} – ${clockOut ? formatTime(clockOut, schedule.timezone) : open}`;
}

/** Empty while the day is open. The known part of an incomplete day counts in the totals, so it shows. */
export function describeHours({ incomplete, workedMinutes, clockOut }: AttendanceDay): string {
  if (incomplete) return workedMinutes > 0 ? `${formatDuration(workedMinutes)} · Incomplete` : 'Incomplete';
  return clockOut ? formatDuration(workedMinutes) : '';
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

/** What a reviewer should know of how an event came: that it waited, what the phone's clock read, and on what device. */
export function describeTiming(event: AttendanceEvent, day: AttendanceDay): string[] {
  const { flags, deviceTime, sentAt, sharedWith, device } = event;
  const clockSaid = `The phone’s clock said ${timeOnDay(deviceTime, day)}`;
  const lines = [
    describeArrival(event, day),
    sentAt
      ? `${clockSaid} at the tap, and ${timeOnDay(sentAt, day)} when it was received at ${timeOnDay(event.serverTime, day)}`
      : flags.includes('needs_review') && clockSaid,
    sharedWith?.[0] && `The same device also clocked for ${sharedWith.map(({ fullName }) => fullName).join(', ')}`,
    device && `From ${device}`,
  ];
  return lines.flatMap((line) => line || []);
}

export function describeAbsence(absence: Absence): string {
  if (absence.kind === 'permission') return `Permission ${absence.fromTime} – ${absence.toTime}`;
  return absence.days < 1 ? `${absence.label}, half day` : absence.label;
}

export function describeCorrection({ action, author, requestedBy, createdAt }: Correction, timezone: string): string {
  const asked = requestedBy ? `, as asked by ${requestedBy.fullName}` : '';
  return `${action === 'add' ? 'Added' : 'Voided'} by ${author.fullName}${asked}, ${formatDateTime(createdAt, timezone)}`;
}

export function describeDecision({ covers, excuseLate, excuses = [], withdraws = [] }: Review): string {
  if (withdraws.length > 0) return 'Excuse withdrawn';
  const has = (flag: string): boolean => excuses.some((key) => key.startsWith(`${flag}:`));
  const late = has('late') || (excuseLate && excuses.length === 0);
  const excused = [late && 'lateness', has('left_early') && 'leaving early'].filter(Boolean).join(' and ');
  if (!excused) return 'Accepted';
  return `${covers.length > 0 ? `Accepted and ${excused}` : excused.replace('l', 'L')} excused`;
}

export function describeReview(review: Review, timezone: string): string {
  return `${describeDecision(review)} by ${review.author.fullName}, ${formatDateTime(review.createdAt, timezone)}`;
}
