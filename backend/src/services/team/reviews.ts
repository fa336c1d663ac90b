import type { AttendanceDay, Review } from '@/domain/clock/attendance';
import type { DayFact } from '@/domain/clock/facts';
import { excuseKey, isExcusedByReviewer, type ExcusableFlag } from '@/domain/team/excuses';
import type { FlaggedDay } from '@/domain/team/team';
import type { Context } from '../../context';
import { newId } from '../../database/values';
import { conflict, Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { trustBrowsersOf } from '../clock/devices';
import { dayChanged, requireUnchanged, reviewing, stampOf, type SeenDay } from './reviewing';
import { acceptableKeys, asFlaggedDay, revisionOf, wasSeen } from './views';

export interface Acceptance {
  note?: string | null;
  excuseLate?: boolean;
  /** The day's `reviewKeys` as the reviewer saw them. */
  reviewKeys?: string[];
}

type Verdict = Partial<Pick<Review, 'covers' | 'excuses' | 'withdraws' | 'note'>>;

export function reviewFact(
  actor: Actor,
  now: number,
  { covers = [], excuses = [], withdraws, note }: Verdict,
): DayFact {
  const excuseLate = excuses.some((key) => key.startsWith('late:'));
  return {
    type: 'review',
    review: { id: newId(), covers, excuseLate, excuses, withdraws, note: note ?? null, ...stampOf(actor, now) },
  };
}

/** The keys that excuse those of these flags which the day has. */
export function excusesFor(day: AttendanceDay, wanted: Partial<Record<ExcusableFlag, boolean>>): string[] {
  return (['late', 'left_early'] as const)
    .filter((flag) => wanted[flag] && day.flags.includes(flag))
    .map((flag) => excuseKey(day, flag));
}

/** The one change since the reviewer looked is their own review: its reply was lost, and they have pressed again. */
function isRepeat(day: AttendanceDay, actor: Actor, { revision, note }: SeenDay & Verdict): boolean {
  const last = day.reviews.at(-1);
  return revision === revisionOf(day) - 1 && last?.author.id === actor.id && last.note === (note ?? null);
}

/** For a caller that sends keys and no revision: only others have decided on this day. */
function wasOvertaken({ corrections, reviews }: AttendanceDay, actor: Actor, seen: SeenDay & Acceptance): boolean {
  const authors = [...corrections, ...reviews].map(({ author }) => author.id);
  return seen.revision === undefined && !!seen.reviewKeys?.length && authors.length > 0 && !authors.includes(actor.id);
}

export function acceptDay(
  context: Context,
  actor: Actor,
  input: SeenDay & Acceptance & { excuseEarly?: boolean },
): Promise<FlaggedDay> {
  const { date, revision, reviewKeys, note, excuseLate } = input;
  return reviewing(context, actor, input.employeeId, async (review) => {
    const { ledger, now } = review;
    const day = await ledger.day(date);
    const covers = acceptableKeys(day, actor, ledger.isClosed(date));
    const excuseEarly = input.excuseEarly ?? (excuseLate && day.lateness === null);
    const excuses = excusesFor(day, { late: excuseLate, left_early: excuseEarly });
    const decides = covers.length + excuses.length > 0;
    if (!decides && isRepeat(day, actor, input)) return asFlaggedDay(day, review);
    if (covers.length === 0) ledger.requireOpen(date);
    if (!wasSeen(day, reviewKeys)) {
      throw new Refusal('day_changed', 'This day has a new flag. Look at it again before you accept it.');
    }
    requireUnchanged(day, revision, actor);
    if (!decides && wasOvertaken(day, actor, input)) throw dayChanged(day, actor);
    // Someone who has seen that nothing is left to accept can still leave their note.
    if (!decides && !(note && revision !== undefined)) return asFlaggedDay(day, review);

    const accepted = await ledger.append(date, reviewFact(actor, now, { covers, excuses, note }));
    if (covers.some((key) => key.startsWith('browser:'))) await trustBrowsersOf(ledger, accepted);
    return asFlaggedDay(accepted, review);
  });
}

interface ExcuseInput extends SeenDay, Pick<Acceptance, 'note'> {
  flag: ExcusableFlag;
  withdraw?: boolean;
}

export function changeExcuse(context: Context, actor: Actor, input: ExcuseInput): Promise<FlaggedDay> {
  const { date, flag, withdraw, note } = input;
  return reviewing(context, actor, input.employeeId, async (review) => {
    const { ledger, now } = review;
    ledger.requireOpen(date);
    const day = await ledger.day(date);
    const applies = withdraw ? isExcusedByReviewer(day, flag) : day.flags.includes(flag);
    if (!applies && isRepeat(day, actor, input)) return asFlaggedDay(day, review);
    requireUnchanged(day, input.revision, actor);
    if (!applies)
      throw conflict(
        withdraw ? 'This day has no such excuse to withdraw.' : 'This day has nothing of that kind to excuse.',
      );
    const verdict = { [withdraw ? 'withdraws' : 'excuses']: [excuseKey(day, flag)], note };
    return asFlaggedDay(await ledger.append(date, reviewFact(actor, now, verdict)), review);
  });
}
