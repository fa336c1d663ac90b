import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { Announcement, AnnouncementFilter } from '@/domain/announcements/announcements';
import { useAnnouncementList } from '@/hooks/useAnnouncementList';
import { useToday } from '@/hooks/useNow';
import { Banner } from '../ui/Banner';
import { QueryList } from '../ui/QueryList';
import { AnnouncementCard } from './AnnouncementCard';
import { EMPTY_LISTS } from './emptyLists';

const keyOf = (item: Announcement): string => item.id;

interface Props {
  filter: AnnouncementFilter;
  search: string;
  /** The controls above the rows. */
  children: ReactNode;
}

export function AnnouncementList({ filter, search, children }: Props): ReactElement {
  const { query, items, outOfReach } = useAnnouncementList(filter, search);
  const today = useToday();
  const renderItem = useCallback(
    (item: Announcement) => <AnnouncementCard announcement={item} today={today} />,
    [today],
  );
  return (
    <QueryList
      query={query}
      items={items}
      keyOf={keyOf}
      renderItem={renderItem}
      empty={EMPTY_LISTS[search.trim() ? 'search' : filter]}
      header={
        <>
          {children}
          {outOfReach > 0 && (
            <Banner
              icon="cloud-offline-outline"
              message={`${outOfReach} more ${outOfReach === 1 ? 'needs' : 'need'} a connection`}
            />
          )}
        </>
      }
    />
  );
}
