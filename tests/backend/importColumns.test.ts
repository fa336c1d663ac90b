import { ok } from '../support/company';
import { beforeEachImport, importingCompany, type ImportingCompany } from '../support/importing';
import type { TestServer } from '../support/server';

let server: TestServer;
let hr: ImportingCompany;

beforeEachImport((made) => ({ server, hr } = made));

const INDONESIAN = 'NIP;Nama Lengkap;Divisi;Jabatan;Tanggal Masuk';
const MATCHES = {
  'Employee No': 'NIP',
  'Full Name': ['nama lengkap'],
  Department: 'Divisi',
  Position: 'Jabatan',
  'Join Date': 'Tanggal Masuk',
};

test('another system’s headings get suggestions with sample values, and two name columns become one name', async () => {
  const file = `ID,First Name,Last Name,Work E-mail,Dept,Job Title,Hired\n7,Sample,Seven,${hr.emailOf('7')},Sales,Clerk,2026-03-25`;
  expect((await hr.refusal(file)).code).toBe('unmatched_columns');
  const { headings, columns } = await hr.layout(file);
  expect(headings).toContainEqual({ name: 'Hired', samples: ['2026-03-25'] });
  expect(columns).toEqual({
    ...{ employeeNo: ['ID'], fullName: ['First Name', 'Last Name'], email: ['Work E-mail'] },
    ...{ department: ['Dept'], position: ['Job Title'], joinDate: ['Hired'] },
  });

  await ok(
    hr.send(file, {
      columns: JSON.stringify({ 'Employee No': 'ID', 'Full Name': columns.fullName, 'Join Date': 'Hired' }),
    }),
  );
  expect((await hr.stored())[7]).toMatchObject({
    'Full Name': 'Sample Seven',
    Email: hr.emailOf('7'),
    Department: 'Sales',
  });
});

test('a choice is remembered for the company’s next file with those headings', async () => {
  const file = (number: string) => `${INDONESIAN}\n${number};Sample Pegawai;Gudang;Staf;25/03/2026`;
  await hr.refusal(file('1'));
  await ok(hr.send(file('1'), { columns: JSON.stringify(MATCHES) }));
  await ok(hr.send(file('2')));
  expect((await hr.stored())[2]).toMatchObject({ 'Full Name': 'Sample Pegawai', Email: '', 'Join Date': '2026-03-25' });
  expect((await (await importingCompany(server)).refusal(file('3'))).code).toBe('unmatched_columns');
});

test('headings in any language are found below a title, and one value fills a column for new people only', async () => {
  await ok(hr.send([hr.row('1')]));
  const file =
    '\uFEFF社員名簿\n\n番号\t氏名\t入社日\n1\tSample Employee 1\t2026-01-05\n2\tSample Employee 2\t2026-02-02';
  expect((await hr.layout(file)).headings.map((heading: any) => heading.name)).toEqual(['番号', '氏名', '入社日']);
  const columns = JSON.stringify({ 'Employee No': '番号', 'Full Name': '氏名', 'Join Date': '入社日' });
  const values = { Department: 'Plant', Position: 'Operator', Locations: 'Head office' };
  expect(await ok(hr.send(file, { columns, values: JSON.stringify(values) }))).toMatchObject({
    created: 1,
    unchanged: 1,
  });
  expect(await hr.stored()).toMatchObject({ 1: { Department: 'Operations' }, 2: values });
  expect((await hr.layout(file)).values).toMatchObject({ department: 'Plant' });
});

test('a recognised column can be left out, and "Name" beside "Surname" is not taken for the whole name', async () => {
  const file = [hr.row('1', { Status: 'Married' })];
  expect(await hr.read(file, { columns: '{"Status":null}' })).toMatchObject([{ status: 'Active' }]);
  const halves = 'Employee No,Name,Surname,Department,Position,Join Date\n1,Sample,One,Sales,Clerk,2026-01-05';
  expect((await hr.refusal(halves)).code).toBe('unmatched_columns');
  expect((await hr.layout(halves)).columns.fullName).toEqual(['Name', 'Surname']);
});

test.each([
  [{ columns: '{' }, 'must be JSON'],
  [{ columns: '{"Salary":"Pay"}' }, 'Use the keys Employee No'],
  [{ columns: '{"Phone":7}' }, 'Give a heading'],
  [{ columns: '{"Phone":"Telephone"}' }, 'no heading "Telephone"'],
  [{ values: '{"Employee No":"1"}' }, 'Use the keys Department'],
])('the option %j is refused with the cause', async (params, message) => {
  expect((await hr.refusal([hr.row('1')], 422, params)).message).toContain(message);
});
