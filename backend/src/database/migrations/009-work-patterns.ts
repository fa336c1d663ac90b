import type { SchemaBuilder } from '../schemaBuilder';

export async function workPatterns(_schema: SchemaBuilder): Promise<void> {}
