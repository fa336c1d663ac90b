import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { QueuedTap } from '@/domain/clock/queuedTaps';
import type { ClockQueue } from '@/services/clockQueue';
import { ClockSender } from '@/services/clockSender';
import { onForeground, onReconnect } from '@/services/connection';
import { onSignOut } from '@/services/session';
import { useRequired } from './required';
import type { Account } from './SessionContext';

interface Clocking {
  queue: ClockQueue;
  /** Starts sending whatever is pending. */
  send(): void;
}

const ClockQueueContext = createContext<Clocking | null>(null);

/** Sends the signed-in person's queue at start, on reconnect and on return to the foreground. */
export function ClockQueueProvider({ account, children }: { account: Account; children: ReactNode }): ReactElement {
  const { queue, token } = account;
  const client = useQueryClient();
  const current = useRef<ClockSender>(null);

  useEffect(() => {
    const sender = new ClockSender(queue, token, () => void client.invalidateQueries({ queryKey: ['attendance'] }));
    current.current = sender;
    const send = (): void => void sender.send();
    const subscriptions = [
      onForeground(send),
      onReconnect(send),
      onSignOut(() => {
        sender.stop();
        return queue.forgetSynced();
      }),
    ];
    send();
    return () => {
      sender.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [queue, token, client]);

  const clocking = useMemo(() => ({ queue, send: () => void current.current?.send() }), [queue]);
  return <ClockQueueContext value={clocking}>{children}</ClockQueueContext>;
}

export function useClockQueue(): Clocking {
  return useRequired(ClockQueueContext);
}

export function useQueuedTaps(): QueuedTap[] {
  const { taps } = useClockQueue().queue;
  return useSyncExternalStore(taps.subscribe, taps.get);
}
