import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { jakarta, ok, PASSWORD, type Person } from '../support/company';
import { moveClocks, openApp, press, restartApp, savedInCache, see, type } from './support/app';
import { setPhoneTime } from './support/hardware/clock';
import { network } from './support/hardware/network';
import { clock, MONDAY, recorded, sampleWorkplace, TUESDAY } from './support/workplace';

const at = sampleWorkplace();
const nothingPending = () => waitFor(() => expect(screen.queryAllByText(/clock events? pending/)).toHaveLength(0));

async function openAndGoOffline() {
  await openApp(at.server, at.person);
  await see(/^(Not clocked|Clocked) in$/);
  await network.setConnected(false);
}

async function signInAs(person: Person) {
  await type('Company email', person.email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

test('a clock-out in airplane mode shows as pending on Home and in history, then syncs once', async () => {
  await ok(at.person.clock('in'));
  await at.server.setTime(jakarta(`${MONDAY} 17:00`));
  await openAndGoOffline();
  await clock('Clock Out');
  await see('1 clock event pending');
  await press('History');
  await see('Pending sync');
  expect((await at.person.day(MONDAY)).events).toHaveLength(1);

  await network.setConnected(true);
  await nothingPending();
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
});

test('Home opens with no network, from its cache and the queue', async () => {
  await ok(at.person.clock('in'));
  await openAndGoOffline();
  await savedInCache(at.person, 'occurredAt');
  await restartApp();
  await see('Clocked in');
  await see(/^Last updated 08:5\d$/);
  await clock('Clock Out');
  await restartApp();
  await see('Clocked out');
  expect(await see('1 clock event pending')).toHaveLength(1);
});

test('an In and an Out that sync together keep the hours between their taps', async () => {
  await at.server.setTime(jakarta(`${MONDAY} 09:00`));
  await openAndGoOffline();
  await clock('Clock In');
  await moveClocks(at.server, jakarta(`${MONDAY} 17:00`));
  await clock('Clock Out');
  await see('2 clock events pending');
  await moveClocks(at.server, jakarta(`${MONDAY} 18:00`));
  await network.setConnected(true);
  await nothingPending();
  expect(await at.person.day(MONDAY)).toMatchObject({ workedMinutes: 480, flags: ['late', 'delayed'] });
  await press('History');
  await press(/^11 Mon/);
  await see(/^Tapped (08:59|09:00), received 18:00$/);
});

test('when the reply is lost and the app restarts, the event is sent again and stored once', async () => {
  await openApp(at.server, at.person);
  network.fate = (call) => (call.url === '/attendance-events' ? 'reply lost' : 'delivered');
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  await see('1 clock event pending');
  network.fate = () => 'delivered';
  await restartApp();
  await see('Clocked in');
  await nothingPending();
  expect(await at.person.day(MONDAY)).toMatchObject({ events: [{ kind: 'in' }], refused: [] });
});

test('an acknowledged event stays on Home, also after a restart, while no list can be fetched', async () => {
  await openApp(at.server, at.person);
  await see('Not clocked in');
  network.fate = (call) => (call.method === 'get' ? 'request lost' : 'delivered');
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  await nothingPending();
  expect(screen.getByText('Clocked in')).toBeOnTheScreen();
  await restartApp();
  await see('Clocked in');
});

test('a lost request is sent again by itself', async () => {
  await openApp(at.server, at.person);
  let attempts = 0;
  network.fate = (call) => (call.url === '/attendance-events' && ++attempts === 1 ? 'request lost' : 'delivered');
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  expect(attempts).toBe(2);
});

test('taps queued when the session expires are never sent for a colleague, and all sync for their owner', async () => {
  const colleague = await at.company.addPerson({ fullName: 'Sample Colleague' });
  await openAndGoOffline();
  for (const button of ['Clock In', 'Clock Out', 'Clock In'] as const) await clock(button);
  await see('3 clock events pending');
  await ok(at.person.api.post('/auth/logout'));
  await network.setConnected(true);
  await see('Your session has ended. Sign in again.');

  await signInAs(colleague);
  await see('Not clocked in');
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
  expect(await colleague.day(MONDAY)).toBeUndefined();

  await signInAs(at.person);
  await see('Clocked in');
  await nothingPending();
  const day = await ok(at.company.admin.api.get(`/team/${at.person.id}/days/${MONDAY}`));
  expect(day.events).toMatchObject([{ kind: 'in' }, { kind: 'out' }, { kind: 'in' }]);
});

test('taps refused for a missing note stay with their reason, and Retry sends them in order with their own times', async () => {
  await openAndGoOffline();
  await clock('Clock In');
  await moveClocks(at.server, jakarta(`${MONDAY} 12:54`));
  await clock('Clock Out');
  await ok(at.company.admin.api.patch(`/admin/employees/${at.person.id}`, { locationIds: [] }));
  await network.setConnected(true);
  await see(/^Clock-out of 11 Jan 2027, 12:5\d was not recorded$/);
  await see(/You have no work location yet/);
  await see('Not clocked in');

  await restartApp();
  await press('Retry all');
  await type('Note', 'The site was closed');
  await press('Send again');
  await recorded(at.person, [{ kind: 'in', note: 'The site was closed' }, { kind: 'out' }]);
  expect((await at.person.day(MONDAY)).workedMinutes).toBe(240);
});

test('a tap refused as out of order is dismissed only after a question', async () => {
  await openAndGoOffline();
  await ok(at.person.clock('in'));
  await clock('Clock In');
  await network.setConnected(true);
  await press('Dismiss');
  await press('Cancel');
  await see('You were already clocked in, since 08:54.');
  await press('Dismiss');
  await press('Yes, dismiss');
  await waitFor(() => expect(screen.queryAllByText(/was not recorded/)).toHaveLength(0));
});

test('a tap that the phone cannot store is shown as not saved, and can be submitted again', async () => {
  await openApp(at.server, at.person);
  await press('Clock In');
  await see('At Head office');
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation()!;
  setItem.mockImplementation(() => Promise.reject(new Error('database or disk is full')));
  await press('Submit').finally(() => setItem.mockImplementation(working));
  await see('Not saved');
  expect(await at.person.day(MONDAY)).toBeUndefined();
  await press('Submit');
  await recorded(at.person, [{ kind: 'in' }]);
});

test('a phone that is 45 minutes slow shows and records the real time', async () => {
  await at.server.setTime(jakarta(`${MONDAY} 09:40`));
  await openApp(at.server, at.person, { clockErrorMs: -45 * 60_000 });
  await see(/^09:(39|40)$/);
  await clock('Clock In');
  await recorded(at.person, [{ flags: ['late'], deviceTime: expect.stringContaining('T01:55') }]);
  expect(Date.parse(jakarta(`${MONDAY} 09:40`)) - Date.parse((await at.person.day(MONDAY)).clockIn)).toBeLessThan(
    60_000,
  );
});

test('a tap made offline on a phone that was set back to 06:00 reaches the server as delayed', async () => {
  await at.server.setTime(jakarta(`${MONDAY} 09:05`));
  await openAndGoOffline();
  setPhoneTime(jakarta(`${MONDAY} 06:00`));
  await clock('Clock In');
  await see('1 clock event pending');
  setPhoneTime(jakarta(`${MONDAY} 09:05`));
  await network.setConnected(true);
  await recorded(at.person, [{ flags: ['delayed'] }]);
  expect(await at.person.day(MONDAY)).toMatchObject({ awaitingReview: ['delayed'] });
});

test('at the company’s midnight the button becomes Clock In, and yesterday’s shift can be closed with a note', async () => {
  await at.server.setTime(jakarta(`${MONDAY} 22:00`));
  await ok(at.person.clock('in'));
  await openApp(at.server, at.person);
  await see('Clock Out');
  await moveClocks(at.server, jakarta(`${TUESDAY} 06:00`));
  await see('Tuesday 12 January');
  await see('Clock In');
  await press('Clock out of yesterday’s shift');
  await see(/^Say why your shift ran past midnight/);
  await type('Note', 'Night shift');
  await press('Submit');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out', flags: ['overnight'] }]);
  expect((await at.person.day(MONDAY)).workedMinutes).toBe(480);
  expect(screen.queryAllByText('Clock out of yesterday’s shift')).toHaveLength(0);
});

test('a forgotten clock-out leaves yesterday incomplete, and Clock In works today', async () => {
  await ok(at.person.clock('in'));
  await at.server.setTime(jakarta(`${TUESDAY} 09:05`));
  await openApp(at.server, at.person);
  await see('Not clocked in');
  expect(screen.queryAllByText('Clock out of yesterday’s shift')).toHaveLength(0);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }], TUESDAY);
  await press('History');
  await press('11 Mon, 08:54 – ?, Incomplete, Missing clock-out');
});
