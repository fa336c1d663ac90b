import { jakarta, ok } from '../../tests/support/company';
import { addFlaggedWeek } from '../../tests/support/flaggedWeek';
import { startServer, type TestServer } from '../../tests/support/server';
import { screenshot } from '../support/browser';
import { accessibilityFaults, fill, openConsole, pickEmployee, press, tableRow } from '../support/console';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});

test('HR reads why days were flagged, excuses one and accepts the rest', async () => {
  const { admin, employee } = await addFlaggedWeek(server);
  const page = await openConsole(server, admin, '/days');
  expect(await tableRow(page, 'Mon 4 Jan').innerText()).toMatch(
    /Visiting a customer\s+In 08:50: 570 m from Head office · ±35 m/,
  );
  expect(await tableRow(page, 'Wed 6 Jan').innerText()).toContain('Tapped 08:55, received 12:10');
  await screenshot(page, 'console-flags');
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Accept Wed 6 Jan');
  await page.getByLabel('Excuse lateness').check();
  await fill(page, { Note: 'No signal in the basement' });
  await press(page, 'Accept');
  await press(page, 'Accept 2 days');
  await page.getByText('Sample Employee, Tue 5 Jan: Missing clock-out').waitFor();
  await screenshot(page, 'console-accept-days');
  await press(page, 'Accept all');
  await page.getByText('1 day to review').waitFor();
  await press(page, 'Accept Tue 5 Jan');
  await page.getByText('This day will stay incomplete').waitFor();
  await press(page, 'Accept');
  await page.getByText('Nothing to review').waitFor();

  expect(await employee.day('2027-01-06')).toMatchObject({
    lateness: 'excused',
    reviews: [{ note: 'No signal in the basement', author: { id: admin.id } }],
  });
  expect(await employee.day('2027-01-05')).toMatchObject({ incomplete: true, awaitingReview: [] });
});

test('a flag that arrives while HR is deciding is not accepted unseen', async () => {
  const { admin, employee } = await addFlaggedWeek(server);
  const page = await openConsole(server, admin, `/days/${employee.id}/2027-01-04`);
  await page.getByRole('img', { name: 'Map of In 08:50, Out 17:00' }).waitFor();
  await screenshot(page, 'console-day');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Accept day');
  await ok(employee.clock('in', { deviceTime: jakarta('2027-01-04 19:00') }));
  await press(page, 'Accept');
  await page.getByRole('alert').getByText('This day has a new flag').waitFor();
  expect((await employee.day('2027-01-04')).reviews).toEqual([]);
});

test('HR uses a refused tap and voids the wrong one, each with a reason', async () => {
  const { admin, employee } = await addFlaggedWeek(server);
  const page = await openConsole(server, admin, `/days/${employee.id}/2027-01-07`);
  await press(page, 'Void the clock-in at 06:00');
  await press(page, 'Void');
  await page.getByText('This is required.').waitFor();
  await fill(page, { Reason: 'Tapped by mistake' });
  await press(page, 'Void');
  await page.getByText('Voided by Sample Administrator').waitFor();
  await press(page, 'Use the clock-in at 09:05');
  await fill(page, { Reason: 'The real arrival' });
  await press(page, 'Use');
  await page.getByText('8h 00m', { exact: true }).waitFor();
  await screenshot(page, 'console-day-corrected');
  expect(await page.getByRole('button', { name: 'Use the clock-in' }).count()).toBe(0);
  expect(await employee.day('2027-01-07')).toMatchObject({ clockIn: jakarta('2027-01-07 09:05'), workedMinutes: 480 });
});

test('HR fills an empty day in company time, past midnight too but never ahead of the clock', async () => {
  const { admin, manager } = await addFlaggedWeek(server);
  const page = await openConsole(server, admin, '/days');
  await pickEmployee(page, "Open anyone's days", 'Sample Manager');
  expect(await tableRow(page, 'Fri 1 Jan').innerText()).not.toContain('No record');
  expect(await tableRow(page, 'Thu 7 Jan').innerText()).toContain('No record');
  await screenshot(page, 'console-month');
  await page.getByRole('link', { name: 'Fri 8 Jan' }).click();
  await press(page, 'Add In or Out');
  await fill(page, { Time: '22:00', Reason: 'Night count' });
  await press(page, 'Add');
  await page.getByText('This time has not come yet.').waitFor();
  await press(page, 'Cancel');
  await press(page, 'Discard');

  await page.getByRole('link', { name: 'Their month' }).click();
  await page.getByRole('link', { name: 'Thu 7 Jan' }).click();
  await press(page, 'Add In or Out');
  await fill(page, { Time: '22:00', Reason: 'Night count' });
  await press(page, 'Add');
  await page.getByText('Incomplete', { exact: true }).waitFor();
  await press(page, 'Add In or Out');
  await fill(page, { Time: '05:30', Reason: 'Night count' });
  await page.getByText('22:00 – 05:30 · 7h 30m').waitFor();
  expect(await page.getByLabel('After midnight, on Fri 8 Jan').isChecked()).toBe(true);
  await screenshot(page, 'console-add-out');
  await press(page, 'Add');
  await page.getByText('7h 30m', { exact: true }).waitFor();
  await press(page, 'Excuse lateness');
  await press(page, 'Excuse');
  await page.getByText('Late, excused').waitFor();
  await page.getByRole('link', { name: 'Next flagged day' }).waitFor();
  expect(await manager.day('2027-01-07')).toMatchObject({
    clockOut: jakarta('2027-01-08 05:30'),
    workedMinutes: 450,
    lateness: 'excused',
  });
});

test('HR is told that their own days are for someone else to review', async () => {
  const { admin } = await addFlaggedWeek(server);
  const page = await openConsole(server, admin, `/days/${admin.id}/2027-01-04`);
  await page.getByText('Nobody reviews their own days').waitFor();
  expect(await page.getByRole('button', { name: 'Add In or Out' }).count()).toBe(0);
});

test('a person can be looked up by keyboard alone, and no page is wider than a small phone', async () => {
  const { admin, employee } = await addFlaggedWeek(server);
  const page = await openConsole(server, admin, '/days', { viewport: { width: 320, height: 640 } });
  await page.getByRole('combobox', { name: "Open anyone's days" }).focus();
  await page.keyboard.press('ArrowDown');
  await page.getByRole('option', { name: 'Sample Employee', selected: true }).waitFor();
  await page.keyboard.press('ArrowDown');
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { level: 1, name: 'Sample Manager' }).waitFor();

  const paths = [
    'days',
    `days/${employee.id}`,
    `days/${employee.id}/2027-01-04`,
    'employees',
    `employees/${employee.id}`,
    'settings',
  ];
  for (const [index, path] of paths.entries()) {
    await page.goto(`${server.url}/console/${path}`, { waitUntil: 'networkidle' });
    await screenshot(page, `console-narrow-${index}`);
    expect([path, await page.evaluate('document.documentElement.scrollWidth')]).toEqual([path, 320]);
  }
});
