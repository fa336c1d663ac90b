import type { SchemaBuilder } from '../schemaBuilder';

export async function fixes(_schema: SchemaBuilder): Promise<void> {}
