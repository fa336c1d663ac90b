import { fireEvent, screen } from '@testing-library/react-native';
import { jakarta } from '../support/company';
import { addFlaggedWeek } from '../support/flaggedWeek';
import { startServer, type TestServer } from '../support/server';
import { openApp, press, see, type } from './support/app';
import { network } from './support/hardware/network';
import { pickDateTime } from './support/hardware/pickers';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});

test('a manager excuses one day from Home and accepts the routine ones at once', async () => {
  const { manager, employee } = await addFlaggedWeek(server);
  await openApp(server, manager);
  await press('Team flags, 4 to review');
  await see('Visiting a customer');
  await see('In 08:50: 570 m from Head office · ±35 m');
  await press(/Wed 6 Jan/);
  await see('Tapped 08:55, received 12:10');
  await press('Accept day');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Excuse lateness' }));
  await press('Accept');
  await see('Late, excused');

  await press('Back');
  await press('Accept 2 days');
  await see('• Sample Employee, Tue 5 Jan: Missing clock-out');
  await press('Accept all');
  await see('Flagged (1)');
  expect(await employee.day('2027-01-06')).toMatchObject({
    lateness: 'excused',
    reviews: [{ author: { id: manager.id } }],
  });
  expect((await employee.day('2027-01-04')).awaitingReview).toEqual([]);
});

test('a forgotten clock-out is added in company time, and a failed save keeps the reason', async () => {
  const { manager, employee } = await addFlaggedWeek(server);
  await openApp(server, manager, { path: `/team/${employee.id}/2027-01-05` });
  await press('Add In or Out');
  await pickDateTime('Time', '17:30');
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  await type('Reason', 'Left with me');
  await see('09:00 – 17:30 · 8h 30m');

  await network.setConnected(false);
  await press('Add');
  await screen.findByText(/connection|reach/i);
  await network.setConnected(true);
  await press('Cancel');
  await press('Keep editing');
  await press('Add');
  await see('8h 30m');
  expect(await employee.day('2027-01-05')).toMatchObject({
    clockOut: jakarta('2027-01-05 17:30'),
    corrections: [{ reason: 'Left with me' }],
  });
});

test('a manager voids a wrong tap and uses the refused one', async () => {
  const { manager, employee } = await addFlaggedWeek(server);
  await openApp(server, manager, { path: `/team/${employee.id}/2027-01-07` });
  await press('Void the clock-in at 06:00');
  await see('The day will then lack a clock-in, so not all its hours will count.');
  await type('Reason', 'Tapped by mistake');
  await press('Void it');
  await see(/^Voided by Sample Manager/);
  await press('Use the clock-in at 09:05');
  await type('Reason', 'The real arrival');
  await press('Use it');
  await see('8h 00m');
  expect((await employee.day('2027-01-07')).workedMinutes).toBe(480);
});

test('a manager reaches an empty day, where a time that has not come is refused', async () => {
  const { manager, employee } = await addFlaggedWeek(server);
  await openApp(server, manager, { path: '/team' });
  await press('People', 'tab');
  await press(/Sample Employee/);
  await press(/^8 Fri, No clock events/);
  await press('Add In or Out');
  await pickDateTime('Time', '21:00');
  await type('Reason', 'Phone was broken');
  await see('This time has not come yet.');
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  await pickDateTime('Time', '09:00');
  await press('Add');
  await see(/^Added by Sample Manager/);
  expect((await employee.day('2027-01-08')).clockIn).toBe(jakarta('2027-01-08 09:00'));
});

test('an employee has no Team flags', async () => {
  const { employee } = await addFlaggedWeek(server);
  await openApp(server, employee);
  await see('History');
  expect(screen.queryByText('Team flags')).toBeNull();
});
