import { shiftDate, toInstant } from '@/domain/common/time';
import type { Context } from '../context';
import { todayOf } from '../services/auth/sessions';
import { recordTap } from '../services/clock/clocking';
import { daysAsJson, monthSpan } from '../services/clock/days';
import { createdOnce, jsonText } from './replies';
import type { Handlers } from './serve';

export const clockRoutes = (context: Context): Handlers<'clock'> => ({
  async tap({ actor, input }) {
    const { event, created } = await recordTap(context, actor, input);
    return createdOnce(event, created);
  },
  async today({ actor }) {
    const today = todayOf(context, actor);
    const days = await daysAsJson(
      context.store.read,
      { employeeId: actor.id, from: shiftDate(today, -1), to: today },
      today,
    );
    return jsonText(`{"now":"${toInstant(context.now())}","days":${days}}`);
  },
  async month({ actor, input }) {
    const days = await daysAsJson(context.store.read, monthSpan(actor.id, input.month), todayOf(context, actor));
    return jsonText(`{"days":${days}}`);
  },
});
