import { EventEmitter, once } from 'node:events';
import { MINUTE_MS } from '@/domain/common/time';
import type { SignInCode } from '@/domain/people/people';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { MailRow } from '../../database/tables/accounts';
import { log } from '../../log';
import { failureOf, sendMail, SEND_LIMIT_MS, type MailServer } from '../common/mail';
import { mailFor } from './mailTexts';
import { codeHashOf, makeCodes } from './signInCodes';
import { ACCOUNT } from './signInNames';

const RETRY_AFTER_MS = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, 30 * MINUTE_MS];
/** A mail that a process took and never reported on is due again after this. */
const LEASE_MS = 2 * SEND_LIMIT_MS;
const AT_ONCE = 4;
const LOOK_EVERY_MS = 1000;

const alarm = new EventEmitter();

/** Call once queued mail is committed. */
export const wakeMailer = (): void => void alarm.emit('wake');

/** The outbox holds no code: each try makes its own. New mail replaces a person's last of that kind, and any that is done. */
export async function queueMail(
  tx: Db,
  employeeIds: string[],
  mail: Pick<MailRow, 'kind' | 'requestedBy' | 'origin'>,
  now: number,
): Promise<void> {
  if (employeeIds.length === 0) return;
  await tx
    .deleteFrom('mails')
    .where('employeeId', 'in', employeeIds)
    .where((eb) => eb('kind', '=', mail.kind).or('dueAt', 'is', null))
    .execute();
  const rows = employeeIds.map((employeeId) => ({ ...mail, employeeId, requestedAt: now, dueAt: now, tries: 0 }));
  await tx.insertInto('mails').values(rows).execute();
}

type MailKey = Pick<MailRow, 'employeeId' | 'kind' | 'requestedAt'>;

async function note(tx: Db, { employeeId, kind, requestedAt }: MailKey, changes: Partial<MailRow>): Promise<void> {
  await tx
    .updateTable('mails')
    .set(changes)
    .where((eb) => eb.and({ employeeId, kind, requestedAt }))
    .execute();
}

interface Taken {
  mail: MailRow;
  code: SignInCode;
  companyName: string;
}

/** Undefined when another process was first. */
async function take(tx: Db, key: MailKey, now: number): Promise<Taken | undefined> {
  const account = await tx
    .selectFrom('employees')
    .select([...ACCOUNT, 'companyId'])
    .where('id', '=', key.employeeId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const mail = await tx
    .selectFrom('mails')
    .selectAll()
    .where((eb) => eb.and(key))
    .where('dueAt', '<=', now)
    .forUpdate()
    .executeTakeFirst();
  if (!mail) return undefined;
  await note(tx, key, { dueAt: now + LEASE_MS });
  const [code] = await makeCodes(tx, [account], { kind: mail.kind, issuedBy: mail.requestedBy, now });
  const { name } = await tx
    .selectFrom('companies')
    .select('name')
    .where('id', '=', account.companyId)
    .executeTakeFirstOrThrow();
  return code && { mail, code, companyName: name };
}

function afterFailure({ tries }: MailRow, error: unknown, now: number): Partial<MailRow> {
  const [failure, wait] = [failureOf(error), RETRY_AFTER_MS[tries]];
  return { failure, tries: tries + 1, dueAt: wait && failure !== 'address_refused' ? now + wait : null };
}

async function deliver({ store, now, stopping }: Context, server: MailServer, key: MailKey): Promise<void> {
  const taken = await store.write((tx) => take(tx, key, now()));
  if (!taken) return;
  const { mail, code, companyName } = taken;
  try {
    await sendMail(server, mailFor(code, companyName, mail.origin), stopping);
  } catch (error) {
    if (!stopping.aborted) log.error({ err: error }, 'A sign-in code could not be mailed');
    const unsent = { employeeId: key.employeeId, codeHash: codeHashOf(key.employeeId, code.code) };
    return store.write(async (tx) => {
      await note(tx, key, stopping.aborted ? { dueAt: now() } : afterFailure(mail, error, now()));
      await tx
        .updateTable('signInCodes')
        .set({ endedAt: now() })
        .where((eb) => eb.and(unsent))
        .execute();
    });
  }
  await store.write((tx) => note(tx, key, { dueAt: null, failure: null }));
}

/** Says whether there was any. Someone is waiting at a screen for a code, so those go before invitations. */
async function deliverDue(context: Context, server: MailServer): Promise<boolean> {
  for (const kind of ['mailed', 'invitation'] as const) {
    const due = await context.store.read
      .selectFrom('mails')
      .select(['employeeId', 'kind', 'requestedAt'])
      .where('kind', '=', kind)
      .where('dueAt', '<=', context.now())
      .orderBy('dueAt')
      .limit(AT_ONCE)
      .execute();
    await Promise.all(due.map((key) => deliver(context, server, key)));
    if (due.length > 0) return true;
  }
  return false;
}

/** Sends what is in the outbox, whichever process put it there, until the server stops. */
export async function runMailer(context: Context): Promise<void> {
  const { settings, stopping } = context;
  if (!settings.mail) return;
  const looking = setInterval(wakeMailer, LOOK_EVERY_MS);
  while (!stopping.aborted) {
    const busy = await deliverDue(context, settings.mail).catch((error: unknown) => {
      if (!stopping.aborted) log.warn({ err: error }, 'The outbox could not be read or written');
    });
    if (!busy) await once(alarm, 'wake', { signal: stopping }).catch(() => undefined);
  }
  clearInterval(looking);
}
