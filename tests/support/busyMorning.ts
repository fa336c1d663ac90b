import { addCompany, jakarta, ok, SITE, type Person } from './company';
import { addPattern, assign, EVENINGS, NIGHTS, week } from './patterns';
import { addLeaveType, ask, decide, leave } from './requests';
import type { TestServer } from './server';

/** A team with one person in each state, at 09:40 on Tuesday 2027-01-12. */
export async function addBusyMorning(server: TestServer) {
  await server.setTime(jakarta('2027-01-11 05:00'));
  const company = await addCompany(server);
  const depot = await ok(company.admin.api.post('/admin/locations', { ...SITE, name: 'Depot' }));
  const manager = await company.addPerson({ fullName: 'Sample Manager', isApprover: true });
  const add = (name: string, more?: object) =>
    company.addPerson({ fullName: `Sample ${name}`, managerId: manager.id, ...more });
  const warehouse = { department: 'Warehouse', locationIds: [depot.id] };
  const team = {
    punctual: await add('Punctual'),
    branch: await add('Branch'),
    missing: await add('Missing'),
    away: await add('Away'),
    partTime: await add('Part-timer'),
    night: await add('Night', warehouse),
    evening: await add('Evening', warehouse),
  };
  const follow = async (person: Person, name: string, days: typeof NIGHTS, more?: object) =>
    assign(company, [person], await addPattern(company, days, { name, ...more }));
  await follow(team.branch, 'Branch', week({ start: '09:00' }), { timezone: 'Asia/Jayapura' });
  await follow(team.partTime, 'Part time', week({ start: '09:00' }, '--xxx--'));
  await follow(team.night, 'Nights', NIGHTS);
  await follow(team.evening, 'Evenings', EVENINGS);
  const annual = await addLeaveType(company);
  await ok(decide(manager, await ask(team.away, leave(annual, '2027-01-12'))));

  for (const [time, person, kind] of [
    ['01-11 21:55', team.night, 'in'],
    ['01-12 06:00', team.night, 'out'],
    ['01-12 07:30', team.branch, 'in'],
    ['01-12 08:54', team.punctual, 'in'],
  ] as const) {
    await server.setTime(jakarta(`2027-${time}`));
    await ok(person.clock(kind));
  }
  await server.setTime(jakarta('2027-01-12 09:40'));
  return { company, admin: company.admin, manager, depot, annual, ...team };
}
