// The process that reads one uploaded file. See reader.ts.
import { readFile } from 'node:fs/promises';
import { filetypeextension } from 'magic-bytes.js';
import type { ErrorBody } from '@/domain/contract/api';
import { Refusal } from '../../errors';
import { badFile } from './problems';
import type { ReaderJob, ReaderMessage } from './reader';
import { notATable, toLayout, toTable, type Listing } from './table';

const ROWS_PER_MESSAGE = 500;

async function listingOf({ path, encoding, hints }: ReaderJob): Promise<Listing> {
  const bytes = await readFile(path);
  const kinds = filetypeextension(bytes);
  if (kinds.includes('zip')) return (await import('./readXlsx')).readXlsx(bytes, hints);
  if (kinds.includes('xls')) {
    throw badFile('This is an older Office file, or one with a password. Save it as XLSX or CSV without a password.');
  }
  if (['pdf', 'png', 'jpeg'].some((kind) => kinds.includes(kind))) throw notATable();
  return (await import('./readCsv')).readCsv(bytes, encoding, hints);
}

const send = (message: ReaderMessage): Promise<unknown> => new Promise((resolve) => process.send?.(message, resolve));

async function read(job: ReaderJob): Promise<ReaderMessage> {
  const listing = await listingOf(job);
  if (job.want === 'layout') return { reading: toLayout(listing, job.hints) };
  const table = toTable(listing, job.hints);
  while (table.rows.length > 0) await send({ batch: table.rows.splice(0, ROWS_PER_MESSAGE) });
  return { reading: table };
}

function toRefusal(error: unknown): ErrorBody {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  return { code: 'invalid', message: 'The file is damaged, or is no table. Open it and save it again as XLSX or CSV.' };
}

process.once('message', async (job: ReaderJob) => {
  await send(await read(job).catch((error: unknown) => ({ refusal: toRefusal(error) })));
  process.exit();
});
