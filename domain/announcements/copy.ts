import { foldedWords, foldText } from '../common/search';
import type { Instant } from '../common/time';
import {
  ANNOUNCEMENT_FILTERS,
  awaitsConfirmation,
  beginningOf,
  BRIEF_BODY_LENGTH,
  cursorAt,
  newestFirst,
  rankOfCursor,
  type Announcement,
  type AnnouncementChanges,
  type AnnouncementFilter,
  type AnnouncementTotals,
  type ListEnds,
  type Rank,
} from './announcements';

/** All that a phone knows of a person's announcements. Every list, count and page is a view of it. */
export interface Copy extends AnnouncementTotals {
  /** The server's, when the copy last agreed with it. */
  state: string;
  /** Newest first. */
  items: Announcement[];
  ends: ListEnds;
}

/** One announcement was opened or confirmed, or all up to a position were marked. Older apps stored only `id` or `upTo`. */
export type ReadMark = { at?: Instant } & (
  | { id: string; position?: number; version?: number; confirmed?: undefined }
  | { id: string; position: number; version: number; confirmed: true }
  | { upTo: number }
);

const NO_COPY: Copy = {
  state: '',
  items: [],
  ends: { all: null, unread: null, pinned: null },
  unreadCount: 0,
  latestPosition: 0,
};

const rankOf = ({ publishedAt, position }: Announcement): Rank => ({ publishedAt: Date.parse(publishedAt), position });

/** Of two with one id, the later stays. */
function inOrder(items: Announcement[]): Announcement[] {
  const ranked = new Map(items.map((item) => [item.id, { item, rank: rankOf(item) }]));
  return [...ranked.values()].sort((a, b) => newestFirst(a.rank, b.rank)).map(({ item }) => item);
}

export function withChanges(copy = NO_COPY, changes: AnnouncementChanges): Copy {
  const { state, totals, restart, items = [], removed = [] } = changes;
  if (!totals) return copy;
  const readings = new Map(changes.readings?.map((reading) => [reading.id, reading]));
  const kept = (restart ? [] : copy.items)
    .filter((item) => !removed.includes(item.id))
    .map((item) => (readings.has(item.id) ? { ...item, ...readings.get(item.id) } : item));
  return { state, ...totals, items: inOrder([...kept, ...items]), ends: restart ?? copy.ends };
}

/** With what a page or a search has brought. Of one that the copy has, only the rest of its text is taken. */
export function withFetched(copy: Copy, fetched: Announcement[]): Copy {
  const known = new Map(copy.items.map((item) => [item.id, item]));
  const gained = fetched.flatMap((item): Announcement[] => {
    const own = known.get(item.id);
    if (!own) return [item];
    const completes = own.truncated && !item.truncated && own.version === item.version;
    return completes ? [{ ...own, body: item.body, truncated: undefined }] : [];
  });
  return gained.length > 0 ? { ...copy, items: inOrder([...copy.items, ...gained]) } : copy;
}

/** With newly published ones, which bring it to `state`. */
export function withAdded(copy: Copy, state: string, added: Announcement[]): Copy {
  return {
    ...copy,
    state,
    items: inOrder([...copy.items, ...added]),
    unreadCount: copy.unreadCount + added.filter((item) => !item.readAt).length,
    latestPosition: Math.max(copy.latestPosition, ...added.map((item) => item.position)),
  };
}

function marked(item: Announcement, mark: ReadMark): Announcement {
  const { at = item.publishedAt } = mark;
  if ('upTo' in mark) return !item.readAt && item.position <= mark.upTo ? { ...item, readAt: at } : item;
  // A later position means that HR has since asked for it to be read again.
  if (item.id !== mark.id || item.position > (mark.position ?? Infinity)) return item;
  const confirmedAt = item.confirmedAt ?? (mark.confirmed ? at : null);
  return { ...item, readAt: item.readAt ?? at, openedAt: item.openedAt ?? at, confirmedAt };
}

/** Showing a mark twice changes nothing more. */
export function withMark(copy: Copy, mark: ReadMark): Copy {
  const items = copy.items.map((item) => marked(item, mark));
  const unreadIn = (listed: Announcement[]): number => listed.filter((item) => !item.readAt).length;
  const unreadElsewhere = 'upTo' in mark ? 0 : Math.max(0, copy.unreadCount - unreadIn(copy.items));
  return { ...copy, items, unreadCount: unreadIn(items) + unreadElsewhere };
}

const PASSES: Record<AnnouncementFilter, (item: Announcement) => boolean> = {
  all: () => true,
  unread: (item) => !item.readAt,
  pinned: (item) => item.pinned,
};

function downTo(items: Announcement[], end: string | null): Announcement[] {
  const last = end && rankOfCursor(end);
  return last ? items.filter((item) => newestFirst(rankOf(item), last) <= 0) : items;
}

/** All ends where its first gap would be. The others show all that they can, since each row of theirs matters. */
export function listedUnder({ items, ends }: Copy, filter: AnnouncementFilter): Announcement[] {
  return filter === 'all' ? downTo(items, ends.all) : items.filter(PASSES[filter]);
}

const foldedTexts = new WeakMap<Announcement, string>();

/** `serverMatches` adds those whose words lie in a part of the text that the phone lacks. */
export function foundIn(
  copy: Copy,
  filter: AnnouncementFilter,
  search: string,
  serverMatches: string[],
): Announcement[] {
  const words = foldedWords(search);
  return copy.items.filter(PASSES[filter]).filter((item) => {
    const text = foldedTexts.get(item) ?? foldText(`${item.title}\n${item.body}`);
    foldedTexts.set(item, text);
    return words.every((word) => text.includes(word)) || (item.truncated && serverMatches.includes(item.id));
  });
}

const STORED: Record<AnnouncementFilter, number> = { all: 100, unread: 20, pinned: 20 };
const STORED_LONG_TEXT = 200_000;

/** What is worth keeping on the phone between starts: the top of each list, and whole texts as far as they fit. */
export function forStorage(copy: Copy): Copy {
  const chosen = new Set(copy.items.filter(awaitsConfirmation));
  const ends = { ...copy.ends };
  for (const filter of ANNOUNCEMENT_FILTERS) {
    const listed = downTo(copy.items.filter(PASSES[filter]), ends[filter]);
    const last = listed.splice(STORED[filter]).length > 0 && listed.at(-1);
    if (last) ends[filter] = cursorAt(rankOf(last));
    for (const item of listed) chosen.add(item);
  }
  let room = STORED_LONG_TEXT;
  const items = [...chosen].map((item): Announcement => {
    if (item.body.length <= BRIEF_BODY_LENGTH || (room -= item.body.length) >= 0) return item;
    return { ...item, body: beginningOf(item.body, BRIEF_BODY_LENGTH), truncated: true };
  });
  return { ...copy, items: inOrder(items), ends };
}
