import { addCompany, jakarta, metresAway, PASSWORD } from '../../tests/support/company';
import { eventually } from '../../tests/support/eventually';
import { startServer } from '../../tests/support/server';
import { withWebKit } from './driver';

// WebKit draws in software here, which is slow on a busy machine.
jest.setTimeout(420_000);

const MONDAY = '2027-01-11';

/** WebDriver cannot give WebKit a position. */
const STAND_AT = `
  const coords = { latitude: arguments[0].lat, longitude: arguments[0].lng, accuracy: 12 };
  const report = (onFix) => setTimeout(() => onFix({ coords, timestamp: Date.now() }));
  Object.assign(Geolocation.prototype, { getCurrentPosition: report, watchPosition: report, clearWatch() {} });
`;

test('an employee signs in and clocks in, then starts the app and clocks out with the server gone', async () => {
  const server = await startServer({ time: jakarta(`${MONDAY} 08:54`), running: true });
  const person = await (await addCompany(server)).addPerson();
  const recorded = (...events: object[]) =>
    eventually(async () => expect((await person.day(MONDAY))?.events).toMatchObject(events));
  const onSite = { kind: 'in', withinRadius: true };

  await withWebKit(async (page) => {
    async function clock(button: string) {
      await page.run(STAND_AT, metresAway(30));
      await page.press(button);
      await page.see('At Head office');
      await page.screenshot('webkit-clock');
      await page.press('Submit');
    }
    await page.open(server.url);
    expect(await page.run('return navigator.vendor')).toBe('Apple Computer, Inc.');
    await page.type('Company email', person.email);
    await page.type('Password', PASSWORD);
    await page.press('Sign in');
    await page.see('Not clocked in');
    await clock('Clock In');
    await recorded(onSite);
    await eventually(async () => expect(await page.run('return !!navigator.serviceWorker.controller')).toBe(true));

    await server.stop();
    await page.open(server.url);
    await page.see('Clocked in');
    await clock('Clock Out');
    await page.see('Clocked out');
    await page.screenshot('webkit-home-offline');

    await server.start();
    await page.open(server.url);
    await recorded(onSite, { kind: 'out', withinRadius: true });
  });
});
