import type { Me } from '@/domain/people/people';
import type { Context } from '../../context';
import { sharedRead } from '../../database/sharedRead';
import { found } from '../../errors';
import { toEmployee } from '../people/directory';
import { leaveOf } from '../requests/leaveBalances';
import { calendarOf } from '../schedule/calendars';
import { companyZones } from '../schedule/zones';
import { todayOf, type Actor } from '../auth/sessions';

const withManagerAndSites = sharedRead()('id', (db, { keys }) =>
  db
    .selectFrom('employees')
    .leftJoin('employees as manager', 'manager.id', 'employees.managerId')
    .leftJoin('employeeLocations', 'employeeLocations.employeeId', 'employees.id')
    .selectAll('employees')
    .select(['manager.fullName as managerName', 'locationId'])
    .where('employees.id', 'in', keys),
);

export async function describeMe(context: Context, actor: Actor): Promise<Me> {
  const { company, pastHours, sites } = actor.workplace;
  const db = context.store.read;
  const [rows, leave] = await Promise.all([
    withManagerAndSites(db, { keys: [actor.id] }),
    leaveOf(db, actor, todayOf(context, actor)),
  ]);
  const row = found(rows[0], 'Employee');
  const assigned = new Set(rows.map(({ locationId }) => locationId));
  return {
    employee: toEmployee(row),
    company,
    manager: row.managerId && row.managerName ? { id: row.managerId, fullName: row.managerName } : null,
    locations: sites.filter(({ id }) => assigned.has(id)),
    ...calendarOf(actor.workplace, actor.id),
    pastHours,
    zones: companyZones(context, actor.workplace),
    storeId: context.storeId,
    canMail: context.settings.mail !== null,
    ...leave,
  };
}
