import { noticeKey, type NotificationContent, type Subject } from '@/domain/notifications/notifications';
import type { Db } from '../../database/store';
import type { FeedRow } from '../../database/tables/announcements';
import { inBatches, newId } from '../../database/values';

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
  const empty = { companyId, position: 0, revision: 0, nextDueAt: null };
  await tx.insertInto('feeds').values(empty).execute();
  return empty;
}

/** Takes the next positions of a company's feed, and returns the first. */
async function takePositions(tx: Db, companyId: string, count: number): Promise<number> {
  const { position } = await lockFeed(tx, companyId);
  await tx
    .updateTable('feeds')
    .set({ position: position + count })
    .where('companyId', '=', companyId)
    .execute();
  return position + 1;
}

/** `notify` for many at once. Returns the position of the first. */
export async function notifyEach(
  tx: Db,
  companyId: string,
  notices: (NotificationContent & { audienceId: string })[],
): Promise<number> {
  const first = await takePositions(tx, companyId, notices.length);
  const rows = notices.map((notice, i) => ({
    ...notice,
    id: newId(),
    companyId,
    position: first + i,
    withdrawn: 0 as const,
  }));
  for (const batch of inBatches(rows)) await tx.insertInto('notifications').values(batch).execute();
  return first;
}

/**
 * Tells one employee, or an announcement's audience when `audienceId` is the company's own id, if the transaction
 * commits. Call it last: it holds the company's feed until then. Returns the notification's position.
 */
export function notify(tx: Db, companyId: string, audienceId: string, content: NotificationContent): Promise<number> {
  return notifyEach(tx, companyId, [{ ...content, audienceId }]);
}

/**
 * Takes back what anyone was told of these subjects. Each notice moves to the end of the feed as withdrawn, so a phone
 * that has shown it removes it, and no other hears of it. Like `notify`, it holds the company's feed.
 */
export async function retract(tx: Db, companyId: string, subjects: Subject | Subject[]): Promise<void> {
  for (const batch of inBatches([subjects].flat())) {
    const keys = new Set(batch.map(noticeKey));
    const rows = await tx
      .selectFrom('notifications')
      .selectAll()
      .where(
        'targetId',
        'in',
        batch.map((subject) => subject.targetId),
      )
      .where('withdrawn', '=', 0)
      .execute();
    const told = rows.filter((row) => keys.has(noticeKey(row)));
    if (told.length === 0) continue;
    const first = await takePositions(tx, companyId, told.length);
    await tx
      .deleteFrom('notifications')
      .where('companyId', '=', companyId)
      .where(
        'position',
        'in',
        told.map((row) => row.position),
      )
      .execute();
    await tx
      .insertInto('notifications')
      .values(told.map((row, i) => ({ ...row, position: first + i, withdrawn: 1 as const })))
      .execute();
  }
}
