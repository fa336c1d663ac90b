import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Gps } from './gps.types';
import { serverNow } from './serverClock';

/** A watch often starts with the last fix that the phone remembers, from another time and place. */
const MAX_FIX_AGE_MS = 15_000;

/** Some phones stamp a fix with the satellites' time, which is right even when the phone's own clock is not. */
function isFresh({ timestamp }: Location.LocationObject): boolean {
  return [Date.now(), serverNow()].some((now) => Math.abs(now - timestamp) <= MAX_FIX_AGE_MS);
}

export const gps: Gps = {
  async checkAccess() {
    // iOS reports permission as denied while services are off, so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted, status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    if (granted) return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
    if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
    return canAskAgain ? 'declined' : 'denied';
  },

  async askAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  watch(onReading) {
    const options = {
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 500,
      mayShowUserSettingsDialog: false,
    };
    const watching = Location.watchPositionAsync(options, (location) => {
      if (!isFresh(location)) return;
      const { latitude: lat, longitude: lng, accuracy } = location.coords;
      onReading({ fix: { lat, lng, accuracyM: Math.max(accuracy ?? 0, 0) }, mocked: location.mocked === true });
      // A watch that can't start brings no fix, which its caller's deadline handles.
    }).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  openSettings: (access) =>
    access === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
