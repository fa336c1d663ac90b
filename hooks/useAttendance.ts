import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useMe } from '@/contexts/MeContext';
import type { AttendanceDay, AttendanceDays } from '@/domain/clock/attendance';
import { withQueuedTaps } from '@/domain/clock/queuedTaps';
import { monthOf, type IsoMonth } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { api } from '@/services/api';
import { learnServerTime } from '@/services/serverClock';
import { useToday } from './useNow';

type DaysQuery = UseQueryResult<AttendanceDays>;

/** Yesterday and today as the server has them. */
export function useRecentDaysQuery(): DaysQuery {
  return useQuery({
    queryKey: ['attendance', 'today'],
    queryFn: async ({ signal }) => {
      const askedAt = Date.now();
      const { days, now } = await api.clock.today(undefined, { signal });
      learnServerTime(now, askedAt);
      return { days };
    },
    refetchOnWindowFocus: 'always',
    meta: { essential: true },
  });
}

function useWithQueue(older: AttendanceDays | undefined, newer?: AttendanceDays): AttendanceDay[] {
  const [me, taps, today] = [useMe(), useQueuedTaps(), useToday()];
  return useMemo(
    () =>
      withQueuedTaps(
        [...(older?.days ?? []), ...(newer?.days ?? [])],
        taps,
        me,
        Date.parse(scheduleFor(me, today).dayBegins),
      ),
    [older, newer, taps, me, today],
  );
}

export interface TodayAttendance {
  today: AttendanceDay | undefined;
  /** False until the server has been heard from once. */
  known: boolean;
  /** Yesterday and today among them. */
  days: AttendanceDay[];
  query: DaysQuery;
}

/** Today as the person knows it: what the server has, and what still waits on the phone. */
export function useTodayAttendance(): TodayAttendance {
  const date = useToday();
  const query = useRecentDaysQuery();
  const days = useWithQueue(query.data);
  return { today: days.find((day) => day.date === date), known: query.data !== undefined, days, query };
}

/** A month's days, newest first, with what still waits on the phone. */
export function useMonthAttendance(month: IsoMonth): { days: AttendanceDay[]; query: DaysQuery } {
  const recent = useRecentDaysQuery();
  const query = useQuery({
    queryKey: ['attendance', 'month', month],
    queryFn: ({ signal }) => api.clock.month({ month }, { signal }),
    refetchOnMount: 'always',
  });
  const [older, newer] = query.dataUpdatedAt < recent.dataUpdatedAt ? [query, recent] : [recent, query];
  const days = useWithQueue(older.data, newer.data);
  return { query, days: useMemo(() => days.filter((day) => monthOf(day.date) === month).reverse(), [days, month]) };
}
