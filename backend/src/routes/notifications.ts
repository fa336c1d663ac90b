import type { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { sendJson } from '../middleware/json';
import { actorOf } from '../middleware/session';
import { MAX_DEVICE_TOKEN_LENGTH, registerDevice, unregisterDevice } from '../services/notifications/devices';
import { readFeed } from '../services/notifications/feed';
import { FeedWatcher } from '../services/notifications/feedWatcher';
import { parse, text } from './fields';

const fromLastAnswer = z
  .string()
  .regex(/^\d{1,15}$/, 'Use the value from the last answer.')
  .transform(Number)
  .optional();
const feedQuery = z.object({
  after: fromLastAnswer,
  revision: fromLastAnswer,
  wait: z.coerce.number().min(0).default(0),
});
const device = z.object({ token: text(MAX_DEVICE_TOKEN_LENGTH), platform: z.enum(['ios', 'android']) });

export function notificationRoutes(api: Router, context: Context): void {
  const watcher = new FeedWatcher(context);

  api.get('/notifications', async (request, response) => {
    const onHangUp = (release: () => void): void => void response.once('close', release);
    const page = await readFeed(context, watcher, actorOf(response), { ...parse(feedQuery, request.query), onHangUp });
    sendJson(response, JSON.stringify(page));
  });

  api.post('/devices', async (request, response) => {
    await registerDevice(context, actorOf(response).id, parse(device, request.body));
    response.status(204).end();
  });

  api.delete('/devices/:token', async (request, response) => {
    await unregisterDevice(context, actorOf(response).id, request.params.token);
    response.status(204).end();
  });
}
