import { setTimeout as sleep } from 'node:timers/promises';
import { ok, type Person, type TestCompany } from './company';

/** Publishes as the company's administrator. `fields` are those of `POST /admin/announcements`. */
export const announce = (company: TestCompany, title: string, fields: object = {}) =>
  ok(company.admin.api.post('/admin/announcements', { title, body: 'Sample text.', ...fields }));

export const amend = (company: TestCompany, id: string, changes: object) =>
  ok(company.admin.api.patch(`/admin/announcements/${id}`, changes));

export const listOf = (person: Pick<Person, 'api'>, params: object = {}) =>
  ok(person.api.get('/announcements', { params }));

export const feedOf = (person: Pick<Person, 'api'>, params: object = {}) =>
  ok(person.api.get('/notifications', { params }));

export const titlesOf = (page: { items: { title: string }[] }) => page.items.map((item) => item.title);

/** Starts a long poll from the feed's present end, and gives it a moment to reach the server. */
export async function startWaiting(person: Pick<Person, 'api'>, params: object = {}) {
  const { cursor } = await feedOf(person);
  const answer = person.api.get('/notifications', { params: { after: cursor, wait: 50, ...params } });
  await sleep(200);
  return { cursor, answer };
}
