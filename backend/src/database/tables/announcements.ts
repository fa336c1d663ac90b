import type { NotificationContent } from '@/domain/notifications/notifications';
import type { RequestKind } from '@/domain/requests/requests';
import type { Bit } from '../values';

export interface FeedRow {
  companyId: string;
  /** The position of the company's latest notification. */
  position: number;
  /** Rises with each change to what employees see of the announcements, so that every process drops its copy. */
  revision: number;
  /** How many announcements employees can see. */
  visibleCount: number;
  /** The position of the latest announcement to appear. */
  latestPosition: number;
  /** When the next scheduled announcement is due. */
  nextDueAt: number | null;
}

export interface NotificationRow extends Omit<NotificationContent, 'date' | 'requestKind'> {
  id: string;
  companyId: string;
  position: number;
  /** An employee's id, or the company's for a notification to everyone. */
  audienceId: string;
  withdrawn: Bit;
  date: string | null;
  requestKind: RequestKind | null;
}

export interface AnnouncementRow {
  id: string;
  companyId: string;
  authorId: string;
  publishedAt: number;
  /** The position of its notification; null until it has appeared. */
  position: number | null;
  version: number;
  pinned: Bit;
  archived: Bit;
  title: string;
  body: string;
  searchText: string;
}

export interface AnnouncementTables {
  feeds: FeedRow;
  notifications: NotificationRow;
  announcements: AnnouncementRow;
  /** Keyed by the announcement's position, which keeps a person's latest reads side by side. */
  announcementReads: { employeeId: string; position: number; announcementId: string; readAt: number };
  /** How many of the visible announcements each person has read. It changes only under the feed's lock. */
  readCounts: { employeeId: string; readCount: number };
  deviceTokens: {
    tokenHash: string;
    employeeId: string;
    platform: 'ios' | 'android';
    updatedAt: number;
    token: string;
  };
}
