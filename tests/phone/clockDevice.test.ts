import { Platform } from 'react-native';
import { jakarta, ok } from '../support/company';
import { openApp, restartApp, see } from './support/app';
import { setPhoneTime } from './support/hardware/clock';
import { network } from './support/hardware/network';
import { setAppState } from './support/hardware/screen';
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
  await openAndGoOffline(at);
  setPhoneTime(jakarta(`${MONDAY} 06:00`));
  await clock('Clock In');
  await see('1 clock event pending');
  setPhoneTime(jakarta(`${MONDAY} 09:05`));
  await network.setConnected(true);
  await recorded(at.person, [{ flags: ['delayed'] }]);
  expect(await at.person.day(MONDAY)).toMatchObject({ awaitingReview: ['delayed'] });
});

describe('a tap whose phone is set back to the time of the tap before it is sent', () => {
  const timer = performance.now;
  afterEach(() => {
    performance.now = timer;
  });
  const waits = {
    'with the app open': async () => void (performance.now = () => timer.call(performance) + 4 * 3_600_000),
    'with the phone asleep': () => setAppState('background').then(() => setAppState('active')),
    'across a restart': () => restartApp(),
  };

  test.each(Object.entries(waits))('is flagged when it waited %s', async (_, wait) => {
    await ok(at.person.clock('in'));
    await at.server.setTime(jakarta(`${MONDAY} 13:00`));
    await openAndGoOffline(at);
    await clock('Clock Out');
    await see('1 clock event pending');
    await wait();
    await at.server.setTime(jakarta(`${MONDAY} 17:00`));
    setPhoneTime(jakarta(`${MONDAY} 13:01`));
    await network.setConnected(true);
    await recorded(at.person, [{ flags: [] }, { flags: ['clock_changed', 'delayed'] }]);
  });
});

test('two people who clock from one phone send its one id, and both are flagged', async () => {
  const colleague = await at.company.addPerson({ fullName: 'Sample Colleague' });
  const sent: any[] = [];
  await openApp(at.server, at.person);
  network.fate = (call) => {
    if (call.url === '/attendance-events') sent.push(JSON.parse(call.data));
    return 'delivered';
  };
  await clock('Clock In');
  await recorded(at.person, [{ flags: [] }]);
  await nothingPending();
  await signOut();
  await signInAs(colleague);
  await clock('Clock In');
  await recorded(colleague, [{ flags: ['shared_device'], sharedWith: [{ id: at.person.id }] }]);
  const device = {
    deviceId: sent[0].deviceId,
    device: Platform.OS === 'ios' ? 'iOS app' : 'Android app',
    waited: false,
  };
  expect(sent).toMatchObject([device, device]);
  const day = await ok(at.company.admin.api.get(`/team/${at.person.id}/days/${MONDAY}`));
  expect(day.flags).toEqual(['shared_device']);
});
