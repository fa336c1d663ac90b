import type { AttendanceDay, Review } from '@/domain/clock/attendance';
import { toInstant } from '@/domain/common/time';
import { describeOutcome } from '@/domain/team/review';
import type { DayRef } from '@/domain/team/team';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { openDays, type Ledger } from '../clock/ledger';
import { reviewableMember } from './team';
import { revisionOf, type Viewing } from './views';

export interface SeenDay extends DayRef {
  revision?: number;
}

/** One reviewer at work on one person's days, inside a transaction that holds that person's lock. */
export function reviewing<Result>(
  context: Context,
  actor: Actor,
  employeeId: string,
  job: (review: Viewing & { ledger: Ledger }) => Promise<Result>,
): Promise<Result> {
  return context.store.write(async (tx) => {
    const member = await reviewableMember(tx, actor, employeeId);
    const now = context.now();
    return job({ actor, member, now, ledger: await openDays(tx, member.id, now) });
  });
}

export function stampOf({ id, fullName }: Actor, now: number): Pick<Review, 'author' | 'createdAt'> {
  return { author: { id, fullName }, createdAt: toInstant(now) };
}

/** Says who was first, and how the day stands now. */
export function dayChanged(day: AttendanceDay, actor: Actor): Refusal {
  const by = ({ author }: Pick<Review, 'author'>): string =>
    author.id === actor.id ? 'You have' : `${author.fullName} has`;
  const changes = [
    ...day.events.map(({ serverTime }) => ({ at: serverTime, words: 'A tap has arrived for' })),
    ...day.corrections.map((correction) => ({ at: correction.createdAt, words: `${by(correction)} corrected` })),
    ...day.reviews.map((review) => ({ at: review.createdAt, words: `${by(review)} reviewed` })),
  ].sort((a, b) => a.at.localeCompare(b.at));
  const what = `${changes.at(-1)?.words ?? 'HR has changed'} this day meanwhile`;
  return new Refusal(
    'day_changed',
    `${what}. It now reads ${describeOutcome(day)}. Save again if yours is still needed.`,
  );
}

export function requireUnchanged(day: AttendanceDay, revision: number | undefined, actor: Actor): void {
  if (revision !== undefined && revision !== revisionOf(day)) throw dayChanged(day, actor);
}
