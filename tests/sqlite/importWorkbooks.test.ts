import { ok } from '../support/company';
import { importingCompany, type ImportingCompany } from '../support/importing';
import { startServer } from '../support/server';
import { partsOf, xlsxOf, zipOf } from '../support/spreadsheets';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const [BOOK, SHEET, RELATIONS] = ['xl/workbook.xml', 'xl/worksheets/sheet1.xml', 'xl/_rels/workbook.xml.rels'];

let hr: ImportingCompany;
let parts: Record<string, string>;

beforeAll(async () => {
  hr = await importingCompany(await startServer({ time: '2027-01-11T02:00Z' }));
  const row = hr.row('1', { 'Join Date': new Date('2024-03-31') });
  parts = partsOf(await xlsxOf((sheet) => sheet.addRows([Object.keys(row), Object.values(row)])));
});

const edited = (name: string, from: string | RegExp, to: string) => {
  expect(parts[name]).toMatch(from);
  return { [name]: parts[name]!.replace(from, to) };
};
const prefixed = (name: string) => ({
  [name]: parts[name]!.replace(/<(\/?)(\w+[\s/>])/g, '<$1x:$2').replace('xmlns=', 'xmlns:x='),
});

test.each<[string, () => Record<string, string>]>([
  ['prefixed XML', () => Object.assign({}, ...[BOOK, SHEET, 'xl/styles.xml', 'xl/sharedStrings.xml'].map(prefixed))],
  ['an ISO date cell', () => edited(SHEET, '><v>45382</v>', ' t="d"><v>2024-03-31T00:00:00</v>')],
  [
    'the 1904 calendar',
    () => ({ ...edited(BOOK, '<workbookPr', '<workbookPr date1904="true"'), ...edited(SHEET, '45382', '43920') }),
  ],
  ['rows and cells without addresses', () => edited(SHEET, / r="\w+"/g, '')],
  [
    'a sheet part with a name of its own',
    () => ({
      ...edited(RELATIONS, 'worksheets/sheet1.xml', '/xl/People.xml'),
      'xl/People.xml': parts[SHEET]!,
      [SHEET]: '',
    }),
  ],
  [
    'a named range down to the last row',
    () =>
      edited(
        BOOK,
        '</sheets>',
        '</sheets><definedNames><definedName name="All">Staff!A1:F1048576</definedName></definedNames>',
      ),
  ],
])('a workbook with %s reads like Excel’s own', async (_, changes) => {
  const people = await hr.read(zipOf({ ...parts, ...changes() }));
  expect(people).toMatchObject([{ employeeNo: '1', fullName: 'Sample Employee 1', joinDate: '2024-03-31' }]);
});

test('a workbook from openpyxl, with a comment, a chart, ISO dates and a hidden row, is read', async () => {
  const file = readFileSync(join(__dirname, '../fixtures/staff-openpyxl.xlsx'));
  const { changes, warnings } = await ok(hr.send(file, { preview: true }));
  expect(changes.map((change: any) => change.after)).toMatchObject([
    { employeeNo: '00042', fullName: 'Sample Employee 42', joinDate: '2024-03-31', phone: '0612345678' },
    { employeeNo: '00043', fullName: 'Sample Employee 43', joinDate: '2024-04-01' },
  ]);
  expect(warnings).toContain('Hidden in the workbook, but imported like the others: 1 row (3).');
});
