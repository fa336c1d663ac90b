import { amend, announce, feedOf, listOf, startWaiting, titlesOf } from '../support/announcements';
import { addCompany, client, jakarta, ok, type Person, type TestCompany } from '../support/company';
import { startServer, type TestServer } from '../support/server';

let servers: [TestServer, TestServer];
let company: TestCompany;
/** The administrator's session, used on the second process. */
let elsewhere: Pick<Person, 'api'>;

const setTime = (time: string) => Promise.all(servers.map((server) => server.setTime(jakarta(time))));

beforeAll(async () => {
  const first = await startServer();
  servers = [first, await startServer({ env: first.env })];
});
beforeEach(async () => {
  await setTime('2027-01-11 09:00');
  company = await addCompany(servers[0]);
  elsewhere = { api: client(servers[1], company.admin.token) };
});

test('what is published, edited or withdrawn on one process reaches a phone on the other', async () => {
  await listOf(elsewhere);
  const { answer } = await startWaiting(elsewhere);
  const { id } = await announce(company, 'First wording');
  expect(titlesOf(await ok(answer))).toEqual(['First wording']);
  expect(titlesOf(await listOf(elsewhere))).toEqual(['First wording']);
  await amend(company, id, { title: 'Second wording' });
  expect(titlesOf(await listOf(elsewhere))).toEqual(['Second wording']);
  await amend(company, id, { archived: true });
  expect(await listOf(elsewhere)).toMatchObject({ items: [], unreadCount: 0 });
});

test('a scheduled announcement notifies once although both processes find it due', async () => {
  await announce(company, 'At ten', { publishedAt: jakarta('2027-01-11 10:00') });
  const people = [company.admin, elsewhere];
  const waits = await Promise.all(people.map((person) => startWaiting(person)));
  await setTime('2027-01-11 10:00');
  const lists = await Promise.all([...people, ...people].map((person) => listOf(person)));
  expect(lists.map((list) => list.unreadCount)).toEqual([1, 1, 1, 1]);
  for (const { answer } of waits) expect(titlesOf(await ok(answer))).toEqual(['At ten']);
  expect(titlesOf(await feedOf(elsewhere, { after: 0 }))).toEqual(['At ten']);
});

test('a phone that follows the cursor misses and repeats nothing while both processes publish', async () => {
  const titles = Array.from({ length: 80 }, (_, i) => `Notice ${i}`);
  let { cursor } = await feedOf(elsewhere);
  let publishing = true;
  const published = Promise.all(
    titles.map((title, i) =>
      ok((i % 2 ? company.admin : elsewhere).api.post('/admin/announcements', { title, body: title })),
    ),
  ).finally(() => (publishing = false));
  const heard: string[] = [];
  for (let last = false; !last;) {
    last = !publishing;
    const page = await feedOf(elsewhere, { after: cursor });
    heard.push(...titlesOf(page));
    cursor = page.cursor;
  }
  await published;
  expect(heard.sort()).toEqual(titles.sort());
});
