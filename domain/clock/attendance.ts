import type { WorkLocation } from '../company/company';
import type { Flag } from './flags';
import type { PersonRef } from '../people/people';
import type { Schedule } from '../schedule/schedule';
import type { DayGap } from '../team/gaps';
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
  /** It was not first sent within two minutes, in the run of the app that saved it. */
  waited?: boolean;
  /** A random id of the app's installation. */
  deviceId?: string;
  /** The kind of device, in a few words. */
  device?: string;
  /** The `clientId` of the last tap that this phone knows to be stored. */
  follows?: string;
  /** From the answer, when the tap is sent again after a restore. */
  receipt?: string;
}

export interface AttendanceEvent {
  id: string;
  employeeId: string;
  clientId: string;
  kind: ClockKind;
  /** The day it counts for. An Out past the day's end counts for the day of its In. */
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
  /** Those of its flags that show but await no review. */
  waived?: Flag[];
  deviceId?: string;
  /** The kind of device, where it is a browser that no reviewer had accepted. */
  device?: string;
  /** With `clock_changed`: what the phone's clock read when it sent the tap. */
  sentAt?: Instant;
  /** With `shared_device`: who else clocked from it. */
  sharedWith?: PersonRef[];
  /** Set on a refused tap that a reviewer put on the day: that correction's id. */
  usedBy?: string;
  /** Set on an event that a reviewer added. */
  correctionId?: string;
  /** Set, within a day, on an event that a reviewer voided. It stays on record and counts for nothing. */
  voided?: true;
}

/** The answer to a tap. Its `receipt` proves when it arrived. */
export interface StoredTap extends AttendanceEvent {
  receipt: string;
}

export type Verdict = Pick<AttendanceEvent, 'flags' | 'waived' | 'sharedWith'>;

export interface Correction {
  id: string;
  action: 'add' | 'void';
  eventId: string;
  reason: string;
  author: PersonRef;
  createdAt: Instant;
  /** The employee, where this is their fix and the author approved it. */
  requestedBy?: PersonRef;
  /** The refused tap that the added event stands for. */
  usesTapId?: string;
}

/** An employee's proposal for a day of their own. */
export interface DayFix {
  id: string;
  status: 'pending' | 'approved' | 'rejected' | 'cancelled';
  reason: string;
  add: { kind: ClockKind; at: Instant }[];
  voidEventIds: string[];
  createdAt: Instant;
  decidedAt: Instant | null;
  decidedBy: PersonRef | null;
  decisionNote: string | null;
}

export interface Review {
  id: string;
  /** The `reviewKeys` that were accepted. */
  covers: string[];
  excuseLate: boolean;
  /** What is excused, as `late:` or `left_early:` and the event's id. */
  excuses?: string[];
  /** Earlier excuses that are taken back. */
  withdraws?: string[];
  note: string | null;
  author: PersonRef;
  createdAt: Instant;
}

/** Approved time off on one day. `label` is the leave type's name. */
export type Absence =
  | { kind: 'leave'; requestId: string; label: string; days: number }
  | { kind: 'permission'; requestId: string; fromTime: TimeOfDay; toTime: TimeOfDay };

/** All that is on record for one person's day. */
export interface DayRecord {
  date: IsoDate;
  /** The person's, or the one under which the day got its first event. */
  schedule: Schedule;
  /** In the order in which they happened. */
  events: AttendanceEvent[];
  /** Taps that came out of order and have not been stored since. They count for nothing. */
  refused: AttendanceEvent[];
  corrections: Correction[];
  reviews: Review[];
  absences: Absence[];
  fixes: DayFix[];
  /** Flags that this day does not raise, since it was recorded before they existed. */
  exempt?: Flag[];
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
  /** Known once the day is over. */
  leftEarly: 'early' | 'excused' | null;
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
  /** Approved absences by date, from yesterday to three weeks ahead. */
  timeOff: Record<IsoDate, Absence[]>;
  /** Recent days that are incomplete or have no record. */
  gaps: DayGap[];
}
