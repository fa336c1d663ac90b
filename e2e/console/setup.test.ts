import { jakarta, PASSWORD, SITE, signIn } from '../../tests/support/company';
import { startServer } from '../../tests/support/server';
import { button, moveClocks, see, tapStored } from '../support/app';
import { DESKTOP, openPage, screenshot } from '../support/browser';
import { accessibilityFaults, fill, press } from '../support/console';
import { ADMIN_EMAIL, createOwnCompany, setUpCompany } from '../support/setUp';

async function openSetup(options = {}) {
  const server = await startServer();
  const page = await openPage({ ...DESKTOP, ...options });
  await page.goto(server.setupUrl!);
  return { server, page };
}

test('from the printed link to a worked day that is still in the history after a restart', async () => {
  const server = await startServer({ time: jakarta('2027-01-11 08:30') });
  const page = await setUpCompany(server);
  await page.getByRole('link', { name: 'Open the app' }).click();
  await fill(page, { 'Company email': ADMIN_EMAIL, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await see(page, 'Not clocked in');
  for (const [action, time] of [
    ['Clock In', '08:45'],
    ['Clock Out', '17:00'],
  ] as const) {
    await moveClocks(server, page, jakarta(`2027-01-11 ${time}`));
    await button(page, action).click();
    await see(page, 'At Head office');
    await Promise.all([tapStored(page), button(page, 'Submit').click()]);
  }

  await server.restart();
  expect(server.setupUrl).toBeNull();
  await page.reload();
  await button(page, 'History').click();
  await button(page, /^11 Mon, .*, 8h 15m/).waitFor();
});

test('set-up names each mistake under its field, keeps what was typed and works only once', async () => {
  const { server, page } = await openSetup();
  await press(page, 'Use my position');
  await page.getByText('This browser does not share your position').waitFor();
  await fill(page, {
    'Company name': 'Sample Company',
    'Your name': 'Sample Administrator',
    'Your email': 'admin@sample.example',
    Password: 'short',
    'Password again': 'shirt',
    Coordinates: '91, 106.8',
    'Radius in metres': '20',
  });
  await press(page, 'Create company');
  await page.getByText('The two passwords differ.').waitFor();
  const invalid = () =>
    page.locator('[aria-invalid=true]').evaluateAll((inputs) => inputs.map((input: any) => input.name));
  expect(await invalid()).toEqual(['repeated', 'location.name', 'coordinates', 'location.radiusM']);
  expect(await accessibilityFaults(page)).toEqual([]);

  await fill(page, {
    'Password again': 'short',
    'Location name': SITE.name,
    Coordinates: '-6.2, 106.8',
    'Radius in metres': '150',
  });
  await page.getByRole('img', { name: 'A circle of 150 m' }).waitFor();
  await press(page, 'Create company');
  await page.locator('[name=password][aria-invalid=true]:focus').waitFor();
  await screenshot(page, 'console-setup');

  await fill(page, { Password: PASSWORD, 'Password again': PASSWORD });
  await press(page, 'Create company');
  await page.getByRole('link', { name: 'Open the HR console' }).click();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  const admin = await signIn(server, 'admin@sample.example');
  expect((await admin.api.get('/me')).data).toMatchObject({
    company: { name: 'Sample Company', timezone: 'America/Toronto' },
    locations: [{ ...SITE, radiusM: 150 }],
  });

  await page.goto(server.setupUrl!);
  await page.getByRole('heading', { name: 'This link does not work' }).waitFor();
});

test('the sample company is put where the person is, its passwords work, and it leads to a company of one’s own', async () => {
  const geolocation = { latitude: 52.52, longitude: 13.405, accuracy: 20 };
  const { server, page } = await openSetup({ geolocation, permissions: ['geolocation'] });
  await press(page, 'Try a sample company');
  await press(page, 'Use my position');
  await page.waitForFunction(
    `[...document.querySelectorAll('input')].some((input) => input.value === '52.52, 13.405')`,
  );
  await press(page, 'Create sample company');
  await page.getByRole('table').waitFor();
  await screenshot(page, 'console-sample');

  const rows = await page.locator('tbody tr').all();
  expect(rows.length).toBeGreaterThanOrEqual(3);
  const accounts = await Promise.all(rows.map((row) => row.getByRole('cell').allInnerTexts()));
  for (const [, email, password] of accounts) {
    const person = await signIn(server, email, password);
    expect((await person.api.get('/me')).data.locations[0]).toMatchObject({ lat: 52.52, lng: 13.405 });
  }

  const [, email, password] = accounts.at(-1)!;
  await page.goto(`${server.url}/console`);
  await page.getByLabel(/email/i).fill(email!);
  await fill(page, { Password: password! });
  await press(page, 'Sign in');
  await page.getByText('This is the sample company.').waitFor();
  await screenshot(page, 'console-sample-notice');
  await press(page, 'Set up my company');
  await page.getByText('ends every account of the sample company').waitFor();
  await createOwnCompany(page);
  await page.getByRole('link', { name: 'Open the HR console' }).click();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  expect(await page.getByText('This is the sample company.').count()).toBe(0);
  await expect(signIn(server, email, password)).rejects.toThrow('401');
});
