import type { SchemaBuilder } from '../schemaBuilder';

export async function requests(_schema: SchemaBuilder): Promise<void> {}
