import { isPoorAccuracy } from '@/domain/clock/geo';
import { gps } from './gps';
import type { LocationAccess, Reading } from './gps.types';
import { createStore } from './store';

export const SEARCH_SECONDS = 10;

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

export interface Search {
  best: Reading | null;
  seconds: number;
}

const errorOf = ({ fix }: Reading): number => (fix.accuracyM > 0 ? fix.accuracyM : Infinity);

/** Ends at the first good fix. Otherwise it gives the best of ten seconds, or null if there was none. */
export function searchPosition(signal: AbortSignal, onProgress: (search: Search) => void): Promise<Reading | null> {
  return new Promise((resolve) => {
    let search: Search = { best: null, seconds: 0 };
    let finished = false;
    const advance = (change: Partial<Search>): void => {
      if (finished) return;
      search = { ...search, ...change };
      const isGood = search.best !== null && !isPoorAccuracy(search.best.fix.accuracyM);
      if (isGood || search.seconds >= SEARCH_SECONDS) finish();
      else onProgress(search);
    };
    const timer = setInterval(() => advance({ seconds: search.seconds + 1 }), 1000);
    const stopWatching = gps.watch((best) => {
      if (!search.best || errorOf(best) <= errorOf(search.best)) advance({ best });
    });
    function finish(): void {
      finished = true;
      clearInterval(timer);
      stopWatching();
      signal.removeEventListener('abort', finish);
      resolve(search.best);
    }
    signal.addEventListener('abort', finish);
  });
}
