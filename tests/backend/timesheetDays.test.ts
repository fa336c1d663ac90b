import { jakarta, ok } from '../support/company';
import { payrollCompany } from '../support/payroll';

const at = payrollCompany();

const lastRow = async () => (await at.own()).days.at(-1);
const review = (date: string, action: string, body: object) =>
  ok(at.admin.api.post(`/team/${at.employee.id}/days/${date}/${action}`, body));

beforeEach(() => at.time('01-15 10:00'));

test('new workdays and a new start time leave earlier days alone, also those with nothing on record', async () => {
  const change = (settings: object) => ok(at.admin.api.patch('/admin/company', settings));
  const addIn = (date: string) =>
    review(date, 'corrections', { kind: 'in', at: jakarta(`${date} 09:00`), reason: 'Phone was broken' });
  await addIn('2027-01-08');
  await change({ workStart: '06:00' });
  await change({ workdays: [2, 3, 4, 5, 6], workStart: '07:00' });
  await at.time('01-19 10:00');
  await change({ workStart: '11:00' });
  expect((await at.own()).days.map((day: any) => day.date.slice(8))).toEqual([
    '08',
    '11',
    '12',
    '13',
    '14',
    '15',
    '16',
  ]);

  expect((await addIn('2027-01-14')).lateness).toBeNull();
  expect((await addIn('2027-01-15')).lateness).toBe('late');
  expect((await addIn('2027-01-19')).lateness).toBeNull();
});

test('an ordinary day reads the same once it is over', async () => {
  await at.work(at.employee, ['01-15 10:00', '01-15 12:30']);
  const today = await lastRow();
  await at.time('01-16 10:00');
  expect(await lastRow()).toEqual(today);
});

test('an ordinary day follows every later change to it', async () => {
  await ok(at.employee.clock('in', { mocked: true }));
  await at.time('01-15 12:30');
  await ok(at.employee.clock('out'));
  const ordinary = await lastRow();
  expect(ordinary).toMatchObject({
    date: '2027-01-15',
    status: 'worked',
    clockIn: '10:00',
    clockOut: '12:30',
    workedMinutes: 150,
    lateness: 'late',
    flags: ['mock_location', 'late'],
    awaitingReview: ['mock_location'],
  });

  await review('2027-01-15', 'accept', {});
  expect(await lastRow()).toEqual({ ...ordinary, awaitingReview: [], reviews: ['Accepted by Sample Administrator'] });
});

test('an ordinary day stops being one when its owner clocks in again', async () => {
  await at.work(at.employee, ['01-15 10:00', '01-15 12:30', '01-15 13:00']);
  expect(await lastRow()).toMatchObject({ status: 'open', clockOut: null, workedMinutes: 150 });
});

test('a voided event counts for nothing, and a tap that waited shows both its times', async () => {
  await ok(at.employee.clock('in', { deviceTime: jakarta('2027-01-15 08:55') }));
  await at.time('01-15 11:00');
  const out = await ok(at.employee.clock('out'));
  await review('2027-01-15', 'corrections', { voidEventId: out.id, reason: 'Tapped by mistake' });

  expect(await lastRow()).toMatchObject({
    status: 'open',
    workedMinutes: null,
    notes: ['In 08:55 was received at 10:00'],
    corrections: ['Out 11:00 voided by Sample Administrator: Tapped by mistake'],
  });
});
