import '../zoneRules';
import { isMysql, type Store } from './store';

/** Connects to a `mysql://` URL or a SQLite file as it is. `patient` waits for any statement, as a migration must. */
export async function connectStore(database: string, { patient = false } = {}): Promise<Store> {
  if (isMysql(database)) return (await import('./mysql')).openMysql(database, { patient });
  return (await import('./sqlite')).openSqlite(database);
}
