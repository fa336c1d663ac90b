import type { Compilable } from 'kysely';
import { batched, type Pace } from './batching';
import { prepared, type Placeholders } from './prepared';
import type { Db } from './store';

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

/** The same for any reading of rows by key. */
export function sharing<Values extends Keyed, Row>(
  column: keyof Row,
  query: (db: Db, values: Values) => Promise<Row[]>,
  pace?: Pace,
): (db: Db, values: Values) => Promise<Row[]> {
  async function readAll(db: Db, calls: Values[]): Promise<Row[][]> {
    const answers = new Map<Values, Row[]>();
    async function answer(alike: Values[]): Promise<void> {
      const values = { ...alike[0], keys: alike.map(({ keys }) => keys[0]) } as Values;
      const rows = groupedBy(await query(db, values), (row) => String(row[column]));
      for (const call of alike) answers.set(call, rows.get(call.keys[0] ?? '') ?? []);
    }
    const kinds = groupedBy(calls, (call) => Object.values({ ...call, keys: '' }).join());
    await Promise.all([...kinds.values()].map(answer));
    return calls.map((call) => answers.get(call) ?? []);
  }

  const byReader = new WeakMap<Db, (values: Values) => Promise<Row[]>>();
  return (db, values) => {
    if (!readers.has(db) || values.keys.length !== 1) return query(db, values);
    let read = byReader.get(db);
    if (!read) byReader.set(db, (read = batched((calls: Values[]) => readAll(db, calls), pace)));
    return read(values);
  };
}
