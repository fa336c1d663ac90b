import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addCompany, jakarta, ok, type Person, type TestCompany } from '../support/company';
import { addLeaveType, ask, decide, leave } from '../support/requests';
import { startServer, type TestServer } from '../support/server';
import { moveClocks, openApp, press, restartApp, savedInCache, see } from './support/app';
import { gps } from './support/hardware/gps';
import { network } from './support/hardware/network';
import { fireAlarms, notifications, runBackgroundTasks } from './support/hardware/notifications';
import { clock, recorded } from './support/workplace';

let server: TestServer;
let company: TestCompany;
let manager: Person;
let employee: Person;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  await server.setTime(jakarta('2027-01-28 08:00'));
  company = await addCompany(server);
  ({ manager, employee } = await company.addTeam());
});

const scheduled = () => [...notifications.scheduled.values()].sort((a, b) => a.trigger.date! - b.trigger.date!);
const times = () => scheduled().map(({ trigger }) => new Date(trigger.date!).toISOString());
const expectNext = (...next: string[]) =>
  waitFor(() => expect(times().slice(0, next.length)).toEqual(next.map(jakarta)));
const approveLeave = async (date: string) =>
  ok(decide(manager, await ask(employee, leave(await addLeaveType(company, { name: `Leave ${date}` }), date))));

test('reminders skip the weekend, holidays, and leave approved while the app is open or closed', async () => {
  await ok(company.admin.api.post('/admin/holidays', { date: '2027-01-29', name: 'Sample holiday' }));
  await openApp(server, employee);
  await expectNext('2027-01-28 08:50', '2027-02-01 08:50', '2027-02-02 08:50');
  await approveLeave('2027-02-01');
  await expectNext('2027-01-28 08:50', '2027-02-02 08:50');
  screen.unmount();
  await approveLeave('2027-02-02');
  await runBackgroundTasks();
  await expectNext('2027-01-28 08:50', '2027-02-03 08:50');
});

test('a clock-in that is still waiting to be sent already swaps the reminder, and clocking out clears it', async () => {
  network.fate = (call) => (call.url === '/attendance-events' ? 'request lost' : 'delivered');
  await openApp(server, employee);
  await expectNext('2027-01-28 08:50');
  await clock('Clock In');
  await waitFor(() => expect(scheduled()[0]?.content.title).toBe('Still clocked in'));
  await act(runBackgroundTasks);
  expect(times()[0]!.slice(0, 15)).toBe(jakarta('2027-01-28 17:00').slice(0, 15));
  await clock('Clock Out');
  await expectNext('2027-01-29 08:50');
});

test('the switch in Profile turns reminders off, through a restart and a background check, and on again', async () => {
  const flip = async (on: boolean) => fireEvent(await screen.findByLabelText('Clocking reminders'), 'valueChange', on);
  await openApp(server, employee, { path: '/profile' });
  await expectNext('2027-01-28 08:50');
  await flip(false);
  await waitFor(() => expect(times()).toEqual([]));
  await restartApp('/profile');
  await act(runBackgroundTasks);
  const { props } = await screen.findByLabelText('Clocking reminders');
  expect(Platform.OS === 'android' ? props.on : props.value).toBe(false);
  expect(times()).toEqual([]);
  await flip(true);
  await expectNext('2027-01-28 08:50');
});

test('Profile says when notifications are off, and allowing them sets the reminders', async () => {
  notifications.allows = false;
  await openApp(server, employee, { path: '/profile' });
  await see(/^Notifications are off for this app/);
  await waitFor(() => expect(notifications.timesAsked).toBe(1));
  notifications.allows = true;
  await press('Allow notifications');
  await expectNext('2027-01-28 08:50');
});

test('a night worker is reminded by their own shift, also offline, and no month is fetched for it', async () => {
  const nights = { name: 'Nights', days: [{ start: '22:00', end: '06:00' }, null], firstDate: '2027-01-28' };
  const { id: patternId } = await ok(company.admin.api.post('/admin/patterns', nights));
  const assignment = { employeeIds: [employee.id], patternId, from: '2027-01-28' };
  await ok(company.admin.api.post('/admin/pattern-assignments', assignment));
  await server.setTime(jakarta('2027-01-28 21:40'));
  const calls = (network.fate = jest.fn(() => 'delivered' as const));
  await openApp(server, employee);
  await expectNext('2027-01-28 21:50', '2027-01-30 21:50');
  expect(calls).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/attendance' }));

  await savedInCache(employee, 'timeOff');
  await network.setConnected(false);
  await restartApp();
  await clock('Clock In');
  await expectNext('2027-01-29 06:15', '2027-01-30 21:50');
  await restartApp('/profile');
  await see(/still clocked in 15 minutes after your shift ends/);
});

test('a reminder that the system is late with survives a background check, and comes once', async () => {
  await openApp(server, employee);
  await expectNext('2027-01-28 08:50');
  screen.unmount();
  await moveClocks(server, jakarta('2027-01-28 09:20'));
  for (let check = 0; check < 2; check++) {
    expect(await runBackgroundTasks()).toEqual([1]);
    fireAlarms();
    expect(notifications.raised.map(({ content }) => content.title)).toEqual(['Time to clock in']);
  }
});

test('starting the app sets again the alarms that a force-stop dropped', async () => {
  await openApp(server, employee);
  await waitFor(() => expect(times()).toContain(jakarta('2027-02-18 08:50')));
  await act(runBackgroundTasks);
  notifications.alarms.clear();
  await restartApp();
  await waitFor(() => expect(notifications.alarms).toEqual(new Set(notifications.scheduled.keys())));
});

test('the background check sends a waiting tap with the app closed, and reads no position', async () => {
  await openApp(server, employee);
  await expectNext('2027-01-28 08:50');
  await network.setConnected(false);
  await clock('Clock In');
  await screen.findByRole('button', { name: 'Clock Out' });
  screen.unmount();
  await network.setConnected(true);
  const { watchesStarted } = gps;
  expect(await employee.day('2027-01-28')).toBeUndefined();
  await runBackgroundTasks();
  await recorded(employee, [{ kind: 'in', withinRadius: true }], '2027-01-28');
  expect(gps.watchesStarted).toBe(watchesStarted);
});
