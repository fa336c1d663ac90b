import type { AttendanceToday } from '@/domain/clock/attendance';
import { withQueuedTaps } from '@/domain/clock/queuedTaps';
import { isEvent, isInstant } from '@/domain/clock/shapes';
import { HOUR_MS } from '@/domain/common/time';
import { describeStanding } from '@/domain/history/standing';
import type { Me } from '@/domain/people/people';
import { UNREADABLE_REPLY } from './api';
import type { ClockQueue } from './clockQueue';
import { fetchHomePart } from './home';
import { learnServerTime } from './serverClock';

export type RecentDays = Omit<AttendanceToday, 'now'>;

/** A stored tap that is younger than this is on one of the recent days. */
const RECENT_MS = 16 * HOUR_MS;

/** Home has to be able to show what is cached. */
function canBeShown({ now, days }: AttendanceToday, me: Me): boolean {
  try {
    describeStanding(withQueuedTaps(days, [], me, Date.parse(now)), me, Date.parse(now));
    return isInstant(now) && days.every(({ events }) => events.every(isEvent));
  } catch {
    return false;
  }
}

/** Also learns the server's time, and names a tap that it has lost, as when its database file is copied back by hand. */
export async function fetchRecentDays(
  me: Me,
  queue: ClockQueue,
): Promise<{ recent: RecentDays; lost: string | undefined }> {
  const [askedAt, tapsBefore] = [Date.now(), queue.taps.get()];
  const reply = await fetchHomePart('today');
  if (!canBeShown({ ...reply }, me)) throw new Error(UNREADABLE_REPLY);
  const { now, ...recent } = reply;
  learnServerTime(now, askedAt);
  const stored = new Set(recent.days.flatMap(({ events }) => events.map(({ clientId }) => clientId)));
  const lost = tapsBefore
    .filter((entry) => entry.state === 'synced')
    .find(({ event }) => Date.parse(now) - Date.parse(event.occurredAt) < RECENT_MS && !stored.has(event.clientId));
  return { recent, lost: lost?.tap.clientId };
}
