import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sqliteFileIn, uploadsIn } from '@/backend/src/settings';
import { attendance } from '../support/commands';
import { addCompany, client, jakarta, ok, signIn, type Person } from '../support/company';
import { ask, attach, claim, formWith, PDF, PNG, requestsOf, storedFiles, submitClaim } from '../support/requests';
import { emptyStore, scratchDir, startServer } from '../support/server';
import { runSql, storeFromFixture } from '../support/fixtures';

const MONDAY = '2027-01-11';
const time = jakarta(`${MONDAY} 09:00`);

const download = (person: Person, path: string) => ok(person.api.get(path, { responseType: 'arraybuffer' }));

async function workplace() {
  const server = await startServer({ time });
  const company = await addCompany(server);
  const { employee } = await company.addTeam();
  await submitClaim(employee);
  return { server, company, employee };
}

async function backUp(env: Record<string, string>) {
  const dir = scratchDir();
  expect(await attendance(env, 'backup', dir)).toMatchObject({ code: 0, stderr: '' });
  return dir;
}

async function restore(dir: string, outcome: object = { code: 0 }) {
  const env = await emptyStore();
  expect(await attendance(env, 'restore', dir)).toEqual(expect.objectContaining(outcome));
  return env;
}

function recordsIn(dir: string) {
  const database = new Database(sqliteFileIn(dir), { readonly: true });
  const names = database.prepare("select name from sqlite_schema where type = 'table' and name not like 'kysely%'");
  const rowsOf = (name: unknown) => database.prepare(`select * from ${name}`).all();
  const records = names
    .pluck()
    .all()
    .flatMap((name) => rowsOf(name).map((row) => JSON.stringify([name, row])));
  database.close();
  return records.sort();
}

test('a backup taken during clock-ins and uploads restores whole', async () => {
  const { server, employee } = await workplace();
  const acknowledged: string[] = [];
  let draft = await ask(employee, claim());
  async function work() {
    const count = acknowledged.length;
    await server.setTime(Date.parse(time) + count * 60_000);
    acknowledged.push((await ok(employee.clock(count % 2 ? 'out' : 'in'))).id);
    await ok(employee.api.put('/me', formWith('photo', PNG, 'photo.png')));
    await ok(employee.api.delete(`/requests/${draft.id}`));
    draft = await ask(employee, claim());
    await ok(attach(employee, draft));
  }
  await work();

  let finished = false;
  const backup = backUp(server.env).finally(() => (finished = true));
  while (!finished && acknowledged.length < 40) await Promise.all([work(), sleep(100)]);

  const restored = await startServer({ env: await restore(await backup), time });
  const person = await signIn(restored, employee.email);
  const events = (await person.day(MONDAY)).events.map((event: any) => event.id);
  expect(events).toEqual(acknowledged.slice(0, Math.max(events.length, 1)));
  const receipts = (await requestsOf(person)).flatMap((request: any) => request.attachments);
  expect(receipts).not.toEqual([]);
  for (const { id } of receipts) expect(await download(person, `/attachments/${id}`)).toEqual(PDF);
  const photo = storedFiles(restored).find((name) => name.endsWith('.png'));
  expect(await download(person, `/photos/${photo}`)).toEqual(PNG);
  expect(storedFiles(restored)).toHaveLength(receipts.length + 1);
});

test('every record survives a restore, sessions go on, and the store has a new id however it is restored', async () => {
  const { server, company, employee } = await workplace();
  const laterManager = await company.addPerson({ fullName: 'Sample Ma\\nager ’? 😀' });
  await ok(company.admin.api.patch(`/admin/employees/${employee.id}`, { managerId: laterManager.id }));
  await ok(employee.clock('in', { lat: -6.200000000000001, note: "It's a\n\\note?" }));
  const dir = await backUp(server.env);
  const env = await restore(dir);
  expect(recordsIn(await backUp(env))).toEqual(recordsIn(dir));

  const copy = scratchDir();
  cpSync(dir, copy, { recursive: true });
  const restored = [
    await startServer({ env, time }),
    await startServer({ env: { DATA_DIR: copy, DATABASE_URL: '' }, time }),
  ];
  const idOf = async (one: typeof server) => (await ok(client(one, employee.token).get('/me'))).storeId;
  const before = await idOf(server);
  expect(new Set([before, ...(await Promise.all(restored.map(idOf)))]).size).toBe(3);
  await server.restart();
  expect(await idOf(server)).toBe(before);
});

test('a receipt that is gone from the disk is named, and the rest is still saved', async () => {
  const { server, employee } = await workplace();
  await submitClaim(employee);
  const [lost, kept] = storedFiles(server);
  rmSync(join(uploadsIn(server.env.DATA_DIR!), lost!));

  const [dir, named] = [scratchDir(), { code: 1, stderr: expect.stringContaining(lost!) }];
  expect(await attendance(server.env, 'backup', dir)).toMatchObject(named);
  const restored = await startServer({ env: await restore(dir, named), time });
  expect(storedFiles(restored)).toEqual([kept]);
  expect(await requestsOf(await signIn(restored, employee.email))).toHaveLength(2);
});

test('restore refuses a store that is in use, and a folder that is no backup, and changes nothing', async () => {
  const { server, employee } = await workplace();
  const dir = await backUp(server.env);
  await submitClaim(employee);
  const refusal = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) });
  expect(await attendance(server.env, 'restore', dir)).toMatchObject(refusal('not empty: it holds Sample Company'));
  expect(await requestsOf(employee)).toHaveLength(2);

  await restore(scratchDir(), refusal('no whole backup'));
  const damaged = scratchDir();
  writeFileSync(sqliteFileIn(damaged), readFileSync(sqliteFileIn(dir)).subarray(0, 50_000));
  const env = await restore(damaged, refusal('cannot be copied'));
  expect(await attendance(env, 'restore', dir)).toMatchObject({ code: 0 });
});

test.each(['schema-v1.sql', 'schema-v2.sql'])(
  'a store in the format of %s is backed up and restored, and neither changes its source',
  async (fixture) => {
    const old = await storeFromFixture(fixture);
    const versionOf = (env: Record<string, string>) => runSql(env, 'select max(name) as name from kysely_migration');
    const version = await versionOf(old);
    const dir = await backUp(old);
    const before = readFileSync(sqliteFileIn(dir));
    const env = await restore(dir);
    expect(readFileSync(sqliteFileIn(dir)).equals(before)).toBe(true);
    expect(readdirSync(dir).sort()).toEqual(['attendance.sqlite', 'uploads']);
    expect([await versionOf(old), await versionOf({ DATA_DIR: dir })]).toEqual([version, version]);
    expect(await attendance(env, 'check')).toMatchObject({ code: 0 });

    const employee = await signIn(
      await startServer({ env, time: jakarta('2027-01-14 09:00') }),
      'employee@sample.example',
    );
    expect(await employee.day('2027-01-12')).toMatchObject({ workedMinutes: 450, awaitingReview: [] });
    const [receipt] = (await requestsOf(employee)).flatMap((request: any) => request.attachments);
    expect(await download(employee, `/attachments/${receipt.id}`)).toEqual(PDF);
  },
);
