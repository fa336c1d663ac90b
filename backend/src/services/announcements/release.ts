import { previewOf } from '@/domain/announcements/announcements';
import type { NotificationContent } from '@/domain/notifications/notifications';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { AnnouncementRow, FeedRow } from '../../database/tables/announcements';
import { lockFeed, notify } from '../notifications/notifications';

export function isDue({ nextDueAt }: Pick<FeedRow, 'nextDueAt'>, now: number): boolean {
  return nextDueAt !== null && nextDueAt <= now;
}

/** Notes that what employees see has changed. */
export async function nextRevision(tx: Db, companyId: string): Promise<number> {
  const revision = (await lockFeed(tx, companyId)).revision + 1;
  await tx.updateTable('feeds').set({ revision }).where('companyId', '=', companyId).execute();
  return revision;
}

/** One row, whatever the headcount: who hears of it is decided as each person reads the feed. */
export function notifyAudience(
  tx: Db,
  { id, companyId, title, body }: Pick<AnnouncementRow, 'id' | 'companyId' | 'title' | 'body'>,
  reason?: NotificationContent['reason'],
): Promise<number> {
  return notify(tx, companyId, companyId, { type: 'announcement', title, body: previewOf(body), targetId: id, reason });
}

/** Shows and notifies each announcement whose time has come. The caller holds the feed's lock, so each goes once. */
export async function releaseDue(tx: Db, companyId: string, now: number): Promise<void> {
  const waiting = tx
    .selectFrom('announcements')
    .where('companyId', '=', companyId)
    .where('archived', '=', 0)
    .where('position', 'is', null)
    .orderBy('publishedAt');
  const due = waiting.select(['id', 'companyId', 'title', 'body']).where('publishedAt', '<=', now).orderBy('id');
  for (const row of await due.execute()) {
    const position = await notifyAudience(tx, row);
    const revision = await nextRevision(tx, companyId);
    const released = { position, revision, releasedRevision: revision, shownAt: now };
    await tx.updateTable('announcements').set(released).where('id', '=', row.id).execute();
  }
  const next = await waiting.select('publishedAt').limit(1).executeTakeFirst();
  await tx
    .updateTable('feeds')
    .set({ nextDueAt: next?.publishedAt ?? null })
    .where('companyId', '=', companyId)
    .execute();
}

const findFeed = prepared<{ companyId: string }>()((db, { companyId }) =>
  db.selectFrom('feeds').selectAll().where('companyId', '=', companyId),
);

/**
 * The company's feed, after releasing what is due. Every reader comes this way, so a scheduled announcement needs no
 * timer of its own and is not missed by a server that was down.
 */
export async function currentFeed({ store, now }: Context, companyId: string): Promise<FeedRow> {
  const [feed] = await findFeed(store.read, { companyId });
  if (feed && !isDue(feed, now())) return feed;
  return store.write(async (tx) => {
    await lockFeed(tx, companyId);
    await releaseDue(tx, companyId, now());
    return lockFeed(tx, companyId);
  });
}
