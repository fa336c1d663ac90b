import { plural } from '../common/format';

export type NotificationType = 'announcement' | 'request_submitted' | 'request_decided';

export interface NotificationContent {
  type: NotificationType;
  title: string;
  body: string;
  /** The announcement or request that a tap opens. */
  targetId: string;
}

export interface FeedItem extends NotificationContent {
  id: string;
}

/** `GET /notifications` */
export interface FeedPage {
  /** Oldest first. */
  items: FeedItem[];
  /** Pass as `after` to get what follows. */
  cursor: string;
  /** More items are ready now. */
  more: boolean;
  /** Changes with the company's announcements. Pass it back to be woken by an edit too, which raises no item. */
  revision: number;
}

/** A notification as the phone shows it. */
export interface Notice {
  /** Showing a notice again under the same key replaces it. */
  key: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
}

interface NewsNotice extends Notice {
  /** The same in one line, for a toast. */
  line: string;
}

export function noticeKey({ type, targetId }: Pick<NotificationContent, 'type' | 'targetId'>): string {
  return `${type}:${targetId}`;
}

function noticeOf(item: FeedItem): NewsNotice {
  const { type, title, body, targetId } = item;
  const [list, line] = type === 'announcement' ? ['announcements', `New announcement: ${title}`] : ['requests', title];
  return { key: noticeKey(item), title, body, line, route: `/${list}/${targetId}` };
}

function summaryOf(items: FeedItem[]): NewsNotice {
  const count = (type: NotificationType): number => items.filter((item) => item.type === type).length;
  const kinds = [
    { count: count('announcement'), noun: 'announcement', route: '/announcements' },
    { count: count('request_submitted'), noun: 'new request', route: '/approvals' },
    { count: count('request_decided'), noun: 'decided request', route: '/requests' },
  ].filter((kind) => kind.count > 0);
  const title = plural(items.length, 'update');
  const body = kinds.map((kind) => plural(kind.count, kind.noun)).join(', ');
  return {
    key: `summary:${items.at(-1)?.id}`,
    title,
    body,
    line: `${title}: ${body}`,
    route: (kinds.length === 1 && kinds[0]?.route) || '/',
  };
}

/** One notice for each item, or a single summary when there are more than `most`. */
export function noticesFor(items: FeedItem[], most: number): NewsNotice[] {
  return items.length > most ? [summaryOf(items)] : items.map(noticeOf);
}
