import { useState, type ReactElement } from 'react';
import { awaitsConfirmation } from '@/domain/announcements/announcements';
import { useAnnouncements } from '@/hooks/useAnnouncements';
import { useToday } from '@/hooks/useNow';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryStatus } from '../ui/QueryStatus';
import { SectionTitle } from '../ui/SectionTitle';
import { AnnouncementCard } from './AnnouncementCard';
import { EMPTY_LISTS } from './emptyLists';

const LATEST_SHOWN = 2;
const UNCONFIRMED_SHOWN = 5;

/** The latest two, after all that the person has yet to confirm. */
export function LatestAnnouncements(): ReactElement {
  const query = useAnnouncements();
  const today = useToday();
  const [most, setMost] = useState(UNCONFIRMED_SHOWN);
  const items = query.data?.items ?? [];
  const unconfirmed = items.filter(awaitsConfirmation);
  const shown = new Set([...unconfirmed.slice(0, most), ...items.slice(0, LATEST_SHOWN)]);
  return (
    <>
      <SectionTitle>Announcements</SectionTitle>
      {/* Home says "Last updated" once, above its tiles. */}
      {!query.data && <QueryStatus query={query} skeletons={LATEST_SHOWN} />}
      {query.data && items.length === 0 && <EmptyState {...EMPTY_LISTS.all} />}
      {[...shown].map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} today={today} />
      ))}
      {unconfirmed.length > most && (
        <Button
          label={`Show ${unconfirmed.length - most} more to confirm`}
          variant="plain"
          compact
          onPress={() => setMost(Infinity)}
        />
      )}
    </>
  );
}
