import {
  ANNOUNCEMENT_FILTERS,
  type Announcement,
  type AnnouncementPage,
  type ManagedAnnouncement,
  type Reader,
  type TrackedAnnouncement,
} from '../announcements/announcements';
import { MAX_LENGTH } from '../common/limits';
import type { CountedPage } from './api';
import { created, json, nothing, route, type Fields } from './route';

export const announcementErrors = {} as const;

const CURSOR_PATTERN = /^-?\d{1,15}_\d{1,15}$/;

const announcement = ({ z, text, instant }: Fields) =>
  z.object({
    title: text(MAX_LENGTH.announcementTitle),
    body: text(MAX_LENGTH.announcementBody),
    pinned: z.boolean().optional(),
    publishedAt: instant.nullish(),
  });

export const announcements = {
  list: route({
    summary: 'The announcements that one can see, newest first',
    method: 'GET',
    path: '/announcements',
    access: 'employee',
    input: ({ z, search, trueOrFalse }) =>
      z.object({
        filter: z.enum(ANNOUNCEMENT_FILTERS).default('all'),
        search,
        cursor: z.string().regex(CURSOR_PATTERN, 'Use the nextCursor of the page before.').optional(),
        brief: trueOrFalse.default(false),
      }),
    output: json<AnnouncementPage>(),
  }),
  get: route({
    summary: 'One announcement',
    method: 'GET',
    path: '/announcements/:id',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<Announcement>(),
  }),
  markRead: route({
    summary: 'Mark an announcement read',
    method: 'POST',
    path: '/announcements/:id/read',
    access: 'employee',
    input: ({ byId }) => byId,
    output: nothing,
  }),
  markAllRead: route({
    summary: 'Mark all announcements read',
    method: 'POST',
    path: '/announcements/read-all',
    access: 'employee',
    input: ({ z }) => z.object({ upTo: z.int().min(0).optional() }),
    output: nothing,
  }),
  listManaged: route({
    summary: 'All announcements, with how many have read each',
    method: 'GET',
    path: '/admin/announcements',
    access: 'admin',
    input: ({ paging, search }) => paging.extend({ search }),
    output: json<CountedPage<TrackedAnnouncement>>(),
  }),
  publish: route({
    summary: 'Publish or schedule an announcement',
    method: 'POST',
    path: '/admin/announcements',
    access: 'admin',
    input: announcement,
    output: created<ManagedAnnouncement>(),
  }),
  getManaged: route({
    summary: 'One announcement as HR sees it',
    method: 'GET',
    path: '/admin/announcements/:id',
    access: 'admin',
    input: ({ byId }) => byId,
    output: json<ManagedAnnouncement>(),
  }),
  revise: route({
    summary: 'Edit, withdraw or restore an announcement',
    method: 'PATCH',
    path: '/admin/announcements/:id',
    access: 'admin',
    input: (fields) => announcement(fields).partial().extend(fields.archivable),
    output: json<ManagedAnnouncement>(),
  }),
  readers: route({
    summary: 'Who has and has not read an announcement',
    method: 'GET',
    path: '/admin/announcements/:id/readers',
    access: 'admin',
    input: ({ paging, ref, search, trueOrFalse }) => paging.extend({ id: ref, search, read: trueOrFalse.optional() }),
    output: json<CountedPage<Reader>>(),
  }),
};
