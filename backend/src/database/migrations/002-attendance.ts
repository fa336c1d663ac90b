import type { SchemaBuilder } from '../schemaBuilder';

const TAP = {
  id: 'id',
  employeeId: 'id',
  clientId: 'id',
  kind: 'word',
  date: 'date',
  deviceTime: 'instant',
  serverTime: 'instant',
  occurredAt: 'instant',
  lat: 'real?',
  lng: 'real?',
  accuracyM: 'real?',
  locationId: 'id?',
  distanceM: 'real?',
  withinRadius: 'flag',
  note: 'text?',
  flags: 'line',
} as const;

const DAY_ENTRY = { id: 'id', employeeId: 'id', date: 'date', authorId: 'id', createdAt: 'instant' } as const;

export async function attendance(schema: SchemaBuilder): Promise<void> {
  await schema.table('attendanceEvents', {
    columns: TAP,
    key: ['id'],
    references: { employeeId: 'employees' },
    unique: [['clientId']],
  });
  await schema.table('refusedTaps', {
    columns: TAP,
    key: ['employeeId', 'clientId'],
    references: { employeeId: 'employees' },
  });
  await schema.table('corrections', {
    columns: { ...DAY_ENTRY, action: 'word', eventId: 'id', reason: 'text' },
    key: ['id'],
    references: { employeeId: 'employees', authorId: 'employees', eventId: 'attendanceEvents' },
  });
  await schema.table('reviews', {
    columns: { ...DAY_ENTRY, covers: 'text', excuseLate: 'flag', note: 'text?' },
    key: ['id'],
    references: { employeeId: 'employees', authorId: 'employees' },
  });
  await schema.table('attendanceDays', {
    columns: { employeeId: 'id', date: 'date', open: 'flag', reviewFrom: 'date?', summary: 'text' },
    key: ['employeeId', 'date'],
    references: { employeeId: 'employees' },
  });
  await schema.index('attendanceDays', ['employeeId', 'reviewFrom', 'date'], { onlyWith: 'reviewFrom' });
}
