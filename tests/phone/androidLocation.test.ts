import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp, press, restartApp, see } from './support/app';
import { gps } from './support/hardware/gps';
import { mapFits } from './support/hardware/screen';
import { clock, recorded, sampleWorkplace } from './support/workplace';

jest.mock('@/constants/settings', () => ({ ...jest.requireActual('@/constants/settings'), HAS_GOOGLE_MAPS_KEY: true }));

const at = sampleWorkplace();
const BANNER = 'Location permission is off';

test('after "Only this time" has expired, Clock In is enabled and asks again', async () => {
  gps.permission = 'askable';
  await openApp(at.server, at.person);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in', withinRadius: true }]);
});

test('a refusal that reads the same disables Clock In, through a restart, until location is allowed', async () => {
  Object.assign(gps, { permission: 'undetermined', answer: 'askable' });
  await openApp(at.server, at.person);
  await press('Clock In');
  await see(BANNER);
  await restartApp();
  await see(BANNER);
  expect(screen.getByRole('button', { name: 'Clock In' })).toBeDisabled();

  gps.answer = 'granted';
  await press('Allow location');
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
  gps.permission = 'askable';
  await restartApp();
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
});

test('an Android without Google Play services is told so, and pointed to the home-screen app', async () => {
  gps.playServices = false;
  await openApp(at.server, at.person);
  await press('Clock In');
  await screen.findByRole('button', { name: 'Submit', disabled: false });
  if (Platform.OS === 'android') await see(new RegExp(`Open ${at.server.url} in the phone’s browser`));
  else expect(screen.queryByText(/Google Play/)).toBeNull();
});

test('the street map is fitted only once it is ready and has room inside its padding', async () => {
  await openApp(at.server, at.person);
  await press('Clock In');
  await screen.findByRole('button', { name: 'Submit', disabled: false });
  const map = await screen.findByTestId('street-map');
  const layOut = (height: number) => fireEvent(map, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent(map, 'mapReady');
  layOut(80);
  expect(mapFits).toEqual([]);
  layOut(700);
  expect(mapFits).toHaveLength(1);
});
