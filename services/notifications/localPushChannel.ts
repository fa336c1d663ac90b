import { focusManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { api } from '../api';
import { onReconnect } from '../connection';
import { forgetCursor, raiseNews } from './feed';
import type { Delivery, PushChannel } from './pushChannel';

/** Short enough for the mobile networks that drop a silent connection after half a minute. */
const WAIT_SECONDS = 25;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;

/** Long-polls the backend's feed while the app is in front. The background task reads the same feed while it is not. */
export class LocalPushChannel implements PushChannel {
  private readonly handlers = new Set<(delivery: Delivery) => void>();
  private token: string | null = null;
  private knownToServer = false;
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
    if (token && Platform.OS !== 'web') await api.notifications.removeDevice({ token });
  }

  /** Stops polling and keeps the cursor, so that the next start catches up. */
  close(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.token = null;
    this.restart();
  }

  private restart(retryMs = FIRST_RETRY_MS): void {
    clearTimeout(this.retry);
    this.polling?.abort();
    if (!this.token || !focusManager.isFocused()) return;
    this.polling = new AbortController();
    void this.poll(this.token, this.polling.signal, retryMs);
  }

  private async poll(token: string, signal: AbortSignal, retryMs: number): Promise<void> {
    let revision: number | undefined;
    try {
      while (!signal.aborted) {
        const news = await raiseNews(this.employeeId, {
          wait: revision === undefined ? 0 : WAIT_SECONDS,
          revision,
          signal,
        });
        const delivery = { items: news.items, announcementsChanged: news.revision !== revision };
        this.handlers.forEach((handler) => handler(delivery));
        revision = news.revision;
        this.introduce(token);
      }
    } catch {
      if (signal.aborted) return;
      const delay = revision === undefined ? retryMs : FIRST_RETRY_MS;
      // Chance spreads out the phones that lost a server together.
      this.retry = setTimeout(
        () => this.restart(Math.min(2 * delay, LAST_RETRY_MS)),
        delay * (0.5 + Math.random() / 2),
      );
    }
  }

  /** The feed does not depend on this call, so one that fails is simply made again after the next answer. */
  private introduce(token: string): void {
    if (this.knownToServer || !this.token || Platform.OS === 'web') return;
    this.knownToServer = true;
    api.notifications
      .addDevice({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' })
      .catch(() => (this.knownToServer = false));
  }
}
