import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addCompany, jakarta, ok, type Person, type TestCompany } from '../support/company';
import { addLeaveType, ask, decide, leave } from '../support/requests';
import { startServer, type TestServer } from '../support/server';
import { openApp, press, restartApp, see } from './support/app';
import { network } from './support/hardware/network';
import { notifications, runBackgroundTasks } from './support/hardware/notifications';
import { clock } from './support/workplace';

let server: TestServer;
let company: TestCompany;
let manager: Person;
let employee: Person;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-28 08:00') });
});
beforeEach(async () => {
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
