import { addCompany, client, ok } from '../../support/company';
import { scheduledCompany, timesheetDays } from '../../support/patterns';

const at = scheduledCompany();
const change = (settings: object) => at.admin.api.patch('/admin/company', settings);

test('Vancouver is on its present time', async () => {
  await at.server.setTime('2027-01-08T16:30Z');
  const company = await addCompany(at.server, { timezone: 'America/Vancouver' });
  await at.server.setTime('2027-01-11T16:30Z');
  await ok(company.admin.clock('in'));
  expect((await timesheetDays(company, company.admin))['2027-01-11']).toMatchObject({
    clockIn: '09:30',
    lateness: 'late',
  });
});

test('abbreviations are refused, and zones are offered by their present names', async () => {
  for (const timezone of [
    'IST',
    'PST',
    'pst',
    'BST',
    'EST',
    'CET',
    '+07:00',
    'SystemV/EST5',
    'Asia/Nowhere',
    'constructor',
  ]) {
    expect([timezone, (await change({ timezone })).data.fields]).toEqual([
      timezone,
      { timezone: 'Enter a time zone like Asia/Jakarta.' },
    ]);
  }
  for (const timezone of ['UTC', 'Asia/Calcutta', 'Asia/Kolkata', 'Europe/Kyiv']) await ok(change({ timezone }));
  expect((await ok(client(at.server).get('/time-zones'))).items).toEqual(
    expect.arrayContaining([
      { name: 'Asia/Kolkata', offsetMinutes: 330 },
      { name: 'Europe/Kyiv', offsetMinutes: 120 },
    ]),
  );
});

test('new hours and a new zone leave past days and a day with an event alone', async () => {
  await at.work(at.employee, ['01-04 09:05', '01-04 23:30', '01-06 08:55']);
  const before = await timesheetDays(at.company, at.employee);
  await ok(change({ timezone: 'Asia/Makassar' }));
  await ok(change({ timezone: 'Asia/Jayapura', workdays: [3, 4], workStart: '08:00', graceMinutes: 0 }));
  expect(await timesheetDays(at.company, at.employee)).toEqual(before);

  await at.time('01-06 17:00');
  await ok(at.employee.clock('out'));
  await at.work(at.employee, ['01-07 06:01']);
  expect(await timesheetDays(at.company, at.employee)).toMatchObject({
    '2027-01-06': { clockIn: '08:55', clockOut: '17:00', lateness: null },
    '2027-01-07': { clockIn: '08:01', lateness: 'late' },
  });
  expect((await ok(at.employee.api.get('/me'))).zones).toMatchObject({
    'Asia/Jakarta': [[0, 420]],
    'Asia/Jayapura': [[0, 540]],
  });
});
