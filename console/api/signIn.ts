import type { auth } from '@/domain/contract/auth';
import type { InputOf } from '@/domain/contract/route';
import { api, asSession } from './client';
import { deviceKey, forgetAccount, getToken, keepSession } from './session';

/** A session that cannot be ended on the server is forgotten here all the same. */
const endSession = (token: string): Promise<unknown> => api.auth.signOut(undefined, asSession(token)).catch(() => null);

export async function signIn({ email, password }: InputOf<typeof auth.signIn>): Promise<void> {
  const { token } = await api.auth.signIn({ email, password, deviceKey: deviceKey() });
  const { employee } = await api.profile.get(undefined, asSession(token));
  if (!employee.isAdmin) {
    await endSession(token);
    throw new Error('The console is for HR administrators. Use the app to clock in and make requests.');
  }
  keepSession(token, employee.email ?? employee.signInName);
}

export function signOutNow(): void {
  const token = getToken();
  forgetAccount();
  if (token) void endSession(token);
}

let askFirst: (() => void) | undefined;

/** Until the result is called, `signOut` leaves the decision to `ask`. */
export function holdSignOut(ask: () => void): () => void {
  askFirst = ask;
  return () => (askFirst = undefined);
}

export const signOut = (): void => (askFirst ?? signOutNow)();
