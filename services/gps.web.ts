import { isOnIos } from '@/domain/common/browser';
import type { Gps } from './gps.types';
import { webApp } from './webApp.web';

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

/** Safari goes on saying "prompt" after it has been answered. */
let lastAnswer: 'granted' | 'denied' | null = null;

// expo-location's web watch files its fixes under the browser's id in place of its own, and loses them when those differ.
export const gps: Gps = {
  async checkAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? (lastAnswer ?? 'unasked') : state;
  },

  async askAccess() {
    const refusedBefore = lastAnswer === 'denied';
    lastAnswer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The time spent on the browser's question does not count towards this.
        { ...OPTIONS, timeout: 1 },
      ),
    );
    // WebKit repeats a refusal for as long as the page lives, whatever the settings say by then.
    const isWebKit = isOnIos(webApp.browser) || webApp.browser.name === 'Safari';
    if (isWebKit && refusedBefore && lastAnswer === 'denied' && !webApp.holdsWork()) webApp.restart();
  },

  watch(onReading) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onReading({ fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }, mocked: false }),
      undefined,
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  lacksPlayServices: async () => false,
  openSettings: null,
};
