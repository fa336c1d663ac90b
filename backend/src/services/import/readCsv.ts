import { detect } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { MAX_IMPORT_ROWS, type Encoding } from '@/domain/import/employeeFile';
import { byStrength, findHeader, HEADER_SEARCH_ROWS, type GridRow, type Header, type Hints } from './header';
import { badFile } from './problems';
import { notATable, tooManyRows, type Listing } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 50_000;
/** Counts the empty rows between employees too. */
const MAX_RECORDS = 5 * MAX_IMPORT_ROWS;

/** `="007"` is how many programs keep a number's leading zeros. */
const unwrap = (text: string): string => text.replace(/^="(.*)"\s*$/, '$1');

/** Excel saves each row that is formatted but empty as a line of delimiters, at times down to the millionth. */
function withoutEmptyEnd(text: string, delimiter: string): string {
  let end = text.length;
  while (end > 0 && `${delimiter}\r\n`.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

function toGrid(text: string, delimiter: string, { headerOnly = false } = {}): GridRow[] {
  const grid: GridRow[] = [];
  parse(headerOnly ? text.slice(0, HEADER_SEARCH_CHARACTERS) : withoutEmptyEnd(text, delimiter), {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_error: headerOnly,
    on_record(cells: string[], { records, empty_lines }) {
      if (records > MAX_RECORDS || grid.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
      if (cells.some(Boolean)) grid.push({ row: records + empty_lines, cells: cells.map(unwrap) });
      return null;
    },
  });
  return grid;
}

/** The delimiter is the one that sets the headings apart, whatever a title above them holds. */
function headerIn(text: string, hints: Hints): { delimiter: string; header: Header } {
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(toGrid(text, delimiter, { headerOnly: true }), hints);
    return header ? { delimiter, header } : [];
  }).sort((a, b) => byStrength(a.header, b.header));
  if (!best) throw notATable();
  return best;
}

export function readCsv(bytes: Buffer, stated: Encoding | undefined, hints: Hints): Listing {
  const encoding = stated ?? detect(bytes) ?? '';
  const text = iconv.decode(bytes, encoding);
  try {
    const encodingGuessed = !stated && !encoding.startsWith('UTF') && /\P{ASCII}/u.test(text);
    const { delimiter, header } = headerIn(text, hints);
    return { grid: toGrid(text, delimiter), header, encodingGuessed };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw badFile(`Row ${row} has a quotation mark (") that is never closed. Close it or remove it.`);
  }
}
