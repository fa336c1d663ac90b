import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { localDate } from '@/domain/common/time';
import { ok } from '../support/company';
import { addPattern, assign, NIGHTS, week } from '../support/patterns';
import { addLeaveType, ask, decide, leave, permission, requestsOf } from '../support/requests';
import { openApp, press, restartApp, savedInCache, see, type } from './support/app';
import { network } from './support/hardware/network';
import { notifications } from './support/hardware/notifications';
import { pickDateTime, pickers, pickOption } from './support/hardware/pickers';
import { addFile, HEIC, requestWorkplace } from './support/requestForms';

const at = requestWorkplace();

const feedIsOpen = () =>
  new Promise<void>((resolve) => {
    network.fate = ({ url, params }) => {
      if (url === '/notifications' && params?.after !== undefined) resolve();
      return 'delivered';
    };
  });

test('on a phone in Toronto, leave keeps the dates that were picked', async () => {
  await addLeaveType(at.company);
  await at.openForm('leave');
  await pickDateTime('Start date', '2027-01-11');
  await see('1 day');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await pickDateTime('End date', '2027-01-12');
  await see('2 days');
  await type('Reason', 'Family visit');
  await press('Submit');
  await see('Request submitted');
  expect(await requestsOf(at.employee)).toMatchObject([{ startDate: '2027-01-11', endDate: '2027-01-12', days: 2 }]);
});

test('a half day stays on its end when the start moves past it', async () => {
  await addLeaveType(at.company);
  await at.openForm('leave');
  await pickDateTime('Start date', '2027-01-11');
  await pickDateTime('End date', '2027-01-12');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Half last day' }));
  await pickDateTime('Start date', '2027-01-18');
  await pickDateTime('End date', '2027-01-20');
  await see('2.5 days');
  expect(screen.getByRole('checkbox', { name: 'Half last day' })).toBeChecked();
});

test('the leave form counts the person’s own days, and names their pending ones', async () => {
  const annual = await addLeaveType(at.company);
  await assign(at.company, [at.employee], await addPattern(at.company, week({}, '-xxxxx-')));
  await ask(at.employee, leave(annual, '2027-02-02', '2027-02-04'));
  await at.openForm('leave');
  await pickDateTime('Start date', '2027-01-15');
  await pickDateTime('End date', '2027-01-17');
  await see('10 days left, 8 after this');
  await see('2 – 4 Feb 2027 · 3 days');
});

test('a night worker’s permission names its shift, and may pass midnight', async () => {
  await assign(at.company, [at.employee], await addPattern(at.company, NIGHTS));
  await at.fillPermission();
  await see(/your shift from Wed 22:00 to Thu 06:00/);
  await pickDateTime('From', '23:00');
  await pickDateTime('To', '01:00');
  await press('Submit');
  await see('Request submitted');
  expect(await requestsOf(at.employee)).toMatchObject([{ date: '2027-01-06', fromTime: '23:00', toTime: '01:00' }]);
});

test('an open list and its count follow another person’s decision, and one’s own decisions can be found', async () => {
  const { admin } = at.company;
  const colleague = await at.company.addPerson({ isAdmin: true });
  const theirs = await ask(at.employee, permission());
  await ok(decide(admin, await ask(at.employee, permission({ date: '2027-01-12', reason: 'School play' }))));
  const listening = feedIsOpen();
  await openApp(at.server, admin, { path: '/approvals?kind=permission' });
  await see('Permission (1)');
  await listening;
  await ok(decide(colleague, theirs));
  await see('No permission requests to decide');
  await waitFor(() => expect(screen.queryByText('Permission (1)')).toBeNull());
  await press('Approved', 'tab');
  await see('School play');
  expect(screen.queryByText('Dentist')).toBeNull();
});

test('a decision from a screen that has not heard of a new manager shows "Not allowed"', async () => {
  const { manager, employee } = await at.company.addTeam();
  const { id } = await ask(employee, permission());
  network.fate = ({ url }) => (url === '/notifications' ? 'request lost' : 'delivered');
  await openApp(at.server, manager, { path: `/requests/${id}` });
  await see('Dentist');
  await ok(at.company.admin.api.patch(`/admin/employees/${employee.id}`, { managerId: null }));
  await press('Approve');
  await see('Not allowed');
  expect(await requestsOf(employee)).toMatchObject([{ status: 'pending' }]);
});

test('with no leave types, the form says to ask HR', async () => {
  await at.openForm('leave');
  await see('Ask HR to set them up.');
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test("a type that needs an attachment asks for one, and the server's refusal shows in the form", async () => {
  const annual = await addLeaveType(at.company);
  const sick = await addLeaveType(at.company, { name: 'Sick leave', requiresAttachment: true });
  await at.openForm('leave');
  await pickOption('Leave type', sick.id);
  await pickDateTime('Start date');
  await type('Reason', 'Fever');
  await press('Submit');
  await see('This leave type needs an attachment.');

  await ask(at.employee, leave(annual, '2027-01-06'));
  await addFile('Library', HEIC, 'IMG_0001.jpg');
  await press('Submit');
  await see('These dates overlap your pending leave on 6 Jan 2027.');
  await pickDateTime('Start date', '2027-01-05');
  await press('Submit');
  await see('Request submitted');
  expect(await requestsOf(at.employee)).toMatchObject([
    { status: 'pending', endDate: '2027-01-05', attachments: [{ mime: 'image/jpeg' }] },
    { leaveTypeId: annual.id },
  ]);
});

test('leaving a form that holds input asks first', async () => {
  await at.fillPermission();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Dentist');
});

test('a refused camera says what to do, and a picture that Android kept over a restart is offered again', async () => {
  Object.assign(pickers, { cameraAllowed: false, interrupted: true, next: HEIC });
  await at.openForm('reimbursement');
  await press('Camera');
  await see(/Allow the camera/);
  expect(screen.queryAllByText('receipt.jpg')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('offline after a restart, the list shows what it last read and a request still opens', async () => {
  await ask(at.employee, permission());
  await at.open('/requests?kind=permission');
  await savedInCache(at.employee, 'Dentist');
  await network.setConnected(false);
  await restartApp('/requests?kind=permission');
  await see(/Last updated/);
  await press(/Dentist/);
  await see('Waiting for HR');
  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
});

test('an approval raises a notification and takes away the reminder on the day off', async () => {
  const request = await ask(at.employee, leave(await addLeaveType(at.company), '2027-01-11'));
  const remindedOn = () =>
    [...notifications.scheduled.values()].map(({ trigger }) => localDate(trigger.date!, 'Asia/Jakarta'));
  notifications.permission.granted = true;
  const listening = feedIsOpen();
  await at.open('/');
  await waitFor(() => expect(remindedOn()).toContain('2027-01-11'));
  await listening;

  await ok(decide(at.company.admin, request));
  await waitFor(() => {
    expect(notifications.raised).toMatchObject([{ content: { title: 'Leave request approved' } }]);
    expect(remindedOn()).not.toContain('2027-01-11');
    expect(remindedOn()).toContain('2027-01-12');
  });
});

test('a photo from the camera is saved to the profile', async () => {
  await at.open('/profile');
  pickers.next = HEIC;
  await press('Change photo');
  await press('Take a photo');
  await see('Photo saved');
  expect((await ok(at.employee.api.get('/me'))).employee.photoUrl).toMatch(/jpg$/);
});
