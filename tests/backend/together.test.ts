import { openStore } from '@/backend/src/database/open';
import { prepared, preparedInsert } from '@/backend/src/database/prepared';
import type { Db, Store } from '@/backend/src/database/store';
import { together } from '@/backend/src/database/together';
import { readSettings } from '@/backend/src/settings';
import { emptyStore } from '../support/server';

const insert = preparedInsert('setupLinks');
const select = prepared<{ text: string }>()((db, { text }) =>
  db.selectFrom('setupLinks').select('tokenHash').where('tokenHash', '=', text),
);
const adding = (tx: Db, tokenHash: string) => () => insert(tx, [{ tokenHash }]);
const finding = (db: Db, text: string) => () => select(db, { text });

let store: Store;
beforeAll(async () => void (store = await openStore(readSettings(await emptyStore()).database)));
afterAll(() => store.close());

test('queries that go together run in order, and each gets its own text and its own rows', async () => {
  const text = `?\\'; delete from setupLinks; -- ?`;
  const results = await store.write((tx) =>
    together(tx, finding(tx, text), adding(tx, text), finding(tx, 'other'), finding(tx, text)),
  );
  expect(results).toEqual([[], undefined, [], [{ tokenHash: text }]]);
});

test('when one of them fails, nothing of the others is kept, then or by the next transaction', async () => {
  const texts = ['before', 'twice', 'twice', 'after'];
  await expect(store.write((tx) => together(tx, ...texts.map((text) => adding(tx, text))))).rejects.toMatchObject({
    code: expect.stringMatching(/DUP|CONSTRAINT/),
  });
  await store.write((tx) => adding(tx, 'next')());
  const found = await Promise.all([...texts, 'next'].map((text) => finding(store.read, text)()));
  expect(found.flat()).toEqual([{ tokenHash: 'next' }]);
});
