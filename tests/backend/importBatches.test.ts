import { ok } from '../support/company';
import { importingCompany } from '../support/importing';
import { startServer } from '../support/server';

async function setUp(length: number) {
  const server = await startServer({ time: '2027-01-11T02:00Z' });
  const hr = await importingCompany(server);
  const rows = (more: (i: number) => object) => Array.from({ length }, (_, i) => hr.row(`E${i}`, more(i)));
  return { server, hr, rows };
}

test('a large import that has begun to store is whole after a crash', async () => {
  const { server, hr, rows } = await setUp(6000);
  const headcount = async () => (await ok(hr.admin.api.get('/admin/employees?limit=1'))).total;
  const sent = hr.send(rows(() => ({ Locations: 'Head office' }))).catch(() => null);
  while ((await headcount()) === 1);
  await server.restart('SIGKILL');
  await sent;
  expect(await headcount()).toBe(6001);
  expect((await hr.stored()).E5999!.Locations).toBe('Head office');
});

test('rows far apart can swap emails', async () => {
  const { hr, rows } = await setUp(500);
  await ok(hr.send(rows(() => ({}))));
  await ok(hr.send(rows((i) => ({ Email: hr.emailOf(`E${499 - i}`) }))));
  expect(await hr.stored()).toMatchObject({ E0: { Email: hr.emailOf('E499') }, E300: { Email: hr.emailOf('E199') } });
});
