import { feedOf } from '../../support/announcements';
import { addCompany, ok, type Person } from '../../support/company';
import { scheduledCompany } from '../../support/patterns';
import { addLeaveType, ask, balanceOf, daysOff, decide, leave, permission, reload } from '../../support/requests';

const at = scheduledCompany();

let annual: { id: string };
/** From Thursday 14 to Tuesday 19 January, with a half last day. */
let request: { id: string };
beforeEach(async () => {
  annual = await addLeaveType(at.company);
  request = await ask(at.employee, leave(annual, '2027-01-14', '2027-01-19', { endHalf: true }));
  await ok(decide(at.manager, request));
});

function giveBack(from: string, to: string, { by = at.admin as Person, id = request.id, reason = 'Back early' } = {}) {
  return by.api.post(`/admin/requests/${id}/return-days`, { from: `2027-${from}`, to: `2027-${to}`, reason });
}
const used = async () => (await balanceOf(at.employee, annual)).used;

test('days given back lower the balance once, leave the history, and show on the timeline', async () => {
  const replies = await Promise.all([giveBack('01-18', '01-19'), giveBack('01-18', '01-19')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect([await used(), await daysOff(at.employee)]).toEqual([
    2,
    [
      ['2027-01-14', 1],
      ['2027-01-15', 1],
    ],
  ]);
  const returned = { startDate: '2027-01-18', endDate: '2027-01-19' };
  expect(await reload(at.employee, request)).toMatchObject({
    status: 'approved',
    days: 2,
    returned: [returned],
    timeline: [
      {},
      {},
      { by: { id: at.admin.id }, note: 'Back early', change: { daysBefore: 3.5, daysAfter: 2, returned } },
    ],
  });
  expect((await feedOf(at.employee, { after: 0 })).items.at(-1)).toMatchObject({
    title: 'Leave days given back',
    body: 'Annual leave, 18 – 19 Jan 2027 · 1.5 days',
  });
});

test('the dates are free again, and no change of schedule takes them back', async () => {
  await at.work(at.employee, ['01-18 09:00', '01-18 17:00']);
  expect((await at.employee.day('2027-01-18')).flags).toEqual(['on_leave']);
  await ok(giveBack('01-18', '01-19'));
  expect((await at.employee.day('2027-01-18')).flags).toEqual([]);

  const teammate = await at.company.addPerson({ managerId: at.manager.id });
  expect((await reload(at.manager, await ask(teammate, leave(annual, '2027-01-19')))).teamLeave).toEqual([]);
  expect((await at.employee.api.post('/requests', leave(annual, '2027-01-15', '2027-01-19'))).status).toBe(422);
  await ask(at.employee, leave(annual, '2027-01-19'));
  await at.follow([{}]);
  expect(await used()).toBe(4);
});

test('once both sides of a weekend are given back, the whole span can be asked for again', async () => {
  await ok(giveBack('01-14', '01-15'));
  expect(await ok(giveBack('01-18', '01-19'))).toMatchObject({ days: 0 });
  await ok(decide(at.manager, await ask(at.employee, leave(annual, '2027-01-14', '2027-01-19'))));
  expect(await used()).toBe(4);
});

test('it takes HR, a reason and dates within someone else’s approved leave', async () => {
  const own = await ask(at.admin, leave(annual, '2027-01-14'));
  await ok(decide(await at.company.addPerson({ isAdmin: true }), own));
  const [pending, other] = [await ask(at.employee, leave(annual, '2027-01-20')), await ask(at.employee, permission())];
  const replies = [
    await giveBack('01-13', '01-14'),
    await giveBack('01-14', '01-20'),
    await giveBack('01-15', '01-14'),
    await giveBack('01-14', '01-14', { reason: ' ' }),
    await giveBack('01-16', '01-17'),
    await giveBack('01-20', '01-20', { id: pending.id }),
    await giveBack('01-11', '01-11', { id: other.id }),
    await giveBack('01-14', '01-14', { id: own.id }),
    await giveBack('01-14', '01-14', { by: at.manager }),
    await giveBack('01-14', '01-14', { by: (await addCompany(at.server)).admin }),
  ];
  expect(replies.map(({ status, data }) => Object.keys(data.fields ?? {})[0] ?? status)).toEqual([
    ...['from', 'to', 'to', 'reason'],
    ...[409, 409, 409, 403, 403, 404],
  ]);
  expect(await used()).toBe(3.5);
});
