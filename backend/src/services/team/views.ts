import { createHash } from 'node:crypto';
import type { AttendanceDay, AttendanceEvent } from '@/domain/clock/attendance';
import { isClosed } from '@/domain/company/company';
import { openFix } from '@/domain/team/fixes';
import { eventsToReview } from '@/domain/team/flaggedList';
import type { FlaggedDay, TeamMember } from '@/domain/team/team';
import type { Actor } from '../auth/sessions';
import { outcomeOf } from './changes';

const MAX_KEYS = 20;
/** About eight events. Whatever a day holds, it costs the flagged list no more than this. */
const MAX_LISTED_BYTES = 8000;
const ABRIDGED = { events: 2, refused: 1, characters: 200 };

/** Stands for exactly these keys, however many they are. */
const digestOf = (keys: string[]): string => `all:${createHash('sha256').update(keys.join()).digest('base64url')}`;

/** Whether every cause that awaits review is among the keys that the reviewer was shown. */
export function wasSeen({ reviewKeys }: AttendanceDay, shown: string[] | undefined): boolean {
  const seen = new Set(shown ?? reviewKeys);
  return seen.has(digestOf(reviewKeys)) || reviewKeys.every((key) => seen.has(key));
}

export function revisionOf({ events, corrections, reviews }: AttendanceDay): number {
  return events.length + corrections.length + reviews.length;
}

/** A fix waits for its own decision. On a closed day, HR can only take note of a tap that came too late. */
export function acceptableKeys({ reviewKeys }: AttendanceDay, actor: Actor, closed: boolean): string[] {
  return reviewKeys.filter((key) =>
    closed ? actor.isAdmin && key.startsWith('after_close:') : !key.startsWith('fix_requested:'),
  );
}

export interface Viewing {
  actor: Actor;
  member: TeamMember;
  now: number;
}

export function asFlaggedDay(day: AttendanceDay, { actor, member, now }: Viewing): FlaggedDay {
  const { reviewKeys } = day;
  const [fix, closed] = [openFix(day), isClosed(day.date, actor.company)];
  return {
    employeeId: member.id,
    employee: member,
    ...day,
    reviewKeys: reviewKeys.length > MAX_KEYS ? [...reviewKeys.slice(0, MAX_KEYS), digestOf(reviewKeys)] : reviewKeys,
    revision: revisionOf(day),
    closedThrough: closed ? actor.company.closedThrough : null,
    canAccept: (closed || !fix) && acceptableKeys(day, actor, closed).length > 0,
    afterFix: fix && outcomeOf(day, fix, now),
  };
}

function clipped(event: AttendanceEvent): AttendanceEvent {
  const characters = [...(event.note ?? '')];
  const note =
    characters.length > ABRIDGED.characters ? `${characters.slice(0, ABRIDGED.characters).join('')}…` : event.note;
  return { ...event, note, sharedWith: event.sharedWith?.slice(0, 2) };
}

export function asListed(day: FlaggedDay): FlaggedDay {
  if (Buffer.byteLength(JSON.stringify(day)) <= MAX_LISTED_BYTES) return day;
  const causes = new Set(eventsToReview(day));
  return {
    ...day,
    abridged: true,
    events: day.events
      .filter((event) => causes.has(event))
      .slice(0, ABRIDGED.events)
      .map(clipped),
    refused: day.refused
      .filter((tap) => causes.has(tap))
      .slice(0, ABRIDGED.refused)
      .map(clipped),
    corrections: [],
    reviews: [],
    fixes: [],
  };
}
