import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Announcement, AnnouncementFilter } from '@/domain/announcements/announcements';
import { foundIn, listedUnder, withFetched } from '@/domain/announcements/copy';
import { announcementKeys } from '@/services/announcements/copy';
import { api } from '@/services/api';
import { LOOKUP, useAnnouncements, useCopyKeeper, type Status } from './useAnnouncements';
import { useOnline } from './useOnline';

const TYPING_PAUSE_MS = 250;

interface List {
  query: Status & { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage(): unknown };
  items: Announcement[];
  /** How many unread ones the phone lacks and cannot fetch now. */
  outOfReach: number;
}

function useFiltered(filter: AnnouncementFilter): List {
  const keeper = useCopyKeeper();
  const { data, error, dataUpdatedAt } = useAnnouncements();
  const items = useMemo(() => (data ? listedUnder(data, filter) : []), [data, filter]);
  const { mutate: fetchPage, isPending } = useMutation({
    mutationFn: (page: { filter: AnnouncementFilter; cursor: string }) =>
      keeper.add(
        () => api.announcements.list({ ...page, brief: true }),
        (copy, answer) => {
          const follows = copy.ends[page.filter] === page.cursor;
          return {
            ...withFetched(copy, answer.items),
            ends: { ...copy.ends, ...(follows && { [page.filter]: answer.nextCursor }) },
          };
        },
      ),
    onSettled: (answer) => void (answer?.unreadCount === keeper.copy?.unreadCount || keeper.refresh()),
    gcTime: 0,
  });
  // They may have been read on another device since.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useFocusEffect(useCallback(() => void keeper.refresh(), [keeper, filter]));

  const lacking = data && filter === 'unread' ? Math.max(0, data.unreadCount - items.length) : null;
  const reachable = useOnline() && !error;
  const cursor = lacking === 0 ? null : data?.ends[filter];
  const isEmpty = items.length === 0;
  useEffect(() => {
    if (isEmpty && cursor && reachable) fetchPage({ filter, cursor });
  }, [isEmpty, cursor, reachable, filter, fetchPage]);

  const paging = {
    hasNextPage: !!cursor,
    isFetchingNextPage: isPending,
    fetchNextPage: () => cursor && fetchPage({ filter, cursor }),
  };
  const query = { data, error, dataUpdatedAt, refetch: () => keeper.reload(), ...paging };
  return { query, items, outOfReach: reachable ? 0 : (lacking ?? 0) };
}

/** The phone's own matches show at once, and are all there is offline. */
function useSearch(filter: AnnouncementFilter, search: string): List {
  const keeper = useCopyKeeper();
  const { data: copy, error, dataUpdatedAt } = useAnnouncements();
  const lookup = useInfiniteQuery({
    ...LOOKUP,
    queryKey: [...announcementKeys.lookups, filter, search],
    async queryFn({ pageParam: cursor, signal }) {
      const page = await keeper.add(
        () => api.announcements.list({ filter, search, cursor, brief: true }, { signal }),
        (kept, answer) => withFetched(kept, answer.items),
      );
      return { ids: page.items.map((item) => item.id), nextCursor: page.nextCursor };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: search !== '',
  });
  const pages = lookup.data?.pages;
  const items = useMemo(
    () => (copy && search ? foundIn(copy, filter, search, pages?.flatMap((page) => page.ids) ?? []) : []),
    [copy, filter, search, pages],
  );
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = lookup;
  const query = {
    data: items.length > 0 || !lookup.isPending ? copy : undefined,
    error: lookup.error ?? error,
    dataUpdatedAt,
    refetch: () => Promise.all([keeper.refresh(), lookup.refetch()]),
  };
  return { query: { ...query, hasNextPage, isFetchingNextPage, fetchNextPage }, items, outOfReach: 0 };
}

export function useAnnouncementList(filter: AnnouncementFilter, typed: string): List {
  const [search, setSearch] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [typed]);
  const filtered = useFiltered(filter);
  const found = useSearch(filter, search);
  return search ? found : filtered;
}
