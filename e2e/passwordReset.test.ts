import { addCompany, signIn } from '../tests/support/company';
import { mailbox } from '../tests/support/mailbox';
import { startServer } from '../tests/support/server';
import { button, openApp, see } from './support/app';
import { screenshot } from './support/browser';

const mail = mailbox();

test('a forgotten password is replaced with a mailed code', async () => {
  const server = await startServer({ env: mail.env() });
  const person = await (await addCompany(server)).addPerson();
  const page = await openApp(server, null, { viewport: { width: 320, height: 568 } });
  await page.getByLabel('Company email').fill(person.email);
  await button(page, /^Forgot password/).click();
  await button(page, 'Get a code').click();
  await see(page, /a code is on its way/);
  const { code } = await mail.next();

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
