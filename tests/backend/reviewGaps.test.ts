import { ok, type Person } from '../support/company';
import { NIGHTS, week } from '../support/patterns';
import { addLeaveType, ask, decide, leave, permission } from '../support/requests';
import { event, reviewedTeam } from '../support/reviewing';

const at = reviewedTeam();
const gaps = async (person: Person = at.employee) =>
  (await ok(person.api.get('/attendance/today'))).gaps.map(({ date, kind }: any) => `${date.slice(5)} ${kind}`);

test('a day worked with no tap is asked about the next day, until its fix reaches the manager', async () => {
  await at.work(at.employee, ['01-04 09:00', '01-04 17:00']);
  await at.time('01-05 23:59');
  expect(await gaps()).toEqual([]);
  await at.time('01-06 08:00');
  expect(await gaps()).toEqual(['01-05 no_record']);

  const worked = { add: [event('in', '01-05 09:00'), event('out', '01-05 17:00')] };
  const fix = await ok(at.askFix('01-05', worked));
  expect(await gaps()).toEqual([]);
  expect((await at.flagged()).items).toMatchObject([{ date: '2027-01-05', afterFix: { workedMinutes: 480 } }]);
  await ok(at.employee.api.post(`/fixes/${fix.id}/cancel`));
  expect(await gaps()).toEqual(['01-05 no_record']);
  await ok(at.decide(await ok(at.askFix('01-05', worked)), { decision: 'rejected', reason: 'You were off' }));
  expect(await gaps()).toEqual([]);
});

test('an open In is asked about once it can no longer be clocked out of, until that is dismissed', async () => {
  await at.tap('01-04 17:00', 'in');
  await at.time('01-05 09:00');
  expect(await gaps()).toEqual([]);
  await at.time('01-05 09:01');
  expect(await gaps()).toEqual(['01-04 incomplete']);
  for (let sent = 0; sent < 2; sent++)
    await ok(at.employee.api.post('/attendance/gaps/dismiss', { dates: ['2027-01-04', '2027-01-05'] }));
  await at.time('01-06 08:00');
  expect(await gaps()).toEqual(['01-05 no_record']);
});

test('leave, days off, days before joining and closed days are no gaps, but a day with only a permission is', async () => {
  await at.work(at.employee, ['01-05 09:00', '01-05 17:00']);
  for (const request of [
    leave(await addLeaveType(at.company), '2027-01-07'),
    permission({ date: '2027-01-08', toTime: '10:00' }),
  ]) {
    await ok(decide(at.manager, await ask(at.employee, request)));
  }
  await at.time('01-11 08:00');
  expect(await gaps()).toEqual(['01-08 no_record', '01-06 no_record']);
  const { days, emptyDays } = await ok(at.manager.api.get(`/team/${at.employee.id}/attendance?month=2027-01`));
  expect([...days, ...emptyDays].filter(({ missed }) => missed).map(({ date }) => date)).toEqual([
    '2027-01-08',
    '2027-01-06',
  ]);
  expect(await gaps(await at.company.addPerson({ joinDate: '2027-01-08' }))).toEqual(['01-08 no_record']);
  await at.close('01-06');
  expect(await gaps()).toEqual(['01-08 no_record']);
});

test('it follows the person’s own days, and looks back two weeks', async () => {
  await at.follow(NIGHTS);
  await at.work(at.manager, ['01-04 09:00', '01-04 17:00']);
  await at.time('01-05 09:59');
  expect(await gaps()).toEqual([]);
  await at.time('01-05 10:00');
  expect(await gaps()).toEqual(['01-04 no_record']);
  await at.time('01-25 12:00');
  expect((await gaps()).at(-1)).toBe('01-11 no_record');
  await at.follow(week({}), { daysVary: true });
  expect(await gaps()).toEqual([]);
});
