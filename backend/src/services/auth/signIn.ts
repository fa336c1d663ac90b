import { MESSAGES } from '@/domain/contract/api';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { countAttempt, forgetOwnAttempts, trustSource, type Attempt, type Source } from './attempts';
import { isPassword } from './secrets';
import { startSession } from './sessions';
import { accountNamed } from './signInNames';

const wrongCredentials = (): Refusal => new Refusal('wrong_credentials', MESSAGES.wrongCredentials);

export async function signIn(context: Context, name: string, password: string, source: Source): Promise<string> {
  const { store, now } = context;
  const checked = await accountNamed(store.read, name).executeTakeFirst();
  const attempt: Attempt = { ...source, kind: 'password', account: checked?.id ?? name };
  const { tries, refund } = await countAttempt(context, attempt);
  const claim = { address: source.address, tries: Math.max(...Object.values(tries)), trusted: !tries.address };
  const matches = await isPassword(password, checked?.passwordHash, claim).catch(async (error: unknown) => {
    await store.write(refund);
    throw error;
  });
  if (!matches) throw wrongCredentials();
  return store.write(async (tx) => {
    // A reset that lands while the password is being checked must not leave this session behind.
    const current = await accountNamed(tx, name).forUpdate().executeTakeFirst();
    if (!current || current.passwordHash !== checked?.passwordHash) throw wrongCredentials();
    if (current.status !== 'active') throw new Refusal('account_inactive', MESSAGES.inactive);
    await refund(tx);
    await forgetOwnAttempts(tx, attempt);
    await trustSource(tx, attempt, now());
    return startSession(tx, current.id, now());
  });
}
