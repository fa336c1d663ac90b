import { once } from 'node:events';
import { request } from 'node:http';
import { startWaiting } from '../support/announcements';
import { addCompany, jakarta, ok, type Person } from '../support/company';
import { startServer } from '../support/server';

const KILLS = 10;
const TAPS_PER_RUSH = 4;

test('a server killed in mid-rush ten times loses no acknowledged tap, and resending doubles none', async () => {
  const server = await startServer({ time: jakarta('2027-01-11 08:00') });
  const company = await addCompany(server);
  const people = await Promise.all(Array.from({ length: 8 }, () => company.addPerson()));
  let unanswered = 0;

  for (let round = 0; round < KILLS; round++) {
    const date = `2027-01-${11 + round}`;
    await server.setTime(jakarta(`${date} 13:00`));
    const storedFor = async (person: Person) =>
      ((await person.day(date))?.events ?? []).map((event: any) => event.clientId);
    const phones = people.map((person) => ({
      person,
      acknowledged: [] as string[],
      taps: Array.from({ length: TAPS_PER_RUSH }, (_, i) =>
        person.tap(i % 2 ? 'out' : 'in', { deviceTime: jakarta(`${date} 0${6 + i}:00`) }),
      ),
    }));

    // Each round's kill comes at a different point of the rush.
    let answersLeft = 1 + round * 2;
    let killed: Promise<void> | undefined;
    await Promise.all(
      phones.map(async ({ person, taps, acknowledged }) => {
        for (const tap of taps) {
          const answer = await person.api.post('/attendance-events', tap).catch(() => null);
          if (!answer) return void unanswered++;
          expect(answer.status).toBe(201);
          acknowledged.push(tap.clientId);
          if (--answersLeft === 0) killed = server.stop('SIGKILL');
        }
      }),
    );
    await killed;
    await server.start();

    await Promise.all(
      phones.map(async ({ person, taps, acknowledged }) => {
        expect((await storedFor(person)).slice(0, acknowledged.length)).toEqual(acknowledged);
        for (const tap of taps) await ok(person.api.post('/attendance-events', tap));
        expect(await storedFor(person)).toEqual(taps.map((tap) => tap.clientId));
        expect(await person.day(date)).toMatchObject({ workedMinutes: 120, refused: [] });
      }),
    );
  }
  expect(unanswered).toBeGreaterThan(0);
}, 240_000);

test('a server told to stop answers the tap under way and the waiting phone, then exits', async () => {
  const server = await startServer({ time: jakarta('2027-01-11 09:00') });
  const { admin } = await addCompany(server);
  const { cursor, answer: waiting } = await startWaiting(admin);
  const tap = admin.tap('in');
  // "100 Continue" shows that the server has the request, while its body is still to come.
  const underWay = request(`${server.url}/api/attendance-events`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${admin.token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(underWay, 'continue');

  const exited = server.stop('SIGTERM');
  expect(await ok(waiting)).toMatchObject({ items: [], cursor });
  const [response] = await once(underWay.end(JSON.stringify(tap)), 'response');
  expect(response.resume().statusCode).toBe(201);
  await exited;

  await server.start();
  expect((await admin.day('2027-01-11')).events).toMatchObject([{ clientId: tap.clientId }]);
});
