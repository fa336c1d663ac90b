import { devices } from 'playwright-core';
import { addCompany, jakarta, type TestCompany } from '../tests/support/company';
import { startServer, type TestServer } from '../tests/support/server';
import { button, openApp, see } from './support/app';
import { openPage, PHONE, screenshot } from './support/browser';
import { accessibilityFaults } from './support/console';

const ON_IPHONE = { userAgent: devices['iPhone 15'].userAgent, viewport: { width: 320, height: 568 } };
const ON_ANDROID = { userAgent: devices['Pixel 7'].userAgent };
const ADD = 'Add Attendance to your home screen';
let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-11 08:54') });
  company = await addCompany(server);
});

/** Opens Home in a browser that this script has changed. */
async function openHome(options: object, script: string) {
  const page = await openApp(server, await company.addPerson(), options);
  await page.addInitScript(script);
  await page.reload();
  await see(page, 'Not clocked in');
  return page;
}

test('Home asks for lasting storage, and offers Android’s own question about the home screen', async () => {
  const page = await openHome(ON_ANDROID, `asked = []; navigator.storage.persist = async () => asked.push('storage')`);
  await see(page, /^In the browser’s menu, tap “Add to Home screen”/);
  await page.evaluate(
    `dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: () => asked.push('add') }))`,
  );
  await screenshot(page, 'add-on-android');
  await button(page, 'Add to home screen').click();
  expect(await page.evaluate('asked')).toEqual(['storage', 'add']);
  await button(page, 'Not now').click();
  await page.reload();
  await see(page, 'No announcements yet');
  expect(await page.getByText(ADD).count()).toBe(0);
});

test('an iPhone is told to add the app before signing in, and no more once it is added', async () => {
  const page = await openApp(server, null, ON_IPHONE);
  await page.getByText(/^Tap Share, then “Add to Home Screen”\. Do this first/).scrollIntoViewIfNeeded();
  await screenshot(page, 'add-on-iphone');
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.addInitScript(`const real = matchMedia;
    matchMedia = (query) => real(query === '(display-mode: standalone)' ? 'all' : query)`);
  await page.reload();
  await button(page, 'Sign in').waitFor();
  expect(await page.getByText(ADD).count()).toBe(0);
});

test('after Safari’s refusal the banner names its setting, and "Check again" brings the question back', async () => {
  // Safari always says "prompt", and repeats its first answer for as long as the page lives.
  const page = await openHome(
    ON_IPHONE,
    `navigator.permissions.query = async () => ({ state: 'prompt' });
     if (!localStorage.allowed) navigator.geolocation.getCurrentPosition = (_, refuse) => {
       localStorage.refusals = Number(localStorage.refusals ?? 0) + 1;
       refuse({ code: 1, PERMISSION_DENIED: 1 });
     };`,
  );
  await button(page, 'Clock In').click();
  await see(page, /^In Safari’s page menu, open Website Settings/);
  await screenshot(page, 'safari-refused');
  await page.evaluate('localStorage.allowed = true');
  await button(page, 'Check again').click();
  await see(page, 'At Head office');
  expect(await page.evaluate('localStorage.refusals')).toBe('2');
});

test('a site that is allowed on a phone that refuses gets the banner too, until "Check again" succeeds', async () => {
  const page = await openHome(
    ON_ANDROID,
    `for (const name of ['getCurrentPosition', 'watchPosition'])
       navigator.geolocation[name] = (_, refuse) => setTimeout(refuse, 0, { code: 1, PERMISSION_DENIED: 1 });`,
  );
  await button(page, 'Clock In').click();
  await see(page, /^In Chrome’s menu, .* The phone’s own Location must be on/);
  await page.evaluate('delete navigator.geolocation.getCurrentPosition; delete navigator.geolocation.watchPosition');
  await button(page, 'Check again').click();
  await see(page, 'At Head office');
});

test('over plain HTTP every screen says that HTTPS is needed', async () => {
  const page = await openPage(PHONE);
  // Loopback counts as secure, so the server's pages are handed to the browser under another name.
  await page.route('**', async (route) => {
    const reply = await fetch(server.url + new URL(route.request().url()).pathname);
    const contentType = reply.headers.get('content-type')!;
    await route.fulfill({ contentType, body: Buffer.from(await reply.arrayBuffer()) });
  });
  // A font that fails to arrive is no error.
  await page.route('**/*.ttf', (route) => route.abort());
  for (const path of ['/', '/clock', '/welcome#name=007&code=12345678']) {
    await page.goto(`http://attendance.invalid${path}`);
    await see(page, 'This app needs HTTPS');
  }
  await screenshot(page, 'plain-http');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a transparent picture larger than Safari’s largest canvas becomes a small one on white', async () => {
  const page = await openApp(server, await company.addPerson(), { path: '/requests/new?kind=reimbursement' });
  const png: string = await page.evaluate(`{
    const canvas = Object.assign(document.createElement('canvas'), { width: 6000, height: 3000 });
    canvas.getContext('2d').fillRect(0, 0, 3000, 3000);
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (...args) {
      return this.width * this.height > 4096 * 4096 ? null : getContext.apply(this, args);
    };
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => createObjectURL(blob.type === 'image/jpeg' ? (window.jpeg = blob) : blob);
    canvas.toDataURL().split(',')[1];
  }`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Library').click()]);
  await chooser.setFiles({ name: 'e-ticket.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') });
  await see(page, 'e-ticket.jpg');
  const drawn = await page.evaluate(`createImageBitmap(jpeg).then((image) => {
    const drawing = new OffscreenCanvas(image.width, image.height).getContext('2d');
    drawing.drawImage(image, 0, 0);
    const [ink, paper] = [100, 2300].map((x) => drawing.getImageData(x, 100, 1, 1).data[0]);
    return { width: image.width, height: image.height, ink, paper };
  })`);
  expect(drawn).toEqual({ width: 2400, height: 1200, ink: 0, paper: 255 });
});
