import { sql } from 'kysely';
import type { AnnouncementFilter, AnnouncementTotals, Reading } from '@/domain/announcements/announcements';
import { sharedRead } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import type { ReadRow } from '../../database/tables/announcements';
import { visibleTo } from './audience';
import type { Entry } from './board';
import { instantOrNull } from './rows';
import type { Viewer } from './viewer';

export const UNREAD: Reading = { readAt: null, openedAt: null, confirmedAt: null };

export const READING_COLUMNS = ['readAt', 'openedAt', 'confirmedAt'] as const;

export function toReading({ readAt, openedAt, confirmedAt }: Record<keyof Reading, number | null>): Reading {
  return { readAt: instantOrNull(readAt), openedAt: instantOrNull(openedAt), confirmedAt: instantOrNull(confirmedAt) };
}

/** A new hire has no backlog to clear, apart from what is pinned or must be confirmed. */
function startsUnread({ publishedAt, brief }: Entry, { joinedAt }: Viewer): boolean {
  return publishedAt >= joinedAt || brief.pinned || brief.mustConfirm;
}

export function readingOf(entry: Entry, viewer: Viewer, mark?: Pick<ReadRow, keyof Reading>): Reading {
  if (mark) return toReading(mark);
  return startsUnread(entry, viewer) ? UNREAD : { ...UNREAD, readAt: entry.brief.publishedAt };
}

// One text costs the driver much less than a row for each read.
const findReadPositions = sharedRead()('employeeId', (db, { keys }) =>
  db
    .selectFrom('announcementReads')
    .select(['employeeId', sql<string>`group_concat(position)`.as('positions')])
    .where('employeeId', 'in', keys)
    .groupBy('employeeId'),
);

/** A person's announcements under each filter, newest first. The totals count these very rows. */
export async function listsOf(
  db: Db,
  viewer: Viewer,
): Promise<Record<AnnouncementFilter, Entry[]> & { totals: AnnouncementTotals }> {
  const [row] = await findReadPositions(db, { keys: [viewer.id] });
  const read = new Set(JSON.parse(`[${row?.positions ?? ''}]`) as number[]);
  const all = viewer.board.newestFirst.filter((entry) => visibleTo(entry, viewer));
  const unread = all.filter((entry) => startsUnread(entry, viewer) && !read.has(entry.position));
  const pinned = all.filter((entry) => entry.brief.pinned);
  const latestPosition = all.reduce((latest, entry) => Math.max(latest, entry.position), 0);
  return { all, unread, pinned, totals: { unreadCount: unread.length, latestPosition } };
}
