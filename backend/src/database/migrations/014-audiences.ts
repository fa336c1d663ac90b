import { foldText } from '@/domain/common/search';
import type { SchemaBuilder } from '../schemaBuilder';
import type { Db } from '../store';

const NEW_COLUMNS = {
  notifications: { date: 'date', requestKind: 'word', reason: 'word' },
  announcements: {
    clientId: 'id',
    editedAt: 'instant',
    shownAt: 'instant',
    mustConfirm: 'flag',
    revision: 'integer',
    releasedRevision: 'integer',
    audienceRevision: 'integer',
    audience: 'text',
    attachments: 'text',
  },
  announcementReads: {
    openedAt: 'instant',
    openedVersion: 'integer',
    confirmedAt: 'instant',
    confirmedVersion: 'integer',
    stamp: 'integer',
  },
} as const;

async function addTables(schema: SchemaBuilder): Promise<void> {
  await schema.table('announcementVersions', {
    columns: {
      announcementId: 'id',
      version: 'integer',
      position: 'integer',
      shownAt: 'instant',
      title: 'line',
      attachments: 'text',
      body: 'text',
    },
    key: ['announcementId', 'version'],
    references: { announcementId: 'announcements' },
  });
  await schema.table('announcementFiles', {
    columns: {
      id: 'id',
      companyId: 'id',
      unusedSince: 'instant?',
      name: 'line',
      storagePath: 'line',
      mime: 'line',
      sizeBytes: 'integer',
    },
    key: ['id'],
    references: { companyId: 'companies' },
    indexes: [['unusedSince']],
  });
  await schema.table('readStamps', {
    columns: { employeeId: 'id', stamp: 'integer' },
    key: ['employeeId'],
    references: { employeeId: 'employees' },
    clustered: true,
  });
}

async function fillAnnouncements(db: Db): Promise<void> {
  const unfilled = db
    .selectFrom('announcements')
    .select(['id', 'title', 'body', 'publishedAt'])
    .where('revision', 'is', null)
    .limit(200);
  const plain = { mustConfirm: 0, audience: 'null', attachments: '[]' } as const;
  const revisions = { revision: 0, releasedRevision: 0, audienceRevision: 0 };
  for (let rows = await unfilled.execute(); rows.length > 0; rows = await unfilled.execute()) {
    for (const { id, title, body, publishedAt } of rows) {
      await db
        .updateTable('announcements')
        .set({ ...plain, ...revisions, shownAt: publishedAt, searchText: foldText(`${title}\n${body}`) })
        .where('id', '=', id)
        .execute();
    }
  }
}

/** A count that all of a company share cannot follow audiences. */
async function dropCounters({ db, dialect }: SchemaBuilder): Promise<void> {
  const feeds = (await db.introspection.getTables()).find((table) => table.name === 'feeds');
  for (const { name } of feeds?.columns ?? []) {
    if (['visibleCount', 'latestPosition'].includes(name))
      await db.schema.alterTable('feeds').dropColumn(name).execute();
  }
  await db.schema.dropTable('readCounts').ifExists().execute();
  const index = db.schema.dropIndex('announcementReads_by_announcementId').ifExists();
  await (dialect === 'mysql' ? index.on('announcementReads') : index).execute();
}

export async function audiences(schema: SchemaBuilder): Promise<void> {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const [name, type] of Object.entries(columns)) await schema.column(table, name, type);
  }
  await schema.index('notifications', ['targetId']);
  await schema.index('announcements', ['companyId', 'revision']);
  await schema.index('announcements', ['companyId', 'clientId']);
  await schema.index('announcementReads', ['announcementId', 'position', 'openedAt', 'confirmedAt']);
  await addTables(schema);
  await fillAnnouncements(schema.db);
  await dropCounters(schema);
}
