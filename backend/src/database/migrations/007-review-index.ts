import type { SchemaBuilder } from '../schemaBuilder';

/** MySQL has no partial index, and without this one it reads everyone's whole history to find the flagged days. */
export async function reviewIndex(schema: SchemaBuilder): Promise<void> {
  if (schema.dialect === 'mysql') await schema.index('attendanceDays', ['reviewFrom']);
}
