import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useMe } from '@/contexts/MeContext';
import type { AttendanceDays } from '@/domain/clock/attendance';
import { dayFromBrief, type AttendanceMonth } from '@/domain/clock/briefs';
import { monthOf, type IsoDate, type IsoMonth } from '@/domain/common/time';
import { markMissed, withMissedDays, type ShownDay } from '@/domain/history/month';
import { api } from '@/services/api';
import { clockOffset } from '@/services/serverClock';
import { useRecentDaysQuery, useWithQueue } from './useAttendance';
import { useDayStart } from './useNow';

/** The recent days, where they were fetched after this query. */
function useNewerThan({ dataUpdatedAt }: UseQueryResult): AttendanceDays | undefined {
  const recent = useRecentDaysQuery();
  return dataUpdatedAt < recent.dataUpdatedAt ? recent.data : undefined;
}

interface MonthAttendance {
  /** Newest first, with what still waits on the phone, and the workdays that were missed. */
  days: ShownDay[];
  query: UseQueryResult<AttendanceMonth>;
}

export function useMonthAttendance(month: IsoMonth, refetchOnMount: 'always' | false = 'always'): MonthAttendance {
  const [calendar, now] = [useMe(), useDayStart()];
  const query = useQuery({
    queryKey: ['attendance', 'month', month],
    queryFn: ({ signal }) => api.clock.month({ month, brief: true }, { signal }),
    refetchOnMount,
  });
  const { data } = query;
  const fetchedAt = query.dataUpdatedAt + clockOffset.get();
  const newer = useNewerThan(query);
  const whole = useWithQueue(query, newer);
  const days = useMemo(() => {
    const { briefs = [], due = [] } = data ?? {};
    const brief = briefs
      .filter(({ date }) => !newer?.days.some((day) => day.date === date))
      .map((day) => dayFromBrief(day, calendar));
    // A copy from last week knows nothing of the days since.
    const known = Math.min(now, fetchedAt);
    return withMissedDays([...whole, ...brief], { month, calendar, due, now: known }).reverse();
  }, [data, fetchedAt, newer, whole, month, calendar, now]);
  return { days, query };
}

/** One day with its events. Until they are loaded it is the month's row, with those of its taps that the phone kept. */
export function useDayAttendance(date: IsoDate): { day: ShownDay | undefined; query: UseQueryResult<AttendanceDays> } {
  const [month, taps, now] = [useMonthAttendance(monthOf(date), false), useQueuedTaps(), useDayStart()];
  const query = useQuery({
    queryKey: ['attendance', 'day', date],
    queryFn: async ({ signal }) => ({ days: [await api.clock.day({ date }, { signal })] }),
    refetchOnMount: 'always',
  });
  const isWanted = (day: { date: IsoDate }): boolean => day.date === date;
  const loaded = useWithQueue(query, useNewerThan(query)).find(isWanted);
  const listed = month.days.find(isWanted);
  const isOutdated = listed && query.isError && query.dataUpdatedAt < month.query.dataUpdatedAt;
  if (query.data && loaded && !isOutdated) return { day: markMissed(loaded, month.query.data?.due ?? [], now), query };
  if (!listed || listed.events.length > 0) return { day: listed, query };
  const events = taps.flatMap((entry) => (entry.state === 'synced' ? entry.event : [])).filter(isWanted);
  return { day: { ...listed, events }, query };
}
