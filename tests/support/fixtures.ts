import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { createConnection } from 'mysql2/promise';
import { openStore } from '@/backend/src/database/open';
import { sqliteFileIn, uploadsIn } from '@/backend/src/settings';
import { PDF } from './requests';
import { emptyStore } from './server';

type Settings = Record<string, string>;

async function copyToMariaDb(database: Database.Database, url: string) {
  const upTo = database.prepare('select max(name) from kysely_migration').pluck().get() as string;
  await (await openStore(url, { upTo })).close();
  const tables = database.prepare("select name from sqlite_master where type = 'table' and name not like 'kysely%'");
  const connection = await createConnection(url);
  await connection.query('set foreign_key_checks = 0');
  for (const table of tables.pluck().all()) {
    const select = database.prepare(`select * from ${table}`);
    const [columns, rows] = [select.columns().map(({ name }) => name), select.raw().all()];
    await connection.query('delete from ??', [table]);
    while (rows.length > 0)
      await connection.query('insert into ?? (??) values ?', [table, columns, rows.splice(0, 500)]);
  }
  await connection.end();
}

/** A store as a release left it: a dump's rows in that release's schema. `change` can read it or add to it first. */
export async function storeFromFixture(fixture: string, change?: (database: Database.Database) => void) {
  const env = await emptyStore();
  const uploads = uploadsIn(env.DATA_DIR!);
  const database = new Database(env.DATABASE_URL ? ':memory:' : sqliteFileIn(env.DATA_DIR!));
  database.exec(readFileSync(join(__dirname, '../fixtures', fixture), 'utf8'));
  change?.(database);
  mkdirSync(uploads);
  for (const path of database.prepare('select storagePath from attachments').pluck().all())
    writeFileSync(join(uploads, path as string), PDF);
  if (env.DATABASE_URL) await copyToMariaDb(database, env.DATABASE_URL);
  database.close();
  return env;
}

/** Runs one statement on a store behind the product's back, and gives its rows. */
export async function runSql(env: Settings, statement: string): Promise<any[]> {
  if (env.DATABASE_URL) {
    const connection = await createConnection(env.DATABASE_URL);
    return (await connection.query(statement).finally(() => connection.end()))[0] as any[];
  }
  const database = new Database(sqliteFileIn(env.DATA_DIR!));
  try {
    const query = database.prepare(statement);
    return query.reader ? query.all() : [query.run()];
  } finally {
    database.close();
  }
}
