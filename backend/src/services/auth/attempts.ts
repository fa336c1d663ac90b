import { plural } from '@/domain/common/format';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { TooOften } from '../../errors';
import { digest } from './secrets';

/** Counted per email, known or not, and in the database, so that every process shares the count. */
const LIMITS = {
  'sign-in': { most: 10, windowMs: 15 * MINUTE_MS },
  code: { most: 5, windowMs: HOUR_MS },
} as const;

type Kind = keyof typeof LIMITS;

const keyOf = (kind: Kind, email: string): string => digest(`${kind} ${email}`);

/** Counts an attempt before it is made, so that guesses sent all at once are limited too. */
export function countAttempt({ store, now }: Context, kind: Kind, email: string): Promise<void> {
  const keyHash = keyOf(kind, email);
  const { most, windowMs } = LIMITS[kind];
  return store.write(async (tx) => {
    const row = await tx
      .selectFrom('attempts')
      .selectAll()
      .where('keyHash', '=', keyHash)
      .forUpdate()
      .executeTakeFirst();
    const current = row && row.resetsAt > now() ? row : { keyHash, count: 0, resetsAt: now() + windowMs };
    if (current.count >= most) {
      const waitMs = current.resetsAt - now();
      throw new TooOften(`Too many attempts. Try again in ${plural(Math.ceil(waitMs / MINUTE_MS), 'minute')}.`, waitMs);
    }
    const next = { ...current, count: current.count + 1 };
    if (row) await tx.updateTable('attempts').set(next).where('keyHash', '=', keyHash).execute();
    else await tx.insertInto('attempts').values(next).execute();
  });
}

export async function forgetSignInAttempts(tx: Db, email: string): Promise<void> {
  await tx.deleteFrom('attempts').where('keyHash', '=', keyOf('sign-in', email)).execute();
}
