import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { API_HEADER } from '@/domain/contract/api';
import { setServerUrl } from '@/services/api';
import { ClockQueue } from '@/services/clockQueue';
import { ClockSender, sendWaitingTaps } from '@/services/clockSender';
import { jakarta } from '../support/company';
import { moveClocks, openApp, see } from './support/app';
import { network, type Fate } from './support/hardware/network';
import { MONDAY, sampleWorkplace, signOut, tapNow } from './support/workplace';

const at = sampleWorkplace();
beforeEach(() => setServerUrl(at.server.url));

test('under any mix of faults, every tap is stored exactly once or shown as failed', async () => {
  const tap = fc.record({
    step: fc.constant('tap' as const),
    outOfOrder: fc.nat(7).map((n) => n === 0),
    needsNote: fc.nat(7).map((n) => n === 0),
    doubled: fc.boolean(),
  });
  const other = fc.record({
    step: fc.constantFrom('send', 'settle', 'restart', 'expire', 'retry', 'resend', 'background'),
  });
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

      const rounds: Promise<unknown>[] = [];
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
        if (action.step === 'resend') await app.queue.resendAll();
        if (action.step === 'background')
          rounds.push(sendWaitingTaps({ token: person.token, me: { employee: person } as any }));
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

const ours = (status: number, data: unknown = { code: 'invalid', message: 'Refused' }) => ({
  status,
  headers: { [API_HEADER]: '1', 'content-type': 'application/json' },
  data,
});

async function sendOnce(queue: ClockQueue) {
  const sender = new ClockSender(queue, at.person.token, () => undefined);
  await sender.send();
  sender.stop();
}

test.each<[string, Fate, string]>([
  ...[500, 503, 401, 408, 429].map((status): any => [`our ${status}`, ours(status), 'pending']),
  ...[400, 413].map((status): any => [`our ${status}`, ours(status), 'failed']),
  ...[200, 302, 400, 403, 413].map((status): any => [`a proxy’s ${status}`, { status, data: '<html>' }, 'pending']),
  ['a gateway’s JSON', { ...ours(403), headers: { 'content-type': 'application/json' } }, 'pending'],
  ['JSON that was cut off', ours(201, '{"id":'), 'pending'],
  ['something that is no event', ours(201, {}), 'pending'],
])('a tap that is answered with %s', async (_, fate, state) => {
  network.fate = () => fate;
  const queue = new ClockQueue(at.person.id);
  await queue.add(tapNow('in'));
  await sendOnce(queue);
  expect(queue.taps.get()).toMatchObject([{ state }]);
});

test('synced taps are kept for 14 days, and not past signing out', async () => {
  const queue = new ClockQueue(at.person.id);
  for (const date of ['2027-01-11', '2027-01-12', '2027-01-26']) {
    await moveClocks(at.server, jakarta(`${date} 09:00`));
    await queue.add(tapNow('in'));
    await sendOnce(queue);
  }
  expect(queue.taps.get()).toMatchObject([{ event: { date: '2027-01-12' } }, { event: { date: '2027-01-26' } }]);
  await openApp(at.server, at.person);
  await signOut();
  await see('Sign in');
  await queue.load();
  expect(queue.taps.get()).toEqual([]);
});

test('a tap that another browser tab overwrote is put back', async () => {
  const [queue, otherTab] = [new ClockQueue(at.person.id), new ClockQueue(at.person.id)];
  const [mine, theirs] = [tapNow('in'), tapNow('out')];
  await queue.add(mine);
  await AsyncStorage.removeItem(queue.key);
  await otherTab.add(theirs);
  await queue.load();
  await otherTab.load();
  expect(otherTab.taps.get()).toMatchObject([theirs, mine]);
});
