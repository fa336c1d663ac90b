import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AnnouncementTables } from './tables/announcements';
import type { AttendanceTables } from './tables/attendance';
import type { CompanyTables } from './tables/company';
import type { OperationTables } from './tables/operations';
import type { RequestTables } from './tables/requests';
import type { TeamTables } from './tables/team';
import type { TimesheetTables } from './tables/timesheet';

export type Schema = AccountTables &
  AttendanceTables &
  AnnouncementTables &
  CompanyTables &
  OperationTables &
  RequestTables &
  TeamTables &
  TimesheetTables;
export type Db = Kysely<Schema>;
export type Dialect = 'sqlite' | 'mysql';

/** The SQLite database that lives and dies with one connection. */
export const IN_MEMORY = ':memory:';

export const isMysql = (database: string): boolean => database.startsWith('mysql://');

export interface Store {
  /** For queries outside a transaction. It sees only what is committed. */
  read: Db;
  /**
   * Runs a job in one transaction and resolves once that is durable. The job awaits nothing but queries on `tx`:
   * SQLite has one writer, and on MySQL a job that loses a race runs again. `forUpdate()` works on both.
   */
  write<Result>(job: (tx: Db) => Promise<Result>): Promise<Result>;
  /** Waits for writes that another thread of this process makes. On SQLite they take turns with this store's own. */
  writeElsewhere<Result>(job: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
