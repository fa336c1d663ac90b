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
