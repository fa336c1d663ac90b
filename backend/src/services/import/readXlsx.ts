import excel, { type CellValue, type Worksheet } from 'exceljs';
import { toInstant } from '@/domain/common/time';
import { REQUIRED_COLUMNS } from '@/domain/import/employeeFile';
import { byStrength, findHeader, type GridRow, type Hints } from './header';
import { badFile, quoted } from './problems';
import { notATable, type Listing } from './table';
import { plainWorkbook } from './workbookParts';

/** Excel keeps 15 digits of a number and turns the rest into zeros. */
const FIRST_INEXACT_NUMBER = 1e15;
/** exceljs would spell out each of these ranges cell by cell, even for a whole column. */
const UNUSED_NODES = ['dataValidations', 'conditionalFormatting', 'hyperlinks', 'drawing', 'picture', 'tableParts'];

/** The zeros and prefix of a format such as 00000 or "E-"000 are part of the value. Decimals and thousands are not. */
function numberText(value: number, numFmt = ''): string {
  if (Math.abs(value) >= FIRST_INEXACT_NUMBER) return value.toExponential();
  const [, prefix = '', digits] = /^((?:"[^"]*"|\\.|\+)*)([0#][0#\\ -]*)$/.exec(numFmt) ?? [];
  if (!digits || !Number.isInteger(value)) return String(value);
  // Of the places that the number does not fill, a 0 shows and a # does not.
  const zeros = digits.replace(/[^0#]/g, '').slice(0, -String(value).length).replaceAll('#', '');
  return prefix.replace(/["\\]/g, '') + zeros + value;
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
    if (cells.some(Boolean))
      grid.push({ row, cells: Array.from(cells, (text) => text ?? ''), hidden: sheetRow.hidden });
  });
  return grid;
}

export async function readXlsx(bytes: Buffer, hints: Hints): Promise<Listing> {
  const workbook = await new excel.Workbook().xlsx.load(await plainWorkbook(bytes), { ignoreNodes: UNUSED_NODES });
  const [best, next] = workbook.worksheets
    .filter((sheet) => sheet.state !== 'hidden' && sheet.state !== 'veryHidden')
    .flatMap((sheet) => {
      const grid = toGrid(sheet);
      const header = findHeader(grid, hints);
      return header ? { name: sheet.name, grid, header } : [];
    })
    .sort((a, b) => byStrength(a.header, b.header));
  if (!best) throw notATable();
  const alike =
    next && (next.header.known >= REQUIRED_COLUMNS.length || next.header.signature === best.header.signature);
  if (alike && next.header.row !== next.grid.at(-1)?.row) {
    throw badFile(`The sheets ${quoted(best.name)} and ${quoted(next.name)} both list employees. Keep one.`);
  }
  return { ...best, encodingGuessed: false };
}
