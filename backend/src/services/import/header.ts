import { createHash } from 'node:crypto';
import { FILE_COLUMNS, type ColumnChoice, type FileColumn, type Matches } from '@/domain/import/employeeFile';
import { tidy } from './cells';
import { headingKey, LIKELY_HEADINGS, NAME_PART_HEADINGS, OTHER_HEADINGS, OWN_HEADINGS } from './headings';

/** How far down the headings may be, below titles and notes. */
export const HEADER_SEARCH_ROWS = 50;
export const MAX_COLUMNS = 500;
const MAX_HEADING_LENGTH = 200;
const MIN_HEADINGS = 2;

/** A row of a file that is not empty, with the number that a spreadsheet shows beside it. */
export interface GridRow {
  row: number;
  cells: string[];
  hidden?: boolean;
}

/** What HR has said about headings. */
export interface Hints {
  /** With this file. */
  columns?: Matches;
  /** With earlier files, by their `signature`, the latest first. */
  remembered: Map<string, ColumnChoice>;
}

export interface Header extends GridRow {
  /** As HR sees them, each different from the others. Empty where a column has no heading. */
  names: string[];
  keys: string[];
  /** The same for files with the same headings. */
  signature: string;
  /** How many of the headings are known to be headings. */
  known: number;
}

/** The better header first: the one with more known headings, and then the wider one. */
export const byStrength = (a: Header, b: Header): number => b.known - a.known || b.names.length - a.names.length;

function toHeader(row: GridRow, known: number): Header {
  const texts = row.cells.map((text) => tidy(text.slice(0, MAX_HEADING_LENGTH)));
  texts.length = texts.findLastIndex(Boolean) + 1;
  const seen = new Map<string, number>();
  const names = texts.map((text) => {
    const count = (seen.get(text) ?? 0) + 1;
    seen.set(text, count);
    return text && count > 1 ? `${text} (${count})` : text;
  });
  const signature = createHash('sha256').update(names.filter(Boolean).sort().join('\n')).digest('hex');
  return { ...row, names, keys: texts.map(headingKey), signature, known };
}

const chosenKeys = ({ remembered }: Hints, column: FileColumn): string[][] =>
  [...remembered.values()].map(({ columns }) => (columns[column] ?? []).map(headingKey));

/** The row with the most known headings or, in a file that has hardly any, the first that is about full. */
export function findHeader(grid: GridRow[], hints: Hints): Header | undefined {
  const knownKeys = new Set([
    ...[OWN_HEADINGS, OTHER_HEADINGS, LIKELY_HEADINGS, NAME_PART_HEADINGS].flatMap((each) =>
      Object.values(each).flat(),
    ),
    ...FILE_COLUMNS.flatMap((column) => chosenKeys(hints, column).flat()),
    ...Object.values(hints.columns ?? {}).flatMap((names) => names.map(headingKey)),
  ]);
  const candidates = grid.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const keys = [...new Set(row.cells.slice(0, MAX_COLUMNS).map(headingKey))].filter(Boolean);
    return { row, filled: keys.length, known: keys.filter((key) => knownKeys.has(key)).length };
  });
  const mostKnown = Math.max(MIN_HEADINGS, ...candidates.map(({ known }) => known));
  const aboutFull = Math.max(MIN_HEADINGS, ...candidates.map(({ filled }) => filled * 0.75));
  const best =
    candidates.find(({ known }) => known === mostKnown) ?? candidates.find(({ filled }) => filled >= aboutFull);
  return best && toHeader(best.row, best.known);
}

const positionsOf = ({ keys }: Header, wanted: string[]): number[] =>
  keys.flatMap((key, index) => (key && wanted.includes(key) ? index : []));

/** Where a heading that HR gave is. Its exact spelling wins. */
export function positionOfName(header: Header, name: string): number | undefined {
  const exact = header.names.indexOf(tidy(name));
  return exact >= 0 ? exact : positionsOf(header, [headingKey(name)])[0];
}

/** The headings that need no matching. A column's own name wins over another spelling. */
export function certainPositions(header: Header, column: FileColumn): number[] {
  const own = positionsOf(header, OWN_HEADINGS[column]);
  return own.length > 0 ? own : positionsOf(header, OTHER_HEADINGS[column]);
}

/** Each heading is suggested once, for the column that has the best claim to it. */
export function suggestedMatches(header: Header, hints: Hints): Matches {
  const nameParts = NAME_PART_HEADINGS.map((keys) => keys.find((key) => header.keys.includes(key)) ?? 'name');
  const singly = (keys: string[]): string[][] => keys.map((key) => [key]);
  const claims: ((column: FileColumn) => string[][])[] = [
    (column) => singly(OWN_HEADINGS[column]),
    (column) => chosenKeys(hints, column),
    // Beside "Surname" or "Vorname", "Name" is the other half.
    (column) => (column === 'fullName' && nameParts[0] !== nameParts[1] ? [nameParts] : []),
    (column) => singly(OTHER_HEADINGS[column]),
    (column) => singly(LIKELY_HEADINGS[column]),
  ];
  const [matches, free] = [{} as Matches, new Set(header.keys.filter(Boolean))];
  for (const claim of claims) {
    for (const column of FILE_COLUMNS.filter((each) => !matches[each])) {
      const found = claim(column).find((keys) => keys.length > 0 && keys.every((key) => free.has(key)));
      if (!found) continue;
      for (const key of found) free.delete(key);
      matches[column] = found.map((key) => header.names[header.keys.indexOf(key)] ?? '');
    }
  }
  return matches;
}
