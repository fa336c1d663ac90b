import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueuedTap } from '@/domain/clock/queuedTaps';
import { DAY_MS } from '@/domain/common/time';
import { EMPTY_QUEUE, parseQueue, printQueue, type QueueContents } from './queueFormat';
import { createStore } from './store';
import { exclusively } from './tabs';
import { hasWaited, startTapTimer } from './tapTimer';

/** So long can a server that was restored from a backup get them back. */
const SYNCED_KEPT_MS = 14 * DAY_MS;
/** Android holds 2 MB under one key. */
const MAX_SYNCED_KEPT = 250;

const has = (taps: QueuedTap[], clientId: string): boolean => taps.some(({ tap }) => tap.clientId === clientId);

/** Age goes by the server's times, so that a wrong date on the phone forgets nothing. */
function withoutOldSynced(taps: QueuedTap[]): QueuedTap[] {
  const synced = taps.filter((entry) => entry.state === 'synced');
  const since = Math.max(...synced.map(({ event }) => Date.parse(event.serverTime))) - SYNCED_KEPT_MS;
  const kept = synced.filter(({ event }) => Date.parse(event.serverTime) >= since).slice(-MAX_SYNCED_KEPT);
  return taps.filter((entry) => entry.state !== 'synced' || kept.includes(entry));
}

function pendingAgain(entry: QueuedTap): QueuedTap {
  const { tap, tappedAt, resent } = entry;
  return entry.state === 'synced'
    ? {
        tap: { ...tap, receipt: entry.event.receipt },
        tappedAt: entry.event.occurredAt,
        resent: true,
        state: 'pending',
      }
    : { tap, tappedAt, resent, state: 'pending' };
}

/** Failed taps go again too, as an Out is refused while the server lacks its In. Not so one that waits for a note. */
const allAgain = (taps: QueuedTap[]): QueuedTap[] =>
  taps.map((entry) => (entry.state === 'failed' && entry.needsNote ? entry : pendingAgain(entry)));

/** One employee's taps, oldest first. A change shows in `taps` only after the phone has stored it. */
export class ClockQueue {
  readonly taps = createStore(EMPTY_QUEUE.taps);
  /** Set when a stored queue could not be understood and was put aside. */
  readonly damaged = createStore(false);
  readonly key: string;
  private readonly losses = new Set<string>();
  private last = { stored: null as string | null, contents: EMPTY_QUEUE };

  constructor(employeeId: string) {
    this.key = `clock-queue:${employeeId}`;
  }

  load(): Promise<void> {
    return this.change((contents) => contents);
  }

  /** A tap that is already there is not added again. */
  add(entry: Pick<QueuedTap, 'tap' | 'tappedAt'>): Promise<void> {
    startTapTimer(entry.tap.clientId);
    return this.changeTaps((taps) =>
      has(taps, entry.tap.clientId) ? taps : [...taps, { ...entry, state: 'pending' }],
    );
  }

  /** Records the server's answer to a tap. */
  settle(answered: QueuedTap): Promise<void> {
    return this.changeTaps((taps) =>
      withoutOldSynced(taps.map((entry) => (entry.tap.clientId === answered.tap.clientId ? answered : entry))),
    );
  }

  /**
   * Makes every failed tap pending again, in its place and with its own time. The note goes to all that lack one: an
   * Out that was refused because its In failed will be asked for a note next.
   */
  retryFailed(note: string): Promise<void> {
    return this.changeTaps((taps) =>
      taps.map((entry) =>
        entry.state === 'failed'
          ? pendingAgain({ ...entry, tap: { ...entry.tap, note: entry.tap.note || note || null } })
          : entry,
      ),
    );
  }

  /** For a server that has lost taps. Those that it still has are answered, and not stored twice. */
  resendAll(): Promise<void> {
    return this.changeTaps(allAgain);
  }

  /** Acts once for each tap, in case the server has it after all, on a day that was not looked at. */
  async noticeLoss(clientId: string): Promise<void> {
    if (this.losses.has(clientId)) return;
    this.losses.add(clientId);
    await this.resendAll();
  }

  /** A store other than the one last known means that the server was restored. */
  noticeStore(storeId: string): Promise<void> {
    return this.change((contents) => {
      if (contents.storeId === storeId) return contents;
      return { storeId, taps: contents.storeId === null ? contents.taps : allAgain(contents.taps) };
    });
  }

  dismiss(clientId: string): Promise<void> {
    return this.changeTaps((taps) => taps.filter(({ state, tap }) => state !== 'failed' || tap.clientId !== clientId));
  }

  forgetSynced(): Promise<void> {
    return this.changeTaps((taps) => taps.filter((entry) => entry.state !== 'synced'));
  }

  private changeTaps(edit: (taps: QueuedTap[]) => QueuedTap[]): Promise<void> {
    return this.change((contents) => ({ ...contents, taps: edit(contents.taps) }));
  }

  private change(edit: (contents: QueueContents) => QueueContents): Promise<void> {
    return exclusively(async () => {
      const before = await this.read();
      const contents = edit(this.withOwnTaps(before));
      if (contents !== before) await this.write(contents);
      if (contents.taps !== this.taps.get()) this.taps.set(contents.taps);
    });
  }

  /** A browser may hand another tab the lock before that tab sees this one's last write, which it then overwrites. */
  private withOwnTaps(contents: QueueContents): QueueContents {
    const lost = this.taps
      .get()
      .filter(({ state, tap }) => state === 'pending' && !hasWaited(tap.clientId) && !has(contents.taps, tap.clientId));
    return lost.length > 0 ? { ...contents, taps: [...contents.taps, ...lost] } : contents;
  }

  private async read(): Promise<QueueContents> {
    const stored = await AsyncStorage.getItem(this.key);
    if (stored === null) return EMPTY_QUEUE;
    if (stored === this.last.stored) return this.last.contents;
    const { contents, whole } = parseQueue(stored);
    if (whole) {
      this.last = { stored, contents };
    } else {
      await AsyncStorage.setItem(`${this.key}:unreadable:${Date.now()}`, stored);
      await this.write(contents);
      this.damaged.set(true);
    }
    return contents;
  }

  private async write(contents: QueueContents): Promise<void> {
    const stored = printQueue(contents);
    await AsyncStorage.setItem(this.key, stored);
    this.last = { stored, contents };
  }
}
