import type { ClockTap } from '@/domain/clock/attendance';
import type { QueuedTap } from '@/domain/clock/queuedTaps';
import { MINUTE_MS, toInstant } from '@/domain/common/time';
import { api, bearer, describeFailure } from './api';
import { ClockQueue } from './clockQueue';
import type { Session } from './session';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 2 * MINUTE_MS;
/** These say nothing about the tap itself. */
const TEMPORARY_REFUSALS = [401, 408, 429];

/** Sends one queue's pending taps in order, always with its owner's token, and tries again with back-off. */
export class ClockSender {
  private round: Promise<void> | null = null;
  private wantedAgain = false;
  private stopped = false;
  private failedRounds = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queue: ClockQueue,
    private readonly token: string,
    /** Called after a round in which the server took or refused a tap. */
    private readonly onAnswered: () => void,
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
    let answered = false;
    try {
      for (let entry = this.next(); entry; entry = this.next()) {
        await this.queue.settle(await this.answerTo(entry));
        answered = true;
      }
    } finally {
      if (answered && !this.stopped) this.onAnswered();
    }
  }

  private next(): QueuedTap | undefined {
    return this.stopped ? undefined : this.queue.taps.get().find((entry) => entry.state === 'pending');
  }

  /** Rejects when the tap should stay pending. */
  private async answerTo({ tap, tappedAt }: QueuedTap): Promise<QueuedTap> {
    try {
      const body: ClockTap = { ...tap, sentAt: toInstant(Date.now()) };
      const headers = { Authorization: bearer(this.token) };
      const event = await api.clock.tap(body, { headers });
      return { tap, tappedAt, state: 'synced', event };
    } catch (error) {
      const { status, message, fields } = describeFailure(error);
      if (status === null || status < 400 || status >= 500 || TEMPORARY_REFUSALS.includes(status)) throw error;
      return { tap, tappedAt, state: 'failed', reason: fields.note ?? message, needsNote: 'note' in fields };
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
