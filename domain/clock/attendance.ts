import type { WorkLocation } from '../company/company';
import type { Flag } from './flags';
import type { PersonRef } from '../people/people';
import type { Instant, IsoDate, TimeOfDay } from '../common/time';

export type ClockKind = 'in' | 'out';
export type SyncState = 'pending' | 'synced' | 'failed';
export type ClientPlatform = 'ios' | 'android' | 'web';

/** `POST /attendance-events`. The three position fields are null together when there was no fix. */
export interface ClockTap {
  clientId: string;
  kind: ClockKind;
  /** The phone's clock at the tap. */
  deviceTime: Instant;
  /** The phone's clock at this sending. */
  sentAt?: Instant;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  note?: string | null;
  mocked?: boolean;
  platform?: ClientPlatform;
}

export interface AttendanceEvent {
  id: string;
  employeeId: string;
  clientId: string;
  kind: ClockKind;
  /** The day it counts for. An Out past midnight counts for the day of its In. */
  date: IsoDate;
  deviceTime: Instant;
  serverTime: Instant;
  occurredAt: Instant;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locationId: string | null;
  /** The nearest site as it was then; HR may have moved it since. */
  site: Pick<WorkLocation, 'name' | 'lat' | 'lng' | 'radiusM'> | null;
  distanceM: number | null;
  withinRadius: boolean;
  note: string | null;
  syncState: SyncState;
  flags: Flag[];
  /** Set on an event that a reviewer added. */
  correctionId?: string;
  /** Set, within a day, on an event that a reviewer voided. It stays on record and counts for nothing. */
  voided?: true;
}

export interface Correction {
  id: string;
  action: 'add' | 'void';
  eventId: string;
  reason: string;
  author: PersonRef;
  createdAt: Instant;
}

export interface Review {
  id: string;
  /** The `reviewKeys` that were accepted. */
  covers: string[];
  excuseLate: boolean;
  note: string | null;
  author: PersonRef;
  createdAt: Instant;
}

/** Approved time off on one day. `label` is the leave type's name. */
export type Absence =
  | { kind: 'leave'; requestId: string; label: string; days: number }
  | { kind: 'permission'; requestId: string; fromTime: TimeOfDay; toTime: TimeOfDay };

/** The company's settings as they were when the day got its first event. */
export interface DaySchedule {
  timezone: string;
  isWorkday: boolean;
  workStart: TimeOfDay;
  graceMinutes: number;
}

/** All that is on record for one person's day. */
export interface DayRecord {
  date: IsoDate;
  schedule: DaySchedule;
  /** In the order in which they happened. */
  events: AttendanceEvent[];
  /** Taps that came out of order and have not been stored since. They count for nothing. */
  refused: AttendanceEvent[];
  corrections: Correction[];
  reviews: Review[];
  absences: Absence[];
}

export interface AttendanceDay extends DayRecord {
  clockIn: Instant | null;
  /** Null while the last event is an In. */
  clockOut: Instant | null;
  /** The sum of the In and Out pairs. On an incomplete day this is only the part that is known. */
  workedMinutes: number;
  /** An In or an Out is missing. */
  incomplete: boolean;
  lateness: 'late' | 'excused' | null;
  flags: Flag[];
  /** The flags that the manager has yet to accept. */
  awaitingReview: Flag[];
  /** One key for each cause of a flag that awaits review. */
  reviewKeys: string[];
}

/** `GET /attendance?month=`: the days that have anything on record, oldest first. */
export interface AttendanceDays {
  days: AttendanceDay[];
}

/** `GET /attendance/today`: yesterday and today, where they have anything on record. */
export interface AttendanceToday extends AttendanceDays {
  now: Instant;
}
