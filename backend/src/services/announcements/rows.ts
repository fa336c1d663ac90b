import type { SelectQueryBuilder } from 'kysely';
import { type AnnouncementFields, type AnnouncementFile, type Wording } from '@/domain/announcements/announcements';
import { toInstant, type Instant } from '@/domain/common/time';
import type { Db, Schema } from '../../database/store';
import type { AnnouncementRow } from '../../database/tables/announcements';
import { contains } from '../../database/values';
import { found } from '../../errors';

type AnnouncementQuery = SelectQueryBuilder<Schema, 'announcements', object>;

export const FIELD_COLUMNS = [
  'id',
  'companyId',
  'version',
  'title',
  'attachments',
  'publishedAt',
  'editedAt',
  'pinned',
  'mustConfirm',
] as const;

export const instantOrNull = (ms: number | null = null): Instant | null => (ms === null ? null : toInstant(ms));

export function wordingOf({ version, title, body, attachments }: Pick<AnnouncementRow, keyof Wording>): Wording {
  return { version, title, body, attachments: JSON.parse(attachments) as AnnouncementFile[] };
}

export function fieldsOf(row: Pick<AnnouncementRow, keyof AnnouncementFields>): AnnouncementFields {
  return {
    id: row.id,
    companyId: row.companyId,
    ...wordingOf(row),
    publishedAt: toInstant(row.publishedAt),
    editedAt: instantOrNull(row.editedAt),
    pinned: !!row.pinned,
    mustConfirm: !!row.mustConfirm,
  };
}

/** With `search`, those that hold each of its words. */
export function ofCompany(db: Db, companyId: string, search = ''): AnnouncementQuery {
  const all = db.selectFrom('announcements').where('companyId', '=', companyId);
  return search ? all.where(contains('searchText', search)) : all;
}

export async function storedAnnouncement(db: Db, companyId: string, id: string): Promise<AnnouncementRow> {
  return found(await ofCompany(db, companyId).selectAll().where('id', '=', id).executeTakeFirst(), 'Announcement');
}
