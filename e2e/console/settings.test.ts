import { ok } from '../../tests/support/company';
import { addPattern, NIGHTS, scheduledCompany } from '../../tests/support/patterns';
import { screenshot } from '../support/browser';
import { accessibilityFaults, fill, openConsole, press, tableRow } from '../support/console';

const at = scheduledCompany();

test('settings survive a save that fails for lack of a connection, and a zone is found by typing its city', async () => {
  const page = await openConsole(at.server, at.admin, '/settings');
  await fill(page, { 'Work starts at': '08:30', 'Grace in minutes': '0', 'Largest claim': '25000000' });
  await page.getByLabel('Sunday').check();
  await page.getByLabel('Friday').uncheck();
  await page.getByLabel('Time zone').selectOption({ label: 'Kyiv · Europe · UTC+02:00' });
  await page.getByLabel('Time zone').pressSequentially('Kolk');
  await screenshot(page, 'console-settings');
  await page.context().setOffline(true);
  await press(page, 'Save settings');
  await page.getByRole('alert').getByText('The server could not be reached').waitFor();

  await page.context().setOffline(false);
  await press(page, 'Save settings');
  await page.getByText('Settings saved').waitFor();
  expect((await ok(at.admin.api.get('/me'))).company).toMatchObject({
    workStart: '08:30',
    graceMinutes: 0,
    workdays: [0, 1, 2, 3, 4],
    timezone: 'Asia/Kolkata',
    maxClaimAmount: 25_000_000,
  });
});

test('a past holiday is added after a question, outlasts archiving, and is taken away after another', async () => {
  await addPattern(at.company, NIGHTS, { name: 'Nights' });
  await at.work(at.employee, ['01-04 10:00', '01-04 17:00']);
  await at.time('01-05 08:00');
  const holidays = async () => (await ok(at.admin.api.get('/me'))).holidays;
  const page = await openConsole(at.server, at.admin, '/holidays');
  await press(page, 'Add holiday');
  await fill(page, { Date: '2027-01-04', Name: 'New Year' });
  await page.getByLabel('For everyone').uncheck();
  await press(page, 'Save');
  await page.getByText('Choose at least one.').waitFor();
  await page.getByLabel('The company’s hours').check();
  await press(page, 'Save');
  await page.getByRole('heading', { name: '3 days will change' }).waitFor();
  await screenshot(page, 'console-holiday-question');
  expect(await holidays()).toEqual([]);
  await press(page, 'Change 3 days');
  await tableRow(page, 'Mon 4 Jan 2027').waitFor();

  await press(page, 'Archive New Year');
  await press(page, 'Archive');
  await page.getByText('No past holidays').waitFor();
  expect(await holidays()).toMatchObject([{ date: '2027-01-04', name: 'New Year', patternIds: [null] }]);

  await press(page, 'Archived');
  await tableRow(page, 'Still a holiday').waitFor();
  await screenshot(page, 'console-holidays');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Take away New Year');
  await press(page, 'Take away');
  await press(page, 'Change 3 days');
  await page.getByText('Holiday taken away').waitFor();
  expect(await holidays()).toEqual([]);
});
