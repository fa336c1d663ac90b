import { sql, type SelectQueryBuilder } from 'kysely';
import { instantAt } from '@/domain/common/time';
import { periodOn } from '@/domain/schedule/schedule';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { sharedRead } from '../../database/sharedRead';
import type { Db, Schema } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import type { FeedRow } from '../../database/tables/announcements';
import { found } from '../../errors';
import { digest } from '../auth/secrets';
import type { Actor } from '../auth/sessions';
import { calendarOf } from '../schedule/calendars';
import { isAmong, visibleTo, type Member } from './audience';
import { boardOf, type Board, type Entry } from './board';
import { currentFeed, isDue } from './release';

/** All that a person's announcements depend on. While it stays the same, so do they. */
export interface ViewState {
  /** Of the last change that concerned this person. */
  revision: number;
  /** Of their last mark. */
  stamp: number;
  /** A digest of their department, work locations and join date. */
  placing: string;
}

export const writeState = ({ revision, stamp, placing }: ViewState): string => `${revision}.${stamp}.${placing}`;

export function readState(text = ''): ViewState | null {
  const [, revision, stamp, placing] = /^(\d+)\.(\d+)\.(.+)$/.exec(text) ?? [];
  return placing ? { revision: Number(revision), stamp: Number(stamp), placing } : null;
}

/** One person in front of their company's board. */
export interface Viewer extends Member, ViewState {
  id: string;
  joinedAt: number;
  board: Board;
  feed: FeedRow;
}

interface PersonRow extends Pick<EmployeeRow, 'department' | 'joinDate'> {
  locationIds: string | null;
  stamp: number | null;
}

function people(db: Db): SelectQueryBuilder<Schema, 'employees', PersonRow> {
  return db.selectFrom('employees').select(({ selectFrom }) => [
    'department',
    'joinDate',
    selectFrom('readStamps').select('stamp').whereRef('readStamps.employeeId', '=', 'employees.id').as('stamp'),
    selectFrom('employeeLocations')
      .select(sql<string | null>`group_concat(${sql.ref('locationId')})`.as('ids'))
      .whereRef('employeeLocations.employeeId', '=', 'employees.id')
      .as('locationIds'),
  ]);
}

/** A change of audience concerns those outside it too: they may have been inside before. */
function revisionFor({ lastChangedFirst }: Board, person: Member): number {
  let latest = 0;
  for (const entry of lastChangedFirst) {
    if (entry.revision <= latest) break;
    latest = Math.max(latest, isAmong(entry.audience, person) ? entry.revision : entry.audienceRevision);
  }
  return latest;
}

function toViewer(actor: Actor, row: PersonRow, board: Board, feed: FeedRow): Viewer {
  const { department } = row;
  const locationIds = row.locationIds?.split(',').sort() ?? [];
  const { timezone } = periodOn(calendarOf(actor.workplace, actor.id), row.joinDate);
  const joinedAt = instantAt(row.joinDate, '00:00', timezone);
  const placing = digest(`${joinedAt} ${locationIds.join()} ${department}`).slice(0, 10);
  const revision = revisionFor(board, { department, locationIds });
  return { id: actor.id, department, locationIds, joinedAt, board, feed, revision, stamp: row.stamp ?? 0, placing };
}

const findPerson = sharedRead()('id', (db, { keys }) =>
  people(db)
    .innerJoin('feeds', 'feeds.companyId', 'employees.companyId')
    .select(['employees.id', 'feeds.position', 'feeds.revision', 'nextDueAt'])
    .where('employees.id', 'in', keys),
);

/** One query, unless something is due to go out or the board has changed. */
export async function viewerOf(context: Context, actor: Actor): Promise<Viewer> {
  const db = context.store.read;
  const companyId = actor.company.id;
  let [row] = await findPerson(db, { keys: [actor.id] });
  if (!row || isDue(row, context.now())) {
    await currentFeed(context, companyId);
    row = found((await findPerson(db, { keys: [actor.id] }))[0], 'Employee');
  }
  const feed = { companyId, position: row.position, revision: row.revision, nextDueAt: row.nextDueAt };
  return toViewer(actor, row, await boardOf(db, feed), feed);
}

const findSignedIn = prepared<{ hashes: string[] }>()((db, { hashes }) =>
  people(db)
    .innerJoin('sessions', 'sessions.employeeId', 'employees.id')
    .select('tokenHash')
    .where('tokenHash', 'in', hashes)
    .where('status', '=', 'active'),
);

/** Those of a company's actors who are still signed in and active, as they are placed now. */
export async function viewersOf(db: Db, feed: FeedRow, actors: Actor[]): Promise<Map<Actor, Viewer>> {
  const rows = await findSignedIn(db, { hashes: actors.map((actor) => actor.tokenHash) });
  const bySession = new Map(rows.map((row) => [row.tokenHash, row]));
  const board = await boardOf(db, feed);
  const viewers = new Map<Actor, Viewer>();
  for (const actor of actors) {
    const row = bySession.get(actor.tokenHash);
    if (row) viewers.set(actor, toViewer(actor, row, board, feed));
  }
  return viewers;
}

export function visibleEntry(viewer: Viewer, id: string): Entry | undefined {
  const entry = viewer.board.byId.get(id);
  return entry && visibleTo(entry, viewer) ? entry : undefined;
}
