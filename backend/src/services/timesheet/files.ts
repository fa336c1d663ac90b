import { TOTAL_STATUSES, type PersonTimesheet } from '@/domain/timesheet/timesheet';
import { inBatches } from '../../database/values';
import type { Cell, Destination } from '../spreadsheets/sheet';
import { writeCsv } from '../spreadsheets/writeCsv';
import { writeXlsx } from '../spreadsheets/writeXlsx';
import { DAY_COLUMNS, PERSON_COLUMNS, SCHEDULE_COLUMNS, TOTAL_COLUMNS, weekColumns, type Column } from './columns';
import { sheetsOf, type Timesheet } from './timesheet';

const cellsOf = <Source>(columns: Column<Source>[], source: Source): Cell[] =>
  columns.map((column) => column.cell(source));

const blanks = (columns: unknown[]): Cell[] => columns.map(() => null);

async function* rowsOf(
  sheet: Timesheet,
  toRows: (person: Cell[], one: PersonTimesheet) => Cell[][],
): AsyncGenerator<Cell[][]> {
  for await (const batch of sheetsOf(sheet))
    yield batch.flatMap((one) => toRows(cellsOf(PERSON_COLUMNS, one.employee), one));
}

/** Totals have columns of their own, so that summing any one column counts each minute once. */
function asCsv(destination: Destination, sheet: Timesheet): Promise<void> {
  const weekly = weekColumns(sheet.range);
  const [noTotals, noWeeks] = [blanks(TOTAL_COLUMNS), blanks(weekly)];
  return writeCsv(destination, {
    columns: [...PERSON_COLUMNS, ...DAY_COLUMNS, ...TOTAL_COLUMNS, ...SCHEDULE_COLUMNS, ...weekly],
    batches: rowsOf(sheet, (person, { days, totals, weeks }) => [
      ...days.map((day) => person.concat(cellsOf(DAY_COLUMNS, day), noTotals, cellsOf(SCHEDULE_COLUMNS, day), noWeeks)),
      [
        ...[...person, 'Total', TOTAL_STATUSES[totals.status], ...blanks(DAY_COLUMNS.slice(2))],
        ...[...cellsOf(TOTAL_COLUMNS, totals), ...blanks(SCHEDULE_COLUMNS), ...cellsOf(weekly, weeks)],
      ],
    ]),
  });
}

function asXlsx(destination: Destination, sheet: Timesheet): Promise<void> {
  const [daily, weekly] = [[...DAY_COLUMNS, ...SCHEDULE_COLUMNS], weekColumns(sheet.range)];
  const totalRows: Cell[][] = [];
  const dayRows = rowsOf(sheet, (person, { days, totals, weeks }) => {
    totalRows.push([
      ...person,
      TOTAL_STATUSES[totals.status],
      ...cellsOf(TOTAL_COLUMNS, totals),
      ...cellsOf(weekly, weeks),
    ]);
    return days.map((day) => person.concat(cellsOf(daily, day)));
  });
  const status = { header: 'Status', width: 20 };
  return writeXlsx(destination, {
    Days: { columns: [...PERSON_COLUMNS, ...daily], batches: dayRows },
    Totals: { columns: [...PERSON_COLUMNS, status, ...TOTAL_COLUMNS, ...weekly], batches: inBatches(totalRows) },
  });
}

export function writeTimesheet(sheet: Timesheet, format: 'csv' | 'xlsx', destination: Destination): Promise<void> {
  return (format === 'csv' ? asCsv : asXlsx)(destination, sheet);
}
