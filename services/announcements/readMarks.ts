import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { ReadMark } from '@/domain/announcements/copy';
import { api, describeFailure, http } from '../api';

const keyOf = (employeeId: string): string => `read-marks:${employeeId}`;
const storageLock = new Mutex();
const sendingLock = new Mutex();

async function load(employeeId: string): Promise<ReadMark[]> {
  return JSON.parse((await AsyncStorage.getItem(keyOf(employeeId))) ?? '[]') as ReadMark[];
}

function change(employeeId: string, edit: (marks: ReadMark[]) => ReadMark[]): Promise<void> {
  return storageLock.runExclusive(async () =>
    AsyncStorage.setItem(keyOf(employeeId), JSON.stringify(edit(await load(employeeId)))),
  );
}

/** The marks that the server has yet to hear of, oldest first. */
export function unsentMarks(employeeId: string): Promise<ReadMark[]> {
  return storageLock.runExclusive(() => load(employeeId));
}

export function saveMark(employeeId: string, mark: ReadMark): Promise<void> {
  return change(employeeId, (marks) => [...marks, mark]);
}

async function send(mark: ReadMark, authorization: string): Promise<void> {
  const config = { headers: { Authorization: authorization } };
  try {
    if ('upTo' in mark) await api.announcements.markAllRead(mark, config);
    else if (mark.confirmed) await api.announcements.confirm(mark, config);
    else await api.announcements.markRead(mark, config);
  } catch (error) {
    // It was withdrawn meanwhile, or asks for this no more. Sending it again would only hold up the rest.
    if (![404, 409, 422].includes(describeFailure(error).status ?? 0)) throw error;
  }
}

/** Resolves once the server has every mark, so that a list fetched afterwards agrees with the phone. */
export function sendMarks(employeeId: string): Promise<void> {
  // Someone else may sign in before the last one is sent.
  const authorization = String(http.defaults.headers.common.Authorization);
  return sendingLock.runExclusive(async () => {
    for (const mark of await unsentMarks(employeeId)) {
      await send(mark, authorization);
      await change(employeeId, (marks) => marks.filter((other) => JSON.stringify(other) !== JSON.stringify(mark)));
    }
  });
}
