import { ok } from '../../tests/support/company';
import { scheduledCompany, week } from '../../tests/support/patterns';
import { screenshot } from '../support/browser';
import { accessibilityFaults, fill, goTo, openConsole, press, tableRow } from '../support/console';

const at = scheduledCompany();
const stored = async () => (await ok(at.admin.api.get('/admin/patterns'))).items;

test('HR makes a week of nights, and repairs a filtered list’s days with it', async () => {
  await at.work(at.employee, ['01-04 21:55', '01-05 02:00', '01-05 02:30', '01-05 06:00'], { note: 'Night shift' });
  await at.time('01-05 12:00');
  const page = await openConsole(at.server, at.admin, '/patterns');
  await page.getByRole('link', { name: 'Add pattern' }).click();
  await fill(page, { Name: 'Nights', 'Mon start': '22:00', 'Mon end': '10:00' });
  await press(page, 'Save pattern');
  await page.locator('[aria-label="Tue start"][aria-invalid=true]:focus').waitFor();
  await screenshot(page, 'console-pattern-fault');
  await fill(page, { 'Mon end': '06:00' });
  await press(page, 'Copy to all from Mon');
  await page.getByRole('switch', { name: 'Sat' }).check();
  await page.getByText('6 workdays and 48h 00m a week.').waitFor();
  await screenshot(page, 'console-pattern');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Save pattern');
  await tableRow(page, 'Mon – Sat: 22:00 – 06:00 next day').waitFor();

  await goTo(page, 'Employees');
  await page.getByRole('searchbox').fill('Sample Employee');
  await page.getByText('1 employee', { exact: true }).waitFor();
  await press(page, 'Assign pattern');
  await page.getByRole('dialog').getByLabel('Work pattern', { exact: true }).selectOption('Nights');
  await fill(page, { From: '2027-01-04' });
  await screenshot(page, 'console-assign');
  await press(page, 'Assign');
  await press(page, 'Change 2 days');
  await page.getByText('Work pattern assigned').waitFor();
  expect(await at.employee.day('2027-01-04')).toMatchObject({ workedMinutes: 455, flags: [] });
  expect(await stored()).toMatchObject([{ peopleCount: 1 }]);

  await page.getByRole('link', { name: 'Sample Employee' }).click();
  await tableRow(page, '4 Jan 2027').waitFor();
  await press(page, 'Assign pattern');
  await page.getByRole('dialog').getByLabel('Work pattern', { exact: true }).selectOption('The company’s hours');
  await fill(page, { From: '2027-02-01' });
  await press(page, 'Assign');
  await tableRow(page, '1 Feb 2027').scrollIntoViewIfNeeded();
  await screenshot(page, 'console-employee-pattern');
  await press(page, 'Call off the change on 1 Feb 2027');
  await tableRow(page, '1 Feb 2027').waitFor({ state: 'detached' });
});

test('a week becomes a rotation in another zone, which the calendar shows before it is saved', async () => {
  const shift = { start: '07:00', end: '19:00' };
  const { id } = await at.follow(week(shift), { name: 'Plant' });
  const page = await openConsole(at.server, at.admin, `/patterns/${id}`);
  await press(page, 'Not every week? Make it a rotation');
  await fill(page, { 'Days in the cycle': '8' });
  await page.getByRole('switch', { name: 'Day 5' }).uncheck();
  await page.getByLabel('Time zone').selectOption('Asia/Jayapura');
  const cells = await page.getByRole('table', { name: 'Calendar' }).getByRole('cell').allTextContents();
  expect(cells.slice(3, 9)).toEqual(['707:00\n19:00', '8Off', '9Off', '10Off', '11Off', '1207:00\n19:00']);
  await screenshot(page, 'console-rotation');
  await page.setViewportSize({ width: 320, height: 1900 });
  await screenshot(page, 'console-rotation-narrow');
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  await page.setViewportSize({ width: 1280, height: 800 });
  await press(page, 'Save pattern');
  await tableRow(page, 'Repeats every 8 days · Jayapura time').waitFor();
  await screenshot(page, 'console-patterns');
  expect(await stored()).toMatchObject([{ days: week(shift, 'xxxx----'), firstDate: '2027-01-04' }]);
});
