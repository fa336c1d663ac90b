import type { Page } from '../contract/api';
import type { Employee } from '../people/people';
import { foldText } from '../common/search';
import type { Instant } from '../common/time';

export const ANNOUNCEMENTS_PER_PAGE = 20;

export const ANNOUNCEMENT_FILTERS = ['all', 'unread', 'pinned'] as const;
export type AnnouncementFilter = (typeof ANNOUNCEMENT_FILTERS)[number];

/** `POST /admin/announcements` */
export interface AnnouncementInput {
  title: string;
  body: string;
  pinned?: boolean;
  /** Null means now, as does leaving it out of a new announcement. */
  publishedAt?: Instant | null;
}

/** `PATCH /admin/announcements/:id`. Archiving withdraws it. */
export type AnnouncementChanges = Partial<AnnouncementInput & { archived: boolean }>;

interface AnnouncementFields extends Required<AnnouncementInput> {
  id: string;
  companyId: string;
  publishedAt: Instant;
}

/** An announcement as one employee sees it. */
export interface Announcement extends AnnouncementFields {
  /** Rises in the order in which announcements appeared, whatever dates they bear. */
  position: number;
  /** Rises with each edit. */
  version: number;
  /** In a list asked for with `brief=true`: `body` is only the beginning. */
  truncated?: true;
  readAt: Instant | null;
}

/** `GET /announcements`. The two figures cover all announcements, whatever the search and filter. */
export interface AnnouncementPage extends Page<Announcement> {
  unreadCount: number;
  /** Pass as `upTo` to `POST /announcements/read-all`, so that it spares what appears later. */
  latestPosition: number;
}

export type AnnouncementStatus = 'scheduled' | 'published' | 'withdrawn';

/** An announcement as HR sees it. */
export interface ManagedAnnouncement extends AnnouncementFields {
  archived: boolean;
  status: AnnouncementStatus;
  /** It has appeared on phones, so its `publishedAt` is fixed. */
  released: boolean;
}

/** An item of `GET /admin/announcements`. Both figures count active employees. */
export interface TrackedAnnouncement extends ManagedAnnouncement {
  readCount: number;
  audienceCount: number;
}

/** An item of `GET /admin/announcements/:id/readers`. */
export interface Reader extends Pick<Employee, 'id' | 'fullName' | 'employeeNo' | 'department'> {
  readAt: Instant | null;
}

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

/** An announcement matches a search when it holds each of these. */
export function searchWords(search: string): string[] {
  return search.split(/\s+/).filter(Boolean);
}

/** The list's filter and search, for the announcements that a phone already has. */
export function isShownBy(
  { title, body, pinned, readAt }: Announcement,
  filter: AnnouncementFilter,
  search = '',
): boolean {
  if ((filter === 'unread' && readAt) || (filter === 'pinned' && !pinned)) return false;
  return searchWords(search).every((word) => foldText(`${title}\n${body}`).includes(foldText(word)));
}
