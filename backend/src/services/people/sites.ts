import type { locations } from '@/domain/contract/locations';
import type { OutputOf, ParsedOf } from '@/domain/contract/route';
import type { Context } from '../../context';
import { inBatches } from '../../database/values';
import { found, invalid } from '../../errors';
import { changeCompany, listLocations } from '../company/companies';
import { countOf, idsOf, peopleMatching, withoutSite } from './filters';

export async function staffOfSite(
  { store, now }: Context,
  companyId: string,
  id: string,
): Promise<OutputOf<typeof locations.staff>> {
  const site = found(
    (await listLocations(store.read, companyId)).find((known) => known.id === id),
    'Work location',
  );
  const assigned = peopleMatching(store.read, companyId, { status: 'active', locationId: site.id }, now());
  return { assigned: await countOf(assigned), withNoOther: await countOf(withoutSite(assigned, site.id)) };
}

/** Gives a site to everyone whom a filter matches. With `move`, they lose the site that the filter names. */
export async function assignSite(
  context: Context,
  companyId: string,
  { id: locationId, move, people: filter }: ParsedOf<typeof locations.assign>,
): Promise<{ assigned: number }> {
  const { store, now } = context;
  const site = found(
    (await listLocations(store.read, companyId)).find(({ id }) => id === locationId),
    'Work location',
  );
  if (site.archived) throw invalid({ id: 'This work location is archived. Restore it first.' });
  const ids = await idsOf(peopleMatching(store.read, companyId, filter, now()));
  const replaced = [locationId, ...(move && filter.locationId ? [filter.locationId] : [])];
  for (const batch of inBatches(ids)) {
    await changeCompany(context, companyId, async (tx) => {
      await tx
        .deleteFrom('employeeLocations')
        .where('employeeId', 'in', batch)
        .where('locationId', 'in', replaced)
        .execute();
      await tx
        .insertInto('employeeLocations')
        .values(batch.map((employeeId) => ({ employeeId, locationId })))
        .execute();
    });
  }
  return { assigned: ids.length };
}
