import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import type { Announcement, AnnouncementFilter, AnnouncementPage } from '@/domain/announcements/announcements';
import { api } from '../api';
import { sendMarks } from './readMarks';

export const ANNOUNCEMENTS_KEY = ['announcements'];
export const LISTS_KEY = [...ANNOUNCEMENTS_KEY, 'list'];
export const DETAILS_KEY = [...ANNOUNCEMENTS_KEY, 'detail'];

export type AnnouncementList = InfiniteData<AnnouncementPage>;

export function itemsOf(list: AnnouncementList | undefined): Announcement[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

export function listQuery(
  employeeId: string,
  filter: AnnouncementFilter = 'all',
  search = '',
): UseInfiniteQueryOptions<AnnouncementPage, Error, AnnouncementList, QueryKey, string | null> {
  // Offline, these two are worked out from the whole list, which is always the fresher.
  const passing = search !== '' || filter === 'unread';
  return {
    queryKey: [...LISTS_KEY, filter, search],
    async queryFn({ pageParam: cursor, signal }) {
      await sendMarks(employeeId);
      const params = { filter, search: search || undefined, cursor: cursor ?? undefined, brief: true };
      return api.announcements.list(params, { signal });
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...(passing ? { gcTime: 0, meta: { persist: false } } : { meta: { essential: filter === 'all' } }),
  };
}

export function detailQuery(employeeId: string, id: string): UseQueryOptions<Announcement> {
  return {
    queryKey: [...DETAILS_KEY, id],
    async queryFn({ signal }) {
      await sendMarks(employeeId);
      return api.announcements.get({ id }, { signal });
    },
  };
}
