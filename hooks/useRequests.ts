import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { ME_QUERY_KEY } from '@/contexts/MeContext';
import type { Page } from '@/domain/contract/api';
import {
  REQUEST_KINDS,
  type EmployeeRequest,
  type RequestCounts,
  type RequestKind,
  type ShownRequest,
} from '@/domain/requests/requests';
import { api, describeFailure } from '@/services/api';

export type RequestListName = 'requests' | 'approvals';
type Pages = InfiniteData<Page<EmployeeRequest>>;

export const itemsOf = (data: Pages | undefined): EmployeeRequest[] => [
  // A request that is added between two pages pushes one row onto both.
  ...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];

export function useRequestList(list: RequestListName, kind: RequestKind): UseInfiniteQueryResult<Pages> {
  return useInfiniteQuery({
    queryKey: [list, 'list', kind],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.requests[list === 'requests' ? 'list' : list]({ kind, cursor }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

export function useRequestCounts(): RequestCounts | undefined {
  return useQuery({
    queryKey: ['requests', 'counts'],
    queryFn: ({ signal }) => api.requests.counts(undefined, { signal }),
  }).data;
}

function findInLists(client: QueryClient, id: string): { request: EmployeeRequest; updatedAt: number } | undefined {
  const lists = ['requests', 'approvals'].flatMap((list) =>
    client.getQueryCache().findAll({ queryKey: [list, 'list'] }),
  );
  for (const { state } of lists) {
    const request = itemsOf(state.data as Pages | undefined).find((item) => item.id === id);
    if (request) return { request, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** It starts from its row in a list, so it also opens offline. A copy that the server now refuses is not shown. */
export function useRequest(
  id: string,
): Pick<UseQueryResult<ShownRequest>, 'data' | 'error' | 'dataUpdatedAt' | 'refetch'> {
  const client = useQueryClient();
  const { data, error, dataUpdatedAt, refetch } = useQuery<ShownRequest>({
    queryKey: ['requests', 'one', id],
    queryFn: ({ signal }) => api.requests.get({ id }, { signal }),
    initialData: () => findInLists(client, id)?.request,
    initialDataUpdatedAt: () => findInLists(client, id)?.updatedAt,
    staleTime: 0,
  });
  const { status } = describeFailure(error);
  return { data: status === 403 || status === 404 ? undefined : data, error, dataUpdatedAt, refetch };
}

/** Reads again all that a change to a request can touch. */
export function useRefreshRequests(): () => Promise<unknown> {
  const client = useQueryClient();
  return () =>
    Promise.all([['requests'], ['approvals'], ME_QUERY_KEY].map((queryKey) => client.invalidateQueries({ queryKey })));
}

/** The kind that the screen's address names. */
export function useKindParam(): [RequestKind, (kind: RequestKind) => void] {
  const params = useLocalSearchParams<{ kind?: string }>();
  return [REQUEST_KINDS.find((kind) => kind === params.kind) ?? 'leave', (kind) => router.setParams({ kind })];
}
