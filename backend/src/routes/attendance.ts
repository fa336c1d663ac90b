import type { Router } from 'express';
import { z } from 'zod';
import { shiftDate, toInstant } from '@/domain/common/time';
import type { Context } from '../context';
import { sendJson } from '../middleware/json';
import { actorOf } from '../middleware/session';
import { recordTap } from '../services/clock/clocking';
import { daysAsJson, monthSpan } from '../services/clock/days';
import { todayOf } from '../services/auth/sessions';
import { id, instant, lat, lng, month, note, parse } from './fields';

const tap = z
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
  })
  .check(({ value, issues }) => {
    const missing = (['lat', 'lng', 'accuracyM'] as const).filter((field) => value[field] === null);
    if (missing.length === 3) return;
    const message = 'lat, lng and accuracyM must all be given, or all be null.';
    for (const field of missing) issues.push({ code: 'custom', input: null, path: [field], message });
  });

const monthQuery = z.object({ month });

export function attendanceRoutes(api: Router, context: Context): void {
  api.post('/attendance-events', async (request, response) => {
    const { event, created } = await recordTap(context, actorOf(response), parse(tap, request.body));
    sendJson(response, JSON.stringify(event), created ? 201 : 200);
  });

  api.get('/attendance/today', async (_request, response) => {
    const actor = actorOf(response);
    const today = todayOf(context, actor);
    const days = await daysAsJson(
      context.store.read,
      { employeeId: actor.id, from: shiftDate(today, -1), to: today },
      today,
    );
    sendJson(response, `{"now":"${toInstant(context.now())}","days":${days}}`);
  });

  api.get('/attendance', async (request, response) => {
    const actor = actorOf(response);
    const span = monthSpan(actor.id, parse(monthQuery, request.query).month);
    sendJson(response, `{"days":${await daysAsJson(context.store.read, span, todayOf(context, actor))}}`);
  });
}
