import { screen } from '@testing-library/react-native';
import { jakarta, ok } from '../support/company';
import { addPattern, assign, NIGHTS, week } from '../support/patterns';
import { gone, moveClocks, openApp, press, restartApp, savedInCache, see, type } from './support/app';
import { network } from './support/hardware/network';
import {
  clock,
  MONDAY,
  nothingPending,
  openAndGoOffline,
  recorded,
  sampleWorkplace,
  TUESDAY,
  work,
} from './support/workplace';

const at = sampleWorkplace();

async function follow(...pattern: [days: ReturnType<typeof week>, more?: object]) {
  await assign(at.company, [at.person], await addPattern(at.company, ...pattern));
}

test('at the company’s midnight the button becomes Clock In, and yesterday’s shift can be closed with a note', async () => {
  await at.server.setTime(jakarta(`${MONDAY} 22:00`));
  await ok(at.person.clock('in'));
  await openApp(at.server, at.person);
  await see('Clock Out');
  await moveClocks(at.server, jakarta(`${TUESDAY} 06:00`));
  await see('Tuesday 12 January');
  await see('Clock In');
  await press('Clock out of yesterday’s shift');
  await see('This records 8h 00m');
  await see(/^Say why your shift ran past midnight/);
  await type('Note', 'Night shift');
  await press('Submit');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out', flags: ['overnight'] }]);
  expect((await at.person.day(MONDAY)).workedMinutes).toBe(480);
  expect(screen.queryAllByText('Clock out of yesterday’s shift')).toHaveLength(0);
});

test('a forgotten clock-out leaves yesterday incomplete, and Clock In works today', async () => {
  await ok(at.person.clock('in'));
  await at.server.setTime(jakarta(`${TUESDAY} 09:05`));
  await openApp(at.server, at.person);
  await see('Not clocked in');
  expect(screen.queryAllByText('Clock out of yesterday’s shift')).toHaveLength(0);
  await clock('Clock In');
  await recorded(at.person, [{ kind: 'in' }], TUESDAY);
  await press('History');
  await press('11 Mon, 08:54 – ?, Incomplete, Missing clock-out');
});

test('after midnight Home says since when, Clock In asks first, and the offer ends 16 hours after the In', async () => {
  await work(at, `${MONDAY} 17:00`);
  await at.server.setTime(jakarta(`${TUESDAY} 00:30`));
  await openApp(at.server, at.person);
  await see('Clocked in since yesterday 17:00');
  await see('7h 30m');
  await press('Clock In');
  await see(/^Your shift has been open since yesterday 17:00/);
  await press('Cancel');
  expect(screen.queryByText('Submit')).toBeNull();
  await press('Clock In');
  await press('Clock in anyway');
  await see('Submit');
  await press('Back');

  await moveClocks(at.server, jakarta(`${TUESDAY} 09:01`));
  await see('Not clocked in');
  await gone('Clock out of yesterday’s shift');
});

test('someone who came at 08:50 and still works at 01:00 can clock out', async () => {
  await work(at, `${MONDAY} 08:50`);
  await at.server.setTime(jakarta(`${TUESDAY} 01:00`));
  await openApp(at.server, at.person);
  await press('Clock out of yesterday’s shift');
  await see('This records 16h 10m');
  await type('Note', 'Stock-taking');
  await press('Submit');
  await recorded(at.person, [{ kind: 'in' }, { kind: 'out' }]);
  expect(await at.person.day(MONDAY)).toMatchObject({ workedMinutes: 970, flags: ['long_day', 'overnight'] });
});

test('a night worker stays clocked in past midnight, offline too, and a night with a break is one day', async () => {
  await follow(NIGHTS);
  await work(at, `${MONDAY} 21:55:30`);
  await openAndGoOffline(at);
  await see('22:00 – 06:00');
  await savedInCache(at.person, 'occurredAt');
  await moveClocks(at.server, jakarta(`${TUESDAY} 02:00`));
  await restartApp();
  await see('Clocked in');
  await see('Mon · 22:00 – 06:00');
  await network.setConnected(true);

  const taps = [
    ['02:00', 'Clock Out'],
    ['02:30', 'Clock In'],
    ['06:00', 'Clock Out'],
  ] as const;
  for (const [index, [time, button]] of taps.entries()) {
    await moveClocks(at.server, jakarta(`${TUESDAY} ${time}:30`));
    await clock(button);
    await recorded(at.person, Array(index + 2).fill({ note: null, flags: [] }));
    await nothingPending();
  }
  await press('History');
  await screen.findByRole('button', { name: '11 Mon, 21:55 – 06:00, 7h 35m' });
  expect(screen.queryByRole('button', { name: /^12 Tue/ })).toBeNull();
});

test('offline, Home and History follow a pattern’s days and its time zone, which they name', async () => {
  await follow(week({ start: '09:00', end: '17:00' }, '-xxxxx-'), { timezone: 'Asia/Jayapura' });
  await openAndGoOffline(at);
  await restartApp();
  await see('Day off');
  await see('Jayapura time');
  await see(/^10:5[45]$/);
  await moveClocks(at.server, jakarta(`${MONDAY} 22:00`));
  await see('Tuesday 12 January');
  await see('09:00 – 17:00');
  await moveClocks(at.server, jakarta(`${TUESDAY} 07:30`));
  await clock('Clock In');
  await press('History');
  await see('In Jayapura time');
  await screen.findByRole('button', { name: '12 Tue, 09:30 – now, Pending sync, Late' });
});
