import { letArrivalsIn, noteActivity } from '../giveWay';

/** About ten milliseconds of the dearest work that is batched. */
const MAX_BATCH = 128;

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Turns a function of many inputs into a function of one. Calls that arrive together share its queries, and those that
 * arrive while `lanes` batches are running gather for the next. A call that arrives alone waits for nothing.
 */
export function batched<Input, Output>(
  runAll: (inputs: Input[]) => Promise<Output[]>,
  lanes: number,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let running = 0;

  async function drain(): Promise<void> {
    running++;
    for (await letArrivalsIn(); waiting.length > 0; await letArrivalsIn()) {
      noteActivity();
      const batch = waiting.splice(0, MAX_BATCH);
      await runAll(batch.map(({ input }) => input)).then(
        (outputs) => batch.forEach(({ resolve }, i) => resolve(outputs[i] as Output)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    running--;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ input, resolve, reject }) === 1 && running < lanes) void drain();
    });
}
