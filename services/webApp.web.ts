import { browserOf } from '@/domain/common/browser';
import { createStore } from './store';
import type { WebApp } from './webApp.types';

const TYPED_IN = 'textarea, input:not([type=checkbox], [type=radio], [type=file])';

export const webApp: WebApp = {
  browser: browserOf(navigator),
  needsHttps: !isSecureContext,
  installed: createStore(matchMedia('(display-mode: standalone)').matches),
  offerInstall: createStore<(() => void) | null>(null),
  updateReady: createStore(false),

  keepStorage: () => void navigator.storage?.persist?.().catch(() => undefined),

  holdsWork: () =>
    document.querySelector('[aria-modal]') !== null ||
    [...document.querySelectorAll<HTMLInputElement>(TYPED_IN)].some((field) => field.value !== ''),

  onLeave(listener) {
    const hear = (): void => void (document.hidden && listener());
    document.addEventListener('visibilitychange', hear);
    return () => document.removeEventListener('visibilitychange', hear);
  },

  restart: () => location.reload(),
};

addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  webApp.offerInstall.set(() => {
    // The browser allows one question for each event.
    webApp.offerInstall.set(null);
    void (event as Event & { prompt(): Promise<unknown> }).prompt();
  });
});
addEventListener('appinstalled', () => webApp.installed.set(true));

/** A new release's worker takes over at once. The page has all its scripts, so it runs on until it is restarted. */
function watchReleases(workers: ServiceWorkerContainer): void {
  let current = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (current) webApp.updateReady.set(true);
    current = workers.controller;
  });
  // A home-screen app can stay open for weeks, and a browser looks for a release only when a page loads.
  const look = (): void => {
    if (document.hidden) return;
    workers
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  };
  addEventListener('load', look);
  addEventListener('online', look);
  document.addEventListener('visibilitychange', look);
}

if (!__DEV__ && 'serviceWorker' in navigator) watchReleases(navigator.serviceWorker);
