import type { FeedPage } from '../notifications/notifications';
import { json, nothing, route, type Fields } from './route';

const MAX_DEVICE_TOKEN_LENGTH = 4096;

const fromLastAnswer = ({ z }: Fields) =>
  z.coerce
    .string<string | number>()
    .regex(/^\d{1,15}$/, 'Use the value from the last answer.')
    .transform(Number)
    .optional();

export const notifications = {
  feed: route({
    summary: 'What happened after a cursor, waiting up to `wait` seconds for it',
    method: 'GET',
    path: '/notifications',
    access: 'employee',
    input: (fields) =>
      fields.z.object({
        after: fromLastAnswer(fields),
        revision: fromLastAnswer(fields),
        wait: fields.z.coerce.number<number>().min(0).default(0),
      }),
    output: json<FeedPage>(),
  }),
  addDevice: route({
    summary: 'Store a phone’s push token',
    method: 'POST',
    path: '/devices',
    access: 'employee',
    input: ({ z, text }) => z.object({ token: text(MAX_DEVICE_TOKEN_LENGTH), platform: z.enum(['ios', 'android']) }),
    output: nothing,
  }),
  removeDevice: route({
    summary: 'Forget a phone’s push token',
    method: 'DELETE',
    path: '/devices/:token',
    access: 'employee',
    input: ({ z, ref }) => z.object({ token: ref }),
    output: nothing,
  }),
};
