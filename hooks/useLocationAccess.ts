import { useEffect, useSyncExternalStore } from 'react';
import { onForeground } from '@/services/connection';
import type { LocationAccess } from '@/services/gps.types';
import { checkLocationAccess, locationAccess } from '@/services/position';

/** Checked again on each return to the app, since the person may have come from the system's settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => {
    void checkLocationAccess();
    return onForeground(() => void checkLocationAccess());
  }, []);
  return useSyncExternalStore(locationAccess.subscribe, locationAccess.get);
}
