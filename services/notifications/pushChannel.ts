import type { FeedPage } from '@/domain/notifications/notifications';

/** Each item is delivered once. */
export type Delivery = Pick<FeedPage, 'items' | 'retracted' | 'announcements'>;

/** How notifications reach the phone. A push vendor would be another version of this. */
export interface PushChannel {
  /** Tells the server about this phone, and starts delivering. */
  register(token: string): Promise<void>;
  /** Hears deliveries while the app is open. Returns a function that removes the handler. */
  onReceive(handler: (delivery: Delivery) => void): () => void;
  /** Stops delivering, and has the server forget this phone. */
  unregister(): Promise<void>;
}
