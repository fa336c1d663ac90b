import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { inTurns } from '../common/turns';

export const byName = (a: { searchText: string }, b: { searchText: string }): number =>
  a.searchText < b.searchText ? -1 : Number(a.searchText > b.searchText);

/** Reads about all of a company's people, some hundreds in each turn of the event loop. */
export async function readEveryone<Row>(
  db: Db,
  companyId: string,
  read: (ids: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const people = await db.selectFrom('employees').select('id').where('companyId', '=', companyId).execute();
  const rows: Row[] = [];
  await inTurns(people, async (batch) => rows.push(...(await read(batch.map(({ id }) => id)))));
  return rows;
}

const linksOf = prepared<{ ids: string[] }>()((db, { ids }) =>
  db.selectFrom('employeeLocations').selectAll().where('employeeId', 'in', ids),
);

/** The sites that these people are assigned to, archived ones included. */
export async function siteIdsOf(db: Db, ids: string[]): Promise<Map<string, string[]>> {
  const siteIds = new Map(ids.map((id) => [id, [] as string[]]));
  for (const { employeeId, locationId } of await linksOf(db, { ids })) siteIds.get(employeeId)?.push(locationId);
  return siteIds;
}
