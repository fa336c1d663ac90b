import { useCallback, useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '@/domain/common/time';
import type { LocationAccess, Reading } from '@/services/gps.types';
import { askLocationAccess, blocksClocking, checkLocationAccess, searchPosition } from '@/services/position';
import { useLocationAccess } from './useLocationAccess';
import { useClockValue } from './useNow';

const STALE_AFTER_MS = MINUTE_MS;

interface Found {
  reading: Reading | null;
  /** How long the search has run. Null once it has ended. */
  searchSeconds: number | null;
  /** The phone's clock when the search ended. */
  foundAt: number;
}

const SEARCHING: Found = { reading: null, searchSeconds: 0, foundAt: 0 };

const isStale = ({ searchSeconds, foundAt }: Found): boolean =>
  searchSeconds === null && Math.abs(Date.now() - foundAt) > STALE_AFTER_MS;

export interface Position extends Omit<Found, 'foundAt'> {
  access: LocationAccess | null;
  stale: boolean;
  readAgain(): void;
  /** The position to submit, read again if it has gone stale. Null when the person left or withdrew permission. */
  current(): Promise<Pick<Found, 'reading'> | null>;
}

/** One reading for one clock action. It asks for permission if that was never done, and ends with its screen. */
export function usePosition(): Position {
  const access = useLocationAccess();
  const blocked = blocksClocking(access);
  const [found, setFound] = useState(SEARCHING);
  const running = useRef<AbortController>(null);

  const read = useCallback(async (): Promise<Found | null> => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    let allowed = await checkLocationAccess();
    if (allowed === 'unasked') allowed = await askLocationAccess();
    if (signal.aborted || blocksClocking(allowed)) return null;
    setFound(SEARCHING);
    const reading = await searchPosition(signal, ({ best, seconds }) =>
      setFound({ ...SEARCHING, reading: best, searchSeconds: seconds }),
    );
    if (signal.aborted) return null;
    const result = { reading, searchSeconds: null, foundAt: Date.now() };
    setFound(result);
    return result;
  }, []);

  useEffect(() => {
    if (blocked) return undefined;
    void read();
    return () => {
      running.current?.abort();
      setFound(SEARCHING);
    };
  }, [blocked, read]);

  return {
    access,
    reading: found.reading,
    searchSeconds: found.searchSeconds,
    stale: useClockValue(() => isStale(found)),
    readAgain: () => void read(),
    current: async () => (isStale(found) ? read() : found),
  };
}
