import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import { ME_QUERY_KEY } from '@/contexts/MeContext';
import type { Page } from '@/domain/contract/api';
import {
  REQUEST_KINDS,
  type Decision,
  type EmployeeRequest,
  type RequestCounts,
  type RequestKind,
  type ShownRequest,
} from '@/domain/requests/requests';
import { api, describeFailure } from '@/services/api';
import { fetchHomePart } from '@/services/home';
import { isAsSent, saveRequest, type Saving } from '@/services/saveRequest';
import { useSingleMutation } from './useSingleMutation';

/** One's own requests, or those of others by what became of one's decision. */
export type RequestListName = 'own' | 'pending' | Decision['decision'];
type Pages = InfiniteData<Page<EmployeeRequest>>;
export type RequestMutation<Input> = UseMutationResult<EmployeeRequest, Error, Input>;

export const requestKeys = {
  ownLists: ['requests', 'list'],
  approvalLists: ['approvals', 'list'],
  counts: ['requests', 'counts'],
  one: (id: string) => ['requests', 'one', id],
};

/** All that a change to a request can touch. The balances are part of `me`. */
const refreshes = [['requests'], ['approvals'], ['team'], ME_QUERY_KEY];

const isRefusal = (error: unknown): boolean => [403, 404].includes(describeFailure(error).status ?? 0);

export const itemsOf = (data: Pages | undefined): EmployeeRequest[] => [
  // A request that is added between two pages pushes one row onto both.
  ...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];

export function useRequestList(list: RequestListName, kind: RequestKind): UseInfiniteQueryResult<Pages> {
  return useInfiniteQuery({
    queryKey: list === 'own' ? [...requestKeys.ownLists, kind] : [...requestKeys.approvalLists, list, kind],
    queryFn: ({ pageParam: cursor, signal }) =>
      list === 'own'
        ? api.requests.list({ kind, cursor }, { signal })
        : api.requests.approvals({ kind, cursor, status: list }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

export function useRequestCounts(options?: { staleTime: number }): RequestCounts | undefined {
  return useQuery({
    queryKey: requestKeys.counts,
    queryFn: () => fetchHomePart('counts'),
    ...options,
  }).data;
}

type RequestQuery = Pick<UseQueryResult<ShownRequest>, 'data' | 'error' | 'dataUpdatedAt' | 'refetch'>;

function rowInLists(client: QueryClient, id: string): Pick<RequestQuery, 'data' | 'dataUpdatedAt'> | undefined {
  for (const queryKey of [requestKeys.ownLists, requestKeys.approvalLists]) {
    for (const { state } of client.getQueryCache().findAll({ queryKey })) {
      const data = itemsOf(state.data as Pages | undefined).find((item) => item.id === id);
      if (data) return { data, dataUpdatedAt: state.dataUpdatedAt };
    }
  }
  return undefined;
}

/** It starts from its row in a list, so it also opens offline. */
export function useRequest(id: string): RequestQuery {
  const client = useQueryClient();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: requestKeys.one(id),
    queryFn: ({ signal }) => api.requests.get({ id }, { signal }),
    staleTime: 0,
  });
  return { data, error, dataUpdatedAt, refetch, ...(!data && !isRefusal(error) && rowInLists(client, id)) };
}

export function useRefreshRequests(): () => Promise<unknown> {
  const client = useQueryClient();
  return useCallback(() => Promise.all(refreshes.map((queryKey) => client.invalidateQueries({ queryKey }))), [client]);
}

export function useSaveRequest(): RequestMutation<Saving> {
  const client = useQueryClient();
  const toast = useToast();
  return useSingleMutation({
    mutationFn: saveRequest,
    meta: { refreshes },
    onSuccess(stored, sent) {
      client.setQueryData(requestKeys.one(stored.id), stored);
      if (isAsSent(stored, sent)) toast(sent.submit ? 'Request submitted' : 'Draft saved');
    },
  });
}

export interface RequestAction {
  outcome: Decision['decision'] | 'cancelled' | 'deleted';
  reason?: string;
}

export function useRequestAction(id: string): RequestMutation<RequestAction> {
  const client = useQueryClient();
  const toast = useToast();
  return useSingleMutation({
    mutationFn({ outcome, reason }: RequestAction) {
      if (outcome === 'deleted') return api.requests.remove({ id });
      return outcome === 'cancelled'
        ? api.requests.cancel({ id })
        : api.requests.decide({ id, decision: outcome, reason });
    },
    meta: { refreshes },
    onSuccess(request, { outcome }) {
      client.setQueryData(requestKeys.one(id), request);
      toast(outcome === 'deleted' ? 'Draft deleted' : `Request ${outcome}`);
    },
    // A refusal takes the whole request off the screen, and the buttons' banner with it.
    onError: (error) => isRefusal(error) && toast(describeFailure(error).message, { tone: 'bad' }),
  });
}

/** The kind that the screen's address names. */
export function useKindParam(): [RequestKind, (kind: RequestKind) => void] {
  const params = useLocalSearchParams<{ kind?: string }>();
  return [REQUEST_KINDS.find((kind) => kind === params.kind) ?? 'leave', (kind) => router.setParams({ kind })];
}
