import { addCompany, jakarta, ok } from '../../support/company';
import { scheduledCompany } from '../../support/patterns';
import {
  addLeaveType,
  ask,
  attach,
  balanceOf,
  daysOff,
  decide,
  leave,
  permission,
  requestsOf,
} from '../../support/requests';

const at = scheduledCompany();

let annual: { id: string };
beforeEach(async () => {
  annual = await addLeaveType(at.company);
});

const send = (request: object) => at.employee.api.post('/requests', request);
const approved = async (request: object) => ok(decide(at.manager, await ask(at.employee, request)));
const entitle = (entitled: number, year = 2027, type = annual) =>
  at.company.admin.api.put(`/admin/employees/${at.employee.id}/balances`, { leaveTypeId: type.id, year, entitled });
const addHoliday = (date: string) => ok(at.company.admin.api.post('/admin/holidays', { date, name: 'Sample holiday' }));

describe('asking for leave', () => {
  test('Monday to Wednesday with a half last day is 2.5 days, and takes nothing until it is approved', async () => {
    const response = await send(leave(annual, '2027-01-11', '2027-01-13', { endHalf: true }));
    expect(response).toMatchObject({ status: 201, data: { status: 'pending', days: 2.5, approverId: at.manager.id } });
    expect(await balanceOf(at.employee, annual)).toMatchObject({ entitled: 10, used: 0 });
    expect(await daysOff(at.employee)).toEqual([]);
  });

  test.each([
    ['2027-01-09', '2027-01-12', { startHalf: true }, 'startHalf', 'Saturday 9 January is not a workday'],
    ['2027-01-09', '2027-01-10', {}, 'endDate', 'no working day'],
    ['2027-01-12', '2027-01-11', {}, 'endDate', 'before the start'],
    ['2027-01-11', '2027-01-11', { startHalf: true, endHalf: true }, 'endHalf', '0 days'],
    ['2027-01-11', '8999-01-11', {}, 'endDate', 'at most 731 days'],
    ['2027-01-11', '2027-01-25', {}, 'leaveTypeId', '11 days in 2027, and the balance has 10 days left'],
    ['2027-02-30', '2027-03-01', {}, 'startDate', 'YYYY-MM-DD'],
  ])('%s to %s with %j is refused under %s, and nothing is stored', async (from, to, halves, field, reason) => {
    const response = await send(leave(annual, from, to, halves));
    expect(response).toMatchObject({ status: 422, data: { fields: { [field]: expect.stringContaining(reason) } } });
    expect(await requestsOf(at.employee)).toEqual([]);
  });

  test('it may not overlap approved or pending leave, but may reuse rejected and cancelled dates', async () => {
    await approved(leave(annual, '2027-05-03'));
    expect((await send(leave(annual, '2027-05-02', '2027-05-04'))).data.message).toBe(
      'These dates overlap your approved leave on 3 May 2027.',
    );
    const first = await ask(at.employee, leave(annual, '2027-05-04'));
    expect((await send(leave(annual, '2027-05-04'))).data.message).toContain('overlap your pending leave');
    await ok(decide(at.manager, first, 'rejected', 'Stock-taking'));
    const second = await ask(at.employee, leave(annual, '2027-05-04'));
    await ok(at.employee.api.post(`/requests/${second.id}/cancel`));
    expect((await send(leave(annual, '2027-05-04'))).status).toBe(201);
  });

  test('of two overlapping requests sent at once, one is stored', async () => {
    const responses = await Promise.all([1, 2].map(() => send(leave(annual, '2027-01-11'))));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('unpaid leave has no limit, but a paid entitlement of 0 allows no day', async () => {
    const unpaid = await addLeaveType(at.company, { name: 'Unpaid leave', annualDays: 0 });
    await approved(leave(unpaid, '2027-02-01', '2027-02-28'));
    expect(await balanceOf(at.employee, unpaid)).toMatchObject({ entitled: 0, used: 20 });
    await ok(entitle(0));
    expect((await send(leave(annual, '2027-01-11'))).data.message).toContain('0 days left');
  });

  test('a type that needs an attachment is submitted only with one', async () => {
    const sick = await addLeaveType(at.company, { name: 'Sick leave', requiresAttachment: true });
    expect((await send(leave(sick, '2027-01-05'))).data.fields).toEqual({
      attachments: 'This leave type needs an attachment.',
    });
    const draft = await ask(at.employee, leave(sick, '2027-01-05', '2027-01-05', { submit: false }));
    await ok(attach(at.employee, draft));
    expect(await ok(at.employee.api.post(`/requests/${draft.id}/submit`))).toMatchObject({ status: 'pending' });
  });
});

describe('approving leave', () => {
  test('leave over New Year is charged to each year by its own days', async () => {
    await ok(entitle(3, 2026));
    expect((await send(leave(annual, '2026-12-28', '2027-01-05'))).data.message).toContain('4 days in 2026');
    await ok(entitle(4, 2026));
    expect(await approved(leave(annual, '2026-12-28', '2027-01-05'))).toMatchObject({ days: 7 });
    expect(await balanceOf(at.employee, annual, 2026)).toMatchObject({ used: 4 });
    expect(await balanceOf(at.employee, annual, 2027)).toMatchObject({ used: 3 });
  });

  test('with 2 days left, only one of two 2-day requests approved at once goes through', async () => {
    await ok(entitle(2));
    const first = await ask(at.employee, leave(annual, '2027-01-11', '2027-01-12'));
    const second = await ask(at.employee, leave(annual, '2027-01-18', '2027-01-19'));
    const responses = await Promise.all([decide(at.manager, first), decide(at.manager, second)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await balanceOf(at.employee, annual)).toMatchObject({ entitled: 2, used: 2 });
    expect(await daysOff(at.employee)).toHaveLength(2);
  });

  test('a holiday added before approval is neither charged nor marked', async () => {
    const request = await ask(
      at.employee,
      leave(annual, '2027-01-11', '2027-01-14', { startHalf: true, endHalf: true }),
    );
    await addHoliday('2027-01-14');
    expect(await ok(at.manager.api.get(`/requests/${request.id}`))).toMatchObject({ days: 2.5 });
    await ok(decide(at.manager, request));
    expect(await requestsOf(at.employee)).toMatchObject([{ days: 2.5 }]);
    expect(await balanceOf(at.employee, annual)).toMatchObject({ used: 2.5 });
    expect(await daysOff(at.employee)).toEqual([
      ['2027-01-11', 0.5],
      ['2027-01-12', 1],
      ['2027-01-13', 1],
    ]);
  });

  test('leave whose only day has become a holiday cannot be approved', async () => {
    const request = await ask(at.employee, leave(annual, '2027-01-11'));
    await addHoliday('2027-01-11');
    expect(await decide(at.manager, request)).toMatchObject({
      status: 409,
      data: { message: expect.stringContaining('no longer') },
    });
  });

  test("the approver sees the team's overlapping leave, and the owner does not", async () => {
    const teammate = await at.company.addPerson({ fullName: 'Sample Teammate', managerId: at.manager.id });
    await ask(teammate, leave(annual, '2027-01-12', '2027-01-14'));
    await ask(teammate, leave(annual, '2027-01-18'));
    await ask(teammate, leave(annual, '2027-01-11', '2027-01-11', { submit: false }));
    await ask(at.company.admin, leave(annual, '2027-01-11'));
    const { id } = await ask(at.employee, leave(annual, '2027-01-11', '2027-01-12'));
    expect((await ok(at.manager.api.get(`/requests/${id}`))).teamLeave).toMatchObject([
      { fullName: 'Sample Teammate', startDate: '2027-01-12', endDate: '2027-01-14', status: 'pending' },
    ]);
    expect(await ok(at.employee.api.get(`/requests/${id}`))).not.toHaveProperty('teamLeave');
  });

  test.each([
    ['a full day of leave', () => leave(annual, '2027-01-11'), 'excused'],
    ['a half day of leave', () => leave(annual, '2027-01-11', '2027-01-11', { startHalf: true }), 'late'],
    ['a permission from 09:00 to 11:00', () => permission(), 'excused'],
    ['a permission from 09:00 to 10:00', () => permission({ toTime: '10:00' }), 'late'],
    ['a permission from 09:30 to 11:00', () => permission({ fromTime: '09:30' }), 'late'],
  ])('arriving at 11:05 and then being granted %s', async (_name, request, lateness) => {
    await at.server.setTime(jakarta('2027-01-11 11:05'));
    await ok(at.employee.clock('in'));
    const { id } = await approved(request());
    expect(await at.employee.day('2027-01-11')).toMatchObject({ lateness, absences: [{ requestId: id }] });
  });
});

describe('leave types and balances', () => {
  const change = (changes: object) => at.company.admin.api.patch(`/admin/leave-types/${annual.id}`, changes);

  test("a change of a type's days applies from this year on, and never takes back granted days", async () => {
    await approved(leave(annual, '2026-12-31', '2027-01-05'));
    await ok(change({ annualDays: 12 }));
    expect(await balanceOf(at.employee, annual, 2026)).toMatchObject({ entitled: 10 });
    expect(await balanceOf(at.employee, annual)).toMatchObject({ entitled: 12, used: 3 });
    await ok(change({ annualDays: 1 }));
    expect(await balanceOf(at.employee, annual)).toMatchObject({ entitled: 3, used: 3 });
    expect((await entitle(2.5)).data.fields).toEqual({ entitled: 'This is less than the 3 days already used.' });
  });

  test('an archived type is no longer offered, and its pending requests can still be approved', async () => {
    const request = await ask(at.employee, leave(annual, '2027-01-11'));
    await ok(change({ archived: true }));
    expect(await ok(at.employee.api.get('/me'))).toMatchObject({ leaveTypes: [], balances: [] });
    expect((await send(leave(annual, '2027-01-12'))).data.fields).toHaveProperty('leaveTypeId');
    expect(await ok(decide(at.manager, request))).toMatchObject({ status: 'approved', leaveTypeName: 'Annual leave' });
  });

  test('names are unique, days come in halves, and a change keeps the fields that it leaves out', async () => {
    const add = (fields: object) => at.company.admin.api.post('/admin/leave-types', fields);
    expect((await add({ name: 'annual LEAVE', annualDays: 1 })).data.fields).toHaveProperty('name');
    expect((await add({ name: 'Study', annualDays: 1.3 })).data.fields).toEqual({
      annualDays: 'Use whole or half days.',
    });
    await ok(change({ requiresAttachment: true }));
    expect(await ok(change({ name: 'Holiday' }))).toMatchObject({ annualDays: 10, requiresAttachment: true });
  });

  test("another company's leave type cannot be used or changed", async () => {
    const foreign = await addLeaveType(await addCompany(at.server));
    expect((await send(leave(foreign, '2027-01-11'))).status).toBe(422);
    expect((await entitle(5, 2027, foreign)).status).toBe(422);
    expect((await at.company.admin.api.patch(`/admin/leave-types/${foreign.id}`, { annualDays: 1 })).status).toBe(404);
  });
});
