import { ok, SITE } from '../support/company';
import { NIGHTS, week } from '../support/patterns';
import { JANUARY, payrollCompany } from '../support/payroll';
import { xlsxRows } from '../support/spreadsheets';

const at = payrollCompany();

test('a period from the 26th to the 25th holds those dates, its last night whole, and weeks that add up', async () => {
  await at.follow(NIGHTS);
  await at.work(at.employee, ['01-25 22:00', '01-26 06:00', '01-26 22:00', '01-27 06:00']);
  await at.sheet();
  await at.work(at.employee, ['02-10 22:00', '02-11 06:30']);
  await at.sheet();
  await at.work(at.employee, ['02-25 22:00', '02-26 06:00', '02-26 22:00', '02-27 06:00']);
  const period = { from: '2027-01-26', to: '2027-02-25', employeeId: at.employee.id };

  const { days, totals, weeks } = await at.own(period);
  expect([days.length, days[0].date, totals.workedMinutes]).toEqual([23, '2027-01-26', 1470]);
  expect(days.at(-1)).toMatchObject({
    date: '2027-02-25',
    clockOut: '06:00 (next day)',
    workedMinutes: 480,
    flags: [],
  });
  expect(weeks.map(({ from, to, workedMinutes }: any) => [from.slice(5), to.slice(5), workedMinutes])).toEqual([
    ['01-26', '01-31', 480],
    ['02-01', '02-07', 0],
    ['02-08', '02-14', 510],
    ['02-15', '02-21', 0],
    ['02-22', '02-25', 480],
  ]);
  expect((await at.csv(period)).at(-1)).toMatchObject({
    'Total Hours': '24.5',
    'Week 2027-02-08 to 2027-02-14': '8.5',
  });
  expect(await xlsxRows(await at.file('xlsx', period), 'Totals')).toMatchObject([
    { 'Week 2027-01-26 to 2027-01-31': 8 },
  ]);
});

test('a range is refused under the field that is wrong', async () => {
  const faultIn = async (params: object) => (await at.admin.api.get('/admin/timesheet', { params })).data.fields;
  expect(await faultIn({ from: '2027-01-01', to: '2027-04-03' })).toBeUndefined();
  expect(await faultIn({ from: '2027-01-01', to: '2027-04-04' })).toEqual({ to: 'Choose at most 93 days.' });
  expect(await faultIn({ from: '2027-01-02', to: '2027-01-01' })).toEqual({ to: 'This is before the first date.' });
  expect(await faultIn({ to: '2027-01-01' })).toHaveProperty('from');
  expect(await faultIn({ ...JANUARY, from: '2027-01-01' })).toHaveProperty('month');
  expect(await faultIn({})).toHaveProperty('month');
});

test('department and site narrow the list and the files', async () => {
  const plant = await ok(at.admin.api.post('/admin/locations', { ...SITE, name: 'Plant' }));
  await at.edit(at.employee, { department: 'Sales' });
  await at.edit(at.manager, { locationIds: [plant.id] });
  for (const [filter, names] of [
    [{ department: 'Sales' }, ['Sample Employee']],
    [{ locationId: plant.id }, ['Sample Manager']],
    [{ department: 'Sales', locationId: plant.id }, []],
  ]) {
    const params = { ...JANUARY, ...filter };
    expect((await at.sheet(params)).items.map((item: any) => item.employee.fullName)).toEqual(names);
    expect((await at.csv(params)).map((row) => row['Full Name'])).toEqual(names);
  }
});

test('leaving early counts like lateness, and work on a holiday is named and totalled apart', async () => {
  await at.follow(week({ start: '09:00', end: '17:00' }));
  await ok(at.admin.api.post('/admin/holidays', { date: '2027-01-06', name: 'Founders’ Day' }));
  const permission = { kind: 'permission', date: '2027-01-05', fromTime: '15:00', toTime: '17:00' };
  await ok(at.approve(await ok(at.ask(at.employee, permission))));
  for (const day of ['04', '05', '06', '07']) await at.work(at.employee, [`01-${day} 09:00`, `01-${day} 15:00`]);

  const rows = await at.csv({ ...JANUARY, employeeId: at.employee.id });
  expect(rows.map((row) => [row['Left Early'], row.Holiday]).slice(0, -1)).toEqual([
    ['Left early', ''],
    ['Excused', ''],
    ['', 'Founders’ Day'],
    ['', ''],
  ]);
  expect(rows.at(-1)).toMatchObject({ 'Days Left Early': '1', 'Total Hours': '24', 'Holiday Hours': '6' });
});

test('times are in the zone that the person had on the day, whatever the company’s is now', async () => {
  await at.follow(week({ start: '09:00' }), { timezone: 'Asia/Jayapura' });
  for (const person of [at.employee, at.manager]) await at.work(person, ['01-04 07:30', '01-04 15:00']);
  await at.time('01-08 12:00');
  await ok(at.admin.api.patch('/admin/company', { timezone: 'Europe/Berlin' }));
  expect((await at.csv()).filter((row) => row.Status === 'Worked')).toMatchObject([
    { In: '09:30', Lateness: 'Late', 'Time Zone': 'Asia/Jayapura' },
    { In: '07:30', Lateness: '', 'Time Zone': 'Asia/Jakarta' },
  ]);
});
