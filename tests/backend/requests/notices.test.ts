import { feedOf } from '../../support/announcements';
import { ok, type Person } from '../../support/company';
import { scheduledCompany } from '../../support/patterns';
import { ask, decide, permission } from '../../support/requests';

const at = scheduledCompany();

const toldOf = async (person: Person) =>
  (await feedOf(person, { after: 0 })).items.map(({ targetId }: any) => targetId);
const change = (person: Person, fields: object) => ok(at.admin.api.patch(`/admin/employees/${person.id}`, fields));

test('a cancelled request leaves no notice and no count', async () => {
  const { id } = await ask(at.employee, permission());
  const { cursor, items } = await feedOf(at.manager, { after: 0 });
  expect(items).toMatchObject([
    { body: 'Sample Employee: Permission, 11 Jan 2027 · 09:00 – 11:00', requestKind: 'permission' },
  ]);
  await ok(at.employee.api.post(`/requests/${id}/cancel`));
  expect(await toldOf(at.manager)).toEqual([]);
  expect((await feedOf(at.manager, { after: cursor })).retracted).toEqual([`request_submitted:${id}`]);
  expect((await ok(at.manager.api.get('/requests/counts'))).approvals.permission).toBe(0);
});

test('the notice of a pending request moves to whoever now decides it, and only then', async () => {
  const { admin, manager, employee } = at;
  const successor = await at.company.addPerson({ isApprover: true });
  const { id } = await ask(employee, permission());
  const told = () => Promise.all([manager, successor, admin].map(toldOf));

  await change(employee, { managerId: successor.id });
  expect(await told()).toEqual([[], [id], []]);
  const { cursor } = await feedOf(successor, { after: 0 });
  await change(employee, { position: 'Senior associate' });
  expect((await feedOf(successor, { after: 0 })).cursor).toBe(cursor);

  await change(successor, { isApprover: false });
  expect(await told()).toEqual([[], [], [id]]);
  await change(manager, { isAdmin: true });
  expect(await told()).toEqual([[id], [], [id]]);
  await ok(decide(admin, { id }));
  expect(await told()).toEqual([[], [], []]);
});
