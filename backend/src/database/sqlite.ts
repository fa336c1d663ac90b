import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
  type SelectModifierNode,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { SharedCommits } from './sharedCommits';
import type { Db, Store } from './store';

/** Enough for the indexes that every request touches; the system's file cache serves the rest. */
const CACHE_KB = 8000;
/** A rush rewrites the same pages over and over, and a checkpoint copies each only once. */
const CHECKPOINT_PAGES = 4000;

class Compiler extends SqliteQueryCompiler {
  /** The one writer already holds every row. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForUpdate') super.visitSelectModifier(node);
  }
}

/** Kysely's own driver prepares each statement anew and queues for a lock that synchronous calls do not need. */
class Driver extends DummyDriver implements DatabaseConnection {
  private readonly statements = new LRUCache<string, Database.Statement>({
    maxSize: 200_000,
    sizeCalculation: (_, sql) => sql.length,
  });

  constructor(private readonly database: Database.Database) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Transactions go through Store.write.');
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    let statement = this.statements.get(sql);
    if (!statement) this.statements.set(sql, (statement = this.database.prepare(sql)));
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection.');
  }
}

function kyselyOn(database: Database.Database): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new Driver(database),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  });
}

export function openSqlite(file: string): Store {
  const inMemory = file === ':memory:';
  // SQLite gives its side files the mode of the main one, and would make that readable by all.
  if (!inMemory) closeSync(openSync(file, 'a', 0o600));
  const writer = new Database(file);
  writer.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose acknowledged commits in a power cut.
  writer.pragma('synchronous = FULL');
  writer.pragma('fullfsync = ON');
  writer.pragma('temp_store = MEMORY');
  writer.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  const reader = inMemory ? writer : new Database(file, { readonly: true });
  for (const connection of [writer, reader]) connection.pragma(`cache_size = -${CACHE_KB}`);

  const tx = kyselyOn(writer);
  const commits = new SharedCommits(writer);
  return {
    read: kyselyOn(reader),
    write: (job) => commits.run(() => job(tx)),
    async close() {
      await commits.idle();
      reader.close();
      writer.close();
    },
  };
}
