import fc from 'fast-check';
import { amend, announce, everyPage, listOf, read, titlesOf } from '../support/announcements';
import { addCompany, jakarta, ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';

withNewCompany('2027-01-11 09:00');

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
      const unread = (await everyPage(employee)).filter((item) => !item.readAt);
      expect((await listOf(employee)).unreadCount).toBe(unread.length);
      expect(await everyPage(employee, { filter: 'unread' })).toEqual(unread);
    }
  });
});
