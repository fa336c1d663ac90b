import type { AxiosResponse } from 'axios';
import { createConnection } from 'mysql2/promise';
import { addCompany, client, jakarta, ok, PASSWORD, type Person, type TestCompany } from '../support/company';
import { addLeaveType, ask, attach, balanceOf, claim, decide, leave, PDF } from '../support/requests';
import { emptyStore, startServer, type TestServer } from '../support/server';

const MONDAY = '2027-01-11';

let servers: TestServer[];
let company: TestCompany;

/** The same session on each process. */
const onBoth = (person: Person) => servers.map((server) => ({ ...person, api: client(server, person.token) }));
const statusesOf = async (calls: Promise<AxiosResponse>[]) =>
  (await Promise.all(calls)).map((answer) => answer.status).sort();

beforeAll(async () => {
  const env = await emptyStore();
  servers = await Promise.all([1, 2].map(() => startServer({ env, time: jakarta(`${MONDAY} 09:05`) })));
});
beforeEach(async () => {
  company = await addCompany(servers[0]!);
});

test('two processes started at once on an empty database migrate it once', async () => {
  const connection = await createConnection(servers[0]!.env.DATABASE_URL!);
  const [rows] = await connection.query<any[]>('select name from kysely_migration').finally(() => connection.end());
  expect(rows.filter((row) => row.name === '001-accounts')).toHaveLength(1);
  expect(await statusesOf(onBoth(company.admin).map(({ api }) => api.get('/me')))).toEqual([200, 200]);
});

test('a migration that was cut off before it was recorded runs again', async () => {
  const server = await startServer();
  await server.stop();
  const connection = await createConnection(server.env.DATABASE_URL!);
  await connection.query("delete from kysely_migration where name > '001-accounts'").finally(() => connection.end());
  await server.start();
  const { admin } = await addCompany(server);
  expect(await admin.clock('in')).toMatchObject({ status: 201 });
});

test('of different Ins sent to both at once, one counts', async () => {
  const { admin } = company;
  const phones = [...onBoth(admin), ...onBoth(admin)];
  const calls = phones.map(({ api }) => api.post('/attendance-events', admin.tap('in')));
  expect(await statusesOf(calls)).toEqual([201, 409, 409, 409]);
  expect((await admin.day(MONDAY)).events).toHaveLength(1);
});

test('one tap sent to both at once is stored once', async () => {
  const { admin } = company;
  const tap = admin.tap('in');
  const calls = [...onBoth(admin), ...onBoth(admin)].map(({ api }) => api.post('/attendance-events', tap));
  expect(await statusesOf(calls)).toEqual([200, 200, 200, 201]);
  expect((await admin.day(MONDAY)).events).toMatchObject([{ clientId: tap.clientId }]);
});

test('two leaves approved at once, one on each, never overdraw the balance', async () => {
  const { manager, employee } = await company.addTeam();
  const type = await addLeaveType(company, { annualDays: 3 });
  const requests = [
    await ask(employee, leave(type, '2027-02-01', '2027-02-02')),
    await ask(employee, leave(type, '2027-02-03', '2027-02-04')),
  ];
  expect(await statusesOf(onBoth(manager).map((approver, i) => decide(approver, requests[i])))).toEqual([200, 409]);
  for (const person of onBoth(employee)) expect(await balanceOf(person, type)).toMatchObject({ used: 2 });
});

test('wrong passwords count towards one limit, whichever process gets them', async () => {
  const signIn = (server: TestServer, password: string) =>
    client(server).post('/auth/login', { email: company.admin.email, password });
  const tries = Array.from({ length: 12 }, (_, i) => signIn(servers[i % 2]!, 'not the password'));
  expect(await statusesOf(tries)).toEqual([...Array(10).fill(401), 429, 429]);
  expect(await statusesOf(servers.map((server) => signIn(server, PASSWORD)))).toEqual([429, 429]);
});

test('a setting changed on one judges the next tap on the other', async () => {
  const { api, tap } = onBoth(await company.addPerson())[1]!;
  expect((await ok(api.get('/me'))).company.graceMinutes).toBe(10);
  await ok(company.admin.api.patch('/admin/company', { graceMinutes: 0 }));
  expect((await ok(api.post('/attendance-events', tap('in')))).flags).toEqual(['late']);
});

test('a receipt uploaded on one opens on the other', async () => {
  const { admin } = company;
  const { id } = await ok(attach(admin, await ask(admin, claim({ expenseDate: MONDAY }))));
  expect(await ok(onBoth(admin)[1]!.api.get(`/attachments/${id}`, { responseType: 'arraybuffer' }))).toEqual(PDF);
});
