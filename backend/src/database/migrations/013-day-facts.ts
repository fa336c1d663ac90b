import type { SchemaBuilder } from '../schemaBuilder';

export async function dayFacts(_schema: SchemaBuilder): Promise<void> {}
