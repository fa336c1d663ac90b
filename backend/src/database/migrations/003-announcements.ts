import type { SchemaBuilder } from '../schemaBuilder';

export async function announcements(schema: SchemaBuilder): Promise<void> {
  await schema.table('feeds', {
    columns: { companyId: 'id', position: 'integer' },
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
      type: 'word',
      title: 'text',
      body: 'text',
      targetId: 'id',
    },
    key: ['companyId', 'position'],
    indexes: [['audienceId', 'position']],
  });
}
