import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { isShownBy, type Announcement, type AnnouncementFilter } from '@/domain/announcements/announcements';
import { noticeKey } from '@/domain/notifications/notifications';
import { findListed, recordMark } from '@/services/announcements/cache';
import { detailQuery, itemsOf, listQuery, LISTS_KEY, type AnnouncementList } from '@/services/announcements/queries';
import type { ReadMark } from '@/services/announcements/readMarks';
import { describeFailure } from '@/services/api';
import { tray } from '@/services/notifications/tray';

const TYPING_PAUSE_MS = 250;

type ListResult = UseInfiniteQueryResult<AnnouncementList>;
type Status = Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt'> & { refetch(): Promise<unknown> };

/** The tab's badge, Home and the list all read this one query, so they cannot disagree. */
export function useAllAnnouncements(): ListResult {
  return useInfiniteQuery(listQuery(useMe().employee.id));
}

/** Until the server answers, and when it cannot, a search or filter is applied to what the phone has. */
export function useAnnouncementList(
  filter: AnnouncementFilter,
  typed: string,
): { query: Status; items: Announcement[] } {
  const [search, setSearch] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [typed]);
  const client = useQueryClient();
  const all = useAllAnnouncements();
  const chosen = useInfiniteQuery(listQuery(useMe().employee.id, filter, search));
  const refetch = (): Promise<unknown> => client.refetchQueries({ queryKey: LISTS_KEY, type: 'active' });

  if (chosen.data) {
    return { query: { ...chosen, refetch }, items: itemsOf(chosen.data).filter((item) => isShownBy(item, filter)) };
  }
  const items = itemsOf(all.data).filter((item) => isShownBy(item, filter, search));
  const data = items.length > 0 || chosen.error ? all.data : undefined;
  return { query: { data, error: chosen.error, dataUpdatedAt: all.dataUpdatedAt, refetch }, items };
}

function useRecordMark(): (mark: ReadMark) => void {
  const client = useQueryClient();
  const { id } = useMe().employee;
  const toast = useToast();
  return (mark) =>
    void recordMark(client, id, mark).catch(() =>
      toast('This could not be marked as read. Free some space on your phone and try again.', { tone: 'bad' }),
    );
}

/** Marks what the phone knows of, and nothing that appears later. */
export function useMarkAllRead(): () => void {
  const upTo = useAllAnnouncements().data?.pages[0]?.latestPosition ?? 0;
  const record = useRecordMark();
  const toast = useToast();
  return () => {
    toast('All marked as read');
    record({ upTo });
  };
}

interface Opened {
  announcement: Announcement | undefined;
  withdrawn: boolean;
  query: Status;
}

/** One announcement, from a list's copy until its own arrives. Opening it marks it read. */
export function useOpenedAnnouncement(id: string): Opened {
  const client = useQueryClient();
  const all = useAllAnnouncements();
  const own = useQuery(detailQuery(useMe().employee.id, id));
  const listed = findListed(client, id);
  const usesOwn = !listed || (own.data !== undefined && own.data.version >= listed.version);
  const withdrawn = own.error !== null && describeFailure(own.error).status === 404;
  const announcement = withdrawn ? undefined : usesOwn ? own.data : listed;

  const record = useRecordMark();
  const onShown = useEffectEvent(() => {
    if (!announcement?.readAt) record({ id });
    tray.dismiss(noticeKey({ type: 'announcement', targetId: id })).catch(() => undefined);
  });
  const shownId = announcement?.id;
  useEffect(() => {
    if (shownId) onShown();
  }, [shownId]);

  const { dataUpdatedAt } = usesOwn ? own : all;
  return {
    announcement,
    withdrawn,
    query: { data: announcement, error: own.error, dataUpdatedAt, refetch: own.refetch },
  };
}
