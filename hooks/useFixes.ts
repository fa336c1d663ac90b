import { api } from '@/services/api';
import { useSingleMutation } from './useSingleMutation';
import { unhurried, type Saving } from './useTeam';

const meta = { refreshes: [['attendance']] };

export const useAskFix = (): Saving<typeof api.team.askFix> => useSingleMutation({ mutationFn: api.team.askFix, meta });

export const useCancelFix = (): Saving<typeof api.team.cancelFix> =>
  useSingleMutation({ mutationFn: api.team.cancelFix, meta });

export const useDismissGaps = (): Saving<typeof api.team.dismissGaps> =>
  useSingleMutation({ mutationFn: unhurried(api.team.dismissGaps), meta });
