import { ok } from '../../tests/support/company';
import { AWAY, event, on, reviewedTeam } from '../../tests/support/reviewing';
import { screenshot } from '../support/browser';
import { accessibilityFaults, fill, openConsole, press, tableRow } from '../support/console';

const at = reviewedTeam();

test('HR excuses an outage, filters the list, decides fixes, and is told whose turn their own day is', async () => {
  await at.tap('01-04 09:00', 'in');
  await at.tap('01-05 09:00', 'in');
  await at.tap('01-06 11:00', 'in', { deviceTime: on('01-06 08:55') });
  await ok(at.admin.clock('in', AWAY));
  for (const date of ['01-04', '01-05']) await ok(at.askFix(date, { add: [event('out', `${date} 17:00`)] }));
  const page = await openConsole(at.server, at.admin, '/days');
  expect(await tableRow(page, 'Mon 4 Jan').innerText()).toMatch(
    /Before\s+09:00 – \? · Incomplete\s+After\s+09:00 – 17:00 · 8h 00m/,
  );
  await screenshot(page, 'console-fixes');
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.getByLabel('Flag', { exact: true }).selectOption({ label: 'Fix requested (2)' });
  await fill(page, { From: '2027-01-05' });
  await page.getByText('1 day to review').waitFor();
  await press(page, 'Reject the fix of Sample Employee for Tue 5 Jan');
  await fill(page, { Reason: 'You left at noon' });
  await press(page, 'Reject fix');
  await page.getByText('No day matches').waitFor();
  await ok(at.correct('01-05', event('out', '01-05 12:00')));

  await page.goto(`${at.server.url}/console/days`);
  await press(page, 'Approve the fix of Sample Employee for Mon 4 Jan');
  await press(page, 'Excuse on-time taps');
  await page.getByText('1 late day will be excused.').waitFor();
  await screenshot(page, 'console-outage');
  await press(page, 'Excuse');
  await page.getByText('Nothing for you to review').waitFor();
  await page.getByText('Waiting for someone else: 1 day of your own.').waitFor();
  expect(await Promise.all(['01-04', '01-06'].map((date) => at.day(date)))).toMatchObject([
    { workedMinutes: 480 },
    { lateness: 'excused' },
  ]);
});

test('a note outlives its day leaving the list under an open dialog', async () => {
  await at.work(at.employee, ['01-04 09:00', '01-04 17:00'], AWAY);
  const page = await openConsole(at.server, at.admin, '/days');
  await press(page, 'Accept Mon 4 Jan');
  await fill(page, { Note: 'Booked through HR' });
  await ok(at.accept('01-04'));
  await press(page, 'Accept');
  await page.getByRole('alert').getByText('Sample Manager has reviewed this day meanwhile').waitFor();
  await page.getByText('Nothing to review').waitFor();
  await screenshot(page, 'console-overtaken');
  await press(page, 'Accept');
  await page.getByText('Day accepted').waitFor();
  expect((await at.day('01-04')).reviews[1].note).toBe('Booked through HR');
});

test('a day’s page shows the seconds that explain it, copies coordinates, and can be skipped', async () => {
  await at.work(at.employee, ['01-04 09:00:50', '01-04 17:00:10'], AWAY);
  await at.tap('01-05 09:10:30', 'in', AWAY);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openConsole(at.server, at.admin, `/days/${at.employee.id}/2027-01-04`, { permissions });
  for (const text of ['7h 59m', 'Clock in 09:00:50', 'Clock out 17:00:10']) await page.getByText(text).waitFor();
  await press(page, 'Copy coordinates');
  await page.getByText('Copied').waitFor();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('-6.195503, 106.800000');
  await page.getByRole('link', { name: 'Next flagged day' }).click();
  await page.getByText('Clock in 09:10:30').waitFor();
  expect((await at.flagged()).total).toBe(2);
});
