import { closeSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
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
import { allowSharedReads } from './sharedRead';
import type { Db, Store } from './store';

/** Enough for the indexes that every request touches; the system's file cache serves the rest. */
const CACHE_KB = 16_000;
const READER_CACHE_KB = 2000;
/** A rush rewrites the same pages over and over, and a checkpoint copies each only once. */
const CHECKPOINT_PAGES = 4000;

class Compiler extends SqliteQueryCompiler {
  /** The one writer already holds every row. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForUpdate') super.visitSelectModifier(node);
  }
}

type Prepare = (sql: string) => Database.Statement;

function statementsOf(database: Database.Database): Prepare {
  const statements = new LRUCache<string, Database.Statement>({
    maxSize: 200_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return (sql) => statements.memo(sql);
}

/** Kysely's own driver prepares each statement anew and queues for a lock that synchronous calls do not need. */
class Driver extends DummyDriver implements DatabaseConnection {
  constructor(private readonly prepare: Prepare) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Transactions go through Store.write.');
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection.');
  }
}

function kyselyOn(prepare: Prepare): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new Driver(prepare),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  });
}

export function openSqlite(file: string): Store {
  const inMemory = file === ':memory:';
  // SQLite gives its side files the mode of the main one, and would make that readable by all.
  if (!inMemory) closeSync(openSync(file, 'a', 0o600));
  // A large job's undo log spills to a temporary file. Held in memory, it makes each statement slower than the last.
  if (!inMemory) process.env.SQLITE_TMPDIR ??= dirname(file);
  const writer = new Database(file);
  writer.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose acknowledged commits in a power cut.
  writer.pragma('synchronous = FULL');
  writer.pragma('fullfsync = ON');
  writer.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  const reader = inMemory ? writer : new Database(file, { readonly: true });
  reader.pragma(`cache_size = -${READER_CACHE_KB}`);
  writer.pragma(`cache_size = -${CACHE_KB}`);
  const [onWriter, onReader] = [statementsOf(writer), statementsOf(reader)];

  const tx = kyselyOn(onWriter);
  const commits = new SharedCommits(writer);
  // Each commit empties the cache of every other connection, so reads use the writer's unless it is in a transaction.
  const read = kyselyOn((sql) => (writer.inTransaction ? onReader : onWriter)(sql));
  allowSharedReads(read);
  return {
    read,
    write: (job) => commits.run(() => job(tx)),
    async close() {
      await commits.idle();
      reader.close();
      writer.close();
    },
  };
}
