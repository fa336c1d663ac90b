import type { QueuedTap } from '@/domain/clock/queuedTaps';
import { isEvent, isInstant, isTap } from '@/domain/clock/shapes';

/** A new format needs a reader for the old ones too: a phone can be updated with taps still waiting. */
const FORMAT = 2;
const KNOWN_FORMATS: unknown[] = [1, FORMAT];

export interface QueueContents {
  /** The server's store as the phone last knew it. Format 1 has none. */
  storeId: string | null;
  taps: QueuedTap[];
}

export const EMPTY_QUEUE: QueueContents = { storeId: null, taps: [] };

/** A tap whose answer makes no sense is pending, since sending it again can do no harm. */
function readEntry(entry: QueuedTap | null): QueuedTap[] {
  if (!entry || !isTap(entry.tap)) return [];
  const { tap } = entry;
  const tappedAt = isInstant(entry.tappedAt) ? entry.tappedAt : tap.deviceTime;
  const isSound =
    entry.state === 'pending' ||
    (entry.state === 'failed' && typeof entry.reason === 'string') ||
    // In format 1, a Wi-Fi network's page may stand in the place of the event.
    (entry.state === 'synced' && isEvent(entry.event));
  return [isSound ? { ...entry, tappedAt } : { tap, tappedAt, state: 'pending' }];
}

/** Gives all that can be read. `whole` is false when anything had to be left out. */
export function parseQueue(stored: string): { contents: QueueContents; whole: boolean } {
  try {
    const { version, storeId, taps: entries } = JSON.parse(stored) as QueueContents & { version: unknown };
    if (!KNOWN_FORMATS.includes(version)) return { contents: EMPTY_QUEUE, whole: false };
    const taps = entries.flatMap(readEntry);
    return { contents: { storeId: storeId ?? null, taps }, whole: taps.length === entries.length };
  } catch {
    return { contents: EMPTY_QUEUE, whole: false };
  }
}

export const printQueue = (contents: QueueContents): string => JSON.stringify({ version: FORMAT, ...contents });
