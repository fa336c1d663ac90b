import { useState } from 'react';
import type { Fix } from '@/domain/clock/geo';

const FIX_TIMEOUT_MS = 15_000;
const DENIED = 'This browser does not share your position. Allow it for this site, or paste the coordinates.';
const NOT_FOUND = 'This browser could not find your position. Paste the coordinates instead.';

interface Reading {
  fix?: Fix;
  busy?: boolean;
  problem?: string;
}

/** The browser's position, read once on request. */
export function usePosition(): Reading & { read(onFix: (fix: Fix) => void): void } {
  const [reading, setReading] = useState<Reading>({});

  function read(onFix: (fix: Fix) => void): void {
    setReading({ busy: true });
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
        setReading({ fix });
        onFix(fix);
      },
      (error) => setReading({ problem: error.code === error.PERMISSION_DENIED ? DENIED : NOT_FOUND }),
      { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
    );
  }

  return { ...reading, read };
}
