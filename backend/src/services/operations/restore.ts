import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { CompiledQuery, sql } from 'kysely';
import { escapeId } from 'mysql2';
import type { Context } from '../../context';
import { openStore } from '../../database/open';
import { isMysql, type Db } from '../../database/store';
import { sqliteFileIn, uploadsIn } from '../../settings';
import { copyUploads } from './backup';
import { copySqlite, tablesOf, uploadsNamedIn, withSnapshot, type Snapshot, type Table } from './snapshot';

/** Well within SQLite's limit on parameters, and MariaDB's on the size of a statement. */
const BATCH = { values: 10_000, characters: 1_000_000 };

async function requireEmpty(db: Db): Promise<void> {
  const company = await db.selectFrom('companies').select('name').limit(1).executeTakeFirst();
  if (company) {
    throw new Error(`The store is not empty: it holds ${company.name}. Set DATA_DIR or DATABASE_URL to an empty one.`);
  }
}

async function copyTable(snapshot: Snapshot, { name, columns }: Table, tx: Db): Promise<void> {
  const [table, names, marks] = [escapeId(name), escapeId(columns), `(${columns.map(() => '?').join()})`];
  let batch = { values: [] as unknown[], characters: 0 };
  async function insertBatch(): Promise<void> {
    const rows = Array<string>(batch.values.length / columns.length).fill(marks);
    await tx.executeQuery(CompiledQuery.raw(`insert into ${table} (${names}) values ${rows.join()}`, batch.values));
    batch = { values: [], characters: 0 };
  }
  // A store with no company can still hold set-up links and counted attempts.
  await sql`delete from ${sql.table(name)}`.execute(tx);
  for (const row of snapshot.prepare<[], unknown[]>(`select ${names} from ${table}`).raw().iterate()) {
    batch.values.push(...row);
    for (const value of row) if (typeof value === 'string') batch.characters += value.length;
    if (batch.values.length >= BATCH.values || batch.characters >= BATCH.characters) await insertBatch();
  }
  if (batch.values.length > 0) await insertBatch();
}

/** One transaction, so that a restore that breaks off leaves the store empty and can be run again. */
function copyRecords({ store, settings }: Context, snapshot: Snapshot): Promise<void> {
  return store.write(async (tx) => {
    await requireEmpty(tx);
    // A person's row may come before their manager's.
    await (isMysql(settings.database) ? sql`set foreign_key_checks = 0` : sql`pragma defer_foreign_keys = on`).execute(
      tx,
    );
    for (const table of tablesOf(snapshot)) await copyTable(snapshot, table, tx);
  });
}

/** Fills an empty store from a backup, which is only read. Lists the uploads that the backup names and lacks. */
export async function restore(context: Context, dir: string): Promise<string[]> {
  const { settings, store } = context;
  if (!existsSync(sqliteFileIn(dir))) throw new Error(`There is no whole backup: ${sqliteFileIn(dir)} is missing.`);
  await requireEmpty(store.read);
  const scratch = join(settings.dataDir, 'restore.unfinished');
  // A restore that was killed leaves it behind.
  await rm(scratch, { recursive: true, force: true });
  await mkdir(scratch, { mode: 0o700 });
  try {
    const copy = sqliteFileIn(scratch);
    await copySqlite(sqliteFileIn(dir), copy).catch((error: Error) => {
      throw new Error(`${sqliteFileIn(dir)} cannot be copied: ${error.message}.`);
    });
    // This brings a backup of an earlier version up to date.
    await (await openStore(copy)).close();
    return await withSnapshot(copy, async (snapshot) => {
      const names = [...uploadsNamedIn(snapshot)].map((name) => basename(name));
      const missing = await copyUploads(names, uploadsIn(dir), settings.uploadsDir);
      await copyRecords(context, snapshot);
      return missing;
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
