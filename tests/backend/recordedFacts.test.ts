import { statSync } from 'node:fs';
import { sqliteFileIn } from '@/backend/src/settings';
import { attendance } from '../support/commands';
import { addCompany, jakarta, ok, signIn } from '../support/company';
import { runSql, storeFromFixture } from '../support/fixtures';
import { onMariaDb, startServer, TestServer, until } from '../support/server';

const CLEAN = { code: 0, stdout: 'Every day agrees with its facts.\n' };

test.each(['schema-v1.sql', 'schema-v2.sql', 'schema-v2-days.sql'])(
  'every day of %s answers as it did',
  async (fixture) => {
    let before: any[] = [];
    const env = await storeFromFixture(fixture, (database) => {
      before = database
        .prepare('select email, open, summary from attendanceDays join employees on id = employeeId')
        .all();
    });
    const server = await startServer({ env, time: jakarta('2027-01-14 09:00') });
    expect(before.length).toBeGreaterThan(3);
    for (const { email, open, summary } of before) {
      const day = JSON.parse(summary);
      const now = await (await signIn(server, email)).day(day.date);
      const { events, refused, corrections, absences } = day;
      expect([now.events, now.refused, now.corrections, now.absences]).toEqual([
        events,
        refused,
        corrections,
        absences,
      ]);
      // A summary of a day that was left open was made before midnight.
      expect(now).toMatchObject(open ? { incomplete: true, flags: ['missing_clock_out', ...day.flags] } : day);
    }
    expect(await attendance(env, 'check')).toMatchObject(CLEAN);
  },
);

test('an upgrade that is killed half-way finishes at the next start', async () => {
  const [people, days] = [40, 250];
  const env = await storeFromFixture('schema-v2.sql', (database) => {
    const numbers = (count: number) =>
      `(with recursive n(i) as (select 1 union all select i + 1 from n where i < ${count}) select i from n)`;
    database.exec(`
      create temp table copies as select employees.*, i from employees, ${numbers(people)} where employeeNo = 'S-1';
      update copies set id = 'copy-' || i, employeeNo = 'copy-' || i, email = i || email;
      alter table copies drop column i;
      insert into employees select * from copies;
      insert into attendanceDays (employeeId, date, open, summary)
        select id, date('2026-01-01', i || ' days'), 0, replace(replace(json_set(summary,
          '$.events[0].clientId', id || '-in-' || i, '$.events[1].clientId', id || '-out-' || i),
          employeeId, id), '2027-01-13', date('2026-01-01', i || ' days'))
        from attendanceDays, copies, ${numbers(days)} where date = '2027-01-13'`);
  });
  const moved = async () =>
    (await runSql(env, "select count(*) as n from clockEvents where employeeId like 'copy%'"))[0].n;
  // SQLite shows nothing of a transaction but the log that it fills.
  const isUnderWay = async () =>
    onMariaDb
      ? (await moved().catch(() => 0)) > 0
      : (statSync(`${sqliteFileIn(env.DATA_DIR!)}-wal`, { throwIfNoEntry: false })?.size ?? 0) > 100_000;

  const killed = new TestServer(env);
  const starting = expect(killed.start()).rejects.toThrow('The server stopped');
  await until(isUnderWay);
  await killed.stop('SIGKILL');
  await starting;

  await startServer({ env });
  expect(await moved()).toBe(2 * people * days);
  const [{ minutes }] = await runSql(
    env,
    "select sum(workedMinutes) as minutes from daySummaries where employeeId like 'copy%'",
  );
  expect(Number(minutes)).toBe(330 * people * days);
  expect(await attendance(env, 'check')).toMatchObject(CLEAN);
});

describe('the summaries are only a cache', () => {
  let server: TestServer;
  const minutes = async () =>
    (await runSql(server.env, 'select workedMinutes from daySummaries')).map((row) => row.workedMinutes);

  beforeEach(async () => {
    server = await startServer({ time: jakarta('2027-01-11 09:00') });
    const { admin } = await addCompany(server);
    await ok(admin.clock('in'));
    await server.setTime(jakarta('2027-01-11 17:00'));
    await ok(admin.clock('out'));
  });

  test('check lists one that differs from its facts and changes nothing, and --repair mends it', async () => {
    await runSql(server.env, 'update daySummaries set workedMinutes = 1');
    expect(await attendance(server.env, 'check')).toMatchObject({
      code: 1,
      stdout: expect.stringContaining('2027-01-11 ADMIN Sample Administrator: workedMinutes is 1, the facts give 480'),
    });
    expect(await minutes()).toEqual([1]);
    expect(await attendance(server.env, 'check', '--repair')).toMatchObject({ code: 0 });
    expect(await minutes()).toEqual([480]);
  });

  test.each(['delete from daySummaries', 'update summaryVersion set version = 0'])(
    'after "%s" the next start rebuilds them',
    async (statement) => {
      await runSql(server.env, 'update daySummaries set workedMinutes = 1');
      await runSql(server.env, statement);
      await server.restart();
      expect(await minutes()).toEqual([480]);
    },
  );
});
