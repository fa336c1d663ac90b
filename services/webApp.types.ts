import type { Browser } from '@/domain/common/browser';
import type { Store } from './store';

/** The app as a web page, which can be kept on the home screen. */
export interface WebApp {
  browser: Browser;
  /** Over plain HTTP a browser gives no position, no offline start and no random ids. */
  needsHttps: boolean;
  /** It was started from the home screen, or has just been added there. */
  installed: Store<boolean>;
  /** Shows the browser's own question about adding the app, where it has one. */
  offerInstall: Store<(() => void) | null>;
  /** A newer release is stored, and the next start will run it. */
  updateReady: Store<boolean>;
  /** Asks the browser not to clear what the app has stored, which may hold taps. */
  keepStorage(): void;
  /** Whether a restart would lose something that the person has begun, on any screen. */
  holdsWork(): boolean;
  /** Hears the person leave for another app or tab. Returns a function that stops listening. */
  onLeave(listener: () => void): () => void;
  restart(): void;
}
