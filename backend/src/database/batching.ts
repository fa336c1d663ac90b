import { letArrivalsIn, noteActivity } from '../giveWay';

export interface Pace {
  /** Batches that may run at once. Calls that arrive meanwhile gather for the next. */
  lanes?: number;
  size?: number;
  /** What a batch waits for, so that others can join it. */
  gather?(): Promise<unknown>;
}

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/** Turns a function of many inputs into a function of one. Calls that arrive together share its queries. */
export function batched<Input, Output>(
  runAll: (inputs: Input[]) => Promise<Output[]>,
  { lanes = 2, size = 128, gather = letArrivalsIn }: Pace = {},
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let running = 0;

  async function drain(): Promise<void> {
    running++;
    for (await gather(); waiting.length > 0; await gather()) {
      noteActivity();
      const batch = waiting.splice(0, size);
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
