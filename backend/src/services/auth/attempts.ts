import { plural } from '@/domain/common/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { TooOften } from '../../errors';
import { digest } from './secrets';

/** Where a call comes from. */
export interface Source {
  address: string;
  /** A secret that the app or console made up, which tells apart the people behind one address. */
  deviceKey?: string;
}

export interface Attempt extends Source {
  kind: 'password' | 'code' | 'mail';
  /** The account's id, or what was typed when that names none: unknown names are limited alike. */
  account: string;
}

type Scope = 'device' | 'address' | 'account';

/**
 * Attempts at one account, from one device, from one address and from everywhere. A stranger uses up their own share
 * first, and a device or address that the owner has signed in from is free of the wider counts.
 */
const LIMITS: Record<Attempt['kind'], Record<Scope, [most: number, windowMs: number]>> = {
  password: { device: [10, 15 * MINUTE_MS], address: [40, HOUR_MS], account: [100, HOUR_MS] },
  code: { device: [10, 15 * MINUTE_MS], address: [30, DAY_MS], account: [70, DAY_MS] },
  // The wider windows end before a mailed code does, so whoever is refused here has one in their inbox.
  mail: { device: [5, HOUR_MS], address: [7, 25 * MINUTE_MS], account: [9, 25 * MINUTE_MS] },
};

const TRUST_MS = 365 * DAY_MS;

function sourceKey({ account, address, deviceKey }: Omit<Attempt, 'kind'>, scope: Scope): string {
  const source = { device: deviceKey ? ['key', deviceKey] : [address], address: [address], account: [] }[scope];
  return digest(JSON.stringify([account, scope, ...source]));
}

const countKey = (attempt: Attempt, scope: Scope): string => digest(attempt.kind + sourceKey(attempt, scope));

async function scopesOf(db: Db, attempt: Attempt): Promise<Scope[]> {
  const [device, address] = [sourceKey(attempt, 'device'), sourceKey(attempt, 'address')];
  const trusted = await db
    .selectFrom('trustedSources')
    .select('keyHash')
    .where('keyHash', 'in', [device, address])
    .execute();
  if (trusted.some(({ keyHash }) => keyHash === device)) return ['device'];
  return trusted.length > 0 ? ['address', 'device'] : ['account', 'address', 'device'];
}

function tooMany(waitMs: number): TooOften {
  const wait =
    waitMs > HOUR_MS ? plural(Math.ceil(waitMs / HOUR_MS), 'hour') : plural(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new TooOften(`Too many attempts. Try again in ${wait}.`, waitMs);
}

async function countIn(tx: Db, attempt: Attempt, scope: Scope, now: number): Promise<number> {
  const keyHash = countKey(attempt, scope);
  const [most, windowMs] = LIMITS[attempt.kind][scope];
  const row = await tx.selectFrom('attempts').selectAll().where('keyHash', '=', keyHash).forUpdate().executeTakeFirst();
  const { count, resetsAt } = row && row.count > 0 && row.resetsAt > now ? row : { count: 0, resetsAt: now + windowMs };
  if (count >= most) throw tooMany(resetsAt - now);
  const next = { keyHash, accountHash: digest(attempt.account), count: count + 1, resetsAt };
  if (row) await tx.updateTable('attempts').set(next).where('keyHash', '=', keyHash).execute();
  else await tx.insertInto('attempts').values(next).execute();
  return next.count;
}

export interface Counted {
  /** Recent attempts, this one included, in each scope that applies. */
  tries: Partial<Record<Scope, number>>;
  /** Takes back an attempt that was right, or was never checked. */
  refund(tx: Db): Promise<unknown>;
}

/** Counts an attempt before it is made, and in the database, so that guesses sent at once to any process are limited. */
export function countAttempt({ store, now }: Context, attempt: Attempt): Promise<Counted> {
  return store.write(async (tx) => {
    const scopes = await scopesOf(tx, attempt);
    const tries: Counted['tries'] = {};
    for (const scope of scopes) tries[scope] = await countIn(tx, attempt, scope, now());
    const keys = scopes.map((scope) => countKey(attempt, scope));
    const refund: Counted['refund'] = (later) =>
      later
        .updateTable('attempts')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('keyHash', 'in', keys)
        .execute();
    return { tries, refund };
  });
}

/** Starts this device's count again, and says whether it had one. */
export async function forgetOwnAttempts(tx: Db, attempt: Attempt): Promise<boolean> {
  const result = await tx.deleteFrom('attempts').where('keyHash', '=', countKey(attempt, 'device')).executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function forgetAllAttempts(tx: Db, employeeId: string): Promise<void> {
  await tx.deleteFrom('attempts').where('accountHash', '=', digest(employeeId)).execute();
}

/** Call with the account locked, once its owner has proved who they are. */
export async function trustSource(tx: Db, attempt: Attempt, now: number): Promise<void> {
  const keys = [sourceKey(attempt, 'address'), ...(attempt.deviceKey ? [sourceKey(attempt, 'device')] : [])];
  await tx.deleteFrom('trustedSources').where('keyHash', 'in', keys).execute();
  const rows = keys.map((keyHash) => ({ keyHash, employeeId: attempt.account, expiresAt: now + TRUST_MS }));
  await tx.insertInto('trustedSources').values(rows).execute();
}
