import type { Instant } from '../common/time';
import type { Employee } from '../people/people';
import type { AnnouncementFields, Reading, Wording } from './announcements';

/** Whoever is now at any of these work locations or in any of these departments. */
export interface Audience {
  locationIds: string[];
  departments: string[];
}

/** `GET /admin/audiences`. Each figure counts active employees. */
export interface AudienceChoices {
  locations: { id: string; name: string; archived: boolean; people: number }[];
  departments: { name: string; people: number }[];
}

export type AnnouncementStatus = 'scheduled' | 'published' | 'withdrawn';

/** Of the active employees now in the audience. Each figure includes the next. */
export interface ReaderCounts {
  readCount: number;
  openedCount: number;
  confirmedCount: number;
}

/** An announcement as HR sees it. */
export interface ManagedAnnouncement extends AnnouncementFields, ReaderCounts {
  /** Null for everyone. */
  audience: Audience | null;
  archived: boolean;
  status: AnnouncementStatus;
  /** It has appeared on phones, so its `publishedAt` is fixed. */
  released: boolean;
}

/** An item of `GET /admin/announcements`. */
export interface TrackedAnnouncement extends ManagedAnnouncement {
  audienceCount: number;
}

/** `GET /admin/announcements/:id` */
export interface AnnouncementRecord extends TrackedAnnouncement {
  /** Latest first. */
  earlierVersions: (Wording & { shownAt: Instant })[];
}

/** The furthest that a person has got. `marked` is by "Mark all read" alone. */
export const READER_STATES = ['unread', 'marked', 'opened', 'confirmed'] as const;
export type ReaderState = (typeof READER_STATES)[number];

export const READER_STATE_LABELS: Record<ReaderState, string> = {
  unread: 'Not read',
  marked: 'Only marked read',
  opened: 'Opened',
  confirmed: 'Confirmed',
};

export function readersByState(counts: TrackedAnnouncement): Record<ReaderState, number> {
  const { audienceCount, readCount, openedCount, confirmedCount: confirmed } = counts;
  return {
    unread: audienceCount - readCount,
    marked: readCount - openedCount,
    opened: openedCount - confirmed,
    confirmed,
  };
}

/** Those who have not confirmed it, or not opened one that asks for no confirmation. */
export function stillToRemind({
  audienceCount,
  mustConfirm,
  confirmedCount,
  openedCount,
}: TrackedAnnouncement): number {
  return audienceCount - (mustConfirm ? confirmedCount : openedCount);
}

/** An item of `GET /admin/announcements/:id/readers`. */
export interface Reader extends Pick<Employee, 'id' | 'fullName' | 'employeeNo' | 'department'>, Reading {
  state: ReaderState;
  openedVersion: number | null;
  confirmedVersion: number | null;
  /** Their latest from before HR asked again. */
  earlierConfirmation: { version: number; at: Instant } | null;
}
