import type { SchemaBuilder } from '../schemaBuilder';

/** Days stored before this have no brief, so the timesheet reads their summaries. */
export async function dayBriefs(schema: SchemaBuilder): Promise<void> {
  await schema.column('attendanceDays', 'brief', 'text');
}
