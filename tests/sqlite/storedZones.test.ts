import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '@/backend/src/settings';
import { jakarta, ok, signIn } from '../support/company';
import { emptyStore, startServer } from '../support/server';

test('a company that was stored with IST, and its days, are in Asia/Kolkata', async () => {
  const env = await emptyStore();
  const released = readFileSync(join(__dirname, '../fixtures/schema-v2.sql'), 'utf8');
  new Database(sqliteFileIn(env.DATA_DIR!)).exec(released.replaceAll('Asia/Jakarta', 'ist')).close();
  const employee = await signIn(
    await startServer({ env, time: jakarta('2027-01-14 09:00') }),
    'employee@sample.example',
  );

  const { company, periods, zones } = await ok(employee.api.get('/me'));
  const { schedule } = await employee.day('2027-01-11');
  expect(new Set([company, schedule, ...periods].map(({ timezone }) => timezone))).toEqual(new Set(['Asia/Kolkata']));
  expect(zones).toEqual({ 'Asia/Kolkata': [[0, 330]] });
});
