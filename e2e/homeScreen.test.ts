import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { devices, type Page } from 'playwright-core';
import { announce } from '../tests/support/announcements';
import { addCompany, jakarta, type Person, type TestCompany } from '../tests/support/company';
import { scratchDir, startServer, type TestServer } from '../tests/support/server';
import { button, openApp, see, tapStored } from './support/app';
import { screenshot } from './support/browser';

const MONDAY = '2027-01-11';
const pagesDir = scratchDir();
let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  cpSync('dist', pagesDir, { recursive: true });
  server = await startServer({ time: jakarta(`${MONDAY} 08:54`), env: { TEST_PAGES_DIR: pagesDir } });
  company = await addCompany(server);
});

async function openInstalled(person: Person) {
  const page = await openApp(server, person, { serviceWorkers: 'allow', userAgent: devices['Pixel 7'].userAgent });
  await see(page, 'Not clocked in');
  await page.evaluate(`navigator.serviceWorker.controller ? 1 :
    new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', () => resolve(1)))`);
  return page;
}

/** Goes to another app and comes back. */
const leaveAndReturn = (page: Page) =>
  page.evaluate(`for (const hidden of [true, false]) {
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }`);

/** Puts a release with this title on the server, and waits until the open app has fetched it. */
async function release(page: Page, title: string) {
  const edit = (name: string, from: RegExp, to: string) => {
    const file = join(pagesDir, 'app', name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  };
  edit('index.html', /(?<=<title>)[^<]*/, title);
  edit('sw.js', /(?<="index.html",revision:")[^"]*/, title);
  await page.evaluate(`void (window.fetched =
    new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', () => resolve(1))))`);
  await leaveAndReturn(page);
  await page.evaluate('fetched');
}

test('with no network the app starts, shows its lists and clocks, and it stores only its own files', async () => {
  const person = await company.addPerson();
  await announce(company, 'Sample notice');
  const first = await openInstalled(person);
  const context = first.context();
  const { errors, data } = await (await context.newCDPSession(first)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data!);
  expect(manifest).toMatchObject({ name: 'Attendance', display: 'standalone', start_url: '/' });
  await first.waitForFunction(() => JSON.stringify(localStorage).includes('Sample notice'));

  for (const path of ['/console', '/console/employees', '/api/health']) {
    expect([path, (await first.goto(server.url + path))!.fromServiceWorker()]).toEqual([path, false]);
  }
  const stored: string[] = await first.evaluate(`caches.keys()
    .then((names) => Promise.all(names.map(async (name) => (await caches.open(name)).keys())))
    .then((lists) => lists.flat().map((request) => new URL(request.url).pathname))`);
  expect(stored.filter((path) => /^\/(api|console)/.test(path))).toEqual([]);
  expect(stored).toEqual(expect.arrayContaining(manifest.icons.map((icon: any) => icon.src)));
  expect(stored.filter((path) => path.endsWith('.ttf'))).toHaveLength(4);

  await (await context.newCDPSession(first)).send('Network.clearBrowserCache');
  const page = await context.newPage();
  await first.close();
  await server.stop();
  await context.setOffline(true);
  try {
    await page.goto(`${server.url}/announcements`);
    await see(page, 'Sample notice');
    await page.getByRole('tab', { name: 'Home' }).click();
    await button(page, 'Clock In').click();
    await button(page, 'Submit').click();
    await button(page, 'Clock Out').waitFor();
    await page.reload();
    await button(page, 'Clock Out').waitFor();
    await screenshot(page, 'home-screen-offline');
  } finally {
    await server.start();
  }
  await Promise.all([tapStored(page), context.setOffline(false)]);
  expect((await person.day(MONDAY)).events).toMatchObject([{ kind: 'in', withinRadius: true }]);
});

test('an update waits for a half-filled form and an unsent tap, and then comes by itself or on request', async () => {
  const person = await company.addPerson();
  const page = await openInstalled(person);
  const update = button(page, 'Update now');
  expect(await update.count()).toBe(0);
  await button(page, 'Clock In').click();
  await page.getByLabel('Note').fill('Half a sent');
  await release(page, 'Second release');
  await leaveAndReturn(page);
  await page.getByLabel('Note').pressSequentially('ence');

  await server.stop();
  await button(page, 'Submit').click();
  await button(page, 'Clock Out').waitFor();
  await leaveAndReturn(page);
  await server.start();
  expect(await page.title()).toBe('Attendance');

  await update.waitFor({ timeout: 90_000 });
  expect((await person.day(MONDAY)).events).toMatchObject([{ kind: 'in', note: 'Half a sentence' }]);
  await screenshot(page, 'home-screen-update');
  await Promise.all([page.waitForEvent('load'), leaveAndReturn(page)]);
  expect(await page.title()).toBe('Second release');

  await see(page, 'Clocked in');
  await release(page, 'Third release');
  await Promise.all([page.waitForEvent('load'), update.click()]);
  expect(await page.title()).toBe('Third release');
});
