import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { CorrectionInput } from '@/domain/team/team';
import type { Context } from '../context';
import { invalid } from '../errors';
import { loadDays, monthSpan } from '../services/clock/days';
import { correctDay } from '../services/team/corrections';
import { acceptAllDays, acceptDay, showDay } from '../services/team/reviews';
import { countFlagged, listFlagged, listMembers, reviewableMember } from '../services/team/team';
import type { Handlers } from './serve';

function correctionOf({ reason, kind, at, voidEventId }: ParsedOf<Contract['team']['correct']>): CorrectionInput {
  if (voidEventId && (kind || at)) throw invalid({ voidEventId: 'A correction either adds an event or voids one.' });
  if (voidEventId) return { reason, voidEventId };
  if (kind && at) return { reason, kind, at };
  throw invalid({ [kind ? 'at' : 'kind']: 'Give kind and at to add an event, or voidEventId to void one.' });
}

export const teamRoutes = (context: Context): Handlers<'team'> => ({
  flagged: ({ actor, input }) => listFlagged(context, actor, input),
  flaggedCount: ({ actor, input }) => countFlagged(context, actor, input),
  members: ({ actor, input }) => listMembers(context.store.read, actor, input),
  async month({ actor, input }) {
    const db = context.store.read;
    const employee = await reviewableMember(db, actor, input.employeeId);
    return { employee, days: await loadDays(db, actor.workplace, monthSpan(employee.id, input.month), context.now()) };
  },
  day: ({ actor, input }) => showDay(context, actor, input.employeeId, input.date),
  accept: ({ actor, input }) => acceptDay(context, actor, input, input),
  correct: ({ actor, input }) => correctDay(context, actor, input, correctionOf(input)),
  acceptAll: async ({ actor, input }) => ({ accepted: await acceptAllDays(context, actor, input.employeeId, input) }),
});
