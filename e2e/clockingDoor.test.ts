import { addCompany, jakarta, metresAway, ok, PASSWORD, type TestCompany } from '../tests/support/company';
import { startServer, type TestServer } from '../tests/support/server';
import { button, moveClocks, openApp, see, standingAt } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults } from './support/console';

const MONDAY = '2027-01-11';
const NARROW = { width: 320, height: 568 };
let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${MONDAY} 08:54`) });
  company = await addCompany(server);
});
beforeEach(() => server.setTime(jakarta(`${MONDAY} 08:54`)));

test('two tabs that submit at one moment lose no tap, and follow each other in clocking and signing in and out', async () => {
  const person = await company.addPerson();
  const first = await openApp(server, person);
  const second = await first.context().newPage();
  await second.goto(server.url);
  const tabs = [first, second];
  for (const tab of tabs) await see(tab, 'Not clocked in');
  await first.context().setOffline(true);
  for (const tab of tabs) {
    await button(tab, 'Clock In').click();
    await see(tab, 'At Head office');
    await button(tab, 'Submit').evaluate((submit: HTMLElement) => {
      new BroadcastChannel('submit').onmessage = () => submit.click();
    });
  }
  await first.evaluate(() => new BroadcastChannel('submit').postMessage(null));
  for (const tab of tabs) await see(tab, '2 clock events pending');

  await first.context().setOffline(false);
  for (const tab of tabs) await see(tab, /was not recorded$/);
  expect(await person.day(MONDAY)).toMatchObject({ events: [{ kind: 'in' }], refused: [{ kind: 'in' }] });
  await button(second, 'Clock Out').click();
  await button(second, 'Submit').click();
  await see(first, 'Clocked out');

  await first.getByRole('tab', { name: 'Profile' }).click();
  await button(first, 'Sign out').click();
  await button(first, 'Yes, sign out').click();
  const colleague = await company.addPerson({ fullName: 'Sample Colleague' });
  await second.getByLabel('Company email').fill(colleague.email);
  await second.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(second, 'Sign in').click();
  await see(first, 'Sample Colleague');
});

test('the second half of a double tap on Submit opens no tab', async () => {
  const page = await openApp(server, await company.addPerson());
  await button(page, 'Clock In').click();
  await see(page, 'At Head office');
  // In the page, so that the second tap comes as soon as Home does, however slow the machine.
  const isOverTab = await button(page, 'Submit').evaluate(async (submit: HTMLElement) => {
    const { right, bottom } = submit.getBoundingClientRect();
    const under = () => document.elementsFromPoint(right - 20, bottom - 10) as HTMLElement[];
    const left = new Promise((resolve) =>
      new MutationObserver(() => submit.isConnected || resolve(null)).observe(document, {
        childList: true,
        subtree: true,
      }),
    );
    submit.click();
    await left;
    under()[0]!.click();
    return under().some(({ role }) => role === 'tab');
  });
  expect(isOverTab).toBe(true);
  await see(page, /^Clocked in at/);
  expect(await page.getByRole('tab', { selected: true }).getAttribute('aria-label')).toBe('Home');
});

test('on a narrow phone, a long day with a break is closed after midnight with a recent note, and can be read', async () => {
  const person = await company.addPerson();
  for (const [index, time] of ['08:55', '12:00', '13:00'].entries()) {
    await server.setTime(jakarta(`${MONDAY} ${time}`));
    const note = ['Stock-taking', 'Lunch with a supplier from out of town', null][index];
    await ok(person.clock(index % 2 ? 'out' : 'in', { ...metresAway(30 + index), note }));
  }
  const page = await openApp(server, person, { viewport: NARROW, geolocation: standingAt(32) });
  await see(page, 'Clocked in');
  await moveClocks(server, page, jakarta('2027-01-12 00:30'));
  await see(page, 'Clocked in since yesterday 13:00');
  await screenshot(page, 'home-past-midnight');
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'Clock out of yesterday’s shift').click();
  await see(page, 'This records 14h 35m');
  await screenshot(page, 'clock-past-midnight');
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'Stock-taking, use as note').click();
  await button(page, 'Submit').click();
  await see(page, /^Clocked out at/);
  await button(page, 'History').click();
  await button(page, /^11 Mon/).click();
  for (const label of ['In 08:55', 'Out 12:00', 'In 13:00', /^Out 00:\d\d$/]) await see(page, label);
  await screenshot(page, 'day-with-break');
});
