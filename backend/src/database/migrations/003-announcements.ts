import type { SchemaBuilder } from '../schemaBuilder';

export async function announcements(_schema: SchemaBuilder): Promise<void> {}
