import type { SchemaBuilder } from '../schemaBuilder';

export async function operations(schema: SchemaBuilder): Promise<void> {
  await schema.table('storeState', { columns: { slot: 'integer', storeId: 'id', probe: 'text' }, key: ['slot'] });
}
