import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, type Instant } from '@/domain/common/time';
import { createStore } from './store';

const KEY = 'clock-offset';
/** A smaller difference may be only the network's delay. */
const TOLERANCE_MS = 5000;
const MAX_OFFSET_MS = 100 * 365 * DAY_MS;

/** How far the server's clock is ahead of the phone's. */
export const clockOffset = createStore(0);

/** The time to show and to judge by, which is right even when the phone's clock is wrong. */
export function serverNow(): number {
  return Date.now() + clockOffset.get();
}

export async function restoreClockOffset(): Promise<void> {
  const stored = Number(await AsyncStorage.getItem(KEY));
  clockOffset.set(Math.abs(stored) < MAX_OFFSET_MS ? stored : 0);
}

/** The server read `now` at some moment between `askedAt` on the phone's clock and this call. */
export function learnServerTime(now: Instant, askedAt: number): void {
  const [least, most] = [Date.parse(now) - Date.now(), Date.parse(now) - askedAt];
  const fits = (offset: number): boolean => offset >= least - TOLERANCE_MS && offset <= most + TOLERANCE_MS;
  if (fits(clockOffset.get())) return;
  clockOffset.set(fits(0) ? 0 : Math.round((least + most) / 2));
  AsyncStorage.setItem(KEY, String(clockOffset.get())).catch(() => undefined);
}
