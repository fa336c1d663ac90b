import type {
  AnnouncementRecord,
  ManagedAnnouncement,
  ReaderCounts,
  TrackedAnnouncement,
} from '@/domain/announcements/managed';
import { toInstant } from '@/domain/common/time';
import type { CountedPage } from '@/domain/contract/api';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { AnnouncementRow } from '../../database/tables/announcements';
import { giveWay } from '../../giveWay';
import { pageOf, type Paging } from '../common/paging';
import { amongSql, countAudience, parseAudience, staffOf } from './audience';
import { currentFeed } from './release';
import { fieldsOf, ofCompany, storedAnnouncement, wordingOf } from './rows';

/** It starts from the marks, so one that has just been published costs nothing, whatever the headcount. */
function countReaders(db: Db, { id, companyId, position, audience }: AnnouncementRow): Promise<ReaderCounts> {
  const outsiders = staffOf(db, companyId)
    .select('id')
    .where((eb) => eb.not(amongSql(db, parseAudience(audience))));
  return db
    .selectFrom('announcementReads')
    .select(({ fn }) => [
      fn.countAll<number>().as('readCount'),
      fn.count<number>('openedAt').as('openedCount'),
      fn.count<number>('confirmedAt').as('confirmedCount'),
    ])
    .where((eb) => eb.and({ announcementId: id, position: position ?? 0 }))
    .where('employeeId', 'not in', outsiders)
    .executeTakeFirstOrThrow();
}

async function describe(db: Db, row: AnnouncementRow): Promise<ManagedAnnouncement> {
  const released = row.position !== null;
  const status = released ? 'published' : 'scheduled';
  return {
    ...fieldsOf(row),
    audience: parseAudience(row.audience),
    archived: !!row.archived,
    status: row.archived ? 'withdrawn' : status,
    released,
    ...(await countReaders(db, row)),
  };
}

/** Scheduled and withdrawn ones too, latest first. */
export async function listManaged(
  context: Context,
  companyId: string,
  options: Paging & { search?: string },
): Promise<CountedPage<TrackedAnnouncement>> {
  const db = context.store.read;
  await currentFeed(context, companyId);
  const query = ofCompany(db, companyId, options.search);
  const page = query.orderBy('publishedAt', 'desc').orderBy('id', 'desc').limit(options.limit).offset(options.cursor);
  const sizes = new Map<string, number>();
  const items: TrackedAnnouncement[] = [];
  for (const row of await page.selectAll().execute()) {
    const item = await describe(db, row);
    const audienceCount = sizes.get(row.audience) ?? (await countAudience(db, companyId, item.audience));
    sizes.set(row.audience, audienceCount);
    items.push({ ...item, audienceCount });
    // Each count may pass over the whole staff, and SQLite holds the thread meanwhile.
    await giveWay();
  }
  const { total } = await query.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  return pageOf(items, options, total);
}

export async function getManaged(db: Db, companyId: string, id: string): Promise<ManagedAnnouncement> {
  return describe(db, await storedAnnouncement(db, companyId, id));
}

export async function getRecord(context: Context, companyId: string, id: string): Promise<AnnouncementRecord> {
  const db = context.store.read;
  await currentFeed(context, companyId);
  const managed = await getManaged(db, companyId, id);
  await giveWay();
  const versions = await db
    .selectFrom('announcementVersions')
    .selectAll()
    .where('announcementId', '=', id)
    .orderBy('version', 'desc')
    .execute();
  return {
    ...managed,
    audienceCount: await countAudience(db, companyId, managed.audience),
    earlierVersions: versions.map((row) => ({ ...wordingOf(row), shownAt: toInstant(row.shownAt) })),
  };
}
