import { useAllAnnouncements } from './useAnnouncements';

export function useUnreadCount(): number {
  return useAllAnnouncements().data?.pages[0]?.unreadCount ?? 0;
}
