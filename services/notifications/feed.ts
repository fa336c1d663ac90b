import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { noticesFor, type FeedItem, type FeedPage } from '@/domain/notifications/notifications';
import { api } from '../api';
import { tray } from './tray';

const MOST_SEPARATE_NOTICES = 3;
const REPLY_MARGIN_SECONDS = 10;

const cursorKey = (employeeId: string): string => `feed-cursor:${employeeId}`;
const cursorLock = new Mutex();

interface Reading {
  /** Seconds for which the server may hold the call. */
  wait?: number;
  revision?: number;
  signal?: AbortSignal;
}

async function fetchPage(after: string | null, { wait = 0, revision, signal }: Reading): Promise<FeedPage> {
  const timeout = (wait + REPLY_MARGIN_SECONDS) * 1000;
  return api.notifications.feed({ after: after ?? undefined, wait, revision }, { timeout, signal });
}

/** False when another reader, such as the background task, has taken the same items first. */
function moveCursor(employeeId: string, from: string | null, to: string, signal?: AbortSignal): Promise<boolean> {
  return cursorLock.runExclusive(async () => {
    if (signal?.aborted || (await AsyncStorage.getItem(cursorKey(employeeId))) !== from) return false;
    if (to !== from) await AsyncStorage.setItem(cursorKey(employeeId), to);
    return true;
  });
}

/** Raises all that has come since the stored cursor. With none stored, it only notes where the feed ends. */
export async function raiseNews(
  employeeId: string,
  reading: Reading = {},
): Promise<{ items: FeedItem[]; revision: number }> {
  const after = await AsyncStorage.getItem(cursorKey(employeeId));
  let page = await fetchPage(after, reading);
  const items = page.items;
  while (page.more) {
    page = await fetchPage(page.cursor, { signal: reading.signal });
    items.push(...page.items);
  }
  const { cursor, revision } = page;
  if (!(await moveCursor(employeeId, after, cursor, reading.signal))) return { items: [], revision };
  // A tray that refuses must not keep the news from the toast and the lists.
  await Promise.allSettled(noticesFor(items, MOST_SEPARATE_NOTICES).map((notice) => tray.show(notice)));
  return { items, revision };
}

/** The next sign-in then raises no backlog. */
export function forgetCursor(employeeId: string): Promise<void> {
  return cursorLock.runExclusive(() => AsyncStorage.removeItem(cursorKey(employeeId)));
}
