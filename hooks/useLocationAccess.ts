import { useEffect, useSyncExternalStore } from 'react';
import { onForeground } from '@/services/connection';
import { gps } from '@/services/gps';
import type { LocationAccess } from '@/services/gps.types';
import { checkLocationAccess, locationAccess } from '@/services/position';

/** Null while nothing is amiss, so that the usual answer redraws no screen. */
function hindrance(): LocationAccess | null {
  const access = locationAccess.get();
  return access === 'granted' || access === 'unasked' ? null : access;
}

/** Checked again on each return to the app, since the person may have come from the system's settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => {
    const check = (): void => void checkLocationAccess();
    check();
    const subscriptions = [onForeground(check), gps.onAccessChange?.(check)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, []);
  return useSyncExternalStore(locationAccess.subscribe, hindrance);
}
