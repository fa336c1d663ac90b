import type { Socket } from 'node:net';
import { CompiledQuery, Kysely, MysqlDialect, type MysqlPool } from 'kysely';
import { createPool, type Pool, type PoolConnection } from 'mysql2';
import { codeOf } from './failures';
import { allowSharedReads } from './sharedRead';
import type { Db, Schema, Store } from './store';

/** A job can lose a race: a deadlock, or a key that was free when it looked. Run again, it sees the winner. */
const LOST_RACE = ['ER_LOCK_DEADLOCK', 'ER_DUP_ENTRY'];
const MAX_TRIES = 5;

const SESSION_SETTINGS = [
  // A job that has waited for a row lock must then see what the holder committed.
  'set session transaction isolation level read committed',
  // The driver's escaping relies on backslashes, and text that is too long must fail rather than be cut.
  "set session sql_mode = 'STRICT_ALL_TABLES,NO_ENGINE_SUBSTITUTION', innodb_lock_wait_timeout = 10",
  // Today gets all of a day's people as a few lists, which would otherwise be cut short in silence.
  'set session group_concat_max_len = 16777216',
];

/** Longer than the wait for a lock. */
const SILENCE_LIMIT_MS = 15_000;

/** A database that vanishes without closing its links would otherwise hold every request for many minutes. */
function dropSilentLinks(pool: Pool): void {
  const socketOf = (connection: PoolConnection): Socket => (connection as PoolConnection & { stream: Socket }).stream;
  pool.on('connection', (connection) => {
    const socket = socketOf(connection);
    socket.on('timeout', () => socket.destroy(new Error('The database stopped answering.')));
  });
  pool.on('acquire', (connection) => socketOf(connection).setTimeout(SILENCE_LIMIT_MS));
  pool.on('release', (connection) => socketOf(connection).setTimeout(0));
}

function pooled(url: string, patient: boolean, settings: string[]): Db {
  const pool = createPool({
    uri: url,
    charset: 'utf8mb4',
    connectionLimit: 12,
    connectTimeout: 3000,
    decimalNumbers: true,
    multipleStatements: true,
    keepAliveInitialDelay: 10_000,
  });
  if (!patient) dropSilentLinks(pool);
  return new Kysely<Schema>({
    dialect: new MysqlDialect({
      pool: pool as MysqlPool,
      async onCreateConnection(connection) {
        for (const sql of settings) await connection.executeQuery(CompiledQuery.raw(sql));
      },
    }),
  });
}

async function committing<Result>(tx: Db, job: (tx: Db) => Promise<Result>): Promise<Result> {
  try {
    const result = await job(tx);
    await tx.executeQuery(CompiledQuery.raw('commit'));
    return result;
  } catch (error) {
    await tx.executeQuery(CompiledQuery.raw('rollback'));
    throw error;
  }
}

export function openMysql(url: string, { patient = false } = {}): Store {
  const read = pooled(url, patient, SESSION_SETTINGS);
  // On these a transaction begins with its first statement, which saves a trip.
  const writers = pooled(url, patient, [...SESSION_SETTINGS, 'set autocommit = 0']);
  allowSharedReads(read);
  return {
    read,
    async write(job) {
      for (let tries = 1; ; tries++) {
        try {
          return await writers.connection().execute((tx) => committing(tx, job));
        } catch (error) {
          if (!LOST_RACE.includes(codeOf(error)) || tries === MAX_TRIES) throw error;
        }
      }
    },
    writeElsewhere: (job) => job(),
    close: async () => void (await Promise.all([read.destroy(), writers.destroy()])),
  };
}
