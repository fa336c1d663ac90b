import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../store';
import { tray } from './tray';
import type { TrayPermission } from './trayTypes';

const ASKED_KEY = 'notifications-asked';

/** Null until the system has been consulted. */
export const trayPermission = createStore<TrayPermission | null>(null);

export async function askForNotifications(): Promise<void> {
  trayPermission.set(await tray.askPermission());
}

/** Reads the permission, and asks for it the first time only: Android would allow asking a refusing person again. */
export async function checkNotifications(): Promise<void> {
  trayPermission.set(await tray.permission());
  if (trayPermission.get() !== 'askable' || (await AsyncStorage.getItem(ASKED_KEY))) return;
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  await askForNotifications();
}
