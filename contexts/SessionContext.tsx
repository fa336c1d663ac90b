import { isAxiosError } from 'axios';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { http, bearer, describeFailure } from '@/services/api';
import { ClockQueue } from '@/services/clockQueue';
import { openQueryCache, type QueryCache } from '@/services/queryCache';
import { endSession, ME_KEY, restoreSession, startSession, type Session } from '@/services/session';
import { watchSignOuts } from '@/services/signOuts';
import { onChangeElsewhere } from '@/services/tabs';
import { clearUnsentNotice, noteUnsent } from '@/services/unsentTaps';
import { useRequired } from './required';

export interface Account extends Session {
  cache: QueryCache;
  queue: ClockQueue;
}

type SessionState =
  | { status: 'starting' }
  /** The phone's store could not be read, which is no reason to sign out. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; notice: string | null }
  | { status: 'signedIn'; account: Account };

interface SessionControls {
  state: SessionState;
  restore(): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
}

const SESSION_ENDED = 'Your session has ended. Sign in again.';

const SessionContext = createContext<SessionControls | null>(null);

async function stateFor(session: Session | null): Promise<SessionState> {
  if (!session) return { status: 'signedOut', notice: null };
  const { id } = session.me.employee;
  const queue = new ClockQueue(id);
  // Both are read before the first screen, so that it never shows a state that the person has already left.
  const [cache] = await Promise.all([openQueryCache(id), queue.load()]);
  return { status: 'signedIn', account: { ...session, cache, queue } };
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [state, setState] = useState<SessionState>({ status: 'starting' });
  const account = state.status === 'signedIn' ? state.account : null;
  const ended = useRef<Account>(null);

  const restore = useCallback(
    () =>
      restoreSession()
        .then(stateFor)
        .then(setState, () => setState({ status: 'unreadable' })),
    [],
  );
  useEffect(() => void restore(), [restore]);
  useEffect(() => watchSignOuts(), []);

  // Signing in or out in one browser tab does so in all.
  useEffect(() => {
    async function follow(): Promise<void> {
      if ((await restoreSession())?.token === account?.token) return;
      await account?.cache.erase();
      await restore();
    }
    return onChangeElsewhere(ME_KEY, () => void follow().catch(() => undefined));
  }, [account, restore]);

  const end = useCallback(
    async (notice: string | null) => {
      if (!account || ended.current === account) return;
      ended.current = account;
      await endSession(account);
      // A restore also ends the sessions that began after its backup, and then needs their taps.
      if (notice !== SESSION_ENDED) await account.queue.forgetSynced().catch(() => undefined);
      setState({ status: 'signedOut', notice });
      await Promise.allSettled([account.cache.erase(), account.queue.load()]);
      if (notice) await noteUnsent(account.queue.taps.get(), account.me);
    },
    [account],
  );

  useEffect(() => {
    if (!account) return undefined;
    const interceptor = http.interceptors.response.use(undefined, (error: unknown) => {
      const { status, code, message } = describeFailure(error);
      // A late answer to an earlier session must not end this one.
      if (status === 401 && isAxiosError(error) && error.config?.headers.Authorization === bearer(account.token)) {
        void end(code === 'deactivated' ? message : SESSION_ENDED);
      }
      throw error;
    });
    return () => http.interceptors.response.eject(interceptor);
  }, [account, end]);

  const controls = useMemo<SessionControls>(
    () => ({
      state,
      restore,
      async signIn(email, password) {
        setState(await stateFor(await startSession(email, password)));
        clearUnsentNotice();
      },
      signOut: () => end(null),
    }),
    [state, restore, end],
  );
  return <SessionContext value={controls}>{children}</SessionContext>;
}

export function useSession(): SessionControls {
  return useRequired(SessionContext);
}
