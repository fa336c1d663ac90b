import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { chmod, open, opendir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { HOUR_MS } from '@/domain/common/time';
import type { FileRule } from '@/domain/requests/requestRules';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { invalid, Refusal } from '../../errors';
import { log } from '../../log';

/** Long enough for each accepted signature, and too short for one that sits further in. */
const SIGNATURE_BYTES = 8;
/** PDF readers look this far for the signature, so some programs put blank lines or a byte order mark first. */
const PDF_LEAD_BYTES = 1024;
const PDF_LEAD = /^(?:\xEF\xBB\xBF|[\s\0])*(?=%PDF-)/;
const MAX_NAME_LENGTH = 100;
const UNFINISHED = '.unfinished';

/** A file that has arrived. It is gone once its request is answered, unless `storeFile` keeps it. */
export interface Upload {
  /** The name that the sender gave it, which says nothing reliable about its content. */
  name: string;
  path: string;
  sizeBytes: number;
}

export interface StoredFile {
  /** A random name in the uploads folder, with the extension of its checked type. */
  storagePath: string;
  /** The sender's name for it, made safe to save under, with the same extension. */
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A name in the uploads folder for a file that no row names. */
export const unfinishedName = (): string => `${randomUUID()}${UNFINISHED}`;

export async function finishedFilesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() && !entry.name.endsWith(UNFINISHED) ? entry.name : []));
}

export async function flushFile(path: string, flags = 'r+'): Promise<void> {
  const file = await open(path, flags);
  await file.sync().finally(() => file.close());
}

export async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flushFile(path, 'r');
}

/** For files that no row names any more. One that cannot be removed only takes up space. */
export async function removeFiles({ settings }: Context, storagePaths: string[]): Promise<void> {
  for (const name of storagePaths) {
    await rm(join(settings.uploadsDir, name), { force: true }).catch((error: unknown) =>
      log.warn({ err: error }, 'An unused upload could not be removed'),
    );
  }
}

/** Removes what was still arriving when a process was killed. */
export async function sweepUnfinished(context: Context): Promise<void> {
  const { uploadsDir } = context.settings;
  for await (const { name } of await opendir(uploadsDir)) {
    const file = name.endsWith(UNFINISHED) && (await stat(join(uploadsDir, name)).catch(() => null));
    if (file && file.mtimeMs < Date.now() - HOUR_MS) await removeFiles(context, [name]);
  }
}

function safeStem(sentName: string): string {
  const stem = sentName
    .replace(/\.\w{1,5}$/, '')
    .replace(/[\p{C}\\/:*?"<>|]/gu, '')
    .replace(/^[\s.]+/, '');
  return [...stem].slice(0, MAX_NAME_LENGTH).join('') || 'attachment';
}

async function identify({ name, path, sizeBytes }: Upload, rule: FileRule): Promise<StoredFile | null> {
  const { filetypeinfo } = await import('magic-bytes.js');
  const head = await buffer(createReadStream(path, { end: PDF_LEAD_BYTES + SIGNATURE_BYTES }));
  const start = PDF_LEAD.exec(head.toString('latin1'))?.[0].length ?? 0;
  const signature = head.subarray(start, start + SIGNATURE_BYTES);
  const { mime, typename } = filetypeinfo(signature).find((type) => rule.mimes.includes(type.mime ?? '')) ?? {};
  if (!mime) return null;
  return { storagePath: `${randomUUID()}.${typename}`, name: `${safeStem(name)}.${typename}`, mime, sizeBytes };
}

/**
 * Checks an upload by its content, stores it, and then runs the transaction that records it. A backup takes the files
 * that a column called `storagePath` names.
 */
export async function storeFile<Result>(
  context: Context,
  { upload, rule, field }: { upload: Upload; rule: FileRule; field: string },
  record: (tx: Db, file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const { uploadsDir } = context.settings;
  const file = await identify(upload, rule);
  if (!file) throw invalid({ [field]: rule.refusal });
  // It gets its name only once it is whole and on disk, so that neither a crash nor a backup meets half of it.
  await chmod(upload.path, 0o600);
  await flushFile(upload.path);
  await rename(upload.path, join(uploadsDir, file.storagePath));
  await flushFolder(uploadsDir);
  try {
    return await context.store.write((tx) => record(tx, file));
  } catch (error) {
    // After any other failure the commit may still have landed, so the file has to stay.
    if (error instanceof Refusal) await removeFiles(context, [file.storagePath]);
    throw error;
  }
}
