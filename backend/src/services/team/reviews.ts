import type { AttendanceDay } from '@/domain/clock/attendance';
import type { AcceptInput, FlaggedDay, TeamMember } from '@/domain/team/team';
import type { PersonRef } from '@/domain/people/people';
import { toInstant, type Instant, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { conflict } from '../../errors';
import { loadDay } from '../clock/days';
import { trustBrowsersOf } from '../clock/devices';
import { openDays, type Ledger } from '../clock/ledger';
import { countedEvents } from '@/domain/clock/day';
import { type Actor } from '../auth/sessions';
import { asFlaggedDay, reviewableMember } from './team';

/** One reviewer at work on one person's days, inside a transaction that holds that person's lock. */
export interface Reviewing {
  tx: Db;
  member: TeamMember;
  ledger: Ledger;
  now: number;
  /** What a review or correction carries within its day, and in its own table. */
  stamp: { author: PersonRef; createdAt: Instant };
}

export function reviewing<Result>(
  context: Context,
  actor: Actor,
  employeeId: string,
  job: (review: Reviewing) => Promise<Result>,
): Promise<Result> {
  return context.store.write(async (tx) => {
    const member = await reviewableMember(tx, actor, employeeId);
    const now = context.now();
    return job({
      tx,
      member,
      ledger: await openDays(tx, member.id, now),
      now,
      stamp: { author: { id: actor.id, fullName: actor.fullName }, createdAt: toInstant(now) },
    });
  });
}

export async function showDay(context: Context, actor: Actor, employeeId: string, date: IsoDate): Promise<FlaggedDay> {
  const db = context.store.read;
  const member = await reviewableMember(db, actor, employeeId);
  return asFlaggedDay(await loadDay(db, actor.workplace, { employeeId: member.id, date }, context.now()), member);
}

const wasSeen = (day: AttendanceDay, { reviewKeys }: AcceptInput): boolean =>
  !reviewKeys || day.reviewKeys.every((key) => reviewKeys.includes(key));

async function accept(review: Reviewing, day: AttendanceDay, input: AcceptInput): Promise<AttendanceDay> {
  const excuseLate = !!input.excuseLate && day.lateness === 'late';
  if (day.reviewKeys.length === 0 && !excuseLate) return day;
  const firstIn = countedEvents(day).find(({ kind }) => kind === 'in');
  const excuses = excuseLate ? [`late:${firstIn?.id}`] : undefined;
  const entry = { id: newId(), covers: day.reviewKeys, excuseLate, excuses, note: input.note || null, ...review.stamp };
  const accepted = await review.ledger.append(day.date, { type: 'review', review: entry });
  await trustBrowsersOf(review.ledger, accepted);
  return accepted;
}

export function acceptDay(
  context: Context,
  actor: Actor,
  { employeeId, date }: { employeeId: string; date: IsoDate },
  input: AcceptInput,
): Promise<FlaggedDay> {
  return reviewing(context, actor, employeeId, async (review) => {
    const day = await review.ledger.day(date);
    if (!wasSeen(day, input)) throw conflict('This day has a new flag. Look at it again before you accept it.');
    return asFlaggedDay(await accept(review, day, input), review.member);
  });
}

/** Answers how many days were accepted. */
export function acceptAllDays(context: Context, actor: Actor, employeeId: string, input: AcceptInput): Promise<number> {
  return reviewing(context, actor, employeeId, async (review) => {
    const rows = await review.tx
      .selectFrom('daySummaries')
      .select('date')
      .where('employeeId', '=', review.member.id)
      .where('reviewFrom', '<=', review.now)
      .execute();
    const days: AttendanceDay[] = [];
    for (const { date } of rows) {
      const day = await review.ledger.day(date);
      if (wasSeen(day, input)) days.push(day);
    }
    for (const day of days) await accept(review, day, input);
    return days.length;
  });
}
