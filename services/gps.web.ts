import type { Gps } from './gps.types';

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

/** Safari goes on saying "prompt" after it has been answered. */
let lastAnswer: 'granted' | 'denied' | null = null;

// expo-location's web watch files its fixes under the browser's id in place of its own, and loses them when those differ.
export const gps: Gps = {
  async checkAccess() {
    if (!('geolocation' in navigator) || !window.isSecureContext) return 'servicesOff';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? (lastAnswer ?? 'unasked') : state;
  },

  async askAccess() {
    lastAnswer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The time spent on the browser's question does not count towards this.
        { ...OPTIONS, timeout: 1 },
      ),
    );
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

  openSettings: null,
};
