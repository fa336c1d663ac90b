import { addCompany, client, jakarta, ok, PASSWORD, signIn } from '../../tests/support/company';
import { startServer, type TestServer } from '../../tests/support/server';
import { hrDesk } from '../../tests/support/staff';
import { screenshot } from '../support/browser';
import {
  accessibilityFaults,
  countPosts,
  fill,
  goTo,
  openConsole,
  pickEmployee,
  press,
  tableRow,
} from '../support/console';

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
    const page = await openConsole(server, admin, '/employees');
    await page.getByRole('link', { name: 'Add employee' }).click();
    await fill(page, { ...NEW_EMPLOYEE, Email: manager.email.toUpperCase() });
    await pickEmployee(page, 'Manager', 'Sample Manager');
    await press(page, 'Save employee');
    await page.locator('[name=email][aria-invalid=true]').waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
    await screenshot(page, 'console-employee-form');

    await fill(page, { Email: 'newcomer@sample.example' });
    const posts = countPosts(page);
    await page.getByRole('button', { name: 'Save employee' }).dblclick();
    await press(page, 'Sign-in code');
    expect(posts()).toBe(1);
    await press(page, 'Create');
    const code = await page.getByRole('dialog').locator('code').innerText();
    await page.emulateMedia({ media: 'print' });
    await screenshot(page, 'console-one-slip');
    expect([await page.getByRole('article').count(), await page.getByRole('heading').count()]).toEqual([1, 0]);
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
    await page.getByLabel('Works off site').check();
    await press(page, 'Clear Manager');
    await goTo(page, 'Holidays');
    await press(page, 'Keep editing');
    await press(page, 'Sign out');
    await press(page, 'Keep editing');
    await ok(admin.api.patch(`/admin/employees/${employee.id}`, { phone: '555 0100' }));
    await press(page, 'Save employee');
    await page.getByText('Employee saved').waitFor();
    expect(await ok(admin.api.get(`/admin/employees/${employee.id}`))).toMatchObject({
      position: 'Lead',
      isApprover: true,
      offSite: true,
      managerId: null,
      phone: '555 0100',
    });
  });

  test('a deactivated person moves to the inactive list, but the last administrator cannot', async () => {
    const { admin, addPerson } = await addCompany(server);
    const employee = await addPerson();
    const page = await openConsole(server, admin, `/employees/${employee.id}`);
    await press(page, 'Deactivate');
    const leavingDate = page.getByRole('dialog').getByLabel('Leaving date');
    expect(await leavingDate.inputValue()).toBe('2027-01-11');
    await leavingDate.fill('2027-01-08');
    await screenshot(page, 'console-deactivate');
    await press(page, 'Deactivate');
    await page.getByText('This account is inactive').waitFor();
    expect((await employee.api.get('/me')).status).toBe(401);

    await goTo(page, 'Employees');
    await page.getByText('1 employee', { exact: true }).waitFor();
    await press(page, 'Inactive');
    await tableRow(page, 'Sample Employee').getByText('Left 8 Jan 2027').waitFor();
    await page.getByRole('link', { name: 'Sample Employee' }).click();
    await press(page, 'Reactivate');
    await press(page, 'Reactivate');
    await page.getByLabel('9 Jan 2027 to 10 Jan 2027').uncheck();
    await screenshot(page, 'console-gap');
    await press(page, 'Save employee');
    await page.getByText('Employee saved').waitFor();
    expect(await hrDesk(admin).record(employee)).toMatchObject({ leavingDate: null, gaps: [] });

    await page.goto(`${server.url}/console/employees/${admin.id}`);
    await press(page, 'Deactivate');
    await press(page, 'Deactivate');
    expect(await page.getByRole('dialog').getByRole('alert').innerText()).toMatch(/administrator/);
  });

  test('a manager who is typed and not picked is taken if the name is one person’s, and is an error otherwise', async () => {
    const { admin } = await addCompany(server);
    const hr = hrDesk(admin);
    const [person, boss] = [await hr.hire(), await hr.hire({ fullName: 'Sample Boss' })];
    for (let i = 0; i < 2; i++) await hr.hire({ fullName: 'Sample Twin' });
    const page = await openConsole(server, admin, `/employees/${person.id}`);
    async function saveWith(name: string) {
      await page.getByRole('combobox', { name: 'Manager' }).fill(name);
      await page.getByRole('listbox').getByRole('option').first().filter({ hasText: name }).waitFor();
      await press(page, 'Save employee');
    }
    await saveWith('Sample Twin');
    await page.getByText('Pick a person from the list').first().waitFor();
    await screenshot(page, 'console-manager-unpicked');
    await saveWith('sample boss');
    await page.getByText('Employee saved').waitFor();
    expect((await hr.record(person)).managerId).toBe(boss.id);
  });

  test('a long list pages, searches and filters, and Back finds it as it was', async () => {
    const { admin, site } = await addCompany(server);
    for (let n = 101; n <= 160; n++) {
      const person = { fullName: `Sample Person ${n}`, email: n % 3 ? `person${n}@sample.example` : null };
      await hrDesk(admin).hire({ ...person, department: n % 2 ? 'Warehouse' : 'Sales', locationIds: [site.id] });
    }
    const page = await openConsole(server, admin, '/employees');
    const open = async (name: string) => {
      await page.getByRole('link', { name }).click();
      await page.getByText('Not signed in yet.').waitFor();
    };
    await page.getByText('61 employees').waitFor();
    await screenshot(page, 'console-employees');
    expect(await accessibilityFaults(page)).toEqual([]);
    await press(page, 'Next page');
    await open('Sample Person 160');
    await screenshot(page, 'console-employee');
    await page.goBack();
    await open('Sample Person 160');
    await page.getByRole('main').getByRole('link', { name: 'Employees' }).click();
    await page.getByText('Page 2').waitFor();

    await page.getByLabel('Account').selectOption('Not signed in yet');
    await page.getByText('Page 1').waitFor();
    await page.getByLabel('Department').selectOption('Warehouse');
    await page.getByText('30 employees').waitFor();
    await page.getByRole('searchbox').fill('person107 sample');
    await page.getByText('1 employee', { exact: true }).waitFor();
    await open('Sample Person 107');
    await page.goBack();
    expect(await page.getByRole('searchbox').inputValue()).toBe('person107 sample');
  });
});
