import { Migrator } from 'kysely';
import { connectStore } from './connect';
import { accounts } from './migrations/001-accounts';
import { attendance } from './migrations/002-attendance';
import { announcements } from './migrations/003-announcements';
import { requests } from './migrations/004-requests';
import { dayBriefs } from './migrations/005-day-briefs';
import { pastHours } from './migrations/006-past-hours';
import { reviewIndex } from './migrations/007-review-index';
import { signInNames } from './migrations/008-sign-in-names';
import { workPatterns } from './migrations/009-work-patterns';
import { leaveReturns } from './migrations/010-leave-returns';
import { closings } from './migrations/011-closings';
import { fixes } from './migrations/012-fixes';
import { schedules } from './migrations/013-schedules';
import { audiences } from './migrations/014-audiences';
import { operations } from './migrations/015-operations';
import { dayFacts } from './migrations/016-day-facts';
import { factsFromSummaries } from './migrations/017-facts-from-summaries';
import { dropOldDays } from './migrations/018-drop-old-days';
import { SchemaBuilder } from './schemaBuilder';
import { isMysql, type Db, type Dialect, type Store } from './store';

/** A released migration never changes: add the next one. */
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-attendance': attendance,
  '003-announcements': announcements,
  '004-requests': requests,
  '005-day-briefs': dayBriefs,
  '006-past-hours': pastHours,
  '007-review-index': reviewIndex,
  '008-sign-in-names': signInNames,
  '009-work-patterns': workPatterns,
  '010-leave-returns': leaveReturns,
  '011-closings': closings,
  '012-fixes': fixes,
  '013-schedules': schedules,
  '014-audiences': audiences,
  '015-operations': operations,
  '016-day-facts': dayFacts,
  '017-facts-from-summaries': factsFromSummaries,
  '018-drop-old-days': dropOldDays,
};

async function migrate(db: Db, dialect: Dialect, upTo?: string): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, up]) => [
    name,
    { up: (connection: Db) => up(new SchemaBuilder(connection, dialect)) },
  ]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(migrations) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}

/** Opens a `mysql://` URL or a SQLite file and brings its schema up to date. Processes may do so at the same time. */
export async function openStore(database: string, { upTo }: { upTo?: string } = {}): Promise<Store> {
  const store = await connectStore(database, { patient: true });
  if (isMysql(database)) {
    // Kysely takes a named lock, and schema changes cannot be part of a transaction.
    await migrate(store.read, 'mysql', upTo).finally(() => store.close());
    return connectStore(database);
  }
  await store.write((tx) => migrate(tx, 'sqlite', upTo));
  return store;
}
