import type { KeyObject } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { openStore } from './database/open';
import type { Store } from './database/store';
import { loadReceiptKey } from './services/clock/receipts';
import type { TapThread } from './services/clock/tapThread';
import { identifyStore } from './services/operations/storeState';
import type { Settings } from './settings';

/** What a service needs from the running process. */
export interface Context {
  settings: Settings;
  store: Store;
  /** Differs after each restore, by which phones know to send their taps again. */
  storeId: string;
  receiptKey: KeyObject;
  /** The server's clock in epoch milliseconds. */
  now(): number;
  /** Fires when the server starts to shut down: held requests answer and timers stop. */
  stopping: AbortSignal;
}

/** A process that serves also stores taps. */
export interface ServerContext extends Context {
  taps: TapThread;
}

/** Opens and migrates the database. */
export async function openContext(
  settings: Settings,
  now: () => number = Date.now,
  stopping: AbortSignal = new AbortController().signal,
): Promise<Context> {
  mkdirSync(settings.uploadsDir, { recursive: true, mode: 0o700 });
  const store = await openStore(settings.database);
  return {
    settings,
    store,
    storeId: await identifyStore(store),
    receiptKey: await loadReceiptKey(store),
    now,
    stopping,
  };
}
