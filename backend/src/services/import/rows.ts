import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ZodType } from 'zod';
import { FILE_COLUMNS, type DateOrder, type FileCells, type FileColumn } from '@/domain/import/employeeFile';
import type { IsoDate } from '@/domain/common/time';
import { inBatches } from '../../database/values';
import { orderOf, readingsOf } from './dates';
import { quoted, type Problems } from './problems';
import type { TableRow } from './table';

/** The rules of the employee form, for the columns that hold a field as it is. */
export type FieldRules = Record<Exclude<FileColumn, 'manager' | 'approver' | 'locations'>, ZodType<string | null>>;

const YES = /^(yes|y|true|1|x|ya|ja|oui|s[ií]|sim|wahr|vrai|verdadero|waar|✓)$/i;
const NO = /^(no|n|false|0|-|tidak|nein|non|n[aã]o|nee|falsch|faux|falso|onwaar|)$/i;
const NOTHING = /^([-–—]|n\/a|none|null)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|##+)$/;
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;

/** What people type in an optional cell to say that it is empty. */
export const meansNothing = (text: string): boolean => text === '' || NOTHING.test(text);

/** The signs of a value that was lost before the file got here. */
export function damageTo(text: string, column: FileColumn): string | undefined {
  if (SPREADSHEET_ERROR.test(text)) return `The cell holds the spreadsheet error ${text}.`;
  if (text.includes('\uFFFD')) return `${quoted(text)} has an unreadable letter. Retype it, or save as CSV UTF-8.`;
  if (SCIENTIFIC.test(text) && ['employeeNo', 'manager', 'phone'].includes(column)) {
    return `The spreadsheet has shortened this number to ${text}. Format the column as text and type it again.`;
  }
  return undefined;
}

interface Reading {
  rules: FieldRules;
  dateOrder: DateOrder | undefined;
  today: IsoDate;
  problems: Problems;
}

function spellCell(text: string, column: FileColumn, row: number, { rules, problems }: Reading): string {
  if (column === 'manager' || column === 'locations') return text;
  if (column === 'approver') {
    if (!YES.test(text) && !NO.test(text)) problems.add(row, column, `Write Yes or No in place of ${quoted(text)}.`);
    return YES.test(text) ? 'Yes' : 'No';
  }
  const { data, error } = rules[column].safeParse(text);
  if (error) problems.add(row, column, `${text && `${quoted(text)} does not fit. `}${error.issues[0]?.message}`);
  return error ? text : (data ?? '');
}

/** Checks each cell on its own, and spells it as the export would. */
export async function spellRows(rows: TableRow[], reading: Reading): Promise<TableRow[]> {
  const { today, problems } = reading;
  const dates = rows.map(({ row, cells: { joinDate: cell = '' } }) => ({
    row,
    cell,
    readings: readingsOf(cell, today),
  }));
  const order = reading.dateOrder ?? orderOf(dates);

  const spelled: TableRow[] = [];
  for (const batch of inBatches(rows)) {
    await nextTurn();
    for (const { row, cells, stray } of batch) {
      if (stray) problems.add(row, null, `${quoted(stray)} is under no heading. Check that no cell has shifted.`);
      const typed = { ...cells, joinDate: dates[spelled.length]?.readings[order] ?? cells.joinDate };
      const result: Partial<FileCells> = {};
      for (const column of FILE_COLUMNS) {
        const text = typed[column];
        if (text !== undefined) result[column] = spellCell(text, column, row, reading);
      }
      spelled.push({ row, cells: result });
    }
  }
  return spelled;
}
