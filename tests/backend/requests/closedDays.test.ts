import { ok } from '../../support/company';
import { scheduledCompany, week } from '../../support/patterns';
import { addLeaveType, ask, balanceOf, daysOff, decide, leave, permission } from '../../support/requests';

const at = scheduledCompany();
const CLOSED = { status: 409, data: { code: 'period_closed', message: expect.stringContaining('2027-01-12') } };

async function close(through: string | null, reason?: string) {
  await at.time('01-13 10:00');
  await ok(at.admin.api.post('/admin/closings', { through, reason }));
}

test('approvals that would change a closed day get 409, until it is reopened', async () => {
  const annual = await addLeaveType(at.company);
  const across = await ask(at.employee, leave(annual, '2027-01-12', '2027-01-13'));
  const [early, late] = [
    await ask(at.employee, permission()),
    await ask(at.employee, permission({ date: '2027-01-08' })),
  ];
  await close('2027-01-12');
  for (const request of [across, early]) expect(await decide(at.manager, request)).toMatchObject(CLOSED);
  expect([(await balanceOf(at.employee, annual)).used, await daysOff(at.employee)]).toEqual([0, []]);
  await ok(decide(at.manager, late, 'rejected', 'Too late'));

  await close(null, 'Forgotten leave');
  for (const request of [across, early]) await ok(decide(at.manager, request));
});

test('closed days of approved leave are neither given back nor charged again', async () => {
  const annual = await addLeaveType(at.company);
  const { id } = await ok(decide(at.manager, await ask(at.employee, leave(annual, '2027-01-11', '2027-01-15'))));
  await close('2027-01-12');
  const giveBack = (from: string) =>
    at.admin.api.post(`/admin/requests/${id}/return-days`, { from, to: '2027-01-15', reason: 'Back early' });
  expect(await giveBack('2027-01-12')).toMatchObject(CLOSED);
  await ok(giveBack('2027-01-15'));

  await at.follow(week({}, '---xx--'));
  expect(await daysOff(at.employee)).toEqual([
    ['2027-01-11', 1],
    ['2027-01-12', 1],
    ['2027-01-14', 1],
  ]);
  expect(await balanceOf(at.employee, annual)).toMatchObject({ used: 3 });
});
