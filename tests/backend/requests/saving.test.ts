import { randomUUID } from 'node:crypto';
import { ok, type Person } from '../../support/company';
import { scheduledCompany } from '../../support/patterns';
import { ask, attach, claim, formWith, PDF, reload, requestsOf, storedFiles } from '../../support/requests';
import { until } from '../../support/server';

const at = scheduledCompany();

const sendAhead = (name: string, clientId: string = randomUUID(), person: Person = at.employee) =>
  ok(person.api.post('/uploads', formWith('file', PDF, name, { clientId })));
const edit = (draft: { id: string }, changes: object) => at.employee.api.put(`/requests/${draft.id}`, changes);

test('a draft’s fields, files and submission change together or not at all', async () => {
  const draft = await ask(at.employee, claim());
  for (let i = 0; i < 5; i++) await ok(attach(at.employee, draft));
  const before = await reload(at.employee, draft);
  const [old, ...kept] = before.attachments;
  const replacement = await sendAhead('new.pdf');
  expect(await sendAhead('new.pdf', replacement.clientId)).toEqual(replacement);
  const files = [...kept, replacement].map(({ clientId }) => clientId);
  const foreign = await sendAhead('theirs.pdf', randomUUID(), at.manager);

  for (const refused of [
    { amount: '0', files },
    { amount: '5', files: [], submit: true },
    { amount: '5', files: [replacement.clientId, foreign.clientId] },
    { amount: '5', files: [...files, old.clientId] },
  ]) {
    expect((await edit(draft, refused)).status).toBe(422);
    expect(await reload(at.employee, draft)).toEqual(before);
  }
  expect(storedFiles(at.server)).toContain(old.storagePath);

  expect(await ok(edit(draft, { amount: '5', files, submit: true }))).toMatchObject({
    status: 'pending',
    amount: '5.00',
    attachments: [...kept, replacement],
  });
  expect(storedFiles(at.server)).not.toContain(old.storagePath);
});

test('a new claim with files sent ahead is submitted in one call, and a refused one leaves no draft', async () => {
  const files = [(await sendAhead('taxi.pdf')).clientId];
  expect((await at.employee.api.post('/requests', claim({ amount: '0', files }))).status).toBe(422);
  await ask(at.employee, claim({ files, submit: true }));
  expect(await requestsOf(at.employee)).toMatchObject([{ status: 'pending', attachments: [{ name: 'taxi.pdf' }] }]);
});

test('of the files that no request takes, a person’s latest twenty are kept, for a day', async () => {
  const sent: string[] = [];
  for (let minute = 10; minute < 32; minute++) {
    await at.time(`01-04 05:${minute}`);
    sent.push((await sendAhead('unused.pdf')).storagePath);
  }
  const left = () => sent.filter((name) => storedFiles(at.server).includes(name));
  expect(left()).toEqual(sent.slice(2));
  await at.time('01-05 05:30');
  await at.server.restart();
  await until(() => left().length === 2);
  expect(left()).toEqual(sent.slice(-2));
});

test('an amount is never stored under a currency other than the one that it was entered in', async () => {
  const draft = await ask(at.employee, claim());
  await ok(at.admin.api.patch('/admin/company', { currency: 'EUR' }));
  for (const changes of [{ description: 'Dinner' }, { amount: '20', currency: 'USD' }]) {
    expect((await edit(draft, changes)).data.fields).toEqual({ currency: 'Claim the amount in EUR.' });
  }
  expect(await ok(edit(draft, { amount: '18' }))).toMatchObject({ currency: 'EUR' });
});

test('HR can raise the ceiling of a claim', async () => {
  await ok(at.admin.api.patch('/admin/company', { currency: 'IDR', maxClaimAmount: 9_999_999_999 }));
  expect(await ask(at.employee, claim({ amount: '9999999998.99' }))).toMatchObject({ amount: '9999999998.99' });
  expect((await at.employee.api.post('/requests', claim({ amount: '9999999999.01' }))).data.fields).toEqual({
    amount: 'The amount must be between 0.01 and 9999999999.',
  });
});
