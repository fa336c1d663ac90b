const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;

/** Chance spreads out the phones that lost a server together. */
export function retryDelayMs(earlierFailures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LAST_RETRY_MS) * (0.5 + Math.random() / 2);
}
