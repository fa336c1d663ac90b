import { memo, useCallback, useState, type ReactElement } from 'react';
import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { EMPTY_LISTS } from '@/components/announcements/emptyLists';
import { Banner } from '@/components/ui/Banner';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import type { Announcement, AnnouncementFilter } from '@/domain/announcements/announcements';
import { plural } from '@/domain/common/format';
import { useAnnouncementList } from '@/hooks/useAnnouncementList';
import { useAnnouncements, useMark } from '@/hooks/useAnnouncements';
import { useToday } from '@/hooks/useNow';
import { useUnreadCount } from '@/hooks/useUnreadCount';

const keyOf = (item: Announcement): string => item.id;

export default memo(function AnnouncementsScreen(): ReactElement {
  const [filter, setFilter] = useState<AnnouncementFilter>('all');
  const [search, setSearch] = useState('');
  const { query, items, outOfReach } = useAnnouncementList(filter, search);
  const unread = useUnreadCount();
  const upTo = useAnnouncements().data?.latestPosition ?? 0;
  const mark = useMark();
  const confirm = useConfirm();
  const toast = useToast();
  const today = useToday();
  const renderItem = useCallback(
    (item: Announcement) => <AnnouncementCard announcement={item} today={today} />,
    [today],
  );

  async function markAllRead(): Promise<void> {
    const narrowed = search.trim() !== '' || filter === 'pinned';
    const question = {
      title: `Mark ${plural(unread, 'announcement')} as read?`,
      message: 'This covers all your unread announcements, not only those shown here.',
      confirmLabel: 'Mark them all',
    };
    if (!narrowed || (await confirm(question))) mark.mutate({ upTo }, { onSuccess: () => toast('All marked as read') });
  }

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
        keyOf={keyOf}
        renderItem={renderItem}
        empty={EMPTY_LISTS[search.trim() ? 'search' : filter]}
        header={
          <>
            <SearchBox label="Search announcements" value={search} onChangeText={setSearch} />
            <SegmentedControl<AnnouncementFilter> options={filters} value={filter} onChange={setFilter} />
            {outOfReach > 0 && (
              <Banner
                icon="cloud-offline-outline"
                message={`${outOfReach} more ${outOfReach === 1 ? 'needs' : 'need'} a connection`}
              />
            )}
          </>
        }
      />
    </Screen>
  );
});
