import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db, Schema } from './store';
import { isSqlite, runShort } from './together';
import { inBatches } from './values';

class Placeholder {
  constructor(
    readonly name: string,
    /** For an item of a list. */
    readonly index?: number,
  ) {}
}

export type Placeholders<Values> = {
  [Name in keyof Values]-?: Values[Name] extends (infer Item)[] ? RawBuilder<Item>[] : RawBuilder<Values[Name]>;
};

function placeholdersFor<Values extends object>(values: Values, listLength: number): Placeholders<Values> {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value)
      ? Array.from({ length: listLength }, (_, i) => sql`${new Placeholder(name, i)}`)
      : sql`${new Placeholder(name)}`,
  ]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/** Keeps a query's text for each database and each size. */
function compiledOnce<Row>(): (db: Db, size: number, build: () => Compilable<Row>) => CompiledQuery<Row> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>[]>();
  return (db, size, build) => {
    const { adapter } = db.getExecutor();
    let sizes = byDialect.get(adapter);
    if (!sizes) byDialect.set(adapter, (sizes = []));
    return (sizes[size] ??= build().compile());
  };
}

const run = <Row>(db: Db, query: CompiledQuery<Row>, parameters: unknown[]): Promise<Row[]> =>
  runShort(db, { ...query, parameters });

/**
 * A query that is built once and run many times, for the paths that everyone takes at 09:00: building it costs more
 * than running it. Call as `prepared<Values>()((db, values) => db.selectFrom(…).where('id', '=', values.id))`. One of
 * the values may be a list, for `in`; an empty one gives no rows.
 */
export function prepared<Values extends object>() {
  return <Row>(build: (db: Db, values: Placeholders<Values>) => Compilable<Row>) => {
    const compiled = compiledOnce<Row>();
    return async (db: Db, values: Values): Promise<Row[]> => {
      const list: unknown[] | undefined = Object.values(values).find(Array.isArray);
      if (list?.length === 0) return [];
      // A list is padded to a power of two with its first item, so that a few texts serve every length.
      const size = list ? Math.ceil(Math.log2(list.length)) : 0;
      const query = compiled(db, size, () => build(db, placeholdersFor(values, 2 ** size)));
      const valueOf = ({ name, index }: Placeholder): unknown =>
        index === undefined ? values[name as keyof Values] : (list?.[index] ?? list?.[0]);
      return run(
        db,
        query,
        query.parameters.map((parameter) => (parameter instanceof Placeholder ? valueOf(parameter) : parameter)),
      );
    };
  };
}

const ROWS_PER_INSERT = 64;

/** The same for adding rows, which all have the same columns. With `replace`, a row takes the place of one with its key. */
export function preparedInsert<Table extends keyof Schema>(
  table: Table,
  { replace = false } = {},
): (tx: Db, rows: Schema[Table][]) => Promise<void> {
  const compiled = compiledOnce();
  let columns: (keyof Schema[Table])[] | undefined;
  return async (tx, rows) => {
    // SQLite has no round trips to save, and would journal every page that a statement of many rows changes.
    for (const batch of inBatches(rows, isSqlite(tx) ? 1 : ROWS_PER_INSERT)) {
      const names = (columns ??= Object.keys(batch[0] ?? {}) as (keyof Schema[Table])[]);
      const query = compiled(tx, batch.length, () => {
        const blank = Object.fromEntries(names.map((name) => [name, 0]));
        return (replace ? tx.replaceInto(table) : tx.insertInto(table)).values(batch.map(() => blank) as never);
      });
      const parameters: unknown[] = [];
      for (const row of batch) for (const name of names) parameters.push(row[name]);
      await run(tx, query, parameters);
    }
  };
}
