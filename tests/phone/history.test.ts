import { screen } from '@testing-library/react-native';
import { addCompany, jakarta, ok } from '../support/company';
import { ask, decide, permission } from '../support/requests';
import { moveClocks, openApp, press, restartApp, savedInCache, see } from './support/app';
import { network } from './support/hardware/network';
import { clock, MONDAY, nothingPending, recorded, sampleWorkplace, TUESDAY, work } from './support/workplace';

const at = sampleWorkplace();
const card = (name: string | RegExp) => screen.findByRole('button', { name });

test('History totals each week, shows the known hours of an incomplete day, and marks missed workdays', async () => {
  const company = await addCompany(at.server);
  const { manager, employee: person } = await company.addTeam();
  const own = { ...at, company, person };
  await work(own, '2027-01-07 08:55', '2027-01-07 12:00', '2027-01-07 13:00');
  await work(own, `${TUESDAY} 09:00`, `${TUESDAY} 17:00`);
  await ok(decide(manager, await ask(person, permission({ toTime: '10:00' }))));
  await at.server.setTime(jakarta('2027-01-13 10:00'));
  await openApp(at.server, person, { path: '/history' });

  await card(/^7 Thu/);
  expect(screen.getAllByRole('button', { name: /^\d+ \w+, / }).map(({ props }) => props.accessibilityLabel)).toEqual([
    '12 Tue, 09:00 – 17:00, 8h 00m',
    '11 Mon, No clock events, No record, Permission 09:00 – 10:00',
    '8 Fri, No clock events, No record',
    '7 Thu, 08:55 – ?, 3h 05m · Incomplete, Missing clock-out',
  ]);
  for (const total of ['11 – 17 Jan, 8h 00m worked', '4 – 10 Jan, 3h 05m worked', 'Worked 11h 05m', 'Days present 2']) {
    expect(screen.getByLabelText(total)).toBeOnTheScreen();
  }
  expect(await card('Next month')).toBeDisabled();
  await press('Previous month');
  await see('Nothing recorded this month');
  await press('Next month');
  await press(/^8 Fri/);
  await see('No clock events on this day');
  await see('No record');
});

test('a day’s page shows the seconds that explain its hours or its lateness, and no others', async () => {
  await work(at, '2027-01-05 09:00:50', '2027-01-05 17:00:10', '2027-01-06 09:10:30', '2027-01-06 17:00:40');
  await at.server.setTime(jakarta(`${MONDAY} 08:00`));
  await openApp(at.server, at.person, { path: '/history' });
  await press('5 Tue, 09:00 – 17:00, 7h 59m');
  await see('09:00:50');
  await see('17:00:10');
  await press('Back');
  await press('6 Wed, 09:10 – 17:00, 7h 50m, Late');
  await see('09:10:30');
  expect(screen.queryByText('17:00:40')).toBeNull();
});

test('offline, a day that was never opened shows the taps that the phone kept, and later days are not called missed', async () => {
  await openApp(at.server, at.person);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }]);
  await nothingPending();
  await moveClocks(at.server, jakarta(`${MONDAY} 17:00`));
  await clock('Clock Out');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
  await nothingPending();
  await moveClocks(at.server, jakarta('2027-01-13 08:00'));
  await restartApp('/history');
  await savedInCache(at.person, 'briefs');

  await network.setConnected(false);
  await moveClocks(at.server, jakarta('2027-01-15 08:00'));
  await restartApp('/history');
  await card('12 Tue, No clock events, No record');
  expect(screen.queryByRole('button', { name: /^1[34] / })).toBeNull();
  await press(/^11 Mon, .*, 8h 06m$/);
  expect(await see('30 m from Head office · ±12 m')).toHaveLength(2);
});
