import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { BUILT_IN_SERVER_URL } from '@/constants/settings';
import { setServerUrl } from './api';

const KEY = 'server-url';

/** The web build talks to the server that it came from. */
const FIXED_URL = Platform.OS === 'web' ? '' : BUILT_IN_SERVER_URL && parseServerUrl(BUILT_IN_SERVER_URL);

export const ASKS_FOR_SERVER = FIXED_URL === null;

/** Reads an address as people type or paste it. Null when it is none. */
export function parseServerUrl(text: string): string | null {
  const match = /^(https?:\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d+)?)(?:\/(?:api|console)?\/?)?$/i.exec(text.trim());
  return match && `${match[1] ?? 'https://'}${match[2]}`.toLowerCase();
}

/** Points the API client at the server, and returns its address. Null until the person has given one. */
export async function restoreServerUrl(): Promise<string | null> {
  const url = FIXED_URL ?? (await AsyncStorage.getItem(KEY));
  if (url !== null) setServerUrl(url);
  return url;
}

export async function saveServerUrl(url: string): Promise<void> {
  await AsyncStorage.setItem(KEY, url);
  setServerUrl(url);
}
