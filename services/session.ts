import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Me } from '@/domain/people/people';
import { api, bearer, describeFailure, setToken } from './api';
import { deviceKey } from './deviceKey';
import { restoreServerUrl } from './serverAddress';
import { restoreClockOffset } from './serverClock';
import { signOutOnServer } from './signOuts';
import { fetchMe, isStandIn, readMe } from './storedMe';
import { tokenStore } from './tokenStore';
import { within } from './within';

export const ME_KEY = 'me';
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
  if (me === null || !token) return null;
  try {
    return { token, me: await readMe(me) };
  } catch (error) {
    if (describeFailure(error).status === 401) return null;
    throw error;
  }
}

export async function saveMe(me: Me): Promise<void> {
  if (!isStandIn(me)) await AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

export async function startSession(email: string, password: string): Promise<Session> {
  const { token } = await api.auth.signIn({ email, password, deviceKey: await deviceKey() });
  const me = await fetchMe({ headers: { Authorization: bearer(token) } });
  // In this order, a crash part-way never pairs one person's token with another's records.
  await AsyncStorage.removeItem(ME_KEY);
  await tokenStore.write(token);
  await saveMe(me);
  setToken(token);
  return { token, me };
}

export async function endSession({ token, me }: Session): Promise<void> {
  const tasks = Promise.allSettled([...signOutTasks].map(async (task) => task(me.employee.id)));
  await within(SIGN_OUT_TASKS_MS, tasks);
  setToken(null);
  await signOutOnServer(token);
  await Promise.allSettled([AsyncStorage.removeItem(ME_KEY), tokenStore.remove()]);
}
