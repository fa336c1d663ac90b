import { hash, randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import bcrypt from 'bcrypt';
import { inTurn, type Claim } from './hashingQueue';

const BCRYPT_COST = 10;
/** Compared against when there is no account, so that the answer takes as long as for a wrong password. */
const NO_PASSWORD = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

export const newToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** Tokens and codes are stored only as this. */
export const digest = (secret: string): string => hash('sha256', secret, 'base64url');

/** It goes ahead of sign-ins, so call it only for someone who has shown a right to set a password. */
export const hashPassword = (password: string): Promise<string> => inTurn(() => bcrypt.hash(password, BCRYPT_COST));

let lastCheckMs: number | undefined;

export async function isPassword(
  password: string,
  passwordHash: string | null | undefined,
  claim: Claim,
): Promise<boolean> {
  // A flood of made-up names waits as long as real ones do, but takes no processor time from them.
  if (!passwordHash && claim.tries === 1 && lastCheckMs) {
    return pause(await inTurn(async () => lastCheckMs, claim), false);
  }
  return inTurn(async () => {
    const start = performance.now();
    const matches = await bcrypt.compare(password, passwordHash ?? NO_PASSWORD);
    lastCheckMs = performance.now() - start;
    return matches;
  }, claim);
}
