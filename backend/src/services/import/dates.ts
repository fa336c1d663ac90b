import {
  COLUMN_LABELS,
  DATE_COLUMNS,
  DATE_ORDERS,
  type DateOrder,
  type FileColumn,
} from '@/domain/import/employeeFile';
import { formatDate } from '@/domain/common/format';
import { isIsoDate, shiftDate, type IsoDate } from '@/domain/common/time';
import { foldText } from '@/domain/common/search';
import { invalid } from '../../errors';
import { mapInTurns } from '../common/turns';
import { quoted } from './problems';
import type { TableRow } from './table';

/** What a cell means under each order. Most spellings mean the same under both. */
type Readings = Record<DateOrder, IsoDate | null>;

type DateCell = TableRow & { column: FileColumn; cell: string; readings: Readings };

const MONTH_LANGUAGES = ['en-US', 'en-GB', 'id', 'de', 'fr', 'es', 'pt', 'it', 'nl'];
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** A two-digit year is the latest that is at most this far ahead. */
const MAX_YEARS_AHEAD = 5;
const MAX_DATE_LENGTH = 60;
const TIME_AT_END = /[t, ]+\d\d?:\d\d[\d:.]*( ?[ap]m)? ?(z|utc|[+-]\d\d:?\d\d)?$/;

let monthsByName: Map<string, string> | undefined;

function monthNamed(word: string): string | undefined {
  monthsByName ??= new Map(
    MONTH_LANGUAGES.flatMap((language) =>
      (['long', 'short'] as const).flatMap((month) => {
        const names = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
        const nameOf = (index: number): string => foldText(names.format(Date.UTC(2000, index))).replace('.', '');
        return Array.from({ length: 12 }, (_, index) => [nameOf(index), String(index + 1)] as const);
      }),
    ),
  );
  return monthsByName.get(word);
}

const always = (date: IsoDate | null): Readings => ({ 'day-first': date, 'month-first': date });

function readingsOf(cell: string, today: IsoDate): Readings {
  if (isIsoDate(cell)) return always(cell);
  if (cell.length > MAX_DATE_LENGTH) return always(null);
  const toDate = (year = '', month = '', day = ''): IsoDate | null => {
    const latest = Number(today.slice(0, 4)) + MAX_YEARS_AHEAD;
    const fullYear = year.length === 2 ? latest - ((latest - Number(year)) % 100) : year;
    const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isIsoDate(date) ? date : null;
  };
  const text = foldText(cell).replace(TIME_AT_END, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return always(shiftDate(SPREADSHEET_DAY_ZERO, parseInt(text, 10)));
  if (/^\d{8}$/.test(text)) return always(toDate(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const [first = '', second, third, ...more] = text.match(/\d+/g) ?? [];
  const months = (text.match(/\p{L}+/gu) ?? []).flatMap((word) => monthNamed(word) ?? []);
  if (more.length > 0 || months.length !== (third ? 0 : 1)) return always(null);
  const [month] = months;
  if (month) return always(first.length === 4 ? toDate(first, month, second) : toDate(second, month, first));
  if (first.length === 4) return always(toDate(first, second, third));
  return { 'day-first': toDate(third, second, first), 'month-first': toDate(third, first, second) };
}

/** A file has one order. A date such as 25/03/2026 shows which; without one, or with both kinds, HR has to say. */
function orderOf(dates: DateCell[]): DateOrder {
  const [dayFirst, monthFirst] = DATE_ORDERS.map((order) =>
    dates.find(({ readings }) => readings[order] && !(readings['day-first'] && readings['month-first'])),
  );
  if (dayFirst && monthFirst) {
    const [a, b] = [dayFirst, monthFirst].map(({ row, cell }) => `${quoted(cell)} in row ${row}`);
    throw invalid({
      file: `${COLUMN_LABELS[monthFirst.column]} mixes two orders: ${a} has the day first, and ${b} the month. Write the dates as YYYY-MM-DD.`,
    });
  }
  if (monthFirst) return 'month-first';
  const unclear = dates.find(({ readings }) => readings['day-first'] !== readings['month-first']);
  if (dayFirst || !unclear) return 'day-first';
  const both = DATE_ORDERS.map((order) => `${formatDate(unclear.readings[order] ?? '', 'full')} (${order})`);
  const question = `${COLUMN_LABELS[unclear.column]} is ambiguous: ${quoted(unclear.cell)} in row ${unclear.row} could be ${both.join(' or ')}.`;
  throw invalid({ dateOrder: `${question} Choose the date order, or write the dates as YYYY-MM-DD.` });
}

/** Rewrites each date that can be read as `YYYY-MM-DD`. */
export async function settleDates(rows: TableRow[], stated: DateOrder | undefined, today: IsoDate): Promise<void> {
  const dates: DateCell[] = [];
  await mapInTurns(rows, ({ row, cells }) => {
    for (const column of DATE_COLUMNS) {
      const cell = cells[column];
      if (cell) dates.push({ row, cells, column, cell, readings: readingsOf(cell, today) });
    }
  });
  const order = stated ?? orderOf(dates);
  for (const { cells, column, cell, readings } of dates) cells[column] = readings[order] ?? cell;
}
