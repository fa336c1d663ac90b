import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { amend, announce, feedOf, listOf } from '../support/announcements';
import { ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';
import { ask, decide, permission } from '../support/requests';
import { launch, press, restartApp, savedInCache, see } from './support/app';
import { network } from './support/hardware/network';
import { notifications, runBackgroundTasks, tapNotification } from './support/hardware/notifications';
import { setAppState } from './support/hardware/screen';
import { expectBadge, openListening } from './support/news';

withNewCompany('2027-01-11 08:00');

const raisedTitles = () => notifications.raised.map((posted) => posted.content.title);
const expectRaised = (titles: string[]) => waitFor(() => expect(raisedTitles()).toEqual(titles));
const openAndListen = () => openListening(server, employee);

test('a first sign-in raises no backlog, and each new announcement is raised once, also across a restart', async () => {
  await announce(company, 'Old news');
  await openAndListen();
  await announce(company, 'Fire drill', { body: 'Meet at the gate.' });
  await see('New announcement: Fire drill');
  await expectBadge(2);
  expect(notifications.raised).toMatchObject([{ content: { title: 'Fire drill', body: 'Meet at the gate.' } }]);
  await restartApp();
  await announce(company, 'Second');
  await expectRaised(['Fire drill', 'Second']);
});

test('a tap opens the announcement and marks it read', async () => {
  await openAndListen();
  await announce(company, 'Fire drill');
  await expectRaised(['Fire drill']);
  await tapNotification(notifications.raised[0]!);
  await see('Published 11 Jan 2027, 08:00');
  await waitFor(async () => expect((await listOf(employee)).unreadCount).toBe(0));
  expect(notifications.showing.size).toBe(0);
});

test('a decision is raised to the requester and to no colleague, and a tap opens the request', async () => {
  const team = await company.addTeam();
  const request = await ask(team.employee, permission());
  await openListening(server, team.employee);
  await ok(decide(team.manager, request));
  await waitFor(() => expect(notifications.raised).toHaveLength(1));
  await tapNotification(notifications.raised[0]!);
  await see('Dentist');
  await see('Approved');
  expect((await feedOf(employee, { after: 0 })).items).toEqual([]);
});

test('a closed app hears at the background check, and a tap starts it on the announcement', async () => {
  await openAndListen();
  screen.unmount();
  await announce(company, 'Office closed');
  await Promise.all([runBackgroundTasks(), runBackgroundTasks()]);
  expect(raisedTitles()).toEqual(['Office closed']);
  await tapNotification(notifications.raised[0]!);
  await launch();
  await see('Published 11 Jan 2027, 08:00');
  await press('Back');
  await expectBadge(0);
  expect(raisedTitles()).toEqual(['Office closed']);
  expect(notifications.lastTap).toBeNull();
});

test('a long absence gives one summary, without what was withdrawn, and it opens the list', async () => {
  await openAndListen();
  await setAppState('background');
  await Promise.all(Array.from({ length: 104 }, (_, i) => announce(company, `Notice ${i}`)));
  await amend(company, (await announce(company, 'Mistake')).id, { archived: true });
  await setAppState('active');
  await expectRaised(['104 updates']);
  await tapNotification(notifications.raised[0]!);
  await see('Unread (104)');
});

test('an announcement whose reply was lost on the way is still raised, once', async () => {
  let toLose = 1;
  network.fate = (call) => (call.params?.wait > 0 && toLose-- > 0 ? 'reply lost' : 'delivered');
  await openAndListen();
  await waitFor(() => expect(toLose).toBe(0));
  await announce(company, 'Fire drill');
  await see('New announcement: Fire drill');
  await announce(company, 'Second');
  await expectRaised(['Fire drill', 'Second']);
});

test('with notifications refused, the toast and the badge still work and the question is not repeated', async () => {
  notifications.allows = false;
  await openAndListen();
  await restartApp();
  await announce(company, 'Fire drill');
  await see('New announcement: Fire drill');
  await expectBadge(1);
  expect(notifications).toMatchObject({ raised: [], timesAsked: 1 });
});

test('the phone registers at sign-in only, and at sign-out unregisters and leaves nothing behind', async () => {
  const calls: any[] = [];
  network.fate = (call) => (call.url?.startsWith('/devices') && calls.push(call), 'delivered');
  await openAndListen();
  await waitFor(async () => expect(await AsyncStorage.getItem('device-registered')).toContain(employee.id));
  await restartApp();
  await announce(company, 'For staff only');
  await expectRaised(['For staff only']);
  await waitFor(() => expect(notifications.scheduled.size).toBeGreaterThan(0));
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
  await see('Sign in');
  const device = JSON.parse(calls[0].data);
  expect(device).toEqual({ token: expect.any(String), platform: Platform.OS });
  expect(calls.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'post /devices',
    `delete /devices/${device.token}`,
  ]);
  expect([notifications.showing.size, notifications.scheduled.size, notifications.registeredTasks.size]).toEqual([
    0, 0, 0,
  ]);
  expect(await AsyncStorage.getItem(`feed-cursor:${employee.id}`)).toBeNull();
});

test('one read offline stays read through a restart and reaches the server later', async () => {
  await announce(company, 'Parking');
  await announce(company, 'Long one', { body: `${'Sample text. '.repeat(200)}The last word.` });
  await openAndListen();
  await savedInCache(employee, 'The last word.');
  await network.setConnected(false);
  await press(/^Unread: Long one,/);
  await see(/The last word\.$/);
  await see(/^Last updated 08:0/);
  await waitFor(async () => expect(await AsyncStorage.getItem(`read-marks:${employee.id}`)).toContain('id'));
  await restartApp();
  await expectBadge(1);
  await screen.findByRole('button', { name: /^Long one,/ });
  expect((await listOf(employee)).unreadCount).toBe(2);
  await network.setConnected(true);
  await waitFor(async () => expect((await listOf(employee)).unreadCount).toBe(1));
  await expectBadge(1);
});

test('marks and a cursor that the released app stored are taken up', async () => {
  const [first, second] = [await announce(company, 'Marked'), await announce(company, 'Opened')];
  const { cursor } = await feedOf(employee);
  await announce(company, 'Missed');
  const upTo = (await ok(employee.api.get(`/announcements/${first.id}`))).position;
  await AsyncStorage.setItem(`read-marks:${employee.id}`, JSON.stringify([{ id: second.id }, { upTo }]));
  await AsyncStorage.setItem(`feed-cursor:${employee.id}`, cursor);
  await openAndListen();
  await expectRaised(['Missed']);
  await expectBadge(1);
  expect((await listOf(employee)).unreadCount).toBe(1);
});
