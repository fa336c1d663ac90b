import { screen } from '@testing-library/react-native';
import { announce } from '../support/announcements';
import { ok } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';
import { ask, permission } from '../support/requests';
import { press, see, type } from './support/app';
import { notifications } from './support/hardware/notifications';
import { setAppState } from './support/hardware/screen';
import { expectBadge, openListening } from './support/news';

withNewCompany('2027-01-11 08:00');

test('the summary of two permission requests opens those two', async () => {
  const team = await company.addTeam();
  await openListening(server, team.manager);
  await setAppState('background');
  await ask(team.employee, permission({ date: '2027-01-12', reason: 'Dentist' }));
  await ask(team.employee, permission({ date: '2027-01-13', reason: 'School play' }));
  await setAppState('active');
  await press('2 updates: 2 new requests');
  await see('Dentist');
  await see('School play');
});

test("a cancelled request leaves the approver's tray, toasts and count", async () => {
  const team = await company.addTeam();
  await openListening(server, team.manager);
  const { id } = await ask(team.employee, permission());
  await see('Approvals (1)');
  expect(notifications.showing.size).toBe(1);
  await ok(team.employee.api.post(`/requests/${id}/cancel`));
  await see('Approvals (0)');
  expect([notifications.showing.size, screen.queryByText('New permission request')]).toEqual([0, null]);
});

test('toasts that arrive one after another are each shown, and can be dismissed', async () => {
  await openListening(server, employee);
  for (const [i, title] of ['First', 'Second', 'Third'].entries()) {
    await announce(company, title);
    await expectBadge(i + 1);
  }
  await see('New announcement: Second');
  await press('Dismiss message');
  await see('New announcement: Third');
  expect(screen.queryByText('New announcement: First')).toBeNull();
});

test('a toast that is tapped over a half-filled form asks first', async () => {
  await openListening(server, employee, '/requests/new?kind=permission');
  await type('Reason', 'Half a thought');
  await announce(company, 'First');
  await press('New announcement: First');
  await press('Keep editing');
  expect(screen.getByLabelText('Reason').props.value).toBe('Half a thought');
  await announce(company, 'Second');
  await press('New announcement: Second');
  await press('Discard');
  await see('Published 11 Jan 2027, 08:00');
  await press('Back');
  await expectBadge(1);
});
