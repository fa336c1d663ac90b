import type { SchemaBuilder } from '../schemaBuilder';

export async function schedules(schema: SchemaBuilder): Promise<void> {
  await schema.table('workPatterns', {
    columns: { id: 'id', companyId: 'id', name: 'line', archived: 'flag' },
    key: ['id'],
    references: { companyId: 'companies' },
  });
  await schema.table('patternVersions', {
    columns: {
      patternId: 'id',
      fromDate: 'date',
      days: 'text',
      firstDate: 'date',
      timezone: 'line?',
      graceMinutes: 'integer?',
      daysVary: 'flag',
    },
    key: ['patternId', 'fromDate'],
    references: { patternId: 'workPatterns' },
  });
  await schema.table('patternAssignments', {
    columns: { companyId: 'id', employeeId: 'id', fromDate: 'date', patternId: 'id?' },
    key: ['companyId', 'employeeId', 'fromDate'],
    references: { employeeId: 'employees', patternId: 'workPatterns' },
    clustered: true,
  });
  await schema.column('holidays', 'patternIds', 'text');
  await schema.column('pastHours', 'timezone', 'line');
  await schema.column('companies', 'maxClaimAmount', 'integer');
  await schema.column('companies', 'closedThrough', 'date');
  await schema.column('companies', 'firstClockDate', 'date');
  await schema.column('companies', 'formerZones', 'text');
  await schema.db
    .updateTable('pastHours')
    .set((eb) => ({
      timezone: eb.selectFrom('companies').select('companies.timezone').whereRef('id', '=', 'pastHours.companyId'),
    }))
    .execute();
}
