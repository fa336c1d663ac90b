import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMe } from '@/contexts/MeContext';
import type { Call } from '@/domain/contract/client';
import type { Page } from '@/domain/contract/api';
import type { AttendanceDays } from '@/domain/clock/attendance';
import type { AcceptInput, CorrectionInput, FlaggedDay, TeamMember } from '@/domain/team/team';
import type { PersonDays } from '@/domain/team/review';
import type { IsoDate, IsoMonth } from '@/domain/common/time';
import { api } from '@/services/api';

function teamQuery<Input, Data>(
  call: Call<Input, Data>,
  input: NoInfer<Input>,
): { queryKey: unknown[]; queryFn(): Promise<Data>; staleTime: number } {
  return {
    queryKey: ['team', call.route.path, input],
    queryFn: () => call(input),
    // HR may be reviewing the same days.
    staleTime: 0,
  };
}

function useTeamList<Item>(
  call: Call<{ search?: string; cursor?: string }, Page<Item>>,
  search?: string,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: ['team', call.route.path, search],
    queryFn: ({ pageParam: cursor, signal }) => call({ search, cursor }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persist: !search },
  });
}

export const useFlaggedDays = (): UseInfiniteQueryResult<FlaggedDay[]> => useTeamList(api.team.flagged);

export const useTeamMembers = (search: string): UseInfiniteQueryResult<TeamMember[]> =>
  useTeamList(api.team.members, search.trim() || undefined);

export function useFlagCount(): number {
  const enabled = useMe().employee.isApprover;
  return useQuery({ ...teamQuery(api.team.flaggedCount, {}), enabled }).data?.total ?? 0;
}

export function useMemberMonth(
  employeeId: string,
  month: IsoMonth,
): UseQueryResult<AttendanceDays & { employee: TeamMember }> {
  return useQuery(teamQuery(api.team.month, { employeeId, month }));
}

export function useMemberDay(employeeId: string, date: IsoDate): UseQueryResult<FlaggedDay> {
  return useQuery(teamQuery(api.team.day, { employeeId, date }));
}

interface ReviewActions {
  accept(day: FlaggedDay, input: AcceptInput): Promise<unknown>;
  /** Resolves to the number of days that were accepted. */
  acceptAll(group: PersonDays, note: string): Promise<number>;
  correct(day: FlaggedDay, correction: CorrectionInput): Promise<unknown>;
}

/** Accepting covers only the flags of the days that are passed in, which are those that the reviewer saw. */
export function useReviewActions(): ReviewActions {
  const queries = useQueryClient();
  const refresh = (): void => void queries.invalidateQueries({ queryKey: ['team'] });

  async function changeDay(
    { employeeId, date }: FlaggedDay,
    change: (day: { employeeId: string; date: IsoDate }) => Promise<FlaggedDay>,
  ): Promise<void> {
    const day = { employeeId, date };
    try {
      queries.setQueryData(teamQuery(api.team.day, day).queryKey, await change(day));
    } finally {
      // A refusal often means that the screen is out of date.
      refresh();
    }
  }

  return {
    accept: (day, input) =>
      changeDay(day, (which) => api.team.accept({ ...which, ...input, reviewKeys: day.reviewKeys })),
    correct: (day, correction) => changeDay(day, (which) => api.team.correct({ ...which, ...correction })),
    async acceptAll({ employee, days }, note) {
      const body = { note, reviewKeys: days.flatMap((day) => day.reviewKeys) };
      return (await api.team.acceptAll({ employeeId: employee.id, ...body }).finally(refresh)).accepted;
    },
  };
}
