import { ok } from '../support/company';
import { importingCompany } from '../support/importing';
import { addPattern, NIGHTS, timesheetDays, week } from '../support/patterns';
import { startServer } from '../support/server';

test('a Work Pattern holds for a new hire from joining and for anyone else from today, and is exported', async () => {
  const server = await startServer({ time: '2027-01-04T02:00Z' });
  const hr = await importingCompany(server);
  await ok(hr.admin.clock('in'));
  await addPattern(hr, week({ start: '10:00' }, '-----xx'), { name: 'Weekends' });
  await ok(
    hr.admin.api.patch(`/admin/patterns/${(await addPattern(hr, NIGHTS, { name: 'Old' })).id}`, { archived: true }),
  );
  const row = (number: string, pattern: string) =>
    hr.row(number, { 'Join Date': '2027-01-08', 'Work Pattern': pattern });
  await ok(hr.send([row('known', '')]));

  await server.setTime('2027-01-11T02:00Z');
  const { fields } = await hr.refusal([row('known', 'Old'), row('hired', 'Weekdays')]);
  expect(Object.keys(fields)).toEqual(['Row 2, Work Pattern', 'Row 3, Work Pattern']);
  await ok(hr.send([row('known', 'weekends'), row('hired', 'WEEKENDS')]));
  expect(await hr.stored()).toMatchObject({ known: row('known', 'Weekends'), hired: row('hired', 'Weekends') });
  expect(await ok(hr.send(await hr.exported()))).toMatchObject({ updated: 0 });

  await server.setTime('2027-01-17T02:00Z');
  const missed = async (search: string) =>
    Object.keys(
      await timesheetDays(hr, (await ok(hr.admin.api.get('/admin/employees', { params: { search } }))).items[0]),
    );
  expect(await missed('known')).toEqual(['2027-01-08', '2027-01-16']);
  expect(await missed('hired')).toEqual(['2027-01-09', '2027-01-10', '2027-01-16']);

  await ok(hr.send([row('known', '')]));
  expect((await hr.stored()).known!['Work Pattern']).toBe('');
});
