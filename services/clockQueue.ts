import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { QueuedTap } from '@/domain/clock/queuedTaps';
import { createStore } from './store';

/** A new format needs a reader for the old one too: a phone can be updated with taps still waiting. */
const FORMAT = 1;
const SYNCED_TAPS_KEPT = 20;

/** One lock for every queue, so that it also holds across a sign-out and a sign-in. */
const lock = new Mutex();

function parse(stored: string): QueuedTap[] | null {
  try {
    const { version, taps } = JSON.parse(stored) as { version: unknown; taps: QueuedTap[] };
    return version === FORMAT && taps.every((entry) => entry.tap.clientId) ? taps : null;
  } catch {
    return null;
  }
}

/** One employee's taps, oldest first. A change shows in `taps` only after the phone has stored it. */
export class ClockQueue {
  readonly taps = createStore<QueuedTap[]>([]);
  /** Set when a stored queue could not be understood and was put aside. */
  readonly damaged = createStore(false);
  private readonly key: string;

  constructor(employeeId: string) {
    this.key = `clock-queue:${employeeId}`;
  }

  load(): Promise<void> {
    return this.change((taps) => taps);
  }

  /** A tap that is already there is not added again. */
  add(entry: Pick<QueuedTap, 'tap' | 'tappedAt'>): Promise<void> {
    return this.change((taps) =>
      taps.some(({ tap }) => tap.clientId === entry.tap.clientId) ? taps : [...taps, { ...entry, state: 'pending' }],
    );
  }

  /** Records the server's answer to a tap. */
  settle(answered: QueuedTap): Promise<void> {
    return this.change((taps) => {
      const settled = taps.map((entry) => (entry.tap.clientId === answered.tap.clientId ? answered : entry));
      const forgotten = new Set<QueuedTap>(
        settled.filter((entry) => entry.state === 'synced').slice(0, -SYNCED_TAPS_KEPT),
      );
      return settled.filter((entry) => !forgotten.has(entry));
    });
  }

  /**
   * Makes every failed tap pending again, in its place and with its own time. The note goes to all that lack one: an
   * Out that was refused because its In failed will be asked for a note next.
   */
  retryFailed(note: string): Promise<void> {
    return this.change((taps) =>
      taps.map((entry) => {
        if (entry.state !== 'failed') return entry;
        return {
          state: 'pending',
          tappedAt: entry.tappedAt,
          tap: { ...entry.tap, note: entry.tap.note || note || null },
        };
      }),
    );
  }

  dismiss(clientId: string): Promise<void> {
    return this.change((taps) => taps.filter((entry) => entry.state !== 'failed' || entry.tap.clientId !== clientId));
  }

  forgetSynced(): Promise<void> {
    return this.change((taps) => taps.filter((entry) => entry.state !== 'synced'));
  }

  private change(edit: (taps: QueuedTap[]) => QueuedTap[]): Promise<void> {
    return lock.runExclusive(async () => {
      const before = await this.read();
      const taps = edit(before);
      if (taps !== before) await AsyncStorage.setItem(this.key, JSON.stringify({ version: FORMAT, taps }));
      if (JSON.stringify(taps) !== JSON.stringify(this.taps.get())) this.taps.set(taps);
    });
  }

  private async read(): Promise<QueuedTap[]> {
    const stored = await AsyncStorage.getItem(this.key);
    if (stored === null) return [];
    const taps = parse(stored);
    if (taps) return taps;
    await AsyncStorage.setItem(`${this.key}:unreadable:${Date.now()}`, stored);
    await AsyncStorage.removeItem(this.key);
    this.damaged.set(true);
    return [];
  }
}
