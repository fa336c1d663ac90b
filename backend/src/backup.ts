import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from './database/failures';
import { sqliteFileIn, uploadsIn, type Settings } from './settings';

const MAX_SNAPSHOTS = 20;
const NAMED_UPLOADS =
  'select storagePath from attachments union select photoFile from employees where photoFile is not null';

async function flush(path: string, flags = 'r+'): Promise<void> {
  const file = await open(path, flags);
  await file.sync().finally(() => file.close());
}

/** Copies the database as it is at one instant, and lists the uploads that the copy names. */
async function takeSnapshot(source: string, target: string): Promise<Set<string>> {
  const { default: Database } = await import('better-sqlite3');
  await rm(target, { force: true });
  const live = new Database(source, { readonly: true });
  live.prepare('vacuum into ?').run(target);
  live.close();
  const snapshot = new Database(target, { readonly: true });
  const names = snapshot.prepare<[], string>(NAMED_UPLOADS).pluck().all();
  snapshot.close();
  return new Set(names);
}

/** Leaves exactly these files in `to`, and lists those that `from` lacks. An upload never changes under its name. */
async function mirrorUploads(names: Set<string>, from: string, to: string): Promise<string[]> {
  const copied = new Set(await readdir(to));
  const missing: string[] = [];
  for (const name of [...names].filter((wanted) => !copied.has(wanted))) {
    try {
      await copyFile(join(from, name), join(to, name));
      await flush(join(to, name));
    } catch (error) {
      if (codeOf(error) !== 'ENOENT') throw error;
      missing.push(name);
    }
  }
  for (const name of copied) if (!names.has(name)) await rm(join(to, name));
  return missing;
}

/**
 * The server removes a file only after the last row that names it. So one that vanishes calls for a newer snapshot,
 * and one that the newer snapshot still names was lost some other way. Lists the lost ones.
 */
async function copyMatching(settings: Settings, snapshot: string, uploads: string): Promise<string[]> {
  let missingBefore = new Set<string>();
  for (let tries = 0; tries < MAX_SNAPSHOTS; tries++) {
    const missing = await mirrorUploads(await takeSnapshot(settings.database, snapshot), settings.uploadsDir, uploads);
    if (missing.every((name) => missingBefore.has(name))) return missing;
    missingBefore = new Set(missing);
  }
  throw new Error('Uploads kept changing, so no backup was made. Try again with a new folder.');
}

export async function backUp(settings: Settings, dir: string): Promise<void> {
  if (settings.database !== sqliteFileIn(settings.dataDir)) {
    throw new Error("DATABASE_URL is set. Back that database up with its own tools, then copy DATA_DIR's uploads.");
  }
  if (!existsSync(settings.database)) throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR.`);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw new Error(`${dir} is not empty. Name a new folder.`);
  await mkdir(uploadsIn(dir), { mode: 0o700 });

  // The database gets its name last, so that a backup that broke off cannot pass for a whole one.
  const unfinished = `${sqliteFileIn(dir)}.unfinished`;
  const lost = await copyMatching(settings, unfinished, uploadsIn(dir));
  await chmod(unfinished, 0o600);
  await flush(unfinished);
  await rename(unfinished, sqliteFileIn(dir));
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') for (const folder of [uploadsIn(dir), dir]) await flush(folder, 'r');
  if (lost.length > 0) {
    throw new Error(
      `Backed up to ${dir}, but these files are missing from ${settings.uploadsDir}:\n${lost.join('\n')}`,
    );
  }
}
