// A file is read in a process of its own, one file at a time. The parsers work without a pause and a small workbook can
// ask for any amount of memory, so in the server's process one upload could hold up or end everyone's clocking.
import { fork } from 'node:child_process';
import { join } from 'node:path';
import { Mutex } from 'async-mutex';
import type { ErrorBody } from '@/domain/contract/api';
import type { Encoding, FileLayout } from '@/domain/import/employeeFile';
import type { Hints } from './header';
import { badFile } from './problems';
import type { EmployeeTable, TableRow } from './table';

const MAX_HEAP_MB = 384;
const MAX_READING_MS = 30_000;

export interface Readings {
  layout: FileLayout;
  table: EmployeeTable;
}

export interface ReaderJob<Want extends keyof Readings = keyof Readings> {
  want: Want;
  path: string;
  encoding?: Encoding;
  hints: Hints;
}

/** A table's rows come first, in batches, since the server takes in each message without a pause. */
export type ReaderMessage = { batch: TableRow[] } | { reading: Readings[keyof Readings] } | { refusal: ErrorBody };

function runReader(job: ReaderJob, signal: AbortSignal): Promise<Readings[keyof Readings]> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const reader = fork(join(__dirname, 'readerMain.js'), {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`, '--max-semi-space-size=4'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: MAX_READING_MS,
      signal,
    });
    const rows: TableRow[] = [];
    reader.on('error', reject);
    reader.on('message', (message: ReaderMessage) => {
      if ('batch' in message) rows.push(...message.batch);
      else if ('refusal' in message) reject(badFile(message.refusal.message, message.refusal.code));
      else resolve('rows' in message.reading ? { ...message.reading, rows } : message.reading);
    });
    reader.once('close', (code) => {
      // Running out of memory or time ends it by a signal or, on Windows, with a code of its own.
      if (code === 1) reject(new Error('The process that reads a file did not start.'));
      else reject(badFile('The file is too complex to read. Copy the employees into a new file.', 'too_large'));
    });
    reader.send(job);
  });
}

const oneAtATime = new Mutex();

export function readStaffFile<Want extends keyof Readings>(
  job: ReaderJob<Want>,
  signal: AbortSignal,
): Promise<Readings[Want]> {
  return oneAtATime.runExclusive(() => runReader(job, signal)) as Promise<Readings[Want]>;
}
