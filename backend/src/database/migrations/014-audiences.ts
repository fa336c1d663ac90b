import type { SchemaBuilder } from '../schemaBuilder';

export async function audiences(_schema: SchemaBuilder): Promise<void> {}
