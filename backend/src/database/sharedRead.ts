import type { Compilable } from 'kysely';
import { batched } from './batching';
import { prepared, type Placeholders } from './prepared';
import type { Db } from './store';

const READS_AT_ONCE = 2;
const readers = new WeakSet<Db>();

/** Marks a connection that is in no transaction, so that different requests may share a query on it. */
export const allowSharedReads = (db: Db): void => void readers.add(db);

interface Keyed {
  keys: string[];
}

function groupedBy<Item>(items: Item[], nameOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const name = nameOf(item);
    if (!groups.get(name)?.push(item)) groups.set(name, [item]);
  }
  return groups;
}

function sharing<Values extends Keyed, Row>(
  column: keyof Row,
  query: (db: Db, values: Values) => Promise<Row[]>,
): (db: Db, values: Values) => Promise<Row[]> {
  async function readAll(db: Db, calls: Values[]): Promise<Row[][]> {
    const answers = new Map<Values, Row[]>();
    for (const alike of groupedBy(calls, ({ keys, ...others }) => Object.values(others).join()).values()) {
      const values = { ...alike[0], keys: alike.flatMap(({ keys }) => keys) } as Values;
      const rows = groupedBy(await query(db, values), (row) => String(row[column]));
      for (const call of alike)
        answers.set(
          call,
          call.keys.flatMap((key) => rows.get(key) ?? []),
        );
    }
    return calls.map((call) => answers.get(call) ?? []);
  }

  const byReader = new WeakMap<Db, (values: Values) => Promise<Row[]>>();
  return (db, values) => {
    if (!readers.has(db) || values.keys.length !== 1) return query(db, values);
    let read = byReader.get(db);
    if (!read) byReader.set(db, (read = batched((calls: Values[]) => readAll(db, calls), READS_AT_ONCE)));
    return read(values);
  };
}

/**
 * A prepared query for what everyone asks of themselves at 09:00: the rows whose `column` is among `keys`. Requests that
 * ask together, and agree in the other values, share one query and each get their own rows.
 */
export function sharedRead<Others extends object = object>() {
  return <Column extends string, Row extends Record<Column, unknown>>(
    column: Column,
    build: (db: Db, values: Placeholders<Keyed & Others>) => Compilable<Row>,
  ) => sharing<Keyed & Others, Row>(column, prepared<Keyed & Others>()(build));
}
