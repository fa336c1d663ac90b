import { hash, randomBytes } from 'node:crypto';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 10;
/** Compared against when there is no account, so that the answer takes as long as for a wrong password. */
const NO_PASSWORD = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

export const newToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** Tokens and codes are stored only as this. */
export const digest = (secret: string): string => hash('sha256', secret, 'base64url');

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, BCRYPT_COST);

export function isPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  return bcrypt.compare(password, passwordHash ?? NO_PASSWORD);
}
