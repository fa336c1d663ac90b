import { finished } from 'node:stream/promises';
import excel, { type CellValue, type Worksheet } from 'exceljs';
import { fromBufferPromise } from 'yauzl';
import { REQUIRED_COLUMNS } from '@/domain/import/employeeFile';
import { toInstant } from '@/domain/common/time';
import { badFile, quoted } from './problems';
import { findHeader, notATable, toTable, type EmployeeTable, type GridRow } from './table';

const MAX_UNZIPPED_MB = 20;
const MAX_PARTS = 1000;
/** Excel keeps 15 digits of a number and turns the rest into zeros. */
const FIRST_INEXACT_NUMBER = 1e15;
/** exceljs would spell out each of these ranges cell by cell, even for a whole column. */
const UNUSED_NODES = ['dataValidations', 'conditionalFormatting', 'hyperlinks', 'drawing', 'picture', 'tableParts'];

/** Unzips once without keeping anything: yauzl fails as soon as a part outgrows the size that it declares. */
async function checkUnzippedSize(bytes: Buffer): Promise<void> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw notATable();
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MAX_UNZIPPED_MB * 1024 * 1024) {
      const advice = 'Delete unused rows and sheets, or save the employees as CSV.';
      throw badFile(`The workbook is larger than ${MAX_UNZIPPED_MB} MB once unzipped. ${advice}`, 'too_large');
    }
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

/** The zeros and prefix of a format such as 00000 or "E-"000 are part of the value. Decimals and thousands are not. */
function numberText(value: number, numFmt = ''): string {
  if (Math.abs(value) >= FIRST_INEXACT_NUMBER) return value.toExponential();
  const [, prefix = '', digits] = /^((?:"[^"]*"|\\.|\+)*)(0[0\\ -]*)$/.exec(numFmt) ?? [];
  if (!digits || !Number.isInteger(value)) return String(value);
  return prefix.replace(/["\\]/g, '') + String(value).padStart(digits.replace(/\D/g, '').length, '0');
}

function textOf(value: CellValue, numFmt: string | undefined): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return numberText(value, numFmt);
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#VALUE!' : toInstant(value.getTime()).slice(0, 10);
  if ('richText' in value) return value.richText.map((run) => run.text).join('');
  if ('error' in value) return value.error;
  return textOf('hyperlink' in value ? value.text : value.result, numFmt);
}

function toGrid(sheet: Worksheet): GridRow[] {
  const grid: GridRow[] = [];
  sheet.eachRow((sheetRow, row) => {
    const cells: string[] = [];
    sheetRow.eachCell((cell, column) => {
      cells[column - 1] = textOf(cell.formula ? cell.result : cell.value, cell.numFmt);
    });
    if (cells.some(Boolean)) grid.push({ row, cells: Array.from(cells, (text) => text ?? '') });
  });
  return grid;
}

export async function readXlsx(bytes: Buffer): Promise<EmployeeTable> {
  await checkUnzippedSize(bytes);
  const workbook = await new excel.Workbook().xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes: UNUSED_NODES });
  const [best, next] = workbook.worksheets
    .filter((sheet) => sheet.state !== 'hidden' && sheet.state !== 'veryHidden')
    .map((sheet) => ({ name: sheet.name, grid: toGrid(sheet) }))
    .map((sheet) => ({ ...sheet, ...findHeader(sheet.grid) }))
    .filter(({ header }) => header)
    .sort((a, b) => b.score - a.score);
  if (!best) throw notATable();
  const table = toTable(best.grid);
  if (next && next.score >= REQUIRED_COLUMNS.length && next.header !== next.grid.at(-1)) {
    throw badFile(`The sheets ${quoted(best.name)} and ${quoted(next.name)} both list employees. Keep one.`);
  }
  return { ...table, encodingGuessed: false };
}
