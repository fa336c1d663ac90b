import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { CorrectionInput } from '@/domain/team/team';
import type { Context } from '../context';
import { invalid } from '../errors';
import { correctDay, previewCorrection } from '../services/team/corrections';
import { cancelFix, decideFix } from '../services/team/fixDecisions';
import { askForFix, previewFix } from '../services/team/fixes';
import { countFlagged, listFlagged, nextFlagged } from '../services/team/flagged';
import { dismissGaps } from '../services/team/gaps';
import { acceptAllOf, acceptDays, excuseOnTimeTaps } from '../services/team/manyDays';
import { acceptDay, changeExcuse } from '../services/team/reviews';
import { listMembers, showDay, showMonth } from '../services/team/team';
import { createdOnce } from './replies';
import type { Handlers } from './serve';

function correctionOf({ kind, at, voidEventId }: ParsedOf<Contract['team']['previewCorrection']>): CorrectionInput {
  if (voidEventId && (kind || at)) throw invalid({ voidEventId: 'A correction either adds an event or voids one.' });
  if (voidEventId) return { voidEventId };
  if (kind && at) return { kind, at };
  throw invalid({ [kind ? 'at' : 'kind']: 'Give kind and at to add an event, or voidEventId to void one.' });
}

export const teamRoutes = (context: Context): Handlers<'team'> => ({
  flagged: ({ actor, input }) => listFlagged(context, actor, input),
  flaggedCount: async ({ actor, input }) => ({ total: await countFlagged(context, actor, input) }),
  nextFlagged: async ({ actor, input }) => ({ next: await nextFlagged(context, actor, input) }),
  members: ({ actor, input }) => listMembers(context.store.read, actor, input),
  month: ({ actor, input }) => showMonth(context, actor, input.employeeId, input.month),
  day: ({ actor, input }) => showDay(context, actor, input),
  accept: ({ actor, input }) => acceptDay(context, actor, input),
  excuse: ({ actor, input }) => changeExcuse(context, actor, input),
  correct: ({ actor, input }) => correctDay(context, actor, input, correctionOf(input)),
  previewCorrection: ({ actor, input }) => previewCorrection(context, actor, input, correctionOf(input)),
  acceptDays: ({ actor, input }) => acceptDays(context, actor, input),
  acceptAll: ({ actor, input }) => acceptAllOf(context, actor, input.employeeId, input),
  excuseOnTime: async ({ actor, input }) => ({ excused: await excuseOnTimeTaps(context, actor, input) }),
  async askFix({ actor, input }) {
    const { fix, isNew } = await askForFix(context, actor, input);
    return createdOnce(fix, isNew);
  },
  previewFix: ({ actor, input }) => previewFix(context, actor, input),
  cancelFix: ({ actor, input }) => cancelFix(context, actor, input.id),
  decideFix: ({ actor, input }) => decideFix(context, actor, input),
  dismissGaps: ({ actor, input }) => dismissGaps(context, actor, input.dates),
});
