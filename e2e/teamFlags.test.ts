import { addFlaggedWeek } from '../tests/support/flaggedWeek';
import { startServer } from '../tests/support/server';
import { button, openApp, see } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults } from './support/console';

test('a manager accepts a day on a small phone, and the employee sees who decided', async () => {
  const server = await startServer();
  const { manager, employee } = await addFlaggedWeek(server);
  const page = await openApp(server, manager);
  await button(page, 'Team flags, 4 to review').click();
  await see(page, 'Visiting a customer');
  await screenshot(page, 'team-flags');
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.setViewportSize({ width: 320, height: 568 });
  await screenshot(page, 'team-flags-narrow');
  await button(page, /Mon 4 Jan/).click();
  await page.getByRole('img', { name: 'Map of In 08:50, Out 17:00' }).waitFor();
  await screenshot(page, 'team-day-narrow');
  await button(page, 'Accept day').click();
  await page.getByLabel('Note').fill('Agreed beforehand');
  await screenshot(page, 'team-accept-narrow');
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'Accept').click();
  await see(page, 'Accepted');
  await button(page, 'Back').click();
  await see(page, 'Flagged (3)');

  const history = await openApp(server, employee, { path: '/history/2027-01-04' });
  await see(history, 'Accepted by Sample Manager, 8 Jan 2027, 18:00');
  await see(history, 'Agreed beforehand');
});
