import { setTimeout as sleep } from 'node:timers/promises';

/** How long a test waits for any one thing. Only a failure takes this long. */
export const PATIENCE_MS = 60_000;

/** Tries until the attempt no longer throws. A screen may show a change before the server has it. */
export async function eventually<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (const deadline = performance.now() + PATIENCE_MS; ; await sleep(100)) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
  }
}
