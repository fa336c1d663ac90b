import { useEffect, useSyncExternalStore } from 'react';
import { onForeground } from '@/services/connection';
import { gps } from '@/services/gps';
import type { LocationAccess } from '@/services/gps.types';
import { checkLocationAccess, locationAccess } from '@/services/position';

/** Checked again on each return to the app, since the person may have come from the system's settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => {
    const check = (): void => void checkLocationAccess();
    check();
    const subscriptions = [onForeground(check), gps.onAccessChange?.(check)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, []);
  return useSyncExternalStore(locationAccess.subscribe, locationAccess.get);
}
