import { attendance } from '../support/commands';
import { addCompany, client, ok, PASSWORD, signIn } from '../support/company';
import { emptyStore, startServer, type TestServer } from '../support/server';

let server: TestServer;

beforeEach(async () => {
  server = await startServer();
});

describe('create-company', () => {
  const email = 'hr@sample.example';
  function createCompany(timezone: string) {
    const options = {
      name: 'Sample Company',
      timezone,
      currency: 'EUR',
      'admin-name': 'Sample HR',
      'admin-email': email,
    };
    return attendance(
      server.env,
      'create-company',
      ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
    );
  }

  test('beside a running server, its administrator can sign in at once', async () => {
    expect(await createCompany('Europe/Berlin')).toMatchObject({ code: 0, stderr: '' });
    const { api } = await signIn(server, email);
    expect(await ok(api.get('/me'))).toMatchObject({
      employee: { isAdmin: true },
      company: { timezone: 'Europe/Berlin', currency: 'EUR' },
    });
  });

  test('an unknown time zone is refused by name, and nothing is created', async () => {
    expect(await createCompany('Europe/Nowhere')).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^--timezone: .*time zone.*\n$/),
    });
    expect((await client(server).post('/auth/login', { email, password: PASSWORD })).status).toBe(401);
  });
});

describe('reset-code', () => {
  test('the code on its last line lets the only administrator set a new password', async () => {
    const { email } = (await addCompany(server)).admin;
    const { code: exitCode, stdout } = await attendance(server.env, 'reset-code', ` ${email.toUpperCase()}`);
    expect(exitCode).toBe(0);
    const [code, password] = [stdout.trimEnd().split('\n').at(-1), 'another password'];
    await ok(client(server).post('/auth/reset', { email, code, password }));
    await signIn(server, email, password);
  });

  test('an unknown account, and a folder with no database, are named', async () => {
    const failure = (env: Record<string, string>) => attendance(env, 'reset-code', 'nobody@sample.example');
    expect(await failure(server.env)).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/not found/),
    });
    expect(await failure(await emptyStore())).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Set DATA_DIR'),
    });
  });
});
