import type { AnnouncementFile } from '@/domain/announcements/announcements';
import type { NotificationContent } from '@/domain/notifications/notifications';
import type { RequestKind } from '@/domain/requests/requests';
import type { Bit } from '../values';

export interface FeedRow {
  companyId: string;
  /** The position of the company's latest notification. */
  position: number;
  /** Rises with each change to what employees see of the announcements, so that every process renews its copy. */
  revision: number;
  /** When the next scheduled announcement is due. */
  nextDueAt: number | null;
}

export interface NotificationRow extends Omit<NotificationContent, 'date' | 'requestKind' | 'reason'> {
  id: string;
  companyId: string;
  position: number;
  /** An employee's id, or the company's for a notification to an announcement's audience. */
  audienceId: string;
  withdrawn: Bit;
  date: string | null;
  requestKind: RequestKind | null;
  reason: Required<NotificationContent>['reason'] | null;
}

interface WordingColumns {
  version: number;
  title: string;
  body: string;
  /** JSON: a list of `AnnouncementFile`. */
  attachments: string;
  /** When this version went out. */
  shownAt: number;
}

export interface AnnouncementRow extends WordingColumns {
  id: string;
  companyId: string;
  authorId: string;
  clientId: string | null;
  publishedAt: number;
  editedAt: number | null;
  /** The position of the notification that last asked people to read it; null until it has gone out. */
  position: number | null;
  pinned: Bit;
  mustConfirm: Bit;
  archived: Bit;
  /** JSON: an `Audience`, or null for everyone. */
  audience: string;
  /** The feed's revision when it last changed, when it went out, and when its audience last changed. */
  revision: number;
  releasedRevision: number;
  audienceRevision: number;
  searchText: string;
}

/** Keyed by the announcement's position, so that asking again starts afresh and leaves earlier marks on record. */
export interface ReadRow {
  employeeId: string;
  position: number;
  announcementId: string;
  readAt: number;
  openedAt: number | null;
  openedVersion: number | null;
  confirmedAt: number | null;
  confirmedVersion: number | null;
  /** The person's stamp when this row last changed. */
  stamp: number | null;
}

interface FileRow extends AnnouncementFile {
  companyId: string;
  storagePath: string;
  /** When it was uploaded; null once an announcement has named it. */
  unusedSince: number | null;
}

export interface AnnouncementTables {
  feeds: FeedRow;
  notifications: NotificationRow;
  announcements: AnnouncementRow;
  /** Each version that went out and was then replaced. */
  announcementVersions: WordingColumns & { announcementId: string; position: number };
  announcementFiles: FileRow;
  announcementReads: ReadRow;
  /** Rises with each change to a person's reads, which take turns on this row. */
  readStamps: { employeeId: string; stamp: number };
  deviceTokens: {
    tokenHash: string;
    employeeId: string;
    platform: 'ios' | 'android';
    updatedAt: number;
    token: string;
  };
}
