import type { AttendanceDay, ClockKind } from '@/domain/clock/attendance';
import type { Bit } from '../values';

/** `position` counts a day's facts from 0, through both tables that hold them. */
export interface FactKey {
  employeeId: string;
  date: string;
  position: number;
}

/** An event with the verdicts that it got on arrival, under the date that it was first counted for. */
export interface EventRow extends FactKey {
  id: string;
  clientId: string;
  kind: ClockKind;
  deviceTime: number;
  serverTime: number;
  occurredAt: number;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  withinRadius: Bit;
  locationId: string | null;
  siteName: string | null;
  siteLat: number | null;
  siteLng: number | null;
  siteRadiusM: number | null;
  note: string | null;
  /** Separated by commas, as every list of flags here. */
  flags: string;
  waived: string;
  deviceId: string | null;
  /** JSON of the fields that few events have. */
  extras: string | null;
}

/** A day's figures as they are, or will be if nothing is added, once it is over. */
export interface SummaryRow extends Pick<AttendanceDay, 'date' | 'workedMinutes' | 'lateness' | 'leftEarly'> {
  employeeId: string;
  factCount: number;
  /** The day is an In and at most one Out with nothing to explain, so these columns and the calendar tell all of it. */
  plain: Bit;
  /** From when the day awaits review: 0, or its end. Null when it never will as it stands. */
  reviewFrom: number | null;
  /** The `employeeId` of a day that has a `reviewFrom`. Joined by this, no database reads a person's other days. */
  flaggedFor: string | null;
  dayEnds: number;
  clockIn: number | null;
  clockOut: number | null;
  /** The last event is an In. */
  open: Bit;
  incomplete: Bit;
  flags: string;
  awaitingReview: string;
  leaveDays: number;
}

/** One person's days that a change has yet to reach. */
export interface JudgingRow {
  changeId: string;
  employeeId: string;
  companyId: string;
  fromDate: string;
  toDate: string;
  mode: 'keep' | 'judge' | 'place';
  reason: string;
}

export interface AttendanceTables {
  /** These two are the record, and are only ever added to. */
  clockEvents: EventRow;
  dayFacts: FactKey & { fact: string };
  clockDevices: { deviceId: string; employeeId: string; trusted: Bit };
  receiptKeys: { slot: 1; secret: string };
  /** A cache of the record, made by the rules of `summaryVersion`. */
  daySummaries: SummaryRow;
  summaryVersion: { version: number };
  pendingJudgings: JudgingRow;
}
