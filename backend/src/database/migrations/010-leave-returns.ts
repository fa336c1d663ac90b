import type { SchemaBuilder } from '../schemaBuilder';

export async function leaveReturns(schema: SchemaBuilder): Promise<void> {
  await schema.table('leaveChanges', {
    columns: {
      id: 'id',
      requestId: 'id',
      createdAt: 'instant',
      byId: 'id?',
      returnedFrom: 'date?',
      returnedTo: 'date?',
      daysBefore: 'real',
      daysAfter: 'real',
      reason: 'text',
    },
    key: ['id'],
    references: { requestId: 'requests', byId: 'employees' },
    indexes: [['requestId']],
  });
  await schema.table('waitingFiles', {
    columns: {
      employeeId: 'id',
      clientId: 'id',
      createdAt: 'instant',
      name: 'line',
      storagePath: 'line',
      mime: 'word',
      sizeBytes: 'integer',
    },
    key: ['employeeId', 'clientId'],
    references: { employeeId: 'employees' },
  });
  await schema.column('leaveBalances', 'granted', 'real');
  await schema.index('requests', ['status', 'companyId', 'closedAt', 'id', 'kind', 'employeeId']);
  await schema.index('requests', ['approverId', 'status', 'closedAt']);
}
