import { ok } from '../support/company';
import { importingCompany, type ImportingCompany } from '../support/importing';
import { startServer } from '../support/server';
import { csvOf, xlsxOf } from '../support/spreadsheets';

let hr: ImportingCompany;
let rows: Record<string, any>[];

beforeAll(async () => {
  hr = await importingCompany(await startServer({ time: '2027-01-11T02:00Z' }));
  rows = [
    hr.row('007', { 'Full Name': 'Sámple Émployee', Position: 'Clerk, senior', Manager: '008' }),
    hr.row('008', { 'Join Date': '2026-03-25', Manager: '' }),
  ];
});

const table = () => [Object.keys(rows[0]!), ...rows.map(Object.values)];
const datesIn = (dates: string[]) => dates.map((date, i) => hr.row(`D${i}`, { 'Join Date': date }));
const readDates = async (dates: string[], params?: object) =>
  (await hr.read(datesIn(dates), params)).map((person: any) => person.joinDate);

describe('a file as people save it reads like a clean one', () => {
  let clean: object[];
  beforeAll(async () => {
    clean = await hr.read(rows);
    expect(clean[0]).toMatchObject({ employeeNo: '007', fullName: 'Sámple Émployee', manager: '008' });
  });

  test.each<[string, () => string | Buffer | Promise<Buffer>]>([
    ['Windows-1252 with semicolons', () => Buffer.from(csvOf(rows, { delimiter: ';' }), 'latin1')],
    ['UTF-8 with a byte-order mark', () => csvOf(rows, { bom: true, quoted: true, record_delimiter: 'windows' })],
    ['200,000 formatted but empty rows at the end', () => csvOf(rows) + ',,,,,,\r\n'.repeat(200_000)],
    ['UTF-16 with tabs', () => Buffer.from(`\uFEFF${csvOf(rows, { delimiter: '\t' })}`, 'utf16le')],
    [
      'a title, empty rows and headings in capitals',
      () =>
        `sep=;\rStaff, all sites, 2027\r\r${csvOf(rows, { delimiter: ';', record_delimiter: '\r;;;\r' })}`
          .replace('Employee No', ' EMPLOYEE NO. ')
          .replace('Email', 'E-MAIL'),
    ],
    [
      'pasted spaces, loose accents and guarded numbers',
      () => csvOf(rows).normalize('NFD').replace('Sample ', '\u200B Sample\u00A0').replace('\n007', '\n="007"'),
    ],
    [
      'a workbook with a cover sheet, a merged title, formatted numbers, dates, links and formulas',
      () =>
        xlsxOf((cover, workbook) => {
          cover.addRow(['Read me']);
          const sheet = workbook.addWorksheet('People');
          sheet.addRows([['Staff list'], [], ...table()]);
          sheet.mergeCells('A1:G1');
          Object.assign(sheet.getCell('A4'), { value: 7, numFmt: '000' });
          Object.assign(sheet.getCell('G4'), { value: { formula: '4+4', result: 8 }, numFmt: '000' });
          sheet.getCell('B4').value = { richText: [{ text: 'Sámple ' }, { text: 'Émployee', font: { bold: true } }] };
          sheet.getCell('C4').value = { text: rows[0]!.Email, hyperlink: `mailto:${rows[0]!.Email}` };
          sheet.getCell('F4').value = new Date('2026-01-05');
          sheet.getCell('A900').numFmt = '@';
        }),
    ],
  ])('%s', async (_, file) => {
    expect(await hr.read(await file())).toEqual(clean);
  });
});

test('a guessed encoding is owned up to, and can be stated', async () => {
  const file = Buffer.from(csvOf([hr.row('1', { 'Full Name': 'Przyk\xB3ad' })]), 'latin1');
  expect(await ok(hr.send(file, { preview: true }))).toMatchObject({ encodingGuessed: true });
  expect(await hr.read(file, { encoding: 'windows-1250' })).toMatchObject([{ fullName: 'Przykład' }]);
});

test('a number cell keeps the zeros and prefix of its format, but not its decimals', async () => {
  const formats = ['00000', '"E-"000', '#,##0.00', '0##########'];
  const file = await xlsxOf((sheet) => {
    sheet.addRow(Object.keys(hr.row('')));
    formats.forEach((numFmt, i) => {
      Object.assign(sheet.addRow(Object.values(hr.row(`N${i}`))).getCell(1), { value: 42, numFmt });
    });
  });
  expect((await hr.read(file)).map((person: any) => person.employeeNo)).toEqual(['00042', 'E-042', '42', '042']);
});

test('numbers that were written as decimals lose their point, unless the column has real ones', async () => {
  const file = [hr.row('1001.0', { Manager: '1002.0' }), hr.row('1002.0')];
  expect(await hr.read(file)).toMatchObject([{ employeeNo: '1001', manager: '1002' }, { employeeNo: '1002' }]);
  expect(await hr.read([hr.row('4.0'), hr.row('4.1')])).toMatchObject([{ employeeNo: '4.0' }, { employeeNo: '4.1' }]);
});

test('a department in another spelling gets a warning', async () => {
  const { warnings } = await ok(hr.send([hr.row('1'), hr.row('2', { Department: 'OPERATIONS.' })], { preview: true }));
  expect(warnings).toContainEqual(expect.stringMatching(/^The department is spelled almost like another.*1 row \(3\)/));
});

test('row numbers are the ones a spreadsheet shows', async () => {
  const [header, ...lines] = csvOf([hr.row('1', { Position: 'Two\nlines' }), hr.row('2', { Email: 'nobody' })]).split(
    '\n',
  );
  const { fields } = await hr.refusal(['Title', '', header, ',,,', ...lines].join('\n'));
  expect(Object.keys(fields)).toEqual(['Row 6, Email']);
});

describe('join dates', () => {
  test('every spelling with one meaning is read', async () => {
    const spellings = [
      ...['2026/3/4', '20260304', '2026-03-04 00:00:00', '2026-03-04T09:00:00+07:00', '46085', '04-Mar-26'],
      ...['4 March 2026', 'Wednesday, March 4th, 2026', '4 Maret 2026', '4. März 2026', '2026年3月4日'],
    ];
    expect(await readDates(spellings)).toEqual(spellings.map(() => '2026-03-04'));
  });

  test('one date with a day past 12 settles the order of the column', async () => {
    expect(await readDates(['03.04.2026', '25.12.98'])).toEqual(['2026-04-03', '1998-12-25']);
    expect(await readDates(['3/4/26', '12/25/2026 12:00 AM'])).toEqual(['2026-03-04', '2026-12-25']);
  });

  test('dates that could be either way round are refused with both readings, until HR says which', async () => {
    const { message } = await hr.refusal(datesIn(['01/01/2026', '03/04/2026', '2026-12-25']));
    expect(message).toMatch(/Join Date .* "03\/04\/2026" in row 3 could be 3 Apr 2026 .* or 4 Mar 2026/);
    expect(await readDates(['03/04/2026'], { dateOrder: 'month-first' })).toEqual(['2026-03-04']);
  });

  test('a column with both orders is refused', async () => {
    const { message } = await hr.refusal(datesIn(['25/03/2026', '03/25/2026']));
    expect(message).toMatch(/Join Date mixes two orders: .* row 2 .* row 3/);
  });

  test('part of a date is no date', async () => {
    const { fields } = await hr.refusal(datesIn(['2026', 'March 2026', '4 March', '3/2026', 'soon']));
    expect(Object.keys(fields)).toEqual([2, 3, 4, 5, 6].map((row) => `Row ${row}, Join Date`));
  });
});

describe('a file that cannot be imported is refused with the cause', () => {
  const twoSheets = () =>
    xlsxOf((sheet, workbook) => [sheet, workbook.addWorksheet('Leavers')].map((each) => each.addRows(table())));
  const hugeOnceUnzipped = () =>
    xlsxOf((sheet) => sheet.addRows(Array.from({ length: 700 }, (_, i) => [`${i}${'x'.repeat(32_000)}`])));

  test.each<[string, () => string | Buffer | Promise<Buffer>, number, string]>([
    ['a PDF', () => Buffer.from('%PDF-1.7\n\xff\xfe\x00"\x01', 'latin1'), 422, 'not a table of employees'],
    ['an XLS file', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 422, 'older Office file'],
    ['half a workbook', async () => (await twoSheets()).subarray(0, 2000), 422, 'damaged'],
    ['two sheets of employees', twoSheets, 422, '"Staff" and "Leavers" both list employees'],
    ['headings alone', () => table()[0]!.join(), 422, 'no employees below its headings'],
    ['a missing column', () => csvOf(rows).replace('Department', 'Team'), 422, 'lack these columns: Department'],
    ['a column twice', () => csvOf(rows).replace('Manager', 'email'), 422, 'two columns for Email'],
    ['an unclosed quote', () => `${csvOf(rows)}009,"Sample\n010`, 422, 'Row 4 has a quotation mark'],
    ['a shifted row', () => csvOf(rows).replace('"Clerk, senior"', 'Clerk, senior'), 422, 'Row 2: "008" is under no'],
    ['too many bytes', () => 'x'.repeat(5 * 1024 * 1024 + 1), 413, 'larger than 5 MB'],
    ['too many rows', () => csvOf(rows) + '1,2\n'.repeat(30_000), 413, 'more than 30,000 rows'],
    ['too much once unzipped', hugeOnceUnzipped, 413, 'larger than 20 MB once unzipped'],
  ])('%s', async (_, file, status, message) => {
    expect((await hr.refusal(await file(), status)).message).toContain(message);
  });
});
