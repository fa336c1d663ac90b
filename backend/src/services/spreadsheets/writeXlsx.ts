import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Semaphore } from 'async-mutex';
import type { Cell, Destination, Sheet, SheetColumn } from './sheet';

/** Further downloads wait their turn. */
const writers = new Semaphore(4);
/** A download that nobody reads any more gives up its place. */
const MAX_STALL_MS = 120_000;

export type WriterStep = { name: string; columns: SheetColumn[] } | { rows: Cell[][] } | 'end';

async function* stepsOf(sheets: Record<string, Sheet>): AsyncGenerator<WriterStep> {
  for (const [name, { columns, batches }] of Object.entries(sheets)) {
    yield { name, columns };
    for await (const rows of batches) yield { rows };
  }
}

async function runWriter({ stream, signal }: Destination, sheets: Record<string, Sheet>): Promise<void> {
  signal.throwIfAborted();
  const writer = fork(join(__dirname, 'writerMain.js'), {
    execArgv: [...process.execArgv, '--max-semi-space-size=4'],
    stdio: ['ignore', 'pipe', 'ignore', 'ipc'],
  });
  const gone = new AbortController();
  writer.on('error', (error) => gone.abort(error));
  writer.once('exit', (code) => code !== 0 && gone.abort(new Error('The process that writes a workbook failed.')));
  const whileAlive = { signal: AbortSignal.any([signal, gone.signal]) };
  const stalled = setTimeout(() => gone.abort(new Error('The download stalled.')), MAX_STALL_MS);
  try {
    // A file that breaks off must not end like a whole one.
    writer.stdout?.pipe(stream, { end: false });
    writer.stdout?.on('data', () => stalled.refresh());
    const steps = stepsOf(sheets);
    for (let step = await steps.next(); !step.done;) {
      writer.send(step.value);
      [, step] = await Promise.all([once(writer, 'message', whileAlive), steps.next()]);
    }
    writer.send('end' satisfies WriterStep);
    await once(writer, 'close', whileAlive);
    stream.end();
  } finally {
    clearTimeout(stalled);
    writer.stdout?.destroy();
    writer.kill();
  }
}

/**
 * Writes a workbook in a process of its own: exceljs loads, and later lists all its strings, without a pause, which
 * would hold up clocking. The sheets, by name, are read in order, so a later one may sum up an earlier one.
 */
export function writeXlsx(destination: Destination, sheets: Record<string, Sheet>): Promise<void> {
  return writers.runExclusive(() => runWriter(destination, sheets));
}
