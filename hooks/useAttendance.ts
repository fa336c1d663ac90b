import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClockQueue, useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useMe } from '@/contexts/MeContext';
import type { AttendanceDay, AttendanceDays } from '@/domain/clock/attendance';
import { tapsAfter, withQueuedTaps } from '@/domain/clock/queuedTaps';
import { recentNotes } from '@/domain/history/tapWording';
import { fetchRecentDays, type RecentDays } from '@/services/recentDays';
import { clockOffset } from '@/services/serverClock';
import { useDayStart } from './useNow';

export const RECENT_DAYS_KEY = ['attendance', 'today'];

/** Yesterday and today as the server has them. */
export function useRecentDaysQuery(): UseQueryResult<RecentDays> {
  const me = useMe();
  const { queue, send } = useClockQueue();
  return useQuery({
    queryKey: RECENT_DAYS_KEY,
    async queryFn() {
      const { recent, lost } = await fetchRecentDays(me, queue);
      if (lost) queue.noticeLoss(lost).then(send, () => undefined);
      return recent;
    },
    refetchOnWindowFocus: 'always',
    meta: { essential: true },
  });
}

/** A query's days as they will stand once the queue is sent. */
export function useWithQueue(fetched: UseQueryResult<AttendanceDays>, newer?: AttendanceDays): AttendanceDay[] {
  const [me, taps, now] = [useMe(), useQueuedTaps(), useDayStart()];
  const { data, dataUpdatedAt } = fetched;
  return useMemo(() => {
    const unseen = data ? tapsAfter(dataUpdatedAt + clockOffset.get(), taps) : taps;
    const days = [...(data?.days ?? []), ...(newer?.days ?? [])];
    return withQueuedTaps(days, unseen, me, now);
  }, [data, dataUpdatedAt, newer, taps, me, now]);
}

export interface TodayAttendance {
  /** False until the server has been heard from once. */
  known: boolean;
  /** Yesterday and today among them. */
  days: AttendanceDay[];
  query: UseQueryResult<RecentDays>;
}

/** Today as the person knows it: what the server has, and what still waits on the phone. */
export function useTodayAttendance(): TodayAttendance {
  const query = useRecentDaysQuery();
  return { known: query.data !== undefined, days: useWithQueue(query), query };
}

export function useRecentNotes(): string[] {
  const [taps, days] = [useQueuedTaps(), useRecentDaysQuery().data?.days];
  return useMemo(() => recentNotes(days ?? [], taps), [days, taps]);
}
