import { setImmediate as nextTurn } from 'node:timers/promises';
import { MESSAGES } from '@/domain/contract/api';
import type { Company } from '@/domain/company/company';
import { dateAt } from '@/domain/schedule/schedule';
import { DAY_MS, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { sharing } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import { Refusal } from '../../errors';
import { log } from '../../log';
import { workplaceOf, type Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import { digest, newToken } from './secrets';

/** A session ends after this long without use. */
const SESSION_MS = 90 * DAY_MS;
const RENEW_AFTER_MS = 7 * DAY_MS;

/** Who is acting. Whose calendar applies is another question, which `calendarOf` answers. */
export interface Actor {
  workplace: Workplace;
  company: Company;
  companyRevision: number;
  id: string;
  fullName: string;
  isApprover: boolean;
  isAdmin: boolean;
  /** Identifies the session without revealing its token. */
  tokenHash: string;
}

/** The date that it is for a person: the actor, unless another is named. */
export function todayOf({ now }: Context, actor: Actor, employeeId = actor.id): IsoDate {
  return dateAt(calendarOf(actor.workplace, employeeId), now());
}

export async function startSession(tx: Db, employeeId: string, now: number): Promise<string> {
  const token = newToken();
  await tx
    .insertInto('sessions')
    .values({ tokenHash: digest(token), employeeId, expiresAt: now + SESSION_MS })
    .execute();
  return token;
}

const selectSessions = prepared<{ keys: string[] }>()((db, { keys }) =>
  db
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .innerJoin('companies', 'companies.id', 'employees.companyId')
    .select(['employees.id', 'companyId', 'fullName', 'isApprover', 'isAdmin', 'status', 'expiresAt', 'revision'])
    .select('tokenHash')
    .where('tokenHash', 'in', keys),
);

// This is where calls queue on a busy server. A turn of the event loop admits a few, so a tap never waits behind many.
const findInLine = sharing('tokenHash', selectSessions, { size: 25 });
const findAtOnce = sharing('tokenHash', selectSessions, { gather: nextTurn });

/** Checked in the database on every request, so that signing out or deactivating takes effect at once. */
export async function authenticate({ store, now }: Context, token: string, urgent = false): Promise<Actor> {
  const tokenHash = digest(token);
  const [session] = await (urgent ? findAtOnce : findInLine)(store.read, { keys: [tokenHash] });
  if (!session || session.expiresAt <= now()) throw new Refusal('signed_out', 'Your session has ended. Sign in again.');
  if (session.status !== 'active') throw new Refusal('deactivated', MESSAGES.inactive);
  const expiresAt = now() + SESSION_MS;
  if (expiresAt - session.expiresAt > RENEW_AFTER_MS) {
    await store
      .write((tx) => tx.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute())
      .catch((error: unknown) => log.warn({ err: error }, 'A session could not be renewed'));
  }
  const workplace = await workplaceOf(store.read, session.companyId, session.revision);
  const { id, fullName } = session;
  return {
    id,
    fullName,
    isApprover: !!session.isApprover,
    isAdmin: !!session.isAdmin,
    tokenHash,
    workplace,
    company: workplace.company,
    companyRevision: session.revision,
  };
}

export async function signOut({ store }: Context, { tokenHash }: Actor): Promise<void> {
  await store.write((tx) => tx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}

export async function endSessions(tx: Db, employeeId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('employeeId', '=', employeeId).execute();
}

/** Clears sessions, attempt counts and trust that have run out. None is a record of anything. */
export function sweepExpired({ store, now }: Context): Promise<void> {
  return store.write(async (tx) => {
    await tx.deleteFrom('sessions').where('expiresAt', '<', now()).execute();
    await tx.deleteFrom('trustedSources').where('expiresAt', '<', now()).execute();
    await tx.deleteFrom('attempts').where('resetsAt', '<', now()).execute();
  });
}
