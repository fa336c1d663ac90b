import type { Context } from '../context';
import { tapRecorder } from '../services/clock/clocking';
import { loadDays, monthSpan } from '../services/clock/days';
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
    month: async ({ actor, input }) => ({
      days: await loadDays(context.store.read, actor.workplace, monthSpan(actor.id, input.month), context.now()),
    }),
  };
}
