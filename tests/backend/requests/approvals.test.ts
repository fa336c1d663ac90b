import { addCompany, jakarta, ok, type Person, type TestCompany } from '../../support/company';
import {
  addLeaveType,
  ask,
  attach,
  balanceOf,
  claim,
  decide,
  leave,
  permission,
  submitClaim,
} from '../../support/requests';
import { startServer, type TestServer } from '../../support/server';

let server: TestServer;
let company: TestCompany;
let manager: Person;
let employee: Person;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-06 10:00') });
});
beforeEach(async () => {
  company = await addCompany(server);
  ({ manager, employee } = await company.addTeam());
});

const notificationsOf = async (person: Person) => (await ok(person.api.get('/notifications?after=0'))).items;
const idsIn = async (person: Person, path: string) => (await ok(person.api.get(path))).items.map(({ id }: any) => id);
const change = (person: Person, fields: object) => ok(company.admin.api.patch(`/admin/employees/${person.id}`, fields));

test('a submission notifies the approver, and approving twice charges, records and notifies once', async () => {
  const annual = await addLeaveType(company);
  const request = await ask(employee, leave(annual, '2027-01-11', '2027-01-13', { endHalf: true }));
  expect(await notificationsOf(manager)).toMatchObject([{ type: 'request_submitted', targetId: request.id }]);
  expect(await notificationsOf(company.admin)).toEqual([]);

  const responses = await Promise.all([decide(manager, request), decide(manager, request)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await balanceOf(employee, annual)).toMatchObject({ used: 2.5 });
  expect((await ok(employee.api.get(`/requests/${request.id}`))).timeline).toMatchObject([
    { status: 'pending', by: { id: employee.id } },
    { status: 'approved', by: { id: manager.id } },
  ]);
  expect(await notificationsOf(employee)).toMatchObject([
    { title: 'Leave request approved', body: 'Annual leave, 11 – 13 Jan 2027 · 2.5 days', targetId: request.id },
  ]);
});

test('a rejection needs a reason, and is final', async () => {
  const request = await ask(employee, permission());
  expect(await decide(manager, request, 'rejected', '  ')).toMatchObject({
    status: 422,
    data: { fields: { reason: expect.any(String) } },
  });
  expect(await ok(decide(manager, request, 'rejected', 'Stock-taking'))).toMatchObject({
    status: 'rejected',
    decisionNote: 'Stock-taking',
  });
  expect((await decide(manager, request)).status).toBe(409);
  expect((await employee.api.post(`/requests/${request.id}/cancel`)).status).toBe(409);
  expect(await employee.day('2027-01-11')).toBeUndefined();
});

test('when a cancellation races an approval, exactly one of them counts', async () => {
  const request = await ask(employee, permission());
  const [approval, cancellation] = await Promise.all([
    decide(manager, request),
    employee.api.post(`/requests/${request.id}/cancel`),
  ]);
  expect([approval.status, cancellation.status].sort()).toEqual([200, 409]);
  expect((await employee.day('2027-01-11')) !== undefined).toBe(approval.status === 200);
});

test('approvals are listed longest waiting first, filtered, paged and counted', async () => {
  const [first, second] = [await ask(employee, permission()), await submitClaim(employee)];
  await ask(employee, claim());
  await ask(manager, permission());
  expect(await idsIn(manager, '/approvals')).toEqual([first.id, second.id]);
  expect(await idsIn(manager, '/approvals?kind=reimbursement')).toEqual([second.id]);
  const { nextCursor } = await ok(manager.api.get('/approvals?limit=1'));
  expect(await idsIn(manager, `/approvals?cursor=${nextCursor}`)).toEqual([second.id]);
  expect(await ok(manager.api.get('/requests/counts'))).toEqual({
    pending: { leave: 0, permission: 1, reimbursement: 0 },
    approvals: { leave: 0, permission: 1, reimbursement: 1 },
  });
  expect((await employee.api.get('/approvals')).status).toBe(403);
});

test("only the owner, their manager and HR read a request and its receipts, and a draft is the owner's alone", async () => {
  const colleague = await company.addPerson({ managerId: manager.id });
  const otherManager = await company.addPerson({ isApprover: true });
  const outsider = (await addCompany(server)).admin;
  const draft = await ask(employee, claim());
  const receipt = await ok(attach(employee, draft));
  const statuses = (call: (person: Person) => Promise<{ status: number }>, people: Person[]) =>
    Promise.all(people.map(async (person) => (await call(person)).status));
  const others = [manager, company.admin, colleague, otherManager, outsider];
  const readers = [`/requests/${draft.id}`, `/attachments/${receipt.id}`].map(
    (path) => (person: Person) => person.api.get(path),
  );

  for (const read of readers) expect(await statuses(read, others)).toEqual([403, 403, 403, 403, 404]);
  await ok(employee.api.post(`/requests/${draft.id}/submit`));
  for (const read of readers) expect(await statuses(read, others)).toEqual([200, 200, 403, 403, 404]);

  const ownerOnly = [
    (person: Person) => person.api.post(`/requests/${draft.id}/cancel`),
    (person: Person) => person.api.put(`/requests/${draft.id}`, claim()),
    (person: Person) => person.api.delete(`/requests/${draft.id}`),
    (person: Person) => person.api.delete(`/attachments/${receipt.id}`),
    (person: Person) => attach(person, draft),
  ];
  for (const call of ownerOnly) expect(await statuses(call, others)).toEqual([403, 403, 403, 403, 404]);
  const notTheManager = [employee, ...others.slice(1)];
  expect(await statuses((person) => decide(person, draft), notTheManager)).toEqual([403, 403, 403, 403, 404]);
});

test('a pending request follows a change of manager', async () => {
  const request = await ask(employee, permission());
  const successor = await company.addPerson({ isApprover: true });
  await change(employee, { managerId: successor.id });
  expect(await idsIn(manager, '/approvals')).toEqual([]);
  expect(await decide(manager, request)).toMatchObject({ status: 403, data: { message: 'Not allowed' } });
  expect(await ok(decide(successor, request))).toMatchObject({ approverId: successor.id });
});

test.each([
  ['there is no manager', () => change(employee, { managerId: null })],
  ['the manager is inactive', () => change(manager, { status: 'inactive' })],
  ['the manager has no approver rights', () => change(manager, { isApprover: false })],
])('HR is told and decides when %s', async (_name, removeApprover) => {
  await removeApprover();
  const request = await ask(employee, permission());
  expect(request).toMatchObject({ waitingFor: 'hr', approverId: null });
  expect(await notificationsOf(company.admin)).toMatchObject([{ targetId: request.id }]);
  expect(await idsIn(company.admin, '/admin/requests')).toEqual([request.id]);
  expect([401, 403]).toContain((await decide(manager, request)).status);
  expect(await ok(decide(company.admin, request))).toMatchObject({ status: 'approved', approverId: company.admin.id });
});

test("nobody decides their own request: the only administrator's waits for a second one", async () => {
  const { admin } = company;
  const request = await ask(admin, permission());
  expect(request).toMatchObject({ waitingFor: 'nobody', canDecide: false });
  expect((await decide(admin, request)).status).toBe(403);
  expect((await decide(manager, await ask(manager, permission()))).status).toBe(403);
  expect(await idsIn(admin, '/approvals')).not.toContain(request.id);
  await change(manager, { isAdmin: true });
  expect((await decide(manager, request)).status).toBe(200);
});
