import { randomUUID } from 'node:crypto';
import { addCompany, jakarta, metresAway, ok, SITE, type Person, type TestCompany } from '../support/company';
import { addLeaveType, ask, decide, leave } from '../support/requests';
import { startServer, type TestServer } from '../support/server';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-11', '2027-01-12', '2027-01-13'];

let server: TestServer;
let company: TestCompany;
let person: Person;

const at = (dateAndTime: string) => server.setTime(jakarta(dateAndTime));
const change = (fields: object) => ok(company.admin.api.patch(`/admin/employees/${person.id}`, fields));
const accept = (date: string) => ok(company.admin.api.post(`/team/${person.id}/days/${date}/accept`));
const waiting = async () => (await ok(company.admin.api.get('/team/flags/count?scope=company'))).total;

async function work(date: string, from: string, to: string, more: object = {}) {
  await at(`${date} ${from}`);
  await ok(person.clock('in', more));
  await at(`${date} ${to}`);
  await ok(person.clock('out', more));
  return person.day(date);
}

beforeAll(async () => {
  server = await startServer();
});

beforeEach(async () => {
  await at(`${MONDAY} 09:00`);
  company = await addCompany(server, { flagBrowser: true });
  person = await company.addPerson();
});

test('a day of 23 h 50 min awaits review as long, and one of 14 h does not', async () => {
  expect(await work(MONDAY, '00:05', '23:55')).toMatchObject({ workedMinutes: 1430, awaitingReview: ['long_day'] });
  expect((await work(TUESDAY, '08:00', '22:00')).flags).toEqual([]);
});

test('work on a full day of leave awaits review', async () => {
  await ok(decide(company.admin, await ask(person, leave(await addLeaveType(company), MONDAY))));
  expect((await work(MONDAY, '09:00', '17:00')).awaitingReview).toEqual(['on_leave']);
});

test('an event outside the employment is flagged, also when the dates change afterwards', async () => {
  await change({ joinDate: '2027-01-14' });
  expect((await work(MONDAY, '09:00', '17:00')).awaitingReview).toEqual(['not_employed']);
  await change({ joinDate: '2027-01-04' });
  expect([(await person.day(MONDAY)).flags, await waiting()]).toEqual([[], 0]);
  await change({ status: 'inactive', leavingDate: '2027-01-08' });
  expect(await waiting()).toBe(1);
});

describe("the phone's clock", () => {
  test('an Out whose clock was set back before sending is flagged, with what the clock read', async () => {
    await ok(person.clock('in'));
    await at(`${MONDAY} 17:00`);
    const times = { deviceTime: jakarta(`${MONDAY} 13:00`), sentAt: jakarta(`${MONDAY} 09:30`) };
    expect(await ok(person.clock('out', times))).toMatchObject({ ...times, flags: ['clock_changed'] });
    expect(await person.day(MONDAY)).toMatchObject({ awaitingReview: ['clock_changed'], events: [{}, times] });
  });

  test.each([
    ['08:54', true, ['clock_changed', 'delayed']],
    ['08:56', true, ['delayed']],
    ['08:54', false, []],
  ])('a clock that reads %s at 09:00, on a tap that waited: %s, gives %j', async (time, waited, flags) => {
    const read = jakarta(`${MONDAY} ${time}`);
    expect((await ok(person.clock('in', { deviceTime: read, sentAt: read, waited }))).flags).toEqual(flags);
  });
});

test('a tap that waited is stored without the note that its screen never asked for', async () => {
  expect((await ok(person.clock('in', { ...metresAway(900), waited: true }))).flags).toEqual([
    'outside_radius',
    'delayed',
  ]);
});

test('one phone that clocks for two people on one date flags both days, naming the other', async () => {
  const [deviceId, colleague] = [randomUUID(), await company.addPerson({ fullName: 'Sample Colleague' })];
  const stranger = (await addCompany(server)).admin;
  await Promise.all([ok(person.clock('in', { deviceId })), ok(stranger.clock('in', { deviceId }))]);
  await ok(colleague.clock('in', { deviceId }));
  for (const [own, { id, fullName }] of [
    [person, colleague],
    [colleague, person],
  ] as const) {
    expect(await own.day(MONDAY)).toMatchObject({
      awaitingReview: ['shared_device'],
      events: [{ sharedWith: [{ id, fullName }] }],
    });
  }
  expect([await waiting(), (await stranger.day(MONDAY)).flags]).toEqual([2, []]);
  expect((await work(TUESDAY, '09:00', '17:00', { deviceId })).flags).toEqual([]);
});

test('a browser is reviewed once, and another browser again', async () => {
  const browser = { platform: 'web', deviceId: randomUUID(), device: 'Safari on iPhone' };
  expect((await work(MONDAY, '09:00', '17:00', browser)).events[0].device).toBe('Safari on iPhone');
  await work(TUESDAY, '09:00', '17:00', browser);
  expect(await waiting()).toBe(2);
  await accept(MONDAY);
  expect(await work(WEDNESDAY, '09:00', '17:00', browser)).toMatchObject({ flags: ['browser'], awaitingReview: [] });
  expect(await waiting()).toBe(0);
  expect((await work('2027-01-14', '09:00', '17:00', { ...browser, deviceId: randomUUID() })).awaitingReview).toEqual([
    'browser',
  ]);
});

test('someone who works off site still gives a note, and awaits no review', async () => {
  const away = { ...metresAway(900), note: 'At a customer' };
  await work(MONDAY, '09:00', '17:00', away);
  await change({ offSite: true });
  expect((await person.clock('in', metresAway(900))).status).toBe(422);
  expect(await work(TUESDAY, '09:00', '17:00', away)).toMatchObject({ flags: ['outside_radius'], awaitingReview: [] });
  expect(await waiting()).toBe(0);
});

test('outside the nearest site but inside another needs no typing and no review', async () => {
  const add = (fields: object) => ok(company.admin.api.post('/admin/locations', { ...SITE, ...fields }));
  const sites = [
    await add({ name: 'Plant', radiusM: 500 }),
    await add({ name: 'Gate', radiusM: 50, ...metresAway(550) }),
  ];
  await change({ locationIds: sites.map(({ id }) => id) });
  expect(await work(MONDAY, '09:00', '17:00', metresAway(400))).toMatchObject({
    flags: ['outside_radius'],
    awaitingReview: [],
    events: [{ site: { name: 'Gate' }, withinRadius: false, note: 'At Plant' }, {}],
  });
});

test('someone who came at 08:50 can still clock out at 01:00', async () => {
  await at(`${MONDAY} 08:50`);
  await ok(person.clock('in'));
  await at(`${TUESDAY} 01:00`);
  await ok(person.clock('out', { note: 'Stock-taking' }));
  expect(await person.day(MONDAY)).toMatchObject({ workedMinutes: 970, flags: ['long_day', 'overnight'] });
});

test('a tap is held back while the one that it follows is missing', async () => {
  const first = person.tap('in');
  expect((await person.clock('out', { follows: first.clientId })).data.code).toBe('earlier_tap_missing');
  expect(await person.day(MONDAY)).toBeUndefined();
  await ok(person.api.post('/attendance-events', first));
  await ok(person.clock('out', { follows: first.clientId }));
});

test('a receipt dates only the tap that it was given for', async () => {
  const colleague = await company.addPerson();
  const { receipt, deviceTime } = await ok(colleague.clock('in'));
  await at(`${MONDAY} 11:00`);
  expect((await ok(person.clock('in', { receipt, deviceTime }))).flags).toEqual(['late', 'delayed']);
});

test('1,000 taps out of order leave a small day that can be accepted, and others clock meanwhile', async () => {
  const flood = Array.from({ length: 20 }, async () => {
    const statuses = [];
    for (let i = 0; i < 50; i++) statuses.push((await person.clock('out', { note: 'x'.repeat(1000) })).status);
    return statuses;
  });
  await ok(company.admin.clock('in'));
  expect(new Set((await Promise.all(flood)).flat())).toEqual(new Set([409]));
  expect((await person.day(MONDAY)).refused).toHaveLength(20);
  expect(JSON.stringify(await ok(company.admin.api.get('/team/flags?scope=company'))).length).toBeLessThan(50_000);
  expect((await accept(MONDAY)).awaitingReview).toEqual([]);
  await ok(person.clock('in'));
});

test('a day that is full of taps refuses the next, and can still be corrected', async () => {
  for (let i = 0; i < 100; i++) await ok(person.clock(i % 2 ? 'out' : 'in'));
  expect(await person.clock('in')).toMatchObject({ status: 422, data: { code: 'day_full' } });
  const correction = { kind: 'in', at: jakarta(`${MONDAY} 08:00`), reason: 'Came early' };
  await ok(company.admin.api.post(`/team/${person.id}/days/${MONDAY}/corrections`, correction));
});

test('a month in brief holds the same figures, and whole only the days with something to explain', async () => {
  const { events, ...ordinary } = await work(MONDAY, '09:30', '17:00');
  const noted = await work(TUESDAY, '09:00', '17:00', { note: 'Training' });
  await at(`${WEDNESDAY} 09:00`);
  const { days, briefs } = await ok(person.api.get('/attendance?month=2027-01&brief=true'));
  expect([days, briefs]).toMatchObject([[noted], [{ date: MONDAY, workedMinutes: 450, flags: ['late'] }]]);
  expect(ordinary).toMatchObject(briefs[0]);
  expect((await ok(person.api.get(`/attendance/${MONDAY}`))).events).toEqual(events);
});
