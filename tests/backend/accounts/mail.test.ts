import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSlipLink } from '@/domain/people/slipLink';
import { selfSigned } from '../../support/certificate';
import { addCompany, client, ok, PASSWORD } from '../../support/company';
import { mailbox } from '../../support/mailbox';
import { scratchDir, startServer, until } from '../../support/server';
import { hrDesk } from '../../support/staff';

const ORIGIN = 'https://attendance.sample.example';
const certificate = selfSigned('mail');
const guarded: Parameters<typeof mailbox>[0] = {
  ...certificate,
  authOptional: false,
  disabledCommands: [],
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('gone') ? new Error('No such user') : undefined),
};
const mail = mailbox({ ...guarded, secure: true });
const startTls = mailbox(guarded);

async function mailingCompany(env = mail.env('smtps://hr:p%40ss%20word@'), { trusting = true } = {}) {
  const authority = join(scratchDir(), 'authority.pem');
  writeFileSync(authority, trusting ? certificate.cert : '');
  const server = await startServer({ env: { ...env, NODE_EXTRA_CA_CERTS: authority }, time: '2027-01-11T02:00Z' });
  const company = await addCompany(server);
  const hr = hrDesk(company.admin);
  return {
    ...{ server, hr, ...company },
    invite: (body: object = {}, by = company.admin) => by.api.post('/admin/invitations', { origin: ORIGIN, ...body }),
    askForCode: (email: string) => ok(client(server).post('/auth/reset-code', { email })),
    async mailOf(person: { id: string }, state: string) {
      await until(async () => (await hr.record(person)).mail?.state === state);
      return (await hr.record(person)).mail;
    },
  };
}

test.each([
  ['TLS', mail, 'smtps://'],
  ['STARTTLS', startTls, 'smtp://'],
])('an invitation goes out over %s with a password, and its link sets the password', async (_, box, scheme) => {
  const { server, hr, invite, mailOf } = await mailingCompany(box.env(`${scheme}hr:p%40ss%20word@`));
  const invited = await hr.hire({ email: 'new+one@sample.example' });
  const withoutEmail = await hr.hire();
  await hr.hire({ email: 'other@sample.example', department: 'Warehouse' });
  expect((await invite({ employeeId: withoutEmail.id })).status).toBe(409);
  expect((await invite({ origin: `${ORIGIN}/\nClick here` })).status).toBe(422);

  expect(await ok(invite({ department: 'Sales', onlyNew: true }))).toEqual({ queued: 1 });
  expect(await ok(invite({ department: 'Sales', onlyNew: true }))).toEqual({ queued: 0 });
  const { to, body } = await box.next();
  const { origin, signInName: email, ...secrets } = parseSlipLink(/https:\S+/.exec(body)![0])!;
  expect([to, email, origin]).toEqual([invited.email, invited.email, ORIGIN]);
  expect(await mailOf(invited, 'sent')).toMatchObject({ invitation: true, failure: null });
  await ok(client(server).post('/auth/reset', { email, ...secrets, password: PASSWORD }));
});

test('a double click mails one code', async () => {
  const { admin, addPerson, askForCode, mailOf } = await mailingCompany();
  const person = await addPerson();
  await Promise.all([askForCode(person.email), askForCode(person.email)]);
  await mailOf(person, 'sent');
  await askForCode(person.email);
  await mailOf(person, 'sent');
  await askForCode(admin.email);
  expect([(await mail.next()).to, (await mail.next()).to]).toEqual([person.email, admin.email]);
});

test('refused mail shows to HR, and is tried again, also after a restart', async () => {
  const { server, hr, addPerson, askForCode, mailOf } = await mailingCompany();
  const person = await addPerson();
  mail.refusing = true;
  await askForCode(person.email);
  await mail.next();
  mail.refusing = false;
  expect(await mailOf(person, 'retrying')).toMatchObject({ invitation: false, failure: 'refused' });
  expect(await hr.names({ account: 'mail_failed' })).toEqual([person.fullName]);

  await server.restart('SIGKILL');
  await server.setTime(server.now() + 5000);
  const { code } = await mail.next();
  await mailOf(person, 'sent');
  expect(await hr.names({ account: 'mail_failed' })).toEqual([]);
  await ok(client(server).post('/auth/reset', { email: person.email, code, password: PASSWORD }));
});

test('an address that does not exist fails at once, and that person needs a slip again', async () => {
  const { hr, invite, mailOf } = await mailingCompany();
  const person = await hr.hire({ email: 'gone@sample.example' });
  await ok(invite());
  expect((await mailOf(person, 'failed')).failure).toBe('address_refused');
  expect(await hr.names({ account: 'no_code' })).toEqual([person.fullName]);
  expect((await ok(hr.change(person, { email: 'mended@sample.example' }))).mail).toBeNull();
});

test.each([
  ['sign_in_refused', 'smtps://hr:wrong@', true],
  ['unreachable', 'smtps://hr:p%40ss%20word@', false],
])('mail that keeps failing as %s is given up', async (failure, start, trusting) => {
  const { server, hr, admin, askForCode, mailOf } = await mailingCompany(mail.env(start), { trusting });
  await askForCode(admin.email);
  await mailOf(admin, 'retrying');
  await until(async () => {
    await server.setTime(server.now() + 30 * 60_000);
    return (await hr.record(admin)).mail.state === 'failed';
  });
  expect((await hr.record(admin)).mail.failure).toBe(failure);
});

test('an invitation that still waits is dropped when its sender loses HR rights', async () => {
  const { hr, addPerson, invite, mailOf } = await mailingCompany(mail.env('smtps://hr:wrong@'));
  const [sender, person] = [await addPerson({ isAdmin: true }), await hr.hire({ email: 'new@sample.example' })];
  await ok(invite({}, sender));
  await mailOf(person, 'retrying');
  await ok(hr.change(sender, { isAdmin: false }));
  expect((await hr.record(person)).mail).toBeNull();
});
