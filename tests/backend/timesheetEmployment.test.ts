import { ok } from '../support/company';
import { week } from '../support/patterns';
import { payrollCompany } from '../support/payroll';

const at = payrollCompany();

const workFirstDay = () => at.work(at.employee, ['01-04 09:00', '01-04 17:00']);

test('a leaver’s days without record stay until the leaving date, and their total is not Complete', async () => {
  await workFirstDay();
  await at.time('01-20 09:00');
  await at.edit(at.employee, { status: 'inactive', leavingDate: '2027-01-12' });
  await at.edit(at.manager, { status: 'inactive', leavingDate: '2027-01-05' });
  expect(await at.missingDates()).toEqual(['01-05', '01-06', '01-07', '01-08', '01-11', '01-12']);
  expect((await at.csv()).filter((row) => row.Date === 'Total').slice(1)).toMatchObject([
    { 'Full Name': 'Sample Employee', Status: 'Days without record', 'Days Without Record': '6' },
    { 'Full Name': 'Sample Manager', Status: 'Days without record', 'Days Without Record': '2' },
  ]);
});

test('leave that was approved for after the leaving date is on no timesheet', async () => {
  await workFirstDay();
  const leave = {
    kind: 'leave',
    leaveTypeId: (await at.addLeaveType()).id,
    startDate: '2027-01-28',
    endDate: '2027-02-05',
  };
  await ok(at.approve(await ok(at.ask(at.employee, leave))));
  await at.time('01-28 18:00');
  await at.edit(at.employee, { status: 'inactive' });
  await at.time('02-20 09:00');
  expect((await at.own()).totals.leaveDays).toBe(1);
  expect(await at.own({ month: '2027-02' })).toBeUndefined();
});

test('the months between leaving and returning stay as they were', async () => {
  await workFirstDay();
  await at.edit(at.employee, { status: 'inactive' });
  for (const date of ['01-25', '02-15', '03-03']) {
    await at.time(`${date} 09:00`);
    expect(await at.own({ month: '2027-02' })).toBeUndefined();
  }
  const february = await at.sheet({ month: '2027-02' });
  await at.edit(at.employee, { status: 'active' });
  await at.time('03-05 09:00');
  expect(await at.sheet({ month: '2027-02' })).toEqual(february);
  expect([await at.missingDates(), await at.missingDates('2027-03')]).toEqual([[], ['03-03', '03-04']]);
});

test('nobody is missing before the company began clocking, or before they joined', async () => {
  const [joiner, future] = [
    await at.company.addPerson({ joinDate: '2027-01-21' }),
    await at.company.addPerson({ joinDate: '2027-02-01' }),
  ];
  await at.time('01-20 08:00');
  expect(await at.own()).toMatchObject({ days: [], totals: { status: 'complete' } });
  await at.work(at.manager, ['01-20 09:00', '01-20 17:00']);
  await at.time('01-22 09:00');
  expect(await at.missingDates()).toEqual(['01-20', '01-21']);

  const daysOf = async ({ id }: { id: string }) =>
    (await at.sheet()).items.find((item: any) => item.employee.id === id)?.days;
  expect([await daysOf(joiner), await daysOf(future)]).toMatchObject([[{ date: '2027-01-21' }], undefined]);
  await at.work(future, ['01-22 09:00', '01-22 12:00']);
  expect(await daysOf(future)).toMatchObject([{ workedMinutes: 180, flags: ['not_employed'] }]);
});

test('a permission alone leaves a day without record, unless the person’s days vary', async () => {
  await workFirstDay();
  const permission = { kind: 'permission', date: '2027-01-05', fromTime: '09:00', toTime: '10:00' };
  await ok(at.approve(await ok(at.ask(at.employee, permission))));
  await at.time('01-07 09:00');
  expect(await at.missingDates()).toEqual(['01-05', '01-06']);
  await at.follow(week({ start: '09:00' }), { daysVary: true });
  expect((await at.own()).totals).toMatchObject({ status: 'complete', missingDays: 0, permissionMinutes: 60 });
});
