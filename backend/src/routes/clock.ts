import type { Context } from '../context';
import { tapRecorder } from '../services/clock/clocking';
import { loadDay } from '../services/clock/days';
import { describeMonth } from '../services/clock/month';
import { describeToday } from '../services/clock/today';
import { createdOnce } from './replies';
import type { Handlers } from './serve';

export function clockRoutes(context: Context): Handlers<'clock'> {
  const recordTap = tapRecorder(context);
  return {
    async tap({ actor, input }) {
      const { event, created } = await recordTap(actor, input);
      return createdOnce(event, created);
    },
    today: ({ actor }) => describeToday(context, actor),
    month: ({ actor, input }) => describeMonth(context, actor, input),
    day: ({ actor, input }) =>
      loadDay(context.store.read, actor.workplace, { employeeId: actor.id, ...input }, context.now()),
  };
}
