import type { SchemaBuilder } from '../schemaBuilder';

export async function signInNames(_schema: SchemaBuilder): Promise<void> {}
