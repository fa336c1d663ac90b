import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addBusyMorning } from '../support/busyMorning';
import { addCompany, ok } from '../support/company';
import { addPattern, assign, NIGHTS, scheduledCompany, week } from '../support/patterns';
import { launch, openApp, press, see } from './support/app';
import { network } from './support/hardware/network';
import { clock, recorded } from './support/workplace';

const at = scheduledCompany();

test('an app that starts offline tells Vancouver’s present time', async () => {
  await at.server.setTime('2027-01-11T16:30Z');
  const person = await (await addCompany(at.server, { timezone: 'America/Vancouver' })).addPerson();
  network.setConnected(false);
  await openApp(at.server, person);
  await see(/^09:3\d$/);
});

test('what the last release stored, with no zones and no periods, starts and clocks offline', async () => {
  await at.time('01-11 14:00');
  const { zones, periods, ...released } = await ok(at.employee.api.get('/me'));
  network.setConnected(false);
  await openApp(at.server, at.employee);
  await see('Clock In');
  screen.unmount();
  await AsyncStorage.setItem('me', JSON.stringify(released));
  await launch();
  await clock('Clock In');
  await see('Clock Out');
  await act(async () => network.setConnected(true));
  await recorded(at.employee, [{ kind: 'in', withinRadius: true }]);
});

test('Profile shows a rotation by its next dates, and the pattern that follows it', async () => {
  await at.follow(week({ start: '07:00', end: '19:00' }, 'xxxx----'), { name: 'Four on, four off' });
  const nights = await addPattern(at.company, NIGHTS, { name: 'Nights', timezone: 'Asia/Jayapura' });
  await assign(at.company, [at.employee], nights, { from: '2027-01-14' });
  network.setConnected(false);
  await openApp(at.server, at.employee, { path: '/profile' });
  await see('Mon 4 Jan – Thu 7 Jan');
  await see('Tue 12 Jan – Wed 13 Jan');
  await see('From Thu 14 Jan · Jayapura time');
  await see('22:00 – 06:00 next day');
});

test('Profile says nothing of patterns to someone who has none', async () => {
  await openApp(at.server, at.employee, { path: '/profile' });
  await see('Employment');
  expect(screen.queryByText('Work pattern')).toBeNull();
});

test('a manager filters Today by a count, and opens a day on the person’s own clock', async () => {
  const { manager } = await addBusyMorning(at.server);
  await openApp(at.server, manager);
  await press(/^Team/);
  await see('Due at 09:00');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Late, 1' }));
  await waitFor(() => expect(screen.queryByText('Sample Missing')).toBeNull());
  await press(/Since 09:30 Jayapura time/);
  await see('09:30');
});
