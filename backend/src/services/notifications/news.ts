import { noticeKey, type FeedItem, type FeedPage } from '@/domain/notifications/notifications';
import type { Db } from '../../database/store';
import type { NotificationRow } from '../../database/tables/announcements';
import { announcementNews } from '../announcements/changes';
import { visibleEntry, type Viewer } from '../announcements/viewer';

/** How far a caller has heard. */
export interface Heard {
  position: number;
  /** Unset for one who waits for items alone. */
  revision: number | undefined;
}

function toItem({ id, type, title, body, targetId, date, requestKind, reason }: NotificationRow): FeedItem {
  const details = { date: date ?? undefined, requestKind: requestKind ?? undefined, reason: reason ?? undefined };
  return { id, type, title, body, targetId, ...details };
}

/** Those who have done what a reminder among the rows asks, as `employeeId announcementId`. */
async function pastReminding(db: Db, rows: NotificationRow[], viewers: Viewer[]): Promise<Set<string>> {
  const done = new Set<string>();
  for (const id of new Set(rows.filter((row) => row.reason === 'reminder').map((row) => row.targetId))) {
    const entry = viewers[0]?.board.byId.get(id);
    if (!entry) continue;
    const marks = await db
      .selectFrom('announcementReads')
      .select('employeeId')
      .where(
        'employeeId',
        'in',
        viewers.map((viewer) => viewer.id),
      )
      .where('position', '=', entry.position)
      .where(entry.brief.mustConfirm ? 'confirmedAt' : 'openedAt', 'is not', null)
      .execute();
    for (const { employeeId } of marks) done.add(`${employeeId} ${id}`);
  }
  return done;
}

/** Gives a function that picks, from rows of a company's feed, the answer for any one of these people. */
export async function sorterOf(
  db: Db,
  rows: NotificationRow[],
  viewers: Viewer[],
): Promise<(viewer: Viewer, heard: Heard) => Promise<FeedPage>> {
  const done = await pastReminding(db, rows, viewers);
  const reaches = ({ audienceId, companyId, targetId, reason }: NotificationRow, viewer: Viewer): boolean =>
    audienceId === companyId
      ? visibleEntry(viewer, targetId) !== undefined && !(reason === 'reminder' && done.has(`${viewer.id} ${targetId}`))
      : audienceId === viewer.id;
  return async (viewer, heard) => {
    const own = rows.filter((row) => row.position > heard.position && reaches(row, viewer));
    return {
      items: own.filter((row) => !row.withdrawn).map(toItem),
      retracted: own.filter((row) => row.withdrawn).map(noticeKey),
      cursor: String(viewer.feed.position),
      more: false,
      revision: viewer.revision,
      announcements: await announcementNews(db, viewer, heard.revision),
    };
  };
}

/** Whether an answer is worth ending a wait for. */
export function isNews(page: FeedPage, { revision }: Heard): boolean {
  return page.items.length > 0 || (revision !== undefined && (revision !== page.revision || page.retracted.length > 0));
}
