import type { Context } from '../context';
import { registerDevice, unregisterDevice } from '../services/notifications/devices';
import { readFeed } from '../services/notifications/feed';
import { FeedWatcher } from '../services/notifications/feedWatcher';
import type { Handlers } from './serve';

export function notificationRoutes(context: Context): Handlers<'notifications'> {
  const watcher = new FeedWatcher(context);
  return {
    feed: ({ actor, input, response }) => readFeed(context, watcher, { actor, line: response }, input),
    addDevice: ({ actor, input }) => registerDevice(context, actor.id, input),
    removeDevice: ({ actor, input }) => unregisterDevice(context, actor.id, input.token),
  };
}
