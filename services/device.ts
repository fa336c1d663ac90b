import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { browserOf } from '@/domain/common/browser';
import { exclusively } from './tabs';

const KEY = 'device-id';
const UUID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

/** A random name for this installation, the same whoever signs in. It says nothing about the hardware. */
export function deviceId(): Promise<string> {
  return exclusively(async () => {
    const stored = await AsyncStorage.getItem(KEY);
    if (stored && UUID.test(stored)) return stored;
    const id = randomUUID();
    await AsyncStorage.setItem(KEY, id).catch(() => undefined);
    return id;
  });
}

/** "Android app", or "Safari on iPhone" */
export function deviceKind(): string {
  if (Platform.OS !== 'web') return Platform.OS === 'ios' ? 'iOS app' : 'Android app';
  const { name, system } = browserOf(navigator);
  return `${name} on ${system === 'computer' ? 'a computer' : system}`;
}
