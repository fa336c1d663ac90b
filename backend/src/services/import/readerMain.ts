// The process that reads one uploaded file. See reader.ts.
import { filetypeextension } from 'magic-bytes.js';
import { Refusal } from '../../errors';
import { badFile } from './problems';
import type { ReaderAnswer, ReaderJob } from './reader';
import type { EmployeeTable } from './table';

async function read({ bytes, encoding }: ReaderJob): Promise<EmployeeTable> {
  const kinds = filetypeextension(bytes);
  if (kinds.includes('zip')) return (await import('./readXlsx')).readXlsx(bytes);
  if (kinds.includes('xls')) {
    throw badFile('This is an older Office file, or one with a password. Save it as XLSX or CSV without a password.');
  }
  return (await import('./readCsv')).readCsv(bytes, encoding);
}

function toAnswer(error: unknown): ReaderAnswer {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  return { code: 'invalid', message: 'The file is damaged, or is no table. Open it and save it again as XLSX or CSV.' };
}

process.once('message', async (job: ReaderJob) => {
  const answer = await read(job).catch(toAnswer);
  process.send?.(answer, () => process.exit());
});
