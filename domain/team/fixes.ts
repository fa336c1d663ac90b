import type { AttendanceDay, AttendanceEvent, DayFix } from '../clock/attendance';
import type { Tone } from '../clock/flags';
import { formatDate, formatDateTime } from '../common/format';
import { timeOnDay } from '../history/dayWording';
import type { DayChange, FlaggedDay } from './team';

/** The most events that one fix adds, and the most that it voids. */
export const MAX_FIX_EVENTS = 12;
export const MAX_FIXES_PER_DAY = 20;
export const MAX_OPEN_FIXES = 100;

export const FIX_STATUSES: Record<DayFix['status'], { label: string; tone?: Tone }> = {
  pending: { label: 'Fix pending', tone: 'warning' },
  approved: { label: 'Fix approved', tone: 'good' },
  rejected: { label: 'Fix rejected', tone: 'bad' },
  cancelled: { label: 'Fix cancelled' },
};

export const openFix = (day: AttendanceDay): DayFix | undefined => day.fixes.find(({ status }) => status === 'pending');

/** The newest first. One that its owner cancelled concerns nobody. */
export const shownFixes = (day: AttendanceDay): DayFix[] =>
  day.fixes.filter(({ status }) => status !== 'cancelled').reverse();

export const nameFix = ({ employee, date }: FlaggedDay): string =>
  `the fix of ${employee.fullName} for ${formatDate(date, 'short')}`;

/** "the clock-in at 08:50" */
export function nameEvent(event: Pick<AttendanceEvent, 'kind' | 'occurredAt'>, day: AttendanceDay): string {
  return `the clock-${event.kind} at ${timeOnDay(event.occurredAt, day)}`;
}

/** A line for each event that is voided or added. */
export function describeChange({ add, voidEventIds }: DayChange, day: AttendanceDay): string[] {
  return [
    ...day.events.filter(({ id }) => voidEventIds.includes(id)).map((event) => `Void ${nameEvent(event, day)}`),
    ...add.map(({ kind, at }) => `Add a clock-${kind} at ${timeOnDay(at, day)}`),
  ];
}

/** Null while nobody has decided it. */
export function describeDecision({ status, decidedBy, decidedAt }: DayFix, day: AttendanceDay): string | null {
  if (!decidedBy || !decidedAt) return null;
  return `${status === 'approved' ? 'Approved' : 'Rejected'} by ${decidedBy.fullName}, ${formatDateTime(decidedAt, day.schedule.timezone)}`;
}
