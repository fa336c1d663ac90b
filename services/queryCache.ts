import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryCache as Queries, QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { describeFailure } from './api';
import { deserialize, serialize } from './cacheFormat';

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

export interface QueryCache {
  client: QueryClient;
  /** Empties the cache, in memory and on the phone. */
  erase(): Promise<void>;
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
