import type { Page } from '../contract/api';
import type { Attachment } from '../requests/requests';
import type { Instant } from '../common/time';

export const ANNOUNCEMENTS_PER_PAGE = 20;

export const ANNOUNCEMENT_FILTERS = ['all', 'unread', 'pinned'] as const;
export type AnnouncementFilter = (typeof ANNOUNCEMENT_FILTERS)[number];

export type AnnouncementFile = Pick<Attachment, 'id' | 'name' | 'mime' | 'sizeBytes'>;

/** What people read, and confirm. */
export interface Wording {
  /** Rises when the wording is edited after it has gone out, and when HR asks people to read it again. */
  version: number;
  title: string;
  body: string;
  attachments: AnnouncementFile[];
}

export interface AnnouncementFields extends Wording {
  id: string;
  companyId: string;
  publishedAt: Instant;
  editedAt: Instant | null;
  pinned: boolean;
  mustConfirm: boolean;
}

/** The part of an announcement that is the same for all who see it. */
export interface ShownAnnouncement extends AnnouncementFields {
  /** Rises in the order in which people were asked to read announcements, whatever dates they bear. */
  position: number;
  /** `body` is only the beginning. */
  truncated?: true;
}

/** What one person has done with an announcement since they were last asked to read it. */
export interface Reading {
  /** Null exactly while it is unread. One from before they joined counts as read when it was published. */
  readAt: Instant | null;
  openedAt: Instant | null;
  confirmedAt: Instant | null;
}

/** An announcement as one employee sees it. */
export interface Announcement extends ShownAnnouncement, Reading {}

/** Over all that a person can see, whatever the search and filter. */
export interface AnnouncementTotals {
  unreadCount: number;
  /** Pass as `upTo` to `POST /announcements/read-all`, so that it spares what appears later. */
  latestPosition: number;
}

/** `GET /announcements` */
export interface AnnouncementPage extends Page<Announcement>, AnnouncementTotals {}

/** For each filter, the cursor down to which none is missing, or null if none is missing at all. */
export type ListEnds = Record<AnnouncementFilter, string | null>;

/** `GET /announcements/changes`. With nothing changed, it has only `state`. */
export interface AnnouncementChanges {
  /** Pass as `since` next time. */
  state: string;
  /** New, edited and restored ones. */
  items?: Announcement[];
  /** Of others that have been read, on any device. */
  readings?: (Reading & { id: string })[];
  /** The ids of withdrawn ones. */
  removed?: string[];
  totals?: AnnouncementTotals;
  /** Set when the items replace all that the caller had. */
  restart?: ListEnds;
}

/** What the notification feed says of a person's announcements. */
export interface AnnouncementNews {
  state: string;
  /** Set when these new ones are all that separates the state `since` from `state`, so that no call is needed. */
  added?: { since: string; items: Announcement[] };
}

/** Where an announcement stands in the list. */
export interface Rank {
  publishedAt: number;
  position: number;
}

export const newestFirst = (a: Rank, b: Rank): number => b.publishedAt - a.publishedAt || b.position - a.position;

/** A cursor names a page's last row, so nothing published meanwhile shifts the next page. */
export const cursorAt = ({ publishedAt, position }: Rank): string => `${publishedAt}_${position}`;

export function rankOfCursor(cursor: string): Rank {
  const [publishedAt = 0, position = 0] = cursor.split('_').map(Number);
  return { publishedAt, position };
}

export const awaitsConfirmation = ({ mustConfirm, confirmedAt }: Announcement): boolean => mustConfirm && !confirmedAt;

/** A brief list carries this much of each body: all of most announcements, and never much for a phone to keep. */
export const BRIEF_BODY_LENGTH = 1000;

/** The start of a text, never cut inside a surrogate pair. */
export function beginningOf(text: string, length: number): string {
  return text.length <= length ? text : text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}

const PREVIEW_LENGTH = 160;

/** A body as one short line, for a card or a notification. */
export function previewOf(body: string): string {
  const line = body.replace(/\s+/g, ' ');
  return line.length <= PREVIEW_LENGTH ? line : `${beginningOf(line, PREVIEW_LENGTH)}…`;
}
