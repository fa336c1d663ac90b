import { useRef, useState } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import type { Decision } from '@/domain/requests/requests';
import { api, describeFailure } from '@/services/api';
import { useRefreshRequests } from './useRequests';

type ActionName = Decision['decision'] | 'cancelled' | 'deleted';

export interface RequestActions {
  running: ActionName | null;
  failure: string | null;
  /** Resolves to whether it went through. */
  run(action: ActionName, reason?: string): Promise<boolean>;
}

function send(id: string, action: ActionName, reason?: string): Promise<unknown> {
  if (action === 'deleted') return api.requests.remove({ id });
  if (action === 'cancelled') return api.requests.cancel({ id });
  return api.requests.decide({ id, decision: action, reason });
}

export function useRequestActions(id: string): RequestActions {
  const [state, setState] = useState<Omit<RequestActions, 'run'>>({ running: null, failure: null });
  const busy = useRef(false);
  const refresh = useRefreshRequests();
  const toast = useToast();
  return {
    ...state,
    async run(action, reason) {
      if (busy.current) return false;
      busy.current = true;
      setState({ running: action, failure: null });
      const failure = await send(id, action, reason).then(
        () => null,
        (error: unknown) => describeFailure(error),
      );
      // Also after a failure: a refusal or a lost reply can mean that the request has moved on.
      const refreshed = refresh();
      if (!failure) toast(action === 'deleted' ? 'Draft deleted' : `Request ${action}`);
      // A refusal can take the whole request off the screen, and the buttons' banner with it.
      if (failure?.status === 403 || failure?.status === 404) toast(failure.message, { tone: 'bad' });
      if (!failure && action !== 'deleted') await refreshed;
      busy.current = false;
      setState({ running: null, failure: failure?.message ?? null });
      return !failure;
    },
  };
}
