import { openStore } from '@/backend/src/database/open';
import { readSettings } from '@/backend/src/settings';
import { amend, announce, changesOf, feedOf, listOf, startWaiting, titlesOf } from '../support/announcements';
import { addCompany, jakarta, ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';
import { ask, decide, permission } from '../support/requests';

withNewCompany('2027-01-11 09:00');

test('a first call gives only a cursor, and each later item comes once', async () => {
  await announce(company, 'Before');
  const start = await feedOf(employee);
  expect(start.items).toEqual([]);
  const { id } = await announce(company, 'After', { body: 'Two\nlines' });
  const next = await feedOf(employee, { after: start.cursor });
  expect(next.items).toEqual([
    { id: expect.any(String), type: 'announcement', title: 'After', body: 'Two lines', targetId: id },
  ]);
  expect(await feedOf(employee, { after: next.cursor, wait: 0.2 })).toMatchObject({ items: [], cursor: next.cursor });
});

test("waiting phones hear their own company's announcement only", async () => {
  const other = await addCompany(server);
  const waits = await Promise.all([employee, company.admin, other.admin].map((person) => startWaiting(person)));
  await announce(company, 'Ours');
  await waits[0]!.answer;
  await announce(other, 'Theirs');
  const answers = await Promise.all(waits.map(({ answer }) => ok(answer)));
  expect(answers.map(titlesOf)).toEqual([['Ours'], ['Ours'], ['Theirs']]);
});

test("a decision wakes the requester's phone, while a colleague's goes on waiting", async () => {
  const team = await company.addTeam();
  const request = await ask(team.employee, permission());
  const [requester, colleague] = await Promise.all([startWaiting(team.employee), startWaiting(employee)]);
  await ok(decide(team.manager, request));
  expect((await ok(requester.answer)).items).toMatchObject([{ type: 'request_decided', targetId: request.id }]);
  await announce(company, 'For all');
  expect(titlesOf(await ok(colleague.answer))).toEqual(['For all']);
});

test('a long absence is caught up in several answers', async () => {
  const { cursor } = await feedOf(employee);
  await Promise.all(Array.from({ length: 103 }, (_, i) => announce(company, `Notice ${i}`)));
  const first = await feedOf(employee, { after: cursor });
  const second = await feedOf(employee, { after: first.cursor });
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set([...titlesOf(first), ...titlesOf(second)]).size).toBe(103);
  expect(second.items).toHaveLength(3);
});

test('someone catching up hears the corrected title, and nothing that was withdrawn', async () => {
  const { cursor } = await feedOf(employee);
  await amend(company, (await announce(company, 'Fryday')).id, { title: 'Friday' });
  await amend(company, (await announce(company, 'Mistake')).id, { archived: true });
  expect(titlesOf(await feedOf(employee, { after: cursor }))).toEqual(['Friday']);
});

test('an edit notifies nobody, and wakes a phone that watches the revision', async () => {
  const { id } = await announce(company, 'Draft wording');
  const { revision } = await feedOf(employee);
  const [watching, plain] = await Promise.all([startWaiting(employee, { revision }), startWaiting(employee)]);
  await amend(company, id, { title: 'Final wording' });
  expect(await ok(watching.answer)).toMatchObject({ items: [], cursor: watching.cursor, revision: revision + 1 });
  await announce(company, 'Next');
  expect(titlesOf(await ok(plain.answer))).toEqual(['Next']);
});

test('a crowd larger than a batch all hear, each with the announcement itself and the state that it leads to', async () => {
  const [{ cursor, revision }, { state: since }] = [await feedOf(employee), await changesOf(employee)];
  const crowd = Array.from({ length: 150 }, () => feedOf(employee, { after: cursor, revision, wait: 50 }));
  await startWaiting(company.admin);
  await announce(company, 'Fire drill', { body: 'Sample text. '.repeat(200) });
  const answers = await Promise.all(crowd);
  const expected = {
    state: (await changesOf(employee)).state,
    added: { since, items: (await listOf(employee)).items },
  };
  expect(answers.map((answer) => answer.announcements)).toEqual(answers.map(() => expected));
});

test('a scheduled announcement notifies once, at its time', async () => {
  const { answer, cursor } = await startWaiting(employee);
  await announce(company, 'At ten', { publishedAt: jakarta('2027-01-11 10:00') });
  await amend(company, (await announce(company, 'Called off', { publishedAt: jakarta('2027-01-11 09:30') })).id, {
    archived: true,
  });
  await server.setTime(jakarta('2027-01-11 09:59:59'));
  expect(titlesOf(await feedOf(employee, { after: cursor }))).toEqual([]);
  await server.setTime(jakarta('2027-01-11 10:00'));
  expect(titlesOf(await ok(answer))).toEqual(['At ten']);
  expect(titlesOf(await feedOf(employee, { after: cursor }))).toEqual(['At ten']);
});

test('a server that stops answers those who wait, and notifies once of what fell due while it was down', async () => {
  await announce(company, 'At ten', { publishedAt: jakarta('2027-01-11 10:00') });
  const { answer, cursor } = await startWaiting(employee);
  await server.stop();
  expect(await ok(answer)).toMatchObject({ items: [], cursor });
  await server.setTime(jakarta('2027-01-11 13:00'));
  await server.start();
  const answers = await Promise.all([1, 2, 3].map(() => feedOf(employee, { after: cursor })));
  expect(answers.map(titlesOf)).toEqual([['At ten'], ['At ten'], ['At ten']]);
});

test('someone deactivated while their phone waits hears nothing more', async () => {
  const { answer, cursor } = await startWaiting(employee);
  await ok(company.admin.api.patch(`/admin/employees/${employee.id}`, { status: 'inactive' }));
  await announce(company, 'For staff only');
  expect(await ok(answer)).toEqual({ items: [], retracted: [], cursor, more: false, revision: 0 });
  expect((await employee.api.get(`/notifications?after=${cursor}`)).status).toBe(401);
});

test('a cursor from before a restore is brought back to the end of the feed, and a garbled one is refused', async () => {
  const { cursor } = await feedOf(employee);
  expect(await feedOf(employee, { after: 500, wait: 50 })).toMatchObject({ items: [], cursor });
  const { status, data } = await employee.api.get('/notifications?after=abc&wait=-1');
  expect([status, Object.keys(data.fields)]).toEqual([422, ['after', 'wait']]);
});

/** No route lists them. */
async function storedDevices() {
  const store = await openStore(readSettings(server.env).database);
  const devices = store.read.selectFrom('deviceTokens').select(['employeeId', 'token', 'platform']);
  return devices.execute().finally(() => store.close());
}

test('a phone registers again under whoever signs in, and unregisters', async () => {
  const device = { token: 'sample-token', platform: 'android' };
  for (const person of [employee, employee, company.admin]) await ok(person.api.post('/devices', device));
  await ok(employee.api.delete('/devices/sample-token'));
  expect(await storedDevices()).toEqual([{ ...device, employeeId: company.admin.id }]);
  await ok(company.admin.api.delete('/devices/sample-token'));
  expect(await storedDevices()).toEqual([]);
  const { status, data } = await employee.api.post('/devices', { token: '', platform: 'pager' });
  expect([status, Object.keys(data.fields)]).toEqual([422, ['token', 'platform']]);
});
