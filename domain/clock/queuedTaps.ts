import type { AttendanceDay, AttendanceEvent, ClockTap, DayRecord } from './attendance';
import { judgeTap } from './judging';
import { placeTap, daysAround, type TapDays } from './order';
import { dayToExtend, withEvent } from './day';
import { summariseDay } from './summary';
import type { Me } from '../people/people';
import { EARLIEST_DATE } from '../schedule/periods';
import { MINUTE_MS, type Instant } from '../common/time';

/** A tap as the phone keeps it. */
export type QueuedTap = {
  tap: Omit<ClockTap, 'sentAt'>;
  /** When it happened by the phone's best knowledge of the server's clock. Only for showing it. */
  tappedAt: Instant;
  /** The server stored it once, at `tappedAt`, and may have lost it in a restore. */
  resent?: true;
} & (
  | { state: 'pending' }
  | { state: 'failed'; reason: string; needsNote: boolean }
  /** Kept for a list that does not have the event yet, and for a server that is restored. */
  | { state: 'synced'; event: AttendanceEvent & { receipt?: string } }
);

export type FailedTap = Extract<QueuedTap, { state: 'failed' }>;

export function tapDaysAt(at: number, days: DayRecord[], me: Me): TapDays {
  return daysAround(at, me, (date) =>
    dayToExtend(
      days.find((day) => day.date === date),
      date,
      me,
    ),
  );
}

/** The taps that a list fetched at that moment may lack. The minute covers its time on the way. */
export function tapsAfter(fetchedAt: number, queue: QueuedTap[]): QueuedTap[] {
  return queue.filter(
    (entry) => entry.state !== 'synced' || Date.parse(entry.event.serverTime) > fetchedAt - MINUTE_MS,
  );
}

/** The days as they will stand once the queue is sent, oldest first. Of two copies of a day, the later one is used. */
export function withQueuedTaps(fetched: DayRecord[], queue: QueuedTap[], me: Me, now: number): AttendanceDay[] {
  const days = new Map(fetched.map((day) => [day.date, day]));
  const known = new Set([...days.values()].flatMap((day) => day.events.map((event) => event.clientId)));
  let earliest = 0;
  for (const entry of queue) {
    if (entry.state === 'failed' || known.has(entry.tap.clientId)) continue;
    if (entry.state === 'synced') {
      const { date } = entry.event;
      days.set(date, withEvent(dayToExtend(days.get(date), date, me), entry.event));
      continue;
    }
    // The queue knows the order of its taps even if the phone's clock was changed between them.
    earliest = Math.max(earliest, Date.parse(entry.tappedAt));
    const placement = placeTap(entry.tap.kind, earliest, tapDaysAt(earliest, [...days.values()], me));
    if (placement.refusal) continue;
    const { event } = judgeTap(
      { ...entry.tap, deviceTime: entry.tappedAt },
      {
        id: entry.tap.clientId,
        employeeId: me.employee.id,
        company: me.company,
        sites: me.locations,
        // Whether they were employed then is the server's to say.
        standing: { offSite: me.employee.offSite, joinDate: EARLIEST_DATE, leavingDate: null, gaps: [] },
        serverTime: earliest,
        placement,
      },
    );
    days.set(event.date, withEvent(placement.day, { ...event, syncState: 'pending' }));
  }
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1)).map((day) => summariseDay(day, now));
}
