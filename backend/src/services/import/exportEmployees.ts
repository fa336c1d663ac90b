import { COLUMN_LABELS, DATE_COLUMNS, FILE_COLUMNS, type FileColumn } from '@/domain/import/employeeFile';
import { inBatches } from '../../database/values';
import type { Cell, Destination, SheetColumn } from '../spreadsheets/sheet';
import { writeTable } from '../spreadsheets/writeTable';
import { cellSpeller, type Staff } from './staff';

const WIDE_COLUMNS: FileColumn[] = ['fullName', 'email', 'locations'];

/** Whole columns are formatted as text, so that a number typed into one keeps its leading zeros. */
const COLUMNS = FILE_COLUMNS.map((column): SheetColumn => ({
  header: COLUMN_LABELS[column],
  width: WIDE_COLUMNS.includes(column) ? 32 : 18,
  kind: DATE_COLUMNS.includes(column) ? 'date' : 'text',
}));

function* rowsOf(staff: Staff): Generator<Cell[][]> {
  const spell = cellSpeller(staff);
  for (const people of inBatches([...staff.people.values()])) {
    yield people.map(spell).map((cells) => FILE_COLUMNS.map((column) => cells[column]));
  }
}

/** Without `staff`, the file is the template: the headings alone. */
export function writeEmployees(destination: Destination, format: 'csv' | 'xlsx', staff?: Staff): Promise<void> {
  return writeTable(destination, format, 'Employees', { columns: COLUMNS, batches: staff ? rowsOf(staff) : [] });
}
