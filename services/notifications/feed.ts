import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { noticesFor, type FeedPage } from '@/domain/notifications/notifications';
import { api } from '../api';
import type { Delivery } from './pushChannel';
import { tray } from './tray';

const MOST_SEPARATE_NOTICES = 3;
const REPLY_MARGIN_SECONDS = 10;

const cursorKey = (employeeId: string): string => `feed-cursor:${employeeId}`;
const cursorLock = new Mutex();

interface Reading {
  /** Seconds for which the server may hold the call. */
  wait?: number;
  signal?: AbortSignal;
}

function fetchPage(
  after: string | undefined,
  revision: string | undefined,
  { wait = 0, signal }: Reading,
): Promise<FeedPage> {
  const timeout = (wait + REPLY_MARGIN_SECONDS) * 1000;
  // Without a revision, an edit would not end the wait.
  return api.notifications.feed({ after, revision, wait: revision ? wait : 0 }, { timeout, signal });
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
export async function raiseNews(employeeId: string, reading: Reading = {}): Promise<Delivery> {
  const stored = await AsyncStorage.getItem(cursorKey(employeeId));
  const [after, revision] = stored?.split(' ') ?? [];
  let page = await fetchPage(after, revision, reading);
  const { items, retracted } = page;
  while (page.more) {
    page = await fetchPage(page.cursor, revision, { signal: reading.signal });
    items.push(...page.items);
    retracted.push(...page.retracted);
  }
  const { announcements } = page;
  const first = await moveCursor(employeeId, stored, `${page.cursor} ${page.revision}`, reading.signal);
  if (!first) return { items: [], retracted: [], announcements };
  // A tray that refuses must not keep the news from the toast and the lists.
  await Promise.allSettled(retracted.map((key) => tray.dismiss(key)));
  await Promise.allSettled(noticesFor(items, MOST_SEPARATE_NOTICES).map((notice) => tray.show(notice)));
  return { items, retracted, announcements };
}

/** The next sign-in then raises no backlog. */
export function forgetCursor(employeeId: string): Promise<void> {
  return cursorLock.runExclusive(() => AsyncStorage.removeItem(cursorKey(employeeId)));
}
