import { randomUUID } from 'node:crypto';
import { ok, type Person } from '../support/company';
import { event, on, refusalOf, reviewedTeam } from '../support/reviewing';

const at = reviewedTeam();
const OUT = { add: [event('out', '01-11 17:00')] };
const noticesOf = async (person: Person) => (await ok(person.api.get('/notifications?after=0&wait=0'))).items;

let clockIn: { id: string };
beforeEach(async () => {
  clockIn = await at.tap('01-11 09:00', 'in');
  await at.time('01-12 08:00');
});

test('a proposed Out counts only once approved, and approving twice adds one event', async () => {
  const fix = await ok(at.askFix('01-11', OUT));
  expect(fix).toMatchObject({ status: 'pending', date: '2027-01-11' });
  expect((await at.flagged({ flag: 'fix_requested' })).items).toMatchObject([
    { workedMinutes: 0, canAccept: false, afterFix: { workedMinutes: 480, incomplete: false, flags: [] } },
  ]);
  expect((await ok(at.accept('01-11'))).awaitingReview).toEqual(['fix_requested']);

  const answers = await Promise.all([at.decide(fix), at.decide(fix)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await at.employee.day('2027-01-11')).toMatchObject({
    workedMinutes: 480,
    flags: [],
    events: [{ kind: 'in' }, { kind: 'out' }],
    corrections: [{ reason: 'I forgot', author: { id: at.manager.id }, requestedBy: { id: at.employee.id } }],
    fixes: [{ status: 'approved', decidedBy: { id: at.manager.id } }],
  });
  expect((await at.flagged()).total).toBe(0);
});

test('one fix replaces a wrong time, given in any order, and its preview agrees', async () => {
  const change = { add: [event('out', '01-11 16:00'), event('in', '01-11 08:00')], voidEventIds: [clockIn.id] };
  const result = { clockIn: on('01-11 08:00'), workedMinutes: 480, incomplete: false };
  expect((await ok(at.employee.api.post('/attendance/2027-01-11/fixes/preview', change))).after).toMatchObject(result);
  const fix = await ok(at.askFix('01-11', change));
  expect((await at.day('01-11')).afterFix).toMatchObject(result);
  await ok(at.decide(fix, {}, at.admin));
  expect(await at.day('01-11')).toMatchObject(result);
});

test('one is open at a time, until its owner cancels it', async () => {
  const fix = await ok(at.askFix('01-11', OUT));
  expect((await at.askFix('01-11', { add: [event('out', '01-11 18:00')] })).status).toBe(409);
  expect((await at.manager.api.post(`/fixes/${fix.id}/cancel`)).status).toBe(403);
  expect((await ok(at.employee.api.post(`/fixes/${fix.id}/cancel`))).status).toBe('cancelled');
  expect(await noticesOf(at.manager)).toEqual([]);
  expect((await refusalOf(at.decide(fix))).message).toBe('This fix is already cancelled.');
  await ok(at.askFix('01-11', OUT));
});

test('a repeated clientId gives the same fix, and never hides an edit', async () => {
  const clientId = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => at.askFix('01-11', { ...OUT, clientId })));
  expect([first!.status, second!.status].sort()).toEqual([200, 201]);
  expect(first!.data).toEqual(second!.data);
  expect((await at.askFix('01-11', { add: [event('out', '01-11 18:00')], clientId })).status).toBe(409);
  expect(await noticesOf(at.manager)).toHaveLength(1);
});

test('rejecting needs a reason, and changes no hours', async () => {
  const fix = await ok(at.askFix('01-11', OUT));
  expect((await at.decide(fix, { decision: 'rejected', reason: ' ' })).data.fields).toHaveProperty('reason');
  await ok(at.decide(fix, { decision: 'rejected', reason: 'You left at noon' }));
  expect(await at.employee.day('2027-01-11')).toMatchObject({
    workedMinutes: 0,
    awaitingReview: ['missing_clock_out'],
    fixes: [{ status: 'rejected', decisionNote: 'You left at noon' }],
  });
});

test('only the approver and HR decide, and nobody their own', async () => {
  const fix = await ok(at.askFix('01-11', OUT));
  const stranger = await at.company.addPerson({ isApprover: true });
  for (const person of [at.employee, stranger]) expect((await at.decide(fix, {}, person)).status).toBe(403);
  const own = await ok(
    at.admin.api.post('/attendance/2027-01-11/fixes', { reason: 'Mine', add: [event('in', '01-11 09:00')] }),
  );
  expect((await at.decide(own, {}, at.admin)).status).toBe(403);
});

test('the approver hears of the proposal, or HR where there is none, and the employee of every change', async () => {
  const about = { targetId: at.employee.id, date: '2027-01-11' };
  const fix = await ok(at.askFix('01-11', OUT));
  expect(await noticesOf(at.manager)).toMatchObject([
    { type: 'fix_proposed', body: 'Sample Employee, Monday 11 January', ...about },
  ]);
  expect(await noticesOf(at.admin)).toEqual([]);
  await ok(at.decide(fix));
  await ok(at.correct('01-11', { voidEventId: clockIn.id }));
  expect(await noticesOf(at.employee)).toMatchObject([
    { type: 'fix_decided', title: 'Fix approved', body: 'Monday 11 January: 09:00 – 17:00 · 8h 00m', ...about },
    { type: 'day_corrected', title: 'Monday 11 January was corrected', ...about },
  ]);

  await ok(at.admin.api.patch(`/admin/employees/${at.manager.id}`, { isApprover: false }));
  await ok(at.askFix('01-11', { add: [event('in', '01-11 09:00')] }));
  expect(await noticesOf(at.admin)).toMatchObject([{ type: 'fix_proposed' }]);
});

test('a waiting fix moves to a new manager, with its notice', async () => {
  const [fix, next] = [await ok(at.askFix('01-11', OUT)), await at.company.addPerson({ isApprover: true })];
  await ok(at.admin.api.patch(`/admin/employees/${at.employee.id}`, { managerId: next.id }));
  expect([await noticesOf(at.manager), await noticesOf(next)]).toMatchObject([[], [{ type: 'fix_proposed' }]]);
  expect([(await at.decide(fix)).status, (await at.decide(fix, {}, next)).status]).toEqual([403, 200]);
});

describe('a day that was put right while its fix waited', () => {
  test('gets no second Out', async () => {
    const fix = await ok(at.askFix('01-11', OUT));
    await at.tap('01-12 08:05', 'out', { deviceTime: on('01-11 17:04') });
    expect((await at.day('01-11')).afterFix.incomplete).toBe(true);
    expect((await refusalOf(at.decide(fix))).code).toBe('day_changed');
    expect(await at.day('01-11')).toMatchObject({ workedMinutes: 484, fixes: [{ status: 'pending' }] });
  });

  test('in the same way is approved with nothing added, once the approver has seen that', async () => {
    const fix = await ok(at.askFix('01-11', OUT));
    const { revision } = await at.day('01-11');
    const corrected = await ok(at.correct('01-11', OUT.add[0], at.admin));
    expect((await refusalOf(at.decide(fix, { revision }))).code).toBe('day_changed');
    await ok(at.decide(fix, { revision: corrected.revision }));
    expect((await at.day('01-11')).events).toHaveLength(2);
  });
});

test.each([
  ['nothing', {}, 'add'],
  ['no reason', { ...OUT, reason: ' ' }, 'reason'],
  ['a time to come', { add: [event('out', '01-12 08:01')] }, 'add.0.at'],
  ['an In on another day', { add: [...OUT.add, event('in', '01-08 09:00')] }, 'add.1.at'],
  ['an unknown event', { voidEventIds: [randomUUID()] }, 'voidEventIds'],
  ['thirteen events', { add: Array(13).fill(OUT.add[0]) }, 'add'],
])('a fix with %s is refused, and nothing is stored', async (_name, input, field) => {
  const { status, fields } = await refusalOf(at.askFix('01-11', input));
  expect([status, Object.keys(fields)]).toEqual([422, [field]]);
  expect((await at.day('01-11')).fixes).toEqual([]);
});

test('asking and cancelling without end stops, and the day can still be corrected', async () => {
  for (let round = 0; round < 20; round++)
    await ok(at.employee.api.post(`/fixes/${(await ok(at.askFix('01-11', OUT))).id}/cancel`));
  expect((await refusalOf(at.askFix('01-11', OUT))).code).toBe('day_full');
  expect((await ok(at.correct('01-11', OUT.add[0]))).workedMinutes).toBe(480);
});
