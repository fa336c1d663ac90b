import type { Me } from '@/domain/people/people';
import type { Context } from '../../context';
import { employeeRecord } from '../people/directory';
import { leaveOf } from '../requests/leaveBalances';
import { todayOf, type Actor } from '../auth/sessions';

export async function describeMe(context: Context, actor: Actor): Promise<Me> {
  const { company, holidays, pastHours, sites } = actor;
  const db = context.store.read;
  const { manager, locationIds, hasPassword, ...employee } = await employeeRecord(db, company.id, actor.id);
  const locations = sites.filter((site) => locationIds.includes(site.id));
  return {
    employee,
    company,
    manager,
    locations,
    holidays,
    pastHours,
    ...(await leaveOf(db, actor, todayOf(context, actor))),
  };
}
