import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@/domain/common/limits';
import type { CodeDelivery, SignInCode } from '@/domain/people/people';
import { DAY_MS, MINUTE_MS, toInstant } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import { inBatches, newId } from '../../database/values';
import { conflict, found, invalid } from '../../errors';
import { log } from '../../log';
import { accountColumn } from './signInNames';
import { countAttempt, forgetSignInAttempts } from './attempts';
import { sendMail } from '../common/mail';
import { digest, hashPassword } from './secrets';
import { endSessions, type Actor } from './sessions';

const MAILED_CODE_MINUTES = 30;
/** HR prints these and hands them out over some days. */
const HANDED_CODE_MS = 7 * DAY_MS;
const MAX_WRONG_TRIES = 5;

const HOLDER = ['id', 'employeeNo', 'fullName', 'email', 'status'] as const;
type Holder = Pick<EmployeeRow, (typeof HOLDER)[number]>;

const hashOf = (employeeId: string, code: string): string => digest(`${employeeId} ${code}`);

/** A new code replaces one that came the same way only, or anyone could cancel HR's code by asking for mail. */
async function issue(tx: Db, holders: Holder[], issuedBy: string | null, now: number): Promise<SignInCode[]> {
  const expiresAt = now + (issuedBy ? HANDED_CODE_MS : MAILED_CODE_MINUTES * MINUTE_MS);
  const codes = holders.map(({ id, employeeNo, fullName, email }) => {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    return { employeeId: id, employeeNo, fullName, email, code, expiresAt: toInstant(expiresAt) };
  });
  for (const batch of inBatches(codes)) {
    const ids = batch.map((code) => code.employeeId);
    await tx
      .updateTable('signInCodes')
      .set({ endedAt: now })
      .where('employeeId', 'in', ids)
      .where('endedAt', 'is', null)
      .where('issuedBy', issuedBy ? 'is not' : 'is', null)
      .execute();
    const rows = batch.map(({ employeeId, code }) => {
      const codeHash = hashOf(employeeId, code);
      return { id: newId(), employeeId, codeHash, issuedBy, createdAt: now, expiresAt, wrongTries: 0, endedAt: null };
    });
    await tx.insertInto('signInCodes').values(rows).execute();
  }
  return codes;
}

function activeHolder(tx: Db, email: string): Promise<Holder | undefined> {
  return tx
    .selectFrom('employees')
    .select(HOLDER)
    .where(accountColumn(email), '=', email)
    .where('status', '=', 'active')
    .forUpdate()
    .executeTakeFirst();
}

export async function askForCode(context: Context, email: string): Promise<CodeDelivery> {
  const { mail } = context.settings;
  if (!mail) return { delivery: 'hr' };
  await countAttempt(context, 'code', email);
  const deliver = async (): Promise<void> => {
    const [issued] = await context.store.write(async (tx) => {
      const holder = await activeHolder(tx, email);
      return holder ? issue(tx, [holder], null, context.now()) : [];
    });
    if (!issued?.email) return;
    await sendMail(mail, {
      to: issued.email,
      subject: 'Your attendance sign-in code',
      text: `Your code is ${issued.code}\n\nEnter it within ${MAILED_CODE_MINUTES} minutes to choose a password. If you did not ask for it, ignore this message.\n`,
    });
  };
  // Not awaited: the time that the answer takes must not tell whether the email is known.
  deliver().catch((error: unknown) => log.error({ err: error }, 'A sign-in code could not be mailed'));
  return { delivery: 'email' };
}

export function issueCode({ store, now }: Context, admin: Actor, employeeId: string): Promise<SignInCode> {
  return store.write(async (tx) => {
    const row = await tx
      .selectFrom('employees')
      .select(HOLDER)
      .where('id', '=', employeeId)
      .where('companyId', '=', admin.company.id)
      .forUpdate()
      .executeTakeFirst();
    const holder = found(row, 'Employee');
    if (holder.status !== 'active') throw conflict('This employee is inactive. Activate them first.');
    return found((await issue(tx, [holder], admin.id, now()))[0], 'Code');
  });
}

/** Codes for every active employee who has no password yet. */
export function issueFirstCodes({ store, now }: Context, admin: Actor): Promise<SignInCode[]> {
  return store.write(async (tx) => {
    const holders = await tx
      .selectFrom('employees')
      .select(HOLDER)
      .where('companyId', '=', admin.company.id)
      .where('status', '=', 'active')
      .where('passwordHash', 'is', null)
      .orderBy('searchText')
      .execute();
    return issue(tx, holders, admin.id, now());
  });
}

export async function endCodes(tx: Db, employeeId: string, now: number): Promise<void> {
  await tx
    .updateTable('signInCodes')
    .set({ endedAt: now })
    .where('employeeId', '=', employeeId)
    .where('endedAt', 'is', null)
    .execute();
}

/** Sets a first password or replaces one, and ends the account's sessions. */
export async function resetPassword(
  { store, now }: Context,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<void> {
  const passwordHash = await hashPassword(password);
  // A wrong try has to be committed, so the refusal is thrown outside the transaction.
  const accepted = await store.write(async (tx) => {
    const holder = await activeHolder(tx, email);
    if (!holder) return false;
    const match = await tx
      .selectFrom('signInCodes')
      .select('id')
      .where('employeeId', '=', holder.id)
      .where('codeHash', '=', hashOf(holder.id, code))
      .where('endedAt', 'is', null)
      .where('expiresAt', '>', now())
      .where('wrongTries', '<', MAX_WRONG_TRIES)
      .executeTakeFirst();
    if (!match) {
      await tx
        .updateTable('signInCodes')
        .set((eb) => ({ wrongTries: eb('wrongTries', '+', 1) }))
        .where('employeeId', '=', holder.id)
        .where('endedAt', 'is', null)
        .execute();
      return false;
    }
    await tx.updateTable('employees').set({ passwordHash }).where('id', '=', holder.id).execute();
    await endCodes(tx, holder.id, now());
    await endSessions(tx, holder.id);
    await forgetSignInAttempts(tx, email);
    return true;
  });
  if (!accepted) throw invalid({ code: 'This code is wrong or no longer valid. Check it, or ask for a new one.' });
}
