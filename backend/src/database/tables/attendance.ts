import type { ClockKind, Correction } from '@/domain/clock/attendance';
import type { Bit } from '../values';

export interface EventRow {
  id: string;
  employeeId: string;
  clientId: string;
  kind: ClockKind;
  date: string;
  deviceTime: number;
  serverTime: number;
  occurredAt: number;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locationId: string | null;
  distanceM: number | null;
  withinRadius: Bit;
  note: string | null;
  /** Separated by commas. */
  flags: string;
}

interface DayEntryRow {
  id: string;
  employeeId: string;
  date: string;
  authorId: string;
  createdAt: number;
}

export interface DayRow {
  employeeId: string;
  date: string;
  /** The `AttendanceDay` as JSON, rewritten in the transaction that adds anything to the day. */
  summary: string;
  /** The summary was made before midnight with an In still open, so it changes once the day is over. */
  open: Bit;
  /** The first date on which the day awaits review; null when it never will as it stands. */
  reviewFrom: string | null;
  /** An ordinary day's timesheet row, written with the summary. Null where the summary must be read. */
  brief: string | null;
}

/** Rows of all but `attendanceDays` are only ever added. */
export interface AttendanceTables {
  attendanceEvents: EventRow;
  refusedTaps: EventRow;
  corrections: DayEntryRow & Pick<Correction, 'action' | 'eventId' | 'reason'>;
  reviews: DayEntryRow & { covers: string; excuseLate: Bit; note: string | null };
  attendanceDays: DayRow;
}
