import { previewOf } from '@/domain/announcements/announcements';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { FeedRow } from '../../database/tables/announcements';
import { lockFeed, notify } from '../notifications/notifications';

export function isDue({ nextDueAt }: Pick<FeedRow, 'nextDueAt'>, now: number): boolean {
  return nextDueAt !== null && nextDueAt <= now;
}

/** Notes that what employees see has changed, and by how many announcements. The caller holds the feed's lock. */
export async function reviseFeed(tx: Db, companyId: string, added: number): Promise<void> {
  await tx
    .updateTable('feeds')
    .set((eb) => ({ revision: eb('revision', '+', 1), visibleCount: eb('visibleCount', '+', added) }))
    .where('companyId', '=', companyId)
    .execute();
}

/** Shows and notifies each announcement whose time has come. The caller holds the feed's lock, so each goes once. */
export async function releaseDue(tx: Db, companyId: string, now: number): Promise<void> {
  const waiting = tx
    .selectFrom('announcements')
    .where('companyId', '=', companyId)
    .where('archived', '=', 0)
    .where('position', 'is', null)
    .orderBy('publishedAt');
  const feed = tx.updateTable('feeds').where('companyId', '=', companyId);
  const due = await waiting.select(['id', 'title', 'body']).where('publishedAt', '<=', now).orderBy('id').execute();
  for (const { id, title, body } of due) {
    const content = { type: 'announcement', title, body: previewOf(body), targetId: id } as const;
    const position = await notify(tx, companyId, companyId, content);
    await tx.updateTable('announcements').set({ position }).where('id', '=', id).execute();
    await feed.set({ latestPosition: position }).execute();
  }
  if (due.length > 0) await reviseFeed(tx, companyId, due.length);
  const next = await waiting.select('publishedAt').limit(1).executeTakeFirst();
  await feed.set({ nextDueAt: next?.publishedAt ?? null }).execute();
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
