import { memo, useState, type ReactElement } from 'react';
import { AnnouncementList } from '@/components/announcements/AnnouncementList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import type { AnnouncementFilter } from '@/domain/announcements/announcements';
import { plural } from '@/domain/common/format';
import { useCopyKeeper, useMark } from '@/hooks/useAnnouncements';
import { useUnreadCount } from '@/hooks/useUnreadCount';

export default memo(function AnnouncementsScreen(): ReactElement {
  const [filter, setFilter] = useState<AnnouncementFilter>('all');
  const [search, setSearch] = useState('');
  const unread = useUnreadCount();
  const keeper = useCopyKeeper();
  const mark = useMark();
  const confirm = useConfirm();
  const toast = useToast();

  async function markAllRead(): Promise<void> {
    const upTo = keeper.copy?.latestPosition ?? 0;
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
      <AnnouncementList filter={filter} search={search}>
        <SearchBox label="Search announcements" value={search} onChangeText={setSearch} />
        <SegmentedControl<AnnouncementFilter> options={filters} value={filter} onChange={setFilter} />
      </AnnouncementList>
    </Screen>
  );
});
