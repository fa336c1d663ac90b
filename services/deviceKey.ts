import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'sign-in-device';

/** This installation's secret for signing in, by which others' wrong guesses do not lock it out. */
export async function deviceKey(): Promise<string> {
  const kept = await AsyncStorage.getItem(KEY);
  if (kept) return kept;
  const key = randomUUID();
  await AsyncStorage.setItem(KEY, key);
  return key;
}
