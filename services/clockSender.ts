import type { ClockTap } from '@/domain/clock/attendance';
import type { QueuedTap } from '@/domain/clock/queuedTaps';
import { isEvent } from '@/domain/clock/shapes';
import { MINUTE_MS, toInstant, type Instant } from '@/domain/common/time';
import { api, bearer, describeFailure, UNREADABLE_REPLY } from './api';
import { ClockQueue } from './clockQueue';
import { deviceId, deviceKind } from './device';
import { serverNow } from './serverClock';
import type { Session } from './session';
import { hasWaited } from './tapTimer';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 2 * MINUTE_MS;
/** These say nothing about the tap itself. */
const TEMPORARY_REFUSALS = [401, 408, 429];

/** A tap that was stored once keeps the time that it got then, whatever the phone's clock has done since. */
function sentAtOf({ tap, tappedAt, resent }: QueuedTap): Instant {
  return toInstant(resent ? Date.parse(tap.deviceTime) + serverNow() - Date.parse(tappedAt) : Date.now());
}

/** Sends one queue's pending taps in order, always with its owner's token, and tries again with back-off. */
export class ClockSender {
  stopped = false;
  private round: Promise<void> | null = null;
  private wantedAgain = false;
  private failedRounds = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queue: ClockQueue,
    private readonly token: string,
    /** Called after a round in which the server answered. `asForeseen` if it took every tap, and none had waited. */
    private readonly onAnswered: (asForeseen: boolean) => void,
  ) {}

  /** Resolves when nothing is pending or the server can't take it now. Never rejects. */
  send(): Promise<void> {
    this.wantedAgain = true;
    this.round ??= this.run();
    return this.round;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    let sentAll: boolean;
    do {
      this.wantedAgain = false;
      sentAll = await this.sendPending().then(
        () => true,
        () => false,
      );
    } while (this.wantedAgain);
    this.round = null;
    this.failedRounds = sentAll ? 0 : this.failedRounds + 1;
    if (sentAll || this.stopped) return;
    // The random part keeps a whole office from returning to the server at one instant.
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (this.failedRounds - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 2);
    this.timer = setTimeout(() => void this.send(), wait);
  }

  private async sendPending(): Promise<void> {
    await this.queue.load();
    let [answered, startedOver, asForeseen] = [false, false, true];
    try {
      for (let entry = this.next(); entry; entry = this.next()) {
        const follows = startedOver ? undefined : this.syncedBefore(entry)?.tap.clientId;
        const waited = entry.resent ?? hasWaited(entry.tap.clientId);
        const answer = await this.answerTo(entry, { follows, waited });
        startedOver ||= answer === 'earlier tap missing';
        await (answer === 'earlier tap missing' ? this.queue.resendAll() : this.queue.settle(answer));
        answered = true;
        asForeseen &&= !waited && answer !== 'earlier tap missing' && answer.state === 'synced';
      }
    } finally {
      if (answered && !this.stopped) this.onAnswered(asForeseen);
    }
  }

  private next(): QueuedTap | undefined {
    return this.stopped ? undefined : this.queue.taps.get().find((entry) => entry.state === 'pending');
  }

  private syncedBefore(entry: QueuedTap): QueuedTap | undefined {
    const taps = this.queue.taps.get();
    return taps.slice(0, taps.indexOf(entry)).findLast(({ state }) => state === 'synced');
  }

  /** Rejects when the tap should stay pending. */
  private async answerTo(
    entry: QueuedTap,
    sending: Pick<ClockTap, 'follows' | 'waited'>,
  ): Promise<QueuedTap | 'earlier tap missing'> {
    const { tap, tappedAt, resent } = entry;
    try {
      const device = { deviceId: await deviceId(), device: deviceKind() };
      const headers = { Authorization: bearer(this.token) };
      const event = await api.clock.tap({ ...tap, ...device, ...sending, sentAt: sentAtOf(entry) }, { headers });
      if (!isEvent(event) || event.clientId !== tap.clientId) throw new Error(UNREADABLE_REPLY);
      return { tap, tappedAt, state: 'synced', event };
    } catch (error) {
      const { status, code, message, fields } = describeFailure(error);
      if (!code || !status || status < 400 || status >= 500 || TEMPORARY_REFUSALS.includes(status)) throw error;
      if (code === 'earlier_tap_missing' && sending.follows) return 'earlier tap missing';
      // The sites changed under the screen, which asked for no note. Sent a second time, it is stored with its flags.
      if ('note' in fields && !sending.waited) return this.answerTo(entry, { ...sending, waited: true });
      return { tap, tappedAt, resent, state: 'failed', reason: fields.note ?? message, needsNote: 'note' in fields };
    }
  }
}

/** One round of sending with no screen, for a background task. Gives the queue as it then stands. */
export async function sendWaitingTaps({ token, me }: Session): Promise<QueuedTap[]> {
  const queue = new ClockQueue(me.employee.id);
  const sender = new ClockSender(queue, token, () => undefined);
  await sender.send();
  sender.stop();
  return queue.taps.get();
}
