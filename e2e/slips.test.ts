import { renderSVG } from 'uqr';
import { slipLink } from '@/domain/people/slipLink';
import { addCompany, jakarta } from '../tests/support/company';
import { mailbox } from '../tests/support/mailbox';
import { startServer, type TestServer } from '../tests/support/server';
import { hrDesk } from '../tests/support/staff';
import { button, openApp, see } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults, goTo, openConsole, press, tableRow } from './support/console';

const mail = mailbox({ refusing: true });
let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: mail.env(), time: jakarta('2027-01-11 08:50') });
});

test('HR prints slips eight to a sheet, and someone with no email gets in by typing only a password', async () => {
  const { admin, site } = await addCompany(server);
  const hr = hrDesk(admin);
  await hr.hire({ department: 'Warehouse' });
  await hr.hire({
    fullName: `Sample ${'Very-Long-Name '.repeat(7)}`,
    email: `${'sample.'.repeat(8)}name@sample.example`,
  });
  for (let n = 10; n < 25; n++)
    await hr.hire({ fullName: `Sample Person ${n}`, employeeNo: `R&D+ ${n}%`, locationIds: [site.id] });
  const page = await openConsole(server, admin, '/employees?department=Sales');
  await page.getByRole('link', { name: 'Sign-in slips' }).click();
  await page.getByText('16 employees').waitFor();
  await screenshot(page, 'console-slips-choice');
  const [answer] = await Promise.all([page.waitForResponse('**/reset-codes'), press(page, 'Make 16 slips')]);
  await page.getByRole('heading', { name: '16 sign-in slips' }).waitFor();
  await page.keyboard.press('Escape');
  await goTo(page, 'Holidays');
  await press(page, 'Stay');
  await screenshot(page, 'console-slips');
  expect(await accessibilityFaults(page)).toEqual([]);
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({
      format,
      path: process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/slips-${format}.pdf`,
    });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  }

  const [link, colleagues] = (await answer.json()).items.map((slip: any) => slipLink(server.url, slip));
  const picture = await page.getByRole('article').first().getByRole('img').getAttribute('src');
  expect(decodeURIComponent(picture!)).toContain(renderSVG(link, { ecc: 'M', border: 0, pixelSize: 1 }));
  const phone = await openApp(server, null, { path: link.slice(server.url.length) });
  await phone.getByLabel('New password').fill('another sample password');
  expect(await phone.getByLabel('Your sign-in name').inputValue()).toBe('R&D+ 10%');
  await screenshot(phone, 'welcome');
  await button(phone, 'Set password and sign in').click();
  await see(phone, 'Not clocked in');
  expect(phone.url()).toBe(`${server.url}/`);

  await phone.goto(link);
  await see(phone, 'Sample Person 10');
  await phone.goto(colleagues);
  await see(phone, 'Another account');
  await screenshot(phone, 'welcome-another-account');
  await button(phone, 'Sign out and continue').click();
  await phone.getByLabel('New password').fill('another sample password');
  await button(phone, 'Set password and sign in').click();
  await see(phone, 'Sample Person 11');
});

test('HR sends invitations, and sees whose mail has not gone out', async () => {
  const { admin } = await addCompany(server);
  await hrDesk(admin).hire();
  const { email } = await hrDesk(admin).hire({ fullName: 'Sample Invited', email: 'invited@sample.example' });
  const page = await openConsole(server, admin, '/employees/slips');
  await press(page, 'Send 1 invitation');
  await press(page, 'Send');
  expect(await mail.next()).toMatchObject({ to: email, body: expect.stringContaining(`${server.url}/welcome#`) });
  await page.getByText('Mail to 1 employee has not gone out').getByRole('link').click();
  await tableRow(page, 'Mail not sent').getByRole('link', { name: 'Sample Invited' }).click();
  await page.getByText('will be tried again. The mail server refused the mail.').waitFor();
  await screenshot(page, 'console-mail-failed');
});
