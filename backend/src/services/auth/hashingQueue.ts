import { availableParallelism } from 'node:os';
import { TooOften } from '../../errors';

/** bcrypt runs on Node's four worker threads, which pages and uploads need too. */
const AT_ONCE = availableParallelism() > 3 ? 3 : 2;
/** A few seconds of work. */
const MAX_WAITING = 100;
const RETRY_AFTER_MS = 3000;

export interface Claim {
  address: string;
  /** Recent attempts at the same account, this one included. */
  tries: number;
  /** From a device that this account has been signed in on. */
  trusted: boolean;
}

const waiting: { address?: string; rank: number; start(): void; refuse(error: Error): void }[] = [];
let running = 0;

function turn(claim: Claim | undefined): Promise<void> {
  const crowd = waiting.filter(({ address }) => address === claim?.address).length;
  const rank = claim ? (claim.trusted ? 1 : crowd + 1) * claim.tries : 0;
  return new Promise((start, refuse) => {
    waiting.splice(waiting.findLastIndex((other) => other.rank <= rank) + 1, 0, { ...claim, rank, start, refuse });
    if (waiting.length <= MAX_WAITING) return;
    waiting.pop()?.refuse(new TooOften('Many people are signing in. Try again in a moment.', RETRY_AFTER_MS));
  });
}

/**
 * Runs password work a few jobs at a time. Repeated guesses and new devices at a crowded address wait longest, and are the first to
 * be refused when the queue is full. A job with no claim goes first.
 */
export async function inTurn<Result>(job: () => Promise<Result>, claim?: Claim): Promise<Result> {
  if (running < AT_ONCE) running++;
  else await turn(claim);
  try {
    return await job();
  } finally {
    const next = waiting.shift();
    if (next) next.start();
    else running--;
  }
}
