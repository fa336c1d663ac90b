import { MINUTE_MS } from '@/domain/common/time';
import { api, bearer, describeFailure, http } from './api';
import { onForeground, onReconnect } from './connection';
import { exclusively } from './tabs';
import { secretStore } from './tokenStore';

/** A session that has ended on the phone, and that its server has yet to hear of. */
interface SignOut {
  token: string;
  /** The phone may be pointed at another server meanwhile, which must never see this token. */
  baseURL: string | undefined;
}

const store = secretStore('ended-sessions');
let someWait = false;

async function read(): Promise<SignOut[]> {
  const stored = await store.read();
  try {
    return (JSON.parse(stored ?? '[]') as SignOut[]).filter(({ token }) => token);
  } catch {
    return [];
  }
}

function change(edit: (waiting: SignOut[]) => SignOut[]): Promise<void> {
  return exclusively(async () => {
    const waiting = edit(await read());
    await (waiting.length > 0 ? store.write(JSON.stringify(waiting)) : store.remove());
  }).catch(() => undefined);
}

async function deliver({ token, baseURL }: SignOut): Promise<void> {
  const ended = await api.auth.signOut(undefined, { baseURL, headers: { Authorization: bearer(token) } }).then(
    () => true,
    (error: unknown) => describeFailure(error).status === 401,
  );
  if (ended) await change((waiting) => waiting.filter((other) => other.token !== token));
  else someWait = true;
}

/** Ends a session on the server, now or as soon as it can be reached. Resolves once the phone has noted that. */
export async function signOutOnServer(token: string): Promise<void> {
  const signOut = { token, baseURL: http.defaults.baseURL };
  await change((waiting) => [...waiting, signOut]);
  void deliver(signOut);
}

/** Keeps trying the sign-outs that are left, whoever is signed in by then. Returns a function that stops it. */
export function watchSignOuts(): () => void {
  const send = (): void => {
    someWait = false;
    read().then(
      (waiting) => waiting.forEach((signOut) => void deliver(signOut)),
      () => undefined,
    );
  };
  send();
  const subscriptions = [onForeground(send), onReconnect(send)];
  // A server that was down, or a Wi-Fi page in the way, ends with no word from the phone.
  const timer = setInterval(() => someWait && send(), MINUTE_MS / 2);
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
