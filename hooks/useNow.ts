import { useSyncExternalStore } from 'react';
import { useMe } from '@/contexts/MeContext';
import { MINUTE_MS, type IsoDate } from '@/domain/common/time';
import { dateAt, scheduleFor } from '@/domain/schedule/schedule';
import { clockOffset, serverNow } from '@/services/serverClock';

/** Looking every second also catches a phone that slept or whose clock was changed. Only a new value redraws. */
function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  const unsubscribe = clockOffset.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** A value worked out from the time, kept up to date. */
export function useClockValue<Value extends string | number | boolean | null>(read: () => Value): Value {
  return useSyncExternalStore(subscribe, read);
}

/** The start of the present minute by the server's clock, in epoch milliseconds. */
export function useMinute(): number {
  return useClockValue(() => Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS);
}

/** The person's date. It changes where their day ends. */
export function useToday(): IsoDate {
  const me = useMe();
  return useClockValue(() => dateAt(me, serverNow()));
}

/** When the person's day began, in epoch milliseconds: a "now" at which just the earlier days are over. */
export function useDayStart(): number {
  return Date.parse(scheduleFor(useMe(), useToday()).dayBegins);
}
