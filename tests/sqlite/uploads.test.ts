import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { contract } from '@/domain/contract';
import { addCompany, jakarta, ok, type Person, type TestCompany } from '../support/company';
import { ask, attach, claim, formWith, PDF, PNG, storedFiles } from '../support/requests';
import { startServer, until, type TestServer } from '../support/server';

const MB = 1024 * 1024;
const UPLOAD_ROUTES = Object.values(contract)
  .flatMap((feature) => Object.values<any>(feature))
  .filter((route) => route.upload);

let server: TestServer;
let company: TestCompany;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-06 10:00') });
  company = await addCompany(server);
});

const arriving = () => storedFiles(server).filter((name) => name.endsWith('.unfinished')).length;

/** An upload for no real request, open after the first bytes of its file. */
function beginUpload({ token }: Person) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'multipart/form-data; boundary=part' };
  const call = request(`${server.url}/api/attachments?requestId=${randomUUID()}`, { method: 'POST', headers });
  const status = new Promise((resolve) => {
    call.on('response', (response) => resolve(response.resume().statusCode)).on('error', resolve);
  });
  call.write(`--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${PDF}`);
  return { call, status };
}

test.each(UPLOAD_ROUTES)('$method $path refuses nested, long and too many fields, and keeps no file', async (route) => {
  const before = storedFiles(server);
  for (const fields of [
    { 'a[4294967294]': '1', 'a[x]': '2' },
    { [`a${'[b]'.repeat(30)}`]: '1' },
    { ['a'.repeat(101)]: '1' },
    { a: '1'.repeat(64 * 1024 + 1) },
    Object.fromEntries(Array.from({ length: 21 }, (_, i) => [`a${i}`, '1'])),
  ]) {
    const data = formWith(route.upload.field, PNG, 'a.png', fields);
    const url = route.path.replace(/:\w+/g, randomUUID());
    expect(await company.admin.api.request({ method: route.method, url, data })).toMatchObject({
      status: 422,
      data: { fields: { body: expect.stringContaining('no brackets') } },
    });
  }
  expect(storedFiles(server)).toEqual(before);
});

test('50 uploads of 10 MB at once take little memory and leave no file', async () => {
  const peakMemory = async () => (await server.ask({ peakMemory: true })).result;
  const people = await Promise.all(Array.from({ length: 5 }, () => company.addPerson()));
  const [files, memory, content] = [storedFiles(server), await peakMemory(), Buffer.alloc(10 * MB - PDF.length)];
  const uploads = people.flatMap((person) => Array.from({ length: 10 }, () => beginUpload(person)));
  await Promise.all(uploads.map(({ call }) => new Promise((sent) => call.write(content, sent))));
  for (const { call } of uploads) call.end('\r\n--part--\r\n');

  expect(new Set(await Promise.all(uploads.map(({ status }) => status)))).toEqual(new Set([404]));
  expect((await peakMemory()) - memory).toBeLessThan(150 * MB);
  expect(storedFiles(server)).toEqual(files);
});

test('slow senders keep nobody else out, and a person has ten uploads under way at most', async () => {
  const [slow, slower, other] = await Promise.all([company.addPerson(), company.addPerson(), company.addPerson()]);
  const stalled = [slow, slower].flatMap((person) => Array.from({ length: 10 }, () => beginUpload(person)));
  await until(() => arriving() === 20);

  await ok(attach(other, await ask(other, claim())));
  const draft = await ask(slow, claim());
  expect(await attach(slow, draft, Buffer.concat([PDF], 10 * MB))).toMatchObject({
    status: 429,
    headers: { 'retry-after': '5' },
  });
  await ok(slow.clock('in'));

  for (const { call } of stalled) call.destroy();
  await until(() => arriving() === 0);
  await ok(attach(slow, draft));
});

test.each([
  [encodeURIComponent('Reçu (café) 50%.pdf'), 'Reçu (café) 50%.pdf'],
  ['50% off+tax.pdf', '50% off+tax.pdf'],
  ['100%E0.pdf', '100%E0.pdf'],
])('a file sent as %s is called %s', async (sent, name) => {
  expect(
    await ok(attach(company.admin, await ask(company.admin, claim({ expenseDate: '2027-01-06' })), PDF, sent)),
  ).toMatchObject({ name });
});

test('a PDF may start with blank lines or a byte order mark, and with nothing else', async () => {
  const draft = await ask(company.admin, claim({ expenseDate: '2027-01-06' }));
  const send = (lead: string, bytes = PDF) => attach(company.admin, draft, Buffer.concat([Buffer.from(lead), bytes]));
  for (const lead of ['\n', '\r\n  \r\n', '\uFEFF'])
    expect(await ok(send(lead))).toMatchObject({ mime: 'application/pdf' });
  expect([(await send('<html>')).status, (await send('\n', PNG)).status]).toEqual([422, 422]);
});
