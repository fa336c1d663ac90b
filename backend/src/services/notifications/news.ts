import { noticeKey, type FeedItem, type FeedPage } from '@/domain/notifications/notifications';
import type { NotificationRow } from '../../database/tables/announcements';

export type News = Pick<FeedPage, 'items' | 'retracted'>;

export const NO_NEWS: News = { items: [], retracted: [] };

function toItem({ id, type, title, body, targetId, date, requestKind }: NotificationRow): FeedItem {
  return { id, type, title, body, targetId, date: date ?? undefined, requestKind: requestKind ?? undefined };
}

export function newsOf(rows: NotificationRow[]): News {
  return {
    items: rows.filter((row) => !row.withdrawn).map(toItem),
    retracted: rows.filter((row) => row.withdrawn).map((row) => noticeKey(toItem(row))),
  };
}
