import type { Destination, Sheet } from './sheet';
import { writeCsv } from './writeCsv';
import { writeXlsx } from './writeXlsx';

/** `name` is the sheet's, in a workbook. */
export function writeTable(
  destination: Destination,
  format: 'csv' | 'xlsx',
  name: string,
  sheet: Sheet,
): Promise<void> {
  return format === 'csv' ? writeCsv(destination, sheet) : writeXlsx(destination, { [name]: sheet });
}
