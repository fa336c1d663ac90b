// Who goes first on the main thread: taps, new connections, requests under way, and last long work such as an export.
import { setImmediate as nextTurn } from 'node:timers/promises';

/** So that a flood slows those behind it but cannot stop them. */
const MAX_WAIT_MS = { connections: 40, activity: 250 };

const counts = { connections: 0, activity: 0 };

/** After all that can run without waiting for the network. */
export const endOfTick = (): Promise<void> => new Promise((resolve) => process.nextTick(resolve));

export const noteActivity = (): void => void counts.activity++;

export function noteConnection(): void {
  counts.connections++;
  counts.activity++;
}

async function turnWithout(what: keyof typeof counts): Promise<void> {
  let [seen, deadline] = [-1, Infinity];
  while (seen !== counts[what] && performance.now() < deadline) {
    seen = counts[what];
    await nextTurn();
    deadline = Math.min(deadline, performance.now() + MAX_WAIT_MS[what]);
  }
}

let arrivalsIn: Promise<void> | undefined;

/** Node accepts one connection in a turn of its event loop, so busy turns would leave new arrivals in the queue. */
export const letArrivalsIn = (): Promise<void> =>
  (arrivalsIn ??= turnWithout('connections').then(() => (arrivalsIn = undefined)));

let lastInLine = Promise.resolve();

/** Call between two slices of long work. However many such jobs run, their slices go one at a time. */
export const giveWay = (): Promise<void> => (lastInLine = lastInLine.then(() => turnWithout('activity')));
