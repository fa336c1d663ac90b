import { Workbook } from 'exceljs';
import {
  amend,
  announce,
  confirm,
  feedOf,
  listOf,
  read,
  readAll,
  readerOf,
  readersOf,
  recordOf,
  startWaiting,
} from '../support/announcements';
import { jakarta, ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';

withNewCompany('2027-01-11 09:00');

const at = (time: string) => jakarta(`2027-01-11 ${time}`);
const remind = (id: string) => company.admin.api.post(`/admin/announcements/${id}/remind`);

/** The administrator has done nothing, the employee has marked all read, and two others have gone further. */
async function partlyRead(mustConfirm: boolean) {
  const notice = await announce(company, 'Safety rules', { mustConfirm });
  const opener = await company.addPerson({ fullName: 'Sample Opener' });
  const confirmer = await company.addPerson({ fullName: '=Sample Confirmer', employeeNo: '007' });
  await readAll(employee);
  await read(opener, notice.id);
  await server.setTime(at('09:30'));
  await (mustConfirm ? ok(confirm(confirmer, notice)) : read(confirmer, notice.id));
  return { id: notice.id as string, people: [company.admin, employee, opener, confirmer] };
}

test('HR sees apart who has only marked it, opened it and confirmed it', async () => {
  const { id, people } = await partlyRead(true);
  const groups = [];
  for (const state of ['unread', 'marked', 'opened', 'confirmed'])
    groups.push(...(await readersOf(company, id, { state })).items);
  expect(groups.map((reader) => reader.id)).toEqual(people.map((person) => person.id));
  expect(groups).toMatchObject([
    { readAt: null, openedAt: null, confirmedAt: null },
    { readAt: at('09:00'), openedAt: null, confirmedAt: null },
    { readAt: at('09:00'), openedAt: at('09:00'), confirmedAt: null },
    { readAt: at('09:30'), openedAt: at('09:30'), confirmedAt: at('09:30'), confirmedVersion: 1 },
  ]);
  expect(await recordOf(company, id)).toMatchObject({
    audienceCount: 4,
    readCount: 3,
    openedCount: 2,
    confirmedCount: 1,
  });
  await read(employee, id);
  expect(await readerOf(company, id, employee)).toMatchObject({ readAt: at('09:00'), openedAt: at('09:30') });
});

test.each([
  ['confirmed', true, [1, 1, 1, 0]],
  ['opened', false, [1, 1, 0, 0]],
])('a reminder reaches only those who have not %s it', async (_step, mustConfirm, heard) => {
  const { id, people } = await partlyRead(mustConfirm);
  const [owing, done] = [await startWaiting(employee), await startWaiting(people[3]!)];
  expect(await ok(remind(id))).toEqual({ reminded: heard.filter(Boolean).length });
  expect((await ok(owing.answer)).items).toMatchObject([{ targetId: id, reason: 'reminder' }]);
  const feeds = await Promise.all(people.map((person) => feedOf(person, { after: owing.cursor })));
  expect(feeds.map((feed) => feed.items.length)).toEqual(heard);
  await announce(company, 'Next');
  expect((await ok(done.answer)).items).toMatchObject([{ title: 'Next' }]);
  await amend(company, id, { archived: true });
  expect((await remind(id)).status).toBe(409);
});

test('the export has everyone, with times and versions, and names stay text', async () => {
  const { id } = await partlyRead(true);
  const lines = (await readersOf(company, id, { format: 'csv', limit: 1 })).trim().split('\r\n');
  expect(lines).toHaveLength(5);
  expect(lines[0]).toContain('Confirmed (Asia/Jakarta),Version Confirmed');
  expect(lines[1]).toBe(
    "007,'=Sample Confirmer,Operations,Confirmed,2027-01-11 09:30,2027-01-11 09:30,1,2027-01-11 09:30,1,,",
  );
  expect(lines[3]).toContain('Sample Employee,Operations,Only marked read,2027-01-11 09:00,,,,,,');
  const bytes = await ok(
    company.admin.api.get(`/admin/announcements/${id}/readers?format=xlsx`, { responseType: 'arraybuffer' }),
  );
  const row = (await new Workbook().xlsx.load(bytes)).worksheets[0]!.getRow(2);
  expect([1, 2, 8, 9].map((column) => row.getCell(column).text)).toEqual([
    '007',
    '=Sample Confirmer',
    '2027-01-11 09:30',
    '1',
  ]);
});

test('a mark made offline bears its own time, but none before the text went out or after it arrived', async () => {
  const [first, second, third] = [
    await announce(company, 'A', { mustConfirm: true }),
    await announce(company, 'B'),
    await announce(company, 'C'),
  ];
  await server.setTime(at('09:54'));
  await read(employee, first.id, { at: at('09:52') });
  await ok(confirm(employee, first, { at: at('09:53') }));
  await read(employee, second.id, { at: at('07:00') });
  await readAll(employee, { at: at('23:00') });
  expect(await Promise.all([first, second, third].map(({ id }) => readerOf(company, id, employee)))).toMatchObject([
    { readAt: at('09:52'), openedAt: at('09:52'), confirmedAt: at('09:53') },
    { openedAt: at('09:00') },
    { readAt: at('09:54') },
  ]);
});

test('a confirmation records the version that was on screen, once, and outlasts a plain edit', async () => {
  const first = await announce(company, 'Policy', { mustConfirm: true });
  const second = await amend(company, first.id, { body: 'A comma more.' });
  await Promise.all([1, 2, 3].map(() => ok(confirm(employee, first))));
  await server.setTime(at('10:00'));
  await ok(confirm(employee, second));
  expect(await readerOf(company, first.id, employee)).toMatchObject({ confirmedAt: at('09:00'), confirmedVersion: 1 });
  expect((await confirm(employee, { id: first.id, version: 3 })).data.fields).toEqual({
    version: 'This announcement has no version 3.',
  });
  expect((await confirm(employee, await announce(company, 'Plain'))).data.code).toBe('confirmation_not_asked');
});

test('asking again makes it unread and unconfirmed, and no mark from before answers for the new text', async () => {
  const first = await announce(company, 'Policy', { mustConfirm: true });
  const [{ latestPosition }, { cursor }] = [await listOf(employee), await feedOf(employee)];
  await ok(confirm(company.admin, first));
  await server.setTime(at('10:00'));
  const second = await amend(company, first.id, { body: 'New rules.', askAgain: true });
  expect(second).toMatchObject({ version: 2, openedCount: 0, confirmedCount: 0 });
  expect((await feedOf(employee, { after: cursor })).items).toMatchObject([{ reason: 'update', body: 'New rules.' }]);

  await read(employee, first.id, { version: 1 });
  await ok(confirm(employee, first, { at: at('09:30') }));
  await readAll(employee, { upTo: latestPosition });
  for (const person of [employee, company.admin]) {
    expect(await listOf(person)).toMatchObject({ items: [{ readAt: null, confirmedAt: null }], unreadCount: 1 });
  }
  await ok(confirm(employee, second));
  expect(await readerOf(company, first.id, employee)).toMatchObject({
    confirmedVersion: 2,
    earlierConfirmation: { version: 1, at: at('09:30') },
  });
});
