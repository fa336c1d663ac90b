import type { SchemaBuilder } from '../schemaBuilder';
import { mendZoneName } from './formerZoneNames';

export async function workPatterns(schema: SchemaBuilder): Promise<void> {
  const { db } = schema;
  await schema.column('holidays', 'kept', 'flag');
  for (const { id, timezone } of await db.selectFrom('companies').select(['id', 'timezone']).execute()) {
    await db
      .updateTable('companies')
      .set({ timezone: mendZoneName(timezone) })
      .where('id', '=', id)
      .execute();
  }
}
