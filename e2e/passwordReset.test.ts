import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { addCompany, signIn } from '../tests/support/company';
import { startServer } from '../tests/support/server';
import { button, openApp, see } from './support/app';
import { screenshot } from './support/browser';

let deliver: (mail: string) => void;
const mail = new Promise<string>((resolve) => (deliver = resolve));
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _session, done) =>
    void text(stream)
      .then(deliver)
      .then(() => done()),
});
beforeAll(() => new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

test('a forgotten password is replaced with a mailed code', async () => {
  const { port } = smtp.server.address() as AddressInfo;
  const server = await startServer({ env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'hr@sample.example' } });
  const person = await (await addCompany(server)).addPerson();
  const page = await openApp(server, null, { viewport: { width: 320, height: 568 } });
  await page.getByLabel('Company email').fill(person.email);
  await button(page, /^Forgot password/).click();
  await button(page, 'Get a code').click();
  await see(page, /a code is on its way/);
  const code = /\b\d{8}\b/.exec((await mail).split('\r\n\r\n').slice(1).join())![0];

  await page.getByLabel('Code', { exact: true }).fill(code === '00000000' ? '11111111' : '00000000');
  await page.getByLabel('New password').fill('another sample password');
  await button(page, 'Set password').click();
  await page.getByRole('alert').getByText(/code/).waitFor();
  await screenshot(page, 'reset-narrow');

  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Set password').click();
  await see(page, 'Not clocked in');
  expect((await signIn(server, person.email, 'another sample password')).id).toBe(person.id);
});
