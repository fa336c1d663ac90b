import type { Context } from '../context';
import { firstPageJson } from '../services/announcements/firstPage';
import { getManaged, listManaged, listReaders } from '../services/announcements/overview';
import { publish, revise } from '../services/announcements/publishing';
import { getAnnouncement, listAnnouncements, markAllRead, markRead } from '../services/announcements/reading';
import { jsonText } from './replies';
import type { Handlers } from './serve';

export const announcementRoutes = (context: Context): Handlers<'announcements'> => ({
  list: async ({ actor, input }) =>
    input.filter === 'all' && !input.search && !input.cursor
      ? jsonText(await firstPageJson(context, actor, input.brief))
      : listAnnouncements(context, actor, input),
  get: ({ actor, input }) => getAnnouncement(context, actor, input.id),
  markRead: ({ actor, input }) => markRead(context, actor, input.id),
  markAllRead: ({ actor, input }) => markAllRead(context, actor, input.upTo),
  listManaged: ({ actor, input }) => listManaged(context, actor.company.id, input),
  publish: async ({ actor, input }) => getManaged(context, actor.company.id, await publish(context, actor, input)),
  getManaged: ({ actor, input }) => getManaged(context, actor.company.id, input.id),
  async revise({ actor, input: { id, ...changes } }) {
    await revise(context, actor.company.id, id, changes);
    return getManaged(context, actor.company.id, id);
  },
  readers: ({ actor, input }) => listReaders(context, actor.company.id, input.id, input),
});
