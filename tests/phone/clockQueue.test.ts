import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import fc from 'fast-check';
import { setServerUrl } from '@/services/api';
import { ClockQueue } from '@/services/clockQueue';
import { ClockSender } from '@/services/clockSender';
import storedQueue from '../fixtures/queue-v1.json';
import { jakarta, metresAway } from '../support/company';
import { moveClocks, openApp, press, see, type } from './support/app';
import { network, type Fate } from './support/hardware/network';
import { clock, MONDAY, recorded, sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();
beforeEach(() => setServerUrl(at.server.url));

function tapNow(kind: 'in' | 'out', metres = 30) {
  const deviceTime = new Date(Date.now()).toISOString();
  return {
    tap: { clientId: randomUUID(), kind, deviceTime, ...metresAway(metres), accuracyM: 10 },
    tappedAt: deviceTime,
  };
}

test('under any mix of faults, every tap is stored exactly once or shown as failed', async () => {
  const tap = fc.record({
    step: fc.constant('tap' as const),
    outOfOrder: fc.nat(7).map((n) => n === 0),
    needsNote: fc.nat(7).map((n) => n === 0),
    doubled: fc.boolean(),
  });
  const other = fc.record({ step: fc.constantFrom('send', 'settle', 'restart', 'expire', 'retry') });
  const steps = fc.array(fc.oneof(tap, other), { minLength: 4, maxLength: 16, size: 'max' });
  const fates = fc.array(fc.constantFrom<Fate>('delivered', 'request lost', 'reply lost'), { maxLength: 12 });
  const seen = new Set<string>();
  let dayNumber = 0;

  await fc.assert(
    fc.asyncProperty(steps, fates, async (script, fateList) => {
      // Every third date, so that no run can close the shift of the run before it.
      let now = Date.parse(jakarta(`${MONDAY} 08:00`)) + 3 * dayNumber++ * 86_400_000;
      const date = new Date(now).toISOString().slice(0, 10);
      const { person, server } = at;
      await moveClocks(server, new Date(now).toISOString());
      await AsyncStorage.clear();
      const fatesLeft = [...fateList];
      network.fate = () => fatesLeft.shift() ?? 'delivered';

      const rounds: Promise<void>[] = [];
      const start = (token: string) => {
        const queue = new ClockQueue(person.id);
        return { queue, sender: new ClockSender(queue, token, () => undefined) };
      };
      let app = start(person.token);
      const restart = (token: string) => {
        app.sender.stop();
        app = start(token);
      };
      const tapped: string[] = [];
      let kind: 'in' | 'out' = 'out';

      for (const action of script) {
        if (action.step === 'tap') {
          // A request under way lives through these jumps. Together they stay under the minute that the server
          // allows for transit, as the app's timeout keeps a real request.
          await moveClocks(server, new Date((now += 2000)).toISOString());
          if (!action.outOfOrder) kind = kind === 'in' ? 'out' : 'in';
          const entry = tapNow(kind, action.needsNote ? 2000 : 30);
          tapped.push(entry.tap.clientId);
          await Promise.all([app.queue.add(entry), action.doubled && app.queue.add(entry)]);
        }
        if (action.step === 'restart') restart(person.token);
        if (action.step === 'expire') restart('an-expired-token');
        if (action.step === 'retry') await app.queue.retryFailed('Sample note');
        rounds.push(app.sender.send());
        if (action.step === 'settle') await Promise.all(rounds);
      }
      await Promise.all(rounds);
      fatesLeft.length = 0;
      restart(person.token);
      await app.sender.send();
      app.sender.stop();

      const taps = app.queue.taps.get();
      const storedIds = ((await person.day(date))?.events ?? []).map((event: any) => event.clientId);
      const idsIn = (state: string) => taps.filter((entry) => entry.state === state).map((entry) => entry.tap.clientId);
      expect(taps.map((entry) => entry.tap.clientId)).toEqual(tapped);
      expect(idsIn('pending')).toEqual([]);
      expect(storedIds.toSorted()).toEqual(idsIn('synced').toSorted());
      // A fault on the way is never a reason to fail a tap.
      if (script.every((action) => action.step !== 'tap' || !(action.outOfOrder || action.needsNote))) {
        expect(storedIds).toEqual(tapped);
      }
      taps.forEach((entry) => seen.add(entry.state));
    }),
    { seed: 20270111, numRuns: 40 },
  );
  expect([...seen].sort()).toEqual(['failed', 'synced']);
});

test.each([
  [500, 'pending'],
  [503, 'pending'],
  [401, 'pending'],
  [408, 'pending'],
  [429, 'pending'],
  [400, 'failed'],
  [413, 'failed'],
])('an answer of %i on the way leaves the tap %s', async (status, state) => {
  network.fate = (config) => {
    throw new AxiosError('Refused', undefined, config, null, { status, statusText: '', data: '', headers: {}, config });
  };
  const queue = new ClockQueue(at.person.id);
  const sender = new ClockSender(queue, at.person.token, () => undefined);
  await queue.add(tapNow('in'));
  await sender.send();
  sender.stop();
  expect(queue.taps.get()).toMatchObject([{ state }]);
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
