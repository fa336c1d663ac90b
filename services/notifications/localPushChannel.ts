import { focusManager } from '@tanstack/react-query';
import { onReconnect } from '../connection';
import { registerDevice, unregisterDevice } from './deviceToken';
import { forgetCursor, raiseNews } from './feed';
import type { Delivery, PushChannel } from './pushChannel';
import { retryDelayMs } from './retryDelay';

/** Short enough for the mobile networks that drop a silent connection after half a minute. */
const WAIT_SECONDS = 25;

/** Long-polls the backend's feed while the app is in front. The background task reads the same feed while it is not. */
export class LocalPushChannel implements PushChannel {
  private readonly handlers = new Set<(delivery: Delivery) => void>();
  private token: string | null = null;
  private polling: AbortController | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: (() => void)[] = [];

  constructor(private readonly employeeId: string) {}

  async register(token: string): Promise<void> {
    this.close();
    this.token = token;
    this.subscriptions = [focusManager.subscribe(() => this.restart()), onReconnect(() => this.restart())];
    this.restart();
  }

  onReceive(handler: (delivery: Delivery) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    const { token } = this;
    this.close();
    await forgetCursor(this.employeeId);
    if (token) await unregisterDevice(token);
  }

  /** Stops polling and keeps the cursor, so that the next start catches up. */
  close(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.token = null;
    this.restart();
  }

  private restart(failures = 0): void {
    clearTimeout(this.retry);
    this.polling?.abort();
    if (!this.token || !focusManager.isFocused()) return;
    this.polling = new AbortController();
    void this.poll(this.token, this.polling.signal, failures);
  }

  private async poll(token: string, signal: AbortSignal, failures: number): Promise<void> {
    try {
      for (; !signal.aborted; failures = 0) {
        // The feed does not depend on this, so if it fails it is simply tried again in the next round.
        registerDevice(this.employeeId, token).catch(() => undefined);
        const delivery = await raiseNews(this.employeeId, { wait: failures > 0 ? 0 : WAIT_SECONDS, signal });
        this.handlers.forEach((handler) => handler(delivery));
      }
    } catch {
      if (!signal.aborted) this.retry = setTimeout(() => this.restart(failures + 1), retryDelayMs(failures));
    }
  }
}
