import type { SchemaBuilder } from '../schemaBuilder';

export async function closings(schema: SchemaBuilder): Promise<void> {
  await schema.table('closings', {
    columns: {
      id: 'id',
      companyId: 'id',
      serial: 'integer',
      through: 'date?',
      reason: 'text?',
      authorId: 'id',
      createdAt: 'instant',
      copied: 'flag',
    },
    key: ['id'],
    references: { companyId: 'companies', authorId: 'employees' },
    unique: [['companyId', 'serial']],
  });
  await schema.table('closedPeople', {
    columns: {
      closingId: 'id',
      employeeId: 'id',
      employeeNo: 'line',
      fullName: 'line',
      department: 'line',
      status: 'word',
      searchText: 'text',
      locationIds: 'text',
      awaitingDates: 'text',
      listed: 'text',
    },
    key: ['closingId', 'employeeId'],
    references: { closingId: 'closings' },
    clustered: true,
  });
  await schema.table('closedDays', {
    columns: { closingId: 'id', employeeId: 'id', month: 'date', days: 'text' },
    key: ['closingId', 'employeeId', 'month'],
    references: { closingId: 'closings' },
  });
  await schema.table('columnChoices', {
    columns: { id: 'id', companyId: 'id', signature: 'hash', choice: 'text' },
    key: ['id'],
    references: { companyId: 'companies' },
    unique: [['companyId', 'signature']],
  });
  await schema.table('importBatches', {
    columns: { importId: 'id', remaining: 'integer', plannedAt: 'integer', batch: 'text' },
    key: ['importId', 'remaining'],
  });
  await schema.table('decidedImports', {
    columns: { id: 'id', companyId: 'id' },
    key: ['id'],
    references: { companyId: 'companies' },
  });
}
