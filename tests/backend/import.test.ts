import { client, ok, PASSWORD, signIn } from '../support/company';
import { beforeEachImport, importingCompany, type ImportingCompany } from '../support/importing';
import type { TestServer } from '../support/server';
import { csvRows, fetchFile, openXlsx, xlsxRows } from '../support/spreadsheets';

let server: TestServer;
let hr: ImportingCompany;

beforeEachImport((made) => ({ server, hr } = made));

test('a preview shows what would change and stores nothing; the import then does just that', async () => {
  await ok(hr.send([hr.row('001'), hr.row('002')]));
  const file = [hr.row('003'), hr.row('001', { Position: 'Lead' }), hr.row('002')];
  const before = await hr.stored();

  const preview = await ok(hr.send(file, { preview: true }));
  expect(preview).toMatchObject({ preview: true, created: 1, updated: 1, unchanged: 1 });
  expect(preview.changes).toMatchObject([
    { row: 3, before: { position: 'Associate' }, after: { position: 'Lead' } },
    { row: 2, before: null, after: { employeeNo: '003' } },
  ]);
  expect((await hr.send(file, { preveiw: true })).status).toBe(422);
  expect(await hr.stored()).toEqual(before);

  expect(await ok(hr.send(file))).toEqual({ ...preview, preview: false });
  expect(await hr.stored()).toMatchObject({ '001': file[1], '002': file[2], '003': file[0] });
  expect((await ok(hr.admin.api.get('/admin/employees?search=lead'))).total).toBe(1);
});

test('every faulty cell is named by row and column, and the sound rows are not stored either', async () => {
  const optional = { Manager: '', Approver: '', Locations: '' };
  const { message, fields } = await hr.refusal([
    hr.row('1', optional),
    hr.row('2', { Email: 'nobody', 'Full Name': '' }),
    hr.row('3', { 'Join Date': '2026-02-30', Manager: '99', Approver: 'maybe', Locations: 'Head office; Moon' }),
    hr.row('1'),
    hr.row('4', { Email: hr.emailOf('1').toUpperCase(), Department: '#N/A' }),
    hr.row('1.23457E+11'),
  ]);
  expect(message).toMatch(/^The file has 10 problems, so nothing was imported.\nRow 3, Full Name/);
  expect(fields).toEqual({
    'Row 3, Full Name': 'This is required.',
    'Row 3, Email': expect.stringContaining('"nobody"'),
    'Row 4, Join Date': expect.stringContaining('"2026-02-30"'),
    'Row 4, Manager': expect.stringContaining('"99"'),
    'Row 4, Approver': expect.stringContaining('Yes or No'),
    'Row 4, Locations': expect.stringContaining('No work location is named "Moon"'),
    'Row 5, Employee No': expect.stringContaining('also in row 2'),
    'Row 6, Email': expect.stringContaining('also in row 2'),
    'Row 6, Department': expect.stringContaining('spreadsheet error'),
    'Row 7, Employee No': expect.stringContaining('shortened'),
  });
});

test('managers are linked by number or email in any order, however long the chain', async () => {
  const managerOf = (i: number) => (i === 1199 ? hr.admin.email : i % 2 ? `E${i + 1}` : hr.emailOf(`E${i + 1}`));
  await ok(hr.send(Array.from({ length: 1200 }, (_, i) => hr.row(`E${i}`, { Manager: managerOf(i) }))));
  const stored = await hr.stored();
  for (let i = 0; i < 1199; i++) expect(stored[`E${i}`]!.Manager).toBe(`E${i + 1}`);
  expect(stored[stored.E1199!.Manager]!.Email).toBe(hr.admin.email);
});

test('a loop of managers is refused, also one that closes through someone who is not in the file', async () => {
  expect((await hr.refusal([hr.row('A', { Manager: 'A' })])).message).toContain('Nobody can be their own manager');
  await ok(hr.send([hr.row('A', { Manager: 'B' }), hr.row('B')]));
  const { fields } = await hr.refusal([hr.row('B', { Manager: 'C' }), hr.row('C', { Manager: 'A' })]);
  const loop = 'These managers form a loop: A → B → C → A.';
  expect(fields).toEqual({ 'Row 2, Manager': loop, 'Row 3, Manager': loop });
});

test('a column that is left out keeps its values, and an empty cell clears its value', async () => {
  const full = { Manager: 'B', Approver: 'Yes', Locations: 'Head office', Phone: '0812 555' };
  await ok(hr.send([hr.row('A', full), hr.row('B')]));
  await ok(hr.send([hr.row('A', { Position: 'Lead' })]));
  expect((await hr.stored()).A).toMatchObject({ ...full, Position: 'Lead' });

  const { warnings } = await ok(hr.send([hr.row('A', { Manager: '', Approver: '', Locations: '-', Phone: '' })]));
  expect((await hr.stored()).A).toMatchObject({ Manager: '', Approver: 'No', Locations: '', Phone: '' });
  expect(warnings).toEqual([expect.stringMatching(/^No work location.*1 row \(2\)/)]);
});

test('an import changes nobody’s HR rights or password, nor their status unasked', async () => {
  const admin = await hr.addPerson({ employeeNo: 'A', email: hr.emailOf('A'), isAdmin: true });
  const leaver = await hr.addPerson({ employeeNo: 'B', email: hr.emailOf('B') });
  await ok(hr.admin.api.patch(`/admin/employees/${leaver.id}`, { status: 'inactive' }));

  const { warnings } = await ok(hr.send([hr.row('A', { isAdmin: 'No' }), hr.row('B', { isAdmin: 'Yes' })]));
  expect(warnings).toEqual(['Columns that are not imported: "isAdmin".', expect.stringMatching(/^Deactivated.*\(3\)/)]);
  const { api } = await signIn(server, admin.email);
  const record = await ok(api.get(`/admin/employees/${leaver.id}`));
  expect(record).toMatchObject({ fullName: 'Sample Employee B', status: 'inactive', isAdmin: false });
});

test('a new number with an email that is in use says whose it is, but not in another company', async () => {
  const other = await importingCompany(server);
  await ok(hr.send([hr.row('007'), hr.row('008')]));
  const { fields } = await hr.refusal([
    hr.row('7', { Email: hr.emailOf('007') }),
    hr.row('X', { Email: hr.emailOf('008') }),
    hr.row('Y', { Email: other.admin.email }),
  ]);
  expect(fields).toEqual({
    'Row 2, Email': expect.stringContaining('lost its leading zeros'),
    'Row 3, Email': expect.stringMatching(/belongs to Sample Employee 008, employee number "008".*new number "X"/),
    'Row 4, Email': `Another account on this server has the email ${other.admin.email}.`,
  });
  expect((await other.refusal([other.row('1', { Manager: '007' })])).message).toContain('Nobody in the file');
  expect(await ok(other.send([other.row('007')]))).toMatchObject({ created: 1, updated: 0 });
});

test('two people can swap emails, which ends their sign-in codes', async () => {
  const person = await hr.addPerson({ employeeNo: 'A', email: hr.emailOf('A') });
  await ok(hr.send([hr.row('B')]));
  const { code } = await ok(hr.admin.api.post(`/admin/employees/${person.id}/reset-code`));
  await ok(hr.send([hr.row('A', { Email: hr.emailOf('B') }), hr.row('B', { Email: hr.emailOf('A') })]));

  expect(await hr.stored()).toMatchObject({ A: { Email: hr.emailOf('B') }, B: { Email: hr.emailOf('A') } });
  const reset = await client(server).post('/auth/reset', { email: hr.emailOf('B'), code, password: PASSWORD });
  expect(reset.status).toBe(422);
});

test('sites are found even with a separator in their name, and a list with two readings is refused', async () => {
  for (const name of ['Depot, North', 'Café; Bar', 'East', 'West', 'East; West']) await hr.addSite(name);
  await ok(hr.admin.api.patch(`/admin/locations/${(await hr.addSite('Old yard')).id}`, { archived: true }));
  await ok(hr.send([hr.row('A', { Locations: 'cafe; bar, depot,north\nHEAD OFFICE' })]));
  expect((await hr.stored()).A!.Locations).toBe('Café; Bar; Depot, North; Head office');

  const { fields } = await hr.refusal([
    hr.row('A', { Locations: 'East; West' }),
    hr.row('B', { Locations: 'Old yard' }),
  ]);
  expect(fields).toEqual({
    'Row 2, Locations': expect.stringContaining('could mean "East; West", or "East" and "West"'),
    'Row 3, Locations': 'The work location "Old yard" is archived.',
  });
});

test('one file sent twice at once adds each person once', async () => {
  const results = await Promise.all([1, 2].map(() => ok(hr.send([hr.row('A'), hr.row('B')]))));
  expect(results.map((result) => result.created).sort()).toEqual([0, 2]);
});

describe('the export', () => {
  const NAMES = ['=1+1', '+Sample', '-Sample', '@Sample', "'=Sample", '="x"', 'A "B", C;\nD  é', 'Sa\u00ADm <&> 李'];

  beforeEach(async () => {
    const locationIds = [(await hr.addSite('=Café; Bar')).id, (await hr.addSite('=Cafe, Bar')).id];
    const fields = { department: '#N/A', position: 'N/A', joinDate: '2026-03-04', phone: '+62 812 555', locationIds };
    let managerId = null;
    for (const [i, fullName] of NAMES.entries()) {
      const person: object = { ...fields, fullName, managerId, employeeNo: `00${i}`, email: hr.emailOf(`-${i}`) };
      managerId = (await ok(hr.admin.api.post('/admin/employees', person))).id;
    }
  });

  test.each(['csv', 'xlsx'])('as %s imports again with nothing changed', async (format) => {
    const result = await ok(hr.send(await hr.exported(format)));
    expect(result).toMatchObject({ created: 0, updated: 0, unchanged: NAMES.length + 1 });
  });

  test('keeps text that looks like a formula as text', async () => {
    expect((await hr.stored())['000']).toMatchObject({ 'Full Name': "'=1+1", Phone: "'+62 812 555" });
    expect(await xlsxRows(await hr.exported('xlsx'), 'Employees')).toContainEqual(
      expect.objectContaining({ 'Employee No': '000', 'Full Name': '=1+1', Phone: '+62 812 555' }),
    );
  });
});

test('the template has the export’s headings, and keeps the zeros of a number typed into it', async () => {
  const template = (format: string) => fetchFile(hr.admin, '/admin/employees/template', { format });
  const headings = Object.keys(csvRows(await hr.exported())[0]!);
  expect(String(await template('csv')).trim()).toBe(headings.join());

  const workbook = await openXlsx(await template('xlsx'));
  const sheet = workbook.worksheets[0]!;
  expect(sheet.getColumn(1).numFmt).toBe('@');
  sheet.addRow(Object.values(hr.row('007')));
  await ok(hr.send(Buffer.from(await workbook.xlsx.writeBuffer())));
  expect((await hr.stored())['007']).toMatchObject(hr.row('007'));
});
