import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { slipLink } from '@/domain/people/slipLink';
import { PASSWORD } from '../support/company';
import { hrDesk } from '../support/staff';
import { launch, openApp, press, restartApp, see, type } from './support/app';
import { network } from './support/hardware/network';
import { sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();

async function newSlip(fields?: object) {
  const hr = hrDesk(at.company.admin);
  const person = await hr.hire(fields);
  const link = slipLink(at.server.url, await hr.slip(person));
  // A phone hands over only https links, and this server speaks plain HTTP.
  const path = redirectSystemPath({ path: link.replace('http:', 'https:') }).replace('https', 'http');
  return { link, path, replace: () => hr.slip(person) };
}

async function choosePassword() {
  await type('New password', PASSWORD);
  await press('Set password and sign in');
}

test('a slip’s link gives a new installation its server and account, and a double press sends once', async () => {
  await launch((await newSlip({ employeeNo: 'R&D+ 7%' })).path);
  await see(at.server.url);
  expect(await AsyncStorage.getItem('server-url')).toBeNull();
  let resets = 0;
  network.fate = ({ url }) => ((resets += Number(url === '/auth/reset')), 'delivered');
  await type('New password', PASSWORD);
  const submit = screen.getByRole('button', { name: 'Set password and sign in' });
  await act(async () => [submit, submit].forEach((control) => fireEvent.press(control)));
  await see('Not clocked in');
  expect(resets).toBe(1);
  await restartApp();
  await see('Sample Newcomer');
});

test('the link can be pasted as the server’s address, and a lost reply does not use it up', async () => {
  await launch();
  await type('Server address', (await newSlip()).link);
  await press('Continue');
  network.fate = ({ url }) => (url === '/auth/reset' ? 'reply lost' : 'delivered');
  await choosePassword();
  await see(/can’t be reached/);
  network.fate = () => 'delivered';
  await press('Set password and sign in');
  expect(await see('Not clocked in')).toHaveLength(1);
});

test('a colleague’s link asks before signing out, and a dead one says to ask HR', async () => {
  const { path, replace } = await newSlip();
  await replace();
  await openApp(at.server, at.person, { path });
  await press('Sign out and continue');
  await choosePassword();
  await see(/ask HR for a new slip/);
  await press('Go to sign-in');
  expect(await screen.findByLabelText('Company email')).toBeOnTheScreen();
});
