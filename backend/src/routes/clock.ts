import type { ServerContext } from '../context';
import { viewerOf, writeState } from '../services/announcements/viewer';
import { loadDay } from '../services/clock/days';
import { describeMonth } from '../services/clock/month';
import { describeToday } from '../services/clock/today';
import { describeMe } from '../services/profile/me';
import { countRequests } from '../services/requests/lists';
import { createdOnceAsText } from './replies';
import type { Handlers } from './serve';

export function clockRoutes(context: ServerContext): Handlers<'clock'> {
  return {
    async tap({ actor, input }) {
      const { json, created } = await context.taps.record(actor, input);
      return createdOnceAsText(json, created);
    },
    async home({ actor }) {
      const [me, today, counts, viewer] = await Promise.all([
        describeMe(context, actor),
        describeToday(context, actor),
        countRequests(context.store.read, actor),
        viewerOf(context, actor),
      ]);
      return { me, today, counts, announcementState: writeState(viewer) };
    },
    today: ({ actor }) => describeToday(context, actor),
    month: ({ actor, input }) => describeMonth(context, actor, input),
    day: ({ actor, input }) =>
      loadDay(context.store.read, actor.workplace, { employeeId: actor.id, ...input }, context.now()),
  };
}
