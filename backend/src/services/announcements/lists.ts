import {
  ANNOUNCEMENTS_PER_PAGE,
  cursorAt,
  newestFirst,
  rankOfCursor,
  type Announcement,
  type AnnouncementPage,
} from '@/domain/announcements/announcements';
import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { Db } from '../../database/store';
import { found } from '../../errors';
import { wholeOf, type Entry } from './board';
import { keptText, listPieces, type Pieces } from './listText';
import { findMark } from './marks';
import { listsOf, readingOf } from './readings';
import { ofCompany } from './rows';
import { visibleEntry, type Viewer } from './viewer';

type ListOptions = ParsedOf<Contract['announcements']['list']>;

export function firstPageOf(listed: Entry[]): { entries: Entry[]; nextCursor: string | null } {
  const entries = listed.slice(0, ANNOUNCEMENTS_PER_PAGE);
  const last = listed.length > entries.length && entries.at(-1);
  return { entries, nextCursor: last ? cursorAt(last) : null };
}

async function pagePieces(db: Db, viewer: Viewer, { filter, search, cursor, brief }: ListOptions): Promise<Pieces> {
  const lists = await listsOf(db, viewer);
  let listed = lists[filter];
  if (cursor) {
    const last = rankOfCursor(cursor);
    listed = listed.filter((entry) => newestFirst(last, entry) < 0);
  }
  if (search) {
    const matches = await ofCompany(db, viewer.feed.companyId, search).select('id').execute();
    const ids = new Set(matches.map((match) => match.id));
    listed = listed.filter((entry) => ids.has(entry.id));
  }
  const { entries, nextCursor } = firstPageOf(listed);
  return listPieces<AnnouncementPage>(db, viewer, { entries, isWhole: () => !brief }, { nextCursor, ...lists.totals });
}

/** An `AnnouncementPage` as JSON. */
export async function listAnnouncements(db: Db, viewer: Viewer, options: ListOptions): Promise<{ pieces: Pieces }> {
  const { filter, search, cursor, brief } = options;
  if (search || cursor) return { pieces: await pagePieces(db, viewer, options) };
  return keptText(viewer, `${filter} ${brief}`, () => pagePieces(db, viewer, options));
}

export async function getAnnouncement(db: Db, viewer: Viewer, id: string): Promise<Announcement> {
  const entry = found(visibleEntry(viewer, id), 'Announcement');
  return { ...(await wholeOf(db, entry)), ...readingOf(entry, viewer, await findMark(db, viewer.id, entry.position)) };
}
