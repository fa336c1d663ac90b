import type { AnnouncementChanges, AnnouncementNews } from '@/domain/announcements/announcements';
import { prepared } from '../../database/prepared';
import { sharedRead } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import { isAmong, visibleTo } from './audience';
import { wholeOf, type Entry } from './board';
import { firstPageOf } from './lists';
import { keptText, listPieces, type Pieces } from './listText';
import { listsOf, READING_COLUMNS, readingOf, toReading } from './readings';
import { readState, visibleEntry, writeState, type Viewer, type ViewState } from './viewer';

/** Past this many, a phone is better served by starting again from the latest. */
const MAX_CHANGED = 100;
const MAX_ADDED_TO_FEED = 5;

const findConfirmations = sharedRead()('employeeId', (db, { keys }) =>
  db
    .selectFrom('announcementReads')
    .select(['employeeId', 'position'])
    .where('employeeId', 'in', keys)
    .where('confirmedAt', 'is not', null),
);

const findMarksAfter = prepared<{ employeeId: string; stamp: number }>()((db, { employeeId, stamp }) =>
  db
    .selectFrom('announcementReads')
    .select(['announcementId as id', 'position', ...READING_COLUMNS])
    .where('employeeId', '=', employeeId)
    .where('stamp', '>', stamp),
);

/** What has changed for a person after a revision, or null where that cannot be told. */
function changedSince(viewer: Viewer, revision: number): Entry[] | null {
  // A revision from the future was issued before the database was restored from a backup.
  if (revision > viewer.revision) return null;
  const changed: Entry[] = [];
  for (const entry of viewer.board.lastChangedFirst) {
    if (entry.revision <= revision) break;
    if (isAmong(entry.audience, viewer)) changed.push(entry);
    // They may hold it from its former audience, yet naming it could tell them of one that was never theirs.
    else if (entry.audienceRevision > revision) return null;
  }
  return changed.length > MAX_CHANGED ? null : changed;
}

/** The first page of each filter, and all that waits for the person's confirmation. */
async function startingPieces(db: Db, viewer: Viewer): Promise<Pieces> {
  const lists = await listsOf(db, viewer);
  const confirmations = await findConfirmations(db, { keys: [viewer.id] });
  const confirmed = new Set(confirmations.map((mark) => mark.position));
  const [all, unread, pinned] = [firstPageOf(lists.all), firstPageOf(lists.unread), firstPageOf(lists.pinned)];
  const unconfirmed = lists.all.filter((entry) => entry.brief.mustConfirm && !confirmed.has(entry.position));
  const whole = new Set([...all.entries, ...unconfirmed]);
  const entries = [...new Set([...whole, ...unread.entries, ...pinned.entries])];
  const restart = { all: all.nextCursor, unread: unread.nextCursor, pinned: pinned.nextCursor };
  const rest = { state: writeState(viewer), totals: lists.totals, restart };
  return listPieces<AnnouncementChanges>(db, viewer, { entries, isWhole: (entry) => whole.has(entry) }, rest);
}

async function changedPieces(db: Db, viewer: Viewer, since: ViewState, changed: Entry[]): Promise<Pieces> {
  const { totals } = await listsOf(db, viewer);
  const marks =
    since.stamp < viewer.stamp ? await findMarksAfter(db, { employeeId: viewer.id, stamp: since.stamp }) : [];
  const readings = marks
    .filter(({ id, position }) => visibleEntry(viewer, id)?.position === position)
    .map((mark) => ({ id: mark.id, ...toReading(mark) }));
  const entries = changed.filter((entry) => visibleTo(entry, viewer));
  const removed = changed.filter((entry) => entry.withdrawn).map((entry) => entry.id);
  const rest = { state: writeState(viewer), totals, readings, removed };
  return listPieces<AnnouncementChanges>(db, viewer, { entries, isWhole: () => true }, rest);
}

/** `AnnouncementChanges` as JSON: what brings a copy in the state `known` up to date. */
export async function changesSince(db: Db, viewer: Viewer, known: string | undefined): Promise<{ pieces: Pieces }> {
  const state = writeState(viewer);
  if (known === state) return { pieces: [JSON.stringify({ state } satisfies AnnouncementChanges)] };
  const since = readState(known);
  const changed =
    since?.placing === viewer.placing && since.stamp <= viewer.stamp && changedSince(viewer, since.revision);
  if (!changed) return keptText(viewer, 'start', () => startingPieces(db, viewer));
  return { pieces: await changedPieces(db, viewer, since, changed) };
}

/** For someone who last heard of `revision`. New announcements come along, or every app would call at once. */
export async function announcementNews(db: Db, viewer: Viewer, revision = viewer.revision): Promise<AnnouncementNews> {
  const state = writeState(viewer);
  const changed = changedSince(viewer, revision) ?? [];
  // One that had another audience may have been read while this person was in that.
  const allNew = changed.every(
    (entry) => entry.releasedRevision > revision && entry.audienceRevision === 0 && visibleTo(entry, viewer),
  );
  if (!allNew || changed.length === 0 || changed.length > MAX_ADDED_TO_FEED) return { state };
  const items = await Promise.all(
    changed.map(async (entry) => ({ ...(await wholeOf(db, entry)), ...readingOf(entry, viewer) })),
  );
  return { state, added: { since: writeState({ ...viewer, revision }), items } };
}
