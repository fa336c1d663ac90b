import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { addCompany, jakarta, ok, type Person, type TestCompany } from '../tests/support/company';
import {
  addLeaveType,
  ask,
  balanceOf,
  decide,
  EXECUTABLE,
  leave,
  PDF,
  permission,
  PNG,
  requestsOf,
  submitClaim,
} from '../tests/support/requests';
import { startServer, type TestServer } from '../tests/support/server';
import { button, openApp, openListening, see } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults, fill } from './support/console';

let server: TestServer;
let company: TestCompany;
let manager: Person;
let employee: Person;
let annual: { id: string };

beforeAll(async () => {
  server = await startServer({ time: jakarta('2027-01-06 10:00') });
});
beforeEach(async () => {
  company = await addCompany(server);
  ({ manager, employee } = await company.addTeam());
  annual = await addLeaveType(company);
});

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function openForm(tab: string) {
  const page = await openApp(server, employee, { path: '/requests' });
  await openTab(page, tab);
  await button(page, `New ${tab.toLowerCase()} request`).click();
  return page;
}

async function choose(page: Page, source: string, name: string, buffer: Buffer) {
  const mimeType = name.endsWith('.png') ? 'image/png' : 'application/pdf';
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function fillClaim() {
  const page = await openForm('Reimbursement');
  await page.getByLabel('Category').selectOption('Meals');
  await fill(page, { Amount: '12,50', Description: 'Lunch with a customer' });
  return page;
}

/** The screen meets WCAG AA, and nothing in it sticks out of a phone that is 320 wide. */
async function inspect(page: Page, name: string) {
  await screenshot(page, name);
  expect(await accessibilityFaults(page)).toEqual([]);
  const size = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 640 });
  await screenshot(page, `${name}-narrow`);
  const overflowing = await page
    .locator('input, select, textarea, [role=button], [role=tab]')
    .evaluateAll((all) => all.filter((one) => one.getBoundingClientRect().right > 320).map((one) => one.outerHTML));
  expect(overflowing).toEqual([]);
  await page.setViewportSize(size);
}

test('check 1: a fresh employee signs in to no clock-in, no requests and no announcements', async () => {
  const page = await openApp(server, null);
  await page.getByLabel(/email/i).fill(employee.email);
  await page.getByLabel('Password', { exact: true }).fill('sample password');
  await button(page, 'Sign in').click();
  await see(page, 'Not clocked in');
  await see(page, /No announcements/);
  await button(page, 'Pending (0)').click();
  await see(page, 'No leave requests yet');
  expect(await page.getByText(/^Approvals/).count()).toBe(0);
});

test('check 6: Monday to Wednesday with a half last day shows 2.5 days and becomes Pending', async () => {
  await ok(decide(manager, await ask(employee, leave(annual, '2026-12-14', '2026-12-14', { reason: 'Moving house' }))));
  const page = await openForm('Leave');
  await fill(page, { 'Start date': '2027-01-11', 'End date': '2027-01-13', Reason: 'Family visit' });
  await page.getByRole('checkbox', { name: 'Half last day' }).click();
  await see(page, '2.5 days');
  await see(page, '10 days left, 7.5 after this');
  await inspect(page, 'leave-form');
  await button(page, 'Submit').dblclick();
  await button(page, /Pending.*11 – 13 Jan 2027 · 2.5 days/).waitFor();
  expect(await requestsOf(employee)).toMatchObject([{ status: 'pending', days: 2.5 }, { status: 'approved' }]);
  await page.reload();
  await see(page, 'Family visit');
  await inspect(page, 'requests');
  await openTab(page, 'Home');
  await see(page, 'Pending (1)');
});

test('check 7: 2 to 4 May is refused for overlapping approved leave on 3 May', async () => {
  await ok(decide(manager, await ask(employee, leave(annual, '2027-05-03'))));
  await ask(employee, leave(annual, '2027-06-07', '2027-06-09'));
  const page = await openForm('Leave');
  await see(page, 'Also pending, not yet taken off');
  await inspect(page, 'leave-form-empty');
  await fill(page, { 'Start date': '2027-05-02', 'End date': '2027-05-04', Reason: 'Family visit' });
  await button(page, 'Submit').click();
  await see(page, 'Check the marked fields.');
  await see(page, 'These dates overlap your approved leave on 3 May 2027.');
  expect(await requestsOf(employee)).toHaveLength(2);
});

test('check 8: a permission from 09:00 to 14:30 is refused, and a shorter one is sent and can be cancelled', async () => {
  const page = await openForm('Permission');
  await fill(page, { From: '09:00', To: '14:30', Reason: 'Dentist' });
  await button(page, 'Submit').click();
  await see(page, 'The maximum span is 4 hours.');
  await inspect(page, 'permission-form');
  expect(await requestsOf(employee)).toEqual([]);

  await fill(page, { To: '13:00' });
  await button(page, 'Submit').click();
  await button(page, /6 Jan 2027 · 09:00 – 13:00/).click();
  await see(page, 'Waiting for Sample Manager');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await see(page, 'Cancelled by Sample Employee');
});

test('check 9: a reimbursement is blocked without a receipt, and becomes Pending with a PDF', async () => {
  const page = await fillClaim();
  await button(page, 'Submit').click();
  await see(page, 'Add at least one receipt.');
  expect(await requestsOf(employee)).toEqual([]);

  await choose(page, 'Documents', 'lunch.pdf', PDF);
  await see(page, 'lunch.pdf');
  await inspect(page, 'reimbursement-form');
  await button(page, 'Submit').click();
  await button(page, /Pending.*USD 12.50/).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /lunch.pdf/).click()]);
  expect(readFileSync(await download.path())).toEqual(PDF);
});

test('check 10: the manager approves leave, the balance is charged and the employee is notified', async () => {
  const teammate = await company.addPerson({ fullName: 'Sample Teammate', managerId: manager.id });
  await ok(decide(manager, await ask(teammate, leave(annual, '2027-01-12'))));
  await ask(employee, leave(annual, '2027-01-11', '2027-01-13', { endHalf: true }));
  const own = await openListening(server, employee, { path: '/profile' });

  const page = await openApp(server, manager);
  await button(page, 'Approvals (1)').click();
  await see(page, 'Sample Employee');
  await inspect(page, 'approvals');
  await button(page, /Sample Employee/).click();
  await see(page, 'Sample Teammate: 12 Jan 2027, approved');
  await see(page, '10 days left, 7.5 after this');
  await inspect(page, 'approval');
  await button(page, 'Approve').click();
  await see(page, 'Approved by Sample Manager');
  expect(await balanceOf(employee, annual)).toMatchObject({ used: 2.5 });

  await see(own, '7.5 of 10 days left');
  await button(own, /Leave request approved/).click();
  await see(own, 'Approved by Sample Manager');
});

test('check 11: a rejection is blocked until a reason is entered', async () => {
  await submitClaim(employee);
  const page = await openApp(server, manager);
  await button(page, 'Approvals (1)').click();
  await button(page, /Meals expense/).click();
  await button(page, 'Reject').click();
  await fill(page, { Reason: '  ' });
  expect(await button(page, 'Reject request').isDisabled()).toBe(true);
  await fill(page, { Reason: 'The receipt is unreadable' });
  await button(page, 'Reject request').click();
  await see(page, 'Rejected by Sample Manager');
  expect(await requestsOf(employee)).toMatchObject([{ status: 'rejected', decisionNote: 'The receipt is unreadable' }]);
  await button(page, 'Back').click();
  await see(page, 'No reimbursement requests to decide');
});

test('a refused file keeps the form, and the one draft can be edited and deleted', async () => {
  const page = await fillClaim();
  await choose(page, 'Documents', 'huge.pdf', Buffer.concat([PDF], 11 * 1024 * 1024));
  await see(page, 'huge.pdf is larger than 10 MB.');
  await choose(page, 'Documents', 'program.pdf', EXECUTABLE);
  await see(page, 'program.pdf');
  await button(page, 'Submit').click();
  await see(page, 'program.pdf was not uploaded. The file is not a JPEG, PNG or PDF.');
  await button(page, 'Remove program.pdf').click();
  await choose(page, 'Library', 'scan.png', PNG);
  await choose(page, 'Library', 'scan.png', PNG);
  await page.getByRole('img', { name: 'Preview of scan 2.jpg' }).waitFor();
  await inspect(page, 'receipts');
  await button(page, 'Remove scan 2.jpg').click();
  await button(page, 'Save draft').click();

  await button(page, /Draft.*USD 12.50/).click();
  await page.getByRole('img', { name: 'scan.jpg' }).waitFor();
  await inspect(page, 'draft');
  await button(page, 'Edit or submit').click();
  await fill(page, { Amount: '20000' });
  await button(page, 'Save draft').click();
  await see(page, 'USD 20,000.00');
  expect(await requestsOf(employee)).toMatchObject([{ status: 'draft', attachments: [{ mime: 'image/jpeg' }] }]);
  await button(page, 'Delete').click();
  await button(page, 'Yes, delete').click();
  await see(page, 'No reimbursement requests yet');
});

test('a manager who has been replaced is told "Not allowed", and sees the request no more', async () => {
  const { id } = await ask(employee, permission());
  const page = await openListening(server, manager, { path: `/requests/${id}` });
  await button(page, 'Approve').waitFor();
  await ok(company.admin.api.patch(`/admin/employees/${employee.id}`, { managerId: null }));
  await see(page, 'Not allowed');
  expect(await page.getByText('Dentist').count()).toBe(0);
  expect(await requestsOf(employee)).toMatchObject([{ status: 'pending' }]);
});

test('the profile shows the employment facts, and takes a phone number and a photo', async () => {
  const page = await openApp(server, employee, { path: '/profile' });
  for (const fact of ['Operations', 'Associate', 'Sample Manager', '5 Jan 2026', 'Head office', '10 of 10 days left'])
    await see(page, fact);
  await inspect(page, 'profile');

  await button(page, 'Edit phone number').click();
  await fill(page, { 'Phone number': '+62 812 0000' });
  await button(page, 'Save').click();
  await see(page, '+62 812 0000');
  await button(page, 'Change photo').click();
  await choose(page, 'Choose from library', 'me.png', PNG);
  await page.locator('img[alt="Your photo"][src^="blob:"]').waitFor();
  expect((await ok(employee.api.get('/me'))).employee).toMatchObject({
    phone: '+62 812 0000',
    photoUrl: expect.stringMatching(/jpg$/),
  });
});
