import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ok } from '../support/company';
import { week } from '../support/patterns';
import { AWAY, event, on, reviewedTeam } from '../support/reviewing';
import { gone, openApp, press, restartApp, savedInCache, see, type } from './support/app';
import { clipboard } from './support/hardware/clipboard';
import { network } from './support/hardware/network';
import { pickDateTime, pickOption } from './support/hardware/pickers';

const at = reviewedTeam();
const mondayPath = () => `/team/${at.employee.id}/2027-01-11`;

test('a manager whom HR got ahead of is told, and keeps their note', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 17:00'], AWAY);
  await openApp(at.server, at.manager, { path: mondayPath() });
  await press('Accept day');
  await type('Note', 'I sent them there');
  await ok(at.accept('01-11', {}, at.admin));
  await press('Accept');
  await see(/^Sample Administrator has reviewed this day meanwhile/);
  await press('Accept');
  await see('Day accepted');
  expect((await at.day('01-11')).reviews).toMatchObject([{ note: null }, { note: 'I sent them there' }]);
});

test('a fix shows the day before and after, and a double tap on Approve reaches no second fix', async () => {
  for (const date of ['01-11', '01-12']) await at.tap(`${date} 09:00`, 'in');
  await at.time('01-13 09:00');
  for (const date of ['01-11', '01-12']) await ok(at.askFix(date, { add: [event('out', `${date} 17:00`)] }));
  const held: (() => void)[] = [];
  network.fate = ({ url }) =>
    url?.startsWith('/fixes') ? new Promise((resolve) => held.push(() => resolve('delivered'))) : 'delivered';
  await openApp(at.server, at.manager, { path: '/team' });
  await see('09:00 – ? · Incomplete');
  await see('09:00 – 17:00 · 8h 00m');
  const approve = (day: string) =>
    screen.getByRole('button', { name: `Approve the fix of Sample Employee for ${day}` });
  await act(async () => [1, 2].forEach(() => fireEvent.press(approve('Mon 11 Jan'))));
  await waitFor(() => expect(approve('Tue 12 Jan')).toBeDisabled());
  await waitFor(() => expect(held).toHaveLength(1));
  held[0]!();
  await see('Fix approved');
  await see('Flagged (1)');
  expect([held.length, (await at.day('01-11')).workedMinutes]).toEqual([1, 480]);
});

test('times are in the report’s zone, which is named, and an excuse for leaving early can be withdrawn', async () => {
  await at.follow(week({ start: '09:00', end: '17:00' }), { timezone: 'Asia/Jayapura' });
  await at.work(at.employee, ['01-11 07:30', '01-11 13:00']);
  await at.time('01-12 09:00');
  await openApp(at.server, at.manager, { path: `/team/${at.employee.id}` });
  await see(/in Jayapura time/);
  await press(/^11 Mon, 09:30 – 15:00, 5h 30m, Late, Left early/);
  await see('Due 09:00 – 17:00, 10 min grace · Jayapura time');
  await press('Excuse leaving early');
  await press('Excuse');
  await see('Left early, excused');
  await press('Withdraw excuse for leaving early');
  await press('Withdraw');
  await see('Excuse withdrawn');
  expect((await at.day('01-11')).flags).toEqual(['late', 'left_early']);
});

test('doubtful taps are explained, the list filters, and coordinates can be copied', async () => {
  await ok(at.admin.api.patch('/admin/company', { flagBrowser: true }));
  const browser = { platform: 'web', deviceId: '0b1c7c5e-5a53-4b8e-9f0e-3c1d2e4f5a6b', device: 'Safari on iPhone' };
  await at.tap('01-11 09:00', 'in', browser);
  await ok(at.admin.clock('in', browser));
  await at.tap('01-11 17:00', 'out', { deviceTime: on('01-11 13:00'), sentAt: on('01-11 09:30') });
  await at.work(at.employee, ['01-12 09:00', '01-12 17:00'], AWAY);
  await openApp(at.server, at.manager, { path: '/team' });
  for (const explanation of [/Sample Administrator/, /Safari on iPhone/, /clock.* 09:30/]) await see(explanation);

  await press('Filter');
  await pickOption('Flag', 'outside_radius');
  await gone('Mon 11 Jan');
  await pickDateTime('To', '2027-01-11');
  await see('No day matches');
  await press('Clear filter');
  await press(/Mon 11 Jan/);
  await press('Next flagged day');
  await see('Tuesday 12 January');
  await press('Copy coordinates');
  expect(clipboard.text).toBe('-6.195503, 106.800000');
});

test('a former manager no longer sees a report’s positions, with or without a connection', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 17:00'], AWAY);
  await openApp(at.server, at.manager, { path: '/team' });
  await press(/Mon 11 Jan/);
  await see('Copy coordinates');
  await savedInCache(at.manager, 'At a customer');
  await press('Back');
  await ok(at.admin.api.patch(`/admin/employees/${at.employee.id}`, { managerId: null }));

  await press(/Mon 11 Jan/);
  await see('Not allowed');
  await press('Back');
  await see('Nothing to review');
  await network.setConnected(false);
  await restartApp(mondayPath());
  await see('This could not be loaded');
  expect(screen.queryByText(/from Head office/)).toBeNull();
});

test('People marks who has left', async () => {
  await ok(at.admin.api.patch(`/admin/employees/${at.employee.id}`, { status: 'inactive', leavingDate: '2026-12-31' }));
  await openApp(at.server, at.manager, { path: '/team?view=people' });
  await see('Left 31 Dec 2026');
});
