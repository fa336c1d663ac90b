import { addCompany, jakarta, metresAway, ok, type Person, type TestCompany } from '../support/company';
import { startServer, type TestServer } from '../support/server';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const AWAY = { ...metresAway(500), note: 'At a customer' };

let server: TestServer;
let company: TestCompany;
let manager: Person;
let employee: Person;

const at = (dateAndTime: string) => server.setTime(jakarta(dateAndTime));
const dayOf = (person: Person) => `/team/${person.id}/days/${MONDAY}`;
const accept = (input: object = {}) => manager.api.post(`${dayOf(employee)}/accept`, input);
const correct = (input: object) => manager.api.post(`${dayOf(employee)}/corrections`, { reason: 'Agreed', ...input });
const add = (kind: string, dateAndTime: string) => correct({ kind, at: jakarta(dateAndTime) });
const flaggedDates = async () => (await ok(manager.api.get('/team/flags'))).items.map((day: any) => day.date);

async function clockAt(dateAndTime: string, kind: 'in' | 'out', more?: object) {
  await at(dateAndTime);
  return ok(employee.clock(kind, more));
}

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${MONDAY} 08:00`) });
  company = await addCompany(server);
});

beforeEach(async () => {
  await at(`${MONDAY} 09:00`);
  ({ manager, employee } = await company.addTeam());
});

describe('who reviews', () => {
  const attempts = (reviewer: Person, person: Person) =>
    Promise.all([
      reviewer.api.post(`${dayOf(person)}/accept`),
      reviewer.api.post(`${dayOf(person)}/corrections`, {
        kind: 'in',
        at: jakarta(`${MONDAY} 08:00`),
        reason: 'Early',
      }),
      reviewer.api.post(`/team/${person.id}/accept-all`),
    ]).then((answers) => answers.map(({ status }) => status));

  test('nobody reviews their own day, not even HR', async () => {
    for (const person of [employee, manager, company.admin]) {
      await ok(person.clock('in', AWAY));
      expect(await attempts(person, person)).toEqual([403, 403, 403]);
    }
    const { items } = await ok(company.admin.api.get('/team/flags?scope=company'));
    const waiting = items.map((day: any) => day.employeeId);
    expect(waiting).toEqual(expect.arrayContaining([employee.id, manager.id]));
    expect(waiting).not.toContain(company.admin.id);
  });

  test('a flagged day follows the employee to a new manager, and HR can still review it', async () => {
    await ok(employee.clock('in', AWAY));
    const next = await company.addPerson({ isApprover: true });
    expect(await attempts(next, employee)).toEqual([403, 403, 403]);
    await ok(company.admin.api.patch(`/admin/employees/${employee.id}`, { managerId: next.id }));
    expect(await attempts(manager, employee)).toEqual([403, 403, 403]);
    expect(await flaggedDates()).toEqual([]);
    expect((await ok(next.api.get('/team/flags'))).items).toMatchObject([{ employeeId: employee.id }]);
    expect(await attempts(company.admin, employee)).toEqual([200, 201, 200]);
  });

  test('a manager without approver rights reviews nothing', async () => {
    await ok(company.admin.api.patch(`/admin/employees/${manager.id}`, { isApprover: false }));
    expect(await attempts(manager, employee)).toEqual([403, 403, 403]);
  });
});

describe('accepting', () => {
  test('covers the flags present then, and a new one of the same kind reopens the day', async () => {
    await ok(employee.clock('in', AWAY));
    expect(await ok(accept({ note: 'Known visit' }))).toMatchObject({
      flags: ['outside_radius'],
      awaitingReview: [],
      reviews: [{ note: 'Known visit', author: { id: manager.id }, createdAt: jakarta(`${MONDAY} 09:00`) }],
    });
    expect(await flaggedDates()).toEqual([]);
    await clockAt(`${MONDAY} 17:00`, 'out', AWAY);
    expect((await employee.day(MONDAY)).awaitingReview).toEqual(['outside_radius']);
    expect(await flaggedDates()).toEqual([MONDAY]);
  });

  test('is refused when a flag arrived after the manager looked', async () => {
    await ok(employee.clock('in', AWAY));
    const { reviewKeys } = await ok(manager.api.get(dayOf(employee)));
    await clockAt(`${MONDAY} 17:00`, 'out', { mocked: true });
    expect((await accept({ reviewKeys })).status).toBe(409);
    expect((await employee.day(MONDAY)).reviews).toEqual([]);
  });

  test('leaves a day late until the manager excuses it', async () => {
    await clockAt(`${MONDAY} 12:10`, 'in', { deviceTime: jakarta(`${MONDAY} 08:55`) });
    expect(await ok(accept())).toMatchObject({ lateness: 'late', awaitingReview: [] });
    await ok(accept({ excuseLate: true }));
    expect(await employee.day(MONDAY)).toMatchObject({ lateness: 'excused', flags: ['delayed'] });
  });

  test("all at once clears one person's days, except a day that the manager has not seen", async () => {
    const colleague = await company.addPerson({ managerId: manager.id });
    await ok(colleague.clock('in', AWAY));
    await ok(employee.clock('in', AWAY));
    await clockAt(`${MONDAY} 17:00`, 'out');
    await clockAt(`${TUESDAY} 09:00`, 'in', AWAY);
    const { items } = await ok(manager.api.get(`/team/flags?employeeId=${employee.id}`));
    await clockAt(`${TUESDAY} 17:00`, 'out');
    await clockAt('2027-01-13 09:00', 'in', AWAY);

    const acceptAll = (input: object) => ok(manager.api.post(`/team/${employee.id}/accept-all`, input));
    expect(await acceptAll({ reviewKeys: items.flatMap((day: any) => day.reviewKeys) })).toEqual({
      accepted: 2,
      skipped: [{ employeeId: employee.id, date: '2027-01-13', reason: 'day_changed' }],
    });
    expect(await acceptAll({})).toEqual({ accepted: 1, skipped: [] });
    expect((await ok(manager.api.get('/team/flags'))).items).toMatchObject([{ employeeId: colleague.id }]);
  });
});

describe('correcting', () => {
  test('a tap from a phone set back to 06:00 is voided and replaced, and stays on record', async () => {
    const tap = await clockAt(`${MONDAY} 09:05`, 'in', { deviceTime: jakarta(`${MONDAY} 06:00`) });
    expect(tap.flags).toEqual(['delayed']);
    await clockAt(`${MONDAY} 17:05`, 'out');
    await ok(correct({ voidEventId: tap.id }));
    await ok(add('in', `${MONDAY} 09:05`));

    const day = await employee.day(MONDAY);
    expect(day).toMatchObject({ clockIn: jakarta(`${MONDAY} 09:05`), workedMinutes: 480, awaitingReview: [] });
    expect(day.events[0]).toMatchObject({ id: tap.id, occurredAt: jakarta(`${MONDAY} 06:00`), voided: true });
    expect(day.corrections).toMatchObject(
      ['void', 'add'].map((action) => ({ action, reason: 'Agreed', author: { id: manager.id } })),
    );
    expect((await correct({ voidEventId: tap.id })).status).toBe(409);
  });

  test('an empty day gets its hours, once', async () => {
    await at(`${TUESDAY} 09:00`);
    await ok(add('in', `${MONDAY} 09:00`));
    await ok(add('out', `${MONDAY} 17:00`));
    expect((await add('out', `${MONDAY} 17:00`)).status).toBe(409);
    expect(await employee.day(MONDAY)).toMatchObject({ workedMinutes: 480, incomplete: false, flags: [] });
  });

  test('a forgotten clock-out reaches the manager at midnight, and an added Out settles it', async () => {
    await ok(employee.clock('in'));
    await at(`${MONDAY} 23:59:59`);
    expect(await flaggedDates()).toEqual([]);
    await at(`${TUESDAY} 00:00`);
    expect((await ok(manager.api.get('/team/flags'))).items).toMatchObject([{ flags: ['missing_clock_out'] }]);
    expect(await ok(add('out', `${MONDAY} 17:00`))).toMatchObject({ workedMinutes: 480, flags: [] });
    expect(await flaggedDates()).toEqual([]);
  });

  test("an Out added past midnight counts on the In's day, up to 36 hours after it", async () => {
    await clockAt(`${MONDAY} 22:00`, 'in');
    await at('2027-01-13 18:00');
    expect((await add('out', '2027-01-13 10:01')).data.fields.at).toMatch(/36 hours/);
    const day = await ok(add('out', `${TUESDAY} 06:00`));
    expect(day).toMatchObject({ workedMinutes: 480, flags: expect.arrayContaining(['overnight']) });
    expect(await employee.day(TUESDAY)).toBeUndefined();
  });

  test.each([
    ['a time that has not come', { at: jakarta(`${MONDAY} 09:01`) }, 'at'],
    ['a time on another day', { at: jakarta('2027-01-08 09:00') }, 'at'],
    ['no reason', { at: jakarta(`${MONDAY} 08:00`), reason: ' ' }, 'reason'],
  ])('%s is refused, and nothing is stored', async (_name, input, field) => {
    const { status, data } = await correct({ kind: 'in', ...input });
    expect([status, Object.keys(data.fields)]).toEqual([422, [field]]);
    expect(await employee.day(MONDAY)).toBeUndefined();
  });
});
