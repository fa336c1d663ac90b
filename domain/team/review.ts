import type { AttendanceDay, AttendanceEvent, ClockKind } from '../clock/attendance';
import type { CorrectionInput, FlaggedDay, TeamMember } from './team';
import type { Calendar } from '../schedule/schedule';
import { countedEvents, emptyDay, openIn } from '../clock/day';
import { summariseDay } from '../clock/summary';
import { flagMark, type Mark } from '../history/dayMarks';
import { describePlace, describeTiming, timeOnDay } from '../history/dayWording';
import { inFlagOrder } from '../clock/flags';
import { formatDate, plural } from '../common/format';
import {
  datesOfMonth,
  instantAt,
  shiftDate,
  toInstant,
  type IsoDate,
  type IsoMonth,
  type TimeOfDay,
} from '../common/time';

/** An event as a reviewer types it. */
export interface TypedEvent {
  kind: ClockKind;
  time: TimeOfDay;
  /** The time is on the following date. It applies to an Out only. */
  afterMidnight: boolean;
  reason: string;
}

export const CLOCK_KINDS: { value: ClockKind; label: string }[] = [
  { value: 'in', label: 'Clock in' },
  { value: 'out', label: 'Clock out' },
];

/** The form starts on the kind of event that the day lacks. */
export function blankEvent(day: AttendanceDay): TypedEvent {
  const kind = openIn(day) || day.flags.includes('missing_clock_out') ? 'out' : 'in';
  return { kind, time: '', afterMidnight: false, reason: '' };
}

/** The time is read on the day's own clock, wherever the reviewer is. */
export function additionOf(day: AttendanceDay, { kind, time, afterMidnight, reason }: TypedEvent): CorrectionInput {
  const date = shiftDate(day.date, kind === 'out' && afterMidnight ? 1 : 0);
  return { kind, at: toInstant(instantAt(date, time, day.schedule.timezone)), reason };
}

export const afterMidnightLabel = (day: AttendanceDay): string =>
  `After midnight, on ${formatDate(shiftDate(day.date, 1), 'short')}`;

/** What a reviewer can do to one event, in the words of its button and dialog. */
export interface EventRemedy {
  verb: 'Void' | 'Use';
  title: string;
  effect: string;
  done: string;
  correction(reason: string): CorrectionInput;
}

/** A counted event can be voided and a refused tap used. Null once that has been done. */
export function remedyFor(event: AttendanceEvent, day: AttendanceDay): EventRemedy | null {
  const { id, kind, occurredAt } = event;
  const subject = `the clock-${kind} at ${timeOnDay(occurredAt, day)}`;
  if (event.voided) return null;
  if (event.syncState !== 'failed') {
    return {
      verb: 'Void',
      title: `Void ${subject}`,
      effect: 'It stays on record and no longer counts.',
      done: 'Event voided',
      correction: (reason) => ({ voidEventId: id, reason }),
    };
  }
  if (countedEvents(day).some((other) => other.kind === kind && other.occurredAt === occurredAt)) return null;
  return {
    verb: 'Use',
    title: `Use ${subject}`,
    effect: 'It is added to the day. If it replaces another event, void that one too.',
    done: 'Event added',
    correction: (reason) => ({ kind, at: occurredAt, reason }),
  };
}

export const awaitingMarks = (days: AttendanceDay[]): Mark[] =>
  inFlagOrder(days.flatMap((day) => day.awaitingReview)).map(flagMark);

/** Accepting takes a day off the list, but gives an incomplete one no hours. Null when none is incomplete. */
export function acceptanceWarning(days: AttendanceDay[]): string | null {
  const incomplete = days.filter((day) => day.incomplete).length;
  if (incomplete === 0) return null;
  const subject = days.length === 1 ? 'This day' : plural(incomplete, 'day');
  return `${subject} will stay incomplete on the timesheet. To count the hours, add the missing In or Out instead.`;
}

export interface PersonDays {
  employee: TeamMember;
  days: FlaggedDay[];
}

/** Keeps the order, and a day only once: pages that are read at different moments can overlap. */
export function groupByPerson(days: FlaggedDay[]): PersonDays[] {
  const groups = new Map<string, PersonDays>();
  for (const day of days) {
    const group = groups.get(day.employeeId) ?? { employee: day.employee, days: [] };
    if (!group.days.some(({ date }) => date === day.date)) group.days.push(day);
    groups.set(day.employeeId, group);
  }
  return [...groups.values()];
}

/** The events to which a day owes the flags that await review. */
export function eventsToReview(day: AttendanceDay): AttendanceEvent[] {
  return [...day.events, ...day.refused].filter(({ id }) => day.reviewKeys.some((key) => key.endsWith(`:${id}`)));
}

/** "In 08:50: 570 m from Head office · ±35 m" */
export function describeCause(event: AttendanceEvent, day: AttendanceDay): string {
  const what = `${event.kind === 'in' ? 'In' : 'Out'} ${timeOnDay(event.occurredAt, day)}`;
  const where = event.correctionId ? 'added by a reviewer' : describePlace(event);
  return [`${what}: ${where}`, ...describeTiming(event, day)].join('. ');
}

/** A month up to today with its empty days filled in, since a reviewer can correct those too. */
export function everyDayOf(
  month: IsoMonth,
  days: AttendanceDay[],
  calendar: Calendar,
  today: IsoDate,
): AttendanceDay[] {
  return datesOfMonth(month)
    .filter((date) => date <= today)
    .map((date) => days.find((day) => day.date === date) ?? summariseDay(emptyDay(date, calendar), 0));
}
