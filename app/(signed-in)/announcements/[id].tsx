import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnnouncementArticle } from '@/components/announcements/AnnouncementArticle';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { goBack, Screen, ScreenScroll } from '@/components/ui/Screen';
import { useOpenedAnnouncement } from '@/hooks/useAnnouncements';

export default function AnnouncementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { announcement, withdrawn, query } = useOpenedAnnouncement(id);
  return (
    <Screen title="Announcement" back>
      <ScreenScroll onRefresh={query.refetch}>
        {withdrawn ? (
          <EmptyState
            icon="megaphone-outline"
            title="This announcement is no longer available"
            message="HR may have withdrawn it."
            action={{ label: 'Go back', onPress: goBack }}
          />
        ) : (
          <QueryStatus query={query} skeletons={1} />
        )}
        {announcement && <AnnouncementArticle announcement={announcement} />}
        {announcement?.truncated && query.error && (
          <Banner message="This is only the beginning. Reconnect to read the rest." />
        )}
      </ScreenScroll>
    </Screen>
  );
}
