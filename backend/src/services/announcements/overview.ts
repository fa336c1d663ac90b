import type { SelectQueryBuilder } from 'kysely';
import type {
  AnnouncementStatus,
  ManagedAnnouncement,
  Reader,
  TrackedAnnouncement,
} from '@/domain/announcements/announcements';
import type { CountedPage } from '@/domain/contract/api';
import { toInstant } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db, Schema } from '../../database/store';
import { contains } from '../../database/values';
import { found } from '../../errors';
import { pageOf, type Paging } from '../common/paging';
import { currentFeed } from './release';
import { matching, SHOWN_COLUMNS, type AnnouncementQuery } from './visible';

function staffOf(db: Db, companyId: string): SelectQueryBuilder<Schema, 'employees', object> {
  return db.selectFrom('employees').where('companyId', '=', companyId);
}

async function countOf<Tables, Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, object>,
): Promise<number> {
  const row = await query
    .select((eb) => eb.fn.countAll().as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  return row.total;
}

async function describeAll(query: AnnouncementQuery): Promise<ManagedAnnouncement[]> {
  const rows = await query.select([...SHOWN_COLUMNS, 'archived']).execute();
  return rows.map(({ position, version, ...row }) => {
    const released = position !== null;
    const status: AnnouncementStatus = released ? 'published' : 'scheduled';
    return {
      ...row,
      publishedAt: toInstant(row.publishedAt),
      pinned: !!row.pinned,
      archived: !!row.archived,
      status: row.archived ? 'withdrawn' : status,
      released,
    };
  });
}

async function withReadCounts(db: Db, companyId: string, items: ManagedAnnouncement[]): Promise<TrackedAnnouncement[]> {
  if (items.length === 0) return [];
  const ids = items.map((item) => item.id);
  const audienceCount = await countOf(staffOf(db, companyId).where('status', '=', 'active'));
  const counts = await db
    .selectFrom('announcementReads')
    .select((eb) => ['announcementId', eb.fn.countAll<number>().as('readCount')])
    .where('announcementId', 'in', ids)
    .where('employeeId', 'not in', staffOf(db, companyId).select('id').where('status', '!=', 'active'))
    .groupBy('announcementId')
    .execute();
  const readCounts = new Map(counts.map((count) => [count.announcementId, count.readCount]));
  return items.map((item) => ({ ...item, readCount: readCounts.get(item.id) ?? 0, audienceCount }));
}

function ofCompany(db: Db, companyId: string): AnnouncementQuery {
  return db.selectFrom('announcements').where('companyId', '=', companyId);
}

/** Scheduled and withdrawn ones too, latest first. */
export async function listManaged(
  context: Context,
  companyId: string,
  options: Paging & { search?: string },
): Promise<CountedPage<TrackedAnnouncement>> {
  const db = context.store.read;
  await currentFeed(context, companyId);
  const query = matching(ofCompany(db, companyId), options.search);
  const page = query.orderBy('publishedAt', 'desc').orderBy('id', 'desc').limit(options.limit).offset(options.cursor);
  return pageOf(await withReadCounts(db, companyId, await describeAll(page)), options, await countOf(query));
}

export async function getManaged(context: Context, companyId: string, id: string): Promise<ManagedAnnouncement> {
  await currentFeed(context, companyId);
  const [announcement] = await describeAll(ofCompany(context.store.read, companyId).where('id', '=', id));
  return found(announcement, 'Announcement');
}

/** Active employees by name, each with when they read it. `read` keeps only those who have, or have not. */
export async function listReaders(
  { store }: Context,
  companyId: string,
  id: string,
  options: Paging & { read?: boolean; search?: string },
): Promise<CountedPage<Reader>> {
  const stored = ofCompany(store.read, companyId).select('position').where('id', '=', id);
  const { position } = found(await stored.executeTakeFirst(), 'Announcement');
  let query = staffOf(store.read, companyId)
    .leftJoin('announcementReads', (join) =>
      join.onRef('employeeId', '=', 'id').on('announcementReads.position', '=', position ?? 0),
    )
    .where('status', '=', 'active');
  if (options.read !== undefined) query = query.where('readAt', options.read ? 'is not' : 'is', null);
  if (options.search) query = query.where(contains('searchText', options.search));
  const rows = await query
    .select(['id', 'fullName', 'employeeNo', 'department', 'readAt'])
    .orderBy('searchText')
    .orderBy('id')
    .limit(options.limit)
    .offset(options.cursor)
    .execute();
  const readers = rows.map((row) => ({ ...row, readAt: row.readAt === null ? null : toInstant(row.readAt) }));
  return pageOf(readers, options, await countOf(query));
}
