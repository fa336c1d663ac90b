import { addCompany, client, ok, PASSWORD, signIn, SITE, type Person, type TestCompany } from '../support/company';
import { mailbox } from '../support/mailbox';
import { startServer, type TestServer } from '../support/server';

const NEW_PASSWORD = 'another sample password';
const WRONG = { status: 401, data: { message: 'Email or password incorrect' } };
const INACTIVE = { message: 'Account inactive, contact HR' };

const mail = mailbox();
let server: TestServer;
let company: TestCompany;
let person: Person;

const login = (email: string, password = PASSWORD) => client(server).post('/auth/login', { email, password });
const askForCode = (email: string) => client(server).post('/auth/reset-code', { email });
const reset = async (code: string, email = person.email) =>
  (await client(server).post('/auth/reset', { email, code, password: NEW_PASSWORD })).status;
const change = ({ id }: Person, fields: object) => company.admin.api.patch(`/admin/employees/${id}`, fields);
const handedCode = async () => (await ok(company.admin.api.post(`/admin/employees/${person.id}/reset-code`))).code;
const passMinutes = (minutes: number) => server.setTime(server.now() + minutes * 60_000);

async function mailedCode() {
  await ok(askForCode(person.email));
  return (await mail.next()).code;
}

beforeAll(async () => {
  server = await startServer({ env: mail.env(), time: '2027-01-11T02:00Z' });
  company = await addCompany(server);
});

beforeEach(async () => {
  person = await company.addPerson();
});

describe('signing in', () => {
  test('a wrong password and an unknown email get the same message', async () => {
    expect(await login(person.email, 'wrong')).toMatchObject(WRONG);
    expect(await login('unknown@sample.example')).toMatchObject(WRONG);
  });

  test('case and outer spaces of an email make no other account, in any company', async () => {
    const typed = `  ${person.email.toUpperCase()} `;
    expect((await signIn(server, typed)).id).toBe(person.id);
    const { admin } = await addCompany(server);
    const { data } = await admin.api.patch(`/admin/employees/${admin.id}`, { email: typed });
    expect(data.fields).toEqual({ email: 'Another account has this email.' });
  });

  test('an inactive employee is signed out at once, and told so only after the right password', async () => {
    await ok(change(person, { status: 'inactive' }));
    expect(await person.api.get('/me')).toMatchObject({ status: 401, data: INACTIVE });
    expect(await login(person.email, 'wrong')).toMatchObject(WRONG);
    expect(await login(person.email)).toMatchObject({ status: 403, data: INACTIVE });
    await ok(change(person, { status: 'active' }));
    expect((await person.api.get('/me')).status).toBe(401);
    expect((await login(person.email)).status).toBe(200);
  });

  test('signing out ends that session alone', async () => {
    const otherPhone = await signIn(server, person.email);
    await ok(person.api.post('/auth/logout'));
    expect((await person.api.get('/me')).status).toBe(401);
    expect((await otherPhone.api.get('/me')).status).toBe(200);
  });

  test('ten wrong passwords pause one account, while a colleague at the same address signs in', async () => {
    const answers = await Promise.all(Array.from({ length: 12 }, () => login(person.email, 'wrong')));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect(await login(person.email.toUpperCase())).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
    expect((await login(company.admin.email)).status).toBe(200);
    await passMinutes(15);
    expect((await login(person.email)).status).toBe(200);
  });
});

describe('codes', () => {
  test('a known and an unknown email get the same answer, and only the known one a mail', async () => {
    for (const email of ['unknown@sample.example', person.email]) {
      const { status, data } = await askForCode(email);
      expect([status, data]).toEqual([200, { delivery: 'email' }]);
    }
    expect((await mail.next()).to).toBe(person.email);
  });

  test('a code works once, for its own account, and ends the old password and sessions', async () => {
    const code = await mailedCode();
    expect(await reset(code, company.admin.email)).toBe(422);
    expect((await Promise.all([reset(code), reset(code)])).sort()).toEqual([204, 422]);
    expect((await person.api.get('/me')).status).toBe(401);
    expect(await login(person.email)).toMatchObject(WRONG);
    expect((await login(person.email, NEW_PASSWORD)).status).toBe(200);
  });

  test("a mailed code lasts 30 minutes, and leaves HR's code alive", async () => {
    const [handed, mailed] = [await handedCode(), await mailedCode()];
    await passMinutes(30);
    expect([await reset(mailed), await reset(handed)]).toEqual([422, 204]);
  });

  test("HR's code lasts a week", async () => {
    const code = await handedCode();
    await passMinutes(7 * 24 * 60);
    expect(await reset(code)).toBe(422);
  });

  test.each([
    [4, 204],
    [5, 422],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const code = await mailedCode();
    await Promise.all(Array.from({ length: tries }, () => reset(code === '00000000' ? '11111111' : '00000000')));
    expect(await reset(code)).toBe(status);
  });
});

describe('a company stays manageable', () => {
  test.each([{ status: 'inactive' }, { isAdmin: false }])('the last administrator cannot get %j', async (fields) => {
    const { admin, addPerson } = await addCompany(server);
    const step = (who: Person) => who.api.patch(`/admin/employees/${who.id}`, fields);
    expect(await step(admin)).toMatchObject({ status: 422, data: { message: expect.stringMatching(/last active/) } });
    const answers = await Promise.all([admin, await addPerson({ isAdmin: true })].map(step));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test("nobody's manager is themselves, someone below them or someone of another company", async () => {
    const report = await company.addPerson({ managerId: person.id });
    const theirReport = await company.addPerson({ managerId: report.id });
    for (const { id } of [person, report, theirReport, (await addCompany(server)).admin]) {
      const { status, data } = await change(person, { managerId: id });
      expect([status, Object.keys(data.fields)]).toEqual([422, ['managerId']]);
    }
  });
});

describe('a new server', () => {
  async function newServer() {
    const fresh = await startServer();
    return {
      fresh,
      api: client(fresh),
      link: { token: fresh.setupUrl!.split('#token=')[1], timezone: 'Asia/Jakarta' },
    };
  }

  test('is set up once through its link, and without a mail server sends people to HR for a code', async () => {
    const { fresh, api, link } = await newServer();
    const setUp = (adminEmail: string, token = link.token) => {
      const names = { name: 'Sample Company', adminName: 'Sample Administrator', adminEmail };
      return api.post('/setup', { ...link, ...names, token, currency: 'USD', password: PASSWORD, location: SITE });
    };
    expect((await setUp('first@sample.example', 'wrong')).status).toBe(403);
    const answers = await Promise.all([setUp('first@sample.example'), setUp('second@sample.example')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 403]);
    expect((await api.post('/setup/sample', link)).status).toBe(403);
    expect(await ok(api.post('/auth/reset-code', { email: 'first@sample.example' }))).toEqual({ delivery: 'hr' });
    await fresh.restart();
    expect(fresh.setupUrl).toBeNull();
  });

  test('offers a sample company whose three accounts sign in with their own rights', async () => {
    const { fresh, api, link } = await newServer();
    const rights = [];
    for (const { email, password } of (await ok(api.post('/setup/sample', link))).accounts) {
      const account = (await signIn(fresh, email, password)).api;
      rights.push([(await account.get('/team/flags')).status, (await account.get('/admin/employees')).status]);
    }
    expect(rights).toEqual([
      [403, 403],
      [200, 403],
      [200, 200],
    ]);
    expect((await api.post('/setup/check', link)).status).toBe(403);
  });
});
