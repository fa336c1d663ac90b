import { addCompany, jakarta, metresAway, ok, SITE, type TestCompany } from '../../support/company';
import { startServer, type TestServer } from '../../support/server';
import { hrDesk, type HrDesk } from '../../support/staff';

const TODAY = '2027-01-11';
let server: TestServer;
let company: TestCompany;
let hr: HrDesk;

beforeAll(async () => {
  server = await startServer({ time: jakarta(`${TODAY} 06:00`) });
});
beforeEach(async () => {
  company = await addCompany(server);
  hr = hrDesk(company.admin);
});

test('what cannot be right is refused under its field', async () => {
  await hr.hire({ employeeNo: 'Ö2' });
  const faults = [
    ...['a@x.example.', 'b@x..example', 'mailto:c@x.example', `${'İ'.repeat(180)}@a.bc`].map((email) => ({ email })),
    { joinDate: '2205-01-05' },
    { leavingDate: '2025-12-31' },
    { phone: 'abc' },
    { employeeNo: 'ö2' },
    { fullName: '\u200b\u0007' },
  ];
  for (const fault of faults) {
    const { status, data } = await hr.add(fault);
    expect([fault, status, Object.keys(data.fields ?? {})]).toEqual([fault, 422, Object.keys(fault)]);
  }
});

test('text that grows when it is folded is stored whole, and control characters are not', async () => {
  const growing = { employeeNo: 'İ'.repeat(40), department: 'ﷺ'.repeat(120) };
  expect(
    await hr.hire({ ...growing, fullName: '\u202eSample\r\nName\u0000\uffff', phone: '\u202a+62 21 555\u202c' }),
  ).toMatchObject({
    ...growing,
    signInName: growing.employeeNo,
    fullName: 'Sample Name',
    phone: '+62 21 555',
  });
});

test('a search finds words in any order, typed on a plain keyboard', async () => {
  const { fullName } = await hr.hire({ fullName: 'Sample Søren O’Brien' });
  for (const search of ['brien sample', 'O’Brien, Søren', 'soren', "o'b"])
    expect(await hr.names({ search })).toEqual([fullName]);
  expect(await hr.names({ search: 'soren smith' })).toEqual([]);
});

test('deactivating dates the leaving, today by default, and returning records a gap that can be taken back', async () => {
  const person = await hr.hire();
  const leavingAfter = async (change: object) => (await ok(hr.change(person, change))).leavingDate;
  expect(await leavingAfter({ status: 'inactive' })).toBe(TODAY);
  expect(await leavingAfter({ leavingDate: '2026-10-30' })).toBe('2026-10-30');
  expect(await leavingAfter({ leavingDate: null })).toBe('2026-10-30');
  expect(await leavingAfter({ status: 'active' })).toBeNull();
  expect((await hr.record(person)).gaps).toEqual([{ from: '2026-10-31', to: '2027-01-10' }]);
  expect((await ok(hr.change(person, { gaps: [] }))).gaps).toEqual([]);
});

test('a day is judged again when the dates of employment, or working off site, change', async () => {
  const person = await company.addPerson();
  await ok(person.clock('in', { ...metresAway(2000), note: 'At a customer' }));
  async function awaitingAfter(change: object) {
    await ok(hr.change(person, change));
    return (await ok(company.admin.api.get(`/team/${person.id}/days/${TODAY}`))).awaitingReview.sort();
  }
  expect(await awaitingAfter({ joinDate: '2027-01-14' })).toEqual(['not_employed', 'outside_radius']);
  expect(await awaitingAfter({ joinDate: '2026-01-05', offSite: true })).toEqual([]);
  expect(await awaitingAfter({ status: 'inactive', leavingDate: '2027-01-08' })).toEqual(['not_employed']);
  expect(await awaitingAfter({ status: 'active' })).toEqual([]);
});

test('HR learns whom archiving a site leaves with none, and moves them together', async () => {
  const { api } = company.admin;
  const [depot, plant] = [await ok(api.post('/admin/locations', { ...SITE, name: 'Depot' })), company.site];
  const only = await hr.hire({ fullName: 'Sample Only', locationIds: [depot.id] });
  const both = await hr.hire({ fullName: 'Sample Both', locationIds: [depot.id, plant.id] });
  await hr.hire({ locationIds: [depot.id], status: 'inactive' });
  const assign = ({ id }: any, locationId: string, by = api) =>
    by.post(`/admin/locations/${id}/staff`, { people: { status: 'active', locationId }, move: true });
  expect(await ok(api.get(`/admin/locations/${depot.id}/staff`))).toEqual({ assigned: 2, withNoOther: 1 });

  await ok(api.patch(`/admin/locations/${depot.id}`, { archived: true }));
  expect(await hr.names({ locationId: 'none', status: 'active' })).toEqual(['Sample Only']);
  expect((await hr.record(only)).hasLocation).toBe(false);
  expect((await assign(depot, 'none')).status).toBe(422);
  expect((await assign(plant, 'none', (await addCompany(server)).admin.api)).status).toBe(404);
  expect(await ok(assign(plant, depot.id))).toEqual({ assigned: 2 });
  for (const person of [only, both]) expect((await hr.record(person)).locationIds).toEqual([plant.id]);
});
