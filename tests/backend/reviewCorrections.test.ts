import { ok } from '../support/company';
import { NIGHTS, week } from '../support/patterns';
import { AWAY, event, refusalOf, reviewedTeam } from '../support/reviewing';

const at = reviewedTeam();

describe('a long shift', () => {
  test('gets its real Out, as one day of 17 hours', async () => {
    await at.tap('01-11 08:00', 'in');
    await at.time('01-12 09:00');
    expect(await ok(at.correct('01-11', event('out', '01-12 01:00')))).toMatchObject({
      workedMinutes: 1020,
      incomplete: false,
    });
    expect(await at.employee.day('2027-01-12')).toBeUndefined();
  });

  test.each(['01-11', '01-12'])('is ended by its refused Out, used from %s', async (date) => {
    await at.tap('01-11 12:00', 'in');
    expect((await at.tap('01-12 05:00:20', 'out')).code).toBe('out_of_order');
    const use = event('out', '01-12 05:00:20');
    expect((await ok(at.preview(date, use))).after).toMatchObject({ date: '2027-01-11', workedMinutes: 1020 });
    await ok(at.correct(date, use));
    expect(await at.day('01-11')).toMatchObject({ workedMinutes: 1020, incomplete: false });
    expect(await at.day('01-12')).toMatchObject({ events: [], flags: [], refused: [{ usedBy: expect.any(String) }] });
  });

  test('cannot run into the shift of a later day, nor a later day into it', async () => {
    await at.tap('01-11 23:00', 'in');
    await at.tap('01-13 06:00', 'in');
    await at.time('01-13 12:00');
    expect((await at.correct('01-11', event('out', '01-13 07:00'))).data.fields.at).toBe(
      'The next day began at 06:00.',
    );
    await ok(at.correct('01-11', event('out', '01-13 05:00')));
    expect((await at.correct('01-12', event('in', '01-12 09:00'))).data.fields.at).toMatch(/ran until 05:00/);
    expect((await at.correct('01-13', event('in', '01-13 04:00'))).data.fields.at).toMatch(/ran until 05:00/);
  });
});

test('a refused tap that is used is marked so, and its flag goes', async () => {
  const wrong = await at.tap('01-11 06:00', 'in');
  await at.tap('01-11 09:05:10', 'in');
  await at.tap('01-11 17:05:10', 'out');
  await ok(at.correct('01-11', { voidEventId: wrong.id }));
  const day = await ok(at.correct('01-11', event('in', '01-11 09:05:10')));
  expect(day).toMatchObject({ workedMinutes: 480, flags: [], refused: [{ usedBy: day.corrections[1].id }] });
  expect((await at.flagged()).total).toBe(0);
});

test('an Out before the evening’s In is refused, and the next morning is proposed', async () => {
  await at.tap('01-11 22:00', 'in');
  await at.time('01-12 12:00');
  expect((await at.correct('01-11', event('out', '01-11 06:00'))).data.fields).toEqual({
    at: 'This is before the clock-in at 22:00. Did you mean 06:00 on Tue 12 Jan?',
  });
});

test('an In typed as 12:00 follows a mistaken Out at 12:00:30, once', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 12:00:30']);
  await at.time('01-11 17:00');
  await ok(at.correct('01-11', event('in', '01-11 12:00')));
  expect((await at.correct('01-11', event('in', '01-11 12:00'))).status).toBe(409);
  await ok(at.employee.clock('out'));
  const day = await at.day('01-11');
  expect(day.events.map(({ kind }: any) => kind)).toEqual(['in', 'out', 'in', 'out']);
  expect(day).toMatchObject({ workedMinutes: 480, incomplete: false });
});

test('a night shift’s day takes events up to its own end, whatever hours the reviewer works', async () => {
  await at.follow(NIGHTS);
  await at.work(at.employee, ['01-11 22:00', '01-12 02:00']);
  await at.time('01-12 12:00');
  await ok(at.correct('01-11', event('in', '01-12 02:30')));
  expect(await ok(at.correct('01-11', event('out', '01-12 06:00')))).toMatchObject({ workedMinutes: 450, flags: [] });
  expect((await at.correct('01-11', event('in', '01-12 11:00'))).data.fields.at).toBe(
    'Choose a time between 11 Jan 2027, 00:00 and 12 Jan 2027, 10:00.',
  );
});

test('a preview gives the day that saving gives, also one that breaks, and stores nothing', async () => {
  await at.work(at.employee, ['01-11 09:00', '01-11 17:00']);
  await at.time('01-12 09:00');
  const correction = { voidEventId: (await at.day('01-11')).events[0].id };
  const { before, after } = await ok(at.preview('01-11', correction));
  const broken = { workedMinutes: 0, incomplete: true, flags: ['missing_clock_in'] };
  expect([before, after]).toMatchObject([{ workedMinutes: 480 }, broken]);
  expect((await at.day('01-11')).corrections).toEqual([]);
  expect(await ok(at.correct('01-11', correction))).toMatchObject(broken);
  expect((await at.preview('01-11', correction, await at.company.addPerson({ isApprover: true }))).status).toBe(403);
});

describe('an excuse', () => {
  test('does not pass to the In that replaces its own', async () => {
    const tap = await at.tap('01-11 09:15', 'in');
    expect((await ok(at.excuse('01-11', { flag: 'late' }))).lateness).toBe('excused');
    await at.time('01-11 14:00');
    await ok(at.correct('01-11', { voidEventId: tap.id }));
    expect((await ok(at.correct('01-11', event('in', '01-11 13:00')))).lateness).toBe('late');
    expect((await at.excuse('01-11', { flag: 'late', withdraw: true })).status).toBe(409);
  });

  test('is given and withdrawn for lateness and for leaving early apart', async () => {
    await at.follow(week({ start: '09:00', end: '17:00' }));
    await at.work(at.employee, ['01-11 09:30', '01-11 15:00']);
    await at.time('01-12 09:00');
    expect(await ok(at.accept('01-11', { excuseLate: true }))).toMatchObject({
      lateness: 'excused',
      leftEarly: 'early',
    });
    expect(await ok(at.excuse('01-11', { flag: 'left_early' }))).toMatchObject({ leftEarly: 'excused', flags: [] });
    expect((await ok(at.excuse('01-11', { flag: 'late', withdraw: true }, at.admin))).flags).toEqual(['late']);
    expect((await ok(at.excuse('01-11', { flag: 'left_early', withdraw: true }))).flags).toEqual([
      'late',
      'left_early',
    ]);
    expect((await ok(at.accept('01-11', { excuseEarly: true }))).flags).toEqual(['late']);
  });
});

describe('two reviewers', () => {
  test('the second Out is refused, naming who added the first', async () => {
    await at.tap('01-11 09:00', 'in');
    await at.time('01-12 09:00');
    const { revision } = await at.day('01-11');
    await ok(at.correct('01-11', event('out', '01-11 17:00'), at.admin));
    expect(await refusalOf(at.correct('01-11', { ...event('out', '01-11 17:30'), revision }))).toMatchObject({
      code: 'day_changed',
      message: expect.stringMatching(/^Sample Administrator has corrected this day.*09:00 – 17:00/),
    });
    expect((await at.day('01-11')).events).toHaveLength(2);
  });

  test('the second to accept is told, and can still leave their note', async () => {
    await at.tap('01-11 09:00', 'in', AWAY);
    const { revision, reviewKeys } = await at.day('01-11');
    const fresh = await ok(at.accept('01-11', {}, at.admin));
    for (const seen of [{ revision }, { reviewKeys }]) {
      expect((await refusalOf(at.accept('01-11', { ...seen, note: 'I sent them' }))).code).toBe('day_changed');
    }
    const { reviews } = await ok(at.accept('01-11', { revision: fresh.revision, note: 'I sent them' }));
    expect(reviews.map(({ note }: any) => note)).toEqual([null, 'I sent them']);
  });
});

test('an acceptance or an excuse whose reply was lost can be sent again', async () => {
  await at.tap('01-11 09:30', 'in', AWAY);
  const { revision, reviewKeys } = await at.day('01-11');
  for (let sent = 0; sent < 2; sent++) await ok(at.accept('01-11', { revision, reviewKeys, note: 'Known' }));
  for (let sent = 0; sent < 2; sent++) await ok(at.excuse('01-11', { revision: revision + 1, flag: 'late' }));
  expect((await at.day('01-11')).reviews).toHaveLength(2);
});
