// The process that writes one workbook. See writeXlsx.ts.
import excel, { type CellValue, type Style, type Worksheet } from 'exceljs';
import { colors } from '@/constants/theme';
import { inBatches } from '../../database/values';
import { guardFormula } from './formulas';
import { keepPace, type Cell, type SheetColumn } from './sheet';
import { writable } from './text';
import type { WriterStep } from './writeXlsx';

/** exceljs does not wait for its compressor, which takes one block in each turn of the event loop. */
const ROWS_PER_TURN = 50;
const MAX_CELL_LENGTH = 32_767;
/** A workbook's reader takes `_x0041_` for the letter A. */
const ESCAPE_START = /_(?=x[0-9A-Fa-f]{4}_)/g;

const argb = (colour: string): { argb: string } => ({ argb: `FF${colour.slice(1)}` });

/** exceljs looks a style up by identity, and works it out afresh for any object that it has not seen. */
const STYLES: Record<NonNullable<SheetColumn['kind']> | 'general' | 'header', Partial<Style>> = {
  general: {},
  text: { numFmt: '@' },
  date: { numFmt: 'yyyy-mm-dd', alignment: { horizontal: 'left' } },
  hours: { numFmt: '0.00', alignment: { horizontal: 'right' } },
  header: {
    font: { name: 'Calibri', size: 11, bold: true, color: argb(colors.onBrand) },
    fill: { type: 'pattern', pattern: 'solid', fgColor: argb(colors.brand) },
  },
};

function toValue(cell: string | number, kind: SheetColumn['kind']): CellValue {
  if (typeof cell === 'number') return cell;
  if (kind === 'date') return new Date(cell);
  const text = writable(cell);
  // A text cell never runs. Only text that already looks guarded needs a guard, since an import takes one off.
  return (text[0] === "'" ? guardFormula(text) : text).slice(0, MAX_CELL_LENGTH).replace(ESCAPE_START, '_x005F_');
}

function addRow(worksheet: Worksheet, columns: SheetColumn[], cells: Cell[]): void {
  const row = worksheet.addRow([]);
  cells.forEach((cell, index) => {
    if (cell === null || cell === '') return;
    const kind = columns[index]?.kind;
    const target = row.getCell(index + 1);
    target.value = toValue(cell, kind);
    target.style = STYLES[kind ?? 'general'];
  });
  row.commit();
}

const output = { stream: process.stdout, signal: new AbortController().signal };
const workbook = new excel.stream.xlsx.WorkbookWriter({
  stream: output.stream,
  useStyles: true,
  useSharedStrings: true,
});
let open: { worksheet: Worksheet; columns: SheetColumn[] } | undefined;

function addSheet(name: string, columns: SheetColumn[]): void {
  open?.worksheet.commit();
  const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = columns.map(({ header, width, kind }) => ({ header, width, style: kind && STYLES[kind] }));
  worksheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
  worksheet.getRow(1).eachCell((cell) => (cell.style = STYLES.header));
  worksheet.getRow(1).commit();
  open = { worksheet, columns };
}

async function addRows(batch: Cell[][]): Promise<void> {
  for (const rows of inBatches(batch, ROWS_PER_TURN)) {
    for (const cells of rows) if (open) addRow(open.worksheet, open.columns, cells);
    await keepPace(output);
  }
}

process.on('message', async (step: WriterStep) => {
  if (step === 'end') {
    process.disconnect();
    return workbook.commit();
  }
  if ('rows' in step) await addRows(step.rows);
  else addSheet(step.name, step.columns);
  process.send?.('done');
});
