import { randomUUID } from 'node:crypto';
import { MAX_LENGTH } from '@/domain/common/limits';
import { amend, announce, feedOf, listOf, read, recordOf, titlesOf, uploadFile } from '../support/announcements';
import { addCompany, jakarta, ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';
import { EXECUTABLE, PDF, PNG, storedFiles } from '../support/requests';

withNewCompany('2027-01-11 09:00');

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
  expect((await ok(company.admin.api.get('/admin/announcements'))).items).toMatchObject([{ id, status: 'withdrawn' }]);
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

test('publishing again with the same clientId, even at once, makes one announcement', async () => {
  const fields = { title: 'Once', body: 'Sample text.', clientId: randomUUID() };
  const answers = await Promise.all([1, 2, 3].map(() => company.admin.api.post('/admin/announcements', fields)));
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 200, 201]);
  expect(new Set(answers.map((answer) => answer.data.id)).size).toBe(1);
  expect(titlesOf(await feedOf(employee, { after: 0 }))).toEqual(['Once']);
  expect((await announce(await addCompany(server), 'Theirs', { clientId: fields.clientId })).title).toBe('Theirs');
});

test('an edit made as a scheduled one goes out is saved, and the answer says that it is out', async () => {
  const publishedAt = jakarta('2027-01-11 10:00');
  const { id } = await announce(company, 'Later', { publishedAt });
  await server.setTime(jakarta('2027-01-11 10:05'));
  expect(await amend(company, id, { title: 'Reworded', publishedAt: null })).toMatchObject({
    title: 'Reworded',
    status: 'published',
    publishedAt,
  });
});

test('one that is scheduled, withdrawn and restored after its time is the newest', async () => {
  const { id } = await announce(company, 'Held back', { publishedAt: jakarta('2027-01-11 10:00') });
  await amend(company, id, { archived: true });
  await server.setTime(jakarta('2027-01-12 09:00'));
  await announce(company, 'Meanwhile');
  await server.setTime(jakarta('2027-01-13 09:00'));
  expect((await amend(company, id, { archived: false })).publishedAt).toBe(jakarta('2027-01-13 09:00'));
  expect(titlesOf(await listOf(employee))).toEqual(['Held back', 'Meanwhile']);
});

test('only a change of wording after it has gone out is an edit, and the wording before is kept', async () => {
  const { id } = await announce(company, 'Draft', { publishedAt: jakarta('2027-01-11 10:00') });
  await amend(company, id, { title: 'First', publishedAt: null });
  expect(await amend(company, id, { title: 'First', pinned: true })).toMatchObject({ version: 1, editedAt: null });
  await server.setTime(jakarta('2027-01-11 11:00'));
  await amend(company, id, { body: 'New text.' });
  expect((await listOf(employee)).items).toMatchObject([{ version: 2, editedAt: jakarta('2027-01-11 11:00') }]);
  expect((await recordOf(company, id)).earlierVersions).toEqual([
    { version: 1, title: 'First', body: 'Sample text.', attachments: [], shownAt: jakarta('2027-01-11 09:00') },
  ]);
});

describe('files', () => {
  const fetchFile = (id: string, fileId: string) =>
    employee.api.get(`/announcements/${id}/attachments/${fileId}`, { responseType: 'arraybuffer' });

  test('go out with the announcement, and one that is taken off stays on record for HR alone', async () => {
    const [policy, plan] = [await ok(uploadFile(company)), await ok(uploadFile(company, PNG, 'floor plan.jpg'))];
    const { id } = await announce(company, 'Fire safety', { attachmentIds: [policy.id, plan.id] });
    expect((await listOf(employee)).items[0].attachments).toEqual([
      { id: policy.id, name: 'policy.pdf', mime: 'application/pdf', sizeBytes: PDF.length },
      { id: plan.id, name: 'floor plan.png', mime: 'image/png', sizeBytes: PNG.length },
    ]);
    expect(await ok(fetchFile(id, policy.id))).toEqual(PDF);
    expect(await amend(company, id, { attachmentIds: [plan.id] })).toMatchObject({ version: 2, attachments: [plan] });
    expect((await fetchFile(id, policy.id)).status).toBe(404);
    expect((await company.admin.api.get(`/admin/announcement-files/${policy.id}`)).status).toBe(200);
  });

  test("are refused as receipts are, as are a sixth and another company's", async () => {
    expect((await uploadFile(company, EXECUTABLE)).data.fields).toEqual({
      file: 'The file is not a JPEG, PNG or PDF.',
    });
    expect((await uploadFile(company, Buffer.concat([PDF, Buffer.alloc(10 * 1024 * 1024)]))).status).toBe(413);
    const own = await Promise.all([1, 2, 3, 4, 5, 6].map(async () => (await ok(uploadFile(company))).id));
    const foreign = await ok(uploadFile(await addCompany(server)));
    for (const attachmentIds of [own, [foreign.id]]) {
      const { status, data } = await company.admin.api.post('/admin/announcements', {
        title: 'A',
        body: 'B',
        attachmentIds,
      });
      expect([status, Object.keys(data.fields)]).toEqual([422, ['attachmentIds']]);
    }
    expect((await company.admin.api.get(`/admin/announcement-files/${foreign.id}`)).status).toBe(404);
    expect((await announce(company, 'Five', { attachmentIds: own.slice(1) })).attachments).toHaveLength(5);
  });

  test('of an abandoned form are removed after a week, and no others', async () => {
    const used = await ok(uploadFile(company));
    const { id } = await announce(company, 'Policy', { attachmentIds: [used.id] });
    const before = storedFiles(server);
    await ok(uploadFile(company));
    const abandoned = storedFiles(server).filter((name) => !before.includes(name));
    expect(abandoned).toHaveLength(1);
    await server.setTime(jakarta('2027-01-19 09:00'));
    await ok(uploadFile(company));
    expect(storedFiles(server)).not.toContain(abandoned[0]);
    expect(await ok(fetchFile(id, used.id))).toEqual(PDF);
  });
});
