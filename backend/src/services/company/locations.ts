import type { WorkLocation } from '@/domain/company/company';
import { foldText } from '@/domain/common/search';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { bit, newId } from '../../database/values';
import { found, invalid } from '../../errors';
import { changeCompany, listLocations } from './companies';

export type LocationFields = Pick<WorkLocation, 'name' | 'lat' | 'lng' | 'radiusM'>;

/** An import names sites, so two in use may not share a name. */
function checkName(site: WorkLocation, all: WorkLocation[]): void {
  const clashes = (other: WorkLocation): boolean =>
    other.id !== site.id && !other.archived && foldText(other.name) === foldText(site.name);
  if (!site.archived && all.some(clashes)) throw invalid({ name: 'Another work location has this name.' });
}

export async function insertLocation(tx: Db, companyId: string, fields: LocationFields): Promise<WorkLocation> {
  const site = { id: newId(), companyId, ...fields, archived: false };
  checkName(site, await listLocations(tx, companyId));
  await tx
    .insertInto('workLocations')
    .values({ ...site, archived: 0 })
    .execute();
  return site;
}

export function addLocation(context: Context, companyId: string, fields: LocationFields): Promise<WorkLocation> {
  return changeCompany(context, companyId, (tx) => insertLocation(tx, companyId, fields));
}

export function updateLocation(
  context: Context,
  companyId: string,
  id: string,
  changes: Partial<LocationFields & { archived: boolean }>,
): Promise<WorkLocation> {
  return changeCompany(context, companyId, async (tx) => {
    const all = await listLocations(tx, companyId);
    const current = all.find((site) => site.id === id);
    const site = { ...found(current, 'Work location'), ...changes };
    checkName(site, all);
    await tx
      .updateTable('workLocations')
      .set({ ...site, archived: bit(site.archived) })
      .where('id', '=', id)
      .execute();
    return site;
  });
}
