import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from './tokenStore.types';

/** Browsers have no keychain. */
export const secretStore = (key: string): SecretStore => ({
  read: () => AsyncStorage.getItem(key),
  write: (secret) => AsyncStorage.setItem(key, secret),
  remove: () => AsyncStorage.removeItem(key),
});

export const tokenStore = secretStore('session-token');
