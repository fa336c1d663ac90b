import { parse } from 'csv-parse/sync';
import { addCompany, ok } from '../../support/company';
import { scheduledCompany } from '../../support/patterns';
import {
  addLeaveType,
  ask,
  claim,
  decide,
  idsIn,
  leave,
  permission,
  reload,
  submitClaim,
} from '../../support/requests';

const at = scheduledCompany();

const exported = async (query: string): Promise<any[]> =>
  parse(await ok(at.admin.api.get(`/admin/requests/export?${query}`)), { columns: true, bom: true });

test('HR finds requests by state, kind, person and date of decision, and exports them', async () => {
  const { admin, manager, employee } = at;
  const [first, second, refused] = [
    await submitClaim(employee),
    await submitClaim(manager),
    await submitClaim(employee),
  ];
  const [short, waiting] = [await ask(employee, permission()), await submitClaim(employee)];
  await ask(employee, claim());
  await at.time('01-05 23:59');
  await ok(decide(manager, first, 'approved', '=Fine\nby me'));
  await ok(decide(manager, refused, 'rejected', 'Private'));
  await at.time('01-06 00:00');
  await ok(decide(admin, second));
  await ok(decide(manager, short));

  const found = (query: string) => idsIn(admin, `/admin/requests?${query}`);
  expect(await found('status=approved')).toEqual([short.id, second.id, first.id]);
  expect(await found('status=approved&kind=reimbursement&from=2027-01-06')).toEqual([second.id]);
  expect(await found('status=approved&to=2027-01-05')).toEqual([first.id]);
  expect(await found('status=approved&search=manager')).toEqual([second.id]);
  expect([await found('status=pending'), await found('')]).toEqual([[waiting.id], []]);
  expect((await admin.api.get('/admin/requests?status=draft')).status).toBe(422);
  expect(await idsIn((await addCompany(at.server)).admin, '/admin/requests?status=approved')).toEqual([]);
  expect(await exported('status=approved&to=2027-01-05')).toMatchObject([
    {
      'Full Name': 'Sample Employee',
      Amount: '19.99',
      Currency: 'USD',
      Decided: '2027-01-05',
      'Decision Note': "'=Fine\nby me",
    },
  ]);

  expect(await idsIn(manager, '/approvals?status=approved')).toEqual([short.id, first.id]);
  expect(await idsIn(manager, '/approvals?status=rejected')).toEqual([refused.id]);
  await ok(admin.api.patch(`/admin/employees/${employee.id}`, { managerId: null }));
  expect(await idsIn(manager, '/approvals?status=approved')).toEqual([]);
});

test('an export of several batches holds each request once, also when all have one time', async () => {
  const time = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  const requests = await Promise.all(
    Array.from({ length: 230 }, (_, i) => ask(at.employee, permission({ fromTime: time(i), toTime: time(i + 1) }))),
  );
  const ids = (await exported('status=pending')).map((row) => row['Request ID']);
  expect(ids.sort()).toEqual(requests.map(({ id }) => id).sort());
});

test('the approver sees the balance, and the other leave of that type that is pending', async () => {
  const [annual, sick] = [await addLeaveType(at.company), await addLeaveType(at.company, { name: 'Sick leave' })];
  await ok(decide(at.manager, await ask(at.employee, leave(annual, '2027-01-08'))));
  await ask(at.employee, leave(annual, '2027-01-18', '2027-01-20'));
  await ask(at.employee, leave(sick, '2027-01-21'));
  expect(await reload(at.manager, await ask(at.employee, leave(annual, '2027-01-11', '2027-01-12')))).toMatchObject({
    charges: [{ year: 2027, days: 2, available: 9 }],
    alsoPending: [{ startDate: '2027-01-18', endDate: '2027-01-20', days: 3 }],
  });
});
