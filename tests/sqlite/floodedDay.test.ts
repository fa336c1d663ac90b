import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '@/backend/src/settings';
import { jakarta, ok, signIn } from '../support/company';
import { emptyStore, startServer } from '../support/server';

const DATE = '2027-01-11';

/** A database from before a day's taps were capped, in which one day has 1,000 refused taps with the longest notes. */
async function floodedStore() {
  const env = await emptyStore();
  const database = new Database(sqliteFileIn(env.DATA_DIR!));
  database.exec(readFileSync(join(__dirname, '../fixtures/schema-v2.sql'), 'utf8'));
  const where = `where date = '${DATE}' and summary like '%refused_event%'`;
  const day = JSON.parse(database.prepare(`select summary from attendanceDays ${where}`).pluck().get() as string);
  const [tap] = day.refused;
  day.refused = Array.from({ length: 1000 }, () => ({
    ...tap,
    id: randomUUID(),
    clientId: randomUUID(),
    note: '語'.repeat(1000),
  }));
  database.prepare(`update attendanceDays set summary = ? ${where}`).run(JSON.stringify(day));
  database.close();
  return env;
}

test('a stored day of 1,000 refused taps is small on the list, and can be opened and accepted', async () => {
  const server = await startServer({ env: await floodedStore(), time: jakarta('2027-01-14 09:00') });
  const { api } = await signIn(server, '13fb413e@sample.example');
  const list = () => ok(api.get('/team/flags', { params: { scope: 'company', flag: 'refused_event' } }));
  const page = await list();
  expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(8000);
  expect(page.items).toMatchObject([{ date: DATE, abridged: true, workedMinutes: 480 }]);

  const [{ employeeId, reviewKeys, revision }] = page.items;
  const path = `/team/${employeeId}/days/${DATE}`;
  const opened = await ok(api.get(path));
  expect([opened.refused.length, opened.reviewKeys]).toEqual([1000, reviewKeys]);
  expect((await api.post(`${path}/accept`, { reviewKeys: reviewKeys.slice(0, -1) })).status).toBe(409);
  expect((await ok(api.post(`${path}/accept`, { reviewKeys, revision }))).awaitingReview).toEqual([]);
  expect((await list()).total).toBe(0);
});
