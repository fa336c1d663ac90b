import { Migrator } from 'kysely';
import { accounts } from './migrations/001-accounts';
import { attendance } from './migrations/002-attendance';
import { announcements } from './migrations/003-announcements';
import { requests } from './migrations/004-requests';
import { SchemaBuilder } from './schemaBuilder';
import type { Db, Dialect, Store } from './store';

/** A released migration never changes: add the next one. */
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-attendance': attendance,
  '003-announcements': announcements,
  '004-requests': requests,
};

async function migrate(db: Db, dialect: Dialect): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, up]) => [
    name,
    { up: (connection: Db) => up(new SchemaBuilder(connection, dialect)) },
  ]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Opens a `mysql://` URL or a SQLite file and brings its schema up to date. Processes may do so at the same time. */
export async function openStore(database: string): Promise<Store> {
  const onMysql = database.startsWith('mysql://');
  const store = onMysql
    ? (await import('./mysql')).openMysql(database)
    : (await import('./sqlite')).openSqlite(database);
  try {
    // On MySQL, Kysely takes a named lock, and schema changes cannot be part of a transaction.
    await (onMysql ? migrate(store.read, 'mysql') : store.write((tx) => migrate(tx, 'sqlite')));
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
