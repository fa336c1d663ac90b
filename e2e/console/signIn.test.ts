import { addCompany, client, jakarta, ok, PASSWORD } from '../../tests/support/company';
import { startServer, type TestServer } from '../../tests/support/server';
import { DESKTOP, openPage, screenshot } from '../support/browser';
import { accessibilityFaults, fill, goTo, press, tableRow } from '../support/console';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-11 10:00') });
});

test('only an HR administrator gets in, and signing out ends the session', async () => {
  const { admin, addPerson } = await addCompany(server);
  const employee = await addPerson();
  const page = await openPage(DESKTOP);
  await page.goto(`${server.url}/console/holidays`);
  const tryAs = async (Email: string, Password: string) => {
    await fill(page, { Email, Password });
    await press(page, 'Sign in');
  };

  await tryAs(admin.email, 'not the password');
  await page.getByText('Email or password incorrect').waitFor();
  await screenshot(page, 'console-sign-in');
  expect(await accessibilityFaults(page)).toEqual([]);
  await tryAs(employee.email, PASSWORD);
  await page.getByText('The console is for HR administrators').waitFor();
  await tryAs(admin.email, PASSWORD);
  await page.getByRole('heading', { name: 'Holidays' }).waitFor();

  const token = await page.evaluate<string>(`localStorage.getItem('console.token')`);
  await Promise.all([page.waitForResponse('**/auth/logout'), press(page, 'Sign out')]);
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  expect((await client(server, token).get('/me')).status).toBe(401);
});

test('an administrator sets a password with a code, and is signed out once deactivated', async () => {
  const { admin, addPerson } = await addCompany(server);
  const second = await addPerson({ isAdmin: true });
  const { code } = await ok(admin.api.post(`/admin/employees/${second.id}/reset-code`));
  const page = await openPage(DESKTOP);
  await page.goto(`${server.url}/console`);
  await press(page, 'First time here, or forgot your password?');
  await page.getByText('attendance reset-code').waitFor();
  await press(page, 'Send me a code');
  await page.locator('.field', { hasText: 'Email' }).getByText('This is required.').waitFor();
  await screenshot(page, 'console-reset');
  await fill(page, { Email: second.email });
  await press(page, 'Send me a code');
  await page.getByText('This server sends no mail').waitFor();
  await fill(page, { Code: code, 'New password': 'another sample password' });
  await press(page, 'Set password and sign in');
  await goTo(page, 'Employees');
  await tableRow(page, 'Sample Administrator').waitFor();

  await ok(admin.api.patch(`/admin/employees/${second.id}`, { status: 'inactive' }));
  await page.goBack();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
});

describe('a session that ends while a form is open', () => {
  async function interruptedForm() {
    const { admin } = await addCompany(server);
    const page = await openPage(DESKTOP);
    await page.goto(`${server.url}/console/holidays`);
    await fill(page, { Email: admin.email, Password: PASSWORD });
    await press(page, 'Sign in');
    await press(page, 'Add holiday');
    await fill(page, { Date: '2099-01-01', Name: 'Sample holiday' });
    const token = await page.evaluate<string>(`localStorage.getItem('console.token')`);
    await ok(client(server, token).post('/auth/logout'));
    await press(page, 'Save');
    await page.getByText('Sign in again to carry on').waitFor();
    return { page, admin };
  }

  test('hides the page, and keeps what was typed for the same person', async () => {
    const { page, admin } = await interruptedForm();
    await screenshot(page, 'console-session-ended');
    expect(await page.getByRole('heading').allTextContents()).toEqual(['Sign in']);
    expect(await page.title()).toBe('Sign in · HR console');

    await fill(page, { Password: PASSWORD });
    await press(page, 'Sign in');
    await page.getByRole('dialog').waitFor();
    expect(await page.getByRole('dialog').getByRole('alert').count()).toBe(0);
    await press(page, 'Save');
    await tableRow(page, 'Sample holiday').waitFor();
    expect((await ok(admin.api.get('/admin/holidays'))).items).toMatchObject([{ date: '2099-01-01' }]);
  });

  test('leaves nothing for another person', async () => {
    const { page } = await interruptedForm();
    const other = await addCompany(server);
    await ok(other.admin.api.patch('/admin/company', { name: 'Other Sample Company' }));

    await fill(page, { Email: other.admin.email, Password: PASSWORD });
    await press(page, 'Sign in');
    expect(await page.getByRole('navigation', { name: 'Console' }).textContent()).toContain('Other Sample Company');
    expect(await page.locator('dialog').count()).toBe(0);
  });
});
