import { ok } from '../../support/company';
import { EVENINGS, scheduledCompany, timesheetDays } from '../../support/patterns';

const at = scheduledCompany();
const add = (date: string, more: object = {}) =>
  at.admin.api.post('/admin/holidays', { date, name: 'Founders’ Day', ...more });
const edit = (holiday: { id: string }, changes: object) => at.admin.api.patch(`/admin/holidays/${holiday.id}`, changes);
const listed = async () => (await ok(at.admin.api.get('/admin/holidays'))).items;

/** The employee works Monday, Tuesday is a holiday, and it is now Wednesday. */
async function pastHoliday() {
  const holiday = await ok(add('2027-01-05'));
  await at.work(at.employee, ['01-04 08:55', '01-04 17:00']);
  await at.time('01-06 08:00');
  return holiday;
}

test('a holiday added in the past takes back lateness, and taking it away brings that back, each after a preview', async () => {
  await at.work(at.employee, ['01-04 10:00', '01-04 17:00']);
  await at.time('01-05 08:00');
  const lateness = async () => (await at.employee.day('2027-01-04')).lateness;
  // The employee was late, and the manager and the administrator have no record.
  expect(await ok(add('2027-01-04', { preview: true }))).toMatchObject({ changedDays: 3 });
  expect([await lateness(), await listed()]).toEqual(['late', []]);

  const holiday = await ok(add('2027-01-04'));
  expect([await lateness(), holiday.changedDays]).toEqual([null, 3]);
  expect(await ok(edit(holiday, { takeAway: true, preview: true }))).toMatchObject({ changedDays: 3 });
  expect(await lateness()).toBeNull();
  expect(await ok(edit(holiday, { takeAway: true }))).toMatchObject({ archived: true, counts: false });
  expect(await lateness()).toBe('late');
});

test('a holiday declared after someone came late today takes that back too', async () => {
  await at.work(at.employee, ['01-04 10:00']);
  await ok(add('2027-01-04'));
  expect((await at.employee.day('2027-01-04')).lateness).toBeNull();
});

test.each([
  ['archived', { archived: true }, []],
  ['reused for next year', { date: '2028-01-05', name: 'Founding Day' }, [{ date: '2028-01-05', archived: false }]],
])('a past holiday that is %s leaves its date a holiday', async (_, changes, others) => {
  const holiday = await pastHoliday();
  const before = await timesheetDays(at.company, at.employee);
  expect(await ok(edit(holiday, changes))).toMatchObject({ id: holiday.id, ...changes, changedDays: 0 });
  expect(await timesheetDays(at.company, at.employee)).toEqual(before);
  expect(await at.missingDates()).toEqual([]);

  const [kept, ...rest] = await listed();
  expect([kept, rest]).toMatchObject([
    { date: '2027-01-05', name: 'Founders’ Day', archived: true, counts: true },
    others,
  ]);
  expect((await add('2027-01-05')).data.fields).toEqual({ date: 'This date is already a holiday: Founders’ Day.' });
  await ok(edit(kept, { takeAway: true }));
  expect(await at.missingDates()).toEqual(['01-05']);
});

test('a coming holiday that is archived or moved leaves an ordinary day', async () => {
  await ok(edit(await ok(add('2027-01-05')), { archived: true }));
  await ok(edit(await ok(add('2027-01-06')), { date: '2027-01-07' }));
  await at.work(at.employee, ['01-04 08:55', '01-04 17:00']);
  await at.time('01-08 08:00');
  await ok(edit((await listed())[0], { name: 'Called off' }));
  expect(await at.missingDates()).toEqual(['01-05', '01-06']);
});

test('on a closed date a holiday can be archived or reused, but not added, changed or taken away', async () => {
  const holiday = await pastHoliday();
  const coming = await ok(add('2027-02-01'));
  await ok(at.admin.api.post('/admin/closings', { through: '2027-01-05' }));
  for (const refused of [
    await add('2027-01-04'),
    await add('2027-01-04', { preview: true }),
    await edit(coming, { date: '2027-01-04' }),
    await edit(holiday, { takeAway: true }),
    await edit(holiday, { name: 'Another name' }),
    await edit(holiday, { patternIds: [null] }),
  ]) {
    expect(refused).toMatchObject({ status: 409, data: { code: 'period_closed' } });
  }
  await ok(edit(holiday, { archived: true }));
  await ok(edit(holiday, { archived: false, date: '2028-01-05' }));
  expect(await at.missingDates()).toEqual([]);
});

test('a holiday may be for some patterns, or for those with none', async () => {
  const { id } = await at.follow(EVENINGS);
  await ok(add('2027-01-05', { patternIds: [id] }));
  await ok(add('2027-01-06', { patternIds: [null] }));
  await ok(add('2027-01-07', { patternIds: [] }));
  await at.work(at.employee, ['01-04 13:55', '01-04 22:00']);
  await at.time('01-08 08:00');
  expect(await at.missingDates()).toEqual(['01-06']);
  expect(Object.keys(await timesheetDays(at.company, at.manager))).toEqual(['2027-01-04', '2027-01-05']);

  expect((await add('2027-01-05')).status).toBe(422);
  await ok(add('2027-01-05', { name: 'Office move', patternIds: [null] }));
});
