import { addCompany, client, ok, PASSWORD, signIn, SITE } from '../support/company';
import { startServer } from '../support/server';

test('the sample’s administrator sets up a real company, and every account of the sample ends', async () => {
  const server = await startServer();
  const anyone = client(server);
  const link = { token: new URL(server.setupUrl!).hash.split('=')[1], timezone: 'Asia/Jakarta' };
  const { accounts } = await ok(anyone.post('/setup/sample', link));
  const [employee, , admin] = await Promise.all(accounts.map((one: any) => signIn(server, one.email, one.password)));
  const email = 'owner@sample.example';
  const job = { employeeNo: '1', department: 'HR', position: 'Owner', joinDate: '2026-01-05' };
  const owner = await ok(admin.api.post('/admin/employees', { ...job, fullName: 'Sample Owner', email }));
  const { code } = await ok(admin.api.post(`/admin/employees/${owner.id}/reset-code`));

  expect((await employee.api.post('/admin/setup-link')).status).toBe(403);
  const neighbour = await addCompany(server);
  expect((await neighbour.admin.api.post('/admin/setup-link')).status).toBe(409);
  const { token } = await ok(admin.api.post('/admin/setup-link'));
  await ok(employee.api.get('/me'));

  const own = { ...link, token, name: 'Sample Works', currency: 'IDR', location: SITE };
  const setUp = () =>
    anyone.post('/setup', { ...own, adminName: 'Sample Owner', adminEmail: email, password: PASSWORD });
  await ok(setUp());
  expect((await setUp()).status).toBe(403);
  expect((await anyone.post('/auth/reset', { email, code, password: 'another password' })).status).toBe(422);
  const { api } = await signIn(server, email);
  expect((await ok(api.get('/me'))).company.name).toBe('Sample Works');
  expect((await api.post('/admin/setup-link')).status).toBe(409);
  for (const person of [employee, admin]) expect((await person.api.get('/me')).status).toBe(401);
  for (const account of accounts) expect((await anyone.post('/auth/login', account)).status).toBe(401);
  await ok(neighbour.admin.api.get('/me'));
});
