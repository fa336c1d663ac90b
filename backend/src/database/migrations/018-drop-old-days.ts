import type { SchemaBuilder } from '../schemaBuilder';

/** All that these tables held is now in `clockEvents` and `dayFacts`. */
export async function dropOldDays({ db }: SchemaBuilder): Promise<void> {
  for (const table of ['attendanceDays', 'reviews', 'corrections', 'refusedTaps', 'attendanceEvents']) {
    await db.schema.dropTable(table).ifExists().execute();
  }
}
