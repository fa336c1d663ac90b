import type { ErrorCode } from '@/domain/contract/errors';
import { COLUMN_LABELS, type FileColumn } from '@/domain/import/employeeFile';
import { plural } from '@/domain/common/format';
import { Refusal } from '../../errors';

const MAX_LISTED = 200;
const MAX_IN_MESSAGE = 5;
const MAX_NAMED = 6;
const MAX_QUOTED_LENGTH = 60;

/** A refusal of the file as a whole. */
export const badFile = (message: string, code: ErrorCode = 'invalid'): Refusal =>
  new Refusal(code, message, { file: message });

export const shortened = (text: string): string =>
  text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;

export const quoted = (text: string): string => `"${shortened(text)}"`;

export function firstFew<Item>(items: Item[], describe: (item: Item) => string, separator = ', '): string {
  return [...items.slice(0, MAX_NAMED).map(describe), ...(items.length > MAX_NAMED ? ['…'] : [])].join(separator);
}

/** Gathers what is wrong with a file's cells, one fault for each, so that HR can mend them all in one go. */
export class Problems {
  private readonly byPlace = new Map<string, { row: number; message: string }>();

  add(row: number, column: FileColumn | null, message: string): void {
    const place = column ? `Row ${row}, ${COLUMN_LABELS[column]}` : `Row ${row}`;
    if (!this.byPlace.has(place)) this.byPlace.set(place, { row, message });
  }

  refuseIfAny(code: ErrorCode = 'invalid'): void {
    const count = this.byPlace.size;
    if (count === 0) return;
    const listed = [...this.byPlace]
      .sort(([, a], [, b]) => a.row - b.row)
      .slice(0, MAX_LISTED)
      .map(([place, { message }]) => [place, message]);
    const first = listed.slice(0, MAX_IN_MESSAGE).map((parts) => parts.join(': '));
    const cut = count > MAX_LISTED ? ` The first ${MAX_LISTED} are shown.` : '';
    const summary = `The file has ${plural(count, 'problem')}, so nothing was imported.${cut}`;
    throw new Refusal(code, [summary, ...first].join('\n'), Object.fromEntries(listed));
  }
}
