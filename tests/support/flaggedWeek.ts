import { addCompany, jakarta, metresAway, ok } from './company';
import type { TestServer } from './server';

/**
 * A team on Friday 8 January 2027 at 18:00. Its employee worked off site on Monday, forgot Tuesday's clock-out, had no
 * signal on Wednesday morning and tapped In twice on Thursday. Friday is empty.
 */
export async function addFlaggedWeek(server: TestServer) {
  await server.setTime(jakarta('2027-01-04 08:00'));
  const company = await addCompany(server);
  const { manager, employee } = await company.addTeam();
  await ok(company.admin.api.patch(`/admin/employees/${employee.id}`, { employeeNo: '0042' }));
  const clockAt = async (time: string, kind: 'in' | 'out', more?: object) => {
    await server.setTime(jakarta(`2027-01-${time}`));
    return employee.clock(kind, more);
  };
  await ok(clockAt('04 08:50', 'in', { ...metresAway(570), accuracyM: 35, note: 'Visiting a customer' }));
  await ok(clockAt('04 17:00', 'out'));
  await ok(clockAt('05 09:00', 'in'));
  await ok(clockAt('06 12:10', 'in', { deviceTime: jakarta('2027-01-06 08:55') }));
  await ok(clockAt('06 17:00', 'out'));
  await ok(clockAt('07 06:00', 'in'));
  await clockAt('07 09:05', 'in');
  await ok(clockAt('07 17:05', 'out'));
  await server.setTime(jakarta('2027-01-08 18:00'));
  return { ...company, manager, employee };
}
