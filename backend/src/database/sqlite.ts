import { closeSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { SharedCommits } from './sharedCommits';
import { allowSharedReads } from './sharedRead';
import { kyselyOn, runnerOn } from './sqliteDriver';
import { IN_MEMORY, type Store } from './store';

/** Enough for the indexes that every request touches; the system's file cache serves the rest. */
const CACHE_KB = 8000;
const READER_CACHE_KB = 2000;
/** The log is copied into the file at this length. A longer one is copied more cheaply, but holds taps up for longer. */
const LOG_PAGES = 3000;

export function openSqlite(file: string): Store {
  const inMemory = file === IN_MEMORY;
  // SQLite gives its side files the mode of the main one, and would make that readable by all.
  if (!inMemory) closeSync(openSync(file, 'a', 0o600));
  // A large job's undo log spills to a temporary file. Held in memory, it makes each statement slower than the last.
  if (!inMemory) process.env.SQLITE_TMPDIR ??= dirname(file);
  const writer = new Database(file);
  writer.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose acknowledged commits in a power cut.
  writer.pragma('synchronous = FULL');
  writer.pragma('fullfsync = ON');
  writer.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  const reader = inMemory ? writer : new Database(file, { readonly: true });
  reader.pragma(`cache_size = -${READER_CACHE_KB}`);
  writer.pragma(`cache_size = -${CACHE_KB}`);
  const [onWriter, onReader] = [runnerOn(writer), runnerOn(reader)];

  const tx = kyselyOn(onWriter);
  const commits = new SharedCommits(writer);
  // Each commit empties the cache of every other connection, so reads use the writer's unless it is in a transaction.
  const read = kyselyOn((query) => (writer.inTransaction ? onReader : onWriter)(query));
  allowSharedReads(read);
  return {
    read,
    write: (job) => commits.run(() => job(tx)),
    writeElsewhere: (job) => commits.runElsewhere(job),
    async close() {
      await commits.idle();
      reader.close();
      writer.close();
    },
  };
}
