import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import type { Announcement } from '@/domain/announcements/announcements';
import { withFetched, type Copy, type ReadMark } from '@/domain/announcements/copy';
import { toInstant } from '@/domain/common/time';
import { announcementKeys, CopyKeeper, dismissNotice } from '@/services/announcements/copy';
import { saveMark } from '@/services/announcements/readMarks';
import { api, describeFailure } from '@/services/api';
import { serverNow } from '@/services/serverClock';
import { useSingleMutation } from './useSingleMutation';

export type Status = Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt'> & { refetch(): Promise<unknown> };

/** The options of a query under `announcementKeys.lookups`. */
export const LOOKUP = { gcTime: 0, meta: { persist: false } };

export function useCopyKeeper(): CopyKeeper {
  const client = useQueryClient();
  const { id } = useMe().employee;
  return useMemo(() => new CopyKeeper(client, id), [client, id]);
}

/** The tab's badge, Home, each filter and the text's page all read this one query, so they cannot disagree. */
export function useAnnouncements(): UseQueryResult<Copy> {
  return useQuery(useCopyKeeper().query);
}

/** Saves a mark on the phone and shows it. The refresh that follows sends it, as does any later one. */
export function useMark(): UseMutationResult<void, Error, ReadMark> {
  const keeper = useCopyKeeper();
  const toast = useToast();
  return useSingleMutation({
    async mutationFn(mark) {
      await saveMark(keeper.employeeId, { ...mark, at: toInstant(serverNow()) });
      await keeper.edit();
    },
    onError: () => toast('This could not be saved. Free some space on your phone and try again.', { tone: 'bad' }),
    meta: { refreshes: [announcementKeys.copy] },
  });
}

interface Opened {
  announcement: Announcement | undefined;
  unavailable: boolean;
  query: Status;
}

/** One announcement, fetched only if the copy lacks it or part of it. Showing it marks it opened. */
export function useOpenedAnnouncement(id: string): Opened {
  const keeper = useCopyKeeper();
  const { data: copy, error, dataUpdatedAt } = useAnnouncements();
  const known = copy?.items.find((item) => item.id === id);
  const lacking = copy !== undefined && (!known || known.truncated === true);
  const lookup = useQuery({
    ...LOOKUP,
    queryKey: [...announcementKeys.lookups, id, copy?.state],
    queryFn: ({ signal }) =>
      keeper.add(
        () => api.announcements.get({ id }, { signal }),
        (kept, whole) => withFetched(kept, [whole]),
      ),
    enabled: lacking,
  });
  const failure = lacking ? lookup.error : null;
  const unavailable = describeFailure(failure).status === 404;
  const announcement = unavailable ? undefined : known;

  const { mutate } = useMark();
  const onShown = useEffectEvent((position: number) => {
    if (!announcement?.openedAt) mutate({ id, position, version: announcement?.version });
    dismissNotice(id);
  });
  const shownPosition = useIsFocused() ? announcement?.position : undefined;
  useEffect(() => {
    if (shownPosition) onShown(shownPosition);
  }, [shownPosition]);

  const refetch = (): Promise<unknown> => Promise.all([keeper.refresh(), lacking && lookup.refetch()]);
  return { announcement, unavailable, query: { data: announcement, error: failure ?? error, dataUpdatedAt, refetch } };
}
