import type { SchemaBuilder } from '../schemaBuilder';

export async function fixes(schema: SchemaBuilder): Promise<void> {
  await schema.table('fixDays', {
    columns: { id: 'id', clientId: 'id', employeeId: 'id', date: 'date' },
    key: ['id'],
    references: { employeeId: 'employees' },
    unique: [['employeeId', 'clientId']],
  });
  await schema.table('answeredGaps', {
    columns: { employeeId: 'id', date: 'date' },
    key: ['employeeId', 'date'],
    references: { employeeId: 'employees' },
    clustered: true,
  });
}
