import { fireEvent, screen } from '@testing-library/react-native';
import { ok } from '../support/company';
import { event, reviewedTeam } from '../support/reviewing';
import { gone, openApp, press, see, type } from './support/app';
import { network } from './support/hardware/network';
import { pickDateTime } from './support/hardware/pickers';

const at = reviewedTeam();

test('Home leads to the missing Out, and a fix whose reply was lost is sent once', async () => {
  await at.tap('01-11 09:00', 'in');
  await at.time('01-12 08:00');
  await openApp(at.server, at.employee);
  await see('Monday 11 January is incomplete');
  await press('Ask for a fix');
  await pickDateTime('Clock out', '17:00');
  await see('09:00 – 17:00 · 8h 00m');
  expect(screen.getByRole('button', { name: 'Send for approval' })).toBeDisabled();
  await type('Reason', 'My battery died');

  network.fate = ({ url }) => (url?.endsWith('/fixes') ? 'reply lost' : 'delivered');
  await press('Send for approval');
  await see(/can’t be reached/);
  network.fate = () => 'delivered';
  await press('Send for approval');
  await see('Fix sent for approval');
  await see('Fix pending');
  expect((await at.day('01-11')).fixes).toMatchObject([
    { reason: 'My battery died', add: [event('out', '01-11 17:00')] },
  ]);
  await press('Back');
  await see('History');
  await gone('Monday 11 January is incomplete');
});

test('Home asks about one day at a time, until each is dismissed', async () => {
  await at.tap('01-11 09:00', 'in');
  await at.time('01-14 08:00');
  await openApp(at.server, at.employee);
  await see('Wednesday 13 January has no record');
  await press('Dismiss');
  await see('Tuesday 12 January has no record');
  await press('Dismiss all');
  await gone('Ask for a fix');
  expect((await ok(at.employee.api.get('/attendance/today'))).gaps).toEqual([]);
});

test('from History a wrong time is replaced, after a rejection that shows its reason, and the fix is cancelled', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 12:00']);
  await at.time('01-11 18:00');
  const earlier = await ok(at.askFix('01-11', { add: [event('in', '01-11 13:00')] }));
  await ok(at.decide(earlier, { decision: 'rejected', reason: 'That leaves the day open' }));
  await openApp(at.server, at.employee, { path: '/history/2027-01-11' });
  await see('That leaves the day open');
  await press('Ask for a fix');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Void the clock-out at 12:00' }));
  await press('Add clock-out');
  await pickDateTime('Clock out', '19:00');
  await see('This time has not come yet.');
  await pickDateTime('Clock out', '17:30');
  await see('09:00 – 17:30 · 8h 30m');
  await type('Reason', 'I tapped Out at lunch');
  await press('Send for approval');
  await see('Void the clock-out at 12:00 Add a clock-out at 17:30');

  await press('Cancel fix');
  await press('Yes, cancel');
  await gone('Fix pending');
  expect(await at.day('01-11')).toMatchObject({
    workedMinutes: 180,
    fixes: [{ status: 'rejected' }, { status: 'cancelled' }],
  });
});
