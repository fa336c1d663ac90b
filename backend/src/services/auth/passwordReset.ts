import type { auth } from '@/domain/contract/auth';
import type { ParsedOf } from '@/domain/contract/route';
import type { CodeDelivery } from '@/domain/people/people';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { invalid, type Refusal } from '../../errors';
import { log } from '../../log';
import { countAttempt, forgetAllAttempts, forgetOwnAttempts, trustSource, type Attempt, type Source } from './attempts';
import { queueMail, wakeMailer } from './outbox';
import { digest, hashPassword } from './secrets';
import { endSessions } from './sessions';
import { codeHashOf, endCodes, liveCodes } from './signInCodes';
import { accountNamed } from './signInNames';

/** Asking again this soon is a double click or impatience, and the first mail answers it. */
const SAME_REQUEST_MS = 30_000;
/** Anyone can have a code mailed, so these bear fewer guesses from one device than HR's do. */
const MAILED_CODE_TRIES = 5;

async function queueCode(tx: Db, name: string, attempt: Attempt, now: number): Promise<void> {
  const account = await accountNamed(tx, name).forUpdate().executeTakeFirst();
  if (!account?.email || account.status !== 'active') return;
  const mistyped = await forgetOwnAttempts(tx, { ...attempt, kind: 'code' });
  const justAsked = await tx
    .selectFrom('mails')
    .select('kind')
    .where((eb) => eb.and({ employeeId: account.id, kind: 'mailed' }))
    .where('requestedAt', '>', now - SAME_REQUEST_MS)
    .executeTakeFirst();
  if (mistyped || !justAsked)
    await queueMail(tx, [account.id], { kind: 'mailed', requestedBy: null, origin: null }, now);
}

export async function askForCode(context: Context, name: string, source: Source): Promise<CodeDelivery> {
  const { settings, store, now } = context;
  if (!settings.mail) return { delivery: 'hr' };
  const account = await accountNamed(store.read, name).executeTakeFirst();
  const attempt: Attempt = { ...source, kind: 'mail', account: account?.id ?? name };
  await countAttempt(context, attempt);
  // Not awaited: the time that the answer takes must not tell whether the name is known.
  store
    .write((tx) => queueCode(tx, name, attempt, now()))
    .then(wakeMailer, (error: unknown) => log.error({ err: error }, 'A sign-in code could not be queued'));
  return { delivery: 'email' };
}

const wrongCode = (): Refusal =>
  invalid({ code: 'This code is wrong or no longer valid. Check it, or ask for a new one.' });

/** Sets a first password or replaces one, and ends the account's sessions. */
export async function resetPassword(
  context: Context,
  { email: name, code, linkKey, password }: ParsedOf<typeof auth.setPassword>,
  source: Source,
): Promise<void> {
  const { store, now } = context;
  const id = (await accountNamed(store.read, name).executeTakeFirst())?.id ?? name;
  const attempt: Attempt = { ...source, kind: 'code', account: id };
  const matching = (db: Db): ReturnType<typeof liveCodes> =>
    liveCodes(db, now()).where('employeeId', '=', id).where('codeHash', '=', codeHashOf(id, code));

  // A link's key cannot be guessed, so a link works however many wrong codes others have typed.
  const linked = linkKey && (await matching(store.read).where('linkKeyHash', '=', digest(linkKey)).executeTakeFirst());
  if (!linked) {
    const { device: tries = 0 } = (await countAttempt(context, attempt)).tries;
    const typed = await matching(store.read).select('kind').executeTakeFirst();
    if (!typed || (typed.kind === 'mailed' && tries > MAILED_CODE_TRIES)) throw wrongCode();
  }

  const passwordHash = await hashPassword(password);
  await store.write(async (tx) => {
    const account = await accountNamed(tx, name).forUpdate().executeTakeFirst();
    if (account?.id !== id || account.status !== 'active' || !(await matching(tx).executeTakeFirst()))
      throw wrongCode();
    await tx.updateTable('employees').set({ passwordHash }).where('id', '=', id).execute();
    await endCodes(tx, id, now());
    await endSessions(tx, id);
    await forgetAllAttempts(tx, id);
    await tx.deleteFrom('mails').where('employeeId', '=', id).execute();
    await tx.deleteFrom('trustedSources').where('employeeId', '=', id).execute();
    await trustSource(tx, attempt, now());
  });
}
