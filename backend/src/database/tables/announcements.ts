import type { NotificationContent } from '@/domain/notifications';

export interface FeedRow {
  companyId: string;
  /** The position of the company's latest notification. */
  position: number;
}

export interface NotificationRow extends NotificationContent {
  id: string;
  companyId: string;
  position: number;
  /** An employee's id, or the company's for a notification to everyone. */
  audienceId: string;
}

export interface AnnouncementTables {
  feeds: FeedRow;
  notifications: NotificationRow;
}
