import type { NotificationContent } from '@/domain/notifications/notifications';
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
  const position = (await lockFeed(tx, companyId)).position + 1;
  await tx.updateTable('feeds').set({ position }).where('companyId', '=', companyId).execute();
  await tx
    .insertInto('notifications')
    .values({ ...content, id: newId(), companyId, position, audienceId, withdrawn: 0 })
    .execute();
  return position;
}
