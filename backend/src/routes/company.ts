import type { Context } from '../context';
import { updateCompany } from '../services/company/companies';
import type { Handlers } from './serve';

export const companyRoutes = (context: Context): Handlers<'company'> => ({
  update: ({ actor, input }) => updateCompany(context, actor.company.id, input),
});
