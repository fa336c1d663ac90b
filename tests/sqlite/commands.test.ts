import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCompany, client, jakarta, ok, PASSWORD, signIn, type Person } from '../support/company';
import { ask, attach, claim, formWith, PDF, PNG, requestsOf, storedFiles, submitClaim } from '../support/requests';
import { scratchDir, startServer, type TestServer } from '../support/server';

const MONDAY = '2027-01-11';
const time = jakarta(`${MONDAY} 09:00`);

let server: TestServer;

beforeEach(async () => {
  server = await startServer({ time });
});

function attendance(...args: string[]) {
  const env = { ...process.env, ...server.env, ADMIN_PASSWORD: PASSWORD };
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', 'backend/src/cli.ts', ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

describe('backup', () => {
  const restore = (dir: string) => startServer({ env: { ...server.env, DATA_DIR: dir }, time });
  const download = (person: Person, path: string) => ok(person.api.get(path, { responseType: 'arraybuffer' }));

  test('taken during clock-ins and uploads, it restores whole', async () => {
    const { employee } = await (await addCompany(server)).addTeam();
    await submitClaim(employee);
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

    const dir = scratchDir();
    let finished = false;
    const backup = attendance('backup', dir).finally(() => (finished = true));
    while (!finished && acknowledged.length < 40) await Promise.all([work(), sleep(100)]);
    expect(await backup).toMatchObject({ code: 0, stderr: '' });

    const restored = await restore(dir);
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

  test('a receipt that is gone from the disk is named, and the rest is still saved', async () => {
    const { employee } = await (await addCompany(server)).addTeam();
    await submitClaim(employee);
    await submitClaim(employee);
    const [lost, kept] = storedFiles(server);
    rmSync(join(server.env.DATA_DIR!, 'uploads', lost!));

    const dir = scratchDir();
    expect(await attendance('backup', dir)).toMatchObject({ code: 1, stderr: expect.stringContaining(lost!) });
    const restored = await restore(dir);
    expect(storedFiles(restored)).toEqual([kept]);
    expect(await requestsOf(await signIn(restored, employee.email))).toHaveLength(2);
  });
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
    return attendance('create-company', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]));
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
