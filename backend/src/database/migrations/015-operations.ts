import type { SchemaBuilder } from '../schemaBuilder';

export async function operations(_schema: SchemaBuilder): Promise<void> {}
