import { focusManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@/domain/common/time';

const WAITED_AFTER_MS = 2 * MINUTE_MS;

/** By `performance.now()`, which setting the phone's clock does not move. */
const savedAt = new Map<string, number>();

// That timer stands still while a phone sleeps, so it cannot vouch for any time out of sight.
focusManager.subscribe((focused) => focused || savedAt.clear());

export function startTapTimer(clientId: string): void {
  savedAt.set(clientId, performance.now());
}

/** False only for a tap that this run of the app saved in the last two minutes. */
export function hasWaited(clientId: string): boolean {
  return performance.now() - (savedAt.get(clientId) ?? -Infinity) > WAITED_AFTER_MS;
}
