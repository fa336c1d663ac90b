import type { Context } from '../context';
import { listLocations } from '../services/company/companies';
import { addLocation, updateLocation } from '../services/company/locations';
import { assignSite, staffOfSite } from '../services/people/sites';
import { wholeList } from './replies';
import type { Handlers } from './serve';

export const locationRoutes = (context: Context): Handlers<'locations'> => ({
  list: async ({ actor }) => wholeList(await listLocations(context.store.read, actor.company.id)),
  add: ({ actor, input }) => addLocation(context, actor.company.id, input),
  update: ({ actor, input: { id, ...changes } }) => updateLocation(context, actor.company.id, id, changes),
  staff: ({ actor, input }) => staffOfSite(context, actor.company.id, input.id),
  assign: ({ actor, input }) => assignSite(context, actor.company.id, input),
});
