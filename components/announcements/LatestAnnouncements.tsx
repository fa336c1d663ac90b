import type { ReactElement } from 'react';
import { useAllAnnouncements } from '@/hooks/useAnnouncements';
import { EmptyState } from '../ui/EmptyState';
import { QueryStatus } from '../ui/QueryStatus';
import { SectionTitle } from '../ui/SectionTitle';
import { AnnouncementCard } from './AnnouncementCard';
import { EMPTY_LISTS } from './emptyLists';

const SHOWN_ON_HOME = 2;

export function LatestAnnouncements(): ReactElement {
  const query = useAllAnnouncements();
  const latest = query.data?.pages[0]?.items.slice(0, SHOWN_ON_HOME);
  return (
    <>
      <SectionTitle>Announcements</SectionTitle>
      {/* Home says "Last updated" once, above its tiles. */}
      {!latest && <QueryStatus query={query} skeletons={SHOWN_ON_HOME} />}
      {latest?.length === 0 && <EmptyState {...EMPTY_LISTS.all} />}
      {latest?.map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
    </>
  );
}
