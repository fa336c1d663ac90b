import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { BUILT_IN_SERVER_URL } from '@/constants/settings';
import { api, setServerUrl } from './api';
import { createStore } from './store';

const KEY = 'server-url';

/** The web build talks to the server that it came from. */
const FIXED_URL = Platform.OS === 'web' ? '' : BUILT_IN_SERVER_URL && parseServerUrl(BUILT_IN_SERVER_URL);

export const ASKS_FOR_SERVER = FIXED_URL === null;

/** Null until the person has given one. */
export const serverUrl = createStore<string | null>(null);

/** A build that is tied to one server takes every link as meant for it. */
export const isOwnServer = (origin: string): boolean => !ASKS_FOR_SERVER || origin === serverUrl.get();

/** Reads an address as people type or paste it. Null when it is none. */
function parseServerUrl(text: string): string | null {
  const match = /^(https?:\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d+)?)(?:\/(?:api|console)?\/?)?$/i.exec(text.trim());
  return match && `${match[1] ?? 'https://'}${match[2]}`.toLowerCase();
}

/** Points the API client at the server, and returns its address. */
export async function restoreServerUrl(): Promise<string | null> {
  const url = FIXED_URL ?? (await AsyncStorage.getItem(KEY));
  if (url !== null) setServerUrl(url);
  serverUrl.set(url);
  return url;
}

export async function saveServerUrl(url: string): Promise<void> {
  await AsyncStorage.setItem(KEY, url);
  await restoreServerUrl();
}

/** Saves an address once an attendance server has answered there. Rejects with a sentence to show. */
export async function connectToServer(typed: string): Promise<void> {
  const url = parseServerUrl(typed);
  if (!url) throw new Error('Enter an address such as attendance.example.com.');
  const reply = await api.system.health(undefined, { baseURL: `${url}/api` }).catch(() => null);
  if (!reply) {
    const advice =
      url.startsWith('http:') && !__DEV__
        ? 'The app needs an https:// address.'
        : 'Check the address and your connection.';
    throw new Error(`No attendance server answered at ${url}. ${advice}`);
  }
  await saveServerUrl(url);
}
