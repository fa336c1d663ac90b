import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { addCompany, jakarta, metresAway, ok, PASSWORD, type Person, type TestCompany } from '../../support/company';
import { startServer, type TestServer } from '../../support/server';
import { gone, openApp, press, see, type } from './app';
import { network } from './hardware/network';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

/** One server and company for a test file, and for each test a fresh employee at 08:54 on Monday. */
export function sampleWorkplace() {
  const at = {} as { server: TestServer; company: TestCompany; person: Person };
  beforeAll(async () => {
    at.server = await startServer({ time: jakarta(`${MONDAY} 08:54`) });
    at.company = await addCompany(at.server);
  });
  beforeEach(async () => {
    await at.server.setTime(jakarta(`${MONDAY} 08:54`));
    at.person = await at.company.addPerson();
  });
  return at;
}

export async function clock(button: 'Clock In' | 'Clock Out') {
  await press(button);
  await press('Submit');
}

/** Waits until the server's events for the day match. */
export const recorded = (person: Person, events: object[], date = MONDAY) =>
  waitFor(async () => expect((await person.day(date))?.events).toMatchObject(events));

type Workplace = ReturnType<typeof sampleWorkplace>;

export async function nothingPending() {
  const queues = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('clock-queue:'));
  await waitFor(async () => expect((await AsyncStorage.multiGet(queues)).join()).not.toContain('"state":"pending"'));
  await gone(/clock events? pending/);
}

export async function openAndGoOffline({ server, person }: Workplace) {
  await openApp(server, person);
  await see(/^(Not clocked in|Clocked in|Clocked out)$/);
  await network.setConnected(false);
}

/** Clocks in and out in turn, straight at the server, at these times in Jakarta. */
export async function work({ server, person }: Workplace, ...times: string[]) {
  for (const [index, time] of times.entries()) {
    await server.setTime(jakarta(time));
    await ok(person.clock(index % 2 ? 'out' : 'in'));
  }
}

export async function signInAs(person: Person) {
  await type(/^Company email/, person.email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

export async function signOut() {
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
}

/** An entry for the queue, as Submit would save it now. */
export function tapNow(kind: 'in' | 'out', metres = 30) {
  const deviceTime = new Date(Date.now()).toISOString();
  return {
    tap: { clientId: randomUUID(), kind, deviceTime, ...metresAway(metres), accuracyM: 10 },
    tappedAt: deviceTime,
  };
}
