import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { jakarta, ok } from '../support/company';
import { importingCompany } from '../support/importing';
import { startServer } from '../support/server';
import { csvRows, fetchFile, partsOf, xlsxRows } from '../support/spreadsheets';

const AWKWARD = [
  ...['\uFFFF', '\uFFFE', '\uD800', '\uDFFF', '\0', '\u0001', '\v', '\u001B', '\u007F', '\u0085', '\r', '\n', '\t'],
  ...['"', ',', ';', "'", '=', '@', '<', '&amp;', ']]>', '_x0041_', '__proto__'],
];
const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 1 })),
  maxLength: 10,
});
const TEXTS = [...AWKWARD, ...fc.sample(text, { seed: 10, numRuns: 50 })].map((each) => `${each}Sample${each}`);

const lettersOf = (value: string) => value.replace(/[^\p{L}\p{N}_&<"]/gu, '');

test('any stored name or note gives a well-formed CSV and XLSX that keeps its letters', async () => {
  const server = await startServer({ time: jakarta('2026-10-01 09:00') });
  const hr = await importingCompany(server);
  const person = await hr.addPerson();
  for (const [i, note] of TEXTS.entries()) {
    await server.setTime(server.now() + 3_600_000);
    await ok(person.clock(i % 2 === 0 ? 'in' : 'out', { note }));
    const fields = { employeeNo: `T${i}`, fullName: note, department: 'D', position: 'P', joinDate: '2026-01-05' };
    await ok(hr.admin.api.post('/admin/employees', fields));
  }

  for (const [path, sheet, column] of [
    ['/admin/timesheet?month=2026-10', 'Days', 'Notes'],
    ['/admin/employees/export', 'Employees', 'Full Name'],
  ] as const) {
    const [csv, xlsx] = [
      await fetchFile(hr.admin, path, { format: 'csv' }),
      await fetchFile(hr.admin, path, { format: 'xlsx' }),
    ];
    for (const xml of Object.values(partsOf(xlsx))) new SaxesParser().write(xml).close();
    expect(new TextDecoder('utf-8', { fatal: true }).decode(csv)).not.toMatch(/(?![\t\r\n])\p{Cc}|\uFFFF/u);
    expect(
      csvRows(csv)
        .flatMap(Object.values)
        .filter((cell) => /^[=+\-@\t\r]/.test(cell)),
    ).toEqual([]);
    for (const rows of [csvRows(csv), await xlsxRows(xlsx, sheet)]) {
      const written = lettersOf(rows.map((row) => row[column]).join());
      expect(TEXTS.filter((each) => !written.includes(lettersOf(each)))).toEqual([]);
    }
  }
  for (const format of ['csv', 'xlsx']) {
    expect(await ok(hr.send(await hr.exported(format)))).toMatchObject({ created: 0, updated: 0 });
  }
});
