import { addCompany, ok, type Person } from '../../support/company';
import { scheduledCompany } from '../../support/patterns';
import {
  addLeaveType,
  ask,
  attach,
  balanceOf,
  claim,
  decide,
  idsIn,
  leave,
  permission,
  submitClaim,
} from '../../support/requests';

const at = scheduledCompany();

const notificationsOf = async (person: Person) => (await ok(person.api.get('/notifications?after=0'))).items;
const change = (person: Person, fields: object) =>
  ok(at.company.admin.api.patch(`/admin/employees/${person.id}`, fields));

test('a submission notifies the approver, and approving twice charges, records and notifies once', async () => {
  const annual = await addLeaveType(at.company);
  const request = await ask(at.employee, leave(annual, '2027-01-11', '2027-01-13', { endHalf: true }));
  expect(await notificationsOf(at.manager)).toMatchObject([{ type: 'request_submitted', targetId: request.id }]);
  expect(await notificationsOf(at.company.admin)).toEqual([]);

  const responses = await Promise.all([decide(at.manager, request), decide(at.manager, request)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await balanceOf(at.employee, annual)).toMatchObject({ used: 2.5 });
  expect((await ok(at.employee.api.get(`/requests/${request.id}`))).timeline).toMatchObject([
    { status: 'pending', by: { id: at.employee.id } },
    { status: 'approved', by: { id: at.manager.id } },
  ]);
  expect(await notificationsOf(at.employee)).toMatchObject([
    { title: 'Leave request approved', body: 'Annual leave, 11 – 13 Jan 2027 · 2.5 days', targetId: request.id },
  ]);
});

test('a rejection needs a reason, and is final', async () => {
  const request = await ask(at.employee, permission());
  expect(await decide(at.manager, request, 'rejected', '  ')).toMatchObject({
    status: 422,
    data: { fields: { reason: expect.any(String) } },
  });
  expect(await ok(decide(at.manager, request, 'rejected', 'Stock-taking'))).toMatchObject({
    status: 'rejected',
    decisionNote: 'Stock-taking',
  });
  expect((await decide(at.manager, request)).status).toBe(409);
  expect((await at.employee.api.post(`/requests/${request.id}/cancel`)).status).toBe(409);
  expect(await at.employee.day('2027-01-11')).toBeUndefined();
});

test('when a cancellation races an approval, exactly one of them counts', async () => {
  const request = await ask(at.employee, permission());
  const [approval, cancellation] = await Promise.all([
    decide(at.manager, request),
    at.employee.api.post(`/requests/${request.id}/cancel`),
  ]);
  expect([approval.status, cancellation.status].sort()).toEqual([200, 409]);
  expect((await at.employee.day('2027-01-11')) !== undefined).toBe(approval.status === 200);
});

test('approvals are listed longest waiting first, filtered, paged and counted', async () => {
  const [first, second] = [await ask(at.employee, permission()), await submitClaim(at.employee)];
  await ask(at.employee, claim());
  await ask(at.manager, permission());
  expect(await idsIn(at.manager, '/approvals')).toEqual([first.id, second.id]);
  expect(await idsIn(at.manager, '/approvals?kind=reimbursement')).toEqual([second.id]);
  const { nextCursor } = await ok(at.manager.api.get('/approvals?limit=1'));
  expect(await idsIn(at.manager, `/approvals?cursor=${nextCursor}`)).toEqual([second.id]);
  expect(await ok(at.manager.api.get('/requests/counts'))).toEqual({
    pending: { leave: 0, permission: 1, reimbursement: 0 },
    approvals: { leave: 0, permission: 1, reimbursement: 1 },
  });
  expect((await at.employee.api.get('/approvals')).status).toBe(403);
});

test("only the owner, their manager and HR read a request and its receipts, and a draft is the owner's alone", async () => {
  const colleague = await at.company.addPerson({ managerId: at.manager.id });
  const otherManager = await at.company.addPerson({ isApprover: true });
  const outsider = (await addCompany(at.server)).admin;
  const draft = await ask(at.employee, claim());
  const receipt = await ok(attach(at.employee, draft));
  const statuses = (call: (person: Person) => Promise<{ status: number }>, people: Person[]) =>
    Promise.all(people.map(async (person) => (await call(person)).status));
  const others = [at.manager, at.company.admin, colleague, otherManager, outsider];
  const readers = [`/requests/${draft.id}`, `/attachments/${receipt.id}`].map(
    (path) => (person: Person) => person.api.get(path),
  );

  for (const read of readers) expect(await statuses(read, others)).toEqual([403, 403, 403, 403, 404]);
  await ok(at.employee.api.post(`/requests/${draft.id}/submit`));
  for (const read of readers) expect(await statuses(read, others)).toEqual([200, 200, 403, 403, 404]);

  const ownerOnly = [
    (person: Person) => person.api.post(`/requests/${draft.id}/cancel`),
    (person: Person) => person.api.put(`/requests/${draft.id}`, claim()),
    (person: Person) => person.api.delete(`/requests/${draft.id}`),
    (person: Person) => person.api.delete(`/attachments/${receipt.id}`),
    (person: Person) => attach(person, draft),
  ];
  for (const call of ownerOnly) expect(await statuses(call, others)).toEqual([403, 403, 403, 403, 404]);
  const notTheManager = [at.employee, ...others.slice(1)];
  expect(await statuses((person) => decide(person, draft), notTheManager)).toEqual([403, 403, 403, 403, 404]);
});

test('a pending request follows a change of manager', async () => {
  const request = await ask(at.employee, permission());
  const successor = await at.company.addPerson({ isApprover: true });
  await change(at.employee, { managerId: successor.id });
  expect(await idsIn(at.manager, '/approvals')).toEqual([]);
  expect(await decide(at.manager, request)).toMatchObject({ status: 403, data: { message: 'Not allowed' } });
  expect(await ok(decide(successor, request))).toMatchObject({ approverId: successor.id });
});

test.each([
  ['there is no manager', () => change(at.employee, { managerId: null })],
  ['the manager is inactive', () => change(at.manager, { status: 'inactive' })],
  ['the manager has no approver rights', () => change(at.manager, { isApprover: false })],
])('HR is told and decides when %s', async (_name, removeApprover) => {
  await removeApprover();
  const request = await ask(at.employee, permission());
  expect(request).toMatchObject({ waitingFor: 'hr', approverId: null });
  expect(await notificationsOf(at.company.admin)).toMatchObject([{ targetId: request.id }]);
  expect(await idsIn(at.company.admin, '/admin/requests')).toEqual([request.id]);
  expect([401, 403]).toContain((await decide(at.manager, request)).status);
  expect(await ok(decide(at.company.admin, request))).toMatchObject({
    status: 'approved',
    approverId: at.company.admin.id,
  });
});

test("nobody decides their own request: the only administrator's waits for a second one", async () => {
  const { admin } = at;
  const request = await ask(admin, permission());
  expect(request).toMatchObject({ waitingFor: 'nobody', canDecide: false });
  expect((await decide(admin, request)).status).toBe(403);
  expect((await decide(at.manager, await ask(at.manager, permission()))).status).toBe(403);
  expect(await idsIn(admin, '/approvals')).not.toContain(request.id);
  await change(at.manager, { isAdmin: true });
  expect((await decide(at.manager, request)).status).toBe(200);
});
