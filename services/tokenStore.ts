import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './tokenStore.types';

/** Background checks read the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore = (key: string): SecretStore => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(key, OPTIONS),
});

export const tokenStore = secretStore('session-token');
