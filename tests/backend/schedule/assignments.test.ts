import { jakarta, ok } from '../../support/company';
import { addPattern, assign, EVENINGS, NIGHTS, scheduledCompany, timesheetDays, week } from '../../support/patterns';

const at = scheduledCompany();
const history = async () =>
  (await ok(at.admin.api.get(`/admin/pattern-assignments?employeeId=${at.employee.id}`))).items;

test('an assignment from a past date repairs the nights already recorded, after a preview that changes nothing', async () => {
  const { company, employee, manager } = at;
  const times = ['01-04 21:55', '01-05 02:00', '01-05 02:30', '01-05 06:00', '01-05 22:20'];
  await at.work(employee, times, { note: 'Night shift' });
  await at.time('01-06 12:00');
  const correction = { kind: 'out', at: jakarta('2027-01-06 06:00'), reason: 'Forgot' };
  await ok(manager.api.post(`/team/${employee.id}/days/2027-01-05/corrections`, correction));
  const before = await timesheetDays(company, employee);
  expect(before['2027-01-04']).toMatchObject({ workedMinutes: 245, lateness: 'late' });

  const nights = await addPattern(company, NIGHTS);
  expect(await assign(company, [employee], nights, { preview: true })).toEqual({ changedDays: 2 });
  expect([await timesheetDays(company, employee), await history()]).toEqual([before, []]);

  expect(await assign(company, [employee, employee], nights)).toEqual({ changedDays: 2 });
  expect(await employee.day('2027-01-04')).toMatchObject({ workedMinutes: 455, lateness: null, flags: [] });
  expect(await employee.day('2027-01-05')).toMatchObject({
    workedMinutes: 460,
    lateness: 'late',
    corrections: [{ reason: 'Forgot' }],
  });
  expect(await assign(company, [employee], nights)).toEqual({ changedDays: 0 });

  await assign(company, [employee], null);
  expect([await timesheetDays(company, employee), await history()]).toEqual([before, []]);
});

test('days that stop having no record count as changed', async () => {
  await at.work(at.employee, ['01-04 08:55', '01-04 17:00']);
  await at.time('01-09 12:00');
  const partTime = await addPattern(at.company, week({ start: '09:00' }, 'xx-----'));
  expect(await assign(at.company, [at.employee], partTime, { from: '2020-01-01' })).toEqual({ changedDays: 3 });
  expect(await at.missingDates()).toEqual(['01-05']);
});

test('an assignment waits for its date, and leaves what is planned for later until that is called off', async () => {
  const evenings = await at.follow(EVENINGS);
  const nights = await addPattern(at.company, NIGHTS);
  await assign(at.company, [at.employee], null, { from: '2027-02-01' });
  await assign(at.company, [at.employee], nights, { from: '2027-01-12' });
  expect(await history()).toEqual([
    { from: '2027-01-04', patternId: evenings.id, state: 'current' },
    { from: '2027-01-12', patternId: nights.id, state: 'planned' },
    { from: '2027-02-01', patternId: null, state: 'planned' },
  ]);
  await assign(at.company, [at.employee], nights, { from: '2027-02-01' });
  expect(await history()).toHaveLength(2);
  await at.work(at.employee, ['01-11 21:00', '01-11 22:00', '01-12 21:00']);
  expect((await at.employee.day('2027-01-11')).lateness).toBe('late');
  expect((await at.employee.day('2027-01-12')).lateness).toBeNull();

  await assign(at.company, [at.employee], evenings, { from: '2027-01-06' });
  expect(await history()).toEqual([{ from: '2027-01-04', patternId: evenings.id, state: 'current' }]);
});

test('one that starts inside a closed period takes effect after it, even once that is reopened', async () => {
  await at.work(at.employee, ['01-04 13:55', '01-04 22:00', '01-05 13:55', '01-05 22:00']);
  await at.time('01-06 08:00');
  await ok(at.admin.api.post('/admin/closings', { through: '2027-01-04' }));
  const evenings = await addPattern(at.company, EVENINGS);
  expect(await assign(at.company, [at.employee], evenings)).toEqual({ changedDays: 1 });
  expect(await history()).toMatchObject([{ from: '2027-01-05' }]);

  await ok(at.admin.api.post('/admin/closings', { through: null, reason: 'A late claim' }));
  expect((await at.employee.day('2027-01-04')).lateness).toBe('late');
  expect((await at.employee.day('2027-01-05')).lateness).toBeNull();
});
