import type { NotNull } from 'kysely';
import type { Announcement, AnnouncementFilter, AnnouncementPage } from '@/domain/announcements/announcements';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { found } from '../../errors';
import { lockFeed } from '../notifications/notifications';
import type { Actor } from '../auth/sessions';
import { readStateQuery } from './readState';
import { currentFeed } from './release';
import { matching, newestOf, olderThan, toShown, unreadBy, visible, type AnnouncementQuery } from './visible';

interface ListOptions {
  filter: AnnouncementFilter;
  search?: string;
  cursor?: string;
  brief: boolean;
}

async function pageFor(
  context: Context,
  actor: Actor,
  query: AnnouncementQuery,
  brief: boolean,
): Promise<AnnouncementPage> {
  await currentFeed(context, actor.company.id);
  const { rows, nextCursor } = await newestOf(query);
  const { readAt, unreadCount, latestPosition } = await readStateQuery(actor.company.id, rows)(
    context.store.read,
    actor.id,
  );
  const items = rows.map((row) => ({ ...toShown(row, brief), readAt: readAt.get(row.position) ?? null }));
  return { items, nextCursor, unreadCount, latestPosition };
}

export function listAnnouncements(context: Context, actor: Actor, options: ListOptions): Promise<AnnouncementPage> {
  let query = visible(context.store.read, actor.company.id);
  if (options.cursor) query = olderThan(query, options.cursor);
  if (options.filter === 'pinned') query = query.where('pinned', '=', 1);
  if (options.filter === 'unread') query = unreadBy(query, actor.id);
  return pageFor(context, actor, matching(query, options.search), options.brief);
}

export async function getAnnouncement(context: Context, actor: Actor, id: string): Promise<Announcement> {
  const query = visible(context.store.read, actor.company.id).where('id', '=', id);
  return found((await pageFor(context, actor, query, false)).items[0], 'Announcement');
}

/** The feed's lock keeps a withdrawal, or the same read from a second phone, from upsetting the count. */
function recordReads(
  { store, now }: Context,
  actor: Actor,
  choose: (query: AnnouncementQuery) => AnnouncementQuery,
): Promise<void> {
  const employeeId = actor.id;
  return store.write(async (tx) => {
    await lockFeed(tx, actor.company.id);
    const unread = await unreadBy(choose(visible(tx, actor.company.id)), employeeId)
      .select(['id as announcementId', 'position'])
      .$narrowType<{ position: NotNull }>()
      .execute();
    if (unread.length === 0) return;
    const readAt = now();
    for (const batch of inBatches(unread)) {
      await tx
        .insertInto('announcementReads')
        .values(batch.map((row) => ({ ...row, employeeId, readAt })))
        .execute();
    }
    await addToReadCount(tx, employeeId, unread.length);
  });
}

async function addToReadCount(tx: Db, employeeId: string, added: number): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('readCounts')
    .set((eb) => ({ readCount: eb('readCount', '+', added) }))
    .where('employeeId', '=', employeeId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) await tx.insertInto('readCounts').values({ employeeId, readCount: added }).execute();
}

/** Reading again keeps the first time. */
export async function markRead(context: Context, actor: Actor, id: string): Promise<void> {
  const { readAt } = await getAnnouncement(context, actor, id);
  if (!readAt) await recordReads(context, actor, (query) => query.where('id', '=', id));
}

/** Marks all that had appeared by the position `upTo`, or by now. */
export async function markAllRead(context: Context, actor: Actor, upTo: number | undefined): Promise<void> {
  const { latestPosition } = await currentFeed(context, actor.company.id);
  await recordReads(context, actor, (query) => query.where('position', '<=', upTo ?? latestPosition));
}
