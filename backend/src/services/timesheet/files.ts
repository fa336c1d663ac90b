import type { PersonTimesheet } from '@/domain/timesheet/timesheet';
import type { Db } from '../../database/store';
import type { Cell, Destination } from '../spreadsheets/sheet';
import { writeCsv } from '../spreadsheets/writeCsv';
import { writeXlsx } from '../spreadsheets/writeXlsx';
import { DAY_COLUMNS, PERSON_COLUMNS, TOTAL_COLUMNS, totalStatus, type Column } from './columns';
import { peopleOf, timesheetsOf, type TimesheetQuery } from './month';

type Timesheets = AsyncIterable<PersonTimesheet[]>;

const cellsOf = <Source>(columns: Column<Source>[], source: Source): Cell[] =>
  columns.map((column) => column.cell(source));

const blanks = (count: number): Cell[] => Array<Cell>(count).fill(null);

function dayRows({ employee, days }: PersonTimesheet, padding: Cell[] = []): Cell[][] {
  const person = cellsOf(PERSON_COLUMNS, employee);
  return days.map((day) => person.concat(cellsOf(DAY_COLUMNS, day), padding));
}

async function* rowsOf(timesheets: Timesheets, toRows: (one: PersonTimesheet) => Cell[][]): AsyncGenerator<Cell[][]> {
  for await (const batch of timesheets) yield batch.flatMap(toRows);
}

/** Totals have columns of their own, so that summing any one column counts each minute once. */
function asCsv(destination: Destination, timesheets: Timesheets): Promise<void> {
  const noTotals = blanks(TOTAL_COLUMNS.length);
  const totalRow = ({ employee, totals }: PersonTimesheet): Cell[] => [
    ...cellsOf(PERSON_COLUMNS, employee),
    'Total',
    totalStatus(totals),
    ...blanks(DAY_COLUMNS.length - 2),
    ...cellsOf(TOTAL_COLUMNS, totals),
  ];
  return writeCsv(destination, {
    columns: [...PERSON_COLUMNS, ...DAY_COLUMNS, ...TOTAL_COLUMNS],
    batches: rowsOf(timesheets, (one) => [...dayRows(one, noTotals), totalRow(one)]),
  });
}

function asXlsx(destination: Destination, timesheets: Timesheets): Promise<void> {
  const totalRows: Cell[][] = [];
  const days = rowsOf(timesheets, (one) => {
    const { employee, totals } = one;
    totalRows.push([...cellsOf(PERSON_COLUMNS, employee), totalStatus(totals), ...cellsOf(TOTAL_COLUMNS, totals)]);
    return dayRows(one);
  });
  const status = { header: 'Status', width: 17 };
  return writeXlsx(destination, {
    Days: { columns: [...PERSON_COLUMNS, ...DAY_COLUMNS], batches: days },
    Totals: { columns: [...PERSON_COLUMNS, status, ...TOTAL_COLUMNS], batches: [totalRows] },
  });
}

export async function writeTimesheet(
  db: Db,
  query: TimesheetQuery,
  format: 'csv' | 'xlsx',
  destination: Destination,
): Promise<void> {
  const timesheets = timesheetsOf(db, query, await peopleOf(db, query));
  await (format === 'csv' ? asCsv : asXlsx)(destination, timesheets);
}
