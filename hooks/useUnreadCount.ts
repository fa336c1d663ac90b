import { useQuery } from '@tanstack/react-query';
import type { Copy } from '@/domain/announcements/copy';
import { useCopyKeeper } from './useAnnouncements';

const select = (copy: Copy): number => copy.unreadCount;

export function useUnreadCount(): number {
  return useQuery({ ...useCopyKeeper().query, select }).data ?? 0;
}
