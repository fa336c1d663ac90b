import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { jakarta, metresAway, ok } from '../support/company';
import { moveClocks, openApp, press, see, type } from './support/app';
import { gps } from './support/hardware/gps';
import { setAppState } from './support/hardware/screen';
import { clock, MONDAY, recorded, sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();
const disabled = (name: string) => screen.findByRole('button', { name, disabled: true });

async function submitWithNote(reason: RegExp) {
  await press('Submit');
  expect(await screen.findByRole('alert', { name: reason })).toBeOnTheScreen();
  expect(await at.person.day(MONDAY)).toBeUndefined();
  await type('Note', 'At a customer');
  await press('Submit');
}

test('30 m from the site, two taps clock a fresh employee in, and the position is read only for that', async () => {
  await openApp(at.server, at.person);
  await see('Not clocked in');
  expect(gps.watchesStarted).toBe(0);
  await press('Clock In');
  await see('At Head office');
  await see('30 m');
  await see('±12 m');
  // Android has no street map without the operator's key.
  expect(screen.queryByTestId('map-circle')?.props.radius).toBe(Platform.OS === 'ios' ? 100 : undefined);
  await press('Submit');
  await see('Clock Out');
  await recorded(at.person, [{ kind: 'in', withinRadius: true, flags: [] }]);
  expect([gps.watchesStarted, gps.watchers.size]).toEqual([1, 0]);
});

test('2 km away a note is required, and the event is flagged', async () => {
  gps.standAt(2000);
  await openApp(at.server, at.person);
  await press('Clock In');
  await see('Outside Head office');
  await submitWithNote(/Say why you are away/);
  await recorded(at.person, [{ withinRadius: false, note: 'At a customer', flags: ['outside_radius'] }]);
});

test('once permission is withdrawn, Clock Out is disabled, and the old fix is not reused when it returns', async () => {
  await openApp(at.server, at.person);
  await clock('Clock In');
  await setAppState('background');
  gps.permission = 'denied';
  await setAppState('active');
  await disabled('Clock Out');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await setAppState('background');
  gps.permission = 'granted';
  gps.standAt(80);
  await setAppState('active');
  await clock('Clock Out');
  await recorded(at.person, [{ distanceM: 30 }, { distanceM: 80 }]);
});

test('location services that are off disable the button too', async () => {
  gps.servicesOn = false;
  await openApp(at.server, at.person);
  await see('Location services are off');
  expect(await disabled('Clock In')).toBeOnTheScreen();
});

test('permission that was never asked for is asked by the tap', async () => {
  gps.permission = 'undetermined';
  await openApp(at.server, at.person);
  await see('Not clocked in');
  expect(gps.permission).toBe('undetermined');
  await clock('Clock In');
  await recorded(at.person, [{ withinRadius: true }]);
});

test('refusing the system’s question disables Submit', async () => {
  Object.assign(gps, { permission: 'undetermined', answer: 'denied' });
  await openApp(at.server, at.person);
  await press('Clock In');
  await see('Location permission is off');
  await disabled('Submit');
  expect(gps.watchesStarted).toBe(0);
});

test('a poor fix shows progress until a good one arrives', async () => {
  gps.standAt(400, { accuracy: 300 });
  await openApp(at.server, at.person);
  await press('Clock In');
  await see(/^Improving accuracy/);
  await disabled('Submit');
  await act(async () => gps.report({ ...metresAway(20), accuracy: 15 }));
  await press('Submit');
  await recorded(at.person, [{ distanceM: 20, accuracyM: 15, flags: [] }]);
});

test('with approximate location, the best fix of ten seconds is submitted with a note', async () => {
  gps.permission = 'approximate';
  gps.fixes = [3000, 900, null, 2000].map((accuracy) => ({ ...metresAway(30), accuracy }));
  await openApp(at.server, at.person);
  await press('Clock In');
  await see('Precise location is off');
  await submitWithNote(/Your position is rough/);
  await recorded(at.person, [{ accuracyM: 900, flags: ['poor_accuracy'] }]);
});

test('a remembered fix is no fix: after ten seconds the event goes with a note and no position', async () => {
  gps.standAt(30, { ageMs: 600_000 });
  await openApp(at.server, at.person);
  await press('Clock In');
  await see(/^No position was found/);
  await submitWithNote(/Your position is unknown/);
  await recorded(at.person, [{ lat: null, lng: null, distanceM: null, flags: ['no_location'] }]);
  expect(gps.watchers.size).toBe(0);
});

test('leaving the screen stops the search', async () => {
  gps.fixes = [];
  await openApp(at.server, at.person);
  await press('Clock In');
  await see(/^Finding your position/);
  expect(gps.watchers.size).toBe(1);
  await press('Back');
  expect(gps.watchers.size).toBe(0);
});

test('an employee with no site needs a note', async () => {
  await ok(at.company.admin.api.patch(`/admin/employees/${at.person.id}`, { locationIds: [] }));
  await openApp(at.server, at.person);
  await press('Clock In');
  await see('No work location');
  await submitWithNote(/You have no work location yet/);
  await recorded(at.person, [{ locationId: null, flags: ['outside_radius'] }]);
});

test('a mocked fix is pointed out and flagged', async () => {
  gps.standAt(30, { mocked: true });
  await openApp(at.server, at.person);
  await press('Clock In');
  await see(/reports a mock location/);
  await press('Submit');
  await recorded(at.person, [{ flags: ['mock_location'] }]);
});

test('a fix that went stale while the screen stayed open is read again at Submit', async () => {
  await openApp(at.server, at.person);
  await press('Clock In');
  await see('At Head office');
  await moveClocks(at.server, jakarta(`${MONDAY} 09:00`));
  gps.standAt(2000);
  await see(/over a minute old/);
  await submitWithNote(/Say why you are away/);
  await recorded(at.person, [{ distanceM: 2000 }]);
});
