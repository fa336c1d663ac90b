import type { Me } from '@/domain/people/people';
import type { Context } from '../../context';
import { employeeRecord } from '../people/directory';
import { leaveOf } from '../requests/leaveBalances';
import { calendarOf } from '../schedule/calendars';
import { companyZones } from '../schedule/zones';
import { todayOf, type Actor } from '../auth/sessions';

export async function describeMe(context: Context, actor: Actor): Promise<Me> {
  const { company, pastHours, sites } = actor.workplace;
  const db = context.store.read;
  const { manager, locationIds, hasPassword, ...employee } = await employeeRecord(db, company.id, actor.id);
  const locations = sites.filter((site) => locationIds.includes(site.id));
  return {
    employee: { ...employee, email: employee.email ?? '' },
    company,
    manager,
    locations,
    ...calendarOf(actor.workplace, actor.id),
    pastHours,
    zones: companyZones(context, actor.workplace),
    storeId: context.storeId,
    ...(await leaveOf(db, actor, todayOf(context, actor))),
  };
}
