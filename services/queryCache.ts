import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

/** Android's store holds 6 MB in all and 2 MB a row, a character can take three bytes, and the queue needs room. */
const MAX_CACHE_CHARACTERS = 600_000;
/** Raise this when a cached reply changes shape: older caches are then dropped. */
const CACHE_FORMAT = '1';
const STALE_AFTER_MS = 30_000;

type SavedQuery = DehydratedState['queries'][number];

export interface QueryCache {
  client: QueryClient;
  /** Empties the cache, in memory and on the phone. */
  erase(): Promise<void>;
}

/** Keeps the essential queries, then the newest, as far as they fit. A failed refresh is saved as its last data. */
function serialize(persisted: PersistedClient): string {
  const rank = (query: SavedQuery): number => (query.meta?.essential ? Number.MAX_VALUE : query.state.dataUpdatedAt);
  const queries: SavedQuery[] = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of [...persisted.clientState.queries].sort((a, b) => rank(b) - rank(a))) {
    const settled = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
    const saved = { ...query, state: { ...query.state, ...settled, isInvalidated: true } };
    const size = JSON.stringify(saved).length;
    if (size > room) continue;
    room -= size;
    queries.push(saved);
  }
  return JSON.stringify({ ...persisted, clientState: { mutations: [], queries } });
}

/** One person's cached lists, restored from the phone and saved as they change. */
export async function openQueryCache(employeeId: string): Promise<QueryCache> {
  const client = new QueryClient({
    defaultOptions: {
      // Calls are tried whatever the phone says of its network.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_AFTER_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  let erased = false;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // A throttled write can come after sign-out.
    setItem: async (key: string, value: string) => (erased ? undefined : AsyncStorage.setItem(key, value)),
  };
  const persister = createAsyncStoragePersister({ storage, key: `cache:${employeeId}`, serialize });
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
  const stopSaving = persistQueryClientSubscribe(options);
  return {
    client,
    async erase() {
      erased = true;
      stopSaving();
      client.clear();
      await persister.removeClient();
    },
  };
}
