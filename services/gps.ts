import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Gps } from './gps.types';
import { serverNow } from './serverClock';

/** A watch often starts with the last fix that the phone remembers, from another time and place. */
const MAX_FIX_AGE_MS = 15_000;
/** Android reports a refusal and an expired "Only this time" alike, so the app notes which it was. */
const REFUSED_KEY = 'location-refused';

/** Some phones stamp a fix with the satellites' time, which is right even when the phone's own clock is not. */
function isFresh({ timestamp }: Location.LocationObject): boolean {
  return [Date.now(), serverNow()].some((now) => Math.abs(now - timestamp) <= MAX_FIX_AGE_MS);
}

export const gps: Gps = {
  async checkAccess() {
    // iOS reports permission as denied while services are off, so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted, status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    if (granted) {
      AsyncStorage.removeItem(REFUSED_KEY).catch(() => undefined);
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
    }
    if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
    if (!canAskAgain) return 'denied';
    return (await AsyncStorage.getItem(REFUSED_KEY)) ? 'declined' : 'unasked';
  },

  async askAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) await AsyncStorage.setItem(REFUSED_KEY, 'true');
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

  // A watch says nothing when they are missing. Only a single reading fails, with their own words.
  lacksPlayServices: async () =>
    Platform.OS === 'android' &&
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest, mayShowUserSettingsDialog: false }).then(
      () => false,
      (error: Error) => error.message.includes('LocationServices.API is not available'),
    ),

  openSettings: (access) =>
    access === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
