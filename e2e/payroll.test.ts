import { jakarta, metresAway, ok } from '../tests/support/company';
import { importingCompany } from '../tests/support/importing';
import { startServer } from '../tests/support/server';
import { csvOf, xlsxRows } from '../tests/support/spreadsheets';
import { screenshot } from './support/browser';
import { accessibilityFaults, download, openConsole, press, tableRow } from './support/console';

test('HR mends a faulty file, settles its dates, previews it and imports it', async () => {
  const server = await startServer({ time: jakarta('2027-01-11 09:00') });
  const hr = await importingCompany(server);
  await ok(hr.send([hr.row('001')]));
  const page = await openConsole(server, hr.admin, '/employees/import', { viewport: { width: 1280, height: 1100 } });
  const choose = (rows: object[]) =>
    page
      .getByLabel('Employee file')
      .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csvOf(rows)) });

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

test('the timesheet shows what is unfinished, leads to each day’s review and downloads the month', async () => {
  const server = await startServer({ time: jakarta('2027-01-04 09:30') });
  const hr = await importingCompany(server);
  const person = await hr.addPerson();
  await ok(person.clock('in', { ...metresAway(2000), note: 'At a client' }));
  await server.setTime(jakarta('2027-01-04 17:00'));
  await ok(person.clock('out'));
  await server.setTime(jakarta('2027-01-05 09:00'));
  await ok(person.clock('in'));
  await server.setTime(jakarta('2027-01-07 09:00'));

  const page = await openConsole(server, hr.admin, '/timesheet');
  expect(await tableRow(page, 'Sample Employee').innerText()).toMatch(/at least 7h 30m.*1 incomplete day/s);
  await screenshot(page, 'timesheet');
  const { name, bytes } = await download(page, 'Download XLSX');
  expect(name).toBe('timesheet-2027-01.xlsx');
  expect(await xlsxRows(bytes, 'Totals')).toContainEqual(expect.objectContaining({ 'Total Hours': 7.5 }));

  await page.getByRole('link', { name: 'Sample Employee' }).click();
  const day = tableRow(page, 'Tue 5 Jan');
  expect(await day.innerText()).toContain('Incomplete');
  expect(await day.getByRole('link').getAttribute('href')).toBe(`/console/days/${person.id}/2027-01-05`);
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'timesheet-days');
});
