import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  MutationCache,
  QueryCache as Queries,
  QueryClient,
  type DehydratedState,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { describeFailure } from './api';

/** Android's store holds 6 MB in all and 2 MB a row, a character can take three bytes, and the queue needs room. */
const MAX_CACHE_CHARACTERS = 600_000;
/** Raise this when a cached reply changes shape: older caches are then dropped. */
const CACHE_FORMAT = '2';
const STALE_AFTER_MS = 30_000;
const SAVE_AFTER_MS = 500;
const KEY_PREFIX = 'cache:';

declare module '@tanstack/react-query' {
  interface Register {
    /** `refreshes` names the queries that a change makes stale. */
    mutationMeta: { refreshes?: QueryKey[] };
    queryMeta: {
      /** Stored before all others. */
      essential?: boolean;
      persist?: boolean;
      /** Trims what is stored. */
      keep?: (data: never) => unknown;
    };
  }
}

type SavedQuery = DehydratedState['queries'][number];

export interface QueryCache {
  client: QueryClient;
  /** Empties the cache, in memory and on the phone. */
  erase(): Promise<void>;
}

/** A query as its last data, due to be fetched again. Nothing else of its state is stored, or believed when read. */
function atRest({ queryKey, queryHash, queryType, meta, state: { data, dataUpdatedAt } }: SavedQuery): SavedQuery {
  const failures = { error: null, errorUpdateCount: 0, errorUpdatedAt: 0, fetchFailureCount: 0 };
  const idle = { status: 'success', fetchStatus: 'idle', fetchFailureReason: null, fetchMeta: null } as const;
  const updated = { dataUpdateCount: 1, dataUpdatedAt: new Date(Number(dataUpdatedAt)).getTime() || 0 };
  return {
    queryKey: [...queryKey],
    queryHash: String(queryHash),
    queryType,
    dehydratedAt: updated.dataUpdatedAt,
    meta: { essential: meta?.essential },
    state: { data, ...failures, ...idle, ...updated, isInvalidated: true },
  };
}

/** Keeps the essential queries, then the newest, as far as they fit. */
function serialize(persisted: PersistedClient): string {
  const rank = (query: SavedQuery): number => (query.meta?.essential ? Number.MAX_VALUE : query.state.dataUpdatedAt);
  const queries: SavedQuery[] = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of [...persisted.clientState.queries].sort((a, b) => rank(b) - rank(a))) {
    const saved = atRest(query);
    if (query.meta?.keep) saved.state.data = query.meta.keep(query.state.data as never);
    const size = JSON.stringify(saved).length;
    if (size > room) continue;
    room -= size;
    queries.push(saved);
  }
  return JSON.stringify({ ...persisted, clientState: { mutations: [], queries } });
}

function deserialize(stored: string | null): PersistedClient | undefined {
  if (stored === null) return undefined;
  const persisted = JSON.parse(stored) as PersistedClient;
  return { ...persisted, clientState: { mutations: [], queries: persisted.clientState.queries.map(atRest) } };
}

/** Whose lists the phone holds. Signing out removes them. */
export async function cacheOwner(): Promise<string | undefined> {
  const [key, other] = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(KEY_PREFIX));
  return other ? undefined : key?.slice(KEY_PREFIX.length);
}

export function createQueryClient(): QueryClient {
  const client: QueryClient = new QueryClient({
    queryCache: new Queries({
      // What is gone, or no longer this person's to see, must not live on as a cached copy.
      onError(error, query) {
        const { status } = describeFailure(error);
        if (status === 403 || status === 404) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    mutationCache: new MutationCache({
      // Also after a failure: a refusal or a lost reply often means that the screen is out of date.
      onSettled(_data, _error, _input, _context, { meta }) {
        for (const queryKey of meta?.refreshes ?? []) void client.invalidateQueries({ queryKey });
      },
    }),
    defaultOptions: {
      // Calls are tried whatever the phone says of its network.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_AFTER_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return client;
}

/** One person's cached lists, restored from the phone and saved as they change. */
export async function openQueryCache(employeeId: string): Promise<QueryCache> {
  const client = createQueryClient();
  const key = KEY_PREFIX + employeeId;
  const persister: Persister = {
    persistClient: (persisted) => AsyncStorage.setItem(key, serialize(persisted)),
    restoreClient: async () => deserialize(await AsyncStorage.getItem(key)),
    removeClient: () => AsyncStorage.removeItem(key),
  };
  const options = {
    queryClient: client,
    persister,
    buster: CACHE_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
    },
  } satisfies PersistQueryClientOptions;

  // A cache that cannot be read is dropped and fetched again.
  await persistQueryClientRestore(options).catch(() => undefined);

  // TanStack's own AsyncStorage persister paces itself by the date, and stops saving when a phone's clock is set back.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopSaving = client.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      persistQueryClientSave(options).catch(() => undefined);
    }, SAVE_AFTER_MS);
  });
  return {
    client,
    async erase() {
      stopSaving();
      clearTimeout(timer);
      client.clear();
      await persister.removeClient();
    },
  };
}
