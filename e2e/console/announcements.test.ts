import { announce, listOf, titlesOf } from '../../tests/support/announcements';
import { addCompany, jakarta, ok, type TestCompany } from '../../tests/support/company';
import { startServer, type TestServer } from '../../tests/support/server';
import { screenshot } from '../support/browser';
import { accessibilityFaults, fill, openConsole, press, tableRow } from '../support/console';

let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-11 09:00') });
});
beforeEach(async () => {
  company = await addCompany(server);
});

test('HR publishes, is told how closed apps hear, and keeps the text after a refusal', async () => {
  const page = await openConsole(server, company.admin, '/announcements');
  await page.getByText('No announcements yet').waitFor();
  await press(page, 'Write announcement');
  await page.getByText('A closed app hears at the phone’s next background check').waitFor();
  await fill(page, { Title: 'x'.repeat(201), Text: 'Stock-taking runs all day.' });
  await press(page, 'Publish');
  await page.getByText('Use at most 200 characters.').waitFor();
  await fill(page, { Title: '<b>Warehouse</b> closed' });
  await press(page, 'Publish');
  await tableRow(page, '<b>Warehouse</b> closed').getByText('0 of 1').waitFor();
  expect((await listOf(company.admin)).items).toMatchObject([
    { title: '<b>Warehouse</b> closed', body: 'Stock-taking runs all day.' },
  ]);
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-announcements');
});

test('HR schedules in company time from a browser in another zone, then publishes early', async () => {
  const page = await openConsole(server, company.admin, '/announcements');
  await press(page, 'Write announcement');
  await press(page, 'At a set time');
  await fill(page, { Title: 'Fire drill', Text: 'Meet at the gate.', 'Publish time': '2027-01-11T08:00' });
  await press(page, 'Schedule');
  await page.getByText('This time has passed.').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-announcement-form');
  await fill(page, { 'Publish time': '2027-01-12T07:30' });
  await press(page, 'Schedule');
  await tableRow(page, 'Scheduled').getByText('12 Jan 2027, 07:30').waitFor();
  expect((await ok(company.admin.api.get('/admin/announcements'))).items[0].publishedAt).toBe(
    jakarta('2027-01-12 07:30'),
  );
  expect(titlesOf(await listOf(company.admin))).toEqual([]);

  await page.getByRole('link', { name: 'Fire drill' }).click();
  await press(page, 'Edit');
  await press(page, 'Now');
  await press(page, 'Publish');
  await page.getByText('Announcement published').waitFor();
  expect((await listOf(company.admin)).items).toMatchObject([{ publishedAt: jakarta('2027-01-11 09:00') }]);
});

test('HR sees who has read, then edits, pins, withdraws and restores', async () => {
  const employee = await company.addPerson();
  const { id } = await announce(company, 'Safety rules', { body: 'Wear a helmet.\nKeep the exits clear.' });
  await ok(employee.api.post(`/announcements/${id}/read`));
  const page = await openConsole(server, company.admin, `/announcements/${id}`);
  await tableRow(page, 'Sample Administrator').getByText('Not yet').waitFor();
  await press(page, 'Read (1)');
  await tableRow(page, 'Sample Employee').getByText('11 Jan 2027, 09:00').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-announcement');

  await press(page, 'Edit');
  await fill(page, { Title: 'Site safety rules' });
  await press(page, 'Save');
  await page.getByRole('heading', { name: 'Site safety rules' }).waitFor();
  await press(page, 'Pin');
  await page.getByText('Pinned', { exact: true }).waitFor();
  await press(page, 'Withdraw');
  await press(page, 'Withdraw');
  await page.getByText('Announcement withdrawn').waitFor();
  expect(titlesOf(await listOf(employee))).toEqual([]);
  await press(page, 'Restore');
  await press(page, 'Restore');
  await page.getByText('Announcement restored').waitFor();
  expect(await listOf(employee)).toMatchObject({
    items: [{ title: 'Site safety rules', pinned: true }],
    unreadCount: 0,
  });
});
