import { ok } from '../../support/company';
import { NIGHTS, scheduledCompany, week } from '../../support/patterns';
import { addLeaveType, ask, claim, decide, leave, permission, reload } from '../../support/requests';

const at = scheduledCompany();

const faultsOf = async (request: object, person = at.employee) =>
  (await person.api.post('/requests', request)).data.fields;
const between = (fromTime: string, toTime: string, date = '2027-01-11') => permission({ date, fromTime, toTime });

test('a permission may touch another, but overlaps neither a pending nor an approved one', async () => {
  const replies = await Promise.all([1, 2].map(() => at.employee.api.post('/requests', permission())));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
  await ok(decide(at.manager, replies.find(({ status }) => status === 201)!.data));
  expect(await faultsOf(between('10:59', '12:00'))).toEqual({
    fromTime: 'This overlaps the approved permission from 09:00 to 11:00.',
  });
  const next = await ask(at.employee, between('11:00', '12:00'));
  await ok(at.employee.api.post(`/requests/${next.id}/cancel`));
  await ask(at.employee, between('11:00', '12:00'));
});

test('it is refused on a day off, a holiday or a full day of leave, and also when it is to be approved', async () => {
  const waiting = await ask(at.employee, permission());
  await ok(at.admin.api.post('/admin/holidays', { date: '2027-01-13', name: 'Sample holiday' }));
  const timeOff = leave(await addLeaveType(at.company), '2027-01-11', '2027-01-12', { endHalf: true });
  await ok(decide(at.manager, await ask(at.employee, timeOff)));

  const on = (date: string) => faultsOf(between('14:00', '15:00', date));
  expect(await on('2027-01-10')).toEqual({ date: 'Sunday 10 January is a day off.' });
  expect(await on('2027-01-11')).toEqual({ date: 'Monday 11 January is a full day of leave.' });
  expect(await on('2027-01-12')).toBeUndefined();
  expect(await on('2027-01-13')).toEqual({ date: 'Wednesday 13 January is a holiday (Sample holiday).' });
  expect(await decide(at.manager, waiting)).toMatchObject({
    status: 409,
    data: { message: expect.stringContaining('full day of leave') },
  });
});

test('on a night shift it belongs to the date on which the shift starts, and may pass midnight', async () => {
  expect(await faultsOf(between('23:00', '01:00'))).toEqual({ toTime: expect.stringContaining('after the start') });
  await at.follow(NIGHTS);
  expect(await faultsOf(between('22:00', '02:30'))).toEqual({ toTime: 'The maximum span is 4 hours.' });
  expect(await faultsOf(between('03:00', '02:00'))).toEqual({ toTime: expect.stringContaining('after the start') });
  for (const request of [between('22:00', '01:00'), between('04:00', '06:00')]) {
    await ok(decide(at.manager, await ask(at.employee, request)));
  }
  expect(await faultsOf(between('00:30', '02:00'))).toHaveProperty('fromTime');

  await at.work(at.employee, ['01-12 01:05', '01-12 04:00']);
  await at.time('01-12 12:00');
  expect(await at.employee.day('2027-01-11')).toMatchObject({ lateness: 'excused', leftEarly: 'excused' });
});

test('it follows the days and zone of its owner, not of the approver', async () => {
  await at.follow(week({ start: '09:00' }, '-xxxxx-'), { timezone: 'Asia/Jayapura' });
  expect(await faultsOf(permission())).toHaveProperty('date');
  const request = await ask(at.employee, permission({ date: '2027-01-16' }));
  expect(await reload(at.manager, request)).toMatchObject({ timezone: 'Asia/Jayapura' });
  await ok(decide(at.manager, request));
  await at.work(at.employee, ['01-16 09:05']);
  expect(await at.employee.day('2027-01-16')).toMatchObject({ lateness: 'excused' });
});

test('no request is for a date before the join date', async () => {
  const starter = await at.company.addPerson({ joinDate: '2027-01-04' });
  const [annual, early] = [await addLeaveType(at.company), 'This is before your join date, 4 Jan 2027.'];
  expect(await faultsOf(leave(annual, '2026-12-31', '2027-01-05'), starter)).toEqual({ startDate: early });
  expect(await faultsOf(permission({ date: '2026-12-31' }), starter)).toEqual({ date: early });
  expect(await faultsOf(claim({ expenseDate: '2027-01-03' }), starter)).toEqual({ expenseDate: early });
  await ask(starter, leave(annual, '2027-01-04'));
});

test('in the small hours of a night shift, a receipt of that calendar date is not in the future', async () => {
  await at.follow(NIGHTS);
  await at.time('01-12 02:00');
  expect(await faultsOf(claim({ expenseDate: '2027-01-12' }))).toBeUndefined();
  expect(await faultsOf(claim({ expenseDate: '2027-01-13' }))).toHaveProperty('expenseDate');
});
