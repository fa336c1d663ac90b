import { isPoorAccuracy } from '@/domain/clock/geo';
import { gps } from './gps';
import type { Reading } from './gps.types';

export const SEARCH_SECONDS = 10;

export interface Search {
  reading: Reading | null;
  /** How long the search has run. Null once its reading can be submitted. */
  searchSeconds: number | null;
}

interface Searcher {
  signal: AbortSignal;
  isAtWork(reading: Reading): boolean;
  onChange(search: Search): void;
}

const errorOf = ({ fix }: Reading): number => (fix.accuracyM > 0 ? fix.accuracyM : Infinity);

/**
 * Resolves at the first good fix, or else with the best of ten seconds, or null. A phone's first fix is often its
 * roughest, so one that puts the person away from work is followed by better ones for the rest of that time.
 */
export function searchPosition({ signal, isAtWork, onChange }: Searcher): Promise<Reading | null> {
  return new Promise((resolve) => {
    let best: Reading | null = null;
    let [seconds, finished] = [0, false];
    const report = (): void => {
      const isGood = best !== null && !isPoorAccuracy(best.fix.accuracyM);
      const isOver = seconds >= SEARCH_SECONDS;
      onChange({ reading: best, searchSeconds: isGood || isOver ? null : seconds });
      if (isGood) resolve(best);
      if (isOver || (best && isGood && isAtWork(best))) finish();
    };
    const timer = setInterval(() => {
      seconds += 1;
      if (!best || isPoorAccuracy(best.fix.accuracyM)) report();
      else if (seconds >= SEARCH_SECONDS) finish();
    }, 1000);
    const stopWatching = gps.watch((reading) => {
      if (finished || (best && errorOf(reading) > errorOf(best))) return;
      best = reading;
      report();
    });
    function finish(): void {
      finished = true;
      clearInterval(timer);
      stopWatching();
      signal.removeEventListener('abort', finish);
      resolve(best);
    }
    signal.addEventListener('abort', finish);
  });
}
