import AsyncStorage from '@react-native-async-storage/async-storage';
import { planReminders, type ReminderFacts } from '@/domain/notifications/reminders';
import { HOUR_MS } from '@/domain/common/time';
import { clockOffset, serverNow } from '../serverClock';
import { tray } from './tray';

/** Android may hold an alarm back for an hour, or longer on a dozing phone. */
const STILL_DUE_MS = 3 * HOUR_MS;

const offKey = (employeeId: string): string => `reminders-off:${employeeId}`;

export async function areRemindersOn(employeeId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(offKey(employeeId))) === null;
}

export function switchReminders(employeeId: string, on: boolean): Promise<void> {
  return on ? AsyncStorage.removeItem(offKey(employeeId)) : AsyncStorage.setItem(offKey(employeeId), 'true');
}

/** Hands the system the reminders to come, so that they fire with the app closed. */
export function setReminders(facts: ReminderFacts): Promise<void> {
  return tray.schedule(
    planReminders(facts, serverNow() - STILL_DUE_MS).map(({ kind, at, title, body }) => ({
      key: `remind-${kind}:${at}`,
      at: at - clockOffset.get(),
      title,
      body,
      route: '/',
    })),
  );
}

export function clearReminders(): Promise<void> {
  return tray.schedule([]);
}
