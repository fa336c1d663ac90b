import { randomUUID } from 'node:crypto';
import { openContext } from '../../backend/src/context';
import { apiRoutes } from '../../backend/src/routes';
import { readSettings } from '../../backend/src/settings';
import { addCompany, client, jakarta, metresAway, ok, PASSWORD, SITE, type Person } from '../support/company';
import { addLeaveType, ask, attach, claim, formWith, leave, PDF, permission, PNG } from '../support/requests';
import { scratchDir, startServer, type TestServer } from '../support/server';

const DAY = '2027-01-11';

// The statuses for nobody, a colleague, another team's manager, an inactive employee and another company's HR.
const anyone = (status: number) => [status, status, status, status, status];
const signedIn = (status: number) => [401, status, status, 401, status];
const hrOnly = (status: number) => [401, 403, 403, 401, status];
const APPROVERS = [401, 403, 200, 401, 200];
const PRIVATE = [401, 403, 403, 401, 404];
const sameCompany = (status: number) => [401, status, status, 401, 404];

let server: TestServer;
let owner: Person;
let callers: Pick<Person, 'api'>[];
let records: Record<string, string>;
let readRecords: () => Promise<unknown[]>;
let recordsBefore: unknown[];

const STRANGER = { email: 'stranger@sample.example', password: PASSWORD };
const NEW_EMPLOYEE = { fullName: 'Sample Starter', department: 'Sales', position: 'Associate', joinDate: DAY };
const STAFF_LIST = `Employee No,Full Name,Email,Department,Position,Join Date\n7,Sample Import,import@sample.example,Sales,Associate,${DAY}`;

/** Each path names the owner's record that it is called with. */
const ROUTES: [route: string, statuses: number[], body?: object | (() => object)][] = [
  ['GET /health', anyone(200)],
  ['POST /auth/login', anyone(401), STRANGER],
  ['POST /auth/reset-code', anyone(200), STRANGER],
  ['POST /auth/reset', anyone(422), () => ({ email: owner.email, code: '12345678', password: 'another password' })],
  ['POST /setup/check', anyone(403), { token: '' }],
  ['POST /setup', anyone(403), { token: '' }],
  ['POST /setup/sample', anyone(403), { token: '' }],

  ['GET /me', signedIn(200)],
  ['PUT /me', signedIn(200), () => ({ id: owner.id, phone: '+62 21 555 0100', isAdmin: true, isApprover: true })],
  ['GET /photos/:photo', sameCompany(200)],
  ['POST /attendance-events', signedIn(201), () => owner.tap('in', { employeeId: owner.id, note: 'Visiting' })],
  ['GET /attendance/today', signedIn(200)],
  ['GET /attendance?month=2027-01&employeeId=:owner', signedIn(200)],
  ['GET /announcements', signedIn(200)],
  ['GET /announcements/:announcement', sameCompany(200)],
  ['POST /announcements/:announcement/read', sameCompany(204)],
  ['POST /announcements/read-all', signedIn(204)],
  ['GET /notifications?after=0', signedIn(200)],
  ['POST /devices', signedIn(204), { token: 'sample-device', platform: 'ios' }],
  ['DELETE /devices/:device', signedIn(204)],

  ['GET /requests', signedIn(200)],
  ['GET /requests/counts', signedIn(200)],
  ['GET /approvals', APPROVERS],
  ['POST /requests', signedIn(201), () => permission({ employeeId: owner.id, submit: false })],
  ['GET /requests/:pending', PRIVATE],
  ['PUT /requests/:draft', PRIVATE, { amount: '1.00' }],
  ['DELETE /requests/:draft', PRIVATE],
  ['POST /requests/:draft/submit', PRIVATE],
  ['POST /requests/:pending/cancel', PRIVATE],
  ['POST /requests/:pending/decide', PRIVATE, { decision: 'approved' }],
  ['POST /attachments', PRIVATE, () => formWith('file', PDF, 'receipt.pdf', { requestId: records.draft! })],
  ['GET /attachments/:receipt', PRIVATE],
  ['DELETE /attachments/:draftReceipt', PRIVATE],

  ['GET /team/flags?employeeId=:owner', APPROVERS],
  ['GET /team/flags/count', APPROVERS],
  ['GET /team/members?scope=company', hrOnly(200)],
  ['GET /team/:owner/attendance?month=2027-01', PRIVATE],
  ['GET /team/:owner/days/:day', PRIVATE],
  ['POST /team/:owner/days/:day/accept', PRIVATE],
  ['POST /team/:owner/days/:day/corrections', PRIVATE, { kind: 'in', at: jakarta(`${DAY} 08:00`), reason: 'Early' }],
  ['POST /team/:owner/accept-all', PRIVATE],

  ['PATCH /admin/company', hrOnly(200), () => ({ id: records.company, graceMinutes: 0 })],
  ['GET /admin/employees', hrOnly(200)],
  ['POST /admin/employees', hrOnly(201), { ...NEW_EMPLOYEE, employeeNo: '6', email: 'starter@sample.example' }],
  ['POST /admin/employees/import', hrOnly(200), () => formWith('file', Buffer.from(STAFF_LIST), 'staff.csv')],
  ['GET /admin/employees/export', hrOnly(200)],
  ['GET /admin/employees/template', hrOnly(200)],
  ['POST /admin/employees/reset-codes', hrOnly(201)],
  ['GET /admin/employees/:owner', PRIVATE],
  ['PATCH /admin/employees/:owner', PRIVATE, { status: 'inactive' }],
  ['POST /admin/employees/:owner/reset-code', PRIVATE],
  ['GET /admin/employees/:owner/balances', PRIVATE],
  ['PUT /admin/employees/:owner/balances', PRIVATE, () => ({ leaveTypeId: records.type, year: 2027, entitled: 0 })],
  ['GET /admin/locations', hrOnly(200)],
  ['POST /admin/locations', hrOnly(201), { ...SITE, name: 'Depot' }],
  ['PATCH /admin/locations/:site', PRIVATE, { archived: true }],
  ['GET /admin/holidays', hrOnly(200)],
  ['POST /admin/holidays', hrOnly(201), { date: '2027-03-01', name: 'Sample holiday' }],
  ['PATCH /admin/holidays/:holiday', PRIVATE, { archived: true }],
  ['GET /admin/leave-types', hrOnly(200)],
  ['POST /admin/leave-types', hrOnly(201), { name: 'Study leave', annualDays: 2 }],
  ['PATCH /admin/leave-types/:type', PRIVATE, { archived: true }],
  ['GET /admin/announcements', hrOnly(200)],
  ['POST /admin/announcements', hrOnly(201), { title: 'Elsewhere', body: 'For another company' }],
  ['GET /admin/announcements/:announcement', PRIVATE],
  ['PATCH /admin/announcements/:announcement', PRIVATE, { archived: true }],
  ['GET /admin/announcements/:announcement/readers', PRIVATE],
  ['GET /admin/requests', hrOnly(200)],
  ['GET /admin/timesheet?month=2027-01&employeeId=:owner', hrOnly(200)],

  // Last, since it ends the callers' sessions.
  ['POST /auth/logout', signedIn(204)],
];

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${DAY} 09:00`) });
  const company = await addCompany(server);
  const hr = company.admin.api;
  owner = (await company.addTeam()).employee;
  const inactive = await company.addPerson({ isAdmin: true, isApprover: true });
  await ok(hr.patch(`/admin/employees/${inactive.id}`, { status: 'inactive' }));
  const colleague = await company.addPerson();
  const otherManager = await company.addPerson({ isApprover: true });
  callers = [{ api: client(server) }, colleague, otherManager, inactive, (await addCompany(server)).admin];

  await ok(owner.clock('in', { ...metresAway(500), note: 'At a customer' }));
  const type = await addLeaveType(company);
  await ask(owner, leave(type, '2027-02-01'));
  const [draft, pending] = [await ask(owner, claim()), await ask(owner, claim())];
  const { employee } = await ok(owner.api.put('/me', formWith('photo', PNG, 'photo.png')));
  records = {
    company: company.id,
    owner: owner.id,
    site: company.site.id,
    type: type.id,
    draft: draft.id,
    pending: pending.id,
    draftReceipt: (await ok(attach(owner, draft))).id,
    receipt: (await ok(attach(owner, pending))).id,
    photo: employee.photoUrl.split('/').at(-1),
    holiday: (await ok(hr.post('/admin/holidays', { date: '2027-05-03', name: 'Sample holiday' }))).id,
    announcement: (await ok(hr.post('/admin/announcements', { title: 'Welcome', body: 'For our staff' }))).id,
    device: randomUUID(),
    day: DAY,
  };
  await ok(owner.api.post(`/requests/${pending.id}/submit`));
  const paths = ['/me', '/requests', '/announcements', '/attendance?month=2027-01'];
  readRecords = () => Promise.all(paths.map((path) => ok(owner.api.get(path))));
  recordsBefore = await readRecords();
});

test('the table lists every route of the API', async () => {
  const stopping = new AbortController();
  const settings = readSettings({ DATA_DIR: scratchDir(), DATABASE_URL: ':memory:' });
  const context = await openContext(settings, Date.now, stopping.signal);
  const served = apiRoutes(context).stack.flatMap(({ route }) =>
    route ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) : [],
  );
  stopping.abort();
  await context.store.close();
  const shapes = (routes: string[]) => routes.map((route) => route.replace(/\?.*/, '').replace(/:\w+/g, ':')).sort();
  expect(shapes(ROUTES.map(([route]) => route))).toEqual(shapes(served));
});

describe.each(ROUTES.map(([route, statuses, body]) => ({ route, statuses, body })))('$route', (row) => {
  test("answers each caller by their rights, and neither shows nor changes the owner's records", async () => {
    const [method, url] = row.route.replace(/:(\w+)/g, (_, name) => records[name]!).split(' ');
    const answers = [];
    for (const { api } of callers) {
      answers.push(await api.request({ method, url, data: typeof row.body === 'function' ? row.body() : row.body }));
    }
    const statuses = answers.map(({ status }) => status);
    expect(statuses).toEqual(row.statuses);
    if (url!.startsWith('/admin')) expect(statuses.slice(0, 4)).toEqual([401, 403, 403, 401]);

    const bodies = answers.map(({ data }) => JSON.stringify(data));
    for (const secret of [owner.id, owner.email, records.pending]) expect(bodies.join()).not.toContain(secret);
    for (const name of ['company', 'site', 'type', 'holiday', 'announcement']) {
      expect(bodies.at(-1)).not.toContain(records[name]);
    }
    expect(await readRecords()).toEqual(recordsBefore);
  });
});
