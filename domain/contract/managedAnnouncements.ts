import type { AnnouncementFile } from '../announcements/announcements';
import {
  READER_STATES,
  type AnnouncementRecord,
  type AudienceChoices,
  type ManagedAnnouncement,
  type Reader,
  type TrackedAnnouncement,
} from '../announcements/managed';
import { MAX_LENGTH } from '../common/limits';
import { MAX_ATTACHMENTS, MAX_UPLOAD_MB } from '../requests/requestRules';
import type { CountedPage } from './api';
import { created, file, json, route, type Fields } from './route';

const MAX_AUDIENCE_CHOICES = 2000;

const audience = ({ z, id, name }: Fields) =>
  z
    // A misspelt key would otherwise mean everyone.
    .strictObject({
      locationIds: z.array(id).max(MAX_AUDIENCE_CHOICES).default([]),
      departments: z.array(name).max(MAX_AUDIENCE_CHOICES).default([]),
    })
    .transform(({ locationIds, departments }) =>
      locationIds.length + departments.length === 0
        ? null
        : { locationIds: [...new Set(locationIds)].sort(), departments: [...new Set(departments)].sort() },
    )
    .nullish();

const announcement = (fields: Fields, { z, id, text, instant } = fields) =>
  z.object({
    title: text(MAX_LENGTH.announcementTitle),
    body: text(MAX_LENGTH.announcementBody),
    pinned: z.boolean().optional(),
    mustConfirm: z.boolean().optional(),
    publishedAt: instant.nullish(),
    audience: audience(fields),
    attachmentIds: z.array(id).max(MAX_ATTACHMENTS).optional(),
  });

export const managedAnnouncements = {
  listManaged: route({
    summary: 'All announcements, with how many have read each',
    method: 'GET',
    path: '/admin/announcements',
    access: 'admin',
    input: ({ paging, search }) => paging.extend({ search }),
    output: json<CountedPage<TrackedAnnouncement>>(),
  }),
  publish: route({
    summary: 'Publish or schedule an announcement. A repeated clientId answers 200 with the stored one',
    method: 'POST',
    path: '/admin/announcements',
    access: 'admin',
    input: (fields) => announcement(fields).extend({ clientId: fields.id.optional() }),
    output: created<ManagedAnnouncement>(),
  }),
  getManaged: route({
    summary: 'One announcement as HR sees it',
    method: 'GET',
    path: '/admin/announcements/:id',
    access: 'admin',
    input: ({ byId }) => byId,
    output: json<AnnouncementRecord>(),
  }),
  revise: route({
    summary: 'Edit, withdraw or restore an announcement',
    method: 'PATCH',
    path: '/admin/announcements/:id',
    access: 'admin',
    input: (fields) =>
      announcement(fields)
        .partial()
        .extend({ ...fields.archivable, askAgain: fields.z.boolean().optional() }),
    output: json<ManagedAnnouncement>(),
  }),
  readers: route({
    summary: 'Who has and has not read an announcement',
    method: 'GET',
    path: '/admin/announcements/:id/readers',
    access: 'admin',
    input: ({ z, paging, ref, search, trueOrFalse, fileFormat }) =>
      paging.extend({
        id: ref,
        search,
        read: trueOrFalse.optional(),
        state: z.enum(READER_STATES).optional(),
        format: fileFormat.optional(),
      }),
    output: json<CountedPage<Reader>>(),
  }),
  remind: route({
    summary: 'Notify those who have not confirmed an announcement, or not opened one that asks for no confirmation',
    method: 'POST',
    path: '/admin/announcements/:id/remind',
    access: 'admin',
    input: ({ byId }) => byId,
    output: json<{ reminded: number }>(),
  }),
  upload: route({
    summary: 'Store a file, for an announcement to name in its attachmentIds',
    method: 'POST',
    path: '/admin/announcement-files',
    access: 'admin',
    upload: { field: 'file', maxMegabytes: MAX_UPLOAD_MB },
    output: created<AnnouncementFile>(),
  }),
  uploaded: route({
    summary: 'A file of any announcement, or of an earlier version',
    method: 'GET',
    path: '/admin/announcement-files/:id',
    access: 'admin',
    input: ({ byId }) => byId,
    output: file,
  }),
  audienceChoices: route({
    summary: 'The work locations and departments that an announcement can go to',
    method: 'GET',
    path: '/admin/audiences',
    access: 'admin',
    output: json<AudienceChoices>(),
  }),
  countAudience: route({
    summary: 'How many people an audience has now',
    method: 'POST',
    path: '/admin/audiences/count',
    access: 'admin',
    input: (fields) => fields.z.object({ audience: audience(fields) }),
    output: json<{ people: number }>(),
  }),
};
