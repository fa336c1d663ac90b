import { addBusyMorning } from '../tests/support/busyMorning';
import { ok } from '../tests/support/company';
import { addPattern, assign, week } from '../tests/support/patterns';
import { startServer, type TestServer } from '../tests/support/server';
import { button, openApp, see } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults, openConsole, press, tableRow } from './support/console';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});

test('the console opens on Today, which filters, leads into a day and keeps itself fresh', async () => {
  const { admin, missing } = await addBusyMorning(server);
  const page = await openConsole(server, admin);
  await tableRow(page, 'Sample Missing').getByText('Due at 09:00').waitFor();
  await page.getByRole('img', { name: 'Tue 12 Jan: 1 on time, 1 late, 1 on leave' }).waitFor();
  await screenshot(page, 'console-today');
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, '1 Late');
  await tableRow(page, 'Sample Missing').waitFor({ state: 'detached' });
  await tableRow(page, 'Since 09:30 Jayapura time').getByRole('link').click();
  await page.getByRole('heading', { name: /12 January/ }).waitFor();
  await page.goBack();
  await page.getByRole('button', { name: '1 Late', pressed: true }).waitFor();

  await page.getByLabel('Department').selectOption('Operations');
  await page.getByRole('button', { name: '0 Expected' }).waitFor();
  await ok(missing.clock('in'));
  await page.clock.fastForward(15_000);
  await tableRow(page, 'Sample Missing').getByText('Since 09:40').waitFor();
});

test('a manager sees the team’s day in the app, each person on their own clock', async () => {
  const { company, manager, missing } = await addBusyMorning(server);
  const page = await openApp(server, manager);
  await button(page, /^Team/).click();
  await see(page, 'Since 09:30 Jayapura time · Head office');
  await screenshot(page, 'app-today');
  expect(await accessibilityFaults(page)).toEqual([]);

  const rotation = week({ start: '11:00', end: '23:00' }, 'xxxx----');
  await assign(
    company,
    [missing, manager],
    await addPattern(company, rotation, { name: 'Port', timezone: 'Asia/Makassar' }),
  );
  await ok(missing.clock('in'));
  await page.clock.fastForward(15_000);
  await see(page, 'Since 10:40 · Head office');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('checkbox', { name: 'Out, 1' }).click();
  await button(page, /Sample Missing/).waitFor({ state: 'detached' });
  await screenshot(page, 'app-today-narrow');
  await button(page, /Mon 21:55 – 06:00 Jakarta time · Depot/).click();
  await see(page, '8h 05m');

  await page.goto(`${server.url}/profile`);
  await page.getByText('Wed 20 Jan – Sat 23 Jan').scrollIntoViewIfNeeded();
  await screenshot(page, 'app-profile-pattern');
});
