import { addCompany, client, jakarta, ok, PASSWORD, signIn } from '../../tests/support/company';
import { startServer, type TestServer } from '../../tests/support/server';
import { screenshot } from '../support/browser';
import { accessibilityFaults, fill, goTo, openConsole, pickEmployee, press, tableRow } from '../support/console';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-11 10:00') });
});

describe('employees', () => {
  const NEW_EMPLOYEE = {
    'Full name': 'Sample Newcomer',
    'Employee number': '007',
    Department: 'Sales',
    Position: 'Agent',
  };

  test('HR adds a person with a manager and a site, and hands over a code that works', async () => {
    const { admin, site, addTeam } = await addCompany(server);
    const { manager } = await addTeam();
    const page = await openConsole(server, admin);
    await page.getByRole('link', { name: 'Add employee' }).click();
    await fill(page, { ...NEW_EMPLOYEE, Email: manager.email.toUpperCase() });
    await pickEmployee(page, 'Manager', 'Sample Manager');
    await press(page, 'Save employee');
    await page.locator('[name=email][aria-invalid=true]').waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
    await screenshot(page, 'console-employee-form');

    await fill(page, { Email: 'newcomer@sample.example' });
    await press(page, 'Save employee');
    await press(page, 'Sign-in code');
    await press(page, 'Create');
    const code = await page.getByRole('dialog').locator('code').innerText();
    await ok(client(server).post('/auth/reset', { email: 'newcomer@sample.example', code, password: PASSWORD }));
    const newcomer = await signIn(server, 'newcomer@sample.example');
    expect(await ok(newcomer.api.get('/me'))).toMatchObject({
      employee: { employeeNo: '007', joinDate: '2027-01-11', isAdmin: false, isApprover: false },
      manager: { id: manager.id },
      locations: [{ id: site.id }],
    });
  });

  test('an edit leaves alone what someone else changed meanwhile, and is not dropped without asking', async () => {
    const { admin, addTeam } = await addCompany(server);
    const { employee } = await addTeam();
    const page = await openConsole(server, admin, `/employees/${employee.id}`);
    await fill(page, { Position: 'Lead' });
    await page.getByLabel('Approver', { exact: true }).check();
    await press(page, 'Clear Manager');
    await goTo(page, 'Holidays');
    await press(page, 'Keep editing');
    await ok(admin.api.patch(`/admin/employees/${employee.id}`, { phone: '555 0100' }));
    await press(page, 'Save employee');
    await page.getByText('Employee saved').waitFor();
    expect(await ok(admin.api.get(`/admin/employees/${employee.id}`))).toMatchObject({
      position: 'Lead',
      isApprover: true,
      managerId: null,
      phone: '555 0100',
    });
  });

  test('a deactivated person moves to the inactive list, but the last administrator cannot', async () => {
    const { admin, addPerson } = await addCompany(server);
    const employee = await addPerson();
    const page = await openConsole(server, admin, `/employees/${employee.id}`);
    await press(page, 'Deactivate');
    await press(page, 'Deactivate');
    await page.getByText('This account is inactive').waitFor();
    expect((await employee.api.get('/me')).status).toBe(401);

    await goTo(page, 'Employees');
    await page.getByText('1 employee', { exact: true }).waitFor();
    await press(page, 'Inactive');
    await tableRow(page, 'Sample Employee').waitFor();
    await page.goto(`${server.url}/console/employees/${admin.id}`);
    await press(page, 'Deactivate');
    await press(page, 'Deactivate');
    expect(await page.getByRole('dialog').getByRole('alert').innerText()).toMatch(/administrator/);
  });

  test('a long list pages and searches, and everyone without a password gets a code', async () => {
    const { admin, site, addTeam } = await addCompany(server);
    const { manager } = await addTeam();
    for (let n = 101; n <= 160; n++) {
      const person = { employeeNo: `0${n}`, fullName: `Sample Person ${n}`, email: `person${n}@sample.example` };
      const job = { department: n % 2 ? 'Warehouse' : 'Sales', position: 'Associate', joinDate: '2026-01-05' };
      await ok(
        admin.api.post('/admin/employees', { ...person, ...job, managerId: manager.id, locationIds: [site.id] }),
      );
    }
    const page = await openConsole(server, admin);
    await page.getByText('63 employees').waitFor();
    await screenshot(page, 'console-employees');
    expect(await accessibilityFaults(page)).toEqual([]);
    await press(page, 'Next page');
    await tableRow(page, 'Sample Person 160').waitFor();

    await page.getByRole('searchbox').fill('person 107');
    await page.getByText('1 employee', { exact: true }).waitFor();
    await page.getByRole('link', { name: 'Sample Person 107' }).click();
    await page.getByText('No password yet.').waitFor();
    await page.goBack();
    expect(await page.getByRole('searchbox').inputValue()).toBe('person 107');

    await press(page, 'Sign-in codes');
    await press(page, 'Create');
    await page.getByRole('table', { name: 'Sign-in codes' }).waitFor();
    expect(await page.getByRole('dialog').locator('code').count()).toBe(60);
    await screenshot(page, 'console-codes');
    await page.emulateMedia({ media: 'print' });
    expect(await page.getByRole('table', { name: 'Employees' }).isVisible()).toBe(false);
  });
});

describe('the company', () => {
  test('HR adds, resizes, archives and restores a work location', async () => {
    const { admin } = await addCompany(server);
    const page = await openConsole(server, admin, '/locations');
    await press(page, 'Add location');
    await fill(page, { 'Location name': 'Equator depot', Coordinates: '(0, 109.3222)', 'Radius in metres': '1001' });
    await press(page, 'Save');
    await page.locator('[name=radiusM][aria-invalid=true]').waitFor();
    await fill(page, { 'Radius in metres': '250' });
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await screenshot(page, 'console-location');
    expect(await accessibilityFaults(page)).toEqual([]);
    await press(page, 'Save');

    await press(page, 'Edit Equator depot');
    await fill(page, { 'Radius in metres': '300' });
    await press(page, 'Save');
    await tableRow(page, '300 m').waitFor();
    await press(page, 'Archive Equator depot');
    await press(page, 'Archive');
    await press(page, 'Restore Equator depot');
    await page.getByText('Restored').waitFor();
    expect((await ok(admin.api.get('/admin/locations'))).items).toContainEqual(
      expect.objectContaining({ name: 'Equator depot', lat: 0, lng: 109.3222, radiusM: 300, archived: false }),
    );
  });

  test('settings survive a save that fails for lack of a connection', async () => {
    const { admin } = await addCompany(server);
    const page = await openConsole(server, admin, '/settings');
    await fill(page, { 'Work starts at': '08:30', 'Grace in minutes': '0' });
    await page.getByLabel('Sunday').check();
    await page.getByLabel('Friday').uncheck();
    await page.getByLabel('Time zone').selectOption('Asia/Dubai');
    await screenshot(page, 'console-settings');
    await page.context().setOffline(true);
    await press(page, 'Save settings');
    await page.getByRole('alert').getByText('The server could not be reached').waitFor();

    await page.context().setOffline(false);
    await press(page, 'Save settings');
    await page.getByText('Settings saved').waitFor();
    expect((await ok(admin.api.get('/me'))).company).toMatchObject({
      workStart: '08:30',
      graceMinutes: 0,
      workdays: [0, 1, 2, 3, 4],
      timezone: 'Asia/Dubai',
    });
  });

  test('a holiday keeps its date in any time zone, and stops counting once archived', async () => {
    const { admin } = await addCompany(server);
    const holidays = async () => (await ok(admin.api.get('/me'))).holidays;
    const page = await openConsole(server, admin, '/holidays');
    await press(page, 'Add holiday');
    await fill(page, { Date: '2027-01-01', Name: 'New Year' });
    await press(page, 'Save');
    await tableRow(page, 'Fri 1 Jan 2027').waitFor();
    expect(await holidays()).toMatchObject([{ date: '2027-01-01', name: 'New Year' }]);

    await press(page, 'Archive New Year');
    await press(page, 'Archive');
    await page.getByText('No past holidays').waitFor();
    expect(await holidays()).toEqual([]);
  });
});
