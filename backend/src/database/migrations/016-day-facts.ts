import type { SchemaBuilder } from '../schemaBuilder';

const FACT_KEY = { employeeId: 'id', date: 'date', position: 'small' } as const;

export async function dayFacts(schema: SchemaBuilder): Promise<void> {
  const ofEmployee = { references: { employeeId: 'employees' }, clustered: true };
  await schema.table('clockEvents', {
    columns: {
      ...FACT_KEY,
      ...{ id: 'id', clientId: 'id', kind: 'word' },
      ...{ deviceTime: 'instant', serverTime: 'instant', occurredAt: 'instant' },
      ...{ lat: 'real?', lng: 'real?', accuracyM: 'real?', distanceM: 'real?', withinRadius: 'flag' },
      ...{ locationId: 'id?', siteName: 'line?', siteLat: 'real?', siteLng: 'real?', siteRadiusM: 'small?' },
      ...{ note: 'text?', flags: 'line', waived: 'line', deviceId: 'id?', extras: 'text?' },
    },
    key: ['employeeId', 'date', 'position'],
    unique: [['clientId']],
    references: ofEmployee.references,
  });
  await schema.table('dayFacts', {
    columns: { ...FACT_KEY, fact: 'text' },
    key: ['employeeId', 'date', 'position'],
    ...ofEmployee,
  });
  await schema.table('clockDevices', {
    columns: { deviceId: 'id', employeeId: 'id', trusted: 'flag' },
    key: ['deviceId', 'employeeId'],
    ...ofEmployee,
  });
  await schema.table('daySummaries', {
    columns: {
      ...{ employeeId: 'id', date: 'date', factCount: 'small', plain: 'flag' },
      ...{ clockIn: 'instant?', clockOut: 'instant?', open: 'flag', workedMinutes: 'small', incomplete: 'flag' },
      ...{ lateness: 'word?', leftEarly: 'word?', flags: 'line', awaitingReview: 'line' },
      ...{ dayEnds: 'instant', leaveDays: 'real', flaggedFor: 'id?', reviewFrom: 'instant?' },
    },
    key: ['employeeId', 'date'],
    ...ofEmployee,
  });
  // All that is read to count a team's or a company's flags, however long their history.
  const ofFlags = ['flaggedFor', 'date', 'reviewFrom', 'awaitingReview', 'open', 'dayEnds'];
  await schema.index('daySummaries', ofFlags, { onlyWith: 'flaggedFor' });
  // All that Today reads. With `clockIn` in it, a morning's entries go on the same few pages.
  // With `date` first, SQLite would take it for every range of dates, and read all people's days for one person's.
  await schema.index('daySummaries', ['open', 'date', 'clockOut', 'clockIn', 'lateness', 'leaveDays']);
  await schema.table('receiptKeys', { columns: { slot: 'small', secret: 'hash' }, key: ['slot'] });
  await schema.table('summaryVersion', { columns: { version: 'small' }, key: ['version'] });
  await schema.table('pendingJudgings', {
    columns: {
      changeId: 'id',
      employeeId: 'id',
      companyId: 'id',
      fromDate: 'date',
      toDate: 'date',
      mode: 'word',
      reason: 'line',
    },
    key: ['changeId', 'employeeId'],
    clustered: true,
  });
}
