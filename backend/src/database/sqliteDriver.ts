import type Database from 'better-sqlite3';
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
import type { Db } from './store';

class Compiler extends SqliteQueryCompiler {
  /** The one writer already holds every row. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForUpdate') super.visitSelectModifier(node);
  }
}

type Run = (query: CompiledQuery) => QueryResult<unknown>;

function prepare(database: Database.Database, sql: string): Run {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader)
    return (query) => ({ rows: [], numAffectedRows: BigInt(statement.run(query.parameters).changes) });
  // The library takes three times as long to name a row's values as a compiled function does, which is mysql2's way too.
  const fields = statement.columns().map(({ name }, i) => `${JSON.stringify(name)}: values[${i}]`);
  const toRow = new Function('values', `return { ${fields.join()} }`) as (values: unknown[]) => unknown;
  statement.raw();
  return (query) => ({ rows: statement.all(query.parameters).map(toRow) });
}

/** Runs queries on one connection, and keeps their prepared statements. */
export function runnerOn(database: Database.Database): Run {
  const statements = new LRUCache<string, Run>({
    maxSize: 200_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepare(database, sql),
  });
  return (query) => statements.memo(query.sql)(query);
}

/** Kysely's own driver prepares each statement anew and queues for a lock that synchronous calls do not need. */
class Driver extends DummyDriver implements DatabaseConnection {
  constructor(private readonly run: Run) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Transactions go through Store.write.');
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    return this.run(query) as QueryResult<Row>;
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection.');
  }
}

export function kyselyOn(run: Run): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new Driver(run),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  });
}
