import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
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
  return useInfiniteQuery({
    queryKey: ['team', api.today.list.route.path, filters],
    queryFn: ({ pageParam: cursor, signal }) => api.today.list({ ...filters, cursor }, { signal }),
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
