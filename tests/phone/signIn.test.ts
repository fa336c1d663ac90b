import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openQueryCache } from '@/services/queryCache';
import { tokenStore } from '@/services/tokenStore';
import { ok, PASSWORD } from '../support/company';
import { launch, openApp, press, restartApp, savedInCache, see, type } from './support/app';
import { setPhoneTime } from './support/hardware/clock';
import { network } from './support/hardware/network';
import { setAppState } from './support/hardware/screen';
import { clock, recorded, sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();
const deactivate = () => ok(at.company.admin.api.patch(`/admin/employees/${at.person.id}`, { status: 'inactive' }));
const allStored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signIn(password = PASSWORD) {
  await type('Company email', at.person.email);
  await type('Password', password);
  await press('Sign in');
}

test('the server’s address is asked once, and the sign-in lasts across a restart with its token in the keychain', async () => {
  await launch();
  await type('Server address', 'not an address');
  await press('Continue');
  await see(/^Enter an address such as/);
  await network.setConnected(false);
  await type('Server address', ` ${at.server.url}/console/ `);
  await press('Continue');
  await see(/^No attendance server answered/);
  await network.setConnected(true);
  await press('Continue');
  await see('Sign in');

  await restartApp();
  await signIn();
  await see('Not clocked in');
  await restartApp();
  await see('Not clocked in');
  const token = await tokenStore.read();
  expect(token).toEqual(expect.any(String));
  expect(await allStored()).not.toContain(token);
});

test('sign-in says what is wrong, and keeps what was typed', async () => {
  await openApp(at.server, null, { path: '/history' });
  await press('Sign in');
  await see('Enter your company email.');
  await signIn('not the password');
  await see('Email or password incorrect');
  await deactivate();
  await signIn();
  await see('Account inactive, contact HR');
  expect(screen.getByLabelText('Company email')).toHaveDisplayValue(at.person.email);
});

test('a deactivated employee is signed out on the next refresh, and their lists leave the phone', async () => {
  await openApp(at.server, at.person);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  await setAppState('background');
  await setAppState('active');
  await savedInCache(at.person, 'occurredAt');
  await setAppState('background');
  await deactivate();
  await setAppState('active');
  await see('Account inactive, contact HR');
  await waitFor(async () => expect(await allStored()).not.toMatch(/Sample Employee|occurredAt/));
  expect(await tokenStore.read()).toBeNull();
});

test('signing out ends the session on the server', async () => {
  await openApp(at.server, at.person);
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
  await see('Sign in');
  await waitFor(async () => expect((await at.person.api.get('/me')).status).toBe(401));
});

test('a keychain that cannot be read signs nobody out', async () => {
  jest.spyOn(tokenStore, 'read').mockRejectedValueOnce(new Error('The keychain is locked'));
  await openApp(at.server, at.person);
  await press('Try again');
  expect(await see('Not clocked in')).toHaveLength(1);
});

test('with no mail server the app says to ask HR, and HR’s code sets a new password', async () => {
  await openApp(at.server, null);
  await type('Company email', at.person.email);
  await press(/^Forgot password/);
  await press('Get a code');
  await see(/Ask HR for a code/);
  const { code } = await ok(at.company.admin.api.post(`/admin/employees/${at.person.id}/reset-code`));
  await type('Code', code);
  await type('New password', 'short');
  await press('Set password');
  await see('Use at least 8 characters.');
  await type('New password', 'another sample password');
  await press('Set password');
  await see('Not clocked in');
  expect((await at.person.api.get('/me')).status).toBe(401);
});

test('the cache on the phone is bounded, and keeps today before any list', async () => {
  const cache = await openQueryCache(at.person.id);
  await cache.client.fetchQuery({ queryKey: ['today'], queryFn: () => 'x'.repeat(200_000), meta: { essential: true } });
  for (let page = 0; page < 30; page++)
    cache.client.setQueryData(['list', page], 'x'.repeat(100_000), { updatedAt: Date.now() + page });
  await savedInCache(at.person, '["list",29]');
  const saved = await AsyncStorage.getItem(`cache:${at.person.id}`);
  expect(saved!.length).toBeLessThan(610_000);
  expect(saved!.includes('["today"]')).toBe(true);
  await cache.erase();
});

test('the cache is still saved after the phone’s clock is set back', async () => {
  const cache = await openQueryCache(at.person.id);
  cache.client.setQueryData(['list'], 'before');
  await savedInCache(at.person, 'before');
  setPhoneTime(Date.now() - 3_600_000);
  cache.client.setQueryData(['list'], 'afterwards');
  await savedInCache(at.person, 'afterwards');
  await cache.erase();
  expect(await AsyncStorage.getItem(`cache:${at.person.id}`)).toBeNull();
});
