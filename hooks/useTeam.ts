import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMe } from '@/contexts/MeContext';
import type { Page } from '@/domain/contract/api';
import type { AcceptInput, AttendanceDays, CorrectionInput, FlaggedDay, TeamMember } from '@/domain/clock/attendance';
import type { PersonDays } from '@/domain/team/review';
import type { IsoDate, IsoMonth } from '@/domain/common/time';
import { api } from '@/services/api';

function teamQuery<Data>(
  path: string,
  params?: object,
): { queryKey: unknown[]; queryFn(): Promise<Data>; staleTime: number } {
  return {
    queryKey: ['team', path, params],
    queryFn: async () => (await api.get<Data>(`/team/${path}`, { params })).data,
    // HR may be reviewing the same days.
    staleTime: 0,
  };
}

function useTeamList<Item>(path: string, search?: string): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: ['team', path, search],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.get<Page<Item>>(`/team/${path}`, { params: { search, cursor }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persist: !search },
  });
}

export const useFlaggedDays = (): UseInfiniteQueryResult<FlaggedDay[]> => useTeamList('flags');

export const useTeamMembers = (search: string): UseInfiniteQueryResult<TeamMember[]> =>
  useTeamList('members', search.trim() || undefined);

export function useFlagCount(): number {
  const enabled = useMe().employee.isApprover;
  return useQuery({ ...teamQuery<{ total: number }>('flags/count'), enabled }).data?.total ?? 0;
}

export function useMemberMonth(
  employeeId: string,
  month: IsoMonth,
): UseQueryResult<AttendanceDays & { employee: TeamMember }> {
  return useQuery(teamQuery(`${employeeId}/attendance`, { month }));
}

export function useMemberDay(employeeId: string, date: IsoDate): UseQueryResult<FlaggedDay> {
  return useQuery(teamQuery(`${employeeId}/days/${date}`));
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

  async function changeDay({ employeeId, date }: FlaggedDay, action: string, body: object): Promise<void> {
    const path = `${employeeId}/days/${date}`;
    try {
      queries.setQueryData(teamQuery(path).queryKey, (await api.post(`/team/${path}/${action}`, body)).data);
    } finally {
      // A refusal often means that the screen is out of date.
      refresh();
    }
  }

  return {
    accept: (day, input) => changeDay(day, 'accept', { ...input, reviewKeys: day.reviewKeys }),
    correct: (day, correction) => changeDay(day, 'corrections', correction),
    async acceptAll({ employee, days }, note) {
      const body = { note, reviewKeys: days.flatMap((day) => day.reviewKeys) };
      return (await api.post<{ accepted: number }>(`/team/${employee.id}/accept-all`, body).finally(refresh)).data
        .accepted;
    },
  };
}
