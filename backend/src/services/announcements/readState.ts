import { sql } from 'kysely';
import { toInstant, type Instant } from '@/domain/common/time';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { FeedRow } from '../../database/tables/announcements';
import { found } from '../../errors';

export interface ReadState extends Pick<FeedRow, 'revision' | 'latestPosition' | 'nextDueAt'> {
  unreadCount: number;
  /** By position. */
  readAt: Map<number, Instant>;
}

export type ReadStateQuery = (db: Db, employeeId: string) => Promise<ReadState>;

/**
 * Asks for a person's unread count and when they read one page of announcements. It is one statement, so the two
 * agree, and it looks rows up by key only, so its cost does not grow with what the company has published.
 */
export function readStateQuery(companyId: string, page: { position: number }[]): ReadStateQuery {
  // No announcement has position 0, and MySQL refuses an empty list.
  const positions = sql.join([0, ...page.map((row) => row.position)].map((position) => sql.lit(position)));
  const query = prepared<{ employeeId: string }>()((db, { employeeId }) =>
    db
      .selectFrom('feeds')
      .select([
        'revision',
        'latestPosition',
        'nextDueAt',
        'visibleCount',
        db.selectFrom('readCounts').select('readCount').where('employeeId', '=', employeeId).as('readCount'),
        // One text costs the driver much less than a row for each read.
        db
          .selectFrom('announcementReads')
          .select(sql<string | null>`group_concat(concat(position, ':', ${sql.ref('readAt')}))`.as('pairs'))
          .where('employeeId', '=', employeeId)
          .where(sql<boolean>`position in (${positions})`)
          .as('pairs'),
      ])
      .where('companyId', '=', companyId),
  );
  return async (db, employeeId) => {
    const [row] = await query(db, { employeeId });
    const { revision, latestPosition, nextDueAt, visibleCount, readCount, pairs } = found(row, 'Company');
    const readAt = new Map<number, Instant>();
    for (const pair of pairs?.split(',') ?? []) {
      const [position, time] = pair.split(':');
      readAt.set(Number(position), toInstant(Number(time)));
    }
    return { revision, latestPosition, nextDueAt, unreadCount: visibleCount - (readCount ?? 0), readAt };
  };
}
