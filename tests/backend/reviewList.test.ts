import { randomUUID } from 'node:crypto';
import { ok, type Person } from '../support/company';
import { week } from '../support/patterns';
import { AWAY, event, on, reviewedTeam } from '../support/reviewing';

const at = reviewedTeam();
const addReport = (fullName = 'Sample Second') => at.company.addPerson({ fullName, managerId: at.manager.id });
const datesOf = async (filter: object) => (await at.flagged(filter)).items.map(({ date }: any) => date.slice(5));
const seen = ({ employeeId, date, reviewKeys }: any) => ({ employeeId, date, reviewKeys });
const acceptDays = (days: object[], more = {}) =>
  ok(at.manager.api.post('/team/accept', { days: days.map(seen), ...more }));

test('the list filters by flag and date, and does not take a day in progress for a missing Out', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 17:00'], AWAY);
  await at.tap('01-12 09:00', 'in');
  await at.tap('01-13 09:00', 'in', AWAY);
  expect(await at.flagged({ flag: 'outside_radius' })).toMatchObject({
    total: 2,
    items: [{ workedMinutes: 480, events: [{ note: 'At a customer' }, {}] }, { date: '2027-01-13' }],
    byFlag: { outside_radius: 2, missing_clock_out: 1 },
  });
  expect(await datesOf({ flag: 'missing_clock_out' })).toEqual(['01-12']);
  expect(await datesOf({ from: '2027-01-12' })).toEqual(['01-12', '01-13']);
  expect(await datesOf({ flag: 'outside_radius', to: '2027-01-12' })).toEqual(['01-11']);
  expect((await at.flagged({ from: '2027-01-13' })).byFlag).toEqual({ outside_radius: 1 });
  expect((await at.manager.api.get('/team/flags?flag=%25')).status).toBe(422);
});

test('the next flagged day skips one that is left waiting, and comes round to it again', async () => {
  const second = await addReport();
  await at.tap('01-11 09:00', 'in', AWAY, second);
  await at.tap('01-11 09:00', 'in', AWAY);
  await at.tap('01-12 09:00', 'in', { mocked: true });
  const days = (await at.flagged()).items.map(({ employeeId, date }: any) => ({ employeeId, date }));
  const after = async ({ employeeId, date }: any, filter = {}) =>
    (
      await ok(
        at.manager.api.get('/team/flags/next', { params: { afterEmployeeId: employeeId, afterDate: date, ...filter } }),
      )
    ).next;
  expect(await Promise.all(days.map((day: any) => after(day)))).toEqual([days[1], days[2], days[0]]);
  expect(await after(days[1], { flag: 'mock_location' })).toBeNull();
});

describe('accepting many days', () => {
  test('goes across people, and leaves out and lists those that need a look', async () => {
    const [second, deviceId] = [await addReport(), randomUUID()];
    for (const person of [at.employee, second]) await at.work(person, ['01-04 09:00', '01-04 17:00'], AWAY);
    await at.tap('01-05 09:00', 'in');
    await at.work(at.employee, ['01-06 00:05', '01-06 23:34']);
    await at.work(at.employee, ['01-07 09:00', '01-07 17:00'], { mocked: true });
    await at.tap('01-08 09:00', 'in');
    await at.tap('01-08 17:00', 'out', { deviceTime: on('01-08 13:00'), sentAt: on('01-08 09:30') });
    await at.work(at.employee, ['01-11 09:00', '01-11 17:00'], { deviceId });
    await ok(at.admin.clock('in', { deviceId }));
    await at.time('01-12 18:00');
    await ok(at.askFix('01-12', { add: [event('in', '01-12 09:00'), event('out', '01-12 17:00')] }));

    const reasons = [
      'missing_clock_out',
      'long_day',
      'mock_location',
      'clock_changed',
      'shared_device',
      'fix_requested',
    ];
    const skipped = reasons.map((reason) => ({ employeeId: at.employee.id, reason }));
    expect(await acceptDays((await at.flagged()).items, { note: 'Trade fair' })).toMatchObject({
      accepted: 2,
      skipped,
    });
    expect((await second.day('2027-01-04')).reviews).toMatchObject([
      { note: 'Trade fair', author: { id: at.manager.id } },
    ]);
    expect(await ok(at.manager.api.post(`/team/${at.employee.id}/accept-all`))).toMatchObject({ accepted: 0, skipped });
    expect((await at.flagged()).total).toBe(6);
  });

  test('takes no flag unseen, no day twice, and nobody’s but the team’s', async () => {
    const stranger = await at.company.addPerson();
    for (const person of [stranger, at.manager, at.employee])
      await at.work(person, ['01-11 09:00', '01-11 17:00'], AWAY);
    await at.tap('01-12 09:00', 'in', AWAY);
    const [monday, tuesday] = (await at.flagged()).items;
    await at.tap('01-12 17:00', 'out', AWAY);
    const others = [stranger.id, at.manager.id, randomUUID()].map((employeeId) => ({ employeeId, date: monday.date }));
    const { accepted, skipped } = await acceptDays([monday, monday, tuesday, ...others]);
    expect([accepted, skipped.map(({ reason }: any) => reason)]).toEqual([
      1,
      ['nothing_to_accept', 'day_changed', 'not_allowed', 'not_allowed', 'not_allowed'],
    ]);
    expect((await stranger.day(monday.date)).reviews).toEqual([]);
    expect((await at.day('01-11')).reviews).toHaveLength(1);
  });

  test('counts each of a browser’s days, more than one write holds, and trusts it from then on', async () => {
    await ok(at.admin.api.patch('/admin/company', { flagBrowser: true }));
    const browser = { platform: 'web', deviceId: randomUUID() };
    for (let day = 4; day <= 30; day++) {
      const date = `01-${String(day).padStart(2, '0')}`;
      await at.work(at.employee, [`${date} 09:00`, `${date} 17:00`], browser);
    }
    expect(await acceptDays((await at.flagged()).items)).toEqual({ accepted: 27, skipped: [] });
    await at.tap('01-31 09:00', 'in', browser);
    expect((await at.flagged()).total).toBe(0);
  });
});

describe('after an outage', () => {
  let people: Person[];
  const lateness = () => Promise.all(people.map(async (person) => (await person.day('2027-01-11')).lateness));
  beforeEach(async () => {
    people = [at.employee, await addReport(), await addReport('Sample Third'), await addReport('Sample Twisted')];
    const taps = [
      { deviceTime: on('01-11 08:55') },
      { deviceTime: on('01-11 09:10'), ...AWAY },
      { deviceTime: on('01-11 09:11') },
      { deviceTime: on('01-11 10:55'), sentAt: on('01-11 13:00') },
    ];
    for (const [index, tap] of taps.entries()) await at.tap('01-11 11:00', 'in', tap, people[index]);
  });

  test('HR excuses in one step everyone whose tap was on time, and accepts no other flag', async () => {
    const excuse = (more = {}) => ok(at.admin.api.post('/team/excuse-on-time', { scope: 'company', ...more }));
    expect(await excuse({ preview: true })).toEqual({ excused: 2 });
    expect(await excuse({ from: '2027-01-12' })).toEqual({ excused: 0 });
    expect(await excuse()).toEqual({ excused: 2 });
    expect(await lateness()).toEqual(['excused', 'excused', 'late', 'late']);
    expect((await at.flagged()).items[0]).toMatchObject({
      employeeId: people[1]!.id,
      awaitingReview: ['outside_radius'],
    });
    expect(await excuse()).toEqual({ excused: 0 });
    expect((await at.manager.api.post('/team/excuse-on-time', { scope: 'company' })).status).toBe(403);
  });

  test('a manager who accepts them all excuses the same people', async () => {
    expect((await acceptDays((await at.flagged()).items, { excuseLate: true })).accepted).toBe(3);
    expect(await lateness()).toEqual(['excused', 'excused', 'late', 'late']);
  });
});

test('someone who is marked as working off site leaves the list', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 17:00'], AWAY);
  const [{ reviewKeys }] = (await at.flagged()).items;
  await ok(at.admin.api.patch(`/admin/employees/${at.employee.id}`, { offSite: true }));
  expect((await at.flagged()).total).toBe(0);
  expect(await ok(at.accept('01-11', { reviewKeys }))).toMatchObject({ flags: ['outside_radius'], reviews: [] });
});

test('the only administrator is told that their own day waits for someone else', async () => {
  await at.tap('01-11 09:00', 'in', AWAY, at.admin);
  expect(await at.flagged({ scope: 'company' }, at.admin)).toMatchObject({ total: 0, ownDays: 1 });
});

test('People lists those who have left last, with their leaving date', async () => {
  await addReport();
  await ok(at.admin.api.patch(`/admin/employees/${at.employee.id}`, { status: 'inactive', leavingDate: '2026-12-31' }));
  expect((await ok(at.manager.api.get('/team/members'))).items).toMatchObject([
    { fullName: 'Sample Second', status: 'active' },
    { fullName: 'Sample Employee', status: 'inactive', leavingDate: '2026-12-31' },
  ]);
});

test('a member’s month follows their own calendar, up to their own today', async () => {
  await at.follow(week({ start: '09:00' }, '-xxxxx-'), { timezone: 'Asia/Jayapura' });
  await at.time('01-04 23:00');
  const { emptyDays } = await ok(at.manager.api.get(`/team/${at.employee.id}/attendance?month=2027-01`));
  expect(emptyDays.slice(3).map(({ schedule }: any) => schedule)).toMatchObject([
    { date: '2027-01-04', isWorkday: false, timezone: 'Asia/Jayapura' },
    { date: '2027-01-05', isWorkday: true },
  ]);
});
