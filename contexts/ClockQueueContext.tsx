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
import { onChangeElsewhere } from '@/services/tabs';
import { within } from '@/services/within';
import { useMe } from './MeContext';
import { useRequired } from './required';
import type { Account } from './SessionContext';

export const ANSWER_AWAITED_MS = 1000;

interface Clocking {
  queue: ClockQueue;
  /** Sends whatever is pending. Never rejects. */
  send(): Promise<void>;
  /** Sends, and reports how this tap stands: within a moment, and again if a slow answer changes that. */
  deliver(clientId: string, report: (entry: QueuedTap) => void): Promise<void>;
}

const ClockQueueContext = createContext<Clocking | null>(null);

/** Sends the signed-in person's queue at start, on reconnect and on return to the foreground. */
export function ClockQueueProvider({ account, children }: { account: Account; children: ReactNode }): ReactElement {
  const { queue, token } = account;
  const client = useQueryClient();
  const current = useRef<ClockSender>(null);

  useEffect(() => {
    // Days that were fetched a moment ago lack only the new event, which the queue has.
    const refresh = (asForeseen: boolean): void =>
      void client.invalidateQueries({ queryKey: ['attendance'], stale: asForeseen || undefined });
    const sender = new ClockSender(queue, token, refresh);
    current.current = sender;
    const send = (): void => void sender.send();
    const subscriptions = [
      onForeground(send),
      onReconnect(send),
      // The tab that saved a tap sends it. From here it would count as having waited.
      onChangeElsewhere(queue.key, () => void queue.load().catch(() => undefined)),
      onSignOut(() => sender.stop()),
    ];
    send();
    return () => {
      sender.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [queue, token, client]);

  const clocking = useMemo<Clocking>(() => {
    const send = async (): Promise<void> => current.current?.send();
    return {
      queue,
      send,
      async deliver(clientId, report) {
        const sending = send();
        let reported: QueuedTap | undefined;
        for (const wait of [within(ANSWER_AWAITED_MS, sending), sending]) {
          await wait;
          const entry = queue.taps.get().find(({ tap }) => tap.clientId === clientId);
          // The answer may have ended the session, and the sign-in screen then tells of the tap.
          if (entry && entry.state !== reported?.state && !current.current?.stopped) report((reported = entry));
        }
      },
    };
  }, [queue]);

  const { storeId } = useMe();
  useEffect(() => {
    if (storeId) clocking.queue.noticeStore(storeId).then(clocking.send, () => undefined);
  }, [clocking, storeId]);

  return <ClockQueueContext value={clocking}>{children}</ClockQueueContext>;
}

export function useClockQueue(): Clocking {
  return useRequired(ClockQueueContext);
}

export function useQueuedTaps(): QueuedTap[] {
  const { taps } = useClockQueue().queue;
  return useSyncExternalStore(taps.subscribe, taps.get);
}
