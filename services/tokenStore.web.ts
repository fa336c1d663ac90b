import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

/** Browsers have no keychain. */
export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  remove: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
