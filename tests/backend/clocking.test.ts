import { addCompany, jakarta, metresAway, ok, SITE, type Person, type TestCompany } from '../support/company';
import { startServer, type TestServer } from '../support/server';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

let server: TestServer;
let company: TestCompany;
let person: Person;

const at = (dateAndTime: string) => server.setTime(jakarta(dateAndTime));
const tappedAt = (dateAndTime: string) => ({ deviceTime: jakarta(dateAndTime) });

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${MONDAY} 08:00`) });
  company = await addCompany(server);
});

beforeEach(async () => {
  await at(`${MONDAY} 09:00`);
  person = await company.addPerson();
});

describe('hours', () => {
  test('a day in Los Angeles that crosses midnight UTC is one day', async () => {
    const { admin } = await addCompany(server, { timezone: 'America/Los_Angeles' });
    await server.setTime('2027-01-11T16:00Z');
    await ok(admin.clock('in'));
    await server.setTime('2027-01-12T00:30Z');
    await ok(admin.clock('out'));
    const { days } = await ok(admin.api.get('/attendance?month=2027-01'));
    expect(days).toMatchObject([{ date: MONDAY, workedMinutes: 510, flags: [] }]);
  });

  test('the hour that Berlin repeats in October is paid', async () => {
    await server.setTime('2026-10-25T00:30+02:00');
    const { admin } = await addCompany(server, { timezone: 'Europe/Berlin' });
    await ok(admin.clock('in'));
    await server.setTime('2026-10-25T06:30+01:00');
    await ok(admin.clock('out'));
    expect(await admin.day('2026-10-25')).toMatchObject({ workedMinutes: 420, flags: [] });
  });

  test('an In and an Out that arrive together keep their own times', async () => {
    await at(`${MONDAY} 18:00`);
    await ok(person.clock('in', tappedAt(`${MONDAY} 09:00`)));
    await ok(person.clock('out', tappedAt(`${MONDAY} 17:00`)));
    expect(await person.day(MONDAY)).toMatchObject({
      clockIn: jakarta(`${MONDAY} 09:00`),
      clockOut: jakarta(`${MONDAY} 17:00`),
      workedMinutes: 480,
      flags: ['late', 'delayed'],
      awaitingReview: ['late', 'delayed'],
    });
  });

  test('a day is rounded once, not pair by pair', async () => {
    for (const [time, kind] of [
      ['09:00:00', 'in'],
      ['10:00:20', 'out'],
      ['11:00:00', 'in'],
      ['12:00:20', 'out'],
    ] as const) {
      await at(`${MONDAY} ${time}`);
      await ok(person.clock(kind));
    }
    expect((await person.day(MONDAY)).workedMinutes).toBe(121);
  });
});

describe('lateness', () => {
  test.each([
    ['09:10:00', []],
    ['09:10:01', ['late']],
  ])('an In that arrives at %s has the flags %j, and the In after lunch changes nothing', async (time, flags) => {
    await at(`${MONDAY} ${time}`);
    expect((await ok(person.clock('in'))).flags).toEqual(flags);
    await at(`${MONDAY} 12:00`);
    await ok(person.clock('out'));
    await at(`${MONDAY} 13:00`);
    expect((await ok(person.clock('in'))).flags).toEqual([]);
    expect(await person.day(MONDAY)).toMatchObject({ flags, awaitingReview: [] });
  });

  test('a slow phone clock hides nothing', async () => {
    await at(`${MONDAY} 09:40`);
    const slow = jakarta(`${MONDAY} 08:55`);
    const event = await ok(person.clock('in', { deviceTime: slow, sentAt: slow }));
    expect(event).toMatchObject({ occurredAt: jakarta(`${MONDAY} 09:40`), flags: ['late'] });
  });

  test('nobody is late on a day off or a holiday', async () => {
    await at('2027-01-10 08:00');
    const { admin } = await addCompany(server);
    await ok(admin.api.post('/admin/holidays', { date: MONDAY, name: 'Sample holiday' }));
    for (const date of ['2027-01-10', MONDAY]) {
      await at(`${date} 11:00`);
      expect((await ok(admin.clock('in'))).flags).toEqual([]);
    }
    await at(`${TUESDAY} 11:00`);
    expect((await ok(admin.clock('in'))).flags).toEqual(['late']);
  });

  test('changing the start time or moving the site leaves past days alone', async () => {
    const { admin, site } = await addCompany(server);
    await ok(admin.clock('in'));
    const before = await admin.day(MONDAY);
    await ok(admin.api.patch('/admin/company', { workStart: '07:00', graceMinutes: 0 }));
    await ok(admin.api.patch(`/admin/locations/${site.id}`, metresAway(5000)));
    await at(`${MONDAY} 17:00`);
    await ok(admin.clock('out', metresAway(5000)));
    const after = await admin.day(MONDAY);
    expect(after).toMatchObject({ flags: [], lateness: null });
    expect(after.events[0]).toEqual(before.events[0]);
    await at(`${TUESDAY} 08:00`);
    expect((await ok(admin.clock('in', metresAway(5000)))).flags).toEqual(['late']);
  });
});

describe("the phone's clock", () => {
  test.each([
    [-12 * 3600, false],
    [-12 * 3600 - 1, true],
    [12 * 3600 + 1, true],
  ])('a deviceTime %i s from arrival needs review: %s', async (seconds, needsReview) => {
    const deviceTime = new Date(server.now() + seconds * 1000).toISOString();
    const event = await ok(person.clock('in', { deviceTime, sentAt: undefined }));
    expect(event.flags.includes('needs_review')).toBe(needsReview);
    expect(event.occurredAt).toBe(seconds < 0 ? deviceTime : event.serverTime);
  });

  test('an event from last year is stored on its own day', async () => {
    await ok(person.clock('in', tappedAt('2026-03-02 08:00')));
    expect((await person.day('2026-03-02')).flags).toEqual(['missing_clock_out', 'late', 'needs_review', 'delayed']);
  });
});

describe('midnight', () => {
  test('a forgotten clock-out is flagged at midnight and does not block the next day', async () => {
    await ok(person.clock('in'));
    await at(`${MONDAY} 23:59:59`);
    expect(await person.day(MONDAY)).toMatchObject({ incomplete: false, flags: [] });
    await at(`${TUESDAY} 00:00`);
    expect(await person.day(MONDAY)).toMatchObject({ incomplete: true, clockOut: null, flags: ['missing_clock_out'] });
    await at(`${TUESDAY} 09:05`);
    expect((await person.clock('in')).status).toBe(201);
    const { days } = await ok(person.api.get('/attendance/today'));
    expect(days.map((day: any) => [day.date, day.incomplete])).toEqual([
      [MONDAY, true],
      [TUESDAY, false],
    ]);
  });

  test("an Out past midnight needs a note and counts for the In's day", async () => {
    await at(`${MONDAY} 22:00`);
    await ok(person.clock('in'));
    await at(`${TUESDAY} 06:00`);
    expect((await person.clock('out')).data.fields.note).toMatch(/past midnight/);
    await ok(person.clock('out', { note: 'Night shift' }));
    expect(await person.day(MONDAY)).toMatchObject({ workedMinutes: 480, flags: ['late', 'overnight'] });
    expect(await person.day(TUESDAY)).toBeUndefined();
  });

  test('an Out past both 16 hours after the In and 4 after midnight closes nothing', async () => {
    await ok(person.clock('in'));
    await at(`${TUESDAY} 04:00:01`);
    expect((await person.clock('out', { note: 'Forgot' })).status).toBe(409);
    expect((await person.day(MONDAY)).incomplete).toBe(true);
  });

  test("an In that falls inside last night's shift is refused, so no minute counts twice", async () => {
    await at(`${MONDAY} 22:00`);
    await ok(person.clock('in'));
    await at(`${TUESDAY} 06:00`);
    await ok(person.clock('out', { note: 'Night shift' }));
    expect((await person.clock('in', tappedAt(`${TUESDAY} 05:00`))).status).toBe(409);
  });

  test('an Out past midnight that came before its In is stored on retry and leaves no trace on the next day', async () => {
    await at(`${TUESDAY} 06:00`);
    const out = person.tap('out', { note: 'Night shift' });
    expect((await person.api.post('/attendance-events', out)).status).toBe(409);
    await ok(person.clock('in', tappedAt(`${MONDAY} 22:00`)));
    await ok(person.api.post('/attendance-events', out));
    expect((await person.day(MONDAY)).workedMinutes).toBe(480);
    expect(await person.day(TUESDAY)).toBeUndefined();
  });
});

describe('order', () => {
  test('one clientId sent many times at once is one event', async () => {
    const tap = person.tap('in');
    const replies = await Promise.all(Array.from({ length: 8 }, () => person.api.post('/attendance-events', tap)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 200, 200, 200, 200, 200, 201]);
    for (const reply of replies) expect(reply.data).toEqual(replies[0]!.data);
    expect((await person.day(MONDAY)).events).toHaveLength(1);
  });

  test('of two Ins at once, one is stored and the other kept apart', async () => {
    const replies = await Promise.all([person.clock('in'), person.clock('in')]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
    const day = await person.day(MONDAY);
    expect([day.events.length, day.refused.length, day.flags]).toEqual([1, 1, ['refused_event']]);
  });

  test('a refused tap is kept once, and stops being flagged when a retry stores it', async () => {
    await at(`${MONDAY} 17:00`);
    const out = person.tap('out');
    for (let tries = 0; tries < 2; tries++) {
      const { status, data } = await person.api.post('/attendance-events', out);
      expect([status, data.message]).toEqual([409, 'You were not clocked in at that time.']);
    }
    expect(await person.day(MONDAY)).toMatchObject({ events: [], refused: [{ clientId: out.clientId }] });
    await ok(person.clock('in', tappedAt(`${MONDAY} 09:00`)));
    await ok(person.api.post('/attendance-events', out));
    expect(await person.day(MONDAY)).toMatchObject({ workedMinutes: 480, refused: [], flags: ['late', 'delayed'] });
  });

  test('an event up to a minute before the last one takes its time; an earlier one is refused', async () => {
    await ok(person.clock('in'));
    expect((await person.clock('out', tappedAt(`${MONDAY} 08:58:59`))).status).toBe(409);
    const out = await ok(person.clock('out', tappedAt(`${MONDAY} 08:59:00`)));
    expect(out.occurredAt).toBe(jakarta(`${MONDAY} 09:00`));
  });
});

describe('location', () => {
  test('the server judges the position itself, whatever the caller claims', async () => {
    const claim = { ...metresAway(2000), withinRadius: true, distanceM: 1 };
    expect((await person.clock('in', { ...claim, note: '  ' })).data.fields.note).toMatch(/why you are away/);
    expect(await ok(person.clock('in', { ...claim, note: 'At a client' }))).toMatchObject({
      withinRadius: false,
      distanceM: 2000,
      locationId: company.site.id,
      flags: ['outside_radius'],
    });
  });

  test.each([
    [{ accuracyM: 101 }, 'poor_accuracy'],
    [{ lat: null, lng: null, accuracyM: null }, 'no_location'],
  ])('%j needs a note and is flagged %s', async (fix, flag) => {
    expect((await person.clock('in', fix)).status).toBe(422);
    expect(await ok(person.clock('in', { ...fix, note: 'Basement' }))).toMatchObject({ ...fix, flags: [flag] });
  });

  test('with no site assigned, or only an archived one, a note is needed', async () => {
    const closed = await ok(company.admin.api.post('/admin/locations', { ...SITE, name: 'Closed office' }));
    const roamer = await company.addPerson({ locationIds: [closed.id] });
    await ok(company.admin.api.patch(`/admin/locations/${closed.id}`, { archived: true }));
    expect((await roamer.clock('in')).data.fields.note).toMatch(/no work location/);
    const event = await ok(roamer.clock('in', { note: 'On the road' }));
    expect(event).toMatchObject({ locationId: null, distanceM: null, flags: ['outside_radius'] });
  });

  test('a mocked fix is flagged, and so is a browser unless HR switched that off', async () => {
    expect((await ok(person.clock('in', { mocked: true, platform: 'web' }))).flags).toEqual(['mock_location']);
    const { admin } = await addCompany(server, { flagBrowser: true });
    expect((await ok(admin.clock('in', { platform: 'web' }))).flags).toEqual(['browser']);
  });
});

describe('bad input is refused by name and stores nothing', () => {
  afterEach(async () => expect(await person.day(MONDAY)).toBeUndefined());

  test.each([
    ['lat', { lat: 91 }],
    ['lat', { lat: '1' }],
    ['lng', { lng: null }],
    ['kind', { kind: undefined }],
    ['clientId', { clientId: 'abc' }],
    ['deviceTime', { deviceTime: '2027-02-30T09:00:00Z' }],
    ['deviceTime', { deviceTime: '0001-01-01T00:00:00Z' }],
    ['accuracyM', { accuracyM: -1 }],
    ['note', { note: 'x'.repeat(1001) }],
  ])('%s in %#', async (field, change) => {
    const { status, data } = await person.clock('in', change);
    expect([status, Object.keys(data.fields)]).toEqual([422, [field]]);
    expect(data.message).toContain(field);
  });

  test('a 1 MB note', async () => {
    const { status, data } = await person.clock('in', { note: 'x'.repeat(1_000_000) });
    expect([status, data.message]).toEqual([413, 'The request is larger than 256 kB.']);
  });

  test('broken JSON', async () => {
    const headers = { 'Content-Type': 'application/json' };
    const { status, data } = await person.api.post('/attendance-events', Buffer.from('{"kind":'), { headers });
    expect([status, data.message]).toEqual([400, 'The request body is not valid JSON.']);
  });

  test("someone else's clientId", async () => {
    const colleague = await company.addPerson();
    const { clientId } = await ok(colleague.clock('in'));
    const { status, data } = await person.clock('in', { clientId: clientId.toUpperCase() });
    expect([status, data]).toEqual([
      422,
      { code: 'invalid', message: expect.any(String), fields: { clientId: expect.any(String) } },
    ]);
  });

  test('a month that is not one', async () => {
    expect((await person.api.get('/attendance?month=2027-13')).data.fields).toEqual({
      month: 'Enter a month as YYYY-MM.',
    });
  });
});
