import type { CellValue, Style, Worksheet } from 'exceljs';
import { colors } from '@/constants/theme';
import { inBatches } from '../../database/values';
import { guardFormula } from './formulas';
import { keepPace, type Cell, type Destination, type Sheet, type SheetColumn } from './sheet';

/** exceljs does not wait for its compressor, which takes one block in each turn of the event loop. */
const ROWS_PER_TURN = 50;
const MAX_CELL_LENGTH = 32_767;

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
  // A text cell never runs. Only text that already looks guarded needs a guard, since an import takes one off.
  return (cell[0] === "'" ? guardFormula(cell) : cell).slice(0, MAX_CELL_LENGTH);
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

/** The sheets, by name, are read in order, so a later one may sum up an earlier one. */
export async function writeXlsx(destination: Destination, sheets: Record<string, Sheet>): Promise<void> {
  const { default: excel } = await import('exceljs');
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream: destination.stream,
    useStyles: true,
    useSharedStrings: true,
  });
  for (const [name, { columns, batches }] of Object.entries(sheets)) {
    const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    worksheet.columns = columns.map(({ header, width, kind }) => ({ header, width, style: kind && STYLES[kind] }));
    worksheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
    worksheet.getRow(1).eachCell((cell) => (cell.style = STYLES.header));
    worksheet.getRow(1).commit();
    for await (const batch of batches) {
      for (const rows of inBatches(batch, ROWS_PER_TURN)) {
        for (const cells of rows) addRow(worksheet, columns, cells);
        await keepPace(destination);
      }
    }
    worksheet.commit();
  }
  await workbook.commit();
}
