import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { localDate } from '@/domain/common/time';
import { addCompany, jakarta, ok, type Person, type TestCompany } from '../support/company';
import { addLeaveType, ask, decide, leave, PDF, permission, requestsOf, storedFiles } from '../support/requests';
import { startServer, type TestServer } from '../support/server';
import { openApp, press, restartApp, savedInCache, see, type } from './support/app';
import { network } from './support/hardware/network';
import { notifications } from './support/hardware/notifications';
import { pickDateTime, pickers, pickOption } from './support/hardware/pickers';

const HEIC = { name: 'IMG_0001.heic', bytes: Buffer.from('....ftypheic') };

let server: TestServer;
let company: TestCompany;
let employee: Person;

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-06 10:00') });
});
beforeEach(async () => {
  company = await addCompany(server);
  employee = await company.addPerson();
});

const openForm = (kind: string) => openApp(server, employee, { path: `/requests/new?kind=${kind}` });

/** Loses the reply to the first POST to each of these paths. */
function loseFirstReply(...paths: RegExp[]) {
  const left = new Set(paths);
  network.fate = ({ method, url }) =>
    method === 'post' && [...left].some((path) => path.test(url!) && left.delete(path)) ? 'reply lost' : 'delivered';
}

async function fillPermission() {
  await openForm('permission');
  await pickDateTime('From');
  await pickDateTime('To', '11:30');
  await type('Reason', 'Dentist');
}

test('on a phone in Toronto, leave keeps the dates that were picked', async () => {
  await addLeaveType(company);
  await openForm('leave');
  await pickDateTime('Start date', '2027-01-11');
  await see('1 day');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await pickDateTime('End date', '2027-01-12');
  await see('2 days');
  await type('Reason', 'Family visit');
  await press('Submit');
  await see('Request submitted');
  expect(await requestsOf(employee)).toMatchObject([{ startDate: '2027-01-11', endDate: '2027-01-12', days: 2 }]);
});

test('with no leave types, the form says to ask HR', async () => {
  await openForm('leave');
  await see('Ask HR to set them up.');
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test("a type that needs an attachment asks for one, and the server's refusal shows in the form", async () => {
  const annual = await addLeaveType(company);
  const sick = await addLeaveType(company, { name: 'Sick leave', requiresAttachment: true });
  await openForm('leave');
  await pickOption('Leave type', sick.id);
  await pickDateTime('Start date');
  await type('Reason', 'Fever');
  await press('Submit');
  await see('This leave type needs an attachment.');

  await ask(employee, leave(annual, '2027-01-06'));
  pickers.next = HEIC;
  await press('Library');
  await see('receipt.jpg');
  await press('Submit');
  await see('These dates overlap your pending leave on 6 Jan 2027.');
  await pickDateTime('Start date', '2027-01-05');
  await press('Submit');
  await see('Request submitted');
  expect(await requestsOf(employee)).toMatchObject([
    { status: 'pending', endDate: '2027-01-05', attachments: [{ mime: 'image/jpeg' }] },
    { leaveTypeId: annual.id },
  ]);
});

test('a form is blocked offline, keeps what was typed, and makes one request after a lost reply', async () => {
  await fillPermission();
  await network.setConnected(false);
  await see(/You are offline/);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await network.setConnected(true);

  loseFirstReply(/^\/requests$/);
  await press('Submit');
  await see(/can’t be reached/);
  await press('Submit');
  await see(/already submitted/);
  expect(await requestsOf(employee)).toMatchObject([
    { date: '2027-01-06', fromTime: '09:00', toTime: '11:30', reason: 'Dentist' },
  ]);
});

test('leaving a form that holds input asks first', async () => {
  await fillPermission();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Dentist');
});

test('a claim that loses a reply at every step ends as one request with each receipt once', async () => {
  const before = storedFiles(server).length;
  await openForm('reimbursement');
  await pickOption('Category', 'transport');
  await type('Amount', '19.99');
  await type('Description', 'Taxi');
  pickers.next = HEIC;
  await press('Camera');
  await see('receipt.jpg');
  pickers.next = { name: 'taxi.pdf', bytes: PDF };
  await press('Documents');
  await see('taxi.pdf');

  loseFirstReply(/^\/requests$/, /attachments/, /submit/);
  for (const failure of [
    /^The server can’t be reached/,
    /^receipt.jpg was not uploaded/,
    /^The server can’t be reached/,
  ]) {
    await press('Submit');
    await see(failure);
  }
  await press('Submit');
  await see(/already submitted/);
  const attachments = [{ name: 'receipt.jpg' }, { name: 'taxi.pdf' }];
  expect(await requestsOf(employee)).toMatchObject([
    { status: 'pending', category: 'transport', amount: '19.99', attachments },
  ]);
  expect(storedFiles(server)).toHaveLength(before + 2);

  await restartApp('/requests?kind=reimbursement');
  await press(/Transport expense/);
  await press(/taxi.pdf/);
  await waitFor(() => expect(pickers.shared).toEqual([PDF]));
});

test('a refused camera says what to do, and a picture that Android kept over a restart is offered again', async () => {
  Object.assign(pickers, { cameraAllowed: false, interrupted: true, next: HEIC });
  await openForm('reimbursement');
  await press('Camera');
  await see(/Allow the camera/);
  expect(screen.queryAllByText('receipt.jpg')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('offline after a restart, the list shows what it last read and a request still opens', async () => {
  await ask(employee, permission());
  await openApp(server, employee, { path: '/requests?kind=permission' });
  await savedInCache(employee, 'Dentist');
  await network.setConnected(false);
  await restartApp('/requests?kind=permission');
  await see(/Last updated/);
  await press(/Dentist/);
  await see('Waiting for HR');
  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
});

test('an approval raises a notification and takes away the reminder on the day off', async () => {
  const request = await ask(employee, leave(await addLeaveType(company), '2027-01-11'));
  const remindedOn = () =>
    [...notifications.scheduled.values()].map(({ trigger }) => localDate(trigger.date!, 'Asia/Jakarta'));
  notifications.permission.granted = true;
  const listening = new Promise<void>((resolve) => {
    network.fate = ({ url, params }) => {
      if (url === '/notifications' && params?.after !== undefined) resolve();
      return 'delivered';
    };
  });
  await openApp(server, employee);
  await waitFor(() => expect(remindedOn()).toContain('2027-01-11'));
  await listening;

  await ok(decide(company.admin, request));
  await waitFor(() => {
    expect(notifications.raised).toMatchObject([{ content: { title: 'Leave request approved' } }]);
    expect(remindedOn()).not.toContain('2027-01-11');
    expect(remindedOn()).toContain('2027-01-12');
  });
});

test('a photo from the camera is saved to the profile', async () => {
  await openApp(server, employee, { path: '/profile' });
  pickers.next = HEIC;
  await press('Change photo');
  await press('Take a photo');
  await see('Photo saved');
  expect((await ok(employee.api.get('/me'))).employee.photoUrl).toMatch(/jpg$/);
});
