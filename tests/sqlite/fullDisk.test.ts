import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFileIn, uploadsIn } from '@/backend/src/settings';
import { addCompany, client, jakarta, ok } from '../support/company';
import { ask, attach, claim, storedFiles } from '../support/requests';
import { scratchDir, startServer } from '../support/server';

const time = jakarta('2027-01-11 09:00');
// Only Linux can limit the size of a running process's files, which is how its disk fills up here.
const testOnLinux = spawnSync('prlimit', ['--version']).status === 0 ? test : test.skip;

testOnLinux('with storage and the log file both full, writes and /health get 503, and all recovers', async () => {
  const logFile = join(scratchDir(), 'errors.log');
  const server = await startServer({ time, logFile });
  const { admin } = await addCompany(server);
  const [tap, draft] = [admin.tap('in'), await ask(admin, claim({ expenseDate: '2027-01-11' }))];
  const limitFilesTo = (bytes: number | string) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const clockAndCheck = async () => [
    (await admin.api.post('/attendance-events', tap)).status,
    (await client(server).get('/health')).status,
  ];

  limitFilesTo(0);
  expect(await clockAndCheck()).toEqual([503, 503]);
  expect((await attach(admin, draft)).status).toBe(503);
  await ok(admin.api.get('/me'));
  expect(readFileSync(logFile, 'utf8')).not.toContain('A request failed');

  // Room for a line of the log and a page or two of the database, but not for a tap.
  limitFilesTo(statSync(`${sqliteFileIn(server.env.DATA_DIR!)}-wal`).size + 9000);
  expect(await clockAndCheck()).toEqual([503, 503]);
  expect(readFileSync(logFile, 'utf8')).toContain('A request failed');

  limitFilesTo('unlimited');
  expect(await clockAndCheck()).toEqual([201, 200]);
  const { storagePath } = await ok(attach(admin, draft));
  expect(storedFiles(server)).toEqual([storagePath]);
});

test('/health names an uploads folder that cannot be written', async () => {
  const server = await startServer({ time });
  const uploads = uploadsIn(server.env.DATA_DIR!);
  renameSync(uploads, `${uploads}-away`);
  expect(await client(server).get('/health')).toMatchObject({
    status: 503,
    data: { code: 'unavailable', message: 'The server cannot write to its uploads folder.' },
  });
  renameSync(`${uploads}-away`, uploads);
  expect(await ok(client(server).get('/health'))).toEqual({ status: 'ok' });
});
