import type { NotificationContent, Subject } from '@/domain/notifications/notifications';
import type { Db } from '../../database/store';
import type { FeedRow } from '../../database/tables/announcements';
import { newId } from '../../database/values';

/**
 * Makes a company's notifications take turns until the transaction ends. They then commit in the order of their
 * positions, so a cursor never passes one that is still to come.
 */
export async function lockFeed(tx: Db, companyId: string): Promise<FeedRow> {
  const feed = await tx
    .selectFrom('feeds')
    .selectAll()
    .where('companyId', '=', companyId)
    .forUpdate()
    .executeTakeFirst();
  if (feed) return feed;
  const empty = { companyId, position: 0, revision: 0, visibleCount: 0, latestPosition: 0, nextDueAt: null };
  await tx.insertInto('feeds').values(empty).execute();
  return empty;
}

async function nextPosition(tx: Db, companyId: string): Promise<number> {
  const position = (await lockFeed(tx, companyId)).position + 1;
  await tx.updateTable('feeds').set({ position }).where('companyId', '=', companyId).execute();
  return position;
}

/**
 * Tells one employee, or everyone when `audienceId` is the company's own id, if the transaction commits. Call it last:
 * it holds the company's feed until then. Returns the notification's position.
 */
export async function notify(
  tx: Db,
  companyId: string,
  audienceId: string,
  content: NotificationContent,
): Promise<number> {
  const position = await nextPosition(tx, companyId);
  await tx
    .insertInto('notifications')
    .values({ ...content, id: newId(), companyId, position, audienceId, withdrawn: 0 })
    .execute();
  return position;
}

/**
 * Takes back what anyone was told of a subject. Each notice moves to the end of the feed as withdrawn, so a phone that
 * has shown it removes it, and no other hears of it. Like `notify`, it holds the company's feed.
 */
export async function retract(tx: Db, companyId: string, { type, targetId, date }: Subject): Promise<void> {
  const told = await tx
    .selectFrom('notifications')
    .select('position')
    .where((eb) => eb.and({ targetId, type, date, withdrawn: 0 }))
    .execute();
  for (const { position } of told) {
    await tx
      .updateTable('notifications')
      .set({ withdrawn: 1, position: await nextPosition(tx, companyId) })
      .where((eb) => eb.and({ companyId, position }))
      .execute();
  }
}
