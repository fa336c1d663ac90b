import Database from 'better-sqlite3';
import { sqliteFileIn } from '@/backend/src/settings';
import { addCompany, client, jakarta, PASSWORD } from '../support/company';
import { startServer } from '../support/server';

test('while the database cannot be written, taps get 503 and history opens; afterwards a resent tap is stored once', async () => {
  const server = await startServer({ time: jakarta('2027-01-11 09:00') });
  const { admin } = await addCompany(server);
  const tap = admin.tap('in');
  const send = async () => (await admin.api.post('/attendance-events', tap)).status;
  const signIn = async () =>
    (await client(server).post('/auth/login', { email: admin.email, password: PASSWORD })).status;

  const otherProgram = new Database(sqliteFileIn(server.env.DATA_DIR!)).exec('begin immediate');
  const meanwhile = await Promise.all([send(), signIn(), admin.day('2027-01-11')]).finally(() => otherProgram.close());
  expect(meanwhile).toEqual([503, 503, undefined]);

  expect([await send(), await send(), await signIn()]).toEqual([201, 200, 200]);
  expect((await admin.day('2027-01-11')).events).toMatchObject([{ clientId: tap.clientId }]);
});
