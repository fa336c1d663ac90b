import type { AttendanceDay, AttendanceToday, StoredTap } from '../clock/attendance';
import type { AttendanceMonth } from '../clock/briefs';
import { MAX_LENGTH } from '../common/limits';
import type { Me } from '../people/people';
import type { RequestCounts } from '../requests/requests';
import { created, json, route, type Fields } from './route';

export const clockErrors = { out_of_order: 409, earlier_tap_missing: 409, day_full: 422 } as const;

export interface Home {
  me: Me;
  today: AttendanceToday;
  counts: RequestCounts;
  /** The `state` that `GET /announcements/changes` would give. A copy in this state needs no call. */
  announcementState: string;
}

const tap = ({ z, id, instant, lat, lng, note, line }: Fields) =>
  z
    .object({
      clientId: id,
      kind: z.enum(['in', 'out']),
      deviceTime: instant,
      sentAt: instant.optional(),
      lat: lat.nullable(),
      lng: lng.nullable(),
      accuracyM: z.number().min(0).nullable(),
      note,
      mocked: z.boolean().optional(),
      platform: z.enum(['ios', 'android', 'web']).optional(),
      waited: z.boolean().optional(),
      deviceId: id.optional(),
      device: line(MAX_LENGTH.name).optional(),
      follows: id.optional(),
      receipt: z.string().max(200).optional(),
    })
    .check(({ value, issues }) => {
      const missing = (['lat', 'lng', 'accuracyM'] as const).filter((field) => value[field] === null);
      if (missing.length === 3) return;
      const message = 'lat, lng and accuracyM must all be given, or all be null.';
      for (const field of missing) issues.push({ code: 'custom', input: null, path: [field], message });
    });

export const clock = {
  tap: route({
    summary: 'Store a clock event. A repeated clientId answers 200 with the stored event',
    method: 'POST',
    path: '/attendance-events',
    access: 'employee',
    urgent: true,
    input: tap,
    output: created<StoredTap>(),
  }),
  home: route({
    summary: '/me, /attendance/today, /requests/counts and the state of the announcements in one call',
    method: 'GET',
    path: '/home',
    access: 'employee',
    output: json<Home>(),
  }),
  today: route({
    summary: 'Yesterday and today, and the time on the server',
    method: 'GET',
    path: '/attendance/today',
    access: 'employee',
    output: json<AttendanceToday>(),
  }),
  month: route({
    summary: 'The days of a month that have anything on record',
    method: 'GET',
    path: '/attendance',
    access: 'employee',
    input: ({ z, month, trueOrFalse }) => z.object({ month, brief: trueOrFalse.default(false) }),
    output: json<AttendanceMonth>(),
  }),
  day: route({
    summary: 'One day, even an empty one',
    method: 'GET',
    path: '/attendance/:date',
    access: 'employee',
    input: ({ z, date }) => z.object({ date }),
    output: json<AttendanceDay>(),
  }),
};
