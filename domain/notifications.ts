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
