import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const KEY = 'device-token';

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
