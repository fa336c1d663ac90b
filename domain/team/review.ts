import type { AttendanceDay, AttendanceEvent } from '../clock/attendance';
import { countedEvents } from '../clock/day';
import { formatDate } from '../common/format';
import type { IsoDate } from '../common/time';
import { describeHours, describeTimes } from '../history/dayWording';
import type { ShownDay } from '../history/month';
import { nameEvent } from './fixes';
import type { CorrectionInput, DayPreview, FlaggedDay, ListedMember, MemberMonth } from './team';

export const SEEN_BY_EMPLOYEE = 'The employee sees it, with your name.';

export const closedNote = (through: IsoDate): string =>
  `Pay is closed through ${formatDate(through, 'full')}. This day can change only if HR reopens it.`;

/** "Due 09:00 – 17:00, 10 min grace" */
export function describeExpected({ schedule }: AttendanceDay): string {
  const { isWorkday, holiday, workStart, workEnd, graceMinutes } = schedule;
  if (!isWorkday) return holiday ?? 'Not a workday';
  if (!workStart && !workEnd) return 'No fixed hours';
  const hours = workStart && workEnd ? `${workStart} – ${workEnd}` : workStart ? `at ${workStart}` : `until ${workEnd}`;
  return `Due ${hours}, ${graceMinutes} min grace`;
}

/** What a reviewer can do to one event, in the words of its button and dialog. */
export interface EventRemedy {
  verb: 'Void' | 'Use';
  title: string;
  effect: string;
  done: string;
  correction: CorrectionInput;
}

/** A counted event can be voided and a refused tap used. Null once that has been done, and on a closed day. */
export function remedyFor(event: AttendanceEvent, day: FlaggedDay): EventRemedy | null {
  const { kind, occurredAt } = event;
  if (event.voided || event.usedBy || day.closedThrough) return null;
  if (event.syncState !== 'failed') {
    return {
      verb: 'Void',
      title: `Void ${nameEvent(event, day)}`,
      effect: 'It stays on record and no longer counts.',
      done: 'Event voided',
      correction: { voidEventId: event.id },
    };
  }
  if (countedEvents(day).some((other) => other.kind === kind && other.occurredAt === occurredAt)) return null;
  return {
    verb: 'Use',
    title: `Use ${nameEvent(event, day)}`,
    effect: 'It counts from now on. If it replaces another event, void that one too.',
    done: 'Event added',
    correction: { kind, at: occurredAt },
  };
}

/** "09:00 – 17:00 · 8h 00m" */
export const describeOutcome = (day: AttendanceDay): string =>
  [describeTimes(day), describeHours(day)].filter(Boolean).join(' · ');

/** What must not be overlooked in the result of a change that was made on `date`. */
export function previewWarning({ before, after }: DayPreview, date = before.date): string | null {
  if (after.date !== date) return `This ends the shift of ${formatDate(after.date, 'long')}, and counts for that day.`;
  if (!after.incomplete) return null;
  const missing = after.flags.includes('missing_clock_out') ? 'clock-out' : 'clock-in';
  return `The day ${before.incomplete ? 'will still' : 'will then'} lack a ${missing}, so not all its hours will count.`;
}

/** As map apps read them. Null for an event with no position. */
export function coordinatesOf({ lat, lng }: AttendanceEvent): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Null for someone who is still employed. */
export function describeLeaving({ status, leavingDate }: ListedMember): string | null {
  if (status === 'active') return null;
  return leavingDate ? `Left ${formatDate(leavingDate, 'full')}` : 'Left';
}

/** Empty days too, since a reviewer can correct those. Oldest first. */
export function everyDayOf({ days, emptyDays }: MemberMonth): ShownDay[] {
  return [...days, ...emptyDays].sort((a, b) => (a.date < b.date ? -1 : 1));
}
