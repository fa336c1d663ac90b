import { gps } from './gps';
import type { LocationAccess } from './gps.types';
import { createStore } from './store';

/** Null until it has been checked. */
export const locationAccess = createStore<LocationAccess | null>(null);

export function blocksClocking(access: LocationAccess | null): boolean {
  return access === 'declined' || access === 'denied' || access === 'servicesOff';
}

/** Reads no position. When the phone can't say, the clock button stays usable and its tap asks. */
export async function checkLocationAccess(): Promise<LocationAccess> {
  const access = await gps.checkAccess().catch((): LocationAccess => 'unasked');
  locationAccess.set(access);
  return access;
}

export async function askLocationAccess(): Promise<LocationAccess> {
  await gps.askAccess().catch(() => undefined);
  return checkLocationAccess();
}
