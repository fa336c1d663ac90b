import { openStore } from '@/backend/src/database/open';
import { sqliteFileIn } from '@/backend/src/settings';
import { scratchDir } from '../support/server';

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
