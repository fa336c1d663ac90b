import { cpSync, rmSync } from 'node:fs';
import { attendance } from '../support/commands';
import { jakarta, signIn } from '../support/company';
import { emptyStore, scratchDir } from '../support/server';
import { moveClocks, openApp, restartApp, see } from './support/app';
import { network } from './support/hardware/network';
import { clock, MONDAY, nothingPending, recorded, sampleWorkplace, signInAs } from './support/workplace';

const at = sampleWorkplace();
const FRIDAY = '2027-01-15';

/** Each takes a copy now, and gives the function that puts it back. */
async function backUp() {
  const dir = scratchDir();
  expect(await attendance(at.server.env, 'backup', dir)).toMatchObject({ code: 0 });
  return async () => {
    await at.server.stop();
    at.server.env = await emptyStore();
    expect(await attendance(at.server.env, 'restore', dir)).toMatchObject({ code: 0 });
    await at.server.start();
  };
}

async function copyByHand() {
  const [dir, copy] = [at.server.env.DATA_DIR!, scratchDir()];
  await at.server.stop();
  cpSync(dir, copy, { recursive: true });
  await at.server.start();
  return async () => {
    await at.server.stop();
    rmSync(dir, { recursive: true });
    cpSync(copy, dir, { recursive: true });
    await at.server.start();
  };
}

/** Leaves the phone offline. */
async function workMondayMorning() {
  await openApp(at.server, at.person);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  await nothingPending();
  await moveClocks(at.server, jakarta(`${MONDAY} 11:54`));
  await clock('Clock Out');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
  await nothingPending();
  await network.setConnected(false);
  return (await at.person.day(MONDAY)).events.map(({ clientId }: any) => ({ clientId }));
}

test.each([
  ['a backup is restored days later', backUp, `${FRIDAY} 08:00`],
  ['the database is copied back by hand that day', copyByHand, `${MONDAY} 15:00`],
])('when %s, opening the app brings the lost taps back with their hours, and on time', async (_, copy, when) => {
  const putBack = await copy();
  const events = await workMondayMorning();
  await putBack();
  await moveClocks(at.server, jakarta(when));
  expect(await at.person.day(MONDAY)).toBeUndefined();
  await restartApp();
  await network.setConnected(true);
  await recorded(at.person, events);
  await nothingPending();
  expect(await at.person.day(MONDAY)).toMatchObject({ workedMinutes: 180, refused: [], flags: [] });
});

test('a new tap waits for the lost ones, which it would otherwise put out of order', async () => {
  const putBack = await copyByHand();
  const events = await workMondayMorning();
  await putBack();
  await moveClocks(at.server, jakarta(`${MONDAY} 13:00`));
  await clock('Clock In');
  await see('1 clock event pending');
  network.fate = (call) => (call.method === 'get' ? 'request lost' : 'delivered');
  await network.setConnected(true);
  await recorded(at.person, [...events, { kind: 'in', flags: [] }]);
  expect(await at.person.day(MONDAY)).toMatchObject({ workedMinutes: 180, refused: [] });
});

test('someone whose session the backup lacks gets their taps back by signing in again', async () => {
  const putBack = await backUp();
  const earlierSession = at.person;
  at.person = await signIn(at.server, at.person.email);
  const events = await workMondayMorning();
  await putBack();
  await network.setConnected(true);
  await see('Your session has ended. Sign in again.');
  await signInAs(at.person);
  await recorded(earlierSession, events);
});
