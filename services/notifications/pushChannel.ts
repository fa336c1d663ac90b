import type { FeedItem } from '@/domain/notifications/notifications';

export interface Delivery {
  /** Oldest first. Each item is delivered once. */
  items: FeedItem[];
  /** The announcements may differ from the phone's copy, also with no item: an edit notifies nobody. */
  announcementsChanged: boolean;
}

/** How notifications reach the phone. A push vendor would be another version of this. */
export interface PushChannel {
  /** Tells the server about this phone, and starts delivering. */
  register(token: string): Promise<void>;
  /** Hears deliveries while the app is open. Returns a function that removes the handler. */
  onReceive(handler: (delivery: Delivery) => void): () => void;
  /** Stops delivering, and has the server forget this phone. */
  unregister(): Promise<void>;
}
