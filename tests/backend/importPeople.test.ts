import { client, ok, PASSWORD, signIn } from '../support/company';
import { beforeEachImport, type ImportingCompany } from '../support/importing';
import type { TestServer } from '../support/server';

let server: TestServer;
let hr: ImportingCompany;

beforeEachImport((made) => ({ server, hr } = made));

const recordOf = async (number: string) =>
  (await ok(hr.admin.api.get('/admin/employees'))).items.find((each: any) => each.employeeNo === number);

describe('a number in use', () => {
  test('stops a newcomer until HR confirms that it is the same person', async () => {
    await hr.addPerson({ employeeNo: 'A', fullName: 'Sample Keyholder', isAdmin: true });
    const file = [hr.row('B'), hr.row('A', { 'Full Name': 'Sample Newcomer' })];
    const { doubts } = await ok(hr.send(file, { preview: true }));
    expect(doubts).toMatchObject([
      { row: 3, before: { fullName: 'Sample Keyholder' }, after: { fullName: 'Sample Newcomer' } },
    ]);
    for (const params of [{}, { samePeople: '["B"]' }]) {
      expect(await hr.refusal(file, 422, params)).toMatchObject({
        code: 'unconfirmed_people',
        fields: { 'Row 3, Employee No': expect.stringContaining('Sample Keyholder') },
      });
    }
    expect(await ok(hr.send(file, { samePeople: '["A"]' }))).toMatchObject({ created: 1, updated: 1 });
  });

  test('is in doubt only where the row could be someone else', async () => {
    const [renamed, joined] = [{ 'Full Name': 'Sample Other' }, { 'Join Date': '2027-01-11' }];
    const rows = [
      hr.row('married', renamed),
      hr.row('readdressed', { Email: hr.emailOf('new1') }),
      hr.row('redated', joined),
      hr.row('mailbox', { ...renamed, ...joined }),
      hr.row('namesake', { Email: hr.emailOf('new2'), ...joined }),
      hr.row('unvouched', { ...renamed, Email: '' }),
    ];
    await ok(hr.send(rows.map((row) => hr.row(row['Employee No']))));
    const doubtsIn = async (file: object[]) =>
      (await ok(hr.send(file, { preview: true }))).doubts.map((doubt: any) => doubt.after.employeeNo);
    expect(await doubtsIn(rows)).toEqual(['mailbox', 'namesake', 'unvouched']);
    expect(await doubtsIn([{ 'Employee No': 'married', Email: hr.emailOf('new3') }])).toEqual(['married']);
  });

  test('that has lost its zeros does not add the person again', async () => {
    await ok(hr.send([hr.row('007', { Email: '' })]));
    const { message } = await hr.refusal([hr.row('7', { Email: '', 'Full Name': 'Sample Employee 007' })]);
    expect(message).toContain('lost its leading zeros');
  });
});

test('the import refuses what the employee form refuses, in the same words', async () => {
  await ok(hr.send([hr.row('M2')]));
  const faults = [
    ...['a@x.example.', 'b@x..example', 'mailto:c@x.example'].map((email) => ['Email', 'email', email]),
    ['Join Date', 'joinDate', '2205-01-05'],
    ['Leaving Date', 'leavingDate', '2020-01-05'],
    ['Phone', 'phone', 'abc'],
  ] as [string, string, string][];
  const blank = { Phone: '', 'Leaving Date': '' };
  const rows = faults.map(([heading, , value], i) => hr.row(`F${i}`, { ...blank, [heading]: value }));
  const { fields } = await hr.refusal([...rows, ...['m2', 'n1', 'N1'].map((number) => hr.row(number, { Email: '' }))]);

  const person = { employeeNo: 'F', fullName: 'Sample', department: 'D', position: 'P', joinDate: '2026-01-05' };
  const form = async (more: object) =>
    (await hr.admin.api.post('/admin/employees', { ...person, ...more })).data.fields;
  for (const [i, [heading, field, value]] of faults.entries()) {
    expect(fields[`Row ${i + 2}, ${heading}`]).toContain((await form({ [field]: value }))[field]);
  }
  expect(await form({ employeeNo: 'm2' })).toHaveProperty('employeeNo');
  expect(fields['Row 8, Employee No']).toContain('"M2"');
  expect(fields['Row 10, Employee No']).toContain('also in row 9');
});

test('someone without an email signs in with their number, and is nobody’s blank manager', async () => {
  const number = hr.emailOf('').slice(1, 9);
  await ok(hr.send([hr.row(number, { Email: '', Manager: '' }), hr.row('B', { Email: '-', Manager: '' })]));
  const { id, signInName, managerId } = await recordOf(number);
  expect([signInName, managerId]).toEqual([number, null]);
  const { code } = await ok(hr.admin.api.post(`/admin/employees/${id}/reset-code`));
  await ok(client(server).post('/auth/reset', { email: number, code, password: PASSWORD }));
  expect((await signIn(server, number)).id).toBe(id);
});

test('a manager may be named, unless two people have the name', async () => {
  const twin = { 'Full Name': 'Sample Twin' };
  await ok(
    hr.send([
      hr.row('A', { Manager: 'LEAD, Sámple' }),
      hr.row('L', { 'Full Name': 'Sample Lead' }),
      hr.row('T1', twin),
    ]),
  );
  expect((await hr.stored()).A!.Manager).toBe('L');
  const { fields } = await hr.refusal([hr.row('A', { Manager: 'Sample Twin' }), hr.row('T2', twin)]);
  expect(fields).toEqual({ 'Row 2, Manager': expect.stringMatching(/"T1".*"T2"/) });
});

test('Status and Leaving Date are read, and the export marks who has left', async () => {
  const leaver = await hr.addPerson({ employeeNo: 'A', fullName: 'Sample Employee A', email: hr.emailOf('A') });
  const row = (number: string, Status: string, date = '') => hr.row(number, { Status, 'Leaving Date': date });
  const { warnings } = await ok(
    hr.send([
      row('A', 'Terminated', '15/12/2026'),
      row('B', 'resigned'),
      row('C', '', '01/12/2026'),
      row('D', 'Active', '31/01/2027'),
    ]),
  );
  expect(await hr.stored()).toMatchObject({
    A: { Status: 'Inactive', 'Leaving Date': '2026-12-15' },
    B: { Status: 'Inactive', 'Leaving Date': '2027-01-11' },
    C: { Status: 'Inactive', 'Leaving Date': '2026-12-01' },
    D: { Status: 'Active', 'Leaving Date': '2027-01-31' },
  });
  expect(warnings).toContainEqual(expect.stringMatching(/^Inactive with no leaving date.*\(3\)/));
  expect((await leaver.api.get('/me')).status).toBe(401);
  expect(await ok(hr.send(await hr.exported('xlsx')))).toMatchObject({ created: 0, updated: 0 });

  expect((await ok(hr.send([row('A', 'Active')]))).warnings).toEqual([expect.stringMatching(/^Reactivated/)]);
  expect((await hr.stored()).A).toMatchObject({ Status: 'Active', 'Leaving Date': '' });
});

test('an unknown status is refused, as is deactivating the last administrator', async () => {
  const [own] = Object.keys(await hr.stored());
  await ok(hr.send([hr.row('A')]));
  const { fields } = await hr.refusal([
    { 'Employee No': own, Status: 'Left' },
    { 'Employee No': 'A', Status: 'Married' },
  ]);
  expect(fields).toEqual({
    'Row 2, Status': expect.stringContaining('no active HR administrator'),
    'Row 3, Status': expect.stringContaining('Active or Inactive'),
  });
});

test('a file of numbers and one other column updates known people', async () => {
  await ok(hr.send([hr.row('A', { Phone: '0612345678' })]));
  expect(await ok(hr.send([{ 'Employee No': 'A', Phone: '612345678' }]))).toMatchObject({ unchanged: 1 });
  await ok(hr.send([{ 'Employee No': 'A', Locations: 'Head office' }]));
  expect((await hr.stored()).A).toMatchObject({ ...hr.row('A'), Phone: '0612345678', Locations: 'Head office' });
  const { message } = await hr.refusal(['A', 'B'].map((number) => ({ 'Employee No': number, Locations: '' })));
  expect(message).toMatch(/lack these columns: Full Name.*a number is new: row 3/);
});

test('emptying a manager’s Approver cell says what follows', async () => {
  await ok(hr.send([hr.row('M', { Approver: 'Yes', Manager: '' }), hr.row('A', { Manager: 'M' })]));
  const { warnings } = await ok(hr.send([hr.row('M', { Approver: '' })], { preview: true }));
  expect(warnings).toEqual([expect.stringMatching(/^No longer an approver.*go to HR: 1 row \(2\)/)]);
});

test('every loop is a fault, and a long list says how much of it is shown', async () => {
  const selfManaged = (length: number) => Array.from({ length }, (_, i) => hr.row(`S${i}`, { Manager: `S${i}` }));
  expect(Object.keys((await hr.refusal(selfManaged(5))).fields)).toHaveLength(5);
  const { message, fields } = await hr.refusal(selfManaged(299));
  expect(message).toMatch(/^The file has 299 problems.*The first 200 are shown/);
  expect(Object.keys(fields)).toHaveLength(200);
});

test('control characters do not enter names', async () => {
  expect(
    await hr.read([hr.row('A', { 'Full Name': 'Sam\u0007ple\u001F\u000BEm\u202Eployee\uFFFF' })], {
      encoding: 'utf-8',
    }),
  ).toMatchObject([{ fullName: 'Sample Employee' }]);
});
