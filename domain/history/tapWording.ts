import type { DayRecord } from '../clock/attendance';
import type { Tone } from '../clock/flags';
import { isPoorAccuracy, type LocationCheck } from '../clock/geo';
import type { QueuedTap } from '../clock/queuedTaps';
import { formatDateTime, formatTime } from '../common/format';
import type { Me } from '../people/people';
import { dateAt, scheduleFor } from '../schedule/schedule';

const zoneOf = ({ tappedAt }: QueuedTap, me: Me): string => scheduleFor(me, dateAt(me, Date.parse(tappedAt))).timezone;

/** "Clock-in of 11 Jan 2027, 08:54" */
export function describeTap(entry: QueuedTap, me: Me): string {
  return `Clock-${entry.tap.kind} of ${formatDateTime(entry.tappedAt, zoneOf(entry, me))}`;
}

/** What has become of a tap that was just submitted. Only one that the server has stored is "Clocked in". */
export function describeOutcome(entry: QueuedTap, me: Me): { message: string; tone: Tone } {
  const { kind } = entry.tap;
  if (entry.state === 'failed') return { message: `Clock-${kind} refused. ${entry.reason}`, tone: 'bad' };
  const time = formatTime(entry.state === 'synced' ? entry.event.occurredAt : entry.tappedAt, zoneOf(entry, me));
  return entry.state === 'synced'
    ? { message: `Clocked ${kind} at ${time}`, tone: 'good' }
    : { message: `Clock-${kind} at ${time} is saved on your phone`, tone: 'good' };
}

interface Verdict {
  label: string;
  tone: Tone;
  icon: 'help-circle' | 'alert-circle' | 'checkmark-circle';
}

export function describeCheck({ fix, site, withinRadius, containing }: LocationCheck): Verdict {
  if (!fix) return { label: 'No position', tone: 'warning', icon: 'help-circle' };
  if (!site) return { label: 'No work location', tone: 'warning', icon: 'help-circle' };
  const at = withinRadius ? site : containing;
  if (!at) return { label: `Outside ${site.name}`, tone: 'bad', icon: 'alert-circle' };
  if (isPoorAccuracy(fix.accuracyM)) return { label: `Near ${at.name}`, tone: 'warning', icon: 'help-circle' };
  return { label: `At ${at.name}`, tone: 'good', icon: 'checkmark-circle' };
}

const NOTES_OFFERED = 4;

/** The person's own latest notes, newest first. An event that a reviewer added carries the reviewer's words. */
export function recentNotes(days: DayRecord[], queue: QueuedTap[]): string[] {
  const events = days.flatMap((day) => day.events).filter(({ correctionId }) => !correctionId);
  const taps = [...events, ...queue.map(({ tap }) => tap)].sort((a, b) => (a.deviceTime < b.deviceTime ? 1 : -1));
  return [...new Set(taps.flatMap(({ note }) => note || []))].slice(0, NOTES_OFFERED);
}
