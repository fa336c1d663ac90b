import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android's store holds 6 MB in all and 2 MB a row, a character can take three bytes, and the queue needs room. */
const MAX_CACHE_CHARACTERS = 600_000;

type SavedQuery = DehydratedState['queries'][number];

/** A query as its last data, due to be fetched again. Nothing else of its state is stored, or believed when read. */
function atRest(
  { queryKey, queryHash, queryType, meta, state: { dataUpdatedAt } }: SavedQuery,
  data: unknown,
): SavedQuery {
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

/** A copy that cannot be trimmed is bad, and must not keep the others from being saved. */
function partToKeep({ meta, state: { data } }: SavedQuery): unknown {
  try {
    return meta?.keep ? meta.keep(data as never) : data;
  } catch {
    return undefined;
  }
}

/** Keeps the essential queries, then the newest, as far as they fit. */
export function serialize(persisted: PersistedClient): string {
  const rank = (query: SavedQuery): number => (query.meta?.essential ? Number.MAX_VALUE : query.state.dataUpdatedAt);
  const queries: SavedQuery[] = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of [...persisted.clientState.queries].sort((a, b) => rank(b) - rank(a))) {
    const saved = atRest(query, partToKeep(query));
    const size = JSON.stringify(saved).length;
    if (size > room) continue;
    room -= size;
    queries.push(saved);
  }
  return JSON.stringify({ ...persisted, clientState: { mutations: [], queries } });
}

export function deserialize(stored: string | null): PersistedClient | undefined {
  if (stored === null) return undefined;
  const persisted = JSON.parse(stored) as PersistedClient;
  const queries = persisted.clientState.queries
    .filter(({ state: { data } }) => typeof data === 'object' && data !== null)
    .map((query) => atRest(query, query.state.data));
  return { ...persisted, clientState: { mutations: [], queries } };
}
