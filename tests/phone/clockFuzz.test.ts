import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { ok } from '../support/company';
import { launch, openApp, press, savedInCache, see, type } from './support/app';
import { network } from './support/hardware/network';
import { setAppState } from './support/hardware/screen';
import { clock, MONDAY, nothingPending, recorded, sampleWorkplace } from './support/workplace';

const at = sampleWorkplace();
// React reports each failure that a boundary catches.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));

type Wound = { path: number[]; value: unknown };
const wounds = fc.array(
  fc.record({
    path: fc.array(fc.nat(1000), { maxLength: 6 }),
    value: fc.oneof(fc.constantFrom(null, undefined, '<html>', {}, [], [null], 1e300), fc.jsonValue({ maxDepth: 2 })),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Follows a path into a value as far as it leads, and puts something else there. */
function wounded(whole: any, { path: [step, ...path], value }: Wound): unknown {
  const keys = typeof whole === 'object' && whole !== null ? Object.keys(whole) : [];
  if (step === undefined || keys.length === 0) return value;
  const key = keys[step % keys.length]!;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: wounded(whole[key], { path, value }),
  });
}

/** A phone that has been used for a day. Gives what it then stores. */
async function usedPhone() {
  await ok(at.company.admin.api.post('/admin/announcements', { title: 'Sample news', body: 'Sample text' }));
  await openApp(at.server, at.person);
  await clock('Clock In');
  await clock('Clock Out');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
  await nothingPending();
  await setAppState('background');
  await setAppState('active');
  await savedInCache(at.person, '"kind":"out"');
  await savedInCache(at.person, 'Sample news');
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as Record<string, string>;
}

let runs = 0;

async function startAndClock(storage: Record<string, string>, before: () => Promise<unknown>) {
  const note = `Run ${(runs += 1)}`;
  screen.unmount();
  await AsyncStorage.multiSet(Object.entries(storage));
  await before();
  await launch();
  await see(/^(Not clocked in|Clocked in.*|Clocked out|Today not loaded)$/);
  await press(/^Clock (In|Out)$/);
  await type('Note', note);
  await press('Submit');
  await waitFor(async () => expect(await AsyncStorage.getItem(`clock-queue:${at.person.id}`)).toContain(note));

  network.fate = () => 'delivered';
  await network.setConnected(false).then(() => network.setConnected(true));
  const { clockOut } = await waitFor(async () => {
    const day = await at.person.day(MONDAY);
    expect([...day.events, ...day.refused].filter((event) => event.note === note)).toHaveLength(1);
    return day;
  });
  await nothingPending();
  if (!clockOut) await ok(at.person.clock('out'));
}

test('whatever the phone has stored, it starts offline and its tap reaches the server once', async () => {
  const storage = await usedPhone();
  const [cacheKey, queueKey] = [`cache:${at.person.id}`, `clock-queue:${at.person.id}`];
  const damage = (key: string, list: Wound[]) => ({
    [key]: JSON.stringify(list.reduce(wounded, JSON.parse(storage[key] ?? '0')) ?? null),
  });
  const damageLists = (list: Wound[]) => {
    const cache = JSON.parse(storage[cacheKey]!);
    for (const { state } of cache.clientState.queries) state.data = list.reduce(wounded, state.data);
    return { [cacheKey]: JSON.stringify(cache) };
  };
  const targets = fc.subarray(['me', queueKey, 'clock-offset', cacheKey]);
  await fc.assert(
    fc.asyncProperty(targets, wounds, (keys, list) => {
      const damaged = Object.assign({}, storage, damageLists(list), ...keys.map((key) => damage(key, list)));
      return startAndClock(damaged, () => network.setConnected(false));
    }),
    { seed: 20270111, numRuns: 15, endOnFailure: true },
  );
});

test('whatever the replies hold, the app clocks and its tap reaches the server once', async () => {
  const storage = await usedPhone();
  await fc.assert(
    fc.asyncProperty(wounds, (list) =>
      startAndClock(storage, async () => {
        network.fate = async ({ method, url, params, data }) => {
          const reply = await at.person.api.request({ method, url, params, data: data && JSON.parse(data) });
          return { status: reply.status, headers: { ...reply.headers } as any, data: list.reduce(wounded, reply.data) };
        };
      }),
    ),
    { seed: 20270111, numRuns: 15, endOnFailure: true },
  );
});
