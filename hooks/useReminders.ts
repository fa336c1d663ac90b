import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useMe } from '@/contexts/MeContext';
import { trayPermission } from '@/services/notifications/permission';
import { areRemindersOn, clearReminders, setReminders, switchReminders } from '@/services/notifications/reminders';
import type { TrayPermission } from '@/services/notifications/trayTypes';
import { clockOffset } from '@/services/serverClock';
import { onSignOut } from '@/services/session';
import { useTodayAttendance } from './useAttendance';

const SETTING_KEY = ['reminders-on'];

interface ReminderSetting {
  /** Undefined until it has been read from the phone. */
  on: boolean | undefined;
  permission: TrayPermission | null;
  set(on: boolean): Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const client = useQueryClient();
  const { id } = useMe().employee;
  const { data: on } = useQuery({ queryKey: SETTING_KEY, queryFn: () => areRemindersOn(id), meta: { persist: false } });
  return {
    on,
    permission: useSyncExternalStore(trayPermission.subscribe, trayPermission.get),
    async set(next) {
      await switchReminders(id, next);
      client.setQueryData(SETTING_KEY, next);
    },
  };
}

/** Keeps the phone's scheduled reminders in step with the calendar, time off and clock events, sent or not. */
export function useReminders(): void {
  const calendar = useMe();
  const { days, query } = useTodayAttendance();
  const timeOff = query.data?.timeOff;
  const { on, permission } = useReminderSetting();
  const offset = useSyncExternalStore(clockOffset.subscribe, clockOffset.get);

  const signedOut = useRef(false);
  useEffect(
    () =>
      onSignOut(() => {
        signedOut.current = true;
        return clearReminders();
      }),
    [],
  );

  useEffect(() => {
    if (signedOut.current) return;
    if (on === false) clearReminders().catch(() => undefined);
    else if (on && timeOff && permission === 'granted')
      setReminders({ calendar, days, timeOff }).catch(() => undefined);
  }, [on, timeOff, calendar, days, permission, offset]);
}
