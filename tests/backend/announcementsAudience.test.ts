import {
  addShop,
  amend,
  announce,
  changesOf,
  confirm,
  feedOf,
  listOf,
  movePerson,
  read,
  readAll,
  readerOf,
  readersOf,
  recordOf,
  startWaiting,
  titlesOf,
  uploadFile,
} from '../support/announcements';
import { addCompany, jakarta, ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';

withNewCompany('2027-01-11 09:00');

test('an audience is whoever is in any of its locations or departments, and HR sees how many beforehand', async () => {
  const shop = await addShop(company);
  const members = [
    await company.addPerson({ locationIds: [company.site.id, shop.id] }),
    await company.addPerson({ department: 'Sales' }),
    await company.addPerson({ department: 'Sales', locationIds: [shop.id] }),
  ];
  await movePerson(company, await company.addPerson({ department: 'Sales' }), { status: 'inactive' });
  const audience = { locationIds: [shop.id], departments: ['Sales'] };
  expect(await ok(company.admin.api.post('/admin/audiences/count', { audience }))).toEqual({ people: 3 });
  expect(await ok(company.admin.api.get('/admin/audiences'))).toMatchObject({
    locations: [{ name: 'Head office' }, { name: 'Sample Shop', people: 2 }],
    departments: expect.arrayContaining([{ name: 'Sales', people: 2 }]),
  });
  const { id } = await announce(company, 'Shop hours', { audience });
  for (const member of members) expect(await listOf(member)).toMatchObject({ items: [{ id }], unreadCount: 1 });
  expect((await readersOf(company, id)).items.map((reader: any) => reader.id).sort()).toEqual(
    members.map((member) => member.id).sort(),
  );
  expect(await recordOf(company, id)).toMatchObject({ audience, audienceCount: 3 });
});

test('nobody outside can list, find, count, open, mark or hear of it, or fetch its files', async () => {
  const file = await ok(uploadFile(company));
  const open = await announce(company, 'For all');
  const [list, { state }, { revision }] = [await listOf(employee), await changesOf(employee), await feedOf(employee)];
  const waiting = await startWaiting(employee, { revision });
  const secret = await announce(company, 'Bonuses', {
    audience: { departments: ['Sales'] },
    attachmentIds: [file.id],
    mustConfirm: true,
    pinned: true,
  });
  await amend(company, secret.id, { body: 'More.', askAgain: true });
  expect(await listOf(employee)).toEqual(list);
  expect((await listOf(employee, { search: 'bonuses' })).items).toEqual([]);
  expect(await changesOf(employee, state)).toEqual({ state });
  const answers = await Promise.all([
    employee.api.get(`/announcements/${secret.id}`),
    employee.api.post(`/announcements/${secret.id}/read`),
    confirm(employee, secret),
    employee.api.get(`/announcements/${secret.id}/attachments/${file.id}`),
    employee.api.get(`/announcements/${open.id}/attachments/${file.id}`),
    employee.api.get(`/attachments/${file.id}`),
  ]);
  expect(answers.map((answer) => answer.status)).toEqual([404, 404, 404, 404, 404, 404]);
  await announce(company, 'Next');
  expect(await ok(waiting.answer)).toMatchObject({
    items: [{ title: 'Next' }],
    announcements: { added: { items: [{ title: 'Next' }] } },
  });
  expect(titlesOf(await feedOf(employee, { after: 0 }))).toEqual(['For all', 'Next']);
});

test('it follows people as they move, also while their phone waits, and so do the counts', async () => {
  const forOperations = await announce(company, 'Operations', { audience: { departments: ['Operations'] } });
  await announce(company, 'Sales', { audience: { departments: ['Sales'] } });
  await read(employee, forOperations.id);
  const { answer } = await startWaiting(employee);
  await movePerson(company, employee, { department: 'Sales' });
  expect(await listOf(employee)).toMatchObject({ items: [{ title: 'Sales' }], unreadCount: 1 });
  expect(await recordOf(company, forOperations.id)).toMatchObject({ audienceCount: 0, readCount: 0, openedCount: 0 });
  await announce(company, 'Operations again', { audience: { departments: ['Operations'] } });
  await announce(company, 'Sales again', { audience: { departments: ['Sales'] } });
  expect(titlesOf(await ok(answer))).toEqual(['Sales again']);
});

test('a narrowed audience takes it off the phones that had it, without naming it', async () => {
  const { id } = await announce(company, 'Sent too widely');
  const { state } = await changesOf(employee);
  await amend(company, id, { audience: { departments: ['Sales'] } });
  const changes = await changesOf(employee, state);
  expect(changes).toMatchObject({ items: [], restart: { all: null }, totals: { unreadCount: 0 } });
  expect(JSON.stringify(changes)).not.toContain(id);
});

test("an empty audience is everyone; a misspelt key or another company's location is refused", async () => {
  expect((await announce(company, 'For all', { audience: { departments: [] } })).audience).toBeNull();
  for (const audience of [{ department: ['Sales'] }, { locationIds: [(await addCompany(server)).site.id] }]) {
    const { status, data } = await company.admin.api.post('/admin/announcements', { title: 'A', body: 'B', audience });
    expect([status, Object.keys(data.fields)]).toEqual([422, ['audience']]);
  }
  expect(titlesOf(await listOf(employee))).toEqual(['For all']);
});

test('a new hire finds earlier ones listed and not unread, unless they are pinned or ask for confirmation', async () => {
  const earlier = { publishedAt: jakarta('2027-01-10 23:59') };
  const old = await announce(company, 'Old', earlier);
  await announce(company, 'Pinned', { ...earlier, pinned: true });
  await announce(company, 'Policy', { ...earlier, mustConfirm: true });
  await announce(company, 'First morning', { publishedAt: jakarta('2027-01-11 00:00') });
  const starter = await company.addPerson({ joinDate: '2027-01-11' });
  const { items, unreadCount } = await listOf(starter);
  expect([items.map((item: any) => !item.readAt), unreadCount]).toEqual([[true, true, true, false], 3]);
  expect(titlesOf(await listOf(starter, { filter: 'unread' }))).toEqual(['First morning', 'Policy', 'Pinned']);
  await readAll(starter);
  expect(await readerOf(company, old.id, starter)).toMatchObject({ state: 'unread', readAt: null });
  await read(starter, old.id);
  expect(await readerOf(company, old.id, starter)).toMatchObject({ state: 'opened' });
});
