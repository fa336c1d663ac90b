import { client, jakarta, ok, PASSWORD, SITE, signIn } from '../tests/support/company';
import { startServer, type TestServer } from '../tests/support/server';
import { csvOf, csvRows, xlsxRows } from '../tests/support/spreadsheets';
import { button, moveClocks, openApp, see, standingAt, tapStored } from './support/app';
import { download, fill, goTo, press } from './support/console';
import { setUpCompany } from './support/setUp';

const number = (n: number) => String(n).padStart(4, '0');
const email = (n: number) => `person${number(n)}@sample.example`;
const [EMPLOYEE, MANAGER] = [7, 300];

const STAFF = Array.from({ length: 300 }, (_, index) => index + 1).map((n) => ({
  'Employee No': number(n),
  'Full Name': `Sample Person ${number(n)}`,
  Email: email(n),
  Department: 'Operations',
  Position: n === MANAGER ? 'Manager' : 'Associate',
  'Join Date': '2027-01-04',
  Manager: n === MANAGER ? '' : number(MANAGER),
  Approver: n === MANAGER ? 'Yes' : 'No',
  Locations: SITE.name,
}));

/** The workdays after the first week, each from 08:58 to 17:04. */
const PLAIN_DAYS = [11, 12, 13, 14, 15, 18, 19, 20, 21, 22, 25, 26, 27, 28, 29];
const span = (fromHour: number, fromMinute: number, toHour: number, toMinute: number) =>
  (toHour - fromHour) * 60 + toMinute - fromMinute;
const EXPECTED_MINUTES = {
  '2027-01-04': span(8, 50, 17, 0),
  '2027-01-05': span(9, 0, 16, 30),
  '2027-01-06': span(8, 55, 17, 15),
  '2027-01-07': span(9, 5, 17, 45),
  ...Object.fromEntries(PLAIN_DAYS.map((day) => [`2027-01-${day}`, span(8, 58, 17, 4)])),
};

async function setPasswordInApp(server: TestServer, address: string, code: string) {
  const page = await openApp(server, null, { path: `/reset-password?email=${address}` });
  await button(page, 'I already have a code').click();
  await fill(page, { Code: code, 'New password': PASSWORD });
  await button(page, 'Set password').click();
  await see(page, 'Not clocked in');
  return page;
}

test("a company's month, from set-up to a timesheet with the right hours", async () => {
  const server = await startServer({ time: jakarta('2027-01-04 07:00') });

  // HR sets the company up, imports its people and creates their codes.
  const hr = await setUpCompany(server);
  await hr.getByRole('link', { name: 'Open the HR console' }).click();
  await goTo(hr, 'Settings');
  await hr.getByLabel('Flag clocking from a browser').uncheck();
  await press(hr, 'Save settings');
  await hr.getByText('Settings saved').waitFor();
  await goTo(hr, 'Employees');
  await hr.getByRole('link', { name: 'Import and export' }).click();
  await hr
    .getByLabel('Employee file')
    .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csvOf(STAFF)) });
  await press(hr, 'Import 300 employees');
  await hr.getByText('Import finished: 300 added').waitFor();
  await hr.getByRole('link', { name: 'Make sign-in slips' }).click();
  await hr.getByRole('button', { name: /^Make \d+ slips/ }).click();
  const codeOf = (n: number) =>
    hr
      .getByRole('article')
      .filter({ hasText: email(n) })
      .locator('code')
      .innerText();
  const [employeeCode, managerCode] = [await codeOf(EMPLOYEE), await codeOf(MANAGER)];
  await ok(client(server).post('/auth/reset', { email: email(MANAGER), code: managerCode, password: PASSWORD }));

  // The employee clocks on site, off site and offline, and forgets Thursday's clock-out.
  const phone = await setPasswordInApp(server, email(EMPLOYEE), employeeCode);
  async function tap(action: 'Clock In' | 'Clock Out', time: string, note?: string) {
    await moveClocks(server, phone, jakarta(`2027-01-${time}`));
    await button(phone, action).click();
    await see(phone, `${note ? 'Outside' : 'At'} ${SITE.name}`);
    if (note) await phone.getByLabel('Note').fill(note);
    await button(phone, 'Submit').click();
  }
  const clock: (...args: Parameters<typeof tap>) => Promise<unknown> = (...args) =>
    Promise.all([tapStored(phone), tap(...args)]);
  async function openOn(day: string) {
    await moveClocks(server, phone, jakarta(`2027-01-${day} 08:00`));
    await phone.reload();
    await see(phone, 'Not clocked in');
  }

  await clock('Clock In', '04 08:50');
  await clock('Clock Out', '04 17:00');

  await openOn('05');
  await phone.context().setGeolocation(standingAt(2000));
  await clock('Clock In', '05 09:00', 'At a customer');
  await phone.context().setGeolocation(standingAt(30));
  await clock('Clock Out', '05 16:30');

  await openOn('06');
  await phone.context().setOffline(true);
  await tap('Clock In', '06 08:55');
  await see(phone, '1 clock event pending');
  await moveClocks(server, phone, jakarta('2027-01-06 12:10'));
  await Promise.all([tapStored(phone), phone.context().setOffline(false)]);
  await clock('Clock Out', '06 17:15');

  await openOn('07');
  await clock('Clock In', '07 09:05');
  await phone.close();

  // The plain days take the API, as the app would, to keep the test short.
  const employee = await signIn(server, email(EMPLOYEE));
  for (const day of PLAIN_DAYS) {
    for (const [kind, time] of [
      ['in', '08:58'],
      ['out', '17:04'],
    ] as const) {
      await server.setTime(jakarta(`2027-01-${day} ${time}`));
      await ok(employee.clock(kind));
    }
  }

  async function timesheet() {
    await hr.clock.setSystemTime(server.now());
    await hr.reload();
    await goTo(hr, 'Timesheet');
    const rows = csvRows((await download(hr, 'Download CSV')).bytes);
    return { rows, own: rows.filter((row) => row['Employee No'] === number(EMPLOYEE)) };
  }
  expect((await timesheet()).own.find((row) => row.Date === '2027-01-07')).toMatchObject({
    Status: 'Incomplete',
    Minutes: '',
  });

  // The manager adds the clock-out, excuses the late arrival of the offline tap and accepts the day off site.
  const manager = await openApp(server, await signIn(server, email(MANAGER)));
  await button(manager, 'Team flags, 3 to review').click();
  await button(manager, /Thu 7 Jan/).click();
  await button(manager, 'Add In or Out').click();
  await manager.getByLabel('Time').fill('17:45');
  await manager.getByLabel('Reason').fill('We left together');
  await button(manager, 'Add').click();
  await see(manager, 'Corrected');
  await button(manager, 'Back').click();
  for (const [day, excuse] of [
    [/Wed 6 Jan/, true],
    [/Tue 5 Jan/, false],
  ] as const) {
    await button(manager, day).click();
    await button(manager, 'Accept day').click();
    if (excuse) await manager.getByRole('checkbox', { name: 'Excuse lateness' }).click();
    await button(manager, 'Accept').click();
    await see(manager, 'Accepted');
    await button(manager, 'Back').click();
  }
  await see(manager, 'Nothing to review');

  const { rows, own } = await timesheet();
  const total = Object.values(EXPECTED_MINUTES).reduce((sum, minutes) => sum + minutes);
  const worked = own.filter((row) => row.Status === 'Worked');
  expect(Object.fromEntries(worked.map((row) => [row.Date, Number(row.Minutes)]))).toEqual(EXPECTED_MINUTES);
  expect(own.find((row) => row.Date === '2027-01-07')).toMatchObject({
    Out: '17:45',
    Corrections: expect.stringContaining('We left together'),
  });
  expect(own.find((row) => row.Date === '2027-01-08')).toMatchObject({ Status: 'No record' });
  expect(own.at(-1)).toMatchObject({
    Date: 'Total',
    'Total Minutes': String(total),
    'Total Hours': (total / 60).toFixed(2),
    'Days Incomplete': '0',
    'Days Late': '0',
  });
  expect(rows.filter((row) => row.Date === 'Total')).toHaveLength(STAFF.length + 1);

  const totals = await xlsxRows((await download(hr, 'Download XLSX')).bytes, 'Totals');
  expect(totals.find((row) => row['Employee No'] === number(EMPLOYEE))).toMatchObject({
    'Total Minutes': total,
    'Total Hours Awaiting Review': 0,
  });
}, 240_000);
