import type { SchemaBuilder } from '../schemaBuilder';

export async function audiences(schema: SchemaBuilder): Promise<void> {
  await schema.column('notifications', 'date', 'date');
  await schema.column('notifications', 'requestKind', 'word');
  await schema.index('notifications', ['targetId']);
}
