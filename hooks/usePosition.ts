import { useCallback, useEffect, useRef, useState } from 'react';
import { checkLocation } from '@/domain/clock/geo';
import { MINUTE_MS } from '@/domain/common/time';
import type { WorkLocation } from '@/domain/company/company';
import type { LocationAccess } from '@/services/gps.types';
import { askLocationAccess, blocksClocking, checkLocationAccess } from '@/services/position';
import { searchPosition, type Search } from '@/services/positionSearch';
import { useLocationAccess } from './useLocationAccess';
import { useClockValue } from './useNow';

const STALE_AFTER_MS = MINUTE_MS;

interface Found extends Search {
  /** By the phone's clock. */
  foundAt: number;
}

const SEARCHING: Found = { reading: null, searchSeconds: 0, foundAt: 0 };

const isStale = ({ searchSeconds, foundAt }: Found): boolean =>
  searchSeconds === null && Math.abs(Date.now() - foundAt) > STALE_AFTER_MS;

export interface Position extends Search {
  access: LocationAccess | null;
  stale: boolean;
  readAgain(): void;
  /** The position to submit, read again if it has gone stale. Null when the person left or withdrew permission. */
  current(): Promise<Pick<Search, 'reading'> | null>;
}

/** One reading for one clock action. It asks for permission if that was never done, and ends with its screen. */
export function usePosition(sites: WorkLocation[]): Position {
  const access = useLocationAccess();
  const blocked = blocksClocking(access);
  const [found, setFound] = useState(SEARCHING);
  const running = useRef<AbortController>(null);
  // A change of sites is no reason to read again.
  const latestSites = useRef(sites);
  useEffect(() => {
    latestSites.current = sites;
  }, [sites]);

  const read = useCallback<Position['current']>(async () => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    let allowed = await checkLocationAccess();
    if (allowed === 'unasked') allowed = await askLocationAccess();
    if (signal.aborted || blocksClocking(allowed)) return null;
    setFound(SEARCHING);
    const reading = await searchPosition({
      signal,
      isAtWork({ fix }) {
        const { withinRadius, containing } = checkLocation(fix, latestSites.current);
        return withinRadius || containing !== null;
      },
      onChange: (search) => setFound({ ...search, foundAt: Date.now() }),
    });
    return signal.aborted ? null : { reading };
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
