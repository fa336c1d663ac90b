import { addCompany, client, ok, PASSWORD, signIn, type TestCompany } from '../support/company';
import { mailbox } from '../support/mailbox';
import { startServer, until, type TestServer } from '../support/server';

const mail = mailbox({ refusing: true });
let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ env: mail.env(), time: '2027-01-11T02:00Z' });
  company = await addCompany(server);
});

test.each(['/health', '/me'])('the answer to %s is never cached, framed or read as a page', async (path) => {
  const { headers } = await client(server).get(path);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
  expect(headers['x-powered-by']).toBeUndefined();
});

test.each(['/', '/console/'])('the page %s runs only its own scripts and is framed by no other site', async (path) => {
  const { headers } = await client(server).get(server.url + path);
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["script-src 'self'", "object-src 'none'", "frame-ancestors 'self'"]),
  );
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'x-content-type-options': 'nosniff' });
});

test('a session that calls without pause is told when to come back, and other sessions carry on', async () => {
  const person = await company.addPerson();
  let answered = 0;
  let refusal;
  while (!refusal && answered < 10_000) {
    const answers = await Promise.all(Array.from({ length: 50 }, () => person.api.get('/attendance/today')));
    answered += answers.filter(({ status }) => status === 200).length;
    refusal = answers.find(({ status }) => status !== 200);
  }
  expect(refusal).toMatchObject({ status: 429, headers: { 'retry-after': expect.stringMatching(/^\d\d?$/) } });
  expect(answered).toBeGreaterThanOrEqual(600);
  expect((await signIn(server, person.email)).id).toBe(person.id);
});

test('the log holds no token, password, code, email or position', async () => {
  const person = await company.addPerson();
  const position = { lat: -6.200123, lng: 106.800456 };
  await ok(person.clock('in', position));
  const asJson = { headers: { 'Content-Type': 'application/json' } };
  const refusals = [
    await person.clock('in', position),
    await person.clock('out', { ...position, accuracyM: 'near' }),
    await client(server).post('/auth/login', { email: person.email, password: `not the ${PASSWORD}` }),
    await client(server).post('/auth/login', Buffer.from(`{"password": ${PASSWORD}`), asJson),
    await person.api.get(`/announcements/%E0${person.token}`),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([409, 422, 401, 400, 400]);

  await ok(client(server).post('/auth/reset-code', { email: person.email }));
  const { code } = await mail.next();
  await until(() => server.output.includes('could not be mailed'));
  for (const secret of [person.token, person.email, PASSWORD, code, position.lat, position.lng]) {
    expect(server.output).not.toContain(String(secret));
  }
});
