import { isDeepStrictEqual } from 'node:util';
import { previewOf } from '@/domain/announcements/announcements';
import { foldText } from '@/domain/common/search';
import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { AnnouncementRow } from '../../database/tables/announcements';
import { bit, newId } from '../../database/values';
import { Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { lockFeed } from '../notifications/notifications';
import { checkedAudience } from './audience';
import { attachFiles } from './files';
import { nextRevision, notifyAudience, releaseDue } from './release';
import { ofCompany, storedAnnouncement } from './rows';

type Changes = ParsedOf<Contract['announcements']['revise']>;

function textColumns(title: string, body: string): Pick<AnnouncementRow, 'title' | 'body' | 'searchText'> {
  return { title, body, searchText: foldText(`${title}\n${body}`) };
}

/** Writes the same few rows whatever the headcount. A `clientId` that is sent again names the stored announcement. */
export function publish(
  { store, now }: Context,
  author: Actor,
  { clientId = newId(), ...input }: ParsedOf<Contract['announcements']['publish']>,
): Promise<{ id: string; isNew: boolean }> {
  const companyId = author.company.id;
  return store.write(async (tx) => {
    await lockFeed(tx, companyId);
    const earlier = await ofCompany(tx, companyId).select('id').where('clientId', '=', clientId).executeTakeFirst();
    if (earlier) return { id: earlier.id, isNew: false };
    const id = newId();
    const time = now();
    await tx
      .insertInto('announcements')
      .values({
        id,
        companyId,
        clientId,
        authorId: author.id,
        publishedAt: input.publishedAt ? Date.parse(input.publishedAt) : time,
        pinned: bit(input.pinned ?? false),
        mustConfirm: bit(input.mustConfirm ?? false),
        audience: await checkedAudience(tx, companyId, input.audience ?? null),
        attachments: await attachFiles(tx, companyId, input.attachmentIds ?? []),
        ...textColumns(input.title, input.body),
        archived: 0,
        version: 1,
        shownAt: time,
        revision: 0,
        releasedRevision: 0,
        audienceRevision: 0,
      })
      .execute();
    await releaseDue(tx, companyId, time);
    return { id, isNew: true };
  });
}

function timeAfter(before: AnnouncementRow, { publishedAt, archived }: Changes, now: number): number {
  if (before.position !== null) {
    if (!publishedAt || Date.parse(publishedAt) === before.publishedAt) return before.publishedAt;
    const message = 'This announcement has already been published, so its time cannot change.';
    throw new Refusal('already_published', message, { publishedAt: message });
  }
  if (publishedAt !== undefined) return publishedAt ? Date.parse(publishedAt) : now;
  // One that is restored after its time is news now.
  return archived === false ? Math.max(before.publishedAt, now) : before.publishedAt;
}

async function withChanges(tx: Db, before: AnnouncementRow, changes: Changes, now: number): Promise<AnnouncementRow> {
  const { audience, attachmentIds } = changes;
  return {
    ...before,
    ...textColumns(changes.title ?? before.title, changes.body ?? before.body),
    publishedAt: timeAfter(before, changes, now),
    pinned: bit(changes.pinned ?? !!before.pinned),
    mustConfirm: bit(changes.mustConfirm ?? !!before.mustConfirm),
    archived: bit(changes.archived ?? !!before.archived),
    audience: audience === undefined ? before.audience : await checkedAudience(tx, before.companyId, audience),
    attachments: attachmentIds ? await attachFiles(tx, before.companyId, attachmentIds) : before.attachments,
  };
}

/** What follows from changing an announcement that people may have read. */
async function consequences(
  tx: Db,
  before: AnnouncementRow & { position: number },
  after: AnnouncementRow,
  { askAgain, now }: { askAgain?: boolean; now: number },
): Promise<Partial<AnnouncementRow>> {
  const { id, companyId, version, position, shownAt, title, body, attachments } = before;
  const reworded = title !== after.title || body !== after.body || attachments !== after.attachments;
  const replaced = reworded || askAgain;
  if (replaced) {
    const earlier = { announcementId: id, version, position, shownAt, title, body, attachments };
    await tx.insertInto('announcementVersions').values(earlier).execute();
    const notice = { title: after.title, body: previewOf(after.body) };
    await tx.updateTable('notifications').set(notice).where('targetId', '=', id).execute();
  }
  const revision = await nextRevision(tx, companyId);
  return {
    revision,
    ...(after.audience !== before.audience && { audienceRevision: revision }),
    ...(reworded && { editedAt: now }),
    ...(replaced && { version: version + 1, shownAt: now }),
    ...(askAgain && { position: await notifyAudience(tx, after, 'update') }),
  };
}

/** Edits, pins, reschedules, withdraws or restores. Only `askAgain` notifies anyone a second time. */
export function revise({ store, now }: Context, companyId: string, changes: Changes): Promise<void> {
  return store.write(async (tx) => {
    await lockFeed(tx, companyId);
    const time = now();
    await releaseDue(tx, companyId, time);
    const before = await storedAnnouncement(tx, companyId, changes.id);
    const after = await withChanges(tx, before, changes, time);
    if (!changes.askAgain && isDeepStrictEqual(after, { ...before })) return;
    const { position } = before;
    if (position !== null) {
      Object.assign(after, await consequences(tx, { ...before, position }, after, { ...changes, now: time }));
    }
    // Setting a key, even to itself, makes SQLite look through every read that refers to it.
    const { id, ...columns } = after;
    await tx.updateTable('announcements').set(columns).where('id', '=', id).execute();
    if (position === null) await releaseDue(tx, companyId, time);
  });
}
