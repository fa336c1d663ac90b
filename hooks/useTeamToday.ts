import { keepPreviousData, useInfiniteQuery, useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { ME_QUERY_KEY } from '@/contexts/MeContext';
import { isZoneName } from '@/domain/common/zones';
import { REFRESH_TODAY_MS, type TeamToday, type TodayFilter } from '@/domain/today/today';
import { api } from '@/services/api';

export interface TodayFilters {
  state?: TodayFilter;
  department?: string;
  locationId?: string;
}

/** A person whose state changed between two pages is on both. */
function joinPages(first: TeamToday, next: TeamToday): TeamToday {
  const people = new Map([...first.items, ...next.items].map((person) => [person.employee.id, person]));
  return { ...next, items: [...people.values()] };
}

/** Keeps itself fresh for as long as its screen shows. */
export function useTeamToday(filters: TodayFilters): UseInfiniteQueryResult<TeamToday> {
  const queries = useQueryClient();
  return useInfiniteQuery({
    queryKey: ['team', api.today.list.route.path, filters],
    async queryFn({ pageParam: cursor, signal }) {
      const page = await api.today.list({ ...filters, cursor }, { signal });
      // HR may have opened a branch in another zone since the app last asked.
      if (!page.items.every(({ timezone }) => isZoneName(timezone)))
        await queries.invalidateQueries({ queryKey: ME_QUERY_KEY });
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.reduce(joinPages),
    placeholderData: keepPreviousData,
    staleTime: 0,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_TODAY_MS,
    meta: { persist: !Object.values(filters).some(Boolean) },
  });
}
