import { act, fireEvent, screen } from '@testing-library/react-native';
import { jakarta, metresAway, ok } from '../support/company';
import { moveClocks, openApp, press, restartApp, see, type } from './support/app';
import { gps } from './support/hardware/gps';
import { network } from './support/hardware/network';
import { clock, MONDAY, nothingPending, openAndGoOffline, recorded, sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();

const changePerson = (fields: object) => ok(at.company.admin.api.patch(`/admin/employees/${at.person.id}`, fields));

async function assignSites(...sites: [name: string, metres: number, radiusM: number][]) {
  const locationIds = [];
  for (const [name, metres, radiusM] of sites) {
    locationIds.push(
      (await ok(at.company.admin.api.post('/admin/locations', { name, ...metresAway(metres), radiusM }))).id,
    );
  }
  await changePerson({ locationIds });
}

async function openConfirm(verdict: string) {
  await openApp(at.server, at.person);
  await press('Clock In');
  await see(verdict);
}

test('a rough first fix that says outside gives way to the better one that follows', async () => {
  gps.standAt(170, { accuracy: 95 });
  await openConfirm('Outside Head office');
  await act(async () => gps.report({ ...metresAway(80), accuracy: 6 }));
  await see('At Head office');
  expect(gps.watchers.size).toBe(0);
  await press('Submit');
  await recorded(at.person, [{ distanceM: 80, flags: [] }]);
});

test('an outside reading can be read again at once', async () => {
  gps.standAt(170, { accuracy: 5 });
  await openConfirm('Outside Head office');
  gps.standAt(60);
  await press('Read position again');
  await see('At Head office');
});

test('when Submit finds no fix a minute after "At Head office", it shows that first, note or no note', async () => {
  await openConfirm('At Head office');
  await type('Note', 'Early start');
  await moveClocks(at.server, jakarta(`${MONDAY} 08:56`));
  gps.fixes = [];
  await press('Submit');
  await see('Not submitted yet');
  await see('No position');
  expect(await at.person.day(MONDAY)).toBeUndefined();
  await press('Submit');
  await recorded(at.person, [{ flags: ['no_location'], note: 'Early start' }]);
});

test('inside a large site and nearer to a small one, there is nothing to type or review', async () => {
  await assignSites(['Plant', 400, 500], ['Kiosk', -150, 50]);
  gps.standAt(0);
  await openConfirm('At Plant');
  await see(/^You are inside Plant, though Kiosk is nearer/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('At Plant');
  await press('Submit');
  await recorded(at.person, [{ site: { name: 'Kiosk' }, note: 'At Plant', flags: ['outside_radius'] }]);
  expect((await at.person.day(MONDAY)).awaitingReview).toEqual([]);
});

test('the confirm screen catches up with a site that HR reassigned while the app was open', async () => {
  await openApp(at.server, at.person);
  await see('Not clocked in');
  await assignSites(['Depot', 5000, 100]);
  await press('Clock In');
  await see('Outside Depot');
  await see(/^Say why you are away/);
});

test('a site that is taken away under the confirm screen leaves the tap stored and flagged', async () => {
  network.fate = (call) => (call.method === 'get' ? 'request lost' : 'delivered');
  await openConfirm('At Head office');
  await changePerson({ locationIds: [] });
  await press('Submit');
  await recorded(at.person, [{ note: null, flags: ['outside_radius', 'delayed'] }]);
  await nothingPending();
  expect(screen.queryByText(/was not recorded/)).toBeNull();
});

test('the toast says "Clocked in" only for a tap that was stored, and once for a double press', async () => {
  await at.server.setTime(jakarta(`${MONDAY} 08:54:10`));
  await openConfirm('At Head office');
  const submit = screen.getByRole('button', { name: 'Submit' });
  await act(async () => [fireEvent.press(submit), fireEvent.press(submit)]);
  await see('Clocked in at 08:54');
  expect(await at.person.day(MONDAY)).toMatchObject({ events: [{ kind: 'in' }], refused: [] });

  await press('Clock Out');
  await ok(at.person.clock('out'));
  await press('Submit');
  await see('Clock-out refused. You were not clocked in at that time.');
  expect(screen.queryByText(/^Clocked out at/)).toBeNull();
});

test('offline, the screen says that a late arrival needs an excuse, and the toast that the tap is only saved', async () => {
  await openAndGoOffline(at);
  await press('Clock In');
  await see(/If that is after 09:10, you count as late until your manager excuses it\.$/);
  await press('Submit');
  await see(/^Clock-in at 08:5\d is saved on your phone$/);
  await press('Clock Out');
  await see('Offline. This is saved on your phone and sent when you reconnect.');
});

test('someone deactivated on the confirm screen is told that the tap was not sent', async () => {
  await openApp(at.server, at.person);
  await see('Not clocked in');
  network.fate = (call) => (call.method === 'get' ? 'request lost' : 'delivered');
  await network.setConnected(false).then(() => network.setConnected(true));
  await press('Clock In');
  await changePerson({ status: 'inactive' });
  await press('Submit');
  await see('Account inactive, contact HR');
  await see(/Clock-in of 11 Jan 2027, 08:5\d\s.*give HR these times/);
  expect(screen.queryByText(/^Clocked in|saved on your phone$/)).toBeNull();
});

test('someone deactivated with taps waiting gets their times, also after a restart', async () => {
  await openAndGoOffline(at);
  await clock('Clock In');
  await moveClocks(at.server, jakarta(`${MONDAY} 17:00`));
  await clock('Clock Out');
  await changePerson({ status: 'inactive' });
  await network.setConnected(true);
  await see('These clock events were not sent');
  await restartApp();
  await see(/Clock-in of 11 Jan 2027, 08:5\d\sClock-out of 11 Jan 2027, 17:00/);
});

test('a note of an earlier day is offered, and one tap fills it in', async () => {
  gps.standAt(2000);
  await openConfirm('Outside Head office');
  await type('Note', 'At the harbour');
  await press('Submit');
  await recorded(at.person, [{ note: 'At the harbour' }]);
  await moveClocks(at.server, jakarta('2027-01-18 08:54'));
  await restartApp();
  await press('Clock In');
  await press('At the harbour, use as note');
  await press('Submit');
  await recorded(at.person, [{ note: 'At the harbour' }], '2027-01-18');
});
