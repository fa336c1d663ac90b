import fc from 'fast-check';
import moment from 'moment-timezone';
import { zoneChoices, zoneTable } from '@/backend/src/zoneRules';
import { instantAt, localDate, localTime, toInstant } from '@/domain/common/time';

const NOW = Date.parse('2027-01-11T16:30Z');

test.each([
  ['America/Vancouver', '09:30'],
  ['America/Edmonton', '10:30'],
  ['Africa/Casablanca', '16:30'],
  ['Asia/Kathmandu', '22:15'],
])('%s keeps its present time', (zone, time) => {
  expect(localTime(NOW, zone)).toBe(time);
  expect(instantAt('2027-01-11', time, zone)).toBe(NOW);
});

test.each([
  ['a repeated hour is the first', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['also east of Greenwich', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['also when it is half an hour', 'Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T14:45:00.000Z'],
  ['the hour after it is on the new time', 'Europe/Berlin', '2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
  ['a skipped time moves forward', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a skipped midnight stays on its date', 'America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00:00.000Z'],
])('%s', (_, zone, date, time, instant) => {
  expect(toInstant(instantAt(date, time, zone))).toBe(instant);
});

test('the lists that a client gets are short, and tell the time as the whole table does', () => {
  const names = zoneChoices(NOW).map(({ name }) => name);
  const zones = zoneTable(names, NOW);
  expect(Math.max(...names.map((name) => JSON.stringify(zones[name]).length))).toBeLessThan(700);

  jest.isolateModules(() => {
    jest.requireActual('@/domain/common/zones').learnZones({ zones });
    const client = jest.requireActual('@/domain/common/time');
    const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2032, 0) });
    fc.assert(
      fc.property(fc.constantFrom(...names), fc.noBias(instants), (zone, ms) => {
        const [date, time] = moment.tz(ms, zone).format('YYYY-MM-DD HH:mm').split(' ');
        expect([client.localDate(ms, zone), client.localTime(ms, zone)]).toEqual([date, time]);
        const first = client.instantAt(date, time, zone);
        expect([localDate(first, zone), localTime(first, zone), first <= ms]).toEqual([date, time, true]);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
