import { setTimeout as sleep } from 'node:timers/promises';
import { ok, SITE, type Person, type TestCompany } from './company';
import { formWith, PDF } from './requests';

/** Publishes as the company's administrator. `fields` are those of `POST /admin/announcements`. */
export const announce = (company: TestCompany, title: string, fields: object = {}) =>
  ok(company.admin.api.post('/admin/announcements', { title, body: 'Sample text.', ...fields }));

export const amend = (company: TestCompany, id: string, changes: object) =>
  ok(company.admin.api.patch(`/admin/announcements/${id}`, changes));

/** Publishes "Notice 1" and so on, oldest first. */
export async function announceMany(company: TestCompany, count: number, fields: object = {}) {
  const published = [];
  for (let i = 1; i <= count; i++) published.push(await announce(company, `Notice ${i}`, fields));
  return published;
}

export const uploadFile = (company: TestCompany, bytes: Buffer = PDF, name = 'policy.pdf') =>
  company.admin.api.post('/admin/announcement-files', formWith('file', bytes, name));

export const addShop = (company: TestCompany) =>
  ok(company.admin.api.post('/admin/locations', { ...SITE, name: 'Sample Shop' }));

export const movePerson = (company: TestCompany, person: Person, fields: object) =>
  ok(company.admin.api.patch(`/admin/employees/${person.id}`, fields));

export const recordOf = (company: TestCompany, id: string) => ok(company.admin.api.get(`/admin/announcements/${id}`));

export const readersOf = (company: TestCompany, id: string, params: object = {}) =>
  ok(company.admin.api.get(`/admin/announcements/${id}/readers`, { params }));

export const readerOf = async (company: TestCompany, id: string, person: Person) =>
  (await readersOf(company, id)).items.find((reader: any) => reader.id === person.id);

export const read = (person: Person, id: string, body: object = {}) =>
  ok(person.api.post(`/announcements/${id}/read`, body));

export const readAll = (person: Person, body: object = {}) => ok(person.api.post('/announcements/read-all', body));

export const confirm = (person: Person, { id, version }: { id: string; version: number }, more: object = {}) =>
  person.api.post(`/announcements/${id}/confirm`, { version, ...more });

export const changesOf = (person: Pick<Person, 'api'>, since?: string) =>
  ok(person.api.get('/announcements/changes', { params: { since } }));

export async function everyPage(person: Person, params: object = {}) {
  const items = [];
  for (let cursor: string | undefined, first = true; first || cursor; first = false) {
    const page = await listOf(person, { ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const listOf = (person: Pick<Person, 'api'>, params: object = {}) =>
  ok(person.api.get('/announcements', { params }));

export const feedOf = (person: Pick<Person, 'api'>, params: object = {}) =>
  ok(person.api.get('/notifications', { params }));

export const titlesOf = (page: { items: { title: string }[] }) => page.items.map((item) => item.title);

/** Starts a long poll from the feed's present end, and returns once a like call that set off later is answered. */
export async function startWaiting(person: Pick<Person, 'api'>, params: object = {}) {
  const { cursor } = await feedOf(person);
  const answer = person.api.get('/notifications', { params: { after: cursor, wait: 50, ...params } });
  await sleep(200);
  await feedOf(person);
  return { cursor, answer };
}
