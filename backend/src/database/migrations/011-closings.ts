import type { SchemaBuilder } from '../schemaBuilder';

export async function closings(_schema: SchemaBuilder): Promise<void> {}
