import { useQuery } from '@tanstack/react-query';
import type { AttendanceDay, AttendanceToday } from '@/domain/attendance';
import { api } from '@/services/api';
import { learnServerTime } from '@/services/serverClock';
import { useToday } from './useNow';

export function useTodayAttendance(): { today: AttendanceDay | undefined; known: boolean } {
  const date = useToday();
  const { data } = useQuery({
    queryKey: ['attendance', 'today'],
    queryFn: async () => {
      const askedAt = Date.now();
      const { data } = await api.get<AttendanceToday>('/attendance/today');
      learnServerTime(data.now, askedAt);
      return data;
    },
  });
  return { today: data?.days.find((day) => day.date === date), known: data !== undefined };
}
