import { jakarta, ok } from '../tests/support/company';
import { importingCompany } from '../tests/support/importing';
import { startServer } from '../tests/support/server';
import { csvOf } from '../tests/support/spreadsheets';
import { screenshot } from './support/browser';
import { accessibilityFaults, openConsole, press, tableRow } from './support/console';

async function openImport() {
  const server = await startServer({ time: jakarta('2027-01-11 09:00') });
  const hr = await importingCompany(server);
  await ok(hr.send([hr.row('001')]));
  const page = await openConsole(server, hr.admin, '/employees/import', { viewport: { width: 1280, height: 1100 } });
  const choose = (rows: object[]) =>
    page
      .getByLabel('Employee file')
      .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csvOf(rows)) });
  return { hr, page, choose };
}

test('HR mends a faulty file, settles its dates, previews it and imports it', async () => {
  const { hr, page, choose } = await openImport();
  await choose([hr.row('002', { Email: 'nobody' })]);
  await tableRow(page, 'Row 2, Email').waitFor();

  await choose([hr.row('001', { Position: 'Lead' }), hr.row('002', { 'Join Date': '03/04/2026' })]);
  await page.getByLabel('Date order').selectOption('day-first');
  await tableRow(page, '3 Apr 2026').waitFor();
  expect(await tableRow(page, 'Lead').innerText()).toContain('was Associate');
  expect(await hr.stored()).not.toHaveProperty('002');
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'import-preview');

  await press(page, 'Import 2 employees');
  await page.getByText('1 added, 1 changed').waitFor();
  expect(await hr.stored()).toMatchObject({ '001': { Position: 'Lead' }, '002': { 'Join Date': '2026-04-03' } });
});

test('HR matches another system’s columns once, and confirms who is behind a number in use', async () => {
  const { hr, page, choose } = await openImport();
  const row = (NIP: string, Family: string) => ({ NIP, Given: 'Sample', Family, Seksi: 'Gudang', Hired: '2026-03-25' });
  await choose([row('001', 'Newcomer'), row('002', 'Second')]);
  await page.getByLabel('Column for Department').selectOption('Seksi');
  await page.getByLabel('Position for all new employees').fill('Operator');
  expect(await tableRow(page, 'Full Name').innerText()).toContain('Newcomer · Second');
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'import-columns');
  await press(page, 'Preview the import');

  const sameOne = page.getByLabel('001 is the same person');
  await sameOne.waitFor();
  expect(await page.getByRole('button', { name: 'Import 2 employees' }).isDisabled()).toBe(true);
  await screenshot(page, 'import-doubts');
  await sameOne.check();
  await press(page, 'Import 2 employees');
  await page.getByText('1 added, 1 changed').waitFor();
  expect((await hr.stored())['002']).toMatchObject({
    'Full Name': 'Sample Second',
    Department: 'Gudang',
    Position: 'Operator',
  });

  await choose([row('003', 'Third')]);
  expect(await page.getByLabel('Column for Department').inputValue()).toBe('Seksi');
  await press(page, 'Preview the import');
  await tableRow(page, 'Operator').getByText('Sample Third').waitFor();
});
