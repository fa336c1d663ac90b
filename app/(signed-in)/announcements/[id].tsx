import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnnouncementArticle } from '@/components/announcements/AnnouncementArticle';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { goBack, Screen, ScreenScroll } from '@/components/ui/Screen';
import { useOpenedAnnouncement } from '@/hooks/useAnnouncements';

export default function AnnouncementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { announcement, unavailable, query } = useOpenedAnnouncement(id);
  return (
    <Screen title="Announcement" back>
      <ScreenScroll onRefresh={query.refetch}>
        {unavailable ? (
          <EmptyState
            icon="megaphone-outline"
            title="This announcement is no longer available"
            message="HR may have withdrawn it."
            action={{ label: 'Go back', onPress: goBack }}
          />
        ) : (
          <QueryStatus query={query} skeletons={1} />
        )}
        {announcement && <AnnouncementArticle announcement={announcement} offline={query.error !== null} />}
      </ScreenScroll>
    </Screen>
  );
}
