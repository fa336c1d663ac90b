import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { announce, feedOf, startWaiting, titlesOf } from '../support/announcements';
import { addCompany, client, jakarta, ok, PASSWORD, type TestCompany } from '../support/company';
import { emptyStore, startServer, type TestServer } from '../support/server';

const database = new URL(process.env.TEST_MARIADB_URL!);
const links = new Set<Socket>();
/** The next statement that matches reaches the database, and the link breaks in place of its answer. */
let breakAfter: RegExp | null = null;
/** Whether that link then stays open and says nothing. */
let silently = false;

/** Stands between the server and the database, which other tests are using. */
const relay = createServer((near) => {
  const far = connect(Number(database.port || 3306), database.hostname);
  let doomed = false;
  links.add(near);
  near.on('data', (bytes) => {
    if (breakAfter?.test(bytes.toString('latin1'))) [doomed, breakAfter] = [true, null];
    far.write(bytes);
  });
  far.on('data', (bytes) => {
    if (!doomed) near.write(bytes);
    else if (!silently) near.destroy();
  });
  for (const socket of [near, far]) {
    socket.setNoDelay().on('error', () => socket.destroy());
    socket.on('close', () => [near, far].forEach((end) => end.destroy()));
  }
});
let port = 0;

async function openRelay() {
  await once(relay.listen(port, '127.0.0.1'), 'listening');
  ({ port } = relay.address() as AddressInfo);
}

async function cutRelay() {
  for (const link of links) link.destroy();
  await once(relay.close(), 'close');
}

let server: TestServer;
let company: TestCompany;

const send = async (tap: object) => (await company.admin.api.post('/attendance-events', tap)).status;
const storedEvents = async () => (await company.admin.day('2027-01-11')).events;

beforeAll(async () => {
  await openRelay();
  const env = await emptyStore();
  const relayed = Object.assign(new URL(env.DATABASE_URL!), { host: `127.0.0.1:${port}` });
  server = await startServer({ env: { ...env, DATABASE_URL: relayed.href }, time: jakarta('2027-01-11 09:00') });
});
beforeEach(async () => {
  company = await addCompany(server);
});
afterAll(cutRelay);

test('with the database away every call gets 503, nobody is signed out, and all recovers without a restart', async () => {
  const { admin } = company;
  const tap = admin.tap('in');
  const { cursor, answer: waiting } = await startWaiting(admin);

  await cutRelay();
  const answers = await Promise.all([
    admin.api.post('/attendance-events', tap),
    admin.api.get('/me'),
    admin.api.get('/announcements'),
    client(server).post('/auth/login', { email: admin.email, password: PASSWORD }),
    client(server).get('/health'),
  ]).finally(openRelay);
  expect(answers.map((answer) => answer.status)).toEqual([503, 503, 503, 503, 503]);

  await ok(client(server).get('/health'));
  expect([await send(tap), await send(tap)]).toEqual([201, 200]);
  expect(await storedEvents()).toMatchObject([{ clientId: tap.clientId }]);
  await announce(company, 'Back again');
  expect([200, 503]).toContain((await waiting).status);
  expect(titlesOf(await feedOf(admin, { after: cursor }))).toEqual(['Back again']);
});

test.each([
  ['halfway through storing a tap', /insert into `clockEvents`/, 201, false],
  ['before the commit is confirmed', /commit$/, 200, false],
  ['without a word', /insert into `clockEvents`/, 201, true],
])(
  'a link that breaks %s gives 503, and the resent tap is stored once',
  async (_when, statement, statusOfResend, quiet) => {
    const tap = company.admin.tap('in');
    [breakAfter, silently] = [statement, quiet];
    expect([await send(tap), await send(tap)]).toEqual([503, statusOfResend]);
    expect(await storedEvents()).toMatchObject([{ clientId: tap.clientId }]);
  },
);
