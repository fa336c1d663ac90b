import {
  COLUMN_LABELS,
  columnLabels,
  FILE_COLUMNS,
  MAX_IMPORT_ROWS,
  NUMBER_COLUMNS,
  REQUIRED_COLUMNS,
  type FileCells,
  type FileColumn,
  type FileLayout,
} from '@/domain/import/employeeFile';
import type { Refusal } from '../../errors';
import { unguardFormula } from '../spreadsheets/formulas';
import { tidy } from './cells';
import {
  certainPositions,
  HEADER_SEARCH_ROWS,
  MAX_COLUMNS,
  positionOfName,
  suggestedMatches,
  type GridRow,
  type Header,
  type Hints,
} from './header';
import { badFile, firstFew, quoted, shortened } from './problems';

const SAMPLES = 3;
const EMPTY_DECIMALS = /[.,]00?$/;

/** The part of a file that lists employees. */
export interface Listing {
  grid: GridRow[];
  header: Header;
  encodingGuessed: boolean;
}

export interface TableRow {
  row: number;
  /** Holds only the columns that the file has. */
  cells: Partial<FileCells>;
  /** Text to the right of the last heading. */
  stray?: string;
  hidden?: boolean;
}

export interface EmployeeTable extends Pick<Listing, 'encodingGuessed'> {
  header: Pick<Header, 'row' | 'signature'>;
  columns: FileColumn[];
  ignoredHeadings: string[];
  rows: TableRow[];
}

export const notATable = (): Refusal =>
  badFile(
    'This is not a table of employees. Send a CSV or XLSX file with a row of headings and a row for each person.',
  );

export const tooManyRows = (): Refusal =>
  badFile(
    `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Delete unused ones, or split it.`,
    'too_large',
  );

const unmatched = (message: string): Refusal => badFile(message, 'unmatched_columns');

/** `additions` are the rows with a new number, for which the columns are needed. */
export function requireColumns(headerRow: number, present: string[], additions: { row: number }[] = []): void {
  const missing = REQUIRED_COLUMNS.filter((column) => !present.includes(column));
  if (missing.length === 0) return;
  const rows = firstFew(additions, ({ row }) => `row ${row}`);
  const reason = rows && ` They are needed where a number is new: ${rows}.`;
  throw unmatched(`The headings in row ${headerRow} lack these columns: ${columnLabels(missing)}.${reason}`);
}

function rowsBelow({ grid, header }: Listing): GridRow[] {
  if (header.names.length > MAX_COLUMNS) throw badFile(`The file has more than ${MAX_COLUMNS} columns.`, 'too_large');
  return grid.filter(({ row }) => row > header.row);
}

/** Where each column's text is: as HR has matched it, or else by its heading. */
function positionsIn(header: Header, hints: Hints): [FileColumn, number[]][] {
  const matches = hints.columns ?? hints.remembered.get(header.signature)?.columns ?? {};
  const locate = (name: string): number => {
    const index = positionOfName(header, name);
    if (index === undefined) throw unmatched(`Row ${header.row} has no heading ${quoted(name)}.`);
    return index;
  };
  const taken = Object.values(matches).flat().map(locate);
  const both = (names: (string | undefined)[]): string => names.map((name = '') => quoted(name)).join(' and ');
  const nameParts = suggestedMatches(header, { remembered: new Map() }).fullName ?? [];

  const recognise = (column: FileColumn): number[] => {
    const found = certainPositions(header, column).filter((index) => !taken.includes(index));
    const rivals = column === 'fullName' && nameParts.includes(header.names[found[0] ?? -1] ?? '') ? nameParts : [];
    const names = rivals.length > 1 ? rivals : found.slice(0, 2).map((index) => header.names[index]);
    if (names.length < 2) return found;
    throw unmatched(`Row ${header.row} has two columns for ${COLUMN_LABELS[column]}: ${both(names)}.`);
  };
  return FILE_COLUMNS.map((column): [FileColumn, number[]] => [
    column,
    matches[column]?.map(locate) ?? recognise(column),
  ]).filter(([, indexes]) => indexes.length > 0);
}

/** Programs that hold a column as decimals write 1001 as 1001.0. A column that also has 1001.5 means its points. */
function dropEmptyDecimals(rows: TableRow[], column: FileColumn): void {
  const decimals = rows.filter(({ cells }) => /^\d+[.,]\d+$/.test(cells[column] ?? ''));
  if (!decimals.every(({ cells }) => EMPTY_DECIMALS.test(cells[column] ?? ''))) return;
  for (const { cells } of decimals) cells[column] = cells[column]?.replace(EMPTY_DECIMALS, '');
}

export function toTable(listing: Listing, hints: Hints): EmployeeTable {
  const { header, encodingGuessed } = listing;
  const [below, positions] = [rowsBelow(listing), positionsIn(header, hints)];
  const [columns, used] = [positions.map(([column]) => column), positions.flatMap(([, indexes]) => indexes)];
  if (!columns.includes('employeeNo')) requireColumns(header.row, columns);

  const rows: TableRow[] = [];
  for (const { row, cells, hidden } of below) {
    const textAt = (indexes: number[]): string => indexes.map((index) => unguardFormula(cells[index] ?? '')).join(' ');
    const texts = positions.map(([column, indexes]) => [column, tidy(textAt(indexes), column)] as const);
    const repeatsHeader = used.every((index) => cells[index] === header.cells[index]);
    if (repeatsHeader || texts.every(([, text]) => text === '')) continue;
    const stray = cells.slice(header.names.length).find((text) => tidy(text));
    rows.push({ row, cells: Object.fromEntries(texts), stray, hidden });
  }
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (rows.length === 0) throw badFile(`The file has no employees below its headings in row ${header.row}.`);
  for (const column of NUMBER_COLUMNS) dropEmptyDecimals(rows, column);
  const ignoredHeadings = header.names.filter((name, index) => name && !used.includes(index));
  return { header: { row: header.row, signature: header.signature }, columns, ignoredHeadings, rows, encodingGuessed };
}

export function toLayout(listing: Listing, hints: Hints): FileLayout {
  const { header } = listing;
  const firstRows = rowsBelow(listing).slice(0, HEADER_SEARCH_ROWS);
  const samplesAt = (index: number): string[] =>
    [...new Set(firstRows.map(({ cells }) => shortened(tidy(unguardFormula(cells[index] ?? '')))))].filter(Boolean);
  return {
    headings: header.names.flatMap((name, index) =>
      name ? { name, samples: samplesAt(index).slice(0, SAMPLES) } : [],
    ),
    ...(hints.remembered.get(header.signature) ?? { columns: suggestedMatches(header, hints), values: {} }),
  };
}
