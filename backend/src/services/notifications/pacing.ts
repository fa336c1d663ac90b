/** Each answer brings that phone's next call, so a crowd is answered a few at a time, with room for taps in between. */
export const BETWEEN_BATCHES_MS = 15;

/** An edit notifies nobody, and each phone that learns of one makes a call more. */
const SPREAD_OVER_MS = { news: 3000, edit: 8000 };
/** Fewer than this are answered at the same rate, and so sooner. */
const SMALL_CROWD = 3000;
const FIRST_BATCH = 30;
const LARGEST_BATCH = 80;

/** How many to answer now. It follows the time that has passed, so a busy server still gets through them all in time. */
export function batchSize(
  waiting: number,
  sinceLastBatchMs: number | null,
  cause: keyof typeof SPREAD_OVER_MS,
): number {
  if (sinceLastBatchMs === null) return FIRST_BATCH;
  const share = sinceLastBatchMs / SPREAD_OVER_MS[cause];
  return Math.min(Math.ceil(Math.max(waiting, SMALL_CROWD) * share), LARGEST_BATCH);
}
