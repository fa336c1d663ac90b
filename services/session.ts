import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Me } from '@/domain/people/people';
import { api, bearer, setToken } from './api';
import { restoreServerUrl } from './serverAddress';
import { restoreClockOffset } from './serverClock';
import { tokenStore } from './tokenStore';

const ME_KEY = 'me';
/** Signing out must also work with no network. */
const SIGN_OUT_TASKS_MS = 2000;

export interface Session {
  token: string;
  /** As last fetched. */
  me: Me;
}

type SignOutTask = (employeeId: string) => unknown;
const signOutTasks = new Set<SignOutTask>();

/** Runs a task at every sign-out, while the API client still has the token. Returns a function that removes it. */
export function onSignOut(task: SignOutTask): () => void {
  signOutTasks.add(task);
  return () => void signOutTasks.delete(task);
}

/** Readies the API client from what the phone has stored, with no network. Rejects when the store can't be read. */
export async function restoreSession(): Promise<Session | null> {
  const [me, serverUrl] = await Promise.all([AsyncStorage.getItem(ME_KEY), restoreServerUrl(), restoreClockOffset()]);
  // iOS keeps the token across a reinstall, so a token alone is no session.
  const token = me !== null && serverUrl !== null ? await tokenStore.read() : null;
  setToken(token);
  return me && token ? { token, me: JSON.parse(me) as Me } : null;
}

export function saveMe(me: Me): Promise<void> {
  return AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

export async function startSession(email: string, password: string): Promise<Session> {
  const { token } = await api.auth.signIn({ email, password });
  const me = await api.profile.get(undefined, { headers: { Authorization: bearer(token) } });
  // In this order, a crash part-way never pairs one person's token with another's records.
  await AsyncStorage.removeItem(ME_KEY);
  await tokenStore.write(token);
  await saveMe(me);
  setToken(token);
  return { token, me };
}

export async function endSession({ token, me }: Session): Promise<void> {
  const tasks = Promise.allSettled([...signOutTasks].map(async (task) => task(me.employee.id)));
  await new Promise<void>((resolve) => {
    const deadline = setTimeout(resolve, SIGN_OUT_TASKS_MS);
    void tasks.then(() => resolve(clearTimeout(deadline)));
  });
  setToken(null);
  await Promise.allSettled([AsyncStorage.removeItem(ME_KEY), tokenStore.remove()]);
  api.auth.signOut(undefined, { headers: { Authorization: bearer(token) } }).catch(() => undefined);
}
