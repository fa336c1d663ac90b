import { LRUCache } from 'lru-cache';
import type { Absence, AttendanceDay, AttendanceEvent, Correction, Review } from '@/domain/clock/attendance';
import { countedEvents, leaveDaysOn } from '@/domain/clock/day';
import { describeAbsence } from '@/domain/history/dayWording';
import {
  daysBetween,
  localDate,
  localTime,
  minutesOfDay,
  type Instant,
  type IsoDate,
  type TimeOfDay,
} from '@/domain/common/time';
import type { DayStatus, TimesheetDay, TimesheetTotals } from '@/domain/timesheet/timesheet';

/** Formatting a time is slow, and a company's events fall in the same few thousand minutes of a month. */
const wallClocks = new LRUCache<string, [IsoDate, TimeOfDay]>({ max: 20_000 });

function wallClockAt(instant: Instant, timezone: string): [IsoDate, TimeOfDay] {
  const key = timezone + instant.slice(0, 'YYYY-MM-DDTHH:mm'.length);
  let clock = wallClocks.get(key);
  if (!clock) {
    const ms = Date.parse(instant);
    wallClocks.set(key, (clock = [localDate(ms, timezone), localTime(ms, timezone)]));
  }
  return clock;
}

function timeOn(day: AttendanceDay, instant: Instant): string {
  const [date, time] = wallClockAt(instant, day.schedule.timezone);
  if (date === day.date) return time;
  return `${time} (${daysBetween(day.date, date) === 1 ? 'next day' : date})`;
}

const describeEvent = (day: AttendanceDay, event: AttendanceEvent): string =>
  `${event.kind === 'in' ? 'In' : 'Out'} ${timeOn(day, event.occurredAt)}`;

function describeCorrection(day: AttendanceDay, { action, eventId, author, reason }: Correction): string {
  const event = day.events.find(({ id }) => id === eventId);
  const what = event ? describeEvent(day, event) : 'Event';
  return `${what} ${action === 'add' ? 'added' : 'voided'} by ${author.fullName}: ${reason}`;
}

function describeReview({ covers, excuseLate, author, note }: Review): string {
  const outcome = !excuseLate ? 'Accepted' : covers.length > 0 ? 'Accepted and lateness excused' : 'Lateness excused';
  return `${outcome} by ${author.fullName}${note ? `: ${note}` : ''}`;
}

function notesOf(day: AttendanceDay, events: AttendanceEvent[]): string[] {
  const notes: string[] = [];
  for (const event of events) {
    if (event.note) notes.push(`${describeEvent(day, event)}: ${event.note}`);
    if (event.flags.includes('delayed')) {
      notes.push(`${describeEvent(day, event)} was received at ${timeOn(day, event.serverTime)}`);
    }
  }
  for (const tap of day.refused) notes.push(`${describeEvent(day, tap)} was refused${tap.note ? `: ${tap.note}` : ''}`);
  return notes;
}

function statusOf(day: AttendanceDay, events: AttendanceEvent[], today: IsoDate): DayStatus {
  if (day.incomplete) return 'incomplete';
  if (events.length > 0) return day.clockOut ? 'worked' : 'open';
  if (leaveDaysOn(day) >= 1) return 'leave';
  return day.schedule.isWorkday && day.date < today ? 'missing' : 'unclocked';
}

const permittedMinutes = (absence: Absence): number =>
  absence.kind === 'permission' ? minutesOfDay(absence.toTime) - minutesOfDay(absence.fromTime) : 0;

export function toTimesheetDay(day: AttendanceDay, today: IsoDate): TimesheetDay {
  const events = countedEvents(day);
  const status = statusOf(day, events, today);
  return {
    date: day.date,
    status,
    isWorkday: day.schedule.isWorkday,
    clockIn: day.clockIn && timeOn(day, day.clockIn),
    clockOut: day.clockOut && timeOn(day, day.clockOut),
    allTimes: events.length > (status === 'worked' ? 2 : 1) ? events.map((event) => describeEvent(day, event)) : [],
    workedMinutes: status === 'worked' || day.workedMinutes > 0 ? day.workedMinutes : null,
    lateness: day.lateness,
    flags: day.flags,
    awaitingReview: day.awaitingReview,
    corrections: day.corrections.map((correction) => describeCorrection(day, correction)),
    reviews: day.reviews.map(describeReview),
    notes: notesOf(day, events),
    absences: day.absences.map(describeAbsence),
    leaveDays: leaveDaysOn(day),
    permissionMinutes: day.absences.reduce((sum, absence) => sum + permittedMinutes(absence), 0),
  };
}

export function totalsOf(days: TimesheetDay[]): TimesheetTotals {
  const sum = (amount: (day: TimesheetDay) => number | boolean | null): number =>
    days.reduce((total, day) => total + Number(amount(day)), 0);
  return {
    workedMinutes: sum((day) => day.workedMinutes),
    minutesAwaitingReview: sum((day) => day.awaitingReview.length > 0 && day.workedMinutes),
    daysAwaitingReview: sum((day) => day.awaitingReview.length > 0),
    daysPresent: sum((day) => day.clockIn !== null || day.clockOut !== null),
    incompleteDays: sum((day) => day.status === 'incomplete'),
    openDays: sum((day) => day.status === 'open'),
    missingDays: sum((day) => day.status === 'missing'),
    lateDays: sum((day) => day.lateness === 'late'),
    leaveDays: sum((day) => day.leaveDays),
    permissionMinutes: sum((day) => day.permissionMinutes),
  };
}
