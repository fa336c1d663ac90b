import type { SchemaBuilder } from '../schemaBuilder';

export async function announcements(schema: SchemaBuilder): Promise<void> {
  await schema.table('feeds', {
    columns: {
      companyId: 'id',
      position: 'integer',
      revision: 'integer',
      visibleCount: 'integer',
      latestPosition: 'integer',
      nextDueAt: 'instant?',
    },
    key: ['companyId'],
    references: { companyId: 'companies' },
    clustered: true,
  });
  await schema.table('notifications', {
    columns: {
      id: 'id',
      companyId: 'id',
      position: 'integer',
      audienceId: 'id',
      withdrawn: 'flag',
      type: 'word',
      targetId: 'id',
      title: 'text',
      body: 'text',
    },
    key: ['companyId', 'position'],
    indexes: [['audienceId', 'position']],
  });
  await schema.table('announcements', {
    // The long texts come last, so that SQLite reads the rest without passing over them.
    columns: {
      id: 'id',
      companyId: 'id',
      authorId: 'id',
      publishedAt: 'instant',
      position: 'integer?',
      version: 'integer',
      pinned: 'flag',
      archived: 'flag',
      title: 'line',
      body: 'text',
      searchText: 'text',
    },
    key: ['id'],
    references: { companyId: 'companies', authorId: 'employees' },
    indexes: [
      ['companyId', 'archived', 'publishedAt', 'position'],
      ['companyId', 'archived', 'position', 'publishedAt'],
    ],
  });
  await schema.table('announcementReads', {
    columns: { employeeId: 'id', position: 'integer', announcementId: 'id', readAt: 'instant' },
    key: ['employeeId', 'position'],
    references: { employeeId: 'employees', announcementId: 'announcements' },
    indexes: [['announcementId']],
    clustered: true,
  });
  await schema.table('readCounts', {
    columns: { employeeId: 'id', readCount: 'integer' },
    key: ['employeeId'],
    references: { employeeId: 'employees' },
    clustered: true,
  });
  await schema.table('deviceTokens', {
    columns: { tokenHash: 'hash', employeeId: 'id', platform: 'word', updatedAt: 'instant', token: 'text' },
    key: ['tokenHash'],
    references: { employeeId: 'employees' },
    indexes: [['employeeId']],
  });
}
