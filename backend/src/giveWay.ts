import { setImmediate as nextTurn } from 'node:timers/promises';

/** So that a flood of connections slows long work but cannot stop it. */
const MAX_TURNS = 100;

let accepted = 0;

export const noteConnection = (): void => void accepted++;

/**
 * Lets other requests run between two slices of long work. Node accepts only one connection in a turn of its event
 * loop, so after a single turn new arrivals would still queue. This waits until a turn has found none.
 */
export async function giveWay(): Promise<void> {
  for (let turns = 0, seen = -1; seen !== accepted && turns < MAX_TURNS; turns++) {
    seen = accepted;
    await nextTurn();
  }
}
