import {
  ANNOUNCEMENT_FILTERS,
  type Announcement,
  type AnnouncementChanges,
  type AnnouncementPage,
} from '../announcements/announcements';
import { MAX_LENGTH } from '../common/limits';
import { managedAnnouncements } from './managedAnnouncements';
import { file, json, nothing, route } from './route';

export const announcementErrors = { already_published: 422, confirmation_not_asked: 409 } as const;

const CURSOR_PATTERN = /^-?\d{1,15}_\d{1,15}$/;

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
  changes: route({
    summary: 'What has changed in one’s announcements since a state, or the latest ones without it',
    method: 'GET',
    path: '/announcements/changes',
    access: 'employee',
    input: ({ z }) => z.object({ since: z.string().max(MAX_LENGTH.name).optional() }),
    output: json<AnnouncementChanges>(),
  }),
  get: route({
    summary: 'One announcement',
    method: 'GET',
    path: '/announcements/:id',
    access: 'employee',
    input: ({ byId }) => byId,
    output: json<Announcement>(),
  }),
  attachment: route({
    summary: 'An announcement’s file',
    method: 'GET',
    path: '/announcements/:id/attachments/:fileId',
    access: 'employee',
    input: ({ byId, ref }) => byId.extend({ fileId: ref }),
    output: file,
  }),
  markRead: route({
    summary: 'Record that an announcement was opened',
    method: 'POST',
    path: '/announcements/:id/read',
    access: 'employee',
    input: ({ z, byId, instant }) => byId.extend({ version: z.int().min(1).optional(), at: instant.optional() }),
    output: nothing,
  }),
  confirm: route({
    summary: 'Confirm having read a version of an announcement',
    method: 'POST',
    path: '/announcements/:id/confirm',
    access: 'employee',
    input: ({ z, byId, instant }) => byId.extend({ version: z.int().min(1), at: instant.optional() }),
    output: nothing,
  }),
  markAllRead: route({
    summary: 'Mark all announcements read',
    method: 'POST',
    path: '/announcements/read-all',
    access: 'employee',
    input: ({ z, instant }) => z.object({ upTo: z.int().min(0).optional(), at: instant.optional() }),
    output: nothing,
  }),
  ...managedAnnouncements,
};
