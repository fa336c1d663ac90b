import type { SchemaBuilder } from '../schemaBuilder';

export async function leaveReturns(_schema: SchemaBuilder): Promise<void> {}
