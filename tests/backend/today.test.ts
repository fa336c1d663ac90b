import { addBusyMorning } from '../support/busyMorning';
import { jakarta, ok, SITE, type Person } from '../support/company';
import { NIGHTS, scheduledCompany, week } from '../support/patterns';
import { addLeaveType, ask, decide, leave, permission } from '../support/requests';
import { csvOf, importFile } from '../support/spreadsheets';

const at = scheduledCompany();
const todayOf = (viewer: Person, params: object = {}) => ok(viewer.api.get('/team/today', { params }));
const namesIn = ({ items }: any) => items.map(({ employee }: any) => employee.fullName.replace('Sample ', ''));

async function statesAt(...times: string[]) {
  const states = [];
  for (const time of times) {
    await at.time(time);
    states.push((await todayOf(at.manager)).items[0]?.state);
  }
  return states;
}

test('everyone is judged by their own schedule, and those who need attention come first', async () => {
  const { manager, admin, depot, punctual } = await addBusyMorning(at.server);
  const today = await todayOf(manager);
  expect(today).toMatchObject({
    counts: { in: 2, out: 1, absent: 1, expected: 1, leave: 1, off: 1 },
    lateCount: 1,
    departments: ['Operations', 'Warehouse'],
    locations: [{ name: 'Depot' }, { name: 'Head office' }],
    items: [
      { state: 'absent', dueAt: jakarta('2027-01-12 09:00') },
      { state: 'in', late: true, timezone: 'Asia/Jayapura' },
      { state: 'in', late: false, clockIn: jakarta('2027-01-12 08:54'), site: { name: 'Head office' } },
      { state: 'out', date: '2027-01-11', clockOut: jakarta('2027-01-12 06:00'), site: { name: 'Depot' } },
      { state: 'expected', dueAt: jakarta('2027-01-12 14:00') },
      { state: 'leave' },
      { state: 'off' },
    ],
  });
  expect(namesIn(today)).toEqual(['Missing', 'Branch', 'Punctual', 'Night', 'Evening', 'Away', 'Part-timer']);
  expect(JSON.stringify(today)).not.toMatch(/"lat"|"lng"/);

  const late = await todayOf(manager, { state: 'late' });
  expect([namesIn(late), late.counts]).toEqual([['Branch'], today.counts]);
  const atDepot = await todayOf(manager, { locationId: depot.id });
  expect([namesIn(atDepot), atDepot.counts.in]).toEqual([['Night', 'Evening'], 0]);
  expect(namesIn(await todayOf(manager, { department: 'Warehouse', state: 'out' }))).toEqual(['Night']);
  expect(namesIn(await todayOf(manager, { search: 'away sample' }))).toEqual(['Away']);
  const { nextCursor } = await todayOf(manager, { limit: 5 });
  expect(namesIn(await todayOf(manager, { limit: 5, cursor: nextCursor }))).toEqual(['Away', 'Part-timer']);

  expect(namesIn(await todayOf(admin, { scope: 'company', state: 'absent' }))).toEqual(['Manager', 'Missing']);
  expect((await manager.api.get('/team/today?scope=company')).status).toBe(403);
  expect((await manager.api.get('/team/today/trend?scope=company')).status).toBe(403);
  expect((await punctual.api.get('/team/today')).status).toBe(403);
});

test('a company of many hundreds is read another way, and gives the same answers beside another company', async () => {
  const [{ admin }] = [await addBusyMorning(at.server), await addBusyMorning(at.server)];
  const pages = () =>
    Promise.all(
      ['in', 'out', 'late', 'expected', 'leave', 'off'].map((state) => todayOf(admin, { scope: 'company', state })),
    );
  const searched = () => todayOf(admin, { scope: 'company', search: 'sample' });
  const [few, found] = [await pages(), await searched()];
  const row = (i: number) => ({
    'Employee No': `X${i}`,
    'Full Name': `Extra ${i}`,
    Department: 'Extras',
    Position: 'Extra',
    'Join Date': '2026-01-05',
  });
  await ok(importFile(admin, csvOf(Array.from({ length: 500 }, (_, i) => row(i)))));
  expect(await pages()).toMatchObject(
    few.map(({ items, counts, lateCount }) => ({
      items,
      lateCount,
      counts: { ...counts, absent: counts.absent + 500 },
    })),
  );
  const { items, counts, lateCount } = found;
  expect(await searched()).toMatchObject({ items, counts, lateCount });
  expect((await todayOf(admin, { scope: 'company' })).counts).toEqual({ ...counts, absent: counts.absent + 500 });
});

test('no filter is offered that would hold only the viewer', async () => {
  const annex = await ok(at.admin.api.post('/admin/locations', { ...SITE, name: 'Annex' }));
  const alone = await at.company.addPerson({ isAdmin: true, department: 'Payroll', locationIds: [annex.id] });
  const offersTo = async (viewer: Person) => {
    const { departments, locations } = await todayOf(viewer, { scope: 'company' });
    return [departments.includes('Payroll'), locations.some(({ id }: any) => id === annex.id)];
  };
  expect(await offersTo(alone)).toEqual([false, false]);
  expect(await offersTo(at.admin)).toEqual([true, true]);
});

test('the last 30 days count who was on time, late and on leave', async () => {
  const { admin, manager, depot } = await addBusyMorning(at.server);
  await ok(manager.clock('in'));
  const trend = async (viewer: Person, params: object) =>
    (await ok(viewer.api.get('/team/today/trend', { params }))).days;
  const days = await trend(admin, { scope: 'company' });
  expect([days.length, days[0], ...days.slice(-2)]).toEqual([
    30,
    { date: '2026-12-14', onTime: 0, late: 0, leave: 0 },
    { date: '2027-01-11', onTime: 1, late: 0, leave: 0 },
    { date: '2027-01-12', onTime: 1, late: 2, leave: 1 },
  ]);
  expect((await trend(manager, {})).at(-1)).toMatchObject({ onTime: 1, late: 1, leave: 1 });
  expect((await trend(admin, { scope: 'company', locationId: depot.id })).slice(-2)).toMatchObject([
    { onTime: 1 },
    { onTime: 0, late: 0, leave: 0 },
  ]);
});

test('someone is not in once their grace has run out, unless the day is a holiday', async () => {
  await ok(at.admin.api.post('/admin/holidays', { date: '2027-01-05', name: 'Founders’ Day' }));
  expect(await statesAt('01-04 09:10', '01-04 09:11', '01-05 12:00')).toEqual(['expected', 'absent', 'off']);
  expect((await todayOf(at.manager)).items[0].holiday).toBe('Founders’ Day');
});

test('permissions from the start, and half a day of leave, put off when someone is due', async () => {
  for (const [fromTime, toTime] of [
    ['09:00', '10:00'],
    ['10:00', '11:00'],
  ]) {
    await ok(decide(at.manager, await ask(at.employee, permission({ fromTime, toTime }))));
  }
  const half = leave(await addLeaveType(at.company), '2027-01-12', '2027-01-12', { startHalf: true });
  await ok(decide(at.manager, await ask(at.employee, half)));
  expect(await statesAt('01-11 11:10', '01-11 11:11')).toEqual(['expected', 'absent']);
  expect(await statesAt('01-12 13:10', '01-12 13:11')).toEqual(['expected', 'absent']);
});

test.each([
  ['no fixed start', week({}), {}, 'expected'],
  ['days that vary', week({ start: '09:00' }), { daysVary: true }, 'off'],
])('someone with %s is never missed', async (_, days, more, state) => {
  await at.follow(days, more);
  expect(await statesAt('01-11 08:00', '01-11 18:00')).toEqual(['expected', state]);
});

test('a night worker is in, or not in, through the night', async () => {
  await at.follow(NIGHTS);
  expect(await statesAt('01-04 21:00', '01-05 03:00', '01-05 10:00')).toEqual(['expected', 'absent', 'expected']);
  await at.work(at.employee, ['01-05 21:55']);
  expect(await statesAt('01-06 03:00')).toEqual(['in']);
});

test('someone who works past midnight stays in for as long as they can clock out', async () => {
  await at.work(at.employee, ['01-04 08:50']);
  expect(await statesAt('01-05 01:00', '01-05 05:00')).toEqual(['in', 'expected']);
});

test('the list follows who is employed, and who reports to whom', async () => {
  const change = (fields: object) => ok(at.admin.api.patch(`/admin/employees/${at.employee.id}`, fields));
  await change({ joinDate: '2027-01-05' });
  expect(await statesAt('01-04 12:00', '01-05 12:00')).toEqual([undefined, 'absent']);
  await change({ managerId: null });
  expect(await statesAt('01-05 12:00')).toEqual([undefined]);
  await change({ managerId: at.manager.id, status: 'inactive' });
  expect(await statesAt('01-05 12:00')).toEqual([undefined]);
});
