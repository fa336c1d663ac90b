import AsyncStorage from '@react-native-async-storage/async-storage';
import { ClockQueue } from '@/services/clockQueue';
import storedQueue from '../fixtures/queue-v1.json';
import secondFormat from '../fixtures/queue-v2.json';
import { jakarta } from '../support/company';
import { moveClocks, openApp, press, see, type } from './support/app';
import { clock, MONDAY, recorded, sampleWorkplace, tapNow } from './support/workplace';

const at = sampleWorkplace();

test('a queue stored in format 2 opens whole, and goes to a store other than its own with its own times', async () => {
  await AsyncStorage.setItem(`clock-queue:${at.person.id}`, JSON.stringify(secondFormat));
  const queue = new ClockQueue(at.person.id);
  await queue.load();
  expect(queue.taps.get()).toEqual(secondFormat.taps);
  await openApp(at.server, at.person);
  await recorded(
    at.person,
    secondFormat.taps.map(({ tap: { clientId } }) => ({ clientId })),
    '2027-01-08',
  );
  expect((await at.person.day('2027-01-08')).workedMinutes).toBe(420);
});

test('a tap that format 1 marked as synced on a Wi-Fi page’s answer is sent', async () => {
  await moveClocks(at.server, jakarta(`${MONDAY} 08:54`));
  const taps = [{ ...tapNow('in'), state: 'synced', event: '<html>Sign in to the Wi-Fi</html>' }];
  await AsyncStorage.setItem(`clock-queue:${at.person.id}`, JSON.stringify({ version: 1, taps }));
  await openApp(at.server, at.person);
  await recorded(at.person, [{ clientId: taps[0]!.tap.clientId }]);
});

test('a queue stored in format 1 opens whole and syncs', async () => {
  await AsyncStorage.setItem(`clock-queue:${at.person.id}`, JSON.stringify(storedQueue));
  const queue = new ClockQueue(at.person.id);
  await queue.load();
  expect(queue.taps.get()).toEqual(storedQueue.taps);

  await openApp(at.server, at.person);
  await see('Clock-in of 8 Jan 2027, 13:00 was not recorded');
  await press('Retry');
  await type('Note', 'At a customer');
  await press('Send again');
  const events = storedQueue.taps
    .slice(1)
    .map(({ tap: { clientId, kind, deviceTime, lat } }) => ({ clientId, kind, deviceTime, lat }));
  await recorded(at.person, events, '2027-01-08');
});

test('a queue that cannot be read is put aside and reported, and clocking goes on', async () => {
  const damaged = '{"version":1,"taps":[{"ta';
  await AsyncStorage.setItem(`clock-queue:${at.person.id}`, damaged);
  await openApp(at.server, at.person);
  await see(/could not be read/);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(kept.map(([, value]) => value)).toContain(damaged);
});
