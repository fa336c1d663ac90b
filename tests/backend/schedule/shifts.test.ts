import { jakarta, ok } from '../../support/company';
import { EVENINGS, NIGHTS, scheduledCompany, timesheetDays, week } from '../../support/patterns';
import { ask, decide, permission } from '../../support/requests';

const at = scheduledCompany();

test('a night with a break is one day, dated by its start, with no note and no flag', async () => {
  await at.follow(NIGHTS);
  await at.work(at.employee, ['01-11 21:55', '01-12 02:00', '01-12 02:30', '01-12 06:00']);
  await at.time('01-12 12:00');
  expect(await at.employee.day('2027-01-11')).toMatchObject({ workedMinutes: 455, flags: [], lateness: null });
  expect(await at.employee.day('2027-01-12')).toBeUndefined();
});

test.each(['01-12 23:30', '01-13 00:20'])('an In at %s is late for Tuesday night', async (time) => {
  await at.follow(NIGHTS);
  await at.work(at.employee, ['01-11 21:55', '01-12 06:00', time]);
  expect(await at.employee.day('2027-01-12')).toMatchObject({ clockIn: jakarta(`2027-${time}`), lateness: 'late' });
});

test('an evening is judged by its own start, and by its own grace where it has one', async () => {
  const { id } = await at.follow(EVENINGS);
  await at.work(at.employee, ['01-11 13:55', '01-11 22:00', '01-12 14:11', '01-12 22:00']);
  await ok(at.admin.api.patch(`/admin/patterns/${id}`, { graceMinutes: 0 }));
  await at.work(at.employee, ['01-13 14:01']);
  const days = await timesheetDays(at.company, at.employee);
  expect(['11', '12', '13'].map((day) => days[`2027-01-${day}`].lateness)).toEqual([null, 'late', 'late']);
});

test('a shift from midnight takes an In from the evening before', async () => {
  await at.follow(week({ start: '00:00', end: '08:00' }));
  await at.work(at.employee, ['01-10 23:50', '01-11 08:00']);
  expect(await at.employee.day('2027-01-11')).toMatchObject({ workedMinutes: 490, flags: [], lateness: null });
  expect(await at.employee.day('2027-01-10')).toBeUndefined();
});

test('a shift of 24 hours is one day with no flag', async () => {
  await at.follow([{ start: '08:00', end: '08:00' }, null, null], { firstDate: '2027-01-11' });
  await at.work(at.employee, ['01-11 07:55', '01-12 08:05']);
  await at.time('01-13 09:00');
  expect(await at.employee.day('2027-01-11')).toMatchObject({ workedMinutes: 1450, flags: [] });
});

test.each([
  ['four on and four off', week({ start: '07:00' }, 'xxxx----'), {}, ['01-05', '01-06', '01-07', '01-12']],
  ['Tuesday to Saturday', week({}, '-xxxxx-'), {}, ['01-05', '01-06', '01-07', '01-08', '01-09', '01-12']],
  ['days that vary', week({ start: '07:00' }), { daysVary: true }, []],
])('on %s, only the person’s own workdays can have no record', async (_, days, more, missing) => {
  await at.follow(days, more);
  await at.work(at.employee, ['01-04 07:00', '01-04 15:00']);
  await at.time('01-13 06:00');
  expect(await at.missingDates()).toEqual(missing);
});

test('a workday with no times is never late or left early', async () => {
  await at.follow(week({}));
  await at.work(at.employee, ['01-11 15:00', '01-11 16:00']);
  await at.time('01-12 09:00');
  expect(await at.employee.day('2027-01-11')).toMatchObject({ flags: [], lateness: null });
});

test('leaving before the end is flagged once the day is over, unless a permission covers it', async () => {
  await at.follow(week({ start: '09:00', end: '17:00' }));
  const request = await ask(at.employee, permission({ date: '2027-01-12', fromTime: '15:00', toTime: '17:00' }));
  await ok(decide(at.manager, request));
  await at.work(at.employee, ['01-11 09:00', '01-11 15:00']);
  expect((await at.employee.day('2027-01-11')).flags).toEqual([]);
  await at.work(at.employee, ['01-12 09:00', '01-12 15:00']);
  await at.time('01-13 08:00');
  expect(await at.employee.day('2027-01-11')).toMatchObject({ flags: ['left_early'], awaitingReview: [] });
  expect((await at.employee.day('2027-01-12')).flags).toEqual([]);
});

test('a branch is judged on its own clock, which its manager’s app can show', async () => {
  await at.follow(week({ start: '09:00' }), { timezone: 'Asia/Jayapura' });
  await at.server.setTime('2027-01-11T00:30Z');
  await ok(at.employee.clock('in'));
  expect(await ok(at.manager.api.get(`/team/${at.employee.id}/days/2027-01-11`))).toMatchObject({
    lateness: 'late',
    schedule: { timezone: 'Asia/Jayapura' },
  });
  expect((await timesheetDays(at.company, at.employee))['2027-01-11'].clockIn).toBe('09:30');
  expect((await ok(at.manager.api.get('/me'))).zones).toEqual({
    'Asia/Jakarta': [[0, 420]],
    'Asia/Jayapura': [[0, 540]],
  });
});
