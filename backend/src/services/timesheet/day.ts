import type { AttendanceDay, AttendanceEvent, Correction, Review } from '@/domain/clock/attendance';
import { countedEvents, leaveDaysOn } from '@/domain/clock/day';
import { permissionSpan } from '@/domain/clock/punctuality';
import { DAY_MS, MINUTE_MS, toInstant } from '@/domain/common/time';
import { offsetAt } from '@/domain/common/zones';
import { describeAbsence, describeDecision } from '@/domain/history/dayWording';
import { isMissed } from '@/domain/history/month';
import type { Schedule } from '@/domain/schedule/schedule';
import type { DateSpan } from '@/domain/timesheet/employment';
import type { DayStatus, TimesheetDay } from '@/domain/timesheet/timesheet';
import { toFlags } from '../../database/factRows';
import type { SummaryRow } from '../../database/tables/attendance';

/** Formatting each time through a Date would take a third of an export. */
const TIMES = Array.from({ length: DAY_MS / MINUTE_MS }, (_, minute) => toInstant(minute * MINUTE_MS).slice(11, 16));

function timeOn({ date, timezone }: Schedule, ms: number): string {
  const wall = ms + offsetAt(ms, timezone) * MINUTE_MS;
  const time = TIMES[Math.floor((wall % DAY_MS) / MINUTE_MS)] ?? '';
  const daysLater = Math.floor((wall - Date.parse(date)) / DAY_MS);
  return daysLater === 0 ? time : `${time} (${daysLater === 1 ? 'next day' : toInstant(wall).slice(0, 10)})`;
}

const describeEvent = ({ schedule }: AttendanceDay, event: AttendanceEvent): string =>
  `${event.kind === 'in' ? 'In' : 'Out'} ${timeOn(schedule, Date.parse(event.occurredAt))}`;

function describeCorrection(day: AttendanceDay, { action, eventId, author, requestedBy, reason }: Correction): string {
  const event = day.events.find(({ id }) => id === eventId);
  const what = event ? describeEvent(day, event) : 'Event';
  const asked = requestedBy ? `, as asked by ${requestedBy.fullName}` : '';
  return `${what} ${action === 'add' ? 'added' : 'voided'} by ${author.fullName}${asked}: ${reason}`;
}

function describeReview(review: Review): string {
  return `${describeDecision(review)} by ${review.author.fullName}${review.note ? `: ${review.note}` : ''}`;
}

function notesOf(day: AttendanceDay, events: AttendanceEvent[]): string[] {
  const notes: string[] = [];
  for (const event of events) {
    if (event.note) notes.push(`${describeEvent(day, event)}: ${event.note}`);
    if (event.flags.includes('delayed')) {
      notes.push(`${describeEvent(day, event)} was received at ${timeOn(day.schedule, Date.parse(event.serverTime))}`);
    }
  }
  for (const tap of day.refused) {
    if (!tap.usedBy) notes.push(`${describeEvent(day, tap)} was refused${tap.note ? `: ${tap.note}` : ''}`);
  }
  return notes;
}

function statusOf(day: AttendanceDay, due: DateSpan[], now: number): DayStatus {
  if (day.incomplete) return 'incomplete';
  if (day.clockIn) return day.clockOut ? 'worked' : 'open';
  if (leaveDaysOn(day) >= 1) return 'leave';
  return isMissed(day, due, now) ? 'missing' : 'unclocked';
}

/** A permission may have been approved before its day became free, and released data holds some that overlap. */
function permittedMinutes(day: AttendanceDay): number {
  if (!day.schedule.isWorkday || leaveDaysOn(day) >= 1) return 0;
  const spans = day.absences.flatMap((absence) =>
    absence.kind === 'permission' ? permissionSpan(day.schedule, absence) : [],
  );
  let [ms, reached] = [0, 0];
  for (const { from, to } of spans.sort((a, b) => a.from - b.from)) {
    ms += Math.max(0, to - Math.max(from, reached));
    reached = Math.max(reached, to);
  }
  return ms / MINUTE_MS;
}

export function toTimesheetDay(day: AttendanceDay, due: DateSpan[], now: number): TimesheetDay {
  const { schedule, clockIn, clockOut } = day;
  const [events, status] = [countedEvents(day), statusOf(day, due, now)];
  return {
    date: day.date,
    status,
    isWorkday: schedule.isWorkday,
    holiday: schedule.holiday,
    timezone: schedule.timezone,
    clockIn: clockIn && timeOn(schedule, Date.parse(clockIn)),
    clockOut: clockOut && timeOn(schedule, Date.parse(clockOut)),
    allTimes: events.length > (status === 'worked' ? 2 : 1) ? events.map((event) => describeEvent(day, event)) : [],
    workedMinutes: status === 'worked' || day.workedMinutes > 0 ? day.workedMinutes : null,
    lateness: day.lateness,
    leftEarly: day.leftEarly,
    flags: day.flags,
    awaitingReview: day.awaitingReview,
    corrections: day.corrections.map((correction) => describeCorrection(day, correction)),
    reviews: day.reviews.map(describeReview),
    notes: notesOf(day, events),
    absences: day.absences.map(describeAbsence),
    leaveDays: leaveDaysOn(day),
    permissionMinutes: permittedMinutes(day),
  };
}

type PlainSummary = Pick<
  SummaryRow,
  'clockIn' | 'clockOut' | 'workedMinutes' | 'lateness' | 'leftEarly' | 'flags' | 'awaitingReview'
>;

/** The row of a day that is over, and was one In and one Out with nothing to explain. */
export function plainRow(summary: PlainSummary, schedule: Schedule): TimesheetDay {
  const { date, isWorkday, holiday, timezone } = schedule;
  const { workedMinutes, lateness, leftEarly } = summary;
  return {
    date,
    status: 'worked',
    isWorkday,
    holiday,
    timezone,
    clockIn: timeOn(schedule, Number(summary.clockIn)),
    clockOut: timeOn(schedule, Number(summary.clockOut)),
    allTimes: [],
    workedMinutes,
    lateness,
    leftEarly,
    flags: toFlags(summary.flags),
    awaitingReview: toFlags(summary.awaitingReview),
    corrections: [],
    reviews: [],
    notes: [],
    absences: [],
    leaveDays: 0,
    permissionMinutes: 0,
  };
}
