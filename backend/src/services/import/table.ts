import {
  COLUMN_LABELS,
  FILE_COLUMNS,
  MAX_IMPORT_ROWS,
  REQUIRED_COLUMNS,
  type FileCells,
  type FileColumn,
} from '@/domain/import/employeeFile';
import { foldText } from '@/domain/common/search';
import type { Refusal } from '../../errors';
import { unguardFormula } from '../spreadsheets/formulas';
import { tidy } from './cells';
import { badFile, quoted } from './problems';

/** A row of a file that is not empty, with the number that a spreadsheet shows beside it. */
export interface GridRow {
  row: number;
  cells: string[];
}

export interface TableRow {
  row: number;
  /** Holds only the columns that the file has. */
  cells: Partial<FileCells>;
  /** Text to the right of the last heading. */
  stray?: string;
}

export interface EmployeeTable {
  rows: TableRow[];
  ignoredHeadings: string[];
  encodingGuessed: boolean;
}

/** How far down the headings may be, below titles and notes. */
export const HEADER_SEARCH_ROWS = 50;
const MIN_HEADINGS = 2;

const OTHER_HEADINGS: Record<FileColumn, string[]> = {
  employeeNo: ['Employee Number', 'Employee ID', 'Emp No', 'Staff No', 'Staff Number'],
  fullName: ['Name', 'Employee Name'],
  email: ['Email Address', 'Work Email'],
  department: ['Dept'],
  position: ['Job Title'],
  joinDate: ['Joining Date', 'Date Joined', 'Start Date', 'Hire Date'],
  manager: ['Manager No', 'Manager Number', 'Manager Email'],
  approver: ['Is Approver'],
  locations: ['Location', 'Work Location', 'Work Locations', 'Site', 'Sites'],
  phone: ['Phone No', 'Phone Number', 'Mobile'],
};

/** Case, accents, punctuation and a remark in brackets make no difference to a heading. */
const headingKey = (text: string): string => foldText(text.slice(0, 200)).replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');

/** Where each column is. Its own name wins over another spelling. */
function positionsIn(cells: string[]): [FileColumn, number[]][] {
  const keys = cells.map(headingKey);
  const named = (names: string[]): number[] => {
    const wanted = names.map(headingKey);
    return keys.flatMap((key, index) => (wanted.includes(key) ? index : []));
  };
  return FILE_COLUMNS.flatMap((column): [FileColumn, number[]][] => {
    const own = named([COLUMN_LABELS[column]]);
    const found = own.length > 0 ? own : named(OTHER_HEADINGS[column]);
    return found.length > 0 ? [[column, found]] : [];
  });
}

/** The row that names the most columns, and how many it names. */
export function findHeader(grid: GridRow[]): { header: GridRow | undefined; score: number } {
  const candidates = grid.slice(0, HEADER_SEARCH_ROWS);
  const scores = candidates.map(({ cells }) => positionsIn(cells).length);
  const score = Math.max(0, ...scores);
  return { header: score >= MIN_HEADINGS ? candidates[scores.indexOf(score)] : undefined, score };
}

const labels = (columns: FileColumn[]): string => columns.map((column) => COLUMN_LABELS[column]).join(', ');

export const notATable = (): Refusal =>
  badFile(`This is not a table of employees. Send a CSV or XLSX file with the headings ${labels(REQUIRED_COLUMNS)}.`);

export const tooManyRows = (): Refusal =>
  badFile(
    `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Delete unused ones, or split it.`,
    'too_large',
  );

function columnsOf(header: GridRow): Map<FileColumn, number> {
  const columns = new Map<FileColumn, number>();
  for (const [column, [first = 0, second]] of positionsIn(header.cells)) {
    if (second !== undefined) {
      const both = [first, second].map((index) => quoted(header.cells[index] ?? '')).join(' and ');
      throw badFile(`Row ${header.row} has two columns for ${COLUMN_LABELS[column]}: ${both}. Keep one.`);
    }
    columns.set(column, first);
  }
  const missing = REQUIRED_COLUMNS.filter((column) => !columns.has(column));
  if (missing.length > 0) throw badFile(`The headings in row ${header.row} lack these columns: ${labels(missing)}.`);
  return columns;
}

export function toTable(grid: GridRow[]): Omit<EmployeeTable, 'encodingGuessed'> {
  const { header } = findHeader(grid);
  if (!header) throw notATable();
  const columns = [...columnsOf(header)];
  const headings = header.cells.map((text) => tidy(text));
  const width = headings.findLastIndex(Boolean) + 1;

  const rows: TableRow[] = [];
  for (const { row, cells } of grid.slice(grid.indexOf(header) + 1)) {
    const texts = columns.map(([column, index]) => [column, tidy(unguardFormula(cells[index] ?? ''), column)] as const);
    const repeatsHeader = columns.every(([, index]) => cells[index] === header.cells[index]);
    if (repeatsHeader || texts.every(([, text]) => text === '')) continue;
    rows.push({ row, cells: Object.fromEntries(texts), stray: cells.slice(width).find((text) => tidy(text)) });
  }
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (rows.length === 0) throw badFile(`The file has no employees below its headings in row ${header.row}.`);
  return { rows, ignoredHeadings: headings.filter((text, at) => text && !columns.some(([, index]) => index === at)) };
}
