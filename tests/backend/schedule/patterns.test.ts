import { randomUUID } from 'node:crypto';
import { addCompany, ok } from '../../support/company';
import { addPattern, assign, EVENINGS, NIGHTS, scheduledCompany, timesheetDays, week } from '../../support/patterns';

const at = scheduledCompany();
const edit = (pattern: { id: string }, changes: object) => at.admin.api.patch(`/admin/patterns/${pattern.id}`, changes);
const listed = async () => (await ok(at.admin.api.get('/admin/patterns'))).items;

test('a bad pattern gets a message under its field, when added and when edited', async () => {
  await addPattern(at.company, NIGHTS, { name: 'Nights' });
  const pattern = await addPattern(at.company, EVENINGS, { name: 'Evenings' });
  const before = await listed();
  const faults: [object, object][] = [
    [{ name: ' ' }, { name: 'This is required.' }],
    [{ name: 'NIGHTS' }, { name: 'Another pattern has this name.' }],
    [{ days: [] }, { days: 'A cycle has 1 to 56 days.' }],
    [{ days: Array(57).fill({}) }, { days: 'A cycle has 1 to 56 days.' }],
    [{ days: [null, null] }, { days: 'Make at least one day a workday.' }],
    [{ days: [{}, { start: '25:00' }] }, { days: 'Day 2: Enter a time as HH:mm.' }],
    [
      { days: [{ start: '05:00' }, { start: '22:00', end: '06:00' }] },
      { days: 'Day 1: This starts before the previous day’s shift ends, at 06:00.' },
    ],
    [{ firstDate: '2027-02-30' }, { firstDate: 'Enter a date as YYYY-MM-DD.' }],
    [{ timezone: 'IST' }, { timezone: 'Enter a time zone like Asia/Jakarta.' }],
    [{ graceMinutes: 241 }, { graceMinutes: 'This must be at most 240.' }],
  ];
  for (const [fault, fields] of faults) {
    const added = await at.admin.api.post('/admin/patterns', {
      name: 'New',
      days: NIGHTS,
      firstDate: '2027-01-04',
      ...fault,
    });
    expect([added.status, added.data.fields]).toEqual([422, fields]);
    expect((await edit(pattern, fault)).data.fields).toEqual(fields);
  }
  expect(await listed()).toEqual(before);
});

test('an edit leaves past days and a day with an event as they were, and holds for the rest of today', async () => {
  const pattern = await at.follow(EVENINGS);
  await assign(at.company, [at.manager], pattern);
  await at.work(at.employee, ['01-04 14:30', '01-04 22:00', '01-06 13:50']);
  const before = await timesheetDays(at.company, at.employee);

  await ok(edit(pattern, { days: week({ start: '15:00' }) }));
  const days = week({ start: '10:00', end: '18:00' }, '--xxxxx');
  expect(await ok(edit(pattern, { days }))).toMatchObject({ name: pattern.name, days, peopleCount: 2 });
  expect(await timesheetDays(at.company, at.employee)).toEqual(before);

  await at.work(at.manager, ['01-06 13:55']);
  expect((await at.manager.day('2027-01-06')).lateness).toBe('late');
  await at.time('01-06 22:00');
  await ok(at.employee.clock('out'));
  await at.work(at.employee, ['01-07 13:50']);
  expect((await at.employee.day('2027-01-06')).lateness).toBeNull();
  expect((await at.employee.day('2027-01-07')).lateness).toBe('late');
});

test('a pattern that is put right before anyone has it is right for past dates too', async () => {
  await at.work(at.employee, ['01-04 13:55', '01-04 22:00']);
  await at.time('01-06 08:00');
  const pattern = await addPattern(at.company, week({ start: '04:00', end: '22:00' }));
  await ok(edit(pattern, { days: EVENINGS }));
  await assign(at.company, [at.employee], pattern);
  expect((await at.employee.day('2027-01-04')).lateness).toBeNull();
});

test('an edit in the middle of the night leaves that shift whole', async () => {
  const pattern = await at.follow(NIGHTS);
  await at.work(at.employee, ['01-11 21:55', '01-12 02:00']);
  await ok(edit(pattern, { days: EVENINGS }));
  await at.work(at.employee, ['01-12 02:30', '01-12 06:00', '01-12 14:20']);
  expect(await at.employee.day('2027-01-11')).toMatchObject({ workedMinutes: 455, flags: [] });
  expect((await at.employee.day('2027-01-12')).lateness).toBe('late');
});

test('a pattern is archived once nobody is on it, and its days stay', async () => {
  const pattern = await at.follow(EVENINGS, { name: 'Evenings' });
  await at.work(at.employee, ['01-04 13:55', '01-04 22:00']);
  await at.time('01-06 08:00');
  expect(await edit(pattern, { archived: true })).toMatchObject({ status: 409, data: { code: 'pattern_in_use' } });

  await assign(at.company, [at.employee], null, { from: '2027-01-06' });
  await assign(at.company, [at.manager], pattern, { from: '2027-02-01' });
  expect((await edit(pattern, { archived: true })).status).toBe(409);
  await assign(at.company, [at.manager], null, { from: '2027-02-01' });
  await ok(edit(pattern, { archived: true }));
  expect(await listed()).toMatchObject([{ archived: true, peopleCount: 0 }]);
  expect((await at.employee.day('2027-01-04')).lateness).toBeNull();
  await expect(assign(at.company, [at.employee], pattern)).rejects.toThrow(/422.*patternId/);

  await addPattern(at.company, NIGHTS, { name: 'Evenings' });
  expect((await edit(pattern, { archived: false })).data.fields).toEqual({ name: 'Another pattern has this name.' });
});

test('another company’s patterns and people are out of reach', async () => {
  const other = await addCompany(at.server);
  const [ours, theirs] = [await addPattern(at.company, NIGHTS), await addPattern(other, NIGHTS)];
  expect((await edit(theirs, { name: 'Taken' })).status).toBe(404);
  await expect(assign(at.company, [at.employee], theirs)).rejects.toThrow(/422.*patternId/);
  for (const id of [other.admin.id, randomUUID()]) {
    await expect(assign(at.company, [at.employee, { id }], ours)).rejects.toThrow(/422.*employeeIds/);
  }
  expect((await at.admin.api.get(`/admin/pattern-assignments?employeeId=${other.admin.id}`)).status).toBe(404);
  const holiday = await at.admin.api.post('/admin/holidays', {
    date: '2027-02-01',
    name: 'X',
    patternIds: [theirs.id],
  });
  expect(holiday.data.fields).toHaveProperty('patternIds');
  expect(await listed()).toMatchObject([{ id: ours.id, peopleCount: 0 }]);
});
