// A trip to MariaDB costs both sides more than a small query does, so those that start together travel together.
import { SqliteAdapter, type CompiledQuery } from 'kysely';
import { endOfTick } from '../giveWay';
import type { Db } from './store';

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

async function rowsOf(db: Db, query: CompiledQuery): Promise<unknown[]> {
  return (await db.getExecutor().provideConnection((connection) => connection.executeQuery(query))).rows;
}

const trips = new WeakMap<Db, { queries: CompiledQuery[]; results: Promise<unknown[]> }>();

async function travel(db: Db, queries: CompiledQuery[]): Promise<unknown[]> {
  await endOfTick();
  trips.delete(db);
  const sql = queries.map((query) => query.sql).join(';');
  const parameters = ([] as unknown[]).concat(...queries.map((query) => query.parameters));
  const results = await rowsOf(db, { ...queries[0], sql, parameters } as CompiledQuery);
  return queries.length === 1 ? [results] : results;
}

/** Runs a short query. On a shared trip they run in the order in which they were started, and fail as one. */
export async function runShort<Row>(db: Db, query: CompiledQuery<Row>): Promise<Row[]> {
  if (isSqlite(db)) return (await rowsOf(db, query)) as Row[];
  let trip = trips.get(db);
  if (!trip) {
    const queries: CompiledQuery[] = [];
    trips.set(db, (trip = { queries, results: travel(db, queries) }));
  }
  const place = trip.queries.push(query) - 1;
  return (await trip.results)[place] as Row[];
}

type Jobs<Results> = { [Place in keyof Results]: () => Promise<Results[Place]> };

/** `Promise.all` for prepared queries in a transaction: none is left running once one has failed. */
export async function together<Results extends unknown[]>(db: Db, ...jobs: Jobs<Results>): Promise<Results> {
  const started: Promise<unknown>[] = [];
  for (const job of jobs) {
    started.push(job());
    // A full disk ends SQLite's transaction, and a later statement would then commit on its own.
    if (isSqlite(db)) await started.at(-1);
  }
  await Promise.allSettled(started);
  return Promise.all(started) as Promise<Results>;
}
