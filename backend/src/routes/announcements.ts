import type { Context } from '../context';
import { found } from '../errors';
import { required } from '../middleware/upload';
import { audienceChoices, countAudience } from '../services/announcements/audience';
import { changesSince } from '../services/announcements/changes';
import { findFile, uploadFile, visibleFile } from '../services/announcements/files';
import { getAnnouncement, listAnnouncements } from '../services/announcements/lists';
import { markAllRead, recordMark } from '../services/announcements/marks';
import { getManaged, getRecord, listManaged } from '../services/announcements/overview';
import { publish, revise } from '../services/announcements/publishing';
import { listReaders, readerBatches, remind } from '../services/announcements/readers';
import { writeReaders } from '../services/announcements/readersFile';
import { storedAnnouncement } from '../services/announcements/rows';
import { viewerOf } from '../services/announcements/viewer';
import { createdOnce, download, jsonText, storedFile } from './replies';
import type { Handlers } from './serve';

export function announcementRoutes(context: Context): Handlers<'announcements'> {
  const db = context.store.read;
  return {
    list: async ({ actor, input }) => jsonText(await listAnnouncements(db, await viewerOf(context, actor), input)),
    changes: async ({ actor, input }) => jsonText(await changesSince(db, await viewerOf(context, actor), input.since)),
    get: async ({ actor, input }) => getAnnouncement(db, await viewerOf(context, actor), input.id),
    async attachment({ actor, input }) {
      const { storagePath, name } = await visibleFile(db, await viewerOf(context, actor), input.id, input.fileId);
      return storedFile(context, storagePath, name);
    },
    markRead: async ({ actor, input }) => recordMark(context, await viewerOf(context, actor), input, 'openedAt'),
    confirm: async ({ actor, input }) => recordMark(context, await viewerOf(context, actor), input, 'confirmedAt'),
    markAllRead: async ({ actor, input }) => markAllRead(context, await viewerOf(context, actor), input),

    listManaged: ({ actor, input }) => listManaged(context, actor.company.id, input),
    async publish({ actor, input }) {
      const { id, isNew } = await publish(context, actor, input);
      return createdOnce(await getManaged(db, actor.company.id, id), isNew);
    },
    getManaged: ({ actor, input }) => getRecord(context, actor.company.id, input.id),
    async revise({ actor, input }) {
      await revise(context, actor.company.id, input);
      return getManaged(db, actor.company.id, input.id);
    },
    async readers({ actor, input }) {
      const { id, timezone } = actor.company;
      const announcement = await storedAnnouncement(db, id, input.id);
      const { format } = input;
      if (!format) return listReaders(db, announcement, input);
      return download(`readers.${format}`, (to) =>
        writeReaders(to, readerBatches(db, announcement, input), { format, timezone }),
      );
    },
    remind: async ({ actor, input }) => ({ reminded: await remind(context, actor.company.id, input.id) }),
    upload: ({ actor, upload }) => uploadFile(context, actor.company.id, required(upload)),
    async uploaded({ actor, input }) {
      const { storagePath, name } = found(await findFile(db, actor.company.id, input.id), 'Attachment');
      return storedFile(context, storagePath, name);
    },
    audienceChoices: ({ actor }) => audienceChoices(db, actor.company.id),
    countAudience: async ({ actor, input }) => ({
      people: await countAudience(db, actor.company.id, input.audience ?? null),
    }),
  };
}
