import type { SchemaBuilder } from '../schemaBuilder';

export async function requests(schema: SchemaBuilder): Promise<void> {
  await schema.table('leaveTypes', {
    columns: {
      id: 'id',
      companyId: 'id',
      name: 'line',
      annualDays: 'real',
      requiresAttachment: 'flag',
      archived: 'flag',
    },
    key: ['id'],
    references: { companyId: 'companies' },
    indexes: [['companyId']],
  });
  await schema.table('leaveBalances', {
    columns: { employeeId: 'id', leaveTypeId: 'id', year: 'integer', entitled: 'real?', used: 'real' },
    key: ['employeeId', 'leaveTypeId', 'year'],
    references: { employeeId: 'employees', leaveTypeId: 'leaveTypes' },
    clustered: true,
  });
  await schema.table('requests', {
    columns: {
      id: 'id',
      companyId: 'id',
      employeeId: 'id',
      clientId: 'id',
      kind: 'word',
      status: 'word',
      createdAt: 'instant',
      submittedAt: 'instant?',
      closedAt: 'instant?',
      approverId: 'id?',
      decisionNote: 'text?',
    },
    key: ['id'],
    references: { employeeId: 'employees', approverId: 'employees' },
    unique: [['employeeId', 'clientId']],
    indexes: [['status', 'companyId', 'employeeId']],
  });
  await schema.table('leaveDetails', {
    columns: {
      requestId: 'id',
      leaveTypeId: 'id',
      startDate: 'date',
      endDate: 'date',
      startHalf: 'flag',
      endHalf: 'flag',
      days: 'real',
      reason: 'text',
    },
    key: ['requestId'],
    references: { requestId: 'requests', leaveTypeId: 'leaveTypes' },
  });
  await schema.table('permissionDetails', {
    columns: { requestId: 'id', date: 'date', fromTime: 'time', toTime: 'time', reason: 'text' },
    key: ['requestId'],
    references: { requestId: 'requests' },
  });
  await schema.table('reimbursementDetails', {
    columns: {
      requestId: 'id',
      category: 'word',
      expenseDate: 'date',
      cents: 'integer',
      currency: 'word',
      description: 'text',
    },
    key: ['requestId'],
    references: { requestId: 'requests' },
  });
  await schema.table('attachments', {
    columns: {
      id: 'id',
      requestId: 'id',
      clientId: 'id',
      name: 'line',
      storagePath: 'line',
      mime: 'word',
      sizeBytes: 'integer',
    },
    key: ['id'],
    references: { requestId: 'requests' },
    unique: [['requestId', 'clientId']],
  });
}
