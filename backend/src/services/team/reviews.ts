import type { AttendanceDay, DayRecord } from '@/domain/clock/attendance';
import type { AcceptInput, FlaggedDay, TeamMember } from '@/domain/team/team';
import { dayToExtend, summariseDay } from '@/domain/clock/day';
import type { PersonRef } from '@/domain/people/people';
import { toInstant, type Instant, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { bit, newId } from '../../database/values';
import { conflict } from '../../errors';
import { loadDay, lockEmployee, saveDay, toDay, type DayOwner } from '../clock/days';
import { todayOf, type Actor } from '../auth/sessions';
import { asFlaggedDay, reviewableMember } from './team';

/** One reviewer at work on one person's days, inside a transaction that holds that person's lock. */
export interface Reviewing {
  tx: Db;
  member: TeamMember;
  owner: DayOwner;
  now: number;
  /** What a review or correction carries within its day, and in its own table. */
  stamp: { author: PersonRef; createdAt: Instant };
  stampColumns: { employeeId: string; authorId: string; createdAt: number };
}

export function reviewing<Result>(
  context: Context,
  actor: Actor,
  employeeId: string,
  job: (review: Reviewing) => Promise<Result>,
): Promise<Result> {
  return context.store.write(async (tx) => {
    const member = await reviewableMember(tx, actor, employeeId);
    await lockEmployee(tx, member.id);
    const now = context.now();
    return job({
      tx,
      member,
      owner: { employeeId: member.id, today: todayOf(context, actor) },
      now,
      stamp: { author: { id: actor.id, fullName: actor.fullName }, createdAt: toInstant(now) },
      stampColumns: { employeeId: member.id, authorId: actor.id, createdAt: now },
    });
  });
}

async function dayOrEmpty(
  db: Db,
  actor: Actor,
  employeeId: string,
  date: IsoDate,
  today: IsoDate,
): Promise<AttendanceDay> {
  return summariseDay(dayToExtend(await loadDay(db, employeeId, date, today), date, actor), today);
}

export async function showDay(context: Context, actor: Actor, employeeId: string, date: IsoDate): Promise<FlaggedDay> {
  const db = context.store.read;
  const member = await reviewableMember(db, actor, employeeId);
  return asFlaggedDay(await dayOrEmpty(db, actor, member.id, date, todayOf(context, actor)), member);
}

const wasSeen = (day: AttendanceDay, { reviewKeys }: AcceptInput): boolean =>
  !reviewKeys || day.reviewKeys.every((key) => reviewKeys.includes(key));

async function accept(review: Reviewing, day: AttendanceDay, input: AcceptInput): Promise<AttendanceDay> {
  const excuseLate = !!input.excuseLate && day.lateness === 'late';
  if (day.reviewKeys.length === 0 && !excuseLate) return day;
  const { tx, stamp, stampColumns, owner } = review;
  const [id, note, covers] = [newId(), input.note || null, day.reviewKeys];
  await tx
    .insertInto('reviews')
    .values({ id, date: day.date, covers: covers.join(), excuseLate: bit(excuseLate), note, ...stampColumns })
    .execute();
  const accepted: DayRecord = { ...day, reviews: [...day.reviews, { id, covers, excuseLate, note, ...stamp }] };
  return saveDay(tx, accepted, owner, true);
}

export function acceptDay(
  context: Context,
  actor: Actor,
  { employeeId, date }: { employeeId: string; date: IsoDate },
  input: AcceptInput,
): Promise<FlaggedDay> {
  return reviewing(context, actor, employeeId, async (review) => {
    const day = await dayOrEmpty(review.tx, actor, review.member.id, date, review.owner.today);
    if (!wasSeen(day, input)) throw conflict('This day has a new flag. Look at it again before you accept it.');
    return asFlaggedDay(await accept(review, day, input), review.member);
  });
}

/** Answers how many days were accepted. */
export function acceptAllDays(context: Context, actor: Actor, employeeId: string, input: AcceptInput): Promise<number> {
  return reviewing(context, actor, employeeId, async (review) => {
    const { today } = review.owner;
    const rows = await review.tx
      .selectFrom('attendanceDays')
      .select(['date', 'open', 'summary'])
      .where('employeeId', '=', review.member.id)
      .where('reviewFrom', '<=', today)
      .execute();
    const days = rows.map((row) => toDay(row, today)).filter((day) => wasSeen(day, input));
    for (const day of days) await accept(review, day, input);
    return days.length;
  });
}
