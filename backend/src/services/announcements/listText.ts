import { LRUCache } from 'lru-cache';
import type { Reading, ShownAnnouncement } from '@/domain/announcements/announcements';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { wholeOf, type Entry } from './board';
import { READING_COLUMNS, readingOf, UNREAD } from './readings';
import { writeState, type Viewer } from './viewer';

/** JSON in pieces, so that all who are sent an announcement share one copy of its text. */
export type Pieces = string[];

const openings = new WeakMap<ShownAnnouncement, string>();

function openingOf(shown: ShownAnnouncement): string {
  const opening = openings.get(shown) ?? JSON.stringify(shown).slice(0, -1);
  openings.set(shown, opening);
  return opening;
}

const closingOf = (fields: object): string => `,${JSON.stringify(fields).slice(1)}`;
const UNREAD_CLOSING = closingOf(UNREAD);
const readingText = (reading: Reading): string => (reading === UNREAD ? UNREAD_CLOSING : closingOf(reading));

const findMarks = prepared<{ employeeId: string; positions: number[] }>()((db, { employeeId, positions }) =>
  db
    .selectFrom('announcementReads')
    .select(['position', ...READING_COLUMNS])
    .where('employeeId', '=', employeeId)
    .where('position', 'in', positions),
);

/** `{ items, ...rest }`, where the items are these entries as the viewer sees them. */
export async function listPieces<Body>(
  db: Db,
  viewer: Viewer,
  { entries, isWhole }: { entries: Entry[]; isWhole(entry: Entry): boolean },
  rest: Omit<Body, 'items'>,
): Promise<Pieces> {
  const positions = entries.map((entry) => entry.position);
  const marks = await findMarks(db, { employeeId: viewer.id, positions });
  const byPosition = new Map(marks.map((mark) => [mark.position, mark]));
  const pieces = ['{"items":['];
  for (const entry of entries) {
    if (pieces.length > 1) pieces.push(',');
    pieces.push(openingOf(isWhole(entry) ? await wholeOf(db, entry) : entry.brief));
    pieces.push(readingText(readingOf(entry, viewer, byPosition.get(entry.position))));
  }
  return [...pieces, `]${closingOf(rest)}`];
}

const kept = new LRUCache<string, { state: string; pieces: Pieces }>({ max: 10_000 });

/** An answer that a person asks for again and again. It is made anew only when their state has changed. */
export async function keptText(viewer: Viewer, name: string, make: () => Promise<Pieces>): Promise<{ pieces: Pieces }> {
  const key = `${viewer.id} ${name}`;
  const state = writeState(viewer);
  let answer = kept.get(key);
  if (answer?.state !== state) kept.set(key, (answer = { state, pieces: await make() }));
  return answer;
}
