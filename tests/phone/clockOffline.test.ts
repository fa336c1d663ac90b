import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { secretStore } from '@/services/tokenStore';
import { jakarta, ok } from '../support/company';
import { gone, moveClocks, openApp, press, restartApp, savedInCache, see } from './support/app';
import { network } from './support/hardware/network';
import {
  clock,
  MONDAY,
  nothingPending,
  openAndGoOffline,
  recorded,
  sampleWorkplace,
  signInAs,
  signOut,
} from './support/workplace';

const at = sampleWorkplace();

test('a clock-out in airplane mode shows as pending on Home and in history, then syncs once', async () => {
  await ok(at.person.clock('in'));
  await at.server.setTime(jakarta(`${MONDAY} 17:00`));
  await openAndGoOffline(at);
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
  await openAndGoOffline(at);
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
  await openAndGoOffline(at);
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
  await openAndGoOffline(at);
  for (const button of ['Clock In', 'Clock Out', 'Clock In'] as const) await clock(button);
  await see('3 clock events pending');
  await ok(at.person.api.post('/auth/logout'));
  await network.setConnected(true);
  await see('Your session has ended. Sign in again.');

  await signInAs(colleague);
  await see('Not clocked in');
  await signOut();
  expect(await colleague.day(MONDAY)).toBeUndefined();

  await signInAs(at.person);
  await see('Clocked in');
  await nothingPending();
  const day = await ok(at.company.admin.api.get(`/team/${at.person.id}/days/${MONDAY}`));
  expect(day.events).toMatchObject([{ kind: 'in' }, { kind: 'out' }, { kind: 'in' }]);
});

test('taps that waited while HR took their site away are stored with flags, in order and with their own times', async () => {
  await openAndGoOffline(at);
  await clock('Clock In');
  await moveClocks(at.server, jakarta(`${MONDAY} 12:54`));
  await clock('Clock Out');
  await ok(at.company.admin.api.patch(`/admin/employees/${at.person.id}`, { locationIds: [] }));
  await network.setConnected(true);
  const flagged = { note: null, flags: expect.arrayContaining(['outside_radius', 'delayed']) };
  await recorded(at.person, [
    { kind: 'in', ...flagged },
    { kind: 'out', ...flagged },
  ]);
  expect((await at.person.day(MONDAY)).workedMinutes).toBe(240);
});

test('a tap refused as out of order is dismissed only after a question', async () => {
  await openAndGoOffline(at);
  await ok(at.person.clock('in'));
  await clock('Clock In');
  await network.setConnected(true);
  await press('Dismiss');
  await press('Cancel');
  await see('You were already clocked in, since 08:54.');
  await press('Dismiss');
  await press('Yes, dismiss');
  await gone(/was not recorded/);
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

test('signing out offline ends the session once the phone reconnects, also after a restart', async () => {
  await openAndGoOffline(at);
  await signOut();
  await see('Sign in');
  await restartApp();
  expect((await at.person.api.get('/me')).status).toBe(200);
  await network.setConnected(true);
  await waitFor(async () => expect((await at.person.api.get('/me')).status).toBe(401));
  await waitFor(async () => expect(await secretStore('ended-sessions').read()).toBeNull());
});
