import { sql, type RawBuilder } from 'kysely';
import { v7 } from 'uuid';
import { foldedWords } from '@/domain/common/search';

/** Neither driver binds a boolean. */
export type Bit = 0 | 1;

export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** Ids rise with time, so that a new row goes at the end of its index. */
export const newId = (): string => v7();

/** Whether a column of folded text holds each word that was typed, in any order. `%` and `_` mean themselves. */
export function contains(column: string, search: string): RawBuilder<boolean> {
  const tests = foldedWords(search).map((word) => sql`instr(${sql.ref(column)}, ${word}) > 0`);
  return sql<boolean>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}

/** Splits rows so that one statement stays within both databases' limits. An empty list gives no batch. */
export function* inBatches<Row>(rows: Row[], size = 500): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
