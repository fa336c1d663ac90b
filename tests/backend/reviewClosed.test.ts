import { ok } from '../support/company';
import { AWAY, event, on, refusalOf, reviewedTeam } from '../support/reviewing';

const at = reviewedTeam();
const OUT = event('out', '01-11 17:00');

beforeEach(async () => {
  await at.tap('01-11 09:30', 'in', AWAY);
  await at.time('01-13 09:00');
});

test('a closed day takes no review, correction or fix, and leaves the list', async () => {
  const fix = await ok(at.askFix('01-11', { add: [OUT] }));
  await at.close('01-12');
  const attempts = [
    at.accept('01-11'),
    at.excuse('01-11', { flag: 'late' }),
    at.correct('01-11', OUT),
    at.preview('01-11', OUT),
    at.askFix('01-12', { add: [event('in', '01-12 09:00')] }),
    at.decide(fix),
  ];
  for (const attempt of attempts) {
    expect(await refusalOf(attempt)).toMatchObject({
      code: 'period_closed',
      message: expect.stringContaining('12 Jan 2027'),
    });
  }
  expect(await at.day('01-11')).toMatchObject({ closedThrough: '2027-01-12', canAccept: false });
  expect((await at.flagged()).total).toBe(0);
  expect((await ok(at.decide(fix, { decision: 'rejected', reason: 'Too late' }))).status).toBe('rejected');
});

test('a tap after the closing is listed until HR has taken note of it, and stays uncounted', async () => {
  await at.close('01-12');
  await ok(at.employee.clock('out', { deviceTime: on('01-11 17:00') }));
  const [listed] = (await at.flagged({ flag: 'after_close' })).items;
  expect([listed.canAccept, (await at.day('01-11', at.admin)).canAccept]).toEqual([false, true]);
  expect((await refusalOf(at.accept('01-11'))).code).toBe('period_closed');
  expect((await ok(at.admin.api.post('/team/accept', { days: [listed] }))).skipped).toMatchObject([
    { reason: 'after_close' },
  ]);
  expect(await ok(at.accept('01-11', listed, at.admin))).toMatchObject({ workedMinutes: 0, canAccept: false });
  expect((await at.flagged()).total).toBe(0);
});
