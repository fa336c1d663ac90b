import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './store';

class Placeholder {
  constructor(readonly name: string) {}
}

type Placeholders<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

function placeholdersFor<Values extends object>(values: Values): Placeholders<Values> {
  const entries = Object.keys(values).map((name) => [name, sql`${new Placeholder(name)}`]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * A query that is built once and run many times, for the paths that everyone takes at 09:00: building it costs more
 * than running it. Call as `prepared<Values>()((db, values) => db.selectFrom(…).where('id', '=', values.id))`.
 */
export function prepared<Values extends object>() {
  return <Row>(build: (db: Db, values: Placeholders<Values>) => Compilable<Row>) => {
    const byDialect = new WeakMap<object, CompiledQuery<Row>>();
    return async (db: Db, values: Values): Promise<Row[]> => {
      const executor = db.getExecutor();
      let query = byDialect.get(executor.adapter);
      if (!query) byDialect.set(executor.adapter, (query = build(db, placeholdersFor(values)).compile()));
      const parameters = query.parameters.map((parameter) =>
        parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
      );
      const bound = { ...query, parameters };
      return (await executor.provideConnection((connection) => connection.executeQuery<Row>(bound))).rows;
    };
  };
}
