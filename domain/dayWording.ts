import type { AttendanceDay, AttendanceEvent } from './attendance';
import { formatDateTime, formatDistance, formatDuration, formatTime } from './format';
import { localDate, type Instant } from './time';

/** One line about an event or a review, in the app and in the console. */
export interface Detail {
  icon: `${'location' | 'cloud-done' | 'phone-portrait' | 'chatbubble' | 'create' | 'checkmark-done'}-outline`;
  /** Who did it, and when. */
  label?: string;
  value: string;
}

/** "08:54 – 17:02" */
export function timesOf({ clockIn, clockOut, incomplete, schedule, absences }: AttendanceDay): string {
  if (!clockIn && !clockOut) return absences.length > 0 ? 'Time off' : 'No clock events';
  const start = clockIn ? formatTime(clockIn, schedule.timezone) : '?';
  const open = incomplete ? '?' : 'now';
  return `${start} – ${clockOut ? formatTime(clockOut, schedule.timezone) : open}`;
}

export function hoursOf(day: AttendanceDay): string {
  if (day.incomplete) return 'Incomplete';
  return day.clockOut ? formatDuration(day.workedMinutes) : '';
}

export function dayFigures(day: AttendanceDay): { label: string; value: string }[] {
  const time = (instant: Instant | null): string => (instant ? formatTime(instant, day.schedule.timezone) : '–');
  return [
    { label: 'In', value: time(day.clockIn) },
    { label: 'Out', value: time(day.clockOut) },
    { label: 'Worked', value: day.incomplete ? 'Incomplete' : formatDuration(day.workedMinutes) },
  ];
}

/** The time alone, or with its date where that is not the day's own. */
export function momentIn({ date, schedule: { timezone } }: AttendanceDay, instant: Instant): string {
  return (localDate(Date.parse(instant), timezone) === date ? formatTime : formatDateTime)(instant, timezone);
}

function placeOf({ site, distanceM, accuracyM }: AttendanceEvent): string {
  if (accuracyM === null) return 'No position';
  const place =
    site && distanceM !== null ? `${formatDistance(distanceM)} from ${site.name}` : 'No work location assigned';
  return `${place} · ${accuracyM > 0 ? `±${formatDistance(accuracyM)}` : 'accuracy unknown'}`;
}

export function eventDetails(event: AttendanceEvent, day: AttendanceDay): Detail[] {
  const when = (instant: Instant): string => momentIn(day, instant);
  const details: Detail[] = event.correctionId ? [] : [{ icon: 'location-outline', value: placeOf(event) }];
  if (event.flags.includes('delayed')) {
    details.push({
      icon: 'cloud-done-outline',
      value: `Tapped ${when(event.occurredAt)}, received ${when(event.serverTime)}`,
    });
  }
  if (event.flags.includes('needs_review')) {
    details.push({ icon: 'phone-portrait-outline', value: `The phone’s clock said ${when(event.deviceTime)}` });
  }
  if (event.note) details.push({ icon: 'chatbubble-outline', value: event.note });
  for (const { eventId, action, author, reason, createdAt } of day.corrections) {
    if (eventId !== event.id) continue;
    const label = `${action === 'add' ? 'Added' : 'Voided'} by ${author.fullName}, ${formatDateTime(createdAt, day.schedule.timezone)}`;
    details.push({ icon: 'create-outline', label, value: reason });
  }
  return details;
}

export function reviewDetails({ reviews, schedule }: AttendanceDay): Detail[] {
  return reviews.map(({ author, createdAt, excuseLate, note }) => ({
    icon: 'checkmark-done-outline',
    label: `${author.fullName}, ${formatDateTime(createdAt, schedule.timezone)}`,
    value: `${excuseLate ? 'Accepted, lateness excused' : 'Accepted'}${note ? `: ${note}` : ''}`,
  }));
}

export const REFUSED_TAPS_NOTE = 'These came out of order and count for nothing. A reviewer can add one to the day.';
