import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import releasedMe from '../fixtures/me-v1.json';
import { ok } from '../support/company';
import { gone, launch, openApp, press, savedInCache, see } from './support/app';
import { network } from './support/hardware/network';
import { clock, recorded, sampleWorkplace, signOut } from './support/workplace';

const at = sampleWorkplace();
const PAGE = '<html><body>Sign in to the Wi-Fi</body></html>';
const stored = (key: string) => AsyncStorage.getItem(key) as Promise<string>;

let errors: jest.SpyInstance;
beforeEach(() => {
  // React reports each failure that a boundary catches.
  errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => errors.mockRestore());

/** Uses the app once, then starts it offline with one stored value changed. */
async function restartWith(key: string, change: (value: string) => string) {
  await openApp(at.server, at.person);
  await savedInCache(at.person, 'announcements');
  await savedInCache(at.person, 'timeOff');
  await network.setConnected(false);
  screen.unmount();
  await new Promise((saved) => setTimeout(saved, 600));
  // The app of the test before may have saved its lists once more.
  const caches = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith('cache:'));
  await AsyncStorage.multiRemove(caches.filter((name) => !name.endsWith(at.person.id)));
  await AsyncStorage.setItem(key, change(await stored(key)));
  await launch();
}

test.each([200, 403])(
  'a Wi-Fi page that answers %i is a load error, is not cached, and leaves a tap pending',
  async (status) => {
    network.fate = () => ({ status, headers: { 'content-type': 'text/html' }, data: PAGE });
    await openApp(at.server, at.person);
    await press('Announcements', 'tab');
    await see('This could not be loaded');
    await press('Home', 'tab');
    await clock('Clock In');
    await see(/is saved on your phone$/);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Wi-Fi');

    network.fate = () => 'delivered';
    await recorded(at.person, [{ kind: 'in' }]);
    await press('Announcements', 'tab');
    await see('No announcements yet');
  },
);

test('a cache that holds such a page is dropped, and today’s state, clocking and signing out survive it', async () => {
  await ok(at.person.clock('in'));
  const key = `cache:${at.person.id}`;
  await restartWith(key, (value) => {
    const cache = JSON.parse(value);
    for (const { queryKey, state } of cache.clientState.queries)
      if (queryKey[0] !== 'attendance') state.data = { ...state.data, items: PAGE };
    return JSON.stringify(cache);
  });
  await see('Clocked in');
  await clock('Clock Out');
  await waitFor(async () => expect(await stored(key)).not.toContain('Wi-Fi'));
  await network.setConnected(true);
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
  await see('No announcements yet');
  await signOut();
  await see('Sign in');
});

test.each([JSON.stringify(PAGE), '{"employee":{"id'])(
  'with %s stored as the profile, it clocks offline and mends itself',
  async (bad) => {
    await restartWith('me', () => bad);
    await press('Clock In');
    await see('Checked when sent');
    await press('Submit');
    await see('1 clock event pending');
    await network.setConnected(true);
    await recorded(at.person, [{ withinRadius: true }]);
    await see('Sample Employee');
    await waitFor(async () => expect(JSON.parse(await stored('me')).employee.id).toBe(at.person.id));
  },
);

test('a screen that cannot be drawn still offers to sign out', async () => {
  await restartWith('me', (me) => JSON.stringify({ ...JSON.parse(me), balances: 7, leaveTypes: 7 }));
  await press('Profile', 'tab');
  await see('This screen could not be shown');
  await signOut();
  await see('Sign in');
});

test('a profile stored by the first release starts and clocks offline', async () => {
  await restartWith('me', () =>
    JSON.stringify({ ...releasedMe, employee: { ...releasedMe.employee, id: at.person.id } }),
  );
  await see('Starts 09:00');
  await see(/^08:5\d$/);
  await press('Clock In');
  await see('At Head office');
  await press('Submit');
  await see('Clocked in');
  await press('Profile', 'tab');
  await see('Operations');
  await network.setConnected(true);
  await recorded(at.person, [{ kind: 'in', withinRadius: true }]);
});

test('with no copy of today and no network, someone who is at work can still clock out', async () => {
  await ok(at.person.clock('in'));
  await restartWith(`cache:${at.person.id}`, () => PAGE);
  await press('Already at work? Clock out');
  await see('At Head office');
  expect(screen.queryByText('This may be refused')).toBeNull();
  await press('Submit');
  await network.setConnected(true);
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
});

test('a former manager’s copy of a report’s month goes at the first refusal, from the screen and the phone', async () => {
  const { manager, employee } = await at.company.addTeam();
  await ok(employee.clock('in', { note: 'By the side door' }));
  const path = `/team/${employee.id}`;
  await openApp(at.server, manager, { path });
  await see('08:54 – now');
  await savedInCache(manager, 'By the side door');
  await ok(at.company.admin.api.patch(`/admin/employees/${employee.id}`, { managerId: null }));
  screen.unmount();
  await launch(path);
  await see('This could not be loaded');
  await gone('08:54 – now');
  await waitFor(async () => expect(await stored(`cache:${manager.id}`)).not.toContain('By the side door'));
});
