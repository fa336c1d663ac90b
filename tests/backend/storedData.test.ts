import { feedOf, listOf, titlesOf } from '../support/announcements';
import { attendance } from '../support/commands';
import { jakarta, ok, signIn, type Person } from '../support/company';
import { storeFromFixture } from '../support/fixtures';
import { balanceOf, decide, PDF, requestsOf } from '../support/requests';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let employee: Person;

const requestOf = async (kind: string) => (await requestsOf(employee)).find((request: any) => request.kind === kind);

async function timesheetDaysOf(employeeNo: string) {
  const admin = await signIn(server, '13fb413e@sample.example');
  const { items } = await ok(admin.api.get('/admin/timesheet', { params: { month: '2027-01', search: employeeNo } }));
  return items[0].days;
}

async function open(fixture: string) {
  const env = await storeFromFixture(fixture);
  server = await startServer({ env, time: jakarta('2027-01-14 09:00') });
  employee = await signIn(server, 'employee@sample.example');
}

describe.each(['schema-v1.sql', 'schema-v2.sql', 'schema-v3.sql'])('the database of %s', (fixture) => {
  beforeAll(() => open(fixture));

  test('keeps the company, the site and the manager', async () => {
    expect(await ok(employee.api.get('/me'))).toMatchObject({
      company: { name: 'Sample Company', timezone: 'Asia/Jakarta' },
      manager: { fullName: 'Sample Manager' },
      locations: [{ name: 'Head office' }],
      holidays: [{ date: '2027-01-01' }],
    });
  });

  test('keeps the history, with its refused tap, correction and review', async () => {
    expect(await employee.day('2027-01-11')).toMatchObject({ workedMinutes: 480, refused: [{ kind: 'in' }] });
    expect(await employee.day('2027-01-12')).toMatchObject({
      workedMinutes: 450,
      flags: expect.arrayContaining(['late']),
      awaitingReview: [],
      events: [{ note: 'Sample note: at a customer’s café' }, { occurredAt: jakarta('2027-01-12 17:00') }],
    });
  });

  test('keeps announcements, what was read, and notifications', async () => {
    expect(await listOf(employee)).toMatchObject({
      unreadCount: 1,
      items: [
        { title: 'Sample unread announcement', readAt: null },
        { title: 'Sample read announcement', readAt: jakarta('2027-01-13 10:05') },
      ],
    });
    expect(titlesOf(await feedOf(employee, { after: 0 }))).toContain('Sample unread announcement');
  });

  test('keeps requests and balances', async () => {
    const leave = await requestOf('leave');
    expect(leave).toMatchObject({ status: 'approved', startDate: '2027-02-01', days: 2 });
    expect(await balanceOf(employee, { id: leave.leaveTypeId })).toMatchObject({ entitled: 10, used: 2 });
    expect(await requestOf('permission')).toMatchObject({ status: 'rejected', decisionNote: 'Sample reason' });
  });

  test('lets the manager open the receipt of a waiting claim and approve it', async () => {
    const manager = await signIn(server, 'manager@sample.example');
    const claim = await requestOf('reimbursement');
    const receipt = manager.api.get(`/attachments/${claim.attachments[0].id}`, { responseType: 'arraybuffer' });
    expect(await ok(receipt)).toEqual(PDF);
    expect(await ok(decide(manager, claim))).toMatchObject({ status: 'approved', amount: '19.99' });
  });

  test('takes a new clock-in, knows a stored one when it is sent again, and gives a timesheet of old and new days', async () => {
    expect(await ok(employee.clock('in'))).toMatchObject({ withinRadius: true, flags: [] });
    const [{ id, clientId }] = (await employee.day('2027-01-11')).events;
    expect(await employee.clock('in', { clientId })).toMatchObject({ status: 200, data: { id } });

    await server.setTime(jakarta('2027-01-14 16:00'));
    await ok(employee.clock('out'));
    const worked = (await timesheetDaysOf('S-2')).filter((day: any) => day.status === 'worked');
    expect(worked.map((day: any) => [day.date, day.workedMinutes])).toEqual([
      ['2027-01-11', 480],
      ['2027-01-12', 450],
      ['2027-01-14', 420],
    ]);
  });
});

test('the database of schema-v2.sql keeps a brief day, and the Saturday that was free at the time', async () => {
  await open('schema-v2.sql');
  // No day is missing before the company's first clock event.
  await ok(employee.clock('in', { deviceTime: jakarta('2027-01-07 09:00') }));
  const days = (await timesheetDaysOf('S-1')).filter((day: any) => day.date >= '2027-01-08');
  expect(days).toMatchObject([
    { date: '2027-01-08' },
    { date: '2027-01-11' },
    { date: '2027-01-12' },
    { date: '2027-01-13', status: 'worked', workedMinutes: 330, lateness: 'late', flags: ['late'] },
  ]);
});

test('the database of schema-v3.sql keeps a night that a pattern joined, its fix, and a closed period', async () => {
  await open('schema-v3.sql');
  const manager = await signIn(server, 'manager@sample.example');
  expect(await manager.day('2027-01-13')).toMatchObject({
    schedule: { workStart: '22:00' },
    events: [{}, {}, { occurredAt: jakarta('2027-01-14 02:00') }],
    fixes: [{ status: 'pending' }],
  });
  expect((await ok(manager.api.get('/me'))).company.closedThrough).toBe('2027-01-11');
  expect(await attendance(server.env, 'check')).toMatchObject({ code: 0 });
});
