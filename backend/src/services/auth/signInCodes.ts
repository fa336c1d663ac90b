import { randomInt } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';
import { SIGN_IN_CODE_LENGTH } from '@/domain/common/limits';
import { DAY_MS, MINUTE_MS, toInstant } from '@/domain/common/time';
import type { SignInCode } from '@/domain/people/people';
import { signInNameOf } from '@/domain/people/signInName';
import type { Db, Schema } from '../../database/store';
import type { CodeKind } from '../../database/tables/accounts';
import { newId } from '../../database/values';
import { digest, newToken } from './secrets';
import type { Account } from './signInNames';

export const CODE_LIFE_MS: Record<CodeKind, number> = {
  mailed: 30 * MINUTE_MS,
  operator: DAY_MS,
  // HR prints or sends these, and people get to them over some days.
  slip: 7 * DAY_MS,
  invitation: 7 * DAY_MS,
};

/** Too many to guess, and few enough to keep a QR code coarse. */
const LINK_KEY_BYTES = 12;

export const codeHashOf = (employeeId: string, code: string): string => digest(`${employeeId} ${code}`);

/** Makes a code for each of up to some hundred accounts. Those that they hold already stay good. */
export async function makeCodes(
  tx: Db,
  accounts: Account[],
  { kind, issuedBy, now }: { kind: CodeKind; issuedBy: string | null; now: number },
): Promise<SignInCode[]> {
  const expiresAt = now + CODE_LIFE_MS[kind];
  const codes = accounts.map((account) => ({
    employeeId: account.id,
    employeeNo: account.employeeNo,
    fullName: account.fullName,
    department: account.department,
    email: account.email,
    signInName: signInNameOf(account),
    code: String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
    linkKey: newToken(LINK_KEY_BYTES),
    expiresAt: toInstant(expiresAt),
  }));
  const rows = codes.map(({ employeeId, code, linkKey }) => ({
    ...{ id: newId(), employeeId, kind, issuedBy, createdAt: now, expiresAt },
    codeHash: codeHashOf(employeeId, code),
    linkKeyHash: digest(linkKey),
  }));
  if (rows.length > 0) await tx.insertInto('signInCodes').values(rows).execute();
  return codes;
}

export function liveCodes(db: Db, now: number): SelectQueryBuilder<Schema, 'signInCodes', { employeeId: string }> {
  return db.selectFrom('signInCodes').select('employeeId').where('endedAt', 'is', null).where('expiresAt', '>', now);
}

/** Ends an account's codes: all, or those of some kinds. */
export async function endCodes(tx: Db, employeeId: string, now: number, kinds?: CodeKind[]): Promise<void> {
  const codes = tx
    .updateTable('signInCodes')
    .set({ endedAt: now })
    .where('employeeId', '=', employeeId)
    .where('endedAt', 'is', null);
  await (kinds ? codes.where('kind', 'in', kinds) : codes).execute();
}
