import Database from 'better-sqlite3';
import { createConnection, escapeId } from 'mysql2';
import { openStore } from '../../database/open';
import { isMysql } from '../../database/store';
import type { Settings } from '../../settings';

/** A whole database at one instant, as a SQLite file. */
export type Snapshot = Database.Database;

export interface Table {
  name: string;
  columns: string[];
}

/** These describe one store, and stay behind when its records move to another. */
const OWN_TABLES = /^(sqlite_|kysely_|storeState$)/;
const FILE_COLUMNS = ['storagePath', 'photoFile'];

export async function withSnapshot<Result>(
  file: string,
  job: (snapshot: Snapshot) => Result | Promise<Result>,
): Promise<Result> {
  const snapshot = new Database(file, { fileMustExist: true });
  try {
    return await job(snapshot);
  } finally {
    snapshot.close();
  }
}

const valuesOf = (snapshot: Snapshot, sql: string, ...parameters: string[]): string[] =>
  snapshot
    .prepare<string[], string>(sql)
    .pluck()
    .all(...parameters);

/** Every table of records, each after those that it refers to. */
export function tablesOf(snapshot: Snapshot): Table[] {
  const seen = new Set<string>();
  function withParents(name: string): Table[] {
    if (seen.has(name) || OWN_TABLES.test(name)) return [];
    seen.add(name);
    const parents = valuesOf(snapshot, 'select "table" from pragma_foreign_key_list(?)', name);
    const columns = valuesOf(snapshot, 'select name from pragma_table_info(?)', name);
    return [...parents.flatMap(withParents), { name, columns }];
  }
  return valuesOf(snapshot, "select name from sqlite_schema where type = 'table'").flatMap(withParents);
}

export function uploadsNamedIn(snapshot: Snapshot): Set<string> {
  const names = tablesOf(snapshot).flatMap(({ name, columns }) =>
    columns
      .filter((column) => FILE_COLUMNS.includes(column))
      .flatMap((column) => valuesOf(snapshot, `select ${column} from ${escapeId(name)} where ${column} is not null`)),
  );
  return new Set(names);
}

/** The copy has no store id, so it gets a new one wherever it is served. */
export async function copySqlite(source: string, target: string): Promise<void> {
  const live = new Database(source, { readonly: true });
  live.prepare('vacuum into ?').run(target);
  const hasId = valuesOf(live, "select name from sqlite_schema where name = 'storeState'").length > 0;
  live.close();
  if (hasId) await withSnapshot(target, (snapshot) => snapshot.exec('delete from storeState'));
}

/** The copy gets the source's own version of the schema, since a backup must not migrate what it reads. */
async function copyMysql(uri: string, target: string): Promise<void> {
  const source = createConnection({ uri, charset: 'utf8mb4', rowsAsArray: true });
  const valuesFrom = async (sql: string): Promise<string[]> =>
    [(await source.promise().query(sql))[0]].flat(2).map(String);
  try {
    await valuesFrom('set session transaction isolation level repeatable read');
    await valuesFrom('start transaction with consistent snapshot, read only');
    if (!(await valuesFrom('show tables')).includes('companies')) {
      throw new Error('The database that DATABASE_URL names holds no attendance data.');
    }
    const [upTo] = await valuesFrom('select max(name) from kysely_migration');
    await (await openStore(target, { upTo })).close();
    await withSnapshot(target, async (snapshot) => {
      snapshot.exec('pragma journal_mode = delete; pragma foreign_keys = off; begin');
      for (const { name, columns } of tablesOf(snapshot)) {
        snapshot.exec(`delete from ${escapeId(name)}`);
        const insert = snapshot.prepare(`insert into ${escapeId(name)} values (${columns.map(() => '?').join()})`);
        const rows = source.query('select ?? from ??', [columns, name]).stream();
        // A lost link is told to the connection, and would leave the stream waiting.
        source.removeAllListeners('error').on('error', (error) => rows.destroy(error));
        for await (const row of rows) insert.run(row);
      }
      snapshot.exec('commit');
    });
  } finally {
    source.destroy();
  }
}

export function takeSnapshot(settings: Settings, target: string): Promise<void> {
  return (isMysql(settings.database) ? copyMysql : copySqlite)(settings.database, target);
}
