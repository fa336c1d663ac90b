import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClockQueue, useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useMe } from '@/contexts/MeContext';
import type { AttendanceDay, AttendanceDays } from '@/domain/clock/attendance';
import { tapsAfter, withQueuedTaps } from '@/domain/clock/queuedTaps';
import { monthOf, type IsoMonth } from '@/domain/common/time';
import { recentNotes } from '@/domain/history/tapWording';
import { scheduleFor } from '@/domain/schedule/schedule';
import { api } from '@/services/api';
import { fetchRecentDays, type RecentDays } from '@/services/recentDays';
import { clockOffset } from '@/services/serverClock';
import { useToday } from './useNow';

export const RECENT_DAYS_KEY = ['attendance', 'today'];

type DaysQuery = UseQueryResult<AttendanceDays>;

/** Yesterday and today as the server has them. */
export function useRecentDaysQuery(): UseQueryResult<RecentDays> {
  const me = useMe();
  const { queue, send } = useClockQueue();
  return useQuery({
    queryKey: RECENT_DAYS_KEY,
    async queryFn({ signal }) {
      const { recent, lost } = await fetchRecentDays(me, queue, signal);
      if (lost) queue.noticeLoss(lost).then(send, () => undefined);
      return recent;
    },
    refetchOnWindowFocus: 'always',
    meta: { essential: true },
  });
}

function useWithQueue(fetched: DaysQuery, newer?: AttendanceDays): AttendanceDay[] {
  const [me, taps, today] = [useMe(), useQueuedTaps(), useToday()];
  const { data, dataUpdatedAt } = fetched;
  return useMemo(() => {
    const unseen = data ? tapsAfter(dataUpdatedAt + clockOffset.get(), taps) : taps;
    const days = [...(data?.days ?? []), ...(newer?.days ?? [])];
    return withQueuedTaps(days, unseen, me, Date.parse(scheduleFor(me, today).dayBegins));
  }, [data, dataUpdatedAt, newer, taps, me, today]);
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

/** A month's days, newest first, with what still waits on the phone. */
export function useMonthAttendance(month: IsoMonth): { days: AttendanceDay[]; query: DaysQuery } {
  const recent = useRecentDaysQuery();
  const query = useQuery({
    queryKey: ['attendance', 'month', month],
    queryFn: ({ signal }) => api.clock.month({ month }, { signal }),
    refetchOnMount: 'always',
  });
  const days = useWithQueue(query, query.dataUpdatedAt < recent.dataUpdatedAt ? recent.data : undefined);
  return { query, days: useMemo(() => days.filter((day) => monthOf(day.date) === month).reverse(), [days, month]) };
}

export function useRecentNotes(): string[] {
  const [taps, days] = [useQueuedTaps(), useRecentDaysQuery().data?.days];
  return useMemo(() => recentNotes(days ?? [], taps), [days, taps]);
}
