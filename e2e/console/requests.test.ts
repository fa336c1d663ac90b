import { addCompany, jakarta, ok, type TestCompany } from '../../tests/support/company';
import {
  addLeaveType,
  ask,
  balanceOf,
  decide,
  leave,
  PDF,
  permission,
  requestsOf,
  submitClaim,
} from '../../tests/support/requests';
import { startServer, type TestServer } from '../../tests/support/server';
import { screenshot } from '../support/browser';
import { accessibilityFaults, download, fill, openConsole, press, tableRow } from '../support/console';

let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-06 10:00') });
});
beforeEach(async () => {
  company = await addCompany(server);
});

test("HR adds a leave type, sets one person's days and archives the type", async () => {
  const employee = await company.addPerson();
  const page = await openConsole(server, company.admin, '/leave-types');
  await press(page, 'Add leave type');
  await fill(page, { Name: 'Annual leave', 'Days a year': '12' });
  await press(page, 'Save');
  await tableRow(page, 'Annual leave').getByText('In use').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-leave-types');

  await page.goto(`${server.url}/console/employees/${employee.id}`);
  await press(page, 'Change Annual leave');
  await fill(page, { 'Days entitled': '7.5' });
  await press(page, 'Save');
  await tableRow(page, '7.5').waitFor();
  await screenshot(page, 'console-balances');
  expect((await ok(employee.api.get('/me'))).balances).toMatchObject([{ year: 2027, entitled: 7.5 }]);

  await page.goto(`${server.url}/console/leave-types`);
  await press(page, 'Archive Annual leave');
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
  await tableRow(page, 'Archived').waitFor();
});

test('HR decides the requests that have no approver, but not their own', async () => {
  const annual = await addLeaveType(company);
  const employee = await company.addPerson();
  await ask(employee, leave(annual, '2027-01-11', '2027-01-12'));
  await submitClaim(employee);
  await ask(company.admin, permission());
  const page = await openConsole(server, company.admin, '/requests');
  const review = (text: string) => tableRow(page, text).getByRole('button', { name: 'Review' }).click();

  await page.getByRole('link', { name: /^Requests\s*3/ }).waitFor();
  await review('Annual leave');
  await page.getByText('10 days left, 8 after this').waitFor();
  await press(page, 'Approve');
  await tableRow(page, 'Annual leave').waitFor({ state: 'detached' });
  expect(await balanceOf(employee, annual)).toMatchObject({ used: 2 });

  await review('Meals expense');
  expect(await download(page, 'receipt.pdf (1 kB)')).toEqual({ name: 'receipt.pdf', bytes: PDF });
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-request');
  await press(page, 'Reject');
  await press(page, 'Reject');
  await page.getByText('This is required.').waitFor();
  await fill(page, { Reason: 'The receipt is unreadable' });
  await press(page, 'Reject');
  await tableRow(page, 'Meals expense').waitFor({ state: 'detached' });
  expect((await requestsOf(employee))[0]).toMatchObject({
    status: 'rejected',
    decisionNote: 'The receipt is unreadable',
  });

  await review('Permission');
  await page.getByText('appoint a manager or a second administrator').waitFor();
  expect(await page.getByRole('button', { name: 'Approve', exact: true }).count()).toBe(0);
});

test('HR finds approved claims and exports them, and gives days of leave back', async () => {
  const annual = await addLeaveType(company);
  const { manager, employee } = await company.addTeam();
  await ok(decide(manager, await submitClaim(employee)));
  await ok(
    decide(manager, await ask(employee, leave(annual, '2027-01-11', '2027-01-15', { reason: 'Wedding\nTravel' }))),
  );
  const page = await openConsole(server, company.admin, '/requests');
  await press(page, 'Approved');
  await page.getByLabel('Kind').selectOption('Reimbursement');
  await fill(page, { 'Approved from': '2027-01-07' });
  await page.getByText('No requests match').waitFor();
  await fill(page, { 'Approved from': '2027-01-06' });
  await tableRow(page, 'USD 19.99').getByText('Sample Manager').waitFor();
  const { name, bytes } = await download(page, 'Export CSV');
  expect([name, String(bytes).trim().split('\n').slice(1)]).toEqual([
    'approved-requests.csv',
    [expect.stringContaining(',19.99,USD,')],
  ]);

  await page.getByLabel('Kind').selectOption('All kinds');
  await tableRow(page, 'Annual leave').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-requests');
  await tableRow(page, 'Annual leave').getByRole('button', { name: 'Open' }).click();
  expect(await page.getByText('Wedding').innerText()).toBe('Wedding\nTravel');
  await press(page, 'Give days back');
  await fill(page, { 'First date': '2027-01-18', Reason: 'Back early' });
  await press(page, 'Give back');
  await page.getByText('Choose a date within the leave, 11 – 15 Jan 2027.').waitFor();
  await screenshot(page, 'console-give-back');
  await fill(page, { 'First date': '2027-01-14' });
  await press(page, 'Give back');
  await page.getByText('2 days (14 – 15 Jan 2027) given back by Sample Administrator').waitFor();
  await screenshot(page, 'console-given-back');
  expect(await balanceOf(employee, annual)).toMatchObject({ used: 3 });
});
