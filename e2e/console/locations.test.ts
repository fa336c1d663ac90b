import { addCompany, jakarta, ok, SITE } from '../../tests/support/company';
import { startServer, type TestServer } from '../../tests/support/server';
import { hrDesk } from '../../tests/support/staff';
import { screenshot } from '../support/browser';
import { accessibilityFaults, countPosts, fill, goTo, openConsole, press, tableRow } from '../support/console';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-11 10:00') });
});

describe('work locations and settings', () => {
  test('HR adds, resizes, archives and restores a work location', async () => {
    const { admin } = await addCompany(server);
    const page = await openConsole(server, admin, '/locations');
    await press(page, 'Add location');
    await fill(page, {
      'Location name': 'Equator depot',
      Coordinates: '0° N, 109.3222° E',
      'Radius in metres': '1001',
    });
    await press(page, 'Save');
    await page.locator('[name=radiusM][aria-invalid=true]').waitFor();
    await fill(page, { 'Radius in metres': '250' });
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await screenshot(page, 'console-location');
    expect(await accessibilityFaults(page)).toEqual([]);
    const posts = countPosts(page);
    await page
      .getByRole('dialog')
      .locator('form')
      .evaluate((form: any) => [form.requestSubmit(), form.requestSubmit()]);

    await press(page, 'Edit Equator depot');
    expect(posts()).toBe(1);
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

  test('archiving a site says whom it leaves with none, and they are moved together', async () => {
    const { admin, site } = await addCompany(server);
    const hr = hrDesk(admin);
    const depot = await ok(admin.api.post('/admin/locations', { ...SITE, name: 'Depot' }));
    for (const locationIds of [[depot.id], [depot.id], [depot.id, site.id]]) await hr.hire({ locationIds });
    const page = await openConsole(server, admin, '/locations');
    await press(page, 'Archive Depot');
    await page.getByText('assigned to 3 employees, of whom 2 would be left with no work location').waitFor();
    await screenshot(page, 'console-archive-site');
    await press(page, 'Archive');
    await page.getByText('No work location for 2 employees').getByRole('link').click();
    await page.getByText('2 employees', { exact: true }).waitFor();
    await press(page, 'Assign work location');
    await page.getByLabel('Assign to').selectOption(site.name);
    await screenshot(page, 'console-assign-site');
    await press(page, 'Assign');
    await page.getByText('Nobody matches').waitFor();
    expect(await hr.names({ locationId: site.id })).toHaveLength(4);
  });

  test('a page shows what another administrator has changed since it was last open', async () => {
    const { admin } = await addCompany(server);
    const person = await hrDesk(admin).hire();
    const page = await openConsole(server, admin, `/employees/${person.id}`);
    await page.locator('[name=position][value=Associate]').waitFor();
    await ok(admin.api.patch('/admin/company', { name: 'Sample Renamed' }));
    await ok(hrDesk(admin).change(person, { position: 'Lead' }));
    await goTo(page, 'Settings');
    await page.locator('[name=name][value="Sample Renamed"]').waitFor();
    await page.goBack();
    await page.locator('[name=position][value=Lead]').waitFor();
    expect(await page.getByRole('dialog').count()).toBe(0);
  });
});
