import type { QueryClient } from '@tanstack/react-query';
import type { Announcement, AnnouncementPage } from '@/domain/announcements/announcements';
import { toInstant } from '@/domain/common/time';
import { serverNow } from '../serverClock';
import { ANNOUNCEMENTS_KEY, detailQuery, DETAILS_KEY, itemsOf, LISTS_KEY, type AnnouncementList } from './queries';
import { saveMark, type ReadMark } from './readMarks';

/** Every page that is kept is stored on the phone, and fetched again at each refresh. */
const KEPT_PAGES = 5;

/** Changes cached copies without making them look newer than they are. */
function editCached<Data>(client: QueryClient, queryKey: string[], edit: (data: Data) => Data): void {
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    if (query.state.data) query.setState({ data: edit(query.state.data as Data) });
  }
}

/** The latest copy of an announcement in any list. */
export function findListed(client: QueryClient, id: string): Announcement | undefined {
  return client
    .getQueriesData<AnnouncementList>({ queryKey: LISTS_KEY })
    .flatMap(([, list]) => itemsOf(list).filter((item) => item.id === id))
    .sort((a, b) => b.version - a.version)[0];
}

/** Shows a mark in every list, detail and count. Showing it twice changes nothing more. */
export function showMark(client: QueryClient, mark: ReadMark): void {
  const readAt = toInstant(serverNow());
  const covers = (item: Announcement): boolean => ('id' in mark ? item.id === mark.id : item.position <= mark.upTo);
  const marked = (item: Announcement): Announcement => (!item.readAt && covers(item) ? { ...item, readAt } : item);
  const opened =
    'id' in mark && (findListed(client, mark.id) ?? client.getQueryData<Announcement>([...DETAILS_KEY, mark.id]));
  const countAfter = ({ unreadCount, latestPosition }: AnnouncementPage): number => {
    if ('upTo' in mark) return mark.upTo >= latestPosition ? 0 : unreadCount;
    const wasCounted = opened && !opened.readAt && opened.position <= latestPosition;
    return wasCounted ? Math.max(0, unreadCount - 1) : unreadCount;
  };
  editCached<AnnouncementList>(client, LISTS_KEY, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.map(marked), unreadCount: countAfter(page) })),
  }));
  editCached<Announcement>(client, DETAILS_KEY, marked);
}

/** A fetch that is under way may have been answered before the change, so it starts again. */
export async function refreshAnnouncements(client: QueryClient): Promise<void> {
  await client.cancelQueries({ queryKey: ANNOUNCEMENTS_KEY });
  await client.invalidateQueries({ queryKey: ANNOUNCEMENTS_KEY });
}

/** Saves a mark on the phone and shows it. The refresh that follows sends it, as does any later one. */
export async function recordMark(client: QueryClient, employeeId: string, mark: ReadMark): Promise<void> {
  await saveMark(employeeId, mark);
  await client.cancelQueries({ queryKey: ANNOUNCEMENTS_KEY });
  showMark(client, mark);
  void client.invalidateQueries({ queryKey: ANNOUNCEMENTS_KEY });
}

export function dropOlderPages(client: QueryClient): void {
  editCached<AnnouncementList>(client, LISTS_KEY, ({ pages, pageParams }) => ({
    pages: pages.slice(0, KEPT_PAGES),
    pageParams: pageParams.slice(0, KEPT_PAGES),
  }));
}

/** Fetches the rest of each long announcement once, so that it opens whole offline. */
export async function keepWholeTexts(client: QueryClient, employeeId: string, items: Announcement[]): Promise<void> {
  for (const { id, version, truncated } of items) {
    const kept = client.getQueryData<Announcement>([...DETAILS_KEY, id]);
    if (truncated && kept?.version !== version)
      await client.prefetchQuery({ ...detailQuery(employeeId, id), staleTime: 0 });
  }
}
