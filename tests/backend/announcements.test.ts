import fc from 'fast-check';
import { MAX_LENGTH } from '@/domain/common/limits';
import { amend, announce, listOf, titlesOf } from '../support/announcements';
import { addCompany, jakarta, ok, type Person, type TestCompany } from '../support/company';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let company: TestCompany;
let employee: Person;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  await server.setTime(jakarta('2027-01-11 09:00'));
  company = await addCompany(server);
  employee = await company.addPerson();
});

const read = (person: Person, id: string) => ok(person.api.post(`/announcements/${id}/read`));

async function everyPage(params: object = {}) {
  const items = [];
  for (let cursor: string | undefined, first = true; first || cursor; first = false) {
    const page = await listOf(employee, { ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

describe('the list', () => {
  test('a fresh account has no announcements', async () => {
    expect(await listOf(employee)).toMatchObject({ items: [], nextCursor: null, unreadCount: 0 });
  });

  test('is newest first, and pinning or backdating does not lift an announcement', async () => {
    await announce(company, 'Pinned', { pinned: true });
    await announce(company, 'Latest');
    await announce(company, 'Backdated', { publishedAt: jakarta('2026-12-01 08:00') });
    expect(titlesOf(await listOf(employee))).toEqual(['Latest', 'Pinned', 'Backdated']);
    expect(titlesOf(await listOf(employee, { filter: 'pinned' }))).toEqual(['Pinned']);
  });

  test('pages miss and repeat nothing when an announcement arrives in between', async () => {
    for (let i = 1; i <= 40; i++) await announce(company, `Notice ${i}`);
    const first = await listOf(employee);
    await announce(company, 'In between');
    const second = await listOf(employee, { cursor: first.nextCursor });
    expect([...titlesOf(first), ...titlesOf(second)]).toEqual(Array.from({ length: 40 }, (_, i) => `Notice ${40 - i}`));
    expect(second).toMatchObject({ nextCursor: null, unreadCount: 41 });
  });

  test('search finds every word in titles and bodies, whatever the case and accents, and takes % as itself', async () => {
    await announce(company, 'Café hours', { body: 'Open until SIX.' });
    await announce(company, 'Discount', { body: '10% off' });
    const found = async (search: string) => titlesOf(await listOf(employee, { search }));
    expect(await found('six CAFE')).toEqual(['Café hours']);
    expect(await found('%')).toEqual(['Discount']);
    expect(await found('cafe discount')).toEqual([]);
  });

  test('markup, quotes, line breaks and emoji come back as they were written', async () => {
    const text = { title: `<b>"Hi"</b> \\ '; --`, body: '<script>alert(1)</script>\n\nSecond line 🎉 }' };
    const { id } = await announce(company, text.title, text);
    expect((await listOf(employee)).items).toMatchObject([text]);
    expect(await ok(employee.api.get(`/announcements/${id}`))).toMatchObject(text);
  });

  test('a brief list shortens only long bodies, and says so', async () => {
    const body = `a${'🎉'.repeat(3000)}`;
    await announce(company, 'Short');
    await announce(company, 'Long', { body });
    const [long, short] = (await listOf(employee, { brief: true })).items;
    expect(long).toMatchObject({ truncated: true, body: `a${'🎉'.repeat(499)}` });
    expect(short.truncated).toBeUndefined();
    expect((await listOf(employee)).items[0].body).toBe(body);
  });

  test("another company's announcement is never listed, counted, readable or editable", async () => {
    const { id } = await announce(await addCompany(server), 'Elsewhere');
    expect(await listOf(employee)).toMatchObject({ items: [], unreadCount: 0 });
    expect(await listOf(employee, { search: 'elsewhere' })).toMatchObject({ items: [] });
    expect((await ok(company.admin.api.get('/admin/announcements'))).items).toEqual([]);
    const answers = await Promise.all([
      employee.api.get(`/announcements/${id}`),
      employee.api.post(`/announcements/${id}/read`),
      company.admin.api.patch(`/admin/announcements/${id}`, { archived: true }),
      company.admin.api.get(`/admin/announcements/${id}/readers`),
    ]);
    expect(answers.map((answer) => answer.status)).toEqual([404, 404, 404, 404]);
  });
});

describe('unread state', () => {
  test('of three announcements, one opened twice leaves two unread, and three for a colleague', async () => {
    const { id } = await announce(company, 'One');
    await announce(company, 'Two');
    await announce(company, 'Three');
    await read(employee, id);
    await server.setTime(jakarta('2027-01-11 10:00'));
    await read(employee, id);
    const page = await listOf(employee);
    expect(page.items.map((item: any) => item.readAt)).toEqual([null, null, jakarta('2027-01-11 09:00')]);
    expect(page.unreadCount).toBe(2);
    expect(titlesOf(await listOf(employee, { filter: 'unread' }))).toEqual(['Three', 'Two']);
    expect((await listOf(company.admin)).unreadCount).toBe(3);
  });

  test('marking all read spares what appeared after the phone last looked, even if it is backdated', async () => {
    await announce(company, 'Seen');
    await announce(company, 'Scheduled', { publishedAt: jakarta('2027-01-11 10:00') });
    const { latestPosition } = await listOf(employee);
    await server.setTime(jakarta('2027-01-11 11:00'));
    await announce(company, 'Backdated', { publishedAt: jakarta('2027-01-01 10:00') });
    await ok(employee.api.post('/announcements/read-all', { upTo: latestPosition }));
    expect(titlesOf(await listOf(employee, { filter: 'unread' }))).toEqual(['Scheduled', 'Backdated']);
    await ok(employee.api.post('/announcements/read-all'));
    expect((await listOf(employee)).unreadCount).toBe(0);
  });

  test('the count equals the unread rows after any mix of changes made at once', async () => {
    const ids: string[] = [];
    for (let i = 0; i < 18; i++) ids.push((await announce(company, `Notice ${i}`)).id);
    const steps = {
      publish: async () => ids.push((await announce(company, 'Another')).id),
      schedule: async () =>
        ids.push((await announce(company, 'Soon', { publishedAt: new Date(server.now() + 1500) })).id),
      read: (id: string) => employee.api.post(`/announcements/${id}/read`),
      readSome: (id: string) => ok(employee.api.post('/announcements/read-all', { upTo: ids.indexOf(id) >> 1 })),
      withdraw: (id: string) => amend(company, id, { archived: true }),
      restore: (id: string) => amend(company, id, { archived: false }),
    };
    const round = fc.tuple(
      fc.nat(),
      fc.array(fc.constantFrom(...Object.values(steps)), { minLength: 3, maxLength: 6 }),
    );
    for (const [pick, actions] of fc.sample(round, { seed: 3, numRuns: 30 })) {
      const id = ids[pick % ids.length]!;
      await Promise.all(actions.map((action) => action(id)));
      await server.setTime(server.now() + 1000);
      const unread = (await everyPage()).filter((item) => !item.readAt);
      expect((await listOf(employee)).unreadCount).toBe(unread.length);
      expect(await everyPage({ filter: 'unread' })).toEqual(unread);
    }
  });
});

describe('HR', () => {
  test('an edit shows at once and leaves it read', async () => {
    const { id } = await announce(company, 'Closed on Fryday', { pinned: true });
    await read(employee, id);
    await listOf(employee);
    await amend(company, id, { title: 'Closed on Friday' });
    expect(await listOf(employee)).toMatchObject({
      items: [{ title: 'Closed on Friday', body: 'Sample text.', pinned: true, readAt: expect.any(String) }],
      unreadCount: 0,
    });
    expect(titlesOf(await listOf(employee, { search: 'friday' }))).toEqual(['Closed on Friday']);
  });

  test('a withdrawn announcement leaves the phones and stays on record', async () => {
    const { id } = await announce(company, 'Mistake');
    await amend(company, id, { archived: true });
    expect(await listOf(employee)).toMatchObject({ items: [], unreadCount: 0 });
    expect((await employee.api.get(`/announcements/${id}`)).status).toBe(404);
    expect((await ok(company.admin.api.get('/admin/announcements'))).items).toMatchObject([
      { id, status: 'withdrawn' },
    ]);
  });

  test('a scheduled announcement is out of reach until its time, which can change only before then', async () => {
    const { id, status } = await announce(company, 'Later', { publishedAt: jakarta('2027-01-11 10:00') });
    expect(status).toBe('scheduled');
    await amend(company, id, { publishedAt: jakarta('2027-01-11 12:00') });
    await server.setTime(jakarta('2027-01-11 11:59:59'));
    await ok(employee.api.post('/announcements/read-all'));
    expect(await listOf(employee)).toMatchObject({ items: [], unreadCount: 0 });
    expect((await employee.api.post(`/announcements/${id}/read`)).status).toBe(404);
    await server.setTime(jakarta('2027-01-11 12:00'));
    expect(await listOf(employee)).toMatchObject({ items: [{ id, readAt: null }], unreadCount: 1 });
    const moved = await company.admin.api.patch(`/admin/announcements/${id}`, {
      publishedAt: jakarta('2027-01-12 12:00'),
    });
    expect([moved.status, Object.keys(moved.data.fields)]).toEqual([422, ['publishedAt']]);
  });

  test('sees which active employees have and have not read', async () => {
    const { id } = await announce(company, 'Safety rules');
    const leaver = await company.addPerson();
    await Promise.all([read(employee, id), read(leaver, id)]);
    await ok(company.admin.api.patch(`/admin/employees/${leaver.id}`, { status: 'inactive' }));
    const readers = (params: object) => ok(company.admin.api.get(`/admin/announcements/${id}/readers`, { params }));
    expect(await readers({ read: true })).toMatchObject({
      total: 1,
      items: [{ id: employee.id, readAt: jakarta('2027-01-11 09:00') }],
    });
    expect(await readers({ read: false })).toMatchObject({ total: 1, items: [{ id: company.admin.id, readAt: null }] });
    expect(await readers({ search: 'administrator' })).toMatchObject({ total: 1 });
    expect((await ok(company.admin.api.get('/admin/announcements'))).items).toMatchObject([
      { readCount: 1, audienceCount: 2 },
    ]);
  });

  test('an empty or overlong title or body is refused by name, and the longest allowed is kept whole', async () => {
    const title = '界'.repeat(MAX_LENGTH.announcementTitle);
    const body = '界'.repeat(MAX_LENGTH.announcementBody);
    const faults = [
      { title: '  ' },
      { title: `${title}x` },
      { body: '' },
      { body: `${body}x` },
      { publishedAt: 'tomorrow' },
    ];
    for (const fault of faults) {
      const { status, data } = await company.admin.api.post('/admin/announcements', { title, body, ...fault });
      expect([status, Object.keys(data.fields)]).toEqual([422, Object.keys(fault)]);
    }
    await announce(company, title, { body });
    expect((await listOf(employee)).items).toMatchObject([{ title, body }]);
  });
});
