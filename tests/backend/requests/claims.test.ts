import { randomUUID } from 'node:crypto';
import { addCompany, client, jakarta, ok, type Person, type TestCompany } from '../../support/company';
import {
  ask,
  attach,
  claim,
  EXECUTABLE,
  formWith,
  PDF,
  permission,
  PNG,
  reload,
  requestsOf,
  storedFiles,
  submitClaim,
} from '../../support/requests';
import { startServer, type TestServer } from '../../support/server';

const MB = 1024 * 1024;
const pdfOf = (size: number) => Buffer.concat([PDF], size);

let server: TestServer;
let company: TestCompany;
let employee: Person;

beforeAll(async () => {
  // It is still 5 January in UTC.
  server = await startServer({ time: jakarta('2027-01-06 01:00') });
  company = await addCompany(server);
});
beforeEach(async () => {
  employee = await company.addPerson();
});

const send = (request: object) => employee.api.post('/requests', request);

describe('limits', () => {
  test.each([
    [claim({ amount: '19.99' }), { amount: '19.99', currency: 'USD' }],
    [claim({ amount: '12,50' }), { amount: '12.50' }],
    [claim({ amount: 0.07 }), { amount: '0.07' }],
    [claim({ amount: '100000' }), { amount: '100000.00' }],
    [claim({ expenseDate: '2027-01-06' }), { status: 'draft' }],
    [claim({ expenseDate: '2026-10-08' }), { status: 'draft' }],
    [permission({ toTime: '13:00', date: '2026-12-07' }), { status: 'pending' }],
  ])('%j is stored', async (request, stored) => {
    expect(await reload(employee, await ask(employee, request))).toMatchObject(stored);
  });

  test.each([
    [claim({ amount: '9.1588' }), 'amount', 'two decimals'],
    [claim({ amount: '100000.01' }), 'amount', 'between 0.01 and 100000'],
    [claim({ amount: '0' }), 'amount', 'between 0.01 and 100000'],
    [claim({ currency: 'EUR' }), 'currency', 'USD'],
    [claim({ expenseDate: '2027-01-07' }), 'expenseDate', 'future'],
    [claim({ expenseDate: '2026-10-07' }), 'expenseDate', '90 days'],
    [claim({ submit: true }), 'attachments', 'receipt'],
    [permission({ toTime: '14:30' }), 'toTime', 'maximum span is 4 hours'],
    [permission({ toTime: '09:00' }), 'toTime', 'after'],
    [permission({ date: '2026-12-06' }), 'date', '30 days'],
    [permission({ reason: ' ' }), 'reason', 'required'],
  ])('%j is refused under %s, and nothing is stored', async (request, field, reason) => {
    expect(await send(request)).toMatchObject({
      status: 422,
      data: { fields: { [field]: expect.stringContaining(reason) } },
    });
    expect(await requestsOf(employee)).toEqual([]);
  });
});

describe('receipts', () => {
  test('a receipt comes back as it was sent, under the type that it really has', async () => {
    const receipt = await ok(attach(employee, await ask(employee, claim()), PNG, '../reçu.html'));
    expect(receipt).toMatchObject({ name: 'reçu.png', mime: 'image/png', sizeBytes: PNG.length });
    const { data, headers } = await employee.api.get(`/attachments/${receipt.id}`, { responseType: 'arraybuffer' });
    expect(PNG.equals(data)).toBe(true);
    expect(headers).toMatchObject({ 'content-type': 'image/png', 'cache-control': 'no-store' });
  });

  test('a renamed executable, an 11 MB file and a sixth receipt are refused with the reason and leave no file', async () => {
    const draft = await ask(employee, claim());
    for (const bytes of [PDF, PNG, PDF, pdfOf(10 * MB)]) await ok(attach(employee, draft, bytes));
    const refusal = async (bytes: Buffer) => {
      const before = storedFiles(server);
      const { status, data } = await attach(employee, draft, bytes);
      expect(storedFiles(server)).toEqual(before);
      return [status, data.message];
    };
    expect(await refusal(EXECUTABLE)).toEqual([422, 'The file is not a JPEG, PNG or PDF.']);
    expect(await refusal(Buffer.alloc(0))).toEqual([422, 'The file is empty.']);
    expect(await refusal(pdfOf(11 * MB))).toEqual([413, 'The file is larger than 10 MB.']);
    await ok(attach(employee, draft));
    expect(await refusal(PDF)).toEqual([422, 'A request takes at most 5 attachments.']);
  });

  test('seven receipts sent at once leave five', async () => {
    const draft = await ask(employee, claim());
    const before = storedFiles(server).length;
    await Promise.all(Array.from({ length: 7 }, () => attach(employee, draft)));
    expect((await reload(employee, draft)).attachments).toHaveLength(5);
    expect(storedFiles(server)).toHaveLength(before + 5);
  });

  test('an upload that is sent again makes one receipt and one file', async () => {
    const draft = await ask(employee, claim());
    const [before, clientId] = [storedFiles(server).length, randomUUID()];
    const responses = await Promise.all([1, 2].map(() => attach(employee, draft, PDF, 'receipt.pdf', { clientId })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await reload(employee, draft)).attachments).toHaveLength(1);
    expect(storedFiles(server)).toHaveLength(before + 1);
  });
});

describe('drafts', () => {
  test('a draft can be edited and deleted, and its files go with it', async () => {
    const before = storedFiles(server);
    const draft = await ask(employee, claim());
    const [first, second] = [await ok(attach(employee, draft)), await ok(attach(employee, draft))];
    await ok(employee.api.delete(`/attachments/${first.id}`));
    const edited = await ok(employee.api.put(`/requests/${draft.id}`, { amount: '5', status: 'approved' }));
    expect(edited).toMatchObject({ amount: '5.00', category: 'meals', status: 'draft', attachments: [second] });
    await ok(employee.api.delete(`/requests/${draft.id}`));
    expect(await requestsOf(employee)).toEqual([]);
    expect(storedFiles(server)).toEqual(before);
  });

  test('a submitted request and its receipts no longer change', async () => {
    const request = await submitClaim(employee);
    const responses = await Promise.all([
      employee.api.put(`/requests/${request.id}`, claim({ amount: '999' })),
      employee.api.delete(`/requests/${request.id}`),
      employee.api.post(`/requests/${request.id}/submit`),
      employee.api.delete(`/attachments/${request.attachments[0].id}`),
      attach(employee, request),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([409, 409, 409, 409, 409]);
    expect(await reload(employee, request)).toEqual(request);
  });

  test('a draft that has grown too old is refused when it is submitted', async () => {
    const draft = await ask(employee, claim({ expenseDate: '2026-10-08' }));
    await ok(attach(employee, draft));
    await server.setTime(jakarta('2027-01-07 01:00'));
    const { data } = await employee.api.post(`/requests/${draft.id}/submit`);
    await server.setTime(jakarta('2027-01-06 01:00'));
    expect(data.fields).toHaveProperty('expenseDate');
  });

  test('a clientId that is sent again makes one request', async () => {
    const [pending, draft] = [permission({ clientId: randomUUID() }), claim({ clientId: randomUUID() })];
    const responses = await Promise.all([send(pending), send(pending)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    await ask(employee, draft);
    await ask(employee, { ...draft, amount: '20' });
    expect(await requestsOf(employee)).toMatchObject([{ amount: '20.00' }, { kind: 'permission' }]);
  });
});

describe('profile', () => {
  const sendPhoto = (bytes: Buffer) => employee.api.put('/me', formWith('photo', bytes, 'me.png'));
  const photoStatus = async (api: Person['api'], url: string) => (await api.get(url.replace('/api', ''))).status;

  test('a person changes their phone number and nothing else', async () => {
    const me = await ok(employee.api.put('/me', { phone: ' +62 812-0000 ', fullName: 'Other', isAdmin: true }));
    expect(me.employee).toMatchObject({ phone: '+62 812-0000', fullName: 'Sample Employee', isAdmin: false });
    const pasted = await ok(employee.api.put('/me', { phone: '\u202A+62 812-0000\u202C' }));
    expect(pasted.employee.phone).toBe('+62 812-0000');
    await ok(company.admin.api.put('/me', { phone: '\u202D(555)\u00A0010\u20110100\u202C' }));
    expect((await employee.api.put('/me', { phone: 'call me' })).data.fields).toHaveProperty('phone');
    expect((await ok(sendPhoto(PNG))).employee.phone).toBe('+62 812-0000');
    expect((await ok(employee.api.put('/me', { phone: '' }))).employee).toMatchObject({
      phone: null,
      photoUrl: expect.any(String),
    });
  });

  test('a photo is an image, is seen only within the company, and replaces the one before', async () => {
    const before = storedFiles(server).length;
    expect((await sendPhoto(PDF)).data.fields).toEqual({ photo: 'The photo is not a JPEG or PNG.' });
    const old = (await ok(sendPhoto(PNG))).employee.photoUrl;
    const { photoUrl } = (await ok(sendPhoto(PNG))).employee;
    expect(storedFiles(server)).toHaveLength(before + 1);
    expect(await photoStatus(company.admin.api, photoUrl)).toBe(200);
    expect(await photoStatus(employee.api, old)).toBe(404);
    expect(await photoStatus((await addCompany(server)).admin.api, photoUrl)).toBe(404);
    expect(await photoStatus(client(server), photoUrl)).toBe(401);
  });

  test('a receipt cannot be fetched as a photo', async () => {
    const { attachments } = await submitClaim(employee);
    expect(await photoStatus(employee.api, `/photos/${attachments[0].storagePath}`)).toBe(404);
  });
});
