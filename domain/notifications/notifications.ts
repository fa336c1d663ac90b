import type { AnnouncementNews } from '../announcements/announcements';
import { plural } from '../common/format';
import type { IsoDate } from '../common/time';
import type { RequestKind } from '../requests/requests';

export type NotificationType =
  'announcement' | 'request_submitted' | 'request_decided' | 'fix_proposed' | 'fix_decided' | 'day_corrected';

/** What a notification is about, and so what a tap opens. */
export interface Subject {
  type: NotificationType;
  /** The announcement or request, or the employee whose day it is. */
  targetId: string;
  /** For a fix or a corrected day. */
  date?: IsoDate;
  /** For a request. */
  requestKind?: RequestKind;
}

export interface NotificationContent extends Subject {
  /** Why an announcement is raised again. */
  reason?: 'reminder' | 'update';
  title: string;
  body: string;
}

export interface FeedItem extends NotificationContent {
  id: string;
}

/** `GET /notifications` */
export interface FeedPage {
  /** Oldest first. */
  items: FeedItem[];
  /** The keys of notices that no longer hold, such as that of a cancelled request. */
  retracted: string[];
  /** Pass as `after` to get what follows. */
  cursor: string;
  /** More items are ready now. */
  more: boolean;
  /** Changes with the person's announcements. Pass it back to be woken by an edit or a retraction too. */
  revision: number;
  announcements?: AnnouncementNews;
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

interface Kind {
  noun: string;
  /** The screen of one. */
  one(subject: Subject): string;
  /** The screen that lists several, given the latest. */
  several(latest: Subject): string;
}

const request = ({ targetId }: Subject): string => `/requests/${targetId}`;
const tabOf = ({ requestKind }: Subject): string => (requestKind ? `?kind=${requestKind}` : '');
const ownDay = ({ date }: Subject): string => `/history/${date}`;

const KINDS: Record<NotificationType, Kind> = {
  announcement: {
    noun: 'announcement',
    one: ({ targetId }) => `/announcements/${targetId}`,
    several: () => '/announcements',
  },
  request_submitted: { noun: 'new request', one: request, several: (latest) => `/approvals${tabOf(latest)}` },
  request_decided: { noun: 'decided request', one: request, several: (latest) => `/requests${tabOf(latest)}` },
  fix_proposed: {
    noun: 'fix request',
    one: ({ targetId, date }) => `/team/${targetId}/${date}`,
    several: () => '/team',
  },
  fix_decided: { noun: 'fix decision', one: ownDay, several: () => '/history' },
  day_corrected: { noun: 'corrected day', one: ownDay, several: () => '/history' },
};

export function noticeKey({
  type,
  targetId,
  date,
}: Pick<Subject, 'type' | 'targetId'> & { date?: IsoDate | null }): string {
  return date ? `${type}:${targetId}:${date}` : `${type}:${targetId}`;
}

export const typeOfNotice = (key: string): NotificationType => key.split(':')[0] as NotificationType;

const REASONS = { reminder: 'Reminder', update: 'Updated' };

function noticeOf(item: FeedItem): NewsNotice {
  const { type, reason, body } = item;
  const title = reason ? `${REASONS[reason]}: ${item.title}` : item.title;
  const line = type === 'announcement' && !reason ? `New announcement: ${title}` : title;
  return { key: noticeKey(item), title, body, line, route: KINDS[type].one(item) };
}

function summaryOf(items: FeedItem[], latest: FeedItem): NewsNotice {
  const { noun, several } = KINDS[latest.type];
  const title = plural(items.length, 'update');
  const body = plural(items.length, noun);
  return { key: `summary:${latest.id}`, title, body, line: `${title}: ${body}`, route: several(latest) };
}

/** One notice for each subject. Past `most`, those that one screen lists become a summary that opens it. */
export function noticesFor(items: FeedItem[], most: number): NewsNotice[] {
  const bySubject = new Map(items.map((item) => [noticeKey(item), item]));
  if (bySubject.size <= most) return [...bySubject.values()].map(noticeOf);
  const byList = new Map<string, [FeedItem, ...FeedItem[]]>();
  for (const item of bySubject.values()) {
    const list = `${item.type} ${item.requestKind}`;
    byList.set(list, [item, ...(byList.get(list) ?? [])]);
  }
  return [...byList.values()].map((listed) => (listed.length > 1 ? summaryOf(listed, listed[0]) : noticeOf(listed[0])));
}
