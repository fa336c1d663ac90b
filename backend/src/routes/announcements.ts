import type { Router } from 'express';
import { z } from 'zod';
import { ANNOUNCEMENT_FILTERS } from '@/domain/announcements/announcements';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { Context } from '../context';
import { sendJson } from '../middleware/json';
import { actorOf, companyIdOf } from '../middleware/session';
import { firstPageJson } from '../services/announcements/firstPage';
import { getManaged, listManaged, listReaders } from '../services/announcements/overview';
import { publish, revise } from '../services/announcements/publishing';
import { getAnnouncement, listAnnouncements, markAllRead, markRead } from '../services/announcements/reading';
import { CURSOR_PATTERN } from '../services/announcements/visible';
import { instant, paging, parse, search, text } from './fields';

const trueOrFalse = z.enum(['true', 'false']).transform((value) => value === 'true');

const listQuery = z.object({
  filter: z.enum(ANNOUNCEMENT_FILTERS).default('all'),
  search,
  cursor: z.string().regex(CURSOR_PATTERN, 'Use the nextCursor of the page before.').optional(),
  brief: trueOrFalse.default(false),
});
const readAll = z.object({ upTo: z.int().min(0).optional() });
const announcement = z.object({
  title: text(MAX_LENGTH.announcementTitle),
  body: text(MAX_LENGTH.announcementBody),
  pinned: z.boolean().optional(),
  publishedAt: instant.nullish(),
});
const changes = announcement.extend({ archived: z.boolean() }).partial();
const managedQuery = paging.extend({ search });
const readersQuery = managedQuery.extend({ read: trueOrFalse.optional() });

export function announcementRoutes(api: Router, context: Context): void {
  api.get('/announcements', async (request, response) => {
    const query = parse(listQuery, request.query);
    if (query.filter === 'all' && !query.search && !query.cursor) {
      sendJson(response, await firstPageJson(context, actorOf(response), query.brief));
    } else {
      response.json(await listAnnouncements(context, actorOf(response), query));
    }
  });

  api.get('/announcements/:id', async (request, response) => {
    response.json(await getAnnouncement(context, actorOf(response), request.params.id));
  });

  api.post('/announcements/:id/read', async (request, response) => {
    await markRead(context, actorOf(response), request.params.id);
    response.status(204).end();
  });

  api.post('/announcements/read-all', async (request, response) => {
    await markAllRead(context, actorOf(response), parse(readAll, request.body).upTo);
    response.status(204).end();
  });

  api.get('/admin/announcements', async (request, response) => {
    response.json(await listManaged(context, companyIdOf(response), parse(managedQuery, request.query)));
  });

  api.post('/admin/announcements', async (request, response) => {
    const id = await publish(context, actorOf(response), parse(announcement, request.body));
    response.status(201).json(await getManaged(context, companyIdOf(response), id));
  });

  api.get('/admin/announcements/:id', async (request, response) => {
    response.json(await getManaged(context, companyIdOf(response), request.params.id));
  });

  api.patch('/admin/announcements/:id', async (request, response) => {
    await revise(context, companyIdOf(response), request.params.id, parse(changes, request.body));
    response.json(await getManaged(context, companyIdOf(response), request.params.id));
  });

  api.get('/admin/announcements/:id/readers', async (request, response) => {
    const query = parse(readersQuery, request.query);
    response.json(await listReaders(context, companyIdOf(response), request.params.id, query));
  });
}
