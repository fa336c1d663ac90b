import type { Context } from '../context';
import { tapRecorder } from '../services/clock/clocking';
import { loadDay } from '../services/clock/days';
import { describeMonth } from '../services/clock/month';
import { describeToday } from '../services/clock/today';
import { describeMe } from '../services/profile/me';
import { countRequests } from '../services/requests/lists';
import { createdOnce } from './replies';
import type { Handlers } from './serve';

export function clockRoutes(context: Context): Handlers<'clock'> {
  const recordTap = tapRecorder(context);
  return {
    async tap({ actor, input }) {
      const { event, created } = await recordTap(actor, input);
      return createdOnce(event, created);
    },
    async home({ actor }) {
      const [me, today, counts] = await Promise.all([
        describeMe(context, actor),
        describeToday(context, actor),
        countRequests(context.store.read, actor),
      ]);
      return { me, today, counts };
    },
    today: ({ actor }) => describeToday(context, actor),
    month: ({ actor, input }) => describeMonth(context, actor, input),
    day: ({ actor, input }) =>
      loadDay(context.store.read, actor.workplace, { employeeId: actor.id, ...input }, context.now()),
  };
}
