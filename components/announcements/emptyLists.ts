import type { AnnouncementFilter } from '@/domain/announcements/announcements';
import type { EmptyStateProps } from '../ui/EmptyState';

export const EMPTY_LISTS: Record<AnnouncementFilter | 'search', EmptyStateProps> = {
  all: {
    icon: 'megaphone-outline',
    title: 'No announcements yet',
    message: 'News from your company will appear here.',
  },
  unread: {
    icon: 'checkmark-done-outline',
    title: 'You are all caught up',
    message: 'Earlier announcements are under All.',
  },
  pinned: { icon: 'pin-outline', title: 'Nothing is pinned', message: 'Announcements that HR pins will appear here.' },
  search: { icon: 'search-outline', title: 'No announcement matches', message: 'Try other words, or another filter.' },
};
