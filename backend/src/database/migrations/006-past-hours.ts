import type { SchemaBuilder } from '../schemaBuilder';

export async function pastHours(schema: SchemaBuilder): Promise<void> {
  await schema.table('pastHours', {
    columns: { companyId: 'id', lastDate: 'date', workdays: 'word', workStart: 'time', graceMinutes: 'integer' },
    key: ['companyId', 'lastDate'],
    references: { companyId: 'companies' },
  });
}
