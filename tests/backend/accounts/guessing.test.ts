import { randomUUID } from 'node:crypto';
import { addCompany, client, ok, PASSWORD, type Person, type TestCompany } from '../../support/company';
import { mailbox } from '../../support/mailbox';
import { startServer, type TestServer } from '../../support/server';
import { hrDesk } from '../../support/staff';

const OFFICE = '192.0.2.1';
const mail = mailbox();
let server: TestServer;
let company: TestCompany;
let person: Person;

beforeAll(async () => {
  server = await startServer({ env: { ...mail.env(), TRUST_PROXY: '1' }, time: '2027-01-11T02:00Z' });
  company = await addCompany(server);
});
beforeEach(async () => {
  person = await company.addPerson();
});

/** A phone, at the address that a proxy in front would report, that tries the person's account. */
function phoneAt(address: string, device: object = { deviceKey: randomUUID() }) {
  const post = async (path: string, body: object) =>
    (
      await client(server).post(
        path,
        { email: person.email, ...device, ...body },
        { headers: { 'X-Forwarded-For': address } },
      )
    ).status;
  return {
    signIn: (password = PASSWORD) => post('/auth/login', { password }),
    enter: (code: string, linkKey?: string) => post('/auth/reset', { code, linkKey, password: PASSWORD }),
    askForCode: () => post('/auth/reset-code', {}),
  };
}

/** How many attempts are looked at before the first is refused as one too many. */
async function attemptsAllowed(attempt: (n: number) => Promise<number>) {
  let allowed = 0;
  while (allowed < 200 && (await attempt(allowed)) !== 429) allowed++;
  return allowed;
}

test('ten wrong passwords stop that phone, and not the owner at the same address or elsewhere', async () => {
  const [stranger, script] = [phoneAt(OFFICE), phoneAt(OFFICE, {})];
  expect(await attemptsAllowed(() => stranger.signIn('wrong'))).toBe(10);
  expect(await attemptsAllowed(() => script.signIn('wrong'))).toBe(10);
  expect([await stranger.signIn(), await script.signIn()]).toEqual([429, 429]);
  expect([await phoneAt(OFFICE).signIn(), await phoneAt('192.0.2.2', {}).signIn()]).toEqual([200, 200]);
  expect(await stranger.signIn('wrong')).toBe(429);
});

test('posing as many phones at many addresses stays limited, and the owner’s own phone or a slip gets past it', async () => {
  const own = phoneAt('192.0.2.9');
  expect(await own.signIn()).toBe(200);
  expect(await attemptsAllowed(() => phoneAt(OFFICE).signIn('wrong'))).toBe(40);
  expect(await attemptsAllowed((n) => phoneAt(`198.51.100.${n}`).signIn('wrong'))).toBe(60);

  const newPhone = phoneAt(OFFICE);
  expect([await own.signIn(), await newPhone.signIn()]).toEqual([200, 429]);
  const { code } = await hrDesk(company.admin).slip(person);
  expect([await newPhone.enter(code), await newPhone.signIn()]).toEqual([204, 200]);
});

test('five wrong codes leave a slip good', async () => {
  const { code } = await hrDesk(company.admin).slip(person);
  const phone = phoneAt(OFFICE, {});
  for (let i = 0; i < 5; i++) expect(await phone.enter('wrong')).toBe(422);
  expect(await phone.enter(code)).toBe(204);
});

test('guessing codes is limited, and a slip’s link works all the same', async () => {
  const { code, linkKey } = await hrDesk(company.admin).slip(person);
  expect(await attemptsAllowed(() => phoneAt(OFFICE).enter('wrong', 'made-up-key'))).toBe(30);
  expect(await attemptsAllowed((n) => phoneAt(`198.51.100.${n}`).enter('wrong'))).toBe(40);
  const owner = phoneAt(OFFICE);
  expect([await owner.enter(code), await owner.enter(code, 'made-up-key'), await owner.enter(code, linkKey)]).toEqual([
    429, 429, 204,
  ]);
});

test('a stranger neither kills a mailed code by guessing nor replaces it by asking', async () => {
  const [owner, stranger] = [phoneAt(OFFICE), phoneAt(OFFICE)];
  await owner.askForCode();
  const { code } = await mail.next();
  expect(await attemptsAllowed(() => stranger.enter('wrong'))).toBe(10);
  expect(await attemptsAllowed(stranger.askForCode)).toBe(5);
  await mail.next();
  expect(await owner.enter(code)).toBe(204);
});

test('in a flood of sign-ins the excess is refused, while an honest one from the same address passes', async () => {
  const login = (email: string, password: string) => client(server).post('/auth/login', { email, password });
  const flood = Array.from({ length: 300 }, (_, n) => login(`made-up-${n % 30}@sample.example`, 'wrong'));
  const refusal = await Promise.any(flood.map(async (call) => ((await call).status === 429 ? call : Promise.reject())));
  expect(refusal).toMatchObject({ data: { code: 'too_often' }, headers: { 'retry-after': '3' } });
  await ok(login(person.email, PASSWORD));
  expect(new Set((await Promise.all(flood)).map(({ status }) => status))).toEqual(new Set([401, 429]));
});
