import { stringify } from 'csv-stringify/sync';
import { LRUCache } from 'lru-cache';
import { guardFormula } from './formulas';
import { keepPace, type Cell, type Destination, type Sheet } from './sheet';
import { writable } from './text';

/** Excel takes a file without it for the local Windows encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const toField = (text: string): string =>
  stringify([[guardFormula(writable(text))]], { eof: false, quoted_match: /[\r\n;\t]/ });

export async function writeCsv(destination: Destination, { columns, batches }: Sheet): Promise<void> {
  const { stream } = destination;
  // A timesheet repeats a few thousand texts in millions of cells.
  const fields = new LRUCache<string, string>({ max: 5000, memoMethod: toField });
  const toLine = (row: Cell[]): string =>
    `${row.map((cell) => (typeof cell === 'string' ? (fields.get(cell) ?? fields.memo(cell)) : cell)).join()}\r\n`;
  const toLines = (rows: Cell[][]): string => rows.map(toLine).join('');
  stream.write(BYTE_ORDER_MARK + toLines([columns.map((column) => column.header)]));
  for await (const rows of batches) {
    stream.write(toLines(rows));
    await keepPace(destination);
  }
  stream.end();
}
