import AsyncStorage from '@react-native-async-storage/async-storage';
import { planReminders, REMINDER_DAYS, type ReminderFacts, type TimeOff } from '@/domain/notifications/reminders';
import { monthOf, shiftDate, type IsoDate } from '@/domain/common/time';
import { api } from '../api';
import { clockOffset, serverNow } from '../serverClock';
import { tray } from './tray';

const offKey = (employeeId: string): string => `reminders-off:${employeeId}`;

export async function areRemindersOn(employeeId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(offKey(employeeId))) === null;
}

export function switchReminders(employeeId: string, on: boolean): Promise<void> {
  return on ? AsyncStorage.removeItem(offKey(employeeId)) : AsyncStorage.setItem(offKey(employeeId), 'true');
}

/** Approved time off on the days that reminders are set for. */
export async function fetchTimeOff(today: IsoDate): Promise<TimeOff> {
  const months = new Set([shiftDate(today, -1), shiftDate(today, REMINDER_DAYS)].map(monthOf));
  const replies = await Promise.all([...months].map((month) => api.clock.month({ month })));
  const days = replies.flatMap((reply) => reply.days).filter((day) => day.absences.length > 0);
  return Object.fromEntries(days.map((day) => [day.date, day.absences]));
}

/** Hands the system the reminders to come, so that they fire with the app closed. */
export function setReminders(facts: ReminderFacts): Promise<void> {
  return tray.schedule(
    planReminders(facts, serverNow()).map(({ kind, at, title, body }) => {
      const byPhoneClock = at - clockOffset.get();
      return { key: `remind-${kind}:${byPhoneClock}`, at: byPhoneClock, title, body, route: '/' };
    }),
  );
}

export function clearReminders(): Promise<void> {
  return tray.schedule([]);
}
