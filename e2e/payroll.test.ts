import { jakarta, metresAway, ok } from '../tests/support/company';
import { importingCompany } from '../tests/support/importing';
import { startServer } from '../tests/support/server';
import { csvRows, xlsxRows } from '../tests/support/spreadsheets';
import { screenshot } from './support/browser';
import { accessibilityFaults, download, fill, openConsole, press, tableRow } from './support/console';

/** Someone who was late and off site on Monday the 4th, and did not clock out on Tuesday. */
async function unfinishedWeek() {
  const server = await startServer({ time: jakarta('2027-01-04 09:30') });
  const hr = await importingCompany(server);
  const person = await hr.addPerson();
  await ok(person.clock('in', { ...metresAway(2000), note: 'At a client' }));
  await server.setTime(jakarta('2027-01-04 17:00'));
  await ok(person.clock('out'));
  await server.setTime(jakarta('2027-01-05 09:00'));
  await ok(person.clock('in'));
  await server.setTime(jakarta('2027-01-07 09:00'));
  return { server, hr, person };
}

test('the timesheet shows what is unfinished, downloads the month, and is as it was left after a day’s review', async () => {
  const { server, hr, person } = await unfinishedWeek();
  await ok(hr.send(Array.from({ length: 50 }, (_, i) => hr.row(`C${i}`, { 'Full Name': `Sample Colleague ${i}` }))));
  await ok(hr.admin.api.post('/admin/holidays', { date: '2027-01-04', name: 'Founders’ Day' }));

  const page = await openConsole(server, hr.admin, '/timesheet');
  await press(page, 'Next page');
  expect(await tableRow(page, 'Sample Employee').innerText()).toMatch(/at least 7h 30m.*1 incomplete day/s);
  await screenshot(page, 'timesheet');
  const { name, bytes } = await download(page, 'Download XLSX');
  expect(name).toBe('timesheet-2027-01.xlsx');
  expect(await xlsxRows(bytes, 'Totals')).toContainEqual(expect.objectContaining({ 'Total Hours': 7.5 }));

  await page.getByRole('link', { name: 'Sample Employee' }).click();
  const day = tableRow(page, 'Tue 5 Jan');
  expect(await day.innerText()).toContain('Incomplete');
  expect(await tableRow(page, 'Mon 4 Jan').innerText()).toContain('Founders’ Day');
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'timesheet-days');

  await day.getByRole('link').click();
  await page.waitForURL(`**/console/days/${person.id}/2027-01-05`);
  const correction = { kind: 'out', at: jakarta('2027-01-05 17:00'), reason: 'Forgot' };
  await ok(hr.admin.api.post(`/team/${person.id}/days/2027-01-05/corrections`, correction));
  await page.goBack();
  await day.getByText('8h 00m').waitFor();
  await page.getByRole('link', { name: 'All employees' }).click();
  await tableRow(page, 'Sample Employee').getByText('15h 30m').waitFor();
  await page.getByText('Page 2').waitFor();
});

test('HR picks a pay period, sees what is still open, closes it and reopens it with a reason', async () => {
  const { server, hr } = await unfinishedWeek();
  const page = await openConsole(server, hr.admin, '/timesheet');
  await page.getByRole('button', { name: 'January 2027' }).click();
  await fill(page, { From: '2026-09-06', To: '2027-01-05' });
  await press(page, 'Show');
  await page.getByText('Choose at most 93 days.').waitFor();
  await fill(page, { From: '2026-12-06' });
  await press(page, 'Show');
  await page.getByLabel('Department').selectOption('Operations');
  await press(page, 'Weeks');
  await page.getByRole('columnheader', { name: '4 – 5 Jan' }).waitFor();

  await press(page, 'Close period');
  await page.getByRole('table', { name: 'Still open' }).getByText('1 incomplete day').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'timesheet-close');
  await press(page, 'Close anyway');
  await page.getByRole('button', { name: 'Closed through 5 Jan 2027' }).waitFor();
  await screenshot(page, 'timesheet-closed');
  const { name, bytes } = await download(page, 'Download CSV');
  expect(name).toBe('timesheet-2026-12-06-to-2027-01-05.csv');
  expect(csvRows(bytes).map((row) => row.Date)).toEqual(['2027-01-04', '2027-01-05', 'Total']);

  await press(page, 'Reopen');
  await fill(page, { Reason: 'An Out is missing' });
  await press(page, 'Reopen');
  await press(page, 'Closed through 5 Dec 2026');
  expect(await tableRow(page, 'Reopened').innerText()).toMatch(/Sample Administrator.*An Out is missing/s);
  await screenshot(page, 'timesheet-closings');
});
