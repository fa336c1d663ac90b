import { contract } from '@/domain/contract';
import type { Route } from '@/domain/contract/route';
import { addCompany, client, jakarta, ok, PASSWORD, SITE, type Person } from '../support/company';
import { companyWithRecords, DAY } from '../support/records';
import { formWith, PDF, permission } from '../support/requests';
import { startServer, type TestServer } from '../support/server';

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
const NEW_COMPANY = {
  name: 'Sample',
  timezone: 'UTC',
  currency: 'USD',
  adminName: 'Sample',
  adminEmail: STRANGER.email,
  password: PASSWORD,
  location: SITE,
};
const EARLY_IN = { kind: 'in', at: jakarta(`${DAY} 08:00`) };
const OWN_FIX = {
  add: [
    { kind: 'out', at: jakarta(`${DAY} 07:30`) },
    { kind: 'in', at: jakarta(`${DAY} 07:00`) },
  ],
  reason: 'Early',
};
const NEW_EMPLOYEE = { fullName: 'Sample Starter', department: 'Sales', position: 'Associate', joinDate: DAY };
const STAFF_LIST = `Employee No,Full Name,Email,Department,Position,Join Date\n7,Sample Import,import@sample.example,Sales,Associate,${DAY}`;

/** Each path names the owner's record that it is called with. */
const ROUTES: [route: string, statuses: number[], body?: object | (() => object)][] = [
  ['GET /health', anyone(200)],
  ['POST /auth/login', anyone(401), STRANGER],
  ['POST /auth/reset-code', anyone(200), STRANGER],
  ['POST /auth/reset', anyone(422), () => ({ email: owner.email, code: '12345678', password: 'another password' })],
  ['POST /setup/check', anyone(403), { token: '' }],
  ['POST /setup', anyone(403), { ...NEW_COMPANY, token: '' }],
  ['POST /setup/sample', anyone(403), { token: '', timezone: 'UTC' }],
  ['GET /openapi.json', anyone(200)],
  ['GET /time-zones', anyone(200)],

  ['GET /me', signedIn(200)],
  ['PUT /me', signedIn(200), () => ({ id: owner.id, phone: '+62 21 555 0100', isAdmin: true, isApprover: true })],
  ['GET /photos/:photo', sameCompany(200)],
  ['POST /attendance-events', signedIn(201), () => owner.tap('in', { employeeId: owner.id, note: 'Visiting' })],
  ['GET /home', signedIn(200)],
  ['GET /attendance/today', signedIn(200)],
  ['GET /attendance/:day', signedIn(200)],
  ['POST /attendance/:day/fixes/preview', signedIn(200), OWN_FIX],
  ['POST /attendance/:day/fixes', signedIn(201), OWN_FIX],
  ['POST /attendance/gaps/dismiss', signedIn(204), { dates: ['2027-01-08'] }],
  ['POST /fixes/:fix/cancel', PRIVATE],
  ['POST /fixes/:fix/decide', PRIVATE, { decision: 'approved' }],
  ['GET /announcements/changes', signedIn(200)],
  ['GET /announcements/:announcement/attachments/:file', sameCompany(200)],
  ['POST /announcements/:announcement/confirm', sameCompany(204), { version: 1 }],
  ['GET /attendance?month=2027-01&employeeId=:employee', signedIn(200)],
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
  ['GET /requests/:pendingRequest', PRIVATE],
  ['PUT /requests/:draftRequest', PRIVATE, { amount: '1.00' }],
  ['DELETE /requests/:draftRequest', PRIVATE],
  ['POST /requests/:draftRequest/submit', PRIVATE],
  ['POST /requests/:pendingRequest/cancel', PRIVATE],
  ['POST /requests/:pendingRequest/decide', PRIVATE, { decision: 'approved' }],
  ['POST /attachments', PRIVATE, () => formWith('file', PDF, 'receipt.pdf', { requestId: records.draftRequest! })],
  ['POST /uploads', signedIn(201), () => formWith('file', PDF, 'receipt.pdf', { clientId: records.device! })],
  ['GET /attachments/:attachment', PRIVATE],
  ['DELETE /attachments/:draftAttachment', PRIVATE],

  ['GET /team/flags?employeeId=:employee', APPROVERS],
  ['GET /team/flags/count', APPROVERS],
  ['GET /team/members?scope=company', hrOnly(200)],
  ['GET /team/:employee/attendance?month=2027-01', PRIVATE],
  ['GET /team/:employee/days/:day', PRIVATE],
  ['POST /team/:employee/days/:day/accept', PRIVATE],
  ['POST /team/:employee/days/:day/corrections', PRIVATE, { ...EARLY_IN, reason: 'Early' }],
  ['POST /team/:employee/days/:day/corrections/preview', PRIVATE, EARLY_IN],
  ['POST /team/:employee/days/:day/excuse', PRIVATE, { flag: 'late' }],
  ['GET /team/flags/next?afterEmployeeId=:employee&afterDate=:day', [401, 403, 200, 401, 404]],
  ['POST /team/accept', APPROVERS, () => ({ days: [{ employeeId: owner.id, date: DAY }] })],
  ['POST /team/excuse-on-time', APPROVERS, () => ({ employeeId: owner.id })],
  ['GET /team/today?locationId=:location', APPROVERS],
  ['GET /team/today/trend?scope=company', hrOnly(200)],
  ['POST /team/:employee/accept-all', PRIVATE],

  ['PATCH /admin/company', hrOnly(200), () => ({ id: records.company, graceMinutes: 0 })],
  ['GET /admin/employees', hrOnly(200)],
  ['POST /admin/employees', hrOnly(201), { ...NEW_EMPLOYEE, employeeNo: '6', email: 'starter@sample.example' }],
  ['POST /admin/employees/import', hrOnly(200), () => formWith('file', Buffer.from(STAFF_LIST), 'staff.csv')],
  ['POST /admin/employees/import/columns', hrOnly(200), () => formWith('file', Buffer.from(STAFF_LIST), 'staff.csv')],
  ['GET /admin/employees/ids', hrOnly(200)],
  ['GET /admin/departments', hrOnly(200)],
  ['GET /admin/onboarding', hrOnly(200)],
  ['POST /admin/invitations', hrOnly(409), () => ({ employeeId: owner.id, origin: server.url })],
  ['GET /admin/employees/export', hrOnly(200)],
  ['GET /admin/employees/template', hrOnly(200)],
  ['POST /admin/employees/reset-codes', hrOnly(201)],
  ['GET /admin/employees/:employee', PRIVATE],
  ['PATCH /admin/employees/:employee', PRIVATE, { status: 'inactive' }],
  ['POST /admin/employees/:employee/reset-code', PRIVATE],
  ['GET /admin/employees/:employee/balances', PRIVATE],
  [
    'PUT /admin/employees/:employee/balances',
    PRIVATE,
    () => ({ leaveTypeId: records.leaveType, year: 2027, entitled: 0 }),
  ],
  ['GET /admin/locations', hrOnly(200)],
  ['POST /admin/locations', hrOnly(201), { ...SITE, name: 'Depot' }],
  ['PATCH /admin/locations/:location', PRIVATE, { archived: true }],
  ['GET /admin/locations/:location/staff', PRIVATE],
  ['POST /admin/locations/:location/staff', PRIVATE, { people: {} }],
  ['GET /admin/holidays', hrOnly(200)],
  ['POST /admin/holidays', hrOnly(201), { date: '2027-03-01', name: 'Sample holiday' }],
  ['PATCH /admin/holidays/:holiday', PRIVATE, { archived: true }],
  ['GET /admin/leave-types', hrOnly(200)],
  ['POST /admin/leave-types', hrOnly(201), { name: 'Study leave', annualDays: 2 }],
  ['PATCH /admin/leave-types/:leaveType', PRIVATE, { archived: true }],
  ['GET /admin/announcements', hrOnly(200)],
  ['POST /admin/announcements', hrOnly(201), { title: 'Elsewhere', body: 'For another company' }],
  ['GET /admin/announcements/:announcement', PRIVATE],
  ['PATCH /admin/announcements/:announcement', PRIVATE, { archived: true }],
  ['GET /admin/announcements/:announcement/readers', PRIVATE],
  ['POST /admin/announcements/:announcement/remind', PRIVATE],
  ['POST /admin/announcement-files', hrOnly(201), () => formWith('file', PDF, 'policy.pdf')],
  ['GET /admin/announcement-files/:file', PRIVATE],
  ['GET /admin/audiences', hrOnly(200)],
  ['POST /admin/audiences/count', hrOnly(200)],
  ['GET /admin/requests', hrOnly(200)],
  ['GET /admin/requests/export?status=approved', hrOnly(200)],
  [
    'POST /admin/requests/:approvedRequest/return-days',
    PRIVATE,
    { from: '2027-01-18', to: '2027-01-18', reason: 'Back' },
  ],
  ['GET /admin/patterns', hrOnly(200)],
  ['POST /admin/patterns', hrOnly(201), { name: 'Sample days', firstDate: DAY, days: [{}] }],
  ['PATCH /admin/patterns/:pattern', PRIVATE, { archived: true }],
  ['GET /admin/pattern-assignments?employeeId=:employee', PRIVATE],
  ['POST /admin/pattern-assignments', hrOnly(422), () => ({ employeeIds: [owner.id], patternId: null, from: DAY })],
  ['GET /admin/closings', hrOnly(200)],
  ['GET /admin/closings/preview?through=2027-01-10', hrOnly(200)],
  ['POST /admin/closings', hrOnly(201), { through: '2027-01-10' }],
  ['POST /admin/setup-link', hrOnly(409)],
  ['GET /admin/timesheet?month=2027-01&employeeId=:employee', hrOnly(200)],

  // Last, since it ends the callers' sessions.
  ['POST /auth/logout', signedIn(204)],
];

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${DAY} 09:00`) });
  const made = await companyWithRecords(server);
  const { company } = made;
  const hr = company.admin.api;
  [owner, records] = [made.owner, { ...made.records, day: DAY }];
  const inactive = await company.addPerson({ isAdmin: true, isApprover: true });
  await ok(hr.patch(`/admin/employees/${inactive.id}`, { status: 'inactive' }));
  const colleague = await company.addPerson();
  const otherManager = await company.addPerson({ isApprover: true });
  callers = [{ api: client(server) }, colleague, otherManager, inactive, (await addCompany(server)).admin];

  const paths = ['/me', '/requests', '/announcements', '/attendance?month=2027-01'];
  readRecords = () => Promise.all(paths.map((path) => ok(owner.api.get(path))));
  recordsBefore = await readRecords();
});

test('the table lists every route of the API', () => {
  const served = Object.values(contract).flatMap((routes) =>
    Object.values<Route>(routes).map(({ method, path }) => `${method} ${path}`),
  );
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
    // These two name what they passed over by the id that they were given.
    const id = ['/team/accept', '/admin/pattern-assignments'].includes(url!) ? records.event : owner.id;
    for (const secret of [id, owner.email, records.pendingRequest]) expect(bodies.join()).not.toContain(secret);
    for (const name of ['company', 'location', 'leaveType', 'holiday', 'pattern', 'announcement']) {
      expect(bodies.at(-1)).not.toContain(records[name]);
    }
    expect(await readRecords()).toEqual(recordsBefore);
  });
});
