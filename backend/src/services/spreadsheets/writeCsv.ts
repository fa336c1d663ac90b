import { stringify } from 'csv-stringify/sync';
import { guardFormula } from './formulas';
import { keepPace, type Cell, type Destination, type Sheet } from './sheet';
import { writable } from './text';

/** Excel takes a file without it for the local Windows encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const toField = (text: string): string => guardFormula(writable(text));

const toLines = (rows: Cell[][]): string =>
  stringify(rows, { record_delimiter: 'windows', quoted_match: /[\r\n;\t]/, cast: { string: toField } });

export async function writeCsv(destination: Destination, { columns, batches }: Sheet): Promise<void> {
  const { stream } = destination;
  stream.write(BYTE_ORDER_MARK + toLines([columns.map((column) => column.header)]));
  for await (const rows of batches) {
    stream.write(toLines(rows));
    await keepPace(destination);
  }
  stream.end();
}
