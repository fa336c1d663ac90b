import type { SchemaBuilder } from '../schemaBuilder';

export async function accounts(schema: SchemaBuilder): Promise<void> {
  await schema.table('companies', {
    columns: {
      id: 'id',
      name: 'line',
      timezone: 'line',
      currency: 'word',
      workdays: 'word',
      workStart: 'time',
      graceMinutes: 'integer',
      flagBrowser: 'flag',
      revision: 'integer',
    },
    key: ['id'],
    clustered: true,
  });
  await schema.table('employees', {
    columns: {
      id: 'id',
      companyId: 'id',
      employeeNo: 'line',
      fullName: 'line',
      email: 'line',
      phone: 'line?',
      photoFile: 'line?',
      department: 'line',
      position: 'line',
      managerId: 'id?',
      isApprover: 'flag',
      isAdmin: 'flag',
      joinDate: 'date',
      status: 'word',
      passwordHash: 'line?',
      searchText: 'text',
    },
    key: ['id'],
    references: { companyId: 'companies', managerId: 'employees' },
    unique: [['email'], ['companyId', 'employeeNo']],
    indexes: [['managerId']],
    clustered: true,
  });
  await schema.table('workLocations', {
    columns: {
      id: 'id',
      companyId: 'id',
      name: 'line',
      lat: 'real',
      lng: 'real',
      radiusM: 'integer',
      archived: 'flag',
    },
    key: ['id'],
    references: { companyId: 'companies' },
    indexes: [['companyId']],
  });
  await schema.table('employeeLocations', {
    columns: { employeeId: 'id', locationId: 'id' },
    key: ['employeeId', 'locationId'],
    references: { employeeId: 'employees', locationId: 'workLocations' },
    clustered: true,
  });
  await schema.table('holidays', {
    columns: { id: 'id', companyId: 'id', date: 'date', name: 'line', archived: 'flag' },
    key: ['id'],
    references: { companyId: 'companies' },
    indexes: [['companyId', 'date']],
  });
  await schema.table('sessions', {
    columns: { tokenHash: 'hash', employeeId: 'id', expiresAt: 'instant' },
    key: ['tokenHash'],
    references: { employeeId: 'employees' },
    indexes: [['employeeId']],
    clustered: true,
  });
  await schema.table('signInCodes', {
    columns: {
      id: 'id',
      employeeId: 'id',
      codeHash: 'hash',
      issuedBy: 'id?',
      createdAt: 'instant',
      expiresAt: 'instant',
      wrongTries: 'integer',
      endedAt: 'instant?',
    },
    key: ['id'],
    references: { employeeId: 'employees', issuedBy: 'employees' },
    indexes: [['employeeId']],
  });
  await schema.table('attempts', {
    columns: { keyHash: 'hash', count: 'integer', resetsAt: 'instant' },
    key: ['keyHash'],
    clustered: true,
  });
  await schema.table('setupLinks', { columns: { tokenHash: 'hash' }, key: ['tokenHash'] });
}
