import { fork } from 'node:child_process';
import { extname, join } from 'node:path';
import type { ErrorBody } from '@/domain/contract/api';
import type { Encoding } from '@/domain/import/employeeFile';
import { badFile } from './problems';
import type { EmployeeTable } from './table';

const MAX_HEAP_MB = 384;
const MAX_READING_MS = 30_000;

export interface ReaderJob {
  bytes: Buffer;
  encoding?: Encoding;
}

export type ReaderAnswer = EmployeeTable | ErrorBody;

function runReader(job: ReaderJob, signal: AbortSignal): Promise<EmployeeTable> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const reader = fork(join(__dirname, `readerMain${extname(__filename)}`), {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`, '--max-semi-space-size=4'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: MAX_READING_MS,
      signal,
    });
    reader.on('error', reject);
    reader.once('message', (answer: ReaderAnswer) => {
      if ('rows' in answer) resolve(answer);
      else reject(badFile(answer.message, answer.code));
    });
    reader.once('close', (code) => {
      // Running out of memory or time ends it by a signal or, on Windows, with a code of its own.
      if (code === 1) reject(new Error('The process that reads a file did not start.'));
      else reject(badFile('The file is too complex to read. Copy the employees into a new file.', 'too_large'));
    });
    reader.send(job);
  });
}

let lastRead: Promise<unknown> = Promise.resolve();

/**
 * Reads a file in a process of its own, one file at a time. The parsers work without a pause and a small workbook can
 * ask for any amount of memory, so in the server's process one upload could hold up or end everyone's clocking.
 */
export function readEmployeeTable(job: ReaderJob, signal: AbortSignal): Promise<EmployeeTable> {
  const table = lastRead.then(() => runReader(job, signal));
  lastRead = table.then(
    () => null,
    () => null,
  );
  return table;
}
