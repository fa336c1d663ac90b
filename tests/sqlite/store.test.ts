import { openStore } from '@/backend/src/database/open';
import { letArrivalsIn } from '@/backend/src/giveWay';
import { sqliteFileIn } from '@/backend/src/settings';
import { addCompany, jakarta, ok } from '../support/company';
import { scratchDir, startServer } from '../support/server';

test('a read sees a write only once it is committed', async () => {
  const store = await openStore(sqliteFileIn(scratchDir()));
  const links = () => store.read.selectFrom('setupLinks').select('tokenHash').execute();
  const seenMeanwhile = await store.write(async (tx) => {
    await tx.insertInto('setupLinks').values({ tokenHash: 'sample' }).execute();
    return links();
  });
  expect([seenMeanwhile, await links()]).toEqual([[], [{ tokenHash: 'sample' }]]);
  await store.close();
});

test('a write waits for those of another thread, and goes before any that come after it', async () => {
  const store = await openStore(sqliteFileIn(scratchDir()));
  const order: string[] = [];
  let finish = () => {};
  const first = store.writeElsewhere(() => new Promise<void>((resolve) => (finish = resolve)));
  const own = store.write(async () => order.push('own'));
  await letArrivalsIn();
  const later = store.writeElsewhere(async () => order.push('later'));
  order.push('first');
  finish();
  await Promise.all([first, own, later]);
  expect(order).toEqual(['first', 'own', 'later']);
  await store.close();
});

test('a server with its database in memory stores taps', async () => {
  const server = await startServer({ env: { DATABASE_URL: ':memory:' }, time: jakarta('2027-01-11 08:54') });
  const person = await (await addCompany(server)).addPerson();
  const { id } = await ok(person.clock('in'));
  expect((await ok(person.api.get('/attendance/2027-01-11'))).events).toMatchObject([{ id }]);
});
