import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from '../../database/failures';
import { requireDatabase, sqliteFileIn, uploadsIn, type Settings } from '../../settings';
import { finishedFilesIn, flushFile, flushFolder } from '../common/files';
import { takeSnapshot, uploadsNamedIn, withSnapshot } from './snapshot';

const MAX_SNAPSHOTS = 20;

/** Lists the files that `from` lacks. */
export async function copyUploads(names: Iterable<string>, from: string, to: string): Promise<string[]> {
  const missing: string[] = [];
  for (const name of names) {
    try {
      await copyFile(join(from, name), join(to, name));
      await chmod(join(to, name), 0o600);
      await flushFile(join(to, name));
    } catch (error) {
      if (codeOf(error) !== 'ENOENT') throw error;
      missing.push(name);
    }
  }
  await flushFolder(to);
  return missing;
}

/** A snapshot can take minutes, and a file that it names may be gone by its end. */
async function copyAhead(from: string, to: string): Promise<void> {
  const [present, copied] = [existsSync(from) ? await finishedFilesIn(from) : [], new Set(await readdir(to))];
  const lacking = present.filter((name) => !copied.has(name));
  await copyUploads(lacking, from, to);
}

/**
 * The server removes a file only after the last row that names it. So one that vanishes calls for a newer snapshot,
 * and one that the newer snapshot still names was lost some other way. Lists the lost ones.
 */
async function copyMatching(settings: Settings, snapshot: string, uploads: string): Promise<string[]> {
  let missingBefore = new Set<string>();
  for (let tries = 0; tries < MAX_SNAPSHOTS; tries++) {
    await rm(snapshot, { force: true });
    await copyAhead(settings.uploadsDir, uploads);
    await takeSnapshot(settings, snapshot);
    const wanted = await withSnapshot(snapshot, uploadsNamedIn);
    // An upload never changes under its name, so what is already copied can stay.
    for (const copied of await readdir(uploads)) if (!wanted.delete(copied)) await rm(join(uploads, copied));
    const missing = await copyUploads(wanted, settings.uploadsDir, uploads);
    if (missing.every((name) => missingBefore.has(name))) return missing;
    missingBefore = new Set(missing);
  }
  throw new Error('Uploads kept changing, so no backup was made. Try again with a new folder.');
}

/** Lists the uploads that the database names and the disk lacks. Everything else is saved. */
export async function backUp(settings: Settings, dir: string): Promise<string[]> {
  requireDatabase(settings);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw new Error(`${dir} is not empty. Name a new folder.`);
  await mkdir(uploadsIn(dir), { mode: 0o700 });

  // The database gets its name last, so that a backup that broke off cannot pass for a whole one.
  const unfinished = `${sqliteFileIn(dir)}.unfinished`;
  const lost = await copyMatching(settings, unfinished, uploadsIn(dir)).catch(async (error: unknown) => {
    for (const made of [unfinished, uploadsIn(dir)]) await rm(made, { recursive: true, force: true });
    throw error;
  });
  await chmod(unfinished, 0o600);
  await flushFile(unfinished);
  await rename(unfinished, sqliteFileIn(dir));
  await flushFolder(dir);
  return lost;
}
