import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueuedTap } from '@/domain/clock/queuedTaps';
import { describeTap } from '@/domain/history/tapWording';
import type { Me } from '@/domain/people/people';
import { createStore } from './store';

const KEY = 'unsent-taps';

/** For someone whose session the server ended: they may never be able to sign in and see their taps again. */
export const unsentNotice = createStore<string | null>(null);

export async function restoreUnsentNotice(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  unsentNotice.set(stored);
}

export async function noteUnsent(taps: QueuedTap[], me: Me): Promise<void> {
  const lines = taps.filter(({ state }) => state !== 'synced').map((entry) => describeTap(entry, me));
  if (lines.length === 0) return;
  const notice = [me.employee.fullName, ...lines].join('\n').trim();
  await AsyncStorage.setItem(KEY, notice).catch(() => undefined);
  unsentNotice.set(notice);
}

export function clearUnsentNotice(): void {
  unsentNotice.set(null);
  AsyncStorage.removeItem(KEY).catch(() => undefined);
}
