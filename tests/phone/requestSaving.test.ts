import { screen, waitFor } from '@testing-library/react-native';
import { ok } from '../support/company';
import { PDF, reload, requestsOf, storedFiles } from '../support/requests';
import { press, restartApp, see, type } from './support/app';
import { network } from './support/hardware/network';
import { pickDateTime, pickers, pickOption } from './support/hardware/pickers';
import { addFile, failOnce, HEIC, requestWorkplace } from './support/requestForms';

const at = requestWorkplace();

async function fillClaim() {
  await at.openForm('reimbursement');
  await pickOption('Category', 'transport');
  await type('Amount', '19,9');
  await type('Description', ' Taxi ');
  await addFile('Documents', { name: 'taxi.pdf', bytes: PDF });
}

async function editDraft() {
  await fillClaim();
  await press('Save draft');
  await see('Draft saved');
  const [draft] = await requestsOf(at.employee);
  await restartApp(`/requests/${draft.id}/edit`);
  return draft;
}

async function submitAndSee(text: string | RegExp) {
  await press('Submit');
  await see(text);
}

test('a form is blocked offline, keeps what was typed, and makes one request after a lost reply', async () => {
  await at.fillPermission();
  await network.setConnected(false);
  await see(/You are offline/);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await network.setConnected(true);

  failOnce('reply lost', /^\/requests$/);
  await submitAndSee(/can’t be reached/);
  await submitAndSee('Request submitted');
  expect(await requestsOf(at.employee)).toMatchObject([
    { date: '2027-01-06', fromTime: '09:00', toTime: '11:30', reason: 'Dentist' },
  ]);
});

test('a correction after a lost reply is not passed off as submitted', async () => {
  await at.fillPermission();
  failOnce('reply lost', /^\/requests$/);
  await submitAndSee(/can’t be reached/);
  await pickDateTime('To', '12:00');
  await type('Reason', 'Dentist and pharmacy');
  await submitAndSee('This request is already submitted');
  await see('09:00 – 11:30');
  expect(screen.queryByText('Request submitted')).toBeNull();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Dentist and pharmacy');
  await press('Open the request');
  await screen.findByRole('button', { name: 'Cancel request' });
  expect(await requestsOf(at.employee)).toMatchObject([{ toTime: '11:30' }]);
});

test('the same holds for a draft that is submitted from its edit screen', async () => {
  await editDraft();
  failOnce('reply lost', /^\/requests\//);
  await submitAndSee(/can’t be reached/);
  await type('Amount', '25');
  await submitAndSee('This request is already submitted');
  await see('USD 19.90');
});

test('a claim that loses a reply at every step ends as one request with each receipt once', async () => {
  const before = storedFiles(at.server).length;
  await fillClaim();
  await addFile('Camera', HEIC, 'receipt.jpg');
  await addFile('Camera', HEIC, 'receipt 2.jpg');
  expect(screen.getAllByLabelText(/^Preview of receipt/)).toHaveLength(2);

  failOnce('reply lost', /^\/uploads$/, /^\/requests$/);
  await submitAndSee(/^taxi.pdf was not uploaded/);
  await submitAndSee(/^The server can’t be reached/);
  await submitAndSee('Request submitted');
  const attachments = [{ name: 'taxi.pdf' }, { name: 'receipt.jpg' }, { name: 'receipt 2.jpg' }];
  expect(await requestsOf(at.employee)).toMatchObject([
    { status: 'pending', category: 'transport', amount: '19.90', attachments },
  ]);
  expect(storedFiles(at.server)).toHaveLength(before + 3);

  await restartApp('/requests?kind=reimbursement');
  await press(/Transport expense/);
  await press(/taxi.pdf/);
  await waitFor(() => expect(pickers.shared).toEqual([PDF]));
});

test('a save that fails part-way leaves the draft as it was, with its old receipt', async () => {
  const draft = await editDraft();
  await type('Amount', '25');
  await press('Remove taxi.pdf');
  await addFile('Documents', { name: 'better.pdf', bytes: PDF });
  failOnce('request lost', /^\/uploads$/, /^\/requests\//);
  for (const failure of [/^better.pdf was not uploaded/, /^The server can’t be reached/]) {
    await press('Save draft');
    await see(failure);
    expect(await reload(at.employee, draft)).toEqual(draft);
  }
  await press('Save draft');
  await see('Draft saved');
  expect(await reload(at.employee, draft)).toMatchObject({ amount: '25.00', attachments: [{ name: 'better.pdf' }] });
});

test('when HR changes the currency under an open form, nothing is stored until the person takes the new one', async () => {
  await fillClaim();
  await ok(at.company.admin.api.patch('/admin/company', { currency: 'EUR' }));
  await submitAndSee(/now takes claims in EUR/);
  expect(await requestsOf(at.employee)).toEqual([]);
  await press('Claim in EUR');
  await see('EUR');
  await submitAndSee('Request submitted');
  expect(await requestsOf(at.employee)).toMatchObject([{ currency: 'EUR' }]);
});
