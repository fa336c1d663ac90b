import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { jakarta, metresAway, ok, SITE, type Person } from '../support/company';
import { addPattern, EVENINGS, NIGHTS } from '../support/patterns';
import { payrollCompany } from '../support/payroll';
import { csvOf, importFile } from '../support/spreadsheets';

const at = payrollCompany();

const PERIOD = { from: '2026-12-26', to: '2027-01-12' };
const dateOf = (n: number) => `2027-01-${String(4 + (n % 11)).padStart(2, '0')}`;

/** Nine days with a bit of everything, some of it left unsettled. */
async function playPeriod() {
  const { admin, employee, manager, company } = at;
  const dayWorker = await company.addPerson({ fullName: 'Sample Day Worker', managerId: manager.id });
  const [nights, evenings] = [await at.follow(NIGHTS), await addPattern(company, EVENINGS)];
  const [leaveType, plant] = [
    await at.addLeaveType(),
    await ok(admin.api.post('/admin/locations', { ...SITE, name: 'Plant' })),
  ];
  const holiday = await ok(admin.api.post('/admin/holidays', { date: '2027-01-06', name: 'Founders’ Day' }));
  const leave = (startDate: string, endDate: string) => ({
    kind: 'leave',
    leaveTypeId: leaveType.id,
    startDate,
    endDate,
  });
  const approved = await ok(at.approve(await ok(at.ask(dayWorker, leave('2027-01-11', '2027-01-14')))));
  const pending = await ok(at.ask(employee, leave('2027-01-07', '2027-01-08')));
  await at.work(dayWorker, ['01-04 09:30', '01-04 17:00'], { ...metresAway(2000), note: 'At a client' });
  await at.work(employee, ['01-04 21:55', '01-05 04:00']);
  await at.work(dayWorker, ['01-06 09:00', '01-06 13:00', '01-08 09:00']);
  await at.work(employee, ['01-12 22:20']);
  await at.time('01-13 05:00');
  return { people: [employee, dayWorker], nights, evenings, leaveType, plant, holiday, leave, approved, pending };
}

function callsOn(period: Awaited<ReturnType<typeof playPeriod>>): ((person: Person, n: number) => Promise<any>)[] {
  const { nights, evenings, leaveType, plant, holiday, leave, approved, pending } = period;
  const { post, patch, get } = at.admin.api;
  const edit = ({ id }: Person, changes: object) => patch(`/admin/employees/${id}`, changes);
  const event = (n: number) =>
    ({ kind: n % 2 ? 'in' : 'out', at: jakarta(`${dateOf(n)} ${10 + (n % 13)}:00`) }) as const;
  const hire = (n: number) => ({
    'Employee No': `H${n}`,
    'Full Name': 'Sample Hire',
    Department: 'Operations',
    Position: 'Clerk',
    'Join Date': dateOf(n),
  });
  const decided = async (call: Promise<any>, path: string) => {
    const reply = await call;
    return reply.status < 300
      ? at.manager.api.post(`${path}/${reply.data.id}/decide`, { decision: 'approved' })
      : reply;
  };
  return [
    (person, n) => edit(person, { joinDate: dateOf(n) }),
    (person, n) => edit(person, { leavingDate: dateOf(n) }),
    (person, n) => edit(person, { fullName: `Sample ${n}`, employeeNo: randomUUID(), department: `Unit ${n}` }),
    (person, n) => edit(person, { locationIds: [plant.id], offSite: n % 2 === 0 }),
    async (_, n) => {
      const { items } = await ok(get('/admin/employees?search=idle'));
      return edit(
        items[0],
        items[0].status === 'active' ? { status: 'inactive', leavingDate: dateOf(n) } : { status: 'active' },
      );
    },
    (_, n) => importFile(at.admin, csvOf([hire(n)])),
    (_, n) => patch(`/admin/locations/${at.company.site.id}`, { name: `Site ${n}`, archived: n % 2 === 0 }),
    (_, n) => patch(`/admin/leave-types/${leaveType.id}`, { name: `Leave ${n}` }),
    (_, n) => post('/admin/holidays', { date: dateOf(n), name: 'Added' }),
    (_, n) =>
      patch(`/admin/holidays/${holiday.id}`, [{ name: 'Renamed' }, { takeAway: true }, { date: '2028-01-06' }][n % 3]),
    (_, n) => patch(`/admin/patterns/${nights.id}`, { days: n % 2 ? EVENINGS : NIGHTS, timezone: 'Asia/Jayapura' }),
    ({ id }, n) =>
      post('/admin/pattern-assignments', { employeeIds: [id], patternId: n % 2 ? evenings.id : null, from: dateOf(n) }),
    (_, n) =>
      patch('/admin/company', {
        timezone: n % 2 ? 'America/Vancouver' : 'Asia/Tokyo',
        workdays: [n % 7],
        workStart: '06:00',
      }),
    (person, n) => person.clock(event(n).kind, { deviceTime: event(n).at, waited: true, note: 'Late tap' }),
    (person, n) => person.clock(event(n).kind, { note: 'Now' }),
    ({ id }, n) => post(`/team/${id}/days/${dateOf(n)}/corrections`, { ...event(n), reason: 'Forgot' }),
    ({ id }, n) => post(`/team/${id}/days/${dateOf(n)}/accept`, { excuseLate: n % 2 === 0 }),
    (person, n) =>
      decided(person.api.post(`/attendance/${dateOf(n)}/fixes`, { reason: 'Forgot', add: [event(n)] }), '/fixes'),
    (person, n) => decided(at.ask(person, leave(dateOf(n), '2027-01-15')), '/requests'),
    () => at.approve(pending),
    (_, n) =>
      post(`/admin/requests/${approved.id}/return-days`, {
        from: dateOf(7 + (n % 4)),
        to: '2027-01-14',
        reason: 'Came back',
      }),
  ];
}

/** The figures of the period's clocked days, as the person sees them. */
async function historyOf(person: Person) {
  const { days } = await ok(person.api.get('/attendance?month=2027-01'));
  return days
    .filter((day: any) => day.date <= PERIOD.to && day.clockIn)
    .map((day: any) => [day.clockIn, day.clockOut, day.workedMinutes, day.lateness, day.leftEarly]);
}

test.each([1, 2, 3])('after a closing, no sequence of calls changes that period’s figures (seed %i)', async (seed) => {
  await at.company.addPerson({ fullName: 'Sample Idle' });
  const period = await playPeriod();
  const views = () =>
    Promise.all([
      at.sheet(PERIOD),
      at.sheet({ from: '2027-01-06', to: '2027-01-08', department: 'Operations', search: 'sample' }),
      at.csv({ ...PERIOD, locationId: at.company.site.id }),
      ...period.people.map(historyOf),
    ]);
  await ok(at.close(PERIOD.to));
  const closed = await views();
  expect(closed[0].items.map((item: any) => item.totals.workedMinutes)).toEqual([0, 690, 365, 0, 0]);

  const calls = [...callsOn(period), ...callsOn(period)];
  const [order] = fc.sample(fc.shuffledSubarray(calls, { minLength: calls.length }), { seed, numRuns: 1 });
  const numbers = fc.sample(fc.nat(999), { seed, numRuns: calls.length, unbiased: true });
  let accepted = 0;
  for (const [step, call] of order!.entries()) {
    const n = numbers[step]!;
    await at.server.setTime(at.server.now() + n * 20_000);
    const { status, config } = await call(period.people[n < 500 ? 0 : 1]!, n);
    if (status < 300) accepted++;
    expect([config.url, status < 500, await views()]).toEqual([config.url, true, closed]);
  }
  expect(accepted).toBeGreaterThan(calls.length / 2);
  await ok(at.close(null, { reason: 'To see that the calls did change something' }));
  expect(await views()).not.toEqual(closed);
});
