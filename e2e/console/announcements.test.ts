import {
  addShop,
  announce,
  announceMany,
  confirm,
  feedOf,
  listOf,
  readAll,
  titlesOf,
} from '../../tests/support/announcements';
import { addCompany, jakarta, ok, type TestCompany } from '../../tests/support/company';
import { EXECUTABLE, PDF, PNG } from '../../tests/support/requests';
import { startServer, type TestServer } from '../../tests/support/server';
import { screenshot } from '../support/browser';
import { accessibilityFaults, download, fill, openConsole, press, tableRow } from '../support/console';

let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  await server.setTime(jakarta('2027-01-11 09:00'));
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
  await press(page, 'Opened (1)');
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

test('a policy goes to one shop with its files, once although the reply is lost, and HR follows it up', async () => {
  const shop = await addShop(company);
  const [keen, hasty] = [
    await company.addPerson({ fullName: 'Sample Keen', locationIds: [shop.id] }),
    await company.addPerson({ fullName: 'Sample Hasty', locationIds: [shop.id], department: 'Sales' }),
  ];
  const page = await openConsole(server, company.admin, '/announcements');
  await press(page, 'Write announcement');
  await fill(page, { Title: 'Till polcy', Text: 'Count the till twice.' });
  await page.getByLabel('Title').press('Enter');
  await page.getByText('It goes to 3 people.').waitFor();
  const files = { 'policy.pdf': PDF, 'setup.pdf': EXECUTABLE, 'till.png': PNG };
  await page
    .getByLabel('Files')
    .setInputFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/pdf' })));
  await page.getByText('setup.pdf: The file is not a JPEG, PNG or PDF.').waitFor();
  await press(page, 'Locations or departments');
  await press(page, 'Publish');
  await page.getByText('Choose at least one work location or department.').waitFor();
  expect(titlesOf(await listOf(keen))).toEqual([]);
  await page.getByLabel('Sample Shop (2)').check();
  await page.getByLabel('Ask people to confirm').check();
  await page.getByText('It goes to 2 people now').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-announcement-audience');
  await page.route('**/api/admin/announcements', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Publish');
  await page.getByText('The server could not be reached.').waitFor();
  await fill(page, { Title: 'Till policy' });
  await press(page, 'Publish');
  await page.getByText('Announcement published').waitFor();
  const { items } = await listOf(keen);
  expect(items).toMatchObject([{ title: 'Till policy', attachments: [{ name: 'policy.pdf' }, { name: 'till.png' }] }]);
  expect(titlesOf(await listOf(company.admin))).toEqual([]);

  await Promise.all([ok(confirm(keen, items[0])), readAll(hasty)]);
  await page.getByRole('link', { name: 'Till policy' }).click();
  await press(page, 'Only marked read (1)');
  await tableRow(page, 'Sample Hasty').waitFor();
  await press(page, 'Remind 1 person');
  await press(page, 'Send reminder');
  await page.getByText('Reminded 1 person').waitFor();
  expect((await feedOf(hasty, { after: 1 })).items).toMatchObject([{ reason: 'reminder' }]);
  expect(String((await download(page, 'Export CSV')).bytes)).toContain('Sample Keen,Operations,Confirmed');

  await press(page, 'Edit');
  await fill(page, { Text: 'Count the till three times.' });
  await page.getByLabel('Make it unread and unconfirmed again').check();
  await press(page, 'Save');
  await press(page, 'Not read (2)');
  await tableRow(page, 'Sample Keen').getByText('Only version 2').waitFor();
  await page.getByText('Version 1, from 11 Jan 2027, 09:00').click();
  await page.getByText('Till polcy').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'console-announcement-follow-up');
});

test('a scheduled one that goes out while it is edited is saved, and the page says that it is out', async () => {
  const { id } = await announce(company, 'Fire dril', { publishedAt: jakarta('2027-01-11 10:00') });
  const page = await openConsole(server, company.admin, `/announcements/${id}`);
  await press(page, 'Edit');
  await fill(page, { Title: 'Fire drill', 'Publish time': '2027-01-11T12:00' });
  await server.setTime(jakarta('2027-01-11 10:01'));
  await page.getByRole('button', { name: /^(Schedule|Save)$/ }).click();
  await page.getByText('It had already gone out').waitFor();
  expect(titlesOf(await listOf(company.admin))).toEqual(['Fire drill']);

  const next = await announce(company, 'Stock-taking', { publishedAt: jakarta('2027-01-11 11:00') });
  await page.goto(page.url().replace(id, next.id));
  await press(page, 'Withdraw');
  await page.getByText('It will not be published.').waitFor();
  await server.setTime(jakarta('2027-01-11 11:00'));
  await page.getByText('It has gone out').waitFor();
});

test('Back from an announcement returns to the search and the page', async () => {
  await announceMany(company, 21);
  await announce(company, 'Other');
  const page = await openConsole(server, company.admin, '/announcements');
  const search = page.getByLabel('Search announcements');
  await tableRow(page, 'Other').waitFor();
  await search.fill('notice');
  await tableRow(page, 'Other').waitFor({ state: 'detached' });
  const [box, table] = [(await search.boundingBox())!, (await page.getByRole('table').boundingBox())!];
  expect(table.y - box.y - box.height).toBeLessThan(40);
  await press(page, 'Next page');
  await page.getByRole('link', { name: 'Notice 1', exact: true }).click();
  await page.getByRole('heading', { name: 'Notice 1' }).waitFor();
  await page.goBack();
  await page.getByRole('link', { name: 'Notice 1', exact: true }).waitFor();
  expect(await search.inputValue()).toBe('notice');
});
