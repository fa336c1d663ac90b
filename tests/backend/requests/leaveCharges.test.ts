import { attendance } from '../../support/commands';
import { ok } from '../../support/company';
import { addPattern, assign, scheduledCompany, timesheetDays, week } from '../../support/patterns';
import { addLeaveType, ask, balanceOf, daysOff, decide, leave, reload } from '../../support/requests';

const at = scheduledCompany();
const TUESDAY_TO_SATURDAY = week({ start: '09:00' }, '-xxxxx-');

let annual: { id: string };
beforeEach(async () => {
  annual = await addLeaveType(at.company);
});

const approved = async (from: string, to: string, more?: object) =>
  ok(decide(at.manager, await ask(at.employee, leave(annual, from, to, more))));
const used = async (year?: number) => (await balanceOf(at.employee, annual, year)).used;
const addHoliday = (date: string, more = {}) =>
  ok(at.admin.api.post('/admin/holidays', { date, name: 'Sample holiday', ...more }));

test('Saturday to Monday is one day for someone who works Tuesday to Saturday, whatever their manager works', async () => {
  await at.follow(TUESDAY_TO_SATURDAY);
  await assign(at.company, [at.manager], await addPattern(at.company, week({}, 'xxxxxxx')));
  const request = await ask(at.employee, leave(annual, '2027-01-16', '2027-01-18'));
  expect(await reload(at.manager, request)).toMatchObject({ days: 1, charges: [{ days: 1 }] });
  await ok(decide(at.manager, request));
  expect([await used(), await daysOff(at.employee)]).toEqual([1, [['2027-01-16', 1]]]);
});

test('a date that becomes a holiday is no longer charged, and the timeline says why', async () => {
  const request = await approved('2027-01-11', '2027-01-13');
  await addHoliday('2027-01-20');
  await addHoliday('2027-01-13', { patternIds: [(await addPattern(at.company, TUESDAY_TO_SATURDAY)).id] });
  await addHoliday('2027-01-12');
  expect(await used()).toBe(2);
  expect(await daysOff(at.employee)).toEqual([
    ['2027-01-11', 1],
    ['2027-01-13', 1],
  ]);
  expect(await reload(at.employee, request)).toMatchObject({
    days: 2,
    timeline: [
      { status: 'pending' },
      { status: 'approved' },
      { by: null, note: expect.stringMatching(/12 Jan 2027 .*holiday/), change: { daysBefore: 3, daysAfter: 2 } },
    ],
  });
});

test('a holiday that is taken away is charged, even past the entitlement', async () => {
  const holiday = await addHoliday('2027-01-12');
  await approved('2027-01-11', '2027-01-25');
  await ok(at.admin.api.patch(`/admin/holidays/${holiday.id}`, { archived: true }));
  expect(await balanceOf(at.employee, annual)).toMatchObject({ entitled: 10, used: 11 });
  expect((await at.employee.api.post('/requests', leave(annual, '2027-02-01'))).data.message).toContain(' 0 days left');
});

test('when the workdays become Tuesday to Saturday, Saturday is leave and Monday is off', async () => {
  const request = await approved('2027-01-14', '2027-01-19', { endHalf: true });
  await at.work(at.employee, ['01-04 09:00', '01-04 17:00']);
  await ok(at.admin.api.patch('/admin/company', { workdays: [2, 3, 4, 5, 6] }));
  expect(await daysOff(at.employee)).toEqual([
    ['2027-01-14', 1],
    ['2027-01-15', 1],
    ['2027-01-16', 1],
    ['2027-01-19', 0.5],
  ]);
  expect(await used()).toBe(3.5);
  expect((await reload(at.employee, request)).timeline[2]).toMatchObject({ note: expect.stringContaining('workdays') });

  await at.time('01-21 09:00');
  expect((await timesheetDays(at.company, at.employee))['2027-01-16']).toMatchObject({ status: 'leave' });
  expect(await at.missingDates()).not.toContain('01-18');
  expect(await attendance(at.server.env, 'check')).toMatchObject({ code: 0 });
});

test('a new pattern, and then an edit of it, charge each year for its own dates', async () => {
  await approved('2027-12-31', '2028-01-04');
  expect([await used(), await used(2028)]).toEqual([1, 2]);
  const pattern = await at.follow(week({}, 'xx---xx'));
  expect([await used(), await used(2028)]).toEqual([0, 4]);
  await ok(at.admin.api.patch(`/admin/patterns/${pattern.id}`, { days: week({}, '----xx-') }));
  expect([await used(), await used(2028)]).toEqual([1, 1]);
});
