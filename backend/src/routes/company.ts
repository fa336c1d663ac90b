import type { Context } from '../context';
import { updateCompany } from '../services/company/settings';
import { zoneChoices } from '../zoneRules';
import { wholeList } from './replies';
import type { Handlers } from './serve';

export const companyRoutes = (context: Context): Handlers<'company'> => ({
  update: ({ actor, input }) => updateCompany(context, actor.company.id, input),
  timeZones: async () => wholeList(zoneChoices(context.now())),
});
