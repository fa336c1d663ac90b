import { existsSync } from 'node:fs';
import { chmod, cp, mkdir, open, readdir, rename } from 'node:fs/promises';
import { sqliteFileIn, uploadsIn, type Settings } from './settings';

export async function backUp(settings: Settings, dir: string): Promise<void> {
  if (settings.database !== sqliteFileIn(settings.dataDir)) {
    throw new Error("DATABASE_URL is set. Back that database up with its own tools, then copy DATA_DIR's uploads.");
  }
  if (!existsSync(settings.database)) throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR.`);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw new Error(`${dir} is not empty. Name a new folder.`);

  const copyUploads = (): Promise<void> => cp(settings.uploadsDir, uploadsIn(dir), { recursive: true, force: false });
  const unfinished = `${sqliteFileIn(dir)}.unfinished`;
  const { default: Database } = await import('better-sqlite3');
  const database = new Database(settings.database, { readonly: true });
  await copyUploads();
  database.prepare('vacuum into ?').run(unfinished);
  database.close();
  await copyUploads();
  await chmod(unfinished, 0o600);
  const file = await open(unfinished, 'r+');
  await file.sync().finally(() => file.close());
  await rename(unfinished, sqliteFileIn(dir));
}
