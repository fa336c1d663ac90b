import { addCompany, client, ok, PASSWORD, signIn, type TestCompany } from '../../support/company';
import { startServer, type TestServer } from '../../support/server';
import { hrDesk, type HrDesk } from '../../support/staff';

let server: TestServer;
let company: TestCompany;
let hr: HrDesk;

beforeAll(async () => {
  server = await startServer({ time: '2027-01-11T02:00Z' });
});
beforeEach(async () => {
  company = await addCompany(server);
  hr = hrDesk(company.admin);
});

const redeem = async ({ signInName, code }: any) =>
  (await client(server).post('/auth/reset', { email: signInName, code, password: PASSWORD })).status;
const slipsFor = async (filter?: object) =>
  (await ok(company.admin.api.post('/admin/employees/reset-codes', filter))).items;

describe('without an email', () => {
  test('people sign in by their number, in any case, with a suffix only where the server has that name', async () => {
    const desks = [hr, hrDesk((await addCompany(server)).admin), hrDesk((await addCompany(server)).admin)];
    const hired = await Promise.all(desks.map((desk) => desk.hire({ employeeNo: 'W-042', email: '' })));
    expect(hired.map(({ signInName }) => signInName).sort()).toEqual(['W-042', 'W-042-2', 'W-042-3']);
    const [person] = hired;
    expect([person.email, await redeem(await hr.slip(person))]).toEqual([null, 204]);
    expect((await signIn(server, ` ${person.signInName.toLowerCase()} `)).id).toBe(person.id);
  });

  test('the name follows the number, outlasts a new email, and never takes the place of one', async () => {
    const person = await hr.hire({ employeeNo: 'boss@sample.example' });
    expect(person.signInName).toBe('boss-sample.example');
    expect((await ok(hr.change(person, { employeeNo: 'N-7' }))).signInName).toBe('N-7');
    const slip = await hr.slip(person);
    await ok(hr.change(person, { email: 'boss@sample.example' }));
    expect(await redeem(slip)).toBe(204);
    for (const name of ['N-7', 'boss@sample.example']) expect((await signIn(server, name)).id).toBe(person.id);
  });

  test('taking an email away leaves the number, except to an HR administrator', async () => {
    const person = await company.addPerson({ employeeNo: 'N-8' });
    expect(await ok(hr.change(person, { email: null }))).toMatchObject({ email: null, signInName: 'N-8' });
    expect((await signIn(server, 'N-8')).id).toBe(person.id);
    await expect(signIn(server, person.email)).rejects.toThrow('401');
    for (const call of [
      hr.add({ isAdmin: true }),
      hr.change(person, { isAdmin: true }),
      hr.change(company.admin, { email: '' }),
    ]) {
      expect((await call).data.fields).toEqual({ email: 'An HR administrator needs an email.' });
    }
  });
});

describe('an unused code dies', () => {
  test.each([{ isAdmin: false }, { status: 'inactive' }])('for good when its issuer gets %j', async (change) => {
    const [issuer, person] = [await company.addPerson({ isAdmin: true }), await hr.hire()];
    const [theirs, [another]] = [await hrDesk(issuer).slip(person), await slipsFor()];
    await ok(hr.change(issuer, change));
    await ok(hr.change(issuer, { isAdmin: true, status: 'active' }));
    expect([await redeem(theirs), await redeem(another)]).toEqual([422, 204]);
  });

  test('when its account gains HR rights', async () => {
    const person = await company.addPerson();
    const slip = await hr.slip(person);
    await ok(hr.change(person, { isAdmin: true }));
    expect(await redeem(slip)).toBe(422);
  });
});

test('slips are made by site or department, and making more leaves those handed out good', async () => {
  const namesOn = (slips: any[]) => slips.map(({ fullName }) => fullName);
  await hr.hire({ fullName: 'Sample Seller' });
  await hr.hire({ fullName: 'Sample Packer', department: 'Warehouse', locationIds: [company.site.id] });
  await hr.hire({ fullName: 'Sample Leaver', status: 'inactive' });
  const [sales, site] = [await slipsFor({ department: 'Sales' }), await slipsFor({ locationId: company.site.id })];
  expect([namesOn(sales), namesOn(site)]).toEqual([['Sample Seller'], ['Sample Packer']]);

  await hr.hire();
  expect(await ok(company.admin.api.get('/admin/onboarding?onlyNew=true'))).toEqual({
    notSignedIn: 3,
    chosen: 1,
    chosenWithEmail: 0,
  });
  expect(namesOn(await slipsFor({ onlyNew: true }))).toEqual(['Sample Newcomer']);
  const all = await slipsFor();
  expect(namesOn(all)).toEqual(['Sample Newcomer', 'Sample Seller', 'Sample Packer']);
  expect([await redeem(sales[0]), await redeem(all[1])]).toEqual([204, 422]);
  expect(await hr.names({ account: 'not_signed_in', status: 'active' })).toEqual(['Sample Newcomer', 'Sample Packer']);
});

test('one person’s new code replaces a lost slip', async () => {
  const person = await hr.hire();
  const [[lost], replacement] = [await slipsFor(), await hr.slip(person)];
  expect([await redeem(lost), await redeem(replacement)]).toEqual([422, 204]);
});
