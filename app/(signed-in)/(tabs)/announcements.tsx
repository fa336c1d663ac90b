import { memo, useState, type ReactElement } from 'react';
import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { EMPTY_LISTS } from '@/components/announcements/emptyLists';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { AnnouncementFilter } from '@/domain/announcements/announcements';
import { useAnnouncementList, useMarkAllRead } from '@/hooks/useAnnouncements';
import { useUnreadCount } from '@/hooks/useUnreadCount';

export default memo(function AnnouncementsScreen(): ReactElement {
  const [filter, setFilter] = useState<AnnouncementFilter>('all');
  const [search, setSearch] = useState('');
  const { query, items } = useAnnouncementList(filter, search);
  const unread = useUnreadCount();
  const markAllRead = useMarkAllRead();

  const filters = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: unread > 0 ? `Unread (${unread})` : 'Unread' },
    { value: 'pinned', label: 'Pinned' },
  ] as const;

  return (
    <Screen
      title="Announcements"
      action={{ icon: 'checkmark-done', label: 'Mark all read', disabled: unread === 0, onPress: markAllRead }}
    >
      <QueryList
        query={query}
        items={items}
        keyOf={(item) => item.id}
        renderItem={(item) => <AnnouncementCard announcement={item} />}
        empty={EMPTY_LISTS[search.trim() ? 'search' : filter]}
        header={
          <>
            <SearchBox label="Search announcements" value={search} onChangeText={setSearch} />
            <SegmentedControl<AnnouncementFilter> options={filters} value={filter} onChange={setFilter} />
          </>
        }
      />
    </Screen>
  );
});
