import { previewOf, type AnnouncementChanges, type AnnouncementInput } from '@/domain/announcements/announcements';
import { foldText } from '@/domain/common/search';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { AnnouncementRow } from '../../database/tables/announcements';
import { bit, newId } from '../../database/values';
import { found, invalid } from '../../errors';
import { lockFeed } from '../notifications/notifications';
import type { Actor } from '../auth/sessions';
import { releaseDue, reviseFeed } from './release';

function textColumns(title: string, body: string): Pick<AnnouncementRow, 'title' | 'body' | 'searchText'> {
  return { title, body, searchText: foldText(`${title}\n${body}`) };
}

/** Writes the same few rows whatever the headcount, and returns the announcement's id. */
export function publish({ store, now }: Context, author: Actor, input: AnnouncementInput): Promise<string> {
  const companyId = author.company.id;
  return store.write(async (tx) => {
    await lockFeed(tx, companyId);
    const id = newId();
    const time = now();
    await tx
      .insertInto('announcements')
      .values({
        id,
        companyId,
        authorId: author.id,
        publishedAt: input.publishedAt ? Date.parse(input.publishedAt) : time,
        position: null,
        version: 1,
        pinned: bit(input.pinned ?? false),
        archived: 0,
        ...textColumns(input.title, input.body),
      })
      .execute();
    await releaseDue(tx, companyId, time);
    return id;
  });
}

/** Carries a change to those who have yet to be notified, and to everyone's unread count. */
async function reviseReleased(tx: Db, before: AnnouncementRow, after: AnnouncementRow): Promise<void> {
  const { id, companyId, position, title, body, archived } = after;
  await tx
    .updateTable('notifications')
    .set({ title, body: previewOf(body), withdrawn: archived })
    .where('companyId', '=', companyId)
    .where('position', '=', position)
    .execute();
  const added = before.archived - archived;
  await reviseFeed(tx, companyId, added);
  if (added === 0) return;
  await tx
    .updateTable('readCounts')
    .set((eb) => ({ readCount: eb('readCount', '+', added) }))
    .where('employeeId', 'in', tx.selectFrom('announcementReads').select('employeeId').where('announcementId', '=', id))
    .execute();
}

/** Edits, pins, reschedules, withdraws or restores. None of these notifies anyone a second time. */
export function revise(
  { store, now }: Context,
  companyId: string,
  id: string,
  changes: AnnouncementChanges,
): Promise<void> {
  return store.write(async (tx) => {
    await lockFeed(tx, companyId);
    const stored = tx.selectFrom('announcements').selectAll().where('id', '=', id).where('companyId', '=', companyId);
    const before = found(await stored.executeTakeFirst(), 'Announcement');
    const time = now();
    const chosenTime = changes.publishedAt ? Date.parse(changes.publishedAt) : time;
    const columns = {
      ...textColumns(changes.title ?? before.title, changes.body ?? before.body),
      publishedAt: changes.publishedAt === undefined ? before.publishedAt : chosenTime,
      pinned: bit(changes.pinned ?? !!before.pinned),
      archived: bit(changes.archived ?? !!before.archived),
      version: before.version + 1,
    };
    if (before.position !== null && columns.publishedAt !== before.publishedAt) {
      throw invalid({ publishedAt: 'This announcement has already been published, so its time cannot change.' });
    }
    await tx.updateTable('announcements').set(columns).where('id', '=', id).execute();
    if (before.position === null) await releaseDue(tx, companyId, time);
    else await reviseReleased(tx, before, { ...before, ...columns });
  });
}
