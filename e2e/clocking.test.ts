import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import type { Page } from 'playwright-core';
import { addCompany, jakarta, metresAway, ok, PASSWORD, type TestCompany } from '../tests/support/company';
import { startServer, type TestServer } from '../tests/support/server';
import { button, moveClocks, openApp, see, standingAt, tapStored } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults } from './support/console';

const MONDAY = '2027-01-11';
let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${MONDAY} 08:54`) });
  company = await addCompany(server);
});
beforeEach(() => server.setTime(jakarta(`${MONDAY} 08:54`)));

async function submit(page: Page) {
  await Promise.all([tapStored(page), button(page, 'Submit').click()]);
}

test('a fresh employee signs in, clocks in on site in two taps, clocks out, and finds the day after a restart', async () => {
  const person = await company.addPerson();
  const page = await openApp(server, null);
  await page.getByLabel('Company email').fill(person.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await button(page, 'Sign in').click();
  await see(page, 'Email or password incorrect');
  await screenshot(page, 'sign-in');
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await see(page, 'Not clocked in');
  await see(page, 'Pending (0)');
  await see(page, 'No announcements yet');

  await button(page, 'Clock In').click();
  await see(page, 'At Head office');
  await see(page, '30 m');
  await see(page, '±12 m');
  await screenshot(page, 'clock-on-site');
  expect(await accessibilityFaults(page)).toEqual([]);
  await submit(page);
  await button(page, 'Clock Out').waitFor();
  expect((await person.day(MONDAY)).events).toMatchObject([{ kind: 'in', withinRadius: true, flags: [] }]);

  await moveClocks(server, page, jakarta(`${MONDAY} 17:00`));
  await button(page, 'Clock Out').click();
  await submit(page);
  await see(page, 'Clocked out');

  await server.restart();
  await page.reload();
  await button(page, 'History').click();
  await button(page, /^11 Mon, 08:5\d – 1\d:\d\d, 8h 06m$/).click();
  await page.getByRole('img', { name: /^Map of In .*, Out / }).waitFor();
  await screenshot(page, 'day');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('2 km away a note is required, and the event is flagged', async () => {
  const person = await company.addPerson();
  const page = await openApp(server, person, { geolocation: standingAt(2000, 35) });
  await button(page, 'Clock In').click();
  await see(page, 'Outside Head office');
  await button(page, 'Submit').click();
  await page.getByRole('alert').getByText('Say why you are away. Your manager sees this.').waitFor();
  await screenshot(page, 'clock-off-site');
  expect(await person.day(MONDAY)).toBeUndefined();

  await page.getByLabel('Note').fill('At a customer');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await submit(page);
  await button(page, 'Clock Out').waitFor();
  expect((await person.day(MONDAY)).events).toMatchObject([
    { withinRadius: false, note: 'At a customer', flags: ['outside_radius'] },
  ]);
});

test('with location denied the clock button is disabled and a banner points to settings', async () => {
  const page = await openApp(server, await company.addPerson(), { viewport: { width: 320, height: 568 } });
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await see(page, 'Location permission is off');
  expect(await button(page, 'Clock In').isDisabled()).toBe(true);
  await screenshot(page, 'home-denied-narrow');

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Check again').click();
  await button(page, 'Clock In').click();
  await see(page, 'At Head office');
  await screenshot(page, 'clock-narrow');
});

test('a clock-out in airplane mode shows as pending, then syncs once', async () => {
  const person = await company.addPerson();
  await ok(person.clock('in'));
  await server.setTime(jakarta(`${MONDAY} 17:00`));
  const page = await openApp(server, person);
  await see(page, 'Clocked in');
  await page.context().setOffline(true);
  await button(page, 'Clock Out').click();
  await see(page, /^Offline\. This is saved on your phone/);
  await button(page, 'Submit').click();
  await see(page, '1 clock event pending');
  await see(page, 'Clocked out');
  await screenshot(page, 'home-pending');
  expect((await person.day(MONDAY)).events).toHaveLength(1);

  await Promise.all([tapStored(page), page.context().setOffline(false)]);
  await page.getByText('1 clock event pending').waitFor({ state: 'detached' });
  await page.reload();
  await see(page, 'Clocked out');
  expect((await person.day(MONDAY)).events).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
});

test('Submit returns to Home while the server never answers', async () => {
  const page = await openApp(server, await company.addPerson());
  await see(page, 'Not clocked in');
  await page.route('**/api/**', () => undefined);
  await button(page, 'Clock In').click();
  await see(page, 'At Head office');
  await button(page, 'Submit').evaluate((submit: HTMLElement) => [submit.click(), submit.click()]);
  await see(page, '1 clock event pending');
  await page.reload();
  await button(page, 'Clock Out').waitFor();
  await see(page, '1 clock event pending');
});

test('Home shows the hours so far, and history each day with its flags and the month’s totals', async () => {
  const { admin, addTeam } = await addCompany(server);
  const { manager, employee } = await addTeam();
  await ok(
    admin.api.post('/admin/announcements', { title: 'New parking permits', body: 'Collect yours from reception.' }),
  );
  await ok(
    admin.api.post('/admin/announcements', { title: 'Warehouse closed on Friday', body: 'Stock-taking runs all day.' }),
  );
  const week: [string, string, string?][] = [
    ['04', '09:02', '17:00'],
    ['05', '08:47', '16:55'],
    ['06', '08:51'],
    ['07', '09:24', '17:31'],
    ['08', '08:58', '17:04'],
    ['11', '08:54'],
  ];
  for (const [day, start, end] of week) {
    await server.setTime(jakarta(`2027-01-${day} ${start}`));
    await ok(manager.clock('in', day === '05' ? { ...metresAway(600), note: 'At a customer' } : {}));
    if (!end) continue;
    await server.setTime(jakarta(`2027-01-${day} ${end}`));
    await ok(manager.clock('out'));
  }
  await ok(employee.clock('in', { ...metresAway(600), note: 'At a customer' }));
  await server.setTime(jakarta(`${MONDAY} 11:42`));
  const page = await openApp(server, manager);
  await see(page, '2h 48m');
  await see(page, 'New parking permits');
  await page.waitForFunction(`[...document.fonts].filter((font) => font.status === 'loaded').length === 4`);
  await screenshot(page, 'home');
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'History').click();
  await page.getByRole('group', { name: 'Worked 32h 19m' }).waitFor();
  await screenshot(page, 'history');
  const labels = await button(page, /^\d+ \w+, /).evaluateAll((cards) => cards.map((card) => card.ariaLabel));
  expect(labels).toEqual([
    '11 Mon, 08:54 – now',
    '8 Fri, 08:58 – 17:04, 8h 06m',
    '7 Thu, 09:24 – 17:31, 8h 07m, Late',
    '6 Wed, 08:51 – ?, Incomplete, Missing clock-out',
    '5 Tue, 08:47 – 16:55, 8h 08m, Outside radius',
    '4 Mon, 09:02 – 17:00, 7h 58m',
  ]);
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'Previous month').click();
  await see(page, 'Nothing recorded this month');
});

test('the web app’s JavaScript is at most 500 kB gzip', () => {
  const scripts = readdirSync('dist/app', { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.js'));
  const bytes = scripts.reduce((sum, name) => sum + gzipSync(readFileSync(`dist/app/${name}`)).length, 0);
  expect(scripts).not.toEqual([]);
  expect(bytes).toBeLessThanOrEqual(500_000);
});
