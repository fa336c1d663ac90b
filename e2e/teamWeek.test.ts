import { ok, type Person } from '../tests/support/company';
import { AWAY, event, on, reviewedTeam } from '../tests/support/reviewing';
import { button, openApp, openListening, see } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults } from './support/console';

const at = reviewedTeam();
const WEEK = ['01-04', '01-05', '01-06', '01-07', '01-08'];

/**
 * Three people are at customers all week, and four have no signal on Tuesday morning. Three forget a clock-out, one of
 * whom never asks for a fix; one forgets a whole day; and one works fifteen hours.
 */
async function playWeek(team: Person[]) {
  for (const date of WEEK) {
    for (const [index, person] of team.entries()) {
      const day = `${index} ${date}`;
      if (day === '10 01-06') continue;
      if (index >= 3 && index < 7 && date === '01-05')
        await at.tap(`${date} 10:30`, 'in', { deviceTime: on(`${date} 08:55`) }, person);
      else await at.tap(`${date} 08:55`, 'in', index < 3 ? AWAY : {}, person);
      if (['7 01-04', '8 01-07', '9 01-06'].includes(day)) continue;
      await at.tap(`${date} ${day === '11 01-07' ? '23:55' : '17:00'}`, 'out', {}, person);
    }
  }
  await at.time('01-08 18:00');
  const fixes = [
    [7, '01-04', [event('out', '01-04 17:00')]],
    [8, '01-07', [event('out', '01-07 17:10')]],
  ] as const;
  for (const [index, date, add] of fixes)
    await ok(team[index]!.api.post(`/attendance/2027-${date}/fixes`, { reason: 'I forgot', add }));
}

test('a day with no tap reaches the manager from Home, who clears a week of a team of 15 in 15 taps', async () => {
  const team = [at.employee];
  for (const letter of 'BCDEFGHIJKLMNO')
    team.push(await at.company.addPerson({ fullName: `Sample Person ${letter}`, managerId: at.manager.id }));
  await playWeek(team);

  const phone = await openListening(at.server, team[10]!);
  await see(phone, 'Wednesday 6 January has no record');
  await screenshot(phone, 'fix-prompt');
  await button(phone, 'Ask for a fix').click();
  await phone.getByLabel('Clock in', { exact: true }).fill('09:00');
  await phone.getByLabel('Clock out', { exact: true }).fill('17:00');
  await phone.getByLabel('Reason').fill('I left my phone at home');
  await see(phone, '09:00 – 17:00 · 8h 00m');
  await screenshot(phone, 'fix-sheet');
  expect(await accessibilityFaults(phone)).toEqual([]);
  await phone.setViewportSize({ width: 320, height: 568 });
  await screenshot(phone, 'fix-sheet-narrow');
  await button(phone, 'Send for approval').click();
  await see(phone, 'Fix pending');
  await screenshot(phone, 'fix-pending-narrow');

  const page = await openApp(at.server, at.manager);
  await page.evaluate(`window.taps = 0; document.addEventListener('pointerdown', () => window.taps++, true)`);
  await button(page, 'Team flags, 24 to review').click();
  await button(page, 'Accept 19 days').waitFor();
  await screenshot(page, 'week-list');
  await button(page, 'Accept 19 days').click();
  await page.getByRole('checkbox', { name: 'Excuse 4 late days whose tap was on time' }).click();
  await screenshot(page, 'week-accept');
  await button(page, 'Accept all').click();
  await see(page, 'Flagged (5)');
  await screenshot(page, 'week-fixes');
  expect(await accessibilityFaults(page)).toEqual([]);
  for (const letter of 'HIK') await button(page, new RegExp(`^Approve the fix of Sample Person ${letter}`)).click();
  await see(page, 'Flagged (2)');

  await button(page, /Wed 6 Jan.*Missing clock-out/).click();
  await button(page, 'Add In or Out').click();
  for (const [label, text] of [
    ['Time', '17:00'],
    ['Reason', 'We left together'],
  ] as const) {
    await page.getByLabel(label, { exact: true }).click({ position: { x: 8, y: 20 } });
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await see(page, '08:55 – 17:00 · 8h 05m');
  await screenshot(page, 'week-add-out');
  await button(page, 'Add').click();
  await see(page, 'Corrected');
  await button(page, 'Next flagged day').click();
  await see(page, 'Long day');
  await screenshot(page, 'week-long-day');
  await button(page, 'Accept day').click();
  await button(page, 'Accept').click();
  await see(page, 'Accepted');

  expect(await page.evaluate('window.taps')).toBe(15);
  expect((await at.flagged()).total).toBe(0);
  await see(phone, 'Fix approved');
  await see(phone, '8h 00m');
  await screenshot(phone, 'fix-approved-narrow');
});
