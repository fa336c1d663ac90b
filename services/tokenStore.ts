import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
/** Background checks read the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
