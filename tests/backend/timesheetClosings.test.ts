import { jakarta, metresAway, ok } from '../support/company';
import { NIGHTS } from '../support/patterns';
import { JANUARY, payrollCompany } from '../support/payroll';
import { csvOf, importFile } from '../support/spreadsheets';

const at = payrollCompany();

const PERIOD = { from: '2026-12-26', to: '2027-01-25' };
const preview = (through: string) => ok(at.admin.api.get('/admin/closings/preview', { params: { through } }));

test('an Out that arrives after the closing is kept and flagged, and counts only once the day is reopened', async () => {
  await at.work(at.employee, ['01-25 09:00']);
  await at.time('01-26 09:00');
  const [before, exported] = [await at.sheet(PERIOD), await at.file('csv', PERIOD)];
  await ok(at.close('2027-01-25'));

  await at.time('01-27 08:00');
  const out = await ok(at.employee.clock('out', { deviceTime: jakarta('2027-01-25 17:00'), waited: true }));
  expect(out).toMatchObject({ date: '2027-01-25', flags: expect.arrayContaining(['after_close']) });
  const correction = { kind: 'out', at: jakarta('2027-01-25 16:00'), reason: 'Forgot' };
  const { status, data } = await at.manager.api.post(`/team/${at.employee.id}/days/2027-01-25/corrections`, correction);
  expect([status, data.code, data.message]).toEqual([409, 'period_closed', expect.stringContaining('25 Jan 2027')]);
  expect([await at.sheet(PERIOD), await at.file('csv', PERIOD)]).toEqual([before, exported]);

  await ok(at.close('2027-01-24', { reason: 'A late tap' }));
  expect((await at.own(PERIOD)).totals).toMatchObject({ workedMinutes: 480, incompleteDays: 0 });
  await ok(at.close('2027-01-25'));
  expect((await at.own(PERIOD)).totals.workedMinutes).toBe(480);
});

test('closing takes a past date, reopening a reason, and both are on record', async () => {
  await at.time('01-26 09:00');
  expect((await at.close('2027-01-26')).data.fields).toHaveProperty('through');
  expect((await at.close(null, { reason: 'Nothing' })).data.fields).toHaveProperty('through');
  const twice = await Promise.all([at.close('2027-01-25'), at.close('2027-01-25')]);
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await at.close('2027-01-10', { reason: ' ' })).data.fields.reason).toContain('25 Jan 2027');
  expect((await at.close('2027-01-10', { reason: 'Stale', expected: '2027-01-20' })).status).toBe(409);

  await at.time('01-27 10:00');
  await ok(at.close(null, { reason: 'Wrong period' }));
  const author = { id: at.admin.id, fullName: 'Sample Administrator' };
  expect(await ok(at.admin.api.get('/admin/closings'))).toMatchObject({
    closedThrough: null,
    items: [
      { action: 'reopen', through: null, reason: 'Wrong period', author, createdAt: jakarta('2027-01-27 10:00') },
      { action: 'close', through: '2027-01-25', reason: null, author, createdAt: jakarta('2027-01-26 09:00') },
    ],
  });
});

test('HR sees what is still open beforehand, a night shift under way included', async () => {
  await at.follow(NIGHTS);
  await at.work(at.manager, ['01-04 09:00', '01-04 17:00'], { ...metresAway(2000), note: 'At a client' });
  await at.work(at.manager, ['01-05 09:00']);
  for (const date of ['2027-01-05', '2027-01-07']) {
    await ok(at.ask(at.manager, { kind: 'permission', date, fromTime: '10:00', toTime: '11:00' }));
  }
  await at.work(at.employee, ['01-05 22:00']);
  await at.time('01-06 01:00');
  const fix = { reason: 'Forgot', add: [{ kind: 'out', at: jakarta('2027-01-05 17:00') }] };
  await ok(at.manager.api.post('/attendance/2027-01-05/fixes', fix));

  expect(await preview('2027-01-05')).toMatchObject({
    totals: { incompleteDays: 1, daysAwaitingReview: 2, openDays: 1, missingDays: 3 },
    ...{ pendingFixes: 1, pendingRequests: 1, peopleMidDay: 1, peopleToCheck: 3 },
  });
  await ok(at.close('2027-01-04'));
  expect((await preview('2027-01-05')).totals).toMatchObject({ daysAwaitingReview: 1, missingDays: 1 });
});

test('a range over closed and open days lists a person once, as they are at its end', async () => {
  for (const day of ['04', '05', '06']) {
    await at.work(at.employee, [`01-${day} 09:00`, `01-${day} 17:00`]);
    await ok(at.close(`2027-01-0${Number(day) - 1}`));
    await at.edit(at.employee, { department: `After ${day}` });
  }
  const inDepartment = async (department: string, range: object) => (await at.sheet({ ...range, department })).items;
  expect(await inDepartment('After 06', JANUARY)).toMatchObject([{ totals: { workedMinutes: 1440 } }]);
  expect(await inDepartment('After 05', JANUARY)).toEqual([]);
  expect(await inDepartment('After 05', { from: '2027-01-01', to: '2027-01-05' })).toMatchObject([
    { totals: { workedMinutes: 960 } },
  ]);
});

test('a closing that a crash cuts off is completed', async () => {
  const person = { 'Full Name': 'Sample Person', Department: 'Plant', Position: 'Operator', 'Join Date': '2026-01-05' };
  await ok(
    importFile(at.admin, csvOf(Array.from({ length: 1500 }, (_, i) => ({ 'Employee No': `P${i}`, ...person })))),
  );
  await at.work(at.employee, ['01-04 09:00', '01-04 17:00']);
  await at.time('01-26 09:00');
  const exported = await at.file('csv', PERIOD);

  const closing = at.close('2027-01-25').catch(() => null);
  while (!(await ok(at.admin.api.get('/admin/closings'))).closedThrough);
  await at.server.restart('SIGKILL');
  await closing;
  await at.edit(at.manager, { joinDate: '2027-01-20' });
  expect((await at.file('csv', PERIOD)).equals(exported)).toBe(true);
});
