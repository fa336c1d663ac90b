import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileRule } from '@/domain/requests/requestRules';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { invalid, Refusal } from '../../errors';
import { log } from '../../log';

/** Long enough for each accepted signature, and too short for one that sits further in. */
const SIGNATURE_BYTES = 8;

interface StoredFile {
  /** A random name in the uploads folder, with the extension of its checked type. */
  storagePath: string;
  mime: string;
}

/** Gives the file its name only once it is whole and on disk, so that neither a crash nor a backup meets half of it. */
async function writeDurably(dir: string, name: string, bytes: Buffer): Promise<void> {
  const unfinished = join(dir, `${name}.unfinished`);
  try {
    await writeFile(unfinished, bytes, { mode: 0o600, flush: true });
    await rename(unfinished, join(dir, name));
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dir, 'r');
  await folder.sync().finally(() => folder.close());
}

/** For files that no row names any more. One that cannot be removed only takes up space. */
export async function removeFiles({ settings }: Context, storagePaths: string[]): Promise<void> {
  for (const name of storagePaths) {
    await rm(join(settings.uploadsDir, name), { force: true }).catch((error: unknown) =>
      log.warn({ err: error }, 'An unused upload could not be removed'),
    );
  }
}

/** Checks a file by its content, stores it, and then runs the transaction that records it. */
export async function storeFile<Result>(
  context: Context,
  { bytes, rule, field }: { bytes: Buffer; rule: FileRule; field: string },
  record: (tx: Db, file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const { filetypeinfo } = await import('magic-bytes.js');
  const type = filetypeinfo(bytes.subarray(0, SIGNATURE_BYTES)).find(({ mime = '' }) => rule.mimes.includes(mime));
  if (!type?.mime) throw invalid({ [field]: rule.refusal });
  const file = { storagePath: `${randomUUID()}.${type.typename}`, mime: type.mime };
  await writeDurably(context.settings.uploadsDir, file.storagePath, bytes);
  try {
    return await context.store.write((tx) => record(tx, file));
  } catch (error) {
    // After any other failure the commit may still have landed, so the file has to stay.
    if (error instanceof Refusal) await removeFiles(context, [file.storagePath]);
    throw error;
  }
}
