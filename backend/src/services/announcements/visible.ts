import type { NotNull, SelectQueryBuilder } from 'kysely';
import {
  ANNOUNCEMENTS_PER_PAGE,
  beginningOf,
  searchWords,
  type Announcement,
} from '@/domain/announcements/announcements';
import { toInstant } from '@/domain/common/time';
import type { Db, Schema } from '../../database/store';
import type { AnnouncementRow } from '../../database/tables/announcements';
import { contains } from '../../database/values';

/** A brief list carries this much of each body: all of most announcements, and never much for a phone to keep. */
const BRIEF_BODY_LENGTH = 1000;

export const SHOWN_COLUMNS = [
  'id',
  'companyId',
  'title',
  'body',
  'publishedAt',
  'pinned',
  'version',
  'position',
] as const;

export type ShownRow = Pick<AnnouncementRow, (typeof SHOWN_COLUMNS)[number]> & { position: number };
export type AnnouncementQuery<Row = object> = SelectQueryBuilder<Schema, 'announcements', Row>;

/** The announcements that a company's employees can see. */
export function visible(db: Db, companyId: string): AnnouncementQuery {
  return db
    .selectFrom('announcements')
    .where('companyId', '=', companyId)
    .where('archived', '=', 0)
    .where('position', 'is not', null);
}

export function unreadBy(query: AnnouncementQuery, employeeId: string): AnnouncementQuery {
  return query.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('announcementReads as done')
          .select('done.position')
          .where('done.employeeId', '=', employeeId)
          .whereRef('done.position', '=', 'announcements.position'),
      ),
    ),
  );
}

export function matching(query: AnnouncementQuery, search = ''): AnnouncementQuery {
  return searchWords(search).reduce((narrowed, word) => narrowed.where(contains('searchText', word)), query);
}

/** One page, newest first. The cursor names its last row, so nothing published meanwhile shifts the next page. */
export async function newestOf(query: AnnouncementQuery): Promise<{ rows: ShownRow[]; nextCursor: string | null }> {
  const rows = await query
    .select(SHOWN_COLUMNS)
    .$narrowType<{ position: NotNull }>()
    .orderBy('publishedAt', 'desc')
    .orderBy('position', 'desc')
    .limit(ANNOUNCEMENTS_PER_PAGE + 1)
    .execute();
  const last = rows.splice(ANNOUNCEMENTS_PER_PAGE).length > 0 && rows.at(-1);
  return { rows, nextCursor: last ? `${last.publishedAt}_${last.position}` : null };
}

export function olderThan(query: AnnouncementQuery, cursor: string): AnnouncementQuery {
  const [publishedAt = 0, position = 0] = cursor.split('_').map(Number);
  return query
    .where('publishedAt', '<=', publishedAt)
    .where((eb) => eb('publishedAt', '<', publishedAt).or('position', '<', position));
}

export function toShown(row: ShownRow, brief: boolean): Omit<Announcement, 'readAt'> {
  const shown = { ...row, publishedAt: toInstant(row.publishedAt), pinned: !!row.pinned };
  if (!brief || row.body.length <= BRIEF_BODY_LENGTH) return shown;
  return { ...shown, body: beginningOf(row.body, BRIEF_BODY_LENGTH), truncated: true };
}
