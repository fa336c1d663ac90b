import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { api } from '../api';

const KEY = 'device-token';
const REGISTERED_KEY = 'device-registered';
const registering = new Mutex();

/** Names this installation to the server. It is the app's own, so no push vendor learns of the phone. */
export async function deviceToken(): Promise<string> {
  // A browser is never registered, and has no randomUUID over plain HTTP.
  if (Platform.OS === 'web') return 'browser';
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  if (stored) return stored;
  const token = randomUUID();
  await AsyncStorage.setItem(KEY, token).catch(() => undefined);
  return token;
}

/** Calls the server only if it has yet to hear that this token is this person's. */
export function registerDevice(employeeId: string, token: string): Promise<void> {
  return registering.runExclusive(async () => {
    const pair = `${employeeId} ${token}`;
    if (Platform.OS === 'web' || (await AsyncStorage.getItem(REGISTERED_KEY)) === pair) return;
    await api.notifications.addDevice({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    await AsyncStorage.setItem(REGISTERED_KEY, pair);
  });
}

export function unregisterDevice(token: string): Promise<void> {
  return registering.runExclusive(async () => {
    if (Platform.OS === 'web') return;
    await AsyncStorage.removeItem(REGISTERED_KEY);
    await api.notifications.removeDevice({ token });
  });
}
