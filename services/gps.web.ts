import { isOnIos } from '@/domain/common/browser';
import type { Gps } from './gps.types';
import { createStore } from './store';
import { webApp } from './webApp.web';

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

/** Safari goes on saying "prompt" after it has been answered, and a site can be "granted" on a phone that refuses. */
const lastAnswer = createStore<'granted' | 'denied' | null>(null);
let lastState: PermissionState | undefined;

// expo-location's web watch files its fixes under the browser's id in place of its own, and loses them when those differ.
export const gps: Gps = {
  async checkAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    // The site's setting was changed, so the last answer no longer holds.
    const changed = lastState !== undefined && lastState !== 'prompt' && lastState !== state;
    lastState = state;
    if (changed) lastAnswer.set(null);
    if (state === 'denied') return state;
    return lastAnswer.get() ?? (state === 'prompt' ? 'unasked' : state);
  },

  onAccessChange: lastAnswer.subscribe,

  async askAccess() {
    const refusedBefore = lastAnswer.get() === 'denied';
    const answer = await new Promise<'granted' | 'denied'>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The time spent on the browser's question does not count towards this.
        { ...OPTIONS, timeout: 1 },
      ),
    );
    lastAnswer.set(answer);
    // WebKit repeats a refusal for as long as the page lives, whatever the settings say by then.
    const isWebKit = isOnIos(webApp.browser) || webApp.browser.name === 'Safari';
    if (isWebKit && refusedBefore && answer === 'denied' && !webApp.holdsWork()) webApp.restart();
  },

  watch(onReading) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onReading({ fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }, mocked: false }),
      (error) => error.code === error.PERMISSION_DENIED && lastAnswer.set('denied'),
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  lacksPlayServices: async () => false,
  openSettings: null,
};
