import {
  keepPreviousData,
  useInfiniteQuery,
  useIsMutating,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useMe } from '@/contexts/MeContext';
import type { IsoMonth } from '@/domain/common/time';
import type { Call } from '@/domain/contract/client';
import { FLAGGED_PER_PAGE, isFiltered } from '@/domain/team/flaggedList';
import {
  refOf,
  type DayRef,
  type FlagFilter,
  type FlaggedDay,
  type FlaggedPage,
  type ListedMember,
  type MemberMonth,
} from '@/domain/team/team';
import { api, describeFailure } from '@/services/api';
import { useSingleMutation } from './useSingleMutation';

export const teamKeys = {
  all: ['team'],
  flagged: (filter: FlagFilter) => ['team', 'flagged', filter],
  count: ['team', 'count'],
  next: (day: DayRef) => ['team', 'next', refOf(day)],
  members: (search: string) => ['team', 'members', search],
  month: (employeeId: string, month: IsoMonth) => ['team', 'month', employeeId, month],
  day: (day: DayRef) => ['team', 'day', refOf(day)],
} as const;

/** HR may be reviewing the same days. */
const ALWAYS_STALE = { staleTime: 0 };
const PAGED = {
  ...ALWAYS_STALE,
  initialPageParam: undefined as string | undefined,
  placeholderData: keepPreviousData,
};

export function useFlaggedDays(filter: FlagFilter): UseInfiniteQueryResult<Pick<FlaggedPage, 'items' | 'byFlag'>> {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: teamKeys.flagged(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.team.flagged({ ...filter, cursor, limit: FLAGGED_PER_PAGE }, { signal }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), byFlag: pages[0]?.byFlag ?? {} }),
    meta: { persist: !isFiltered(filter) },
  });
}

export function useTeamMembers(typed: string): UseInfiniteQueryResult<ListedMember[]> {
  const search = typed.trim();
  return useInfiniteQuery({
    ...PAGED,
    queryKey: teamKeys.members(search),
    queryFn: ({ pageParam: cursor, signal }) => api.team.members({ search, cursor }, { signal }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { persist: !search },
  });
}

export function useFlagCount(): number {
  const enabled = useMe().employee.isApprover;
  const queryFn = (): Promise<{ total: number }> => api.team.flaggedCount({});
  return useQuery({ ...ALWAYS_STALE, queryKey: teamKeys.count, queryFn, enabled }).data?.total ?? 0;
}

export function useNextFlagged(after: DayRef): DayRef | null {
  const { data } = useQuery({
    ...ALWAYS_STALE,
    queryKey: teamKeys.next(after),
    queryFn: () => api.team.nextFlagged({ afterEmployeeId: after.employeeId, afterDate: after.date }),
    gcTime: 0,
    meta: { persist: false },
  });
  return data?.next ?? null;
}

/** A refusal means that the person is no longer on the team, so no copy of the team's days may hold theirs. */
async function aboutMember<Data>(client: QueryClient, reading: Promise<Data>): Promise<Data> {
  try {
    return await reading;
  } catch (error) {
    if (describeFailure(error).code === 'not_allowed') {
      void client.resetQueries({
        queryKey: teamKeys.all,
        fetchStatus: 'idle',
        predicate: ({ state }) => state.data !== undefined,
      });
    }
    throw error;
  }
}

export function useMemberMonth(employeeId: string, month: IsoMonth): UseQueryResult<MemberMonth> {
  return useQuery({
    ...ALWAYS_STALE,
    queryKey: teamKeys.month(employeeId, month),
    queryFn: ({ client }) => aboutMember(client, api.team.month({ employeeId, month })),
  });
}

/** This screen shows positions, so it has no copy to fall back on: the server says each time who may see them. */
export function useMemberDay(day: DayRef): UseQueryResult<FlaggedDay> {
  return useQuery({
    ...ALWAYS_STALE,
    queryKey: teamKeys.day(day),
    queryFn: ({ client }) => aboutMember(client, api.team.day(refOf(day))),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** The mutation that makes one call of the API. */
export type Saving<Of> = Of extends Call<infer Input, infer Result> ? UseMutationResult<Result, Error, Input> : never;

const meta = { refreshes: [teamKeys.all] };

interface DayDecision<Of> {
  /** As it was when the dialog opened, so that nothing is decided unseen, until the server has said that it changed. */
  day: FlaggedDay;
  mutation: Saving<Of>;
}

function useDayDecision<Input>(
  opened: FlaggedDay,
  decide: Call<Input, FlaggedDay>,
): DayDecision<Call<Input, FlaggedDay>> {
  const client = useQueryClient();
  const [day, setDay] = useState(opened);
  const mutation = useSingleMutation({
    mutationFn: (input: Input) => decide(input),
    meta,
    onSuccess: (changed) => client.setQueryData<FlaggedDay>(teamKeys.day(changed), (shown) => shown && changed),
    async onError(error) {
      if (describeFailure(error).code === 'day_changed') setDay(await api.team.day(refOf(day)).catch(() => day));
    },
  });
  return { day, mutation };
}

export const useAcceptDay = (day: FlaggedDay): DayDecision<typeof api.team.accept> =>
  useDayDecision(day, api.team.accept);

export const useExcuse = (day: FlaggedDay): DayDecision<typeof api.team.excuse> => useDayDecision(day, api.team.excuse);

export const useCorrectDay = (day: FlaggedDay): DayDecision<typeof api.team.correct> =>
  useDayDecision(day, api.team.correct);

export const useAcceptDays = (): Saving<typeof api.team.acceptDays> =>
  useSingleMutation({ mutationFn: api.team.acceptDays, meta });

const DOUBLE_TAP_MS = 500;

/** For a button whose place the next one takes when it is done: the call then outlasts a double tap. */
export function unhurried<Input, Result>(call: Call<Input, Result>): (input: Input) => Promise<Result> {
  return async (input) => (await Promise.all([call(input), new Promise((done) => setTimeout(done, DOUBLE_TAP_MS))]))[0];
}

const decideFix = unhurried(api.team.decideFix);

/** `outcome` is told even if the fix's card has left the list by then. */
export function useDecideFix(outcome?: {
  onSuccess(): void;
  onError(error: Error): void;
}): Saving<typeof api.team.decideFix> {
  return useSingleMutation({ mutationFn: decideFix, meta, ...outcome });
}

export const useIsDecidingFix = (): boolean =>
  useIsMutating({ predicate: ({ options }) => options.mutationFn === decideFix }) > 0;
