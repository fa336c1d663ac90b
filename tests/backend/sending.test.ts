import fc from 'fast-check';
import { attendance } from '../support/commands';
import { addCompany, jakarta, ok } from '../support/company';
import { startServer } from '../support/server';

test('any order and repetition of sending stores each tap once, and the summaries equal the rebuilt days', async () => {
  const server = await startServer({ time: jakarta('2027-01-20 12:00') });
  const company = await addCompany(server);
  const gaps = fc.array(fc.integer({ min: 1, max: 15 }), { minLength: 2, maxLength: 8 });
  const bursts = fc.array(fc.array(fc.nat(), { maxLength: 6 }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(gaps, bursts, async (hours, sendings) => {
      const person = await company.addPerson();
      let at = Date.parse(jakarta('2027-01-11 08:00'));
      const taps = hours.map((gap, i) =>
        person.tap(i % 2 ? 'out' : 'in', { deviceTime: new Date((at += gap * 3_600_000)).toISOString() }),
      );
      const send = (i: number) => person.api.post('/attendance-events', taps[i % taps.length]);
      const replies = [];
      for (const burst of [...sendings, ...taps.map((_, i) => [i])])
        replies.push(...(await Promise.all(burst.map(send))));

      const { days } = await ok(person.api.get('/attendance?month=2027-01'));
      const idsIn = (list: string) => days.flatMap((day: any) => day[list].map((event: any) => event.clientId)).sort();
      const created = replies.filter(({ status }) => status === 201).map(({ data }) => data.clientId);
      expect(replies.filter(({ status }) => ![200, 201, 409].includes(status))).toEqual([]);
      expect(idsIn('events')).toEqual(created.sort());
      expect([...idsIn('events'), ...idsIn('refused')].sort()).toEqual(taps.map(({ clientId }) => clientId).sort());
    }),
    { seed: 20270111, numRuns: 25 },
  );
  expect(await attendance(server.env, 'check')).toMatchObject({ code: 0 });
});
